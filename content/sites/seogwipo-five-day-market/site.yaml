name: { en: Seogwipo Five-Day Market, ko: 서귀포향토오일시장 }
type: market
setting: mixed
position: [33.266904, 126.572496]
address: { en: '18-5 Jungsangandong-ro 7894beon-gil, Seogwipo', ko: 서귀포시 중산간동로7894번길 18-5 }
description:
  en: Seogwipo's main five-day market brings together some 500 traders, a short drive from the town centre. Fruit, fish, vegetables, medicinal herbs and clothes are laid out in tidy sections. Food stalls serve pork and Korean blood sausage into the evening.
  ko: 상인 500여 명이 모이는 서귀포의 대표 오일장으로, 시내에서 차로 금방 닿습니다. 과일과 생선, 채소, 약초, 옷가지가 구역별로 가지런히 놓입니다. 저녁 무렵까지 돼지고기와 순대로 요기할 수 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-763-0965, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open: [{ from: '08:00', to: '21:00' }]
  marketDays: [4, 9, 14, 19, 24, 29]
stepFree:
  extent: main
  note:
    en: A wheelchair can reach the market and go in by the main entrance without a step.
    ko: 시장까지 가는 길과 주출입구에 턱이 없어 휠체어로 들어갈 수 있습니다.
  sources: [kto-access-2022]
features:
  parking:
    value: yes
    note:
      en: The market has accessible parking bays.
      ko: 시장에 장애인 주차구역이 마련되어 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The approach and the main entrance have no steps.
      ko: 접근로와 주출입구에 턱이 없습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: Guide dogs may come into the market.
      ko: 안내견과 함께 시장에 들어갈 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
