name: { en: Sanghyowon Arboretum, ko: 상효원 }
type: park
setting: outdoor
position: [33.305538, 126.584891]
address: { en: '2847-37 Sallongnam-ro, Seogwipo', ko: 서귀포시 산록남로 2847-37 }
description:
  en: Sanghyowon is a hillside arboretum above Seogwipo, with views of both Hallasan and the sea. Its sixteen gardens lie among old evergreens, on ground where native orchids grow wild. A tunnel of plum trees flowers in February and March, and a pair of 350-year-old pines stands on a wide lawn.
  ko: 한라산과 서귀포 바다가 함께 보이는 산기슭의 수목원입니다. 한란과 새우란이 자생하는 오래된 숲 사이에 열여섯 개의 정원이 있습니다. 2~3월에는 매실나무 터널에 꽃이 피고, 넓은 잔디밭에는 350년 된 부부 소나무가 서 있습니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-733-2200, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9], from: '09:00', to: '19:00', lastEntry: '18:00' }
    - { months: [10, 11, 12, 1, 2], from: '09:00', to: '18:00', lastEntry: '17:00' }
stepFree:
  extent: main
  note:
    en: The main circuit, marked with arrows on the ground, has slopes, some gravel and no reported steps. The plum tunnel and many side gardens are gravelled, and some are hard in a wheelchair.
    ko: 바닥에 화살표가 그려진 주 관람로에는 경사와 일부 자갈 구간이 있고, 조사된 계단은 없습니다. 매실나무 터널과 여러 곁길 정원은 자갈길이며 휠체어로 다니기 어려운 곳도 있습니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path to the flower garden climbs for about 120 m at up to 19%, and the way down from the cafeteria reaches about 21%. An electric train tours the gardens; ask whether it takes wheelchairs.
    ko: 꽃의 정원으로 가는 길은 최대 약 19%의 오르막이 120m쯤 이어지고, 카페테리아에서 내려오는 길은 약 21%입니다. 정원을 도는 전기 기차에 휠체어가 탈 수 있는지는 문의하시기 바랍니다.
  sources: [survey-early, kto-places-2026]
features:
  toilet:
    value: yes
    note:
      en: On the left of the car park, inside both the men's and women's toilets. The main building and the cafeteria have none.
      ko: 주차장 왼쪽 남녀 화장실 안에 각각 있습니다. 본관과 카페테리아에는 없습니다.
    sources: [survey-early, roadview-2022]
  parking:
    value: yes
    note:
      en: Five accessible bays face the entrance.
      ko: 입구 맞은편에 장애인 주차구역이 5면 있습니다.
    sources: [survey-early, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: A 15 m ramp of about 9% leads up to the ticket office.
      ko: 약 9% 경사로를 15m쯤 오르면 매표소가 나옵니다.
    sources: [survey-early]
  rentalWheelchair:
    value: yes
    note:
      en: Wheelchairs can be borrowed.
      ko: 휠체어를 빌릴 수 있습니다.
    sources: [roadview-2022]
  restArea:
    value: yes
    note:
      en: There is a rest spot near the start and a cafeteria at the top. The rest spot on the way down has steps.
      ko: 관람로 초입에 쉼터가, 맨 위에 카페테리아가 있습니다. 내려오는 길의 쉼터에는 계단이 있습니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    position: [33.305538, 126.584891]
    source: survey-early
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.305386, 126.584545]
    source: survey-early
  - kind: toilet
    name: { en: Main building toilet, ko: 본관 화장실 }
    accessible: false
    position: [33.305871, 126.584704]
    source: survey-early
  - kind: toilet
    name: { en: Cafeteria toilet, ko: 카페테리아 화장실 }
    accessible: false
    position: [33.309468, 126.584289]
    source: survey-early
  - kind: rest
    name: { en: Rest spot by the Oreum Garden, ko: 오름정원 앞 쉼터 }
    position: [33.306539, 126.585057]
    source: survey-early
  - kind: rest
    name: { en: Gusangnamu cafeteria, ko: 구상나무 카페테리아 쉼터 }
    position: [33.309412, 126.584722]
    source: survey-early
  - kind: rest
    name: { en: Rest spot with steps, ko: 계단이 있는 쉼터 }
    accessible: false
    position: [33.307525, 126.584258]
    source: survey-early
