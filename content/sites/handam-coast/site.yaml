name: { en: Handam Coastal Walk, ko: 한담해안산책로 }
type: trail
setting: outdoor
position: [33.461953, 126.310615]
address: { en: '26-4 Aewol-ro 1-gil, Aewol-eup, Jeju City', ko: 제주시 애월읍 애월로1길 26-4 }
description:
  en: A winding 1.2 km path follows the black lava shore from Aewol to Gwakji Beach, right beside the waves. The water is very clear, and the rocks have set in odd shapes. Canola flowers edge the way in spring, and the coast faces the sunset.
  ko: 애월에서 곽지해수욕장까지, 검은 용암 해안을 따라 파도 바로 옆을 걷는 1.2km 산책로입니다. 속이 비치는 바다와 기묘하게 굳은 바위가 굽이마다 나타납니다. 봄에는 유채꽃이 길가를 채우고 저녁에는 노을을 마주합니다.
sources: [kto-places-2026]
phone: { number: 064-728-3394, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: From the Handam village end the path has no steps, but it is steep, stony in part and only 77 cm wide at one point. The way down from Handam Park is by stairs.
    ko: 한담마을 쪽 입구로 들어가면 계단은 없지만 급경사와 돌멩이 길, 폭 77cm인 곳이 있습니다. 한담공원에서 내려가는 길은 계단입니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path rises and falls at up to about 27%. The steepest part is about halfway, just after a gap 77 cm wide.
    ko: 최대 약 27%의 오르내림이 있습니다. 가장 가파른 곳은 중간쯤, 폭 77cm 통로를 지난 직후입니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: There are men's and women's accessible toilets at the Gwakji Beach end. Those in Handam Park are up stairs from the path.
      ko: 곽지해수욕장 쪽 끝에 남녀 구분 장애인 화장실이 있습니다. 한담공원 화장실은 산책로에서 계단으로 올라가야 합니다.
    sources: [survey-early, toilets-2025]
  rampOrLift:
    value: partial
    note:
      en: The village entrance has no step, though its slopes reach about 18%. From Handam Park there are stairs.
      ko: 마을 쪽 입구는 턱이 없지만 경사가 최대 약 18%입니다. 한담공원 쪽은 계단입니다.
    sources: [survey-early, kto-access-2022]
  restArea:
    value: yes
    note: { en: There is a rest stop towards the Gwakji end., ko: 곽지 쪽 끝 가까이에 쉼터가 있습니다. }
    sources: [survey-early]
support:
  visual:
    note: { en: Guide dogs are welcome., ko: 안내견과 함께 걸을 수 있습니다. }
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Gwakji Beach east toilet, ko: 곽지해수욕장 동쪽 화장실 }
    accessible: true
    position: [33.451776, 126.307039]
    source: survey-early
  - kind: toilet
    name: { en: Handam Park toilet, ko: 한담공원 화장실 }
    accessible: true
    position: [33.46009, 126.310968]
    note:
      en: Up in the park, with stairs between it and the shore path. The park entrance is bumpy.
      ko: 공원 위쪽에 있어 해안 산책로와는 계단으로 이어집니다. 공원 초입에 요철이 있습니다.
    source: survey-early
  - kind: rest
    name: { en: Shore rest stop, ko: 산책로 쉼터 }
    position: [33.455292, 126.308012]
    source: survey-early
