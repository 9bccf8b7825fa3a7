name: { en: Camellia Hill, ko: 카멜리아힐 }
type: park
setting: outdoor
position: [33.290772, 126.368171]
address: { en: '166 Byeongak-ro, Andeok-myeon, Seogwipo', ko: 서귀포시 안덕면 병악로 166 }
description:
  en: Camellia Hill is a woodland garden of some 6,000 camellias, in about 500 varieties gathered from 80 countries. They flower in turn from autumn to spring, and a few kinds are scented. Around them are native Jeju plants, a hydrangea walk, glasshouses and a pond.
  ko: 80개 나라에서 모은 동백 500여 품종, 6,000여 그루가 숲을 이룬 수목원입니다. 품종마다 피는 때가 달라 가을부터 봄까지 꽃이 이어지고, 향기가 나는 동백도 있습니다. 제주 자생식물과 수국길, 온실, 연못도 함께 볼 수 있습니다.
sources: [kto-places-2026, kto-access-2022, survey-early]
phone: { number: 064-759-0088, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9, 10], from: '08:30', to: '18:30', lastEntry: '17:30' }
    - { months: [11, 12, 1, 2], from: '08:30', to: '18:00', lastEntry: '17:00' }
stepFree:
  extent: main
  note:
    en: The entrance has no step and the main walks take wheelchairs, though stretches of stone paving need care. Some photo spots and side paths have steps or uneven ground.
    ko: 입구에 턱이 없고 주요 산책로는 휠체어로 다닐 수 있지만, 돌을 깐 구간에서는 주의해야 합니다. 일부 포토존과 곁길에는 계단이나 고르지 않은 바닥이 있습니다.
  sources: [kto-access-2022, survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path drops at about 18% by the small glasshouse and climbs as steeply towards the café and shop.
    ko: 소온실 앞에 약 18%의 내리막이 있고, 카페와 기념품점으로 가는 길도 같은 경사의 오르막입니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: In the car park and beside the ticket office, for men and women separately. The toilets near the pond have no accessible cubicle.
      ko: 주차장과 매표소 옆에 남녀 따로 있습니다. 연못 근처 화장실에는 장애인용 칸이 없습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: The car park has accessible bays.
      ko: 주차장에 장애인 주차구역이 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The main entrance is step-free, and wheelchairs can enter the small glasshouse. The large one has a bumpy floor.
      ko: 주 출입구에 턱이 없고 소온실에도 휠체어로 들어갈 수 있습니다. 대온실은 바닥이 울퉁불퉁합니다.
    sources: [kto-access-2022, survey-early]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs can be borrowed.
      ko: 수동 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
support:
  visual:
    note:
      en: Staff can guide visitors with sight loss.
      ko: 시각장애인을 돕는 안내 요원이 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: There are strollers to borrow and a nursing room.
      ko: 유모차를 빌릴 수 있고 수유실이 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.290772, 126.368171]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.290795, 126.368283]
    source: survey-early
  - kind: toilet
    name: { en: Ticket office toilet, ko: 매표소 옆 화장실 }
    accessible: true
    position: [33.290141, 126.368267]
    source: survey-early
  - kind: toilet
    name: { en: Toilet by the Yang Jung-hae Memorial, ko: 양중해기념관 쪽 화장실 }
    accessible: false
    position: [33.289911, 126.370105]
    source: survey-early
  - kind: toilet
    name: { en: Toilet beyond the large glasshouse, ko: 대온실 쪽 화장실 }
    position: [33.289089, 126.371709]
    source: survey-early
