name: { en: Gwakji Beach, ko: 곽지해수욕장 }
type: beach
setting: outdoor
position: [33.450784, 126.305537]
address: { en: '1565 Gwakji-ri, Aewol-eup, Jeju City', ko: 제주시 애월읍 곽지리 1565 }
description:
  en: Gwakji is a 350-metre white-sand beach in Aewol, with open-air baths fed by a cold spring. The spring, Gwamul, is water from Hallasan that has travelled underground to the shore. Local legend says that a whole village lies buried beneath the sand.
  ko: 애월에 있는 길이 350m의 백사장으로, 시원한 용천수가 솟는 노천탕이 딸려 있습니다. 과물이라 부르는 이 샘은 한라산의 물이 땅속을 지나 바닷가에서 솟는 것입니다. 모래 아래에 옛 마을이 묻혀 있다는 전설도 있습니다.
sources: [kto-places-2026, kto-access-2022, visitjeju-2023]
phone: { number: 064-728-3985, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
stepFree:
  extent: part
  note:
    en: The entrance is nearly level, with hardly any step. Paths further in have slopes that limit where a wheelchair can go.
    ko: 입구는 단차와 경사가 거의 없습니다. 안쪽 보행로는 경사 때문에 휠체어로 다닐 수 있는 범위가 제한됩니다.
  sources: [kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The paths inside have slopes that make getting about harder. They have not been measured.
    ko: 안쪽 보행로의 경사 때문에 이동이 불편할 수 있습니다. 경사도는 측정되지 않았습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: There are men's and women's accessible toilets at the beach office and on the east and west sides.
      ko: 종합상황실과 해변 동쪽, 서쪽 화장실에 남녀 장애인용 칸이 있습니다.
    sources: [toilets-2025, kto-access-2022]
  parking:
    value: yes
    note:
      en: The beach has marked accessible bays.
      ko: 장애인 전용 주차구역이 마련되어 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: There is a ramp, and the entrance is nearly level. Expect slopes beyond it.
      ko: 경사로가 있고 입구는 거의 평탄합니다. 안쪽 길에는 경사가 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Beach office toilet, ko: 종합상황실 화장실 }
    accessible: true
    position: [33.450784, 126.305537]
    source: toilets-2025
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
