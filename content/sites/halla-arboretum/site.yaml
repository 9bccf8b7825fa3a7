name: { en: Halla Arboretum, ko: 한라수목원 }
type: park
setting: outdoor
position: [33.470085, 126.491511]
address: { en: '72 Sumogwon-gil, Jeju City', ko: 제주시 수목원길 72 }
description:
  en: Halla Arboretum is a collection of Jeju's native and subtropical plants at the foot of Gwangi Oreum, on the edge of Jeju City. It holds about 1,300 species, and since 2000 it has been an official refuge for endangered ones, rare orchids among them. Local people come to its woods to unwind, and the trails stay open after dark.
  ko: 제주 시내 광이오름 자락에 제주 자생식물과 아열대식물을 모아 놓은 수목원입니다. 1,300여 종이 자라며, 2000년부터는 한란 같은 멸종위기 식물을 지키는 보전 기관 역할도 맡고 있습니다. 도민들이 쉬러 찾는 숲으로, 해가 진 뒤에도 산책할 수 있습니다.
sources: [kto-places-2026]
phone: { number: 064-710-7575, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
  note:
    en: The walking trails are also listed as open 09:00–23:00. Buildings open 09:00–18:00 (until 17:00 from December to February) and close on Seollal and Chuseok.
    ko: 야외 산책로는 09:00~23:00로도 안내됩니다. 실내 시설은 09:00~18:00(12~2월은 17:00까지)이며 설날과 추석 당일에는 쉽니다.
stepFree:
  extent: main
  note:
    en: A ramp passes the entrance steps, and the lower loop runs on asphalt, matting and brick. It has slopes of about 9% to 11% and a stretch of grooved slabs.
    ko: 입구 계단 옆 경사로로 들어가면 아래쪽 순환로가 아스팔트, 야자 매트, 벽돌 길로 이어집니다. 약 9~11%의 경사와 홈이 파인 돌판 구간이 있습니다.
  sources: [survey-early, visitjeju-2023]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: Beyond the lawn, the hill path past the glasshouse climbs at about 27%. The lower loop avoids it.
    ko: 잔디 광장을 지나 온실 옆으로 오르는 언덕길은 경사가 약 27%입니다. 아래쪽 순환로로 돌면 피할 수 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Beside the car park, for men and women separately. The toilet at the top of the hill path has no accessible cubicle.
      ko: 주차장 옆에 남녀 따로 있습니다. 언덕길 위 화장실에는 장애인용 칸이 없습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There are five accessible bays for cars and one for a large adapted vehicle.
      ko: 승용차용 5면과 대형 특장차용 1면이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: A ramp of about 9% is to the right of the steps from the car park, by the vehicle entrance.
      ko: 주차장 앞 계단 오른쪽, 차량 입구 쪽에 약 9%의 경사로가 있습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The tourism listing says wheelchairs can be borrowed, but the road view lists none. Ring ahead.
      ko: 관광공사 자료에는 휠체어를 빌릴 수 있다고 나오지만 로드뷰에는 없다고 되어 있습니다. 미리 전화로 확인하시기 바랍니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
support:
  stroller:
    note:
      en: There are strollers to borrow and a changing table.
      ko: 유모차를 빌릴 수 있고 기저귀 교환대가 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    position: [33.470085, 126.491511]
    source: survey-early
  - kind: parking
    name: { en: Accessible and bus parking, ko: 장애인·버스 주차장 }
    accessible: true
    position: [33.469805, 126.490680]
    source: survey-early
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.470339, 126.491651]
    source: survey-early
  - kind: toilet
    name: { en: Hill path toilet, ko: 언덕길 위 화장실 }
    accessible: false
    position: [33.469734, 126.495312]
    source: survey-early
