name: { en: Jeju April 3 Peace Park, ko: 제주4·3평화공원 }
type: park
setting: mixed
position: [33.451078, 126.620931]
address: { en: '430 Myeongnim-ro, Jeju City', ko: 제주시 명림로 430 }
description:
  en: The April 3 Peace Park is Jeju's memorial to the civilians killed in the violence surrounding the uprising of 3 April 1948. Opened in 2008, it has an altar, a room of memorial tablets and stones that record each victim's name and age. Six galleries in the memorial hall follow the story from liberation to the campaign for the truth.
  ko: 제주4·3 때 희생된 민간인을 기리는 추모 공원입니다. 2008년에 문을 열었으며 위령제단과 위패봉안실, 희생자의 이름과 나이를 새긴 비석이 있습니다. 평화기념관의 여섯 전시관은 해방 무렵부터 진상 규명 운동까지의 과정을 들려줍니다.
sources: [kto-places-2026]
phone: { number: 064-723-4344, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: The memorial hall opens 09:00–18:00, last entry 17:00. It closes on the first and third Mondays, or on the next working day when that is a public holiday.
    ko: 평화기념관은 09:00~18:00(입장 마감 17:00)에 열고 첫째·셋째 월요일에 쉽니다. 그날이 공휴일이면 다음 첫 평일에 쉽니다.
stepFree:
  extent: main
  note:
    en: Wheelchairs can go everywhere except a few stretches with stairs. The outdoor paths are wide and almost free of lips, but they slope.
    ko: 계단이 있는 일부 구간을 빼면 모두 휠체어로 다닐 수 있습니다. 바깥 길은 넓고 턱이 거의 없지만 경사가 있습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: There is one beside the information desk, and seven are counted across the park.
      ko: 안내 데스크 옆에 있으며, 공원 전체로는 7곳입니다.
    sources: [kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There are at least two accessible bays.
      ko: 장애인 주차구역이 2면 이상 있습니다.
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: A ramp leads into the memorial hall, and there is a lift.
      ko: 기념관은 경사로로 들어가며 엘리베이터가 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rentalWheelchair:
    value: yes
    note:
      en: Ask at the information desk.
      ko: 안내 데스크에서 빌릴 수 있습니다.
    sources: [kto-access-2022, roadview-2022]
  restArea:
    value: yes
    note:
      en: There is an indoor lounge.
      ko: 실내 휴게실이 있습니다.
    sources: [roadview-2022]
support:
  visual:
    note:
      en: There is tactile paving in front of the main facilities. Staff can guide you, and guide dogs are admitted.
      ko: 주요 시설 앞에 점자블록이 있습니다. 안내 요원이 있고 안내견과 함께 들어갈 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: The information desk lends strollers. There is a nursing room and a lounge for expectant mothers.
      ko: 안내 데스크에서 유모차를 빌려주며 수유실과 임산부 휴게실이 있습니다.
    sources: [kto-access-2022, roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: parking
    name: { en: Education centre parking, ko: 평화교육센터 앞 주차장 }
    accessible: true
    position: [33.453294, 126.619175]
    source: roadview-2022
  - kind: toilet
    name: { en: Toilet by the information desk, ko: 안내 데스크 옆 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: info
    name: { en: Information desk, ko: 안내 데스크 }
    source: kto-access-2022
  - kind: lift
    name: { en: Lift, ko: 엘리베이터 }
    source: kto-access-2022
