name: { en: Seopjikoji, ko: 섭지코지 }
type: nature
tags: [headland]
setting: outdoor
position: [33.430304, 126.929575]
address: { en: '107 Seopjikoji-ro, Seongsan-eup, Seogwipo', ko: 서귀포시 성산읍 섭지코지로 107 }
description:
  en: Seopjikoji is a grassy headland on Jeju's east coast that looks across the water to Seongsan Ilchulbong. A white lighthouse tops its hill of red cinder, near a stone beacon that once carried signals by fire. In April the slopes turn yellow with canola flowers.
  ko: 섭지코지는 바다 건너 성산일출봉을 마주 보는 제주 동쪽 해안의 곶입니다. 붉은 화산송이 언덕에 하얀 등대가 서 있고, 가까이에는 봉화를 올리던 협자연대가 남아 있습니다. 4월이면 언덕이 유채꽃으로 노랗게 물듭니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-782-2810, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: A step-free path climbs from the Phoenix Island car park to the viewpoints facing Seongsan Ilchulbong, with slopes measured at 7% to 9%.
    ko: 휘닉스아일랜드 주차장에서 성산일출봉이 보이는 전망 지점까지 계단 없이 갈 수 있습니다. 측정된 경사는 7~9%입니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The cliff path from the seaside car park climbs at up to about 31%, and the lighthouse has stairs only. The way from the Phoenix Island car park is gentler.
    ko: 바닷가 주차장에서 오르는 해안 길은 경사가 최대 약 31%이고, 등대는 계단으로만 오를 수 있습니다. 휘닉스아일랜드 주차장 쪽 길이 더 완만합니다.
  sources: [kto-access-2022, survey-early]
features:
  toilet:
    value: yes
    note:
      en: At the Phoenix Island and seaside car parks, separate for men and women. The seaside and welcome centre toilets allow a transfer from the front, but not from the side.
      ko: 휘닉스아일랜드 주차장과 바닷가 주차장에 남녀가 구분된 장애인 화장실이 있습니다. 바닷가와 웰컴센터 화장실은 변기 옆이 아닌 앞에서만 옮겨 앉을 수 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There are accessible spaces at the seaside car park and at the welcome centre car park. Ask ahead about the Phoenix Island car park, where the gentler path starts.
      ko: 바닷가의 섭지코지 주차장과 웰컴센터 주차장에 장애인 전용 주차구역이 있습니다. 완만한 길이 시작되는 휘닉스아일랜드 주차장은 미리 문의하는 것이 좋습니다.
    sources: [kto-access-2022, survey-early, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: The paths begin without a step. The lighthouse has stairs only, and so does the lookout above the seaside car park, which starts with a 15 cm step.
      ko: 산책로 입구에는 턱이 없습니다. 등대는 계단뿐이며, 바닷가 주차장 위쪽 전망대도 15cm 턱으로 시작하는 계단을 올라야 합니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으니 직접 준비해야 합니다.
    sources: [roadview-2022]
  restArea:
    value: partial
    note:
      en: There are two rest spots on the steep cliff path, a short climb from the seaside car park. Neither is on the gentler path.
      ko: 바닷가 주차장에서 가파른 해안 길을 조금 오르면 쉼터가 두 곳 있습니다. 두 곳 모두 완만한 길에서는 떨어져 있습니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Phoenix Island car park, ko: 휘닉스아일랜드 주차장 }
    position: [33.430304, 126.929575]
    source: survey-early
  - kind: toilet
    name: { en: Phoenix Island car park toilet, ko: 휘닉스아일랜드 주차장 화장실 }
    accessible: true
    position: [33.430388, 126.929578]
    source: survey-early
  - kind: parking
    name: { en: Seaside car park, ko: 바닷가 주차장 }
    accessible: true
    position: [33.423592, 126.929998]
    source: survey-early
  - kind: toilet
    name: { en: Seaside car park toilet, ko: 바닷가 주차장 화장실 }
    accessible: true
    position: [33.423595, 126.929997]
    source: survey-early
  - kind: rest
    name: { en: Cliff path rest spot, ko: 해안 산책로 쉼터 }
    position: [33.424411, 126.931276]
    source: survey-early
  - kind: rest
    name: { en: Rest spot by the lookout, ko: 전망대 옆 쉼터 }
    position: [33.424096, 126.931004]
    source: survey-early
