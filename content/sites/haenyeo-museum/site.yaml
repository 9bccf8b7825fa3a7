name: { en: Haenyeo Museum, ko: 해녀박물관 }
type: museum
setting: mixed
position: [33.523087, 126.862724]
address:
  en: 26 Haenyeobangmulgwan-gil, Gujwa-eup, Jeju City
  ko: 제주시 구좌읍 해녀박물관길 26
description:
  en: This museum is devoted to the haenyeo, the women of Jeju who dive for a living. The divers themselves gave the exhibits, among them a whole house that now stands indoors. The garden in front is where haenyeo gathered in 1932 to protest against Japanese colonial exploitation.
  ko: 물질로 생계를 이어 온 제주 해녀의 삶을 담은 박물관입니다. 전시품은 해녀들이 직접 내놓은 것으로, 해녀가 살던 집 한 채도 실내에 들어와 있습니다. 앞뜰은 1932년 해녀들이 일제의 수탈에 맞서려고 모였던 자리입니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-782-9898, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:00' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext]
    onHoliday: nextDay
stepFree:
  extent: main
  note:
    en: The entrance is ramped and there is a lift inside. A path without steps goes round the outdoor displays.
    ko: 입구에 경사로가, 안에는 엘리베이터가 있습니다. 야외 전시도 계단 없이 둘러볼 수 있습니다.
  sources: [kto-access-2022, survey-2020]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The approach from the car park climbs at about 11% for 58 m. From the lower accessible bays there is also an 80 m climb of 7–11%.
    ko: 주차장에서 본관까지 약 11% 오르막이 58m 이어집니다. 아래쪽 장애인 주차구역에서는 7~11% 오르막 80m도 지나야 합니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets are to the right of the main building's entrance.
      ko: 본관 현관 오른쪽에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-2020, kto-access-2022, toilets-2025, roadview-2022]
  parking:
    value: yes
    note:
      en: 'Accessible bays are in two places: one about 30 m from the main door, the other at the far end of the grounds.'
      ko: 장애인 주차구역은 두 곳입니다. 한 곳은 본관 입구에서 약 30m 거리이고, 다른 곳은 앞뜰 건너편 끝에 있습니다.
    sources: [survey-2020, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: A ramp leads to the main entrance, and the building has a lift.
      ko: 주출입구까지 경사로가 이어지고 건물에 엘리베이터가 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs can be borrowed.
      ko: 수동 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  restArea:
    value: partial
    conflict: true
    note:
      en: The tourism listing mentions a lounge; the province's road view says there is none.
      ko: 한국관광공사 자료에는 휴게실이 있다고, 제주도 로드뷰에는 없다고 나옵니다.
    sources: [kto-access-2022, roadview-2022]
support:
  visual:
    note:
      en: Cultural guides explain the exhibits.
      ko: 문화관광해설사의 설명을 들을 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: There is a nursing room.
      ko: 수유실이 있습니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bays by the main building, ko: 본관 옆 장애인 주차구역 }
    accessible: true
    position: [33.523376, 126.863052]
    source: survey-2020
  - kind: parking
    name: { en: Lower accessible bays, ko: 아래쪽 장애인 주차구역 }
    accessible: true
    position: [33.522008, 126.863309]
    source: survey-2020
  - kind: toilet
    name: { en: Main building toilets, ko: 본관 화장실 }
    accessible: true
    note:
      en: To the right of the entrance.
      ko: 본관 현관 오른쪽에 있습니다.
    source: survey-2020
  - kind: lift
    name: { en: Museum lift, ko: 박물관 엘리베이터 }
    source: kto-access-2022
