name: { en: Kim Man-deok Memorial Hall, ko: 김만덕기념관 }
type: museum
setting: indoor
position: [33.515894, 126.530199]
address:
  en: 7 Sanji-ro, Jeju City
  ko: 제주시 산지로 7
description:
  en: This hall honours Kim Man-deok, a merchant who spent her fortune feeding Jeju during a famine. It opened in 2015 in Geonip-dong, the old gateway to the island, where she ran her trading house. Besides telling her life, it invites visitors to practise giving for themselves.
  ko: 큰 기근이 들었을 때 재산을 내놓아 제주 사람들을 먹인 상인, 김만덕을 기리는 곳입니다. 그가 객주를 꾸렸던 옛 제주의 관문 건입동에 2015년 문을 열었습니다. 김만덕의 삶을 알아보고 나눔을 직접 체험해 볼 수 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-759-6090, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollal, chuseok]
    onHoliday: nextDay
stepFree:
  extent: main
  note:
    en: A ramp leads to the front door, and with the lift the surveyors had no trouble seeing the exhibition.
    ko: 정문 경사로로 들어가며, 승강기가 있어 관람에 불편이 없다고 조사되었습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The small park behind the hall has short slopes of about 12–14%, flagstones and some stairs.
    ko: 기념관 뒤 작은 공원에는 약 12~14%의 짧은 경사와 판석 길, 계단이 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Use the men's and women's accessible toilets on the ground floor, with 87 cm doors. The tourism listing has one on level 2 too, but the surveyors found only the sign there.
      ko: 1층에 남녀가 구분된 장애인 화장실이 있고 문 폭은 87cm입니다. 한국관광공사 자료에는 2층에도 있다고 나오지만, 현장 조사 때는 표지만 붙어 있었습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The single accessible bay is on the north side, with no footway; go round from there to the front door. Other cars use the Sanjitmul public car park.
      ko: 장애인 주차구역은 건물 북쪽 1면뿐이고 보행로가 따로 없으며, 주차한 뒤 정문으로 돌아와야 합니다. 일반 차량은 산짓물 공영주차장을 이용합니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The front ramp is 11 m long, 1 m wide and 7–9%. The lift measures 142 by 155 cm.
      ko: 정문 경사로는 길이 11m, 폭 1m, 기울기 7~9%입니다. 승강기 크기는 142×155cm입니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The field survey and tourism listings have two or three wheelchairs to lend; the province's road view says there are none. Ring ahead.
      ko: 현장 조사와 관광 안내 자료에는 휠체어 2~3대가 있다고, 제주도 로드뷰에는 대여가 없다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [survey-early, kto-access-2022, visitjeju-2023, roadview-2022]
  restArea:
    value: partial
    note:
      en: You can rest in the small park behind the hall, but it has short steep slopes and flagstones.
      ko: 기념관 뒤 작은 공원에서 쉴 수 있지만 짧은 급경사와 판석 길이 있습니다.
    sources: [survey-early]
support:
  stroller:
    note:
      en: There is a nursing room. The field survey and a 2022 listing have pushchairs to borrow, but a newer listing says there are none.
      ko: 수유실이 있습니다. 유아차는 현장 조사와 2022년 자료에는 대여가 된다고, 최근 자료에는 없다고 나옵니다.
    sources: [roadview-2022, survey-early, kto-access-2022, kto-places-2026]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bay, ko: 장애인 주차구역 }
    accessible: true
    note:
      en: One bay, on the north side of the building.
      ko: 건물 북쪽에 1면이 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilets in the hall, ko: 기념관 내부 화장실 }
    accessible: true
    position: [33.515986, 126.530255]
    source: survey-early
  - kind: lift
    name: { en: Hall lift, ko: 기념관 승강기 }
    source: survey-early
