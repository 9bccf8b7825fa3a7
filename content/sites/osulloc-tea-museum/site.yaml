name: { en: Osulloc Tea Museum, ko: 오설록 티뮤지엄 }
type: museum
setting: mixed
position: [33.305258, 126.289062]
address:
  en: 15 Sinhwayeoksa-ro, Andeok-myeon, Seogwipo
  ko: 서귀포시 안덕면 신화역사로 15
description:
  en: Korea's first museum of tea stands at the edge of the broad Seogwang tea fields. It opened in 2001 and shows how tea has been drunk in Korea and abroad. After the gallery you can sit down to a cup in the café, then cross the road to see the bushes growing.
  ko: 드넓은 서광 차밭 옆에 자리한 우리나라 첫 차 박물관입니다. 2001년에 문을 열었으며 우리나라와 세계 여러 곳의 차 문화를 보여 줍니다. 전시를 본 뒤 카페에서 차를 마시고, 길 건너 차밭까지 둘러볼 수 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 0507-1418-5312, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '09:00', to: '18:00' }
  note:
    en: Open until 19:00 in the summer season. Hours may change in bad weather.
    ko: 하절기에는 19:00까지 운영합니다. 날씨가 나쁘면 운영 시간이 바뀔 수 있습니다.
stepFree:
  extent: main
  note:
    en: A ramp leads from the car park to a level doorway, and a lift serves the indoor viewpoint on level 2.
    ko: 주차장에서 경사로를 오르면 턱 없는 출입구가 나오고, 2층 실내 전망대는 엘리베이터로 갈 수 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The entrance ramp climbs at about 11%. Keep right at the fork, because the left-hand ramp is about 25%.
    ko: 입구 경사로는 약 11% 오르막입니다. 갈림길 왼쪽 경사로는 약 25%이므로 오른쪽으로 가야 합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: There is an accessible toilet on site; ask staff which one it is.
      ko: 장애인 화장실이 있습니다. 위치는 직원에게 문의하시기 바랍니다.
    sources: [visitjeju-2023]
  parking:
    value: yes
    note:
      en: The car park has accessible bays.
      ko: 주차장에 장애인 주차구역이 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: A ramp of about 11% leads to a manual door. The lift is 88 cm wide and reaches level 2 of the viewpoint; level 3 has stairs only.
      ko: 약 11% 경사로를 지나 수동문으로 들어갑니다. 폭 88cm 엘리베이터로 전망대 2층까지 갈 수 있고, 3층은 계단뿐입니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs can be borrowed.
      ko: 수동 휠체어를 빌릴 수 있습니다.
    sources: [visitjeju-2023]
  restArea:
    value: yes
    note:
      en: The tea-tasting area has tables with chairs.
      ko: 차를 마시는 공간에 의자식 테이블이 있습니다.
    sources: [kto-access-2022]
support:
  stroller:
    note:
      en: The women's toilet has a changing table.
      ko: 여자 화장실에 기저귀 교환대가 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.305258, 126.289062]
    source: survey-early
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Outdoor toilet, ko: 외부 화장실 }
    position: [33.30538, 126.289386]
    source: survey-early
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: visitjeju-2023
  - kind: lift
    name: { en: Viewpoint lift, ko: 전망대 엘리베이터 }
    position: [33.30596, 126.289446]
    note:
      en: 88 cm wide. It does not reach level 3.
      ko: 폭은 88cm이며 3층까지는 가지 않습니다.
    source: survey-early
