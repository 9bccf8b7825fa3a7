name: { en: Seogwipo Maeil Olle Market, ko: 서귀포매일올레시장 }
type: market
setting: mixed
position: [33.249917, 126.563433]
address: { en: '18 Jungang-ro 62beon-gil, Seogwipo', ko: 서귀포시 중앙로62번길 18 }
description:
  en: Maeil Olle is Seogwipo's largest market, with 620 metres of covered arcades. It grew up unplanned in the early 1960s and gained its first roof in 2001. One main aisle is crossed by three others, and there is a park with a fountain and an outdoor stage.
  ko: 지붕 덮인 통로가 620m에 이르는 서귀포 최대의 시장입니다. 1960년대 초에 자연스레 장이 서기 시작했고 2001년에 처음 아케이드를 올렸습니다. 중앙 통로를 세 갈래 길이 가로지르며, 분수와 야외 공연장이 있는 공원도 딸려 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 0507-1353-1949, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open: [{ from: '07:00', to: '20:00' }]
  note:
    en: Open until 21:00 in summer. Hours vary from stall to stall.
    ko: 하절기에는 21:00까지 엽니다. 영업시간은 점포마다 다릅니다.
stepFree:
  extent: main
  note:
    en: The main entrance has no step, and the way from the cars-only car park into the arcades has none either.
    ko: 주출입구에 턱이 없고, 승용차 전용 공영주차장에서 아케이드 통로까지 단차 없이 이어집니다.
  sources: [kto-access-2022, survey-2020, visitjeju-2023]
obstacle:
  kind: narrow
  avoidable: true
  note:
    en: The exit from the western car park is 90 cm wide, and the pavement at Gate 4 is too narrow for easy wheelchair use. Start from the cars-only car park instead.
    ko: 서쪽 공영주차장에서 시장으로 나가는 문은 폭이 90cm이고, 4번 출입구 인도는 좁아 휠체어로 지나기 어렵습니다. 승용차 전용 공영주차장에서 출발하는 편이 좋습니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: 'There are three: beside the cars-only car park, on the ground floor of the western car park, and in the aisle to Gate 7.'
      ko: 승용차 전용 공영주차장 옆, 서쪽 공영주차장 1층, 7번 출입구 방향 통로까지 세 곳에 있습니다.
    sources: [survey-2020, kto-access-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: The public parking has accessible bays. The cars-only car park has the easier way into the market.
      ko: 공영주차장에 장애인 주차구역이 있습니다. 시장으로 들어가기에는 승용차 전용 주차장이 더 편합니다.
    sources: [kto-access-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The main entrance has no step, and the cars-only car park has a lift. The aisle to Gate 7 drops at about 9% for 57 m.
      ko: 주출입구에 턱이 없고 승용차 전용 주차장에 승강기가 있습니다. 7번 출입구 쪽은 약 9% 내리막이 57m 이어집니다.
    sources: [kto-access-2022, survey-2020]
support:
  visual:
    note:
      en: Guide dogs may come into the market.
      ko: 안내견과 함께 시장에 들어갈 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: Strollers can be borrowed at the market.
      ko: 시장에서 유모차를 빌릴 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Cars-only public car park, ko: 승용차 전용 공영주차장 }
    position: [33.249917, 126.563433]
    source: survey-2020
  - kind: parking
    name: { en: Accessible bays, ko: 공영주차장 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: lift
    name: { en: Car park lift, ko: 주차장 승강기 }
    position: [33.250180, 126.563519]
    source: survey-2020
  - kind: toilet
    name: { en: Toilet by the cars-only car park, ko: 승용차 전용 주차장 옆 화장실 }
    accessible: true
    position: [33.249881, 126.563529]
    source: survey-2020
  - kind: toilet
    name: { en: Western car park toilet, ko: 서쪽 공영주차장 1층 화장실 }
    accessible: true
    position: [33.249622, 126.561941]
    source: survey-2020
  - kind: toilet
    name: { en: Toilet towards Gate 7, ko: 7번 출입구 방향 화장실 }
    accessible: true
    position: [33.248795, 126.564207]
    source: survey-2020
