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
  note:
    en: In summer, last entry is also listed as 16:30.
    ko: 하절기 입장 마감은 16:30으로도 안내됩니다.
stepFree:
  extent: main
  companion: true
  note:
    en: The paths have no lips, though some paving is broken. From the deer to the viewpoint and buckwheat field, a manual wheelchair user needs a helper.
    ko: 길에 턱은 없지만 바닥이 깨진 곳이 있습니다. 노루 관찰장에서 전망대를 거쳐 메밀밭까지는 수동 휠체어를 밀어 줄 사람이 있어야 합니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path slopes at about 18% before the deer, then climbs at about 16% to the viewpoint, where a manual wheelchair needs a helper. The birds of prey come before both slopes.
    ko: 노루 관찰장 앞에 약 18%의 경사가 있고, 이어 전망대까지 약 16%의 오르막이라 수동 휠체어는 밀어 줄 사람이 필요합니다. 맹금류는 그 전에 볼 수 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Before the main gate, for men and women separately, with wire mesh underfoot at the entrance. The door is 83 cm wide, but there is only 27 cm and 18 cm of room on either side of the toilet.
      ko: 주 출입구에 들어서기 전에 남녀 따로 있으며, 입구 바닥의 철망을 조심해야 합니다. 문 폭은 83cm이지만 변기 양옆 공간은 27cm와 18cm로 좁습니다.
    sources: [survey-early, roadview-2022]
  parking:
    value: partial
    conflict: true
    note:
      en: The road view lists accessible parking, but the earlier field survey found a wide, free car park with no marked bays.
      ko: 로드뷰에는 장애인 주차장이 있다고 나오지만, 앞선 현장 조사에서는 넓은 무료 주차장에 전용 구역이 없었습니다.
    sources: [roadview-2022, survey-early]
  rampOrLift:
    value: partial
    note:
      en: A ramp of about 5% to 7% leads to the main gate. The deer feeding deck has stairs only, but you can feed the deer through the fence.
      ko: 주 출입구까지 약 5~7%의 경사로가 이어집니다. 노루 먹이 주기 데크는 계단뿐이지만, 울타리 틈으로도 먹이를 줄 수 있습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: no
    note:
      en: There are no wheelchairs to borrow.
      ko: 휠체어를 빌려주지 않습니다.
    sources: [roadview-2022, survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.440364, 126.823676]
    source: survey-early
  - kind: toilet
    name: { en: Toilet by the main gate, ko: 주 출입구 옆 화장실 }
    accessible: true
    position: [33.439874, 126.823619]
    note:
      en: There is little room beside the toilet.
      ko: 변기 옆 공간이 좁습니다.
    source: survey-early
