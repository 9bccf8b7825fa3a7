name: { en: Jeju City Five-Day Market, ko: 제주시민속오일시장 }
type: market
setting: mixed
position: [33.496927, 126.475802]
address: { en: '26 Oiljangseo-gil, Jeju City', ko: 제주시 오일장서길 26 }
description:
  en: This traditional market in Jeju City opens every fifth day, selling produce, seafood, cooked food, clothes and household goods. Before supermarkets came, it was where islanders most liked to shop. People of all ages still travel in from beyond the city on market day.
  ko: 닷새마다 열리는 제주시의 전통시장으로, 농수산물과 먹거리부터 옷과 살림살이까지 두루 팝니다. 대형 마트가 들어서기 전에는 도민들이 가장 즐겨 찾던 장터였습니다. 지금도 장날이면 시내 밖에서까지 남녀노소가 모여듭니다.
sources: [kto-places-2026, kto-access-2022, visitjeju-2023]
phone: { number: 064-743-5985, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open: [{ from: '08:00', to: '18:00' }]
  marketDays: [2, 7, 12, 17, 22, 27]
stepFree:
  extent: main
  note:
    en: You can get to the market and in through the main entrance without a step.
    ko: 시장까지 가는 길과 주출입구에 턱이 없어 휠체어로 들어갈 수 있습니다.
  sources: [kto-access-2022, visitjeju-2023]
features:
  toilet:
    value: yes
    note:
      en: Six toilet blocks have men's and women's accessible cubicles, including those by the blacksmith's, at the culture square and in the multi-storey car park.
      ko: 대장간 옆, 문화광장, 주차타워 등 화장실 여섯 곳에 남녀 장애인용 칸이 있습니다.
    sources: [toilets-2025, kto-access-2022]
  parking:
    value: yes
    note:
      en: Accessible bays are in the public car park.
      ko: 공영주차장에 장애인 주차구역이 마련되어 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The main entrance has no step, and the public car park has a lift.
      ko: 주출입구에 턱이 없고 공영주차장에 엘리베이터가 있습니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Ask for a manual wheelchair at the customer support centre.
      ko: 고객지원센터에서 수동 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
support:
  visual:
    note:
      en: Guide dogs are allowed, and staff at the customer support centre can help. There is tactile paving outside the toilets.
      ko: 안내견과 함께 들어갈 수 있고 고객지원센터에 안내 직원이 있습니다. 화장실 앞에는 점자블록이 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: The customer support centre lends strollers and has a nursing room.
      ko: 고객지원센터에서 유모차를 빌릴 수 있고 수유실도 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Public car park, ko: 공영주차장 }
    accessible: true
    source: kto-access-2022
  - kind: lift
    name: { en: Car park lift, ko: 공영주차장 엘리베이터 }
    source: kto-access-2022
  - kind: toilet
    name: { en: Multi-storey car park toilet, ko: 주차타워 화장실 }
    accessible: true
    position: [33.496800, 126.475600]
    source: toilets-2025
  - kind: info
    name: { en: Customer support centre, ko: 고객지원센터 }
    source: kto-access-2022
