name: { en: Dongmun Market, ko: 동문재래시장 }
type: market
setting: mixed
position: [33.511514, 126.526231]
address: { en: '20 Gwandeok-ro 14-gil, Jeju City', ko: 제주시 관덕로14길 20 }
description:
  en: Dongmun is a large daily market in the old centre of Jeju City, trading since Korea's liberation in 1945. It moved to this spot in 1954 after a fire. Stalls sell hairtail, tilefish, tangerines and omegi rice cakes, and a night market sets up by Gate 8.
  ko: 1945년 광복 직후부터 이어져 온 제주시 원도심의 큰 상설시장입니다. 1954년 큰불을 겪은 뒤 지금 자리로 옮겼습니다. 갈치와 옥돔, 감귤, 오메기떡을 팔고 8번 입구 쪽에는 야시장이 섭니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-752-3001, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open: [{ from: '08:00', to: '21:00' }]
  note:
    en: Hours vary from stall to stall.
    ko: 영업시간은 점포마다 다릅니다.
stepFree:
  extent: main
  note:
    en: The main entrance has no step, and the surveyed aisles cross the market from Gate 8 to Gate 1. Expect crowds, some broken tiles and a slippery slope with a lip.
    ko: 주출입구에 턱이 없고 8번 입구에서 1번 입구까지 통로가 이어집니다. 사람이 붐비며, 타일이 깨진 곳과 턱이 있는 미끄러운 비탈이 있습니다.
  sources: [kto-access-2022, survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: Lanes on the east side, near Gates 9 and 10 and the Dongmun public car park, slope at up to about 18%. Enter by Gate 8 to avoid them.
    ko: 시장 동쪽의 9·10번 입구와 동문공영주차장 부근에 최대 약 18% 경사가 있습니다. 8번 입구로 들어가면 피할 수 있습니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: Accessible toilets are on the ground floors of the multi-storey car park near Gate 8, both Dongmun car park buildings and the fish traders' association.
      ko: 8번 입구 근처 주차타워, 동문공영주차장 A·B동, 수산시장 상인회 건물의 1층에 장애인 화장실이 있습니다.
    sources: [survey-2020, toilets-2025]
  parking:
    value: yes
    note:
      en: There is one accessible bay in the Namsugak public car park and one in the open-air public car park.
      ko: 남수각 공영주차장과 야외 공영주차장에 장애인 주차구역이 1면씩 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The main entrance has no step. The aisle at Gate 4 is narrow, and the floor between Gate 7 and the night market is sloping and slippery, with a lip.
      ko: 주출입구에 턱이 없습니다. 4번 입구 통로는 좁고, 7번 입구와 야시장 사이에는 비탈지고 미끄러우며 턱이 있는 곳이 있습니다.
    sources: [kto-access-2022, survey-2020]
support:
  visual:
    note:
      en: Guide dogs may come into the market.
      ko: 안내견과 함께 시장에 들어갈 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: The customer support centre lends strollers.
      ko: 고객지원센터에서 유모차를 빌릴 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Multi-storey car park, ko: 동문재래시장 공영주차장 }
    position: [33.510961, 126.526228]
    source: survey-2020
  - kind: parking
    name: { en: Dongmun public car park, ko: 동문공영주차장 }
    position: [33.512205, 126.528800]
    source: survey-2020
  - kind: parking
    name: { en: Fish market car park, ko: 동문수산시장 주차장 }
    position: [33.511914, 126.525018]
    source: survey-2020
  - kind: parking
    name: { en: Accessible bay in the Namsugak car park, ko: 남수각 공영주차장 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Multi-storey car park toilet, ko: 주차타워 1층 화장실 }
    accessible: true
    position: [33.510961, 126.526228]
    note:
      en: The city's 2025 list gives 09:00–22:00, on weekdays only.
      ko: 제주시의 2025년 자료에는 평일 09:00–22:00에만 여는 것으로 되어 있습니다.
    source: survey-2020
  - kind: toilet
    name: { en: Fish traders' association toilet, ko: 수산시장 상인회 화장실 }
    accessible: true
    position: [33.512033, 126.524881]
    source: survey-2020
  - kind: toilet
    name: { en: 'Dongmun car park toilet, building A', ko: 동문공영주차장 A동 화장실 }
    accessible: true
    position: [33.511775, 126.528450]
    source: survey-2020
  - kind: toilet
    name: { en: 'Dongmun car park toilet, building B', ko: 동문공영주차장 B동 화장실 }
    accessible: true
    position: [33.512066, 126.528847]
    source: survey-2020
  - kind: toilet
    name: { en: Customer support centre toilet, ko: 고객지원센터 1층 화장실 }
    accessible: true
    source: toilets-2025
  - kind: info
    name: { en: Information centre, ko: 제주시 종합안내센터 }
    position: [33.512486, 126.528144]
    note:
      en: Bags can be left here.
      ko: 짐을 맡길 수 있습니다.
    source: survey-2020
