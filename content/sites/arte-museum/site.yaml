name: { en: Arte Museum Jeju, ko: 아르떼뮤지엄 제주 }
type: museum
setting: indoor
position: [33.396227, 126.345033]
address:
  en: 478 Eorimbi-ro, Aewol-eup, Jeju City
  ko: 제주시 애월읍 어림비로 478
description:
  en: An old loudspeaker factory in Aewol has become a gallery of digital art that you move through. Sixteen works by the design studio d'strict fill rooms up to 10 m high. They use scent as well as light and sound to suggest the moods of the island.
  ko: 애월의 옛 스피커 공장을 고쳐 만든, 작품 속을 거니는 미디어아트 전시관입니다. 높이가 최대 10m인 공간을 디스트릭트의 작품 16점이 채웁니다. 빛과 소리에 향기까지 더해 제주의 분위기를 전합니다.
sources: [kto-places-2026]
phone: { number: 1899-5008, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '10:00', to: '20:00', lastEntry: '19:00' }
stepFree:
  extent: main
  note:
    en: A ramp leads to the ticket office and the whole way round inside is level. Only the Star room restricts entry, because of its glass floor.
    ko: 매표소까지 경사로가 이어지고 실내 관람로는 모두 평평합니다. 유리 바닥인 STAR 전시 공간만 안전상 출입이 제한됩니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: surface
  avoidable: true
  note:
    en: Entry to the Star room is restricted for safety, because its floor is glass.
    ko: STAR 전시 공간은 바닥이 유리여서 안전상 출입이 제한됩니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets are by the nursing room.
      ko: 수유실이 있는 화장실에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: The accessible bays are in front of the entrance that leads straight to the ticket office.
      ko: 매표소로 바로 이어지는 입구 앞에 장애인 주차구역이 있습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: A ramp about 23 m long leads to the ticket office. The door is manual and has no step.
      ko: 매표소까지 약 23m의 경사로가 있습니다. 출입문은 턱이 없는 수동문입니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Wheelchairs can be borrowed.
      ko: 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: Tactile paving runs from the car park to the entrance but not inside. Staff are on hand to guide you.
      ko: 점자블록은 주차장에서 주출입구까지만 있습니다. 안내 직원이 있습니다.
    sources: [survey-early, kto-access-2022]
  stroller:
    note:
      en: There is a nursing room. Pushchairs were lent in 2022, but a newer listing says there are none.
      ko: 수유실이 있습니다. 유아차는 2022년 자료에는 대여가 된다고, 최근 자료에는 없다고 나옵니다.
    sources: [survey-early, kto-access-2022, kto-places-2026]
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    accessible: true
    position: [33.396227, 126.345033]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.396198, 126.344792]
    source: survey-early
  - kind: toilet
    name: { en: Toilets by the nursing room, ko: 수유실 옆 화장실 }
    accessible: true
    position: [33.396819, 126.344712]
    source: survey-early
  - kind: toilet
    name: { en: Far toilets, ko: 안쪽 화장실 }
    position: [33.397159, 126.345574]
    source: survey-early
