name: { en: Jeju Museum of Contemporary Art, ko: 제주현대미술관 }
type: museum
setting: mixed
position: [33.33827, 126.265715]
address:
  en: 35 Jeoji 14-gil, Hangyeong-myeon, Jeju City
  ko: 제주시 한경면 저지14길 35
description:
  en: This art museum sits at the heart of Jeoji, an inland village where artists live and work. Opened in 2007, it shows paintings given by Kim Heung-su and Park Kwang-jin alongside changing exhibitions. There is a sculpture park outside, and other galleries are close by.
  ko: 예술가들이 모여 사는 중산간 저지 마을 한가운데에 있는 미술관입니다. 2007년에 문을 열었으며 김흥수, 박광진 화백이 기증한 작품과 기획 전시를 선보입니다. 바깥에는 조각공원이 있고 주변에 다른 갤러리도 많습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-710-7801, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    # The last ticket time is from kto-places-2026.
    - { from: '09:00', to: '18:00', lastEntry: '17:30' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext]
    onHoliday: nextDay
stepFree:
  extent: main
  note:
    en: A paved path and a ramp lead from the car park to the main building, which has a lift. The grounds beyond have gravel, steep slopes and stairs.
    ko: 주차장에서 포장길과 경사로를 지나 본관에 닿고, 안에는 엘리베이터가 있습니다. 그 너머 야외에는 자갈길과 급경사, 계단이 있습니다.
  sources: [survey-2020, kto-access-2022]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: The car park is laid with open grass blocks, and the paving near the main building is pitted enough to shake a wheelchair.
    ko: 주차장은 구멍 뚫린 잔디 블록이고, 본관 근처 보도블록은 패인 곳이 있어 휠체어가 흔들립니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: Use the unisex one on the ground floor of the main building, by Special Exhibition Room 1. The car park toilet has a 7 cm lip and is hard to enter.
      ko: 본관 1층 제1기획전시실 앞의 남녀 공용 장애인 화장실을 이용하는 것이 좋습니다. 주차장 쪽 화장실은 7cm 턱이 있어 들어가기 어렵습니다.
    sources: [survey-2020, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The accessible bays are on open grass blocks, about 200 m from the main building.
      ko: 장애인 주차구역은 잔디 블록 바닥이며 본관까지 약 200m입니다.
    sources: [survey-2020, roadview-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The entrance ramp is about 9% for 34 m, with a 2 cm lip. There is a lift inside.
      ko: 입구 경사로는 약 9%로 34m이고 2cm 턱이 있습니다. 안에는 엘리베이터가 있습니다.
    sources: [survey-2020, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs can be borrowed.
      ko: 수동 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  restArea:
    value: partial
    note:
      en: The grounds have a pavilion on a flagstone path and a resting place on a slope of 14–21%. Both are off the wheelchair route.
      ko: 판석 길에 정자가, 14~21% 경사로에 쉼터가 있습니다. 두 곳 모두 휠체어 추천 경로 밖입니다.
    sources: [survey-2020]
support:
  visual:
    note:
      en: There is tactile paving at the car park exit and on the entrance ramp.
      ko: 주차장 끝과 입구 경사로에 점자블록이 있습니다.
    sources: [survey-2020]
  stroller:
    note:
      en: There is a nursing room.
      ko: 수유실이 있습니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    position: [33.33827, 126.265715]
    source: survey-2020
  - kind: toilet
    name: { en: Main building toilet, ko: 본관 화장실 }
    accessible: true
    position: [33.339608, 126.265841]
    source: survey-2020
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 쪽 화장실 }
    accessible: false
    position: [33.338561, 126.265957]
    note:
      en: In 2020 a 7 cm lip made it hard to enter and its accessible cubicle was out of order. The city's 2025 list counts two accessible cubicles here.
      ko: 2020년에는 7cm 턱 때문에 들어가기 어려웠고 장애인용 칸도 고장 나 있었습니다. 2025년 제주시 자료에는 장애인용 칸이 2개로 나옵니다.
    source: survey-2020
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    position: [33.340289, 126.265595]
    note:
      en: On a flagstone path, off the wheelchair route.
      ko: 휠체어 추천 경로 밖의 판석 길에 있습니다.
    source: survey-2020
  - kind: lift
    name: { en: Museum lift, ko: 미술관 엘리베이터 }
    source: kto-access-2022
