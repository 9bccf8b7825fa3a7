name: { en: 1100 Highland Wetland, ko: 1100고지 습지 }
type: nature
setting: outdoor
position: [33.357626, 126.463032]
address: { en: '1555 1100-ro, Seogwipo', ko: 서귀포시 1100로 1555 }
description:
  en: The 1100 Highland Wetland is a scatter of mountain marshes high on the western side of Hallasan, crossed by a timber boardwalk. Its pools give wild animals their drinking water, and it has been a Ramsar site since 2009. Boards along the way introduce the plants and creatures that live here.
  ko: 1100고지 습지는 한라산 서쪽 고원에 흩어져 있는 산지 습지로, 나무 데크 길을 따라 둘러볼 수 있습니다. 야생동물이 목을 축이는 곳이며 2009년 람사르 습지로 등록되었습니다. 길 곳곳의 안내판이 이곳에 사는 동식물을 소개합니다.
sources: [kto-places-2026]
phone: { number: 064-740-6000, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: A timber boardwalk loops through the wetland, and the survey records no steps on it.
    ko: 나무 데크 길이 습지를 한 바퀴 돌며, 현장 조사에 기록된 계단은 없습니다.
  sources: [survey-early]
obstacle:
  kind: narrow
  avoidable: false
  note:
    en: The boardwalk is narrow, so use the rest bays to pass people coming the other way.
    ko: 데크 길이 좁아서 마주 오는 사람과는 쉼터에서 비켜 가야 합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Across the road, to the left as you face the rest house. The men's and women's toilets each have an accessible cubicle.
      ko: 길 건너 휴게소를 마주 보고 왼쪽에 있습니다. 남녀 화장실 안에 장애인용 칸이 각각 있습니다.
    sources: [survey-early, roadview-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking, though its exact place is not recorded.
      ko: 장애인 주차구역이 있으나 정확한 위치는 기록되어 있지 않습니다.
    sources: [roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: The wetland is entered on a boardwalk, but the rest house opposite has stairs and no ramp.
      ko: 습지는 데크 길로 들어가지만, 맞은편 휴게소는 계단만 있고 경사로가 없습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으니 직접 준비해야 합니다.
    sources: [roadview-2022]
  restArea:
    value: yes
    note:
      en: Nine rest bays are spread along the boardwalk.
      ko: 데크 길을 따라 쉼터가 아홉 곳 있습니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Rest house toilet, ko: 휴게소 옆 화장실 }
    accessible: true
    position: [33.357485, 126.462831]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: roadview-2022
  - kind: rest
    name: { en: First rest bay, ko: 첫 번째 쉼터 }
    position: [33.357707, 126.463196]
    source: survey-early
  - kind: rest
    name: { en: Third rest bay, ko: 세 번째 쉼터 }
    position: [33.358054, 126.463553]
    source: survey-early
  - kind: rest
    name: { en: Northern rest bay, ko: 북쪽 쉼터 }
    position: [33.358801, 126.46366]
    source: survey-early
  - kind: rest
    name: { en: Eastern rest bay, ko: 동쪽 쉼터 }
    position: [33.357768, 126.464364]
    source: survey-early
  - kind: rest
    name: { en: Southern rest bay, ko: 남쪽 쉼터 }
    position: [33.356835, 126.463291]
    source: survey-early
  - kind: rest
    name: { en: Last rest bay, ko: 마지막 쉼터 }
    position: [33.357122, 126.462957]
    source: survey-early
