name: { en: Hamdeok Beach, ko: 함덕해수욕장 }
type: beach
setting: outdoor
position: [33.544259, 126.674409]
address: { en: '519-10 Johamhaean-ro, Jocheon-eup, Jeju City', ko: 제주시 조천읍 조함해안로 519-10 }
description:
  en: Hamdeok is a white-sand beach with clear, shallow green water at the foot of Seoubong, a volcanic hill on the north coast. Tall palms, picnic lawns and a promenade with footbridges line the shore. In spring, rapeseed flowers turn the hill yellow.
  ko: 제주 북쪽 해안의 오름인 서우봉 아래에 펼쳐진 흰 모래 해변으로, 얕은 초록빛 바다가 바닥까지 들여다보입니다. 바닷가를 따라 야자수와 잔디밭, 다리가 놓인 산책로가 이어집니다. 봄에는 서우봉이 유채꽃으로 노랗게 물듭니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-728-3989, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
  note:
    en: Hours may differ in the bathing season.
    ko: 해수욕장 개장 기간에는 이용 시간이 달라질 수 있습니다.
stepFree:
  extent: main
  note:
    en: A promenade with no stairs runs from the Seoubong car park to the edge of the sand. It has slopes of about 9% and a grass detour round a steep bridge.
    ko: 서우봉 주차장에서 백사장 입구까지 계단 없는 산책로가 이어집니다. 약 9% 경사가 있고, 가파른 다리는 잔디길로 돌아갑니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The arched bridge on the promenade rises at about 19%. Wheelchairs can go round by the grass path on the left, coming from Seoubong.
    ko: 산책로의 구름다리는 경사가 약 19%입니다. 휠체어는 서우봉 쪽에서 올 때 왼쪽에 있는 잔디길로 우회할 수 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: The block east of the beach office has separate men's and women's accessible toilets. Those at the office and the Seoubong car park have ramps of about 9% and 18%, and the latter also has a lip.
      ko: 종합상황실 동쪽 화장실에 남녀가 구분된 장애인 화장실이 있습니다. 상황실과 서우봉 주차장의 화장실은 각각 약 9%, 18% 경사로를 지나야 하고, 주차장 쪽은 입구에 턱도 있습니다.
    sources: [survey-early, kto-access-2022, toilets-2025]
  parking:
    value: yes
    note:
      en: The beach has marked accessible bays. Which car park they are in is not recorded.
      ko: 장애인 전용 주차구역이 있습니다. 어느 주차장에 있는지는 확인되지 않았습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The promenade and the toilets are reached by slopes and ramps. The side path along the foot of Seoubong has a lip, narrows to 74 cm, turns rough and ends in stairs.
      ko: 산책로와 화장실은 경사로로 이어집니다. 서우봉 아래 해안 길은 턱과 폭 74cm 구간, 거친 노면을 지나 계단에서 끝납니다.
    sources: [survey-early, kto-access-2022]
support:
  visual:
    note:
      en: Tactile paving marks the entrance to the toilet east of the beach office.
      ko: 종합상황실 동쪽 화장실 입구에 점자블록이 있습니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Seoubong car park, ko: 서우봉 주차장 }
    position: [33.544259, 126.674409]
    source: survey-early
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Seoubong car park toilet, ko: 서우봉 주차장 화장실 }
    accessible: true
    position: [33.544276, 126.674266]
    note:
      en: Unisex, with a lip at the entrance and a ramp of about 18%.
      ko: 남녀 공용이며 입구에 턱과 약 18% 경사로가 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilet east of the beach office, ko: 종합상황실 동쪽 화장실 }
    accessible: true
    position: [33.542731, 126.671834]
    note:
      en: Separate for men and women.
      ko: 남녀가 구분되어 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilet outside the beach office, ko: 종합상황실 바깥 화장실 }
    accessible: true
    position: [33.542669, 126.670082]
    note:
      en: The approach rises and falls at about 9%. The one cubicle surveyed is the women's.
      ko: 진입로에 약 9%의 오르막과 내리막이 있습니다. 조사된 칸은 여성 전용입니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilet inside the beach office, ko: 종합상황실 안 화장실 }
    accessible: true
    position: [33.542535, 126.670034]
    note:
      en: Unisex.
      ko: 남녀 공용입니다.
    source: survey-early
