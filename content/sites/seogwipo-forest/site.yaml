name: { en: Seogwipo Recreation Forest, ko: 서귀포자연휴양림 }
type: nature
setting: outdoor
position: [33.311345, 126.458851]
address: { en: '882 1100-ro, Seogwipo', ko: 서귀포시 1100로 882 }
description:
  en: Seogwipo Recreation Forest is largely natural woodland, some 700 metres up the south-western side of Hallasan. It can be about ten degrees cooler than the town below, and roe deer sometimes cross its paths. Near the entrance, the Hondiomong boardwalk makes two short barrier-free loops through the trees.
  ko: 서귀포자연휴양림은 한라산 남서쪽 해발 700m에 자리한, 본래 모습을 잘 간직한 숲입니다. 시내와 기온이 10도쯤 차이 나고, 숲길에서 노루를 마주치기도 합니다. 입구 가까이에는 짧은 순환로 두 개로 된 무장애 숲길 혼디오몽이 있습니다.
sources: [kto-places-2026, kto-access-2022, survey-2020]
phone: { number: 064-738-4544, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:00' }
stepFree:
  extent: part
  note:
    en: The Hondiomong barrier-free boardwalk starts near the ticket office and is 110 to 170 cm wide.
    ko: 혼디오몽 무장애 데크 길이 매표소 근처에서 시작됩니다. 폭은 110~170cm입니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The longer health and nature trails slope at up to about 23%, and the nature trail has wooden anti-slip ridges. The surveyors do not recommend them.
    ko: 건강산책로와 생태관찰로는 경사가 최대 약 23%이고, 생태관찰로에는 미끄럼 방지 나무턱이 있습니다. 두 길은 추천 코스가 아닙니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: By the ticket office and car park, with a ramp. The toilet at the far end of the health trail is not accessible.
      ko: 매표소와 주차장 옆에 경사로가 있는 장애인 화장실이 있습니다. 건강산책로 끝의 화장실에는 장애인용 칸이 없습니다.
    sources: [survey-2020, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking, but it may be only one space.
      ko: 장애인 전용 주차구역이 있으나 1면뿐일 수 있습니다.
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The entrance has no step and the office has a ramp. Part of the approach is stony.
      ko: 입구는 턱 없이 지나고, 관리사무소는 경사로로 들어갑니다. 접근로 일부는 돌길입니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: yes
    note: { en: Manual wheelchairs can be borrowed., ko: 수동 휠체어를 빌릴 수 있습니다. }
    sources: [roadview-2022, visitjeju-2023]
  restArea:
    value: yes
    note:
      en: The boardwalk has two rest spots, one with two benches. There is also an indoor lounge.
      ko: 데크 길에 쉼터가 두 곳 있고 그중 한 곳에는 벤치가 2개 있습니다. 실내 휴게실도 있습니다.
    sources: [survey-2020, roadview-2022]
support:
  visual:
    note: { en: There is tactile paving in front of the toilets., ko: 화장실 앞에 점자블록이 있습니다. }
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Ticket office car park, ko: 매표소 주차장 }
    position: [33.311345, 126.458851]
    source: survey-2020
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Ticket office toilet, ko: 매표소 화장실 }
    accessible: true
    position: [33.311345, 126.458851]
    source: survey-2020
  - kind: toilet
    name: { en: Health trail toilet, ko: 건강산책로 끝 화장실 }
    accessible: false
    position: [33.316637, 126.464753]
    source: survey-2020
  - kind: rest
    name: { en: First loop rest spot, ko: 1순환로 쉼터 }
    position: [33.310344, 126.458497]
    source: survey-2020
  - kind: rest
    name: { en: Second loop benches, ko: 2순환로 쉼터 }
    position: [33.309925, 126.457962]
    source: survey-2020
