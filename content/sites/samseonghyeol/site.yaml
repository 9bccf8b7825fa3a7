name: { en: Samseonghyeol, ko: 삼성혈 }
type: park
setting: outdoor
position: [33.505364, 126.528661]
address: { en: '22 Samseong-ro, Jeju City', ko: 제주시 삼성로 22 }
description:
  en: Samseonghyeol is a sacred grove in Jeju City, where legend says the island's three founders rose from three holes in the ground. Pines about five hundred years old and camphor trees surround the spot. It was walled in 1526, and rites for the founders are still held every April, October and December.
  ko: 탐라를 연 세 시조가 땅의 세 구멍에서 솟아났다고 전하는 제주 도심의 성지입니다. 500여 년 된 소나무와 녹나무가 그 자리를 둘러싸고 있습니다. 1526년에 담장을 둘렀고, 지금도 해마다 4월과 10월, 12월에 제를 올립니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-722-3315, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '09:00', to: '18:00' }
  note:
    en: Opens at 10:00 on 1 January, Seollal and Chuseok.
    ko: 1월 1일과 설날, 추석에는 10:00에 엽니다.
stepFree:
  extent: main
  note:
    en: The way in is level, with very gentle ramps and no steps.
    ko: 출입구까지 평지이고, 턱 없이 아주 완만한 경사로가 놓여 있습니다.
  sources: [kto-access-2022, visitjeju-2023]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: Parts of the way to the entrance are earth and stone.
    ko: 출입구로 가는 길 일부가 흙과 돌바닥입니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: partial
    note:
      en: There are accessible toilets with plenty of room, but cleaning equipment kept inside can make them awkward to use.
      ko: 장애인 화장실이 있고 안도 넓지만, 청소 도구가 놓여 있어 쓰기 불편할 수 있습니다.
    sources: [kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking.
      ko: 장애인 주차구역이 있습니다.
    sources: [roadview-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The entrance has a very gentle ramp.
      ko: 입구에 아주 완만한 경사로가 있습니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Wheelchairs are lent free of charge.
      ko: 휠체어를 무료로 빌려줍니다.
    sources: [kto-access-2022, roadview-2022]
support:
  stroller:
    note:
      en: There is a nursing room.
      ko: 수유실이 있습니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: roadview-2022
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    note:
      en: Cleaning equipment kept inside can get in the way.
      ko: 안에 놓인 청소 도구 때문에 불편할 수 있습니다.
    source: kto-access-2022
