name: { en: Jeju Aerospace Museum, ko: 제주항공우주박물관 }
type: museum
setting: indoor
position: [33.305016, 126.301282]
address:
  en: 218 Nokchabunjae-ro, Andeok-myeon, Seogwipo
  ko: 서귀포시 안덕면 녹차분재로 218
description:
  en: This large museum of flight and space is built around a collection of real aircraft. One hall follows aviation from the Wright brothers onwards, another turns to astronomy and space travel, and a third is for hands-on experiences. Level 2 is also known for its view.
  ko: 실물 항공기를 가까이에서 볼 수 있는 대형 항공·우주 박물관입니다. 라이트 형제부터 이어지는 비행의 역사, 천문과 우주 탐사, 직접 해 보는 체험을 전시관별로 만날 수 있습니다. 2층은 전망이 좋기로도 알려져 있습니다.
sources: [kto-places-2026, kto-access-2022, visitjeju-2023]
phone: { number: 064-800-2114, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:00' }
  closed:
    nth:
      - { week: 3, day: mon }
stepFree:
  extent: main
  note:
    en: There is no step on the way to the entrance or at the door, and a lift links the floors.
    ko: 출입구까지 가는 길과 출입문에 턱이 없고, 층 사이는 엘리베이터로 이동합니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: The museum has an accessible toilet.
      ko: 박물관에 장애인 화장실이 있습니다.
    sources: [kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The car park has accessible bays.
      ko: 주차장에 장애인 주차구역이 있습니다.
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The level entrance has both automatic and manual doors, and there is a lift inside.
      ko: 턱 없는 주출입구에 자동문과 수동문이 있고, 안에는 엘리베이터가 있습니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The tourism listing says the information desk lends wheelchairs; the province's road view says there are none. Ring ahead.
      ko: 한국관광공사 자료에는 안내데스크에서 빌릴 수 있다고, 제주도 로드뷰에는 대여가 없다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [kto-access-2022, roadview-2022]
  brailleOrAudio:
    value: yes
    note:
      en: Audio guide handsets are available.
      ko: 음성 안내기를 이용할 수 있습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: There is a tactile guide path, and guides explain the exhibits.
      ko: 점자 유도로가 있고 전시 해설사가 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: The information desk lends pushchairs. A nursing room is by the entrance to the aviation history hall on the ground floor.
      ko: 안내데스크에서 유아차를 빌려줍니다. 수유실은 1층 항공역사관 입구 앞에 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Museum car park, ko: 박물관 주차장 }
    position: [33.305017, 126.301238]
    source: survey-early
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: lift
    name: { en: Museum lift, ko: 박물관 엘리베이터 }
    source: kto-access-2022
  - kind: info
    name: { en: Information desk, ko: 안내데스크 }
    note:
      en: A first-aid room is next to it.
      ko: 옆에 의무실이 있습니다.
    source: kto-access-2022
