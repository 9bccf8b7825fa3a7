name: { en: Seogwipo Healing Forest, ko: 서귀포 치유의 숲 }
type: nature
setting: outdoor
position: [33.291589, 126.527958]
address: { en: '2271 Sallongnam-ro, Seogwipo', ko: 서귀포시 산록남로 2271 }
description:
  en: Seogwipo Healing Forest is a hillside of cypress and cedar woods set aside for rest and guided forest therapy. Its cypress groves average more than 60 years old. The Nogorok barrier-free trail leads to wooden beds under the trees and passes foot baths built for wheelchair users.
  ko: 서귀포 치유의 숲은 편백과 삼나무 사이에서 쉬며 산림 치유 프로그램에 참여할 수 있는 숲입니다. 편백 숲의 평균 수령은 60년이 넘습니다. 노고록 무장애 숲길에는 휠체어 이용자를 위한 족욕대와 나무 침대가 놓인 쉼터가 있습니다.
sources: [kto-places-2026, visitjeju-2023, survey-early]
phone: { number: 064-760-3067, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [4, 5, 6, 7, 8, 9, 10], from: '08:00', to: '16:00' }
    - { months: [11, 12, 1, 2, 3], from: '09:00', to: '16:00' }
  note: { en: You must book before you visit., ko: 사전 예약을 해야 이용할 수 있습니다. }
stepFree:
  extent: part
  note:
    en: The Nogorok barrier-free trail starts by the ticket office. It is 870 m long in all and 1.2 m wide.
    ko: 노고록 무장애 숲길이 매표소 옆에서 시작됩니다. 전체 길이는 870m, 폭은 1.2m입니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The barrier-free trail has slopes of about 9% to 14%.
    ko: 무장애 숲길의 경사는 약 9~14%입니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: In the management office near the entrance, separate for men and women.
      ko: 입구 쪽 관리소 안에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-early, roadview-2022]
  parking:
    value: yes
    note:
      en: The accessible spaces are by the visitor centre, close to the ticket office.
      ko: 방문자센터 앞, 매표소 가까이에 장애인 주차구역이 있습니다.
    sources: [survey-early, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The barrier-free trail climbs on slopes. The lunch area near the visitor centre has a 5 cm lip at its entrance.
      ko: 무장애 숲길은 경사로로 이어집니다. 방문자센터 근처 도시락 먹는 곳은 입구에 5cm 턱이 있습니다.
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
      en: Rest spots on the trail have benches, four wide platforms and six wooden beds. Near the start are four foot baths for wheelchair users.
      ko: 숲길 쉼터에 벤치와 대형 평상 4개, 나무 침대 6개가 있습니다. 초입에는 휠체어 이용자용 족욕대 4개가 있습니다.
    sources: [survey-early]
support:
  visual:
    note:
      en: There are ground markings for blind visitors at the map of the open forest trail, near the visitor centre.
      ko: 방문자센터 근처 열린숲길 안내도 앞에 시각장애인을 위한 바닥 표시가 있습니다.
    sources: [survey-early]
  stroller:
    note: { en: There is a nursing room., ko: 수유실이 있습니다. }
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차장 }
    accessible: true
    position: [33.291589, 126.527958]
    source: survey-early
  - kind: toilet
    name: { en: Management office toilet, ko: 관리소 화장실 }
    accessible: true
    position: [33.291989, 126.527946]
    source: survey-early
  - kind: info
    name: { en: Visitor centre, ko: 방문자센터 }
    position: [33.291812, 126.527908]
    source: survey-early
  - kind: rest
    name: { en: Foot baths, ko: 족욕장 }
    position: [33.292146, 126.52834]
    note: { en: Four are made for wheelchair users., ko: 휠체어 이용자용 족욕대가 4개 있습니다. }
    source: survey-early
  - kind: rest
    name: { en: Crossroads rest spot, ko: 교차로 쉼터 }
    position: [33.293194, 126.527654]
    source: survey-early
  - kind: rest
    name: { en: Wooden beds, ko: 나무 침대 쉼터 }
    position: [33.293586, 126.527562]
    source: survey-early
  - kind: rest
    name: { en: Benches and platforms, ko: 벤치와 평상 쉼터 }
    position: [33.292873, 126.527989]
    source: survey-early
