name: { en: Jeju National Museum, ko: 국립제주박물관 }
type: museum
setting: mixed
position: [33.512694, 126.549083]
address:
  en: 17 Iljudong-ro, Jeju City
  ko: 제주시 일주동로 17
description:
  en: Jeju's national museum follows the island's past from prehistory to the Joseon dynasty through objects found in its soil. The culture of Tamla, as old Jeju was known, has a space of its own, and special exhibitions change each year. A garden path outside passes a millstone, a pond and a pavilion.
  ko: 제주 땅에서 나온 유물로 선사시대부터 조선시대까지 섬의 역사를 따라가는 국립박물관입니다. 옛 제주인 탐라의 문화를 따로 모아 보여 주고, 해마다 새로운 특별전도 엽니다. 바깥 산책로에는 연자방아와 연못, 정자가 있습니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-720-8000, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:30' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollal, chuseok]
stepFree:
  extent: main
  note:
    en: A ramp leads to the galleries, about 100 m from the car park, and there is a lift inside.
    ko: 주차장에서 약 100m 떨어진 전시관까지 경사로로 이어지고, 안에는 엘리베이터가 있습니다.
  sources: [kto-access-2022, survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The garden circuit has a 61 m climb of about 23% and descents of 16–18%. You do not need it to reach the galleries.
    ko: 야외 산책로에는 약 23% 오르막 61m와 16~18% 내리막이 있습니다. 전시관만 본다면 지나지 않아도 됩니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: One is beside the main gate. There are also two women's accessible toilets by the galleries, one of them outdoors.
      ko: 정문 옆에 장애인 화장실이 있습니다. 전시관 쪽에도 여성용 두 곳이 있으며 그중 하나는 야외에 있습니다.
    sources: [survey-2020, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The car park has accessible bays.
      ko: 주차장에 장애인 주차구역이 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: Ramps with handrails lead to the galleries and the café, and the building has a lift.
      ko: 전시관과 카페 입구에 손잡이가 달린 경사로가 있고, 건물에 엘리베이터가 있습니다.
    sources: [kto-access-2022, survey-2020]
  rentalWheelchair:
    value: yes
    note:
      en: The ground-floor information desk has three manual and two powered wheelchairs.
      ko: 1층 안내실에 수동 휠체어 3대와 전동 휠체어 2대가 있습니다.
    sources: [kto-access-2022, roadview-2022]
  brailleOrAudio:
    value: yes
    note:
      en: There is an audio guide app, a braille board at the gallery entrance and braille on the ramp handrails.
      ko: 음성 안내 앱이 있고, 전시실 입구에 점자 안내판이, 경사로 손잡이에 점자 표시가 있습니다.
    sources: [kto-access-2022, survey-2020]
  restArea:
    value: partial
    note:
      en: The garden has a pavilion and two benches by the pond, but the paths to them are steep and the pond is down 18 steps.
      ko: 야외에 정자와 연못가 벤치 2개가 있지만 가는 길이 가파르고, 연못은 계단 18개를 내려가야 합니다.
    sources: [survey-2020]
support:
  hearing:
    note:
      en: Sign language videos are available.
      ko: 수어 동영상 서비스를 이용할 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: The ground floor has pushchairs to borrow and a nursing room. The toilets have changing tables.
      ko: 1층에서 유아차를 빌릴 수 있고 수유실도 있습니다. 화장실에는 기저귀 교환대가 있습니다.
    sources: [kto-access-2022, roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.512694, 126.549083]
    source: survey-2020
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Main gate toilet, ko: 정문 옆 화장실 }
    accessible: true
    position: [33.512466, 126.54907]
    source: survey-2020
  - kind: toilet
    name: { en: Gallery women's toilet, ko: 전시관 여자 화장실 }
    accessible: true
    position: [33.513588, 126.548445]
    source: survey-2020
  - kind: toilet
    name: { en: Outdoor women's toilet, ko: 야외 여자 화장실 }
    accessible: true
    position: [33.513445, 126.548486]
    source: survey-2020
  - kind: rest
    name: { en: Garden pavilion, ko: 야외 정자 }
    position: [33.514512, 126.548876]
    source: survey-2020
  - kind: rest
    name: { en: Pond benches, ko: 연못 벤치 }
    position: [33.514261, 126.549311]
    note:
      en: The pond is down 18 steps.
      ko: 연못은 계단 18개를 내려가야 합니다.
    source: survey-2020
  - kind: lift
    name: { en: Museum lift, ko: 박물관 엘리베이터 }
    source: kto-access-2022
  - kind: info
    name: { en: Braille board at the gallery entrance, ko: 전시실 입구 점자 안내판 }
    source: kto-access-2022
