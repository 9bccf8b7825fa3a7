name: { en: Pyoseon Beach, ko: 표선해수욕장 }
type: beach
setting: outdoor
position: [33.325176, 126.841420]
address: { en: '592 Minsokhaean-ro, Pyoseon-myeon, Seogwipo', ko: 서귀포시 표선면 민속해안로 592 }
description:
  en: Pyoseon is Jeju's widest beach, a round bay of fine shell sand on the south-east coast. The tide covers most of it with shallow water, then drains it again. A flagstone promenade passes lawns, pines and basalt figures of the twelve zodiac animals.
  ko: 제주에서 폭이 가장 넓은 해변으로, 동남쪽 해안의 둥근 만에 고운 조개 모래가 깔려 있습니다. 물때에 따라 모래밭이 얕은 물에 잠겼다가 다시 드러납니다. 판석 산책로 곁에는 잔디밭과 솔숲, 현무암으로 만든 십이지상이 있습니다.
sources: [kto-places-2026, survey-2021]
phone: { number: 064-760-4992, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: From the car park across the road, a slope of about 7% leads down to a flagstone promenade beside the sand, with no steps.
    ko: 맞은편 주차장에서 길을 건너 약 7% 내리막을 지나면 백사장 옆 판석 산책로까지 단차 없이 갈 수 있습니다.
  sources: [survey-2021, kto-access-2022, visitjeju-2023]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The matted path from the unpaved car park drops at up to about 21%, and the way to the drinking fountain is about 45%. Start from the car park across the road, and take care near the fountain.
    ko: 공터 주차장 쪽 야자 매트 길은 최대 약 21%, 음수대로 가는 길은 약 45%의 급경사입니다. 맞은편 주차장에서 출발하고 음수대 부근에서는 조심해야 합니다.
  sources: [survey-2021]
features:
  toilet:
    value: yes
    note:
      en: Use the men's and women's accessible toilets in the car park across the road, which have 90 cm sliding doors. A wheelchair can hardly get into the one by the showers.
      ko: 맞은편 주차장에 폭 90cm 미닫이문을 단 남녀 장애인 화장실이 있습니다. 샤워장 옆 화장실은 휠체어로 들어가기 어렵습니다.
    sources: [survey-2021, visitjeju-2023]
  parking:
    value: partial
    conflict: true
    note:
      en: The 2021 survey found no accessible bays in either beach car park. A 2022 listing gives accessible parking in a coffee shop's car park.
      ko: 2021년 조사에서는 해수욕장 주차장 두 곳 모두 장애인 주차구역이 없었습니다. 2022년 안내 자료에는 커피 가게 주차장에 있다고 되어 있습니다.
    sources: [survey-2021, kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: A slope of about 7% reaches the promenade, and a ramp leads from it towards the sea. The far western exit has a 14 cm kerb.
      ko: 약 7% 경사로로 산책로에 닿고, 바다 쪽으로 내려가는 경사로도 있습니다. 서쪽 끝 출구에는 14cm 턱이 있습니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [survey-2021]
  restArea:
    value: yes
    note:
      en: Pavilions and picnic tables stand at the eastern end of the promenade.
      ko: 산책로 동쪽에 정자와 테이블 쉼터가 있습니다.
    sources: [survey-2021]
recommended: { source: survey-2021, wheelchair: companion, visual: companion, hearing: yes, senior: yes, stroller: companion }
support:
  stroller:
    note:
      en: The toilet in the car park across the road has a changing table and a baby seat.
      ko: 맞은편 주차장 화장실에 기저귀 교환대와 영유아 거치대가 있습니다.
    sources: [survey-2021]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park across the road, ko: 해수욕장 맞은편 주차장 }
    accessible: false
    position: [33.325176, 126.841420]
    source: survey-2021
  - kind: parking
    name: { en: Unpaved car park, ko: 공터 주차장 }
    accessible: false
    position: [33.325765, 126.842826]
    source: survey-2021
  - kind: toilet
    name: { en: Car park toilet, ko: 맞은편 주차장 화장실 }
    accessible: true
    position: [33.325103, 126.840338]
    source: survey-2021
  - kind: toilet
    name: { en: Toilet by the showers, ko: 샤워장 옆 화장실 }
    accessible: false
    position: [33.325553, 126.842350]
    note:
      en: Hard to enter in a wheelchair.
      ko: 휠체어로 들어가기 어렵습니다.
    source: survey-2021
  - kind: rest
    name: { en: Pavilion at the foot of the slope, ko: 내리막 끝 정자 }
    position: [33.325605, 126.841343]
    source: survey-2021
  - kind: rest
    name: { en: Pavilions by the showers, ko: 샤워장 옆 정자 }
    position: [33.325728, 126.842317]
    source: survey-2021
  - kind: rest
    name: { en: Picnic tables, ko: 테이블 쉼터 }
    position: [33.325943, 126.842169]
    source: survey-2021
  - kind: rest
    name: { en: Shade under the trees, ko: 나무 그늘 쉼터 }
    position: [33.326425, 126.837161]
    note:
      en: Beyond a stretch of sand and gravel.
      ko: 모래와 자갈길을 지나야 합니다.
    source: survey-2021
