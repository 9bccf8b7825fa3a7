name: { en: Jeju International Peace Centre, ko: 제주국제평화센터 }
type: museum
setting: indoor
position: [33.24451, 126.421539]
address:
  en: 227-24 Jungmungwangwang-ro, Seogwipo
  ko: 서귀포시 중문관광로 227-24
description:
  en: This centre in Jungmun explains how Jeju came to be named an Island of World Peace in 2005. Wax figures portray leaders who have visited the island, Nobel Peace Prize winners and entertainers. The displays are labelled in Korean, English and Chinese.
  ko: 제주가 2005년 세계평화의 섬으로 지정된 까닭을 알려 주는 중문의 전시관입니다. 제주를 찾은 각국 정상과 노벨평화상 수상자, 연예인을 밀랍 인형으로 만납니다. 전시 안내문은 한국어와 영어, 중국어로 되어 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-735-6550, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9, 10], from: '09:00', to: '18:00', lastEntry: '17:30' }
    - { months: [11, 12, 1, 2], from: '09:00', to: '17:00', lastEntry: '16:30' }
  closed:
    nth:
      - { week: 2, day: mon }
      - { week: 4, day: mon }
    dates: ['01-01']
    holidays: [seollal, chuseok]
stepFree:
  extent: main
  note:
    en: The approach and entrance are level. After the ground floor, take the lift by the ticket office down to Hall 3.
    ko: 접근로가 평탄하고 출입구에 턱이 없습니다. 1층을 본 뒤 매표소 앞 승강기로 지하 제3전시관에 갈 수 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: The car park is laid with blocks that have large holes. From there the way to the door is flat.
    ko: 주차장 바닥이 구멍이 큰 블록입니다. 주차장을 벗어나면 입구까지 평탄합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Men's and women's accessible toilets, with 79 cm doors, are opposite the ticket office. A unisex one is by the basement information desk.
      ko: 1층 매표소 건너편에 남녀가 구분된 장애인 화장실이 있고 문 폭은 79cm입니다. 지하 안내데스크 옆에는 남녀 공용이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: 'There is accessible parking, though counts differ: the field survey found one bay and the tourism listing gives twelve.'
      ko: 장애인 주차구역이 있습니다. 다만 현장 조사에는 1면, 한국관광공사 자료에는 12면으로 나옵니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The level entrance has a manual door as well as a revolving one. The lift is in front of the ticket office.
      ko: 턱 없는 주출입구에 회전문과 수동문이 있습니다. 승강기는 매표소 앞에 있습니다.
    sources: [kto-access-2022, survey-early]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The field survey found two manual wheelchairs, and tourism listings say they are lent; the province's road view says there are none. Ring ahead.
      ko: 현장 조사 때 수동 휠체어 2대가 있었고 관광 안내 자료에도 대여가 된다고 나오지만, 제주도 로드뷰에는 없다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [survey-early, kto-access-2022, visitjeju-2023, roadview-2022]
  restArea:
    value: yes
    note:
      en: There are benches by the outdoor exhibits, and the lift reaches a reading area in the basement.
      ko: 야외 전시장에 벤치가 있고, 승강기로 내려가는 지하에는 책을 읽으며 쉴 공간이 있습니다.
    sources: [survey-early]
support:
  visual:
    note:
      en: Tactile paving marks the entrance and the stairs.
      ko: 주출입구와 계단 앞에 점자블록이 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: Four pushchairs are lent free, and there is a nursing room.
      ko: 유아차 4대를 무료로 빌려주고 수유실도 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    accessible: true
    position: [33.24451, 126.421539]
    source: survey-early
  - kind: toilet
    name: { en: Lobby toilets, ko: 로비 화장실 }
    accessible: true
    position: [33.245123, 126.421579]
    source: survey-early
  - kind: lift
    name: { en: Lift by the ticket office, ko: 매표소 앞 승강기 }
    accessible: true
    source: survey-early
  - kind: toilet
    name: { en: Basement toilet, ko: 지하 1층 화장실 }
    accessible: true
    note:
      en: Unisex, with an 80 cm door.
      ko: 남녀 공용이며 문 폭은 80cm입니다.
    source: survey-early
