name: { en: Jeju Starlight Park, ko: 제주별빛누리공원 }
type: museum
setting: mixed
position: [33.444701, 126.548242]
address:
  en: 60 Seondolmokdong-gil, Jeju City
  ko: 제주시 선돌목동길 60
description:
  en: This astronomy centre has a planetarium, a space exhibition and an observatory, and stays open after dark. The dome shows the constellations of each season, and there is a 4D cinema with moving seats. On cloudless nights visitors can look through the telescopes, the largest of them a 600 mm reflector.
  ko: 천체투영실과 우주 전시실, 관측실을 갖추고 밤까지 문을 여는 천문 과학관입니다. 둥근 천장 화면으로 계절별 별자리를 보고, 좌석이 움직이는 4D 영상도 즐길 수 있습니다. 구름 없는 밤에는 600mm 반사망원경 등으로 별을 직접 관측합니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-728-8900, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { months: [4, 5, 6, 7, 8, 9], from: '15:00', to: '23:00', lastEntry: '21:30' }
    - { months: [10, 11, 12, 1, 2, 3], from: '14:00', to: '22:00', lastEntry: '20:30' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollal, chuseok]
    onHoliday: nextDay
  note:
    en: The observatory opens only on clear nights.
    ko: 관측실은 맑은 날 밤에만 운영합니다.
stepFree:
  extent: main
  note:
    en: A ramp leads to the door, and a lift goes up to the exhibition and planetarium on level 2.
    ko: 경사로로 들어가 엘리베이터를 타면 2층 전시실과 천체투영실에 갈 수 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: narrow
  avoidable: true
  note:
    en: The way into the observatory on level 3 is narrow and has a raised threshold.
    ko: 3층 관측실은 폭이 좁고 문턱이 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: The ground floor has men's and women's accessible toilets. Level 2 has one for women only.
      ko: 1층에 남녀 장애인 화장실이 있습니다. 2층에는 여성용만 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There are ten accessible bays. The path from the main entrance down to car park 1 drops at about 18%.
      ko: 장애인 주차구역이 10면 있습니다. 정문에서 1번 주차장으로 내려가는 길은 약 18% 내리막입니다.
    sources: [kto-access-2022, survey-early]
  rampOrLift:
    value: yes
    note:
      en: The entrance is ramped, and the lift holds about two wheelchairs.
      ko: 입구에 경사로가 있고, 엘리베이터에는 휠체어 두 대 정도가 들어갑니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs can be borrowed.
      ko: 수동 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
support:
  visual:
    note:
      en: A tactile guide path is laid in front of the exhibition building.
      ko: 전시관 출입구 앞에 점자 유도로가 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: There is a playroom on the ground floor and a nursing room on level 2. Pushchairs were lent in 2022, but a newer listing says they are not.
      ko: 1층에 유아 놀이방, 2층에 수유실이 있습니다. 유아차는 2022년 자료에는 대여가 된다고, 최근 자료에는 안 된다고 나옵니다.
    sources: [kto-access-2022, kto-places-2026]
facilities:
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    position: [33.444701, 126.548242]
    source: survey-early
  - kind: parking
    name: { en: Car park 2, ko: 2번 주차장 }
    position: [33.445178, 126.548587]
    source: survey-early
  - kind: toilet
    name: { en: Ground-floor toilets, ko: 1층 화장실 }
    accessible: true
    position: [33.444522, 126.548918]
    source: survey-early
  - kind: toilet
    name: { en: Level 2 women's toilet, ko: 2층 여자 화장실 }
    accessible: true
    position: [33.44453, 126.548926]
    note:
      en: There is no accessible toilet for men on this floor.
      ko: 이 층에는 남성용 장애인 화장실이 없습니다.
    source: survey-early
  - kind: lift
    name: { en: Lift, ko: 엘리베이터 }
    accessible: true
    position: [33.444464, 126.548917]
    source: survey-early
