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
    en: A ramp leads to the ticket office and the way round inside is level. Go slowly, because the rooms are dark and have mirrored walls.
    ko: 매표소까지 경사로가 이어지고 실내 관람로는 평평합니다. 전시 공간이 어둡고 거울 벽이 있으니 천천히 이동해야 합니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: restricted
  avoidable: true
  note:
    en: Wheelchairs and pushchairs may not enter the Star room, which has a mirrored floor.
    ko: STAR 전시실은 바닥이 거울이어서 휠체어와 유아차가 들어갈 수 없습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets are along the passage beside the Wormhole room. The door is 105 cm wide, and there is a short downward slope on the way in.
      ko: 웜홀 전시실 옆 통로에 남녀가 구분된 장애인 화장실이 있습니다. 문 폭은 105cm이고 입구 앞에 짧은 내리막이 있습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: Two accessible bays are right by the entrance ramp.
      ko: 입구 경사로 바로 앞에 장애인 주차구역 2면이 있습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: A 23 m ramp of about 5–9% leads to the ticket office. The door is manual and has no step.
      ko: 매표소까지 약 5~9% 경사로가 23m 이어집니다. 출입문은 턱이 없는 수동문입니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Two manual wheelchairs are kept in front of the ticket office.
      ko: 매표소 앞에서 수동 휠체어 2대를 빌려줍니다.
    sources: [survey-early, kto-access-2022]
support:
  visual:
    note:
      en: Tactile paving stops at the entrance, and the dark, mirrored rooms can be disorienting. Staff are on hand to guide you.
      ko: 점자블록은 주출입구에서 끝나며, 실내는 어둡고 거울이 많아 방향을 잃기 쉽습니다. 안내 직원이 있습니다.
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
    note:
      en: The counter has no knee space.
      ko: 창구 아래에 무릎 공간이 없습니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilets by the Wormhole room, ko: 웜홀 전시실 옆 화장실 }
    accessible: true
    position: [33.396819, 126.344712]
    source: survey-early
  - kind: toilet
    name: { en: Far toilets, ko: 안쪽 화장실 }
    position: [33.397159, 126.345574]
    source: survey-early
