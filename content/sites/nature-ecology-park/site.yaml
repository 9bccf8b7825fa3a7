name: { en: Jeju Nature Ecology Park, ko: 제주자연생태공원 }
type: park
setting: outdoor
position: [33.440364, 126.823676]
address: { en: '448 Geumbaekjo-ro, Seongsan-eup, Seogwipo', ko: 서귀포시 성산읍 금백조로 448 }
description:
  en: Jeju Nature Ecology Park is a home for wild animals that cannot return to the wild, beside the low hill of Gungdae Oreum. Its residents include injured eagle owls and falcons, and orphaned roe deer. Visitors can feed the deer, handle small creatures and make things from acorns and cypress cones.
  ko: 자연으로 돌아가지 못하는 야생동물을 돌보는 궁대오름 자락의 공원입니다. 다친 수리부엉이와 매, 어미 잃은 노루가 이곳에서 지냅니다. 노루에게 먹이를 주고 작은 생물을 만져 보거나, 도토리와 편백 열매로 만들기를 해 볼 수 있습니다.
sources: [kto-places-2026]
phone: { number: 064-787-4711, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '10:00', to: '17:00', lastEntry: '16:00' }
stepFree:
  extent: main
  note:
    en: The paths are even and free of lips, and fairly easy apart from the climb to the viewpoint.
    ko: 길이 고르고 턱이 없어, 전망대로 가는 오르막을 빼면 비교적 수월하게 둘러볼 수 있습니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The viewpoint loop has slopes of about 16% to 18%. The birds of prey come before it.
    ko: 전망대를 도는 길에는 약 16~18%의 경사가 있습니다. 맹금류는 그 전에 볼 수 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: The park has one accessible toilet.
      ko: 공원에 장애인 화장실이 한 곳 있습니다.
    sources: [roadview-2022]
  parking:
    value: partial
    conflict: true
    note:
      en: The road view lists accessible parking, but the earlier field survey found a wide, free car park with no marked bays.
      ko: 로드뷰에는 장애인 주차장이 있다고 나오지만, 앞선 현장 조사에서는 넓은 무료 주차장에 전용 구역이 없었습니다.
    sources: [roadview-2022, survey-early]
  rampOrLift:
    value: yes
    note:
      en: A concrete path leads from the car park to the main gate, and the paths have no lips.
      ko: 주차장에서 주 출입구까지 시멘트 포장길이고, 관람로에 턱이 없습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: no
    note:
      en: There are no wheelchairs to borrow.
      ko: 휠체어를 빌려주지 않습니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.440364, 126.823676]
    source: survey-early
  - kind: toilet
    name: { en: Toilet by the main gate, ko: 주 출입구 옆 화장실 }
    position: [33.439874, 126.823619]
    source: survey-early
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: roadview-2022
