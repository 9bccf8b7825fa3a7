name: { en: Cheonjiyeon Falls, ko: 천지연폭포 }
type: nature
setting: outdoor
position: [33.243979, 126.56004]
address: { en: '2-15 Namseongjung-ro, Seogwipo', ko: 서귀포시 남성중로 2-15 }
description:
  en: Cheonjiyeon is a waterfall near Seogwipo harbour that drops 22 metres into a deep pool at the head of a wooded gorge. The evergreen forest is protected for its rare plants, and giant mottled eels are sometimes found in the water. The walk is lit after dark.
  ko: 천지연폭포는 서귀포항 근처 숲이 우거진 계곡 끝에서 22m 아래 깊은 못으로 떨어지는 폭포입니다. 희귀 식물이 자라는 난대림은 천연기념물로 보호되며, 못에서는 이따금 무태장어가 발견됩니다. 해가 진 뒤에는 조명이 켜집니다.
sources: [kto-places-2026, kto-access-2022, visitjeju-2023]
phone: { number: 064-733-1528, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '22:00', lastEntry: '21:20' }
stepFree:
  extent: main
  note:
    en: A path of basalt flagstones runs from the ticket office to the falls without steps.
    ko: 매표소에서 폭포 앞까지 현무암 판석 길이 계단 없이 이어집니다.
  sources: [survey-early, kto-access-2022, visitjeju-2023]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The return path on the far bank has stepping stones and two flights of 13 steps. On wheels, keep left at the fork and do not cross the bridge.
    ko: 건너편으로 돌아 나오는 길에는 징검다리와 13단 계단 두 곳이 있습니다. 휠체어와 유모차는 갈림길에서 다리를 건너지 말고 왼쪽으로 가야 합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: In the car park and just past the ticket office, separate for men and women. The toilet nearer the falls is not accessible.
      ko: 주차장과 매표소 지난 곳에 남녀가 구분된 장애인 화장실이 있습니다. 폭포 가까이에 있는 화장실에는 장애인용 칸이 없습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note: { en: The car park has accessible spaces., ko: 주차장에 장애인 전용 주차구역이 있습니다. }
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: A ramp leads to the entrance, which has no step.
      ko: 출입구까지 경사로가 있고 턱이 없습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Two tourism listings say that wheelchairs are lent, and one counts four, but the road view records none. A newer charger list puts the rental desk to the left of the ticket office; phone ahead.
      ko: 관광 자료 두 곳에는 휠체어를 빌려준다고 나오고 그중 하나는 4대라고 하지만, 로드뷰에는 대여가 없다고 되어 있습니다. 더 최근의 충전기 자료에는 매표소 왼쪽에 대여소가 있다고 나오니 미리 전화로 확인하는 것이 좋습니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022, chargers-2025]
  restArea:
    value: yes
    note:
      en: There are rest spots here and there among the trees along the path.
      ko: 산책로 주변 숲 사이에 쉼터가 군데군데 있습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: Staff are on hand to guide visitors, and guide dogs may come in.
      ko: 안내 요원이 있으며 안내견과 함께 입장할 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: Six strollers are available to borrow. The tourism listing also has a nursing room, but the road view does not.
      ko: 유모차 6대를 빌려줍니다. 수유실은 한국관광공사 자료에는 있지만 로드뷰에는 없다고 나옵니다.
    sources: [kto-access-2022, roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Cheonjiyeon car park, ko: 천지연폭포 주차장 }
    position: [33.243979, 126.56004]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.24393, 126.559892]
    source: survey-early
  - kind: toilet
    name: { en: Toilet past the ticket office, ko: 관람로 입구 장애인 화장실 }
    accessible: true
    position: [33.244833, 126.559543]
    source: survey-early
  - kind: toilet
    name: { en: Toilet near the falls, ko: 관람로 중간 화장실 }
    accessible: false
    position: [33.246358, 126.556087]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.244725, 126.559885]
    source: survey-early
