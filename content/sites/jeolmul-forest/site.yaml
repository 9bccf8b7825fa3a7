name: { en: Jeolmul Forest, ko: 절물자연휴양림 }
type: nature
setting: outdoor
position: [33.440222, 126.629047]
address: { en: '584 Myeongnim-ro, Jeju City', ko: 제주시 명림로 584 }
description:
  en: Jeolmul is a recreation forest of Japanese cedars at the foot of a volcanic cone, threaded with boardwalks. The trees were planted from the mid-1960s, and their shade stays cool in high summer. The name comes from a spring that kept local people in water even through droughts.
  ko: 절물자연휴양림은 절물오름 자락의 삼나무 숲 사이로 데크 길이 이어지는 휴양림입니다. 1960년대 중반부터 심은 나무들이 한여름에도 서늘한 그늘을 드리웁니다. 가뭄에도 마르지 않아 주민들의 식수가 되어 준 약수에서 이름이 비롯되었습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-728-1510, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9, 10], from: '07:00', to: '18:00' }
    - { months: [11, 12, 1, 2], from: '07:00', to: '17:00' }
stepFree:
  extent: main
  note:
    en: Boardwalks and ramps lead through the cedar forest without stairs. Wheelchair users are advised to bring a companion.
    ko: 삼나무 숲 산책로는 데크와 경사로로 되어 있어 계단이 없습니다. 휠체어 이용자는 동행인과 함께 가는 것이 좋습니다.
  sources: [kto-access-2022, survey-early, kto-places-2026]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: A few ramps of 2 to 4 m reach about 18%, and other slopes on the loop are 9% to 12%.
    ko: 길이 2~4m의 짧은 경사로 몇 곳이 약 18%에 이르고, 순환로에는 9~12%의 경사도 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: There is one beside the ticket office, separate for men and women, and another deep in the forest.
      ko: 매표소 옆에 남녀가 구분된 장애인 화장실이 있고, 휴양림 안쪽에도 한 곳 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The accessible spaces are a short way from the ticket office.
      ko: 매표소 가까이에 장애인 전용 주차구역이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: Ramps lead onto the boardwalks. Those near the entrance are 4 m long and about 18%.
      ko: 데크 길은 경사로로 오릅니다. 입구 쪽 경사로는 길이 4m에 약 18%입니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Two tourism listings say that wheelchairs are lent, and one includes powered chairs, but the road view records none. Phone ahead.
      ko: 관광 자료 두 곳에는 휠체어를 빌려준다고 나오고 그중 하나는 전동 휠체어도 있다고 하지만, 로드뷰에는 대여가 없다고 되어 있습니다. 미리 전화로 확인하는 것이 좋습니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
  restArea:
    value: yes
    note:
      en: There are two rest spots on the path towards the cabins. Another, meant for wheelchairs and strollers, is off the loop on the boardwalk beside it.
      ko: 숲속의 집 방면 길에 쉼터가 두 곳 있습니다. 휠체어와 유모차를 위한 쉼터는 순환로를 벗어난 옆 데크 길에 있습니다.
    sources: [survey-early]
support:
  stroller:
    note:
      en: Strollers can be borrowed, and there is a nursing room at the toilets inside the forest.
      ko: 유모차를 빌릴 수 있고, 휴양림 안쪽 화장실에 수유실이 있습니다.
    sources: [kto-access-2022, survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차장 }
    accessible: true
    position: [33.440222, 126.629047]
    source: survey-early
  - kind: toilet
    name: { en: Ticket office toilet, ko: 매표소 옆 화장실 }
    accessible: true
    position: [33.439723, 126.629825]
    source: survey-early
  - kind: toilet
    name: { en: Forest toilet, ko: 휴양림 안쪽 화장실 }
    accessible: true
    position: [33.437497, 126.628012]
    note: { en: It also has a nursing room., ko: 수유실도 있습니다. }
    source: survey-early
  - kind: rest
    name: { en: First rest spot on the cabin path, ko: 숲속의 집 방면 첫 쉼터 }
    position: [33.43879, 126.630147]
    source: survey-early
  - kind: rest
    name: { en: Second rest spot on the cabin path, ko: 숲속의 집 방면 둘째 쉼터 }
    position: [33.438207, 126.630365]
    source: survey-early
  - kind: rest
    name: { en: Wheelchair and stroller rest spot, ko: 휠체어·유모차 쉼터 }
    position: [33.438714, 126.629553]
    source: survey-early
