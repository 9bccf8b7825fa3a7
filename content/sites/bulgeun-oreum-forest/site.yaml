name: { en: Bulgeun Oreum Forest, ko: 붉은오름자연휴양림 }
type: nature
setting: outdoor
position: [33.403372, 126.678639]
address: { en: '1487-73 Namjo-ro, Pyoseon-myeon, Seogwipo', ko: 서귀포시 표선면 남조로 1487-73 }
description:
  en: Bulgeun Oreum is a recreation forest of cedar, black pine and natural woodland on gentle ground below a volcanic cone. A barrier-free boardwalk winds through it, past an old pasture wall. Azaleas flower in spring, and roe deer and pheasants live around its edges.
  ko: 붉은오름자연휴양림은 오름 아래 완만한 땅에 삼나무와 해송, 천연림이 어우러진 숲입니다. 무장애 나눔숲길의 데크가 옛 잣성 곁을 지나갑니다. 봄에는 철쭉이 피고, 숲 가장자리에는 노루와 꿩이 삽니다.
sources: [kto-places-2026, kto-access-2022, survey-2020]
phone: { number: 064-782-9171, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9, 10], from: '08:00', to: '18:00', lastEntry: '17:00' }
    - { months: [11, 12, 1, 2], from: '09:00', to: '17:00', lastEntry: '16:00' }
stepFree:
  extent: main
  note:
    en: The barrier-free trail and the cedar boardwalk join to make a step-free loop from the ticket office.
    ko: 무장애 나눔숲길과 삼나무 데크 길을 이으면 매표소에서부터 계단 없이 한 바퀴 돌 수 있습니다.
  sources: [survey-2020, kto-access-2022]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The branch to the pond and the woodcraft centre has slopes, and the way to the toilet there reaches about 18%.
    ko: 연못과 목재문화체험장으로 가는 길에는 경사가 있고, 그곳 화장실 진입로는 약 18%에 이릅니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: At the car park, the visitor centre, the cabins and the woodcraft centre. The last has a steep approach.
      ko: 주차장 앞과 방문자센터, 숙박동 옆, 목재문화체험장 옆에 있습니다. 목재문화체험장 쪽은 진입로가 가파릅니다.
    sources: [survey-2020, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note: { en: There are three accessible spaces., ko: 장애인 전용 주차구역이 3면 있습니다. }
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The entrance beside the ticket office has a ramp with a 2 cm lip.
      ko: 매표소 옆 출입구에 경사로가 있으며 2cm 턱이 있습니다.
    sources: [survey-2020, kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Two tourism listings say that wheelchairs are lent, at the ticket office with an identity card, but the road view records none.
      ko: 관광 자료에는 신분증을 가져가면 매표소에서 휠체어를 빌릴 수 있다고 나오지만, 로드뷰에는 대여가 없다고 되어 있습니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
  brailleOrAudio:
    value: yes
    note:
      en: A braille information board stands at the far end of the barrier-free trail.
      ko: 무장애 나눔숲길이 끝나는 곳에 점자 안내판이 있습니다.
    sources: [survey-2020]
  restArea:
    value: yes
    note:
      en: There are four rest spots along the barrier-free trail, at least two of them with benches.
      ko: 무장애 나눔숲길에 쉼터가 네 곳 있고, 적어도 두 곳에는 벤치가 있습니다.
    sources: [survey-2020]
support:
  visual:
    note:
      en: There is tactile paving at the start of the barrier-free trail and on the cedar boardwalk.
      ko: 무장애 나눔숲길 입구와 삼나무 데크 길에 점자블록이 있습니다.
    sources: [survey-2020, kto-access-2022]
  stroller:
    note:
      en: The ticket office lends four strollers. Day visitors need an identity card.
      ko: 매표소에서 유모차 4대를 빌려줍니다. 당일 방문객은 신분증이 필요합니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Ticket office car park, ko: 매표소 앞 주차장 }
    position: [33.403372, 126.678639]
    source: survey-2020
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 앞 화장실 }
    accessible: true
    position: [33.403284, 126.679315]
    source: survey-2020
  - kind: toilet
    name: { en: Visitor centre toilet, ko: 방문자센터 화장실 }
    accessible: true
    position: [33.403061, 126.678261]
    note: { en: Reached over flagstones and matting., ko: 판석 길과 야자 매트 길을 지나야 합니다. }
    source: survey-2020
  - kind: toilet
    name: { en: Toilet by the cabins, ko: 숙박동 옆 화장실 }
    accessible: true
    position: [33.401302, 126.675974]
    source: survey-2020
  - kind: toilet
    name: { en: Woodcraft centre toilet, ko: 목재문화체험장 옆 화장실 }
    accessible: true
    position: [33.401806, 126.674071]
    note: { en: The approach slopes at about 14% to 18%., ko: 진입로 경사가 약 14~18%입니다. }
    source: survey-2020
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.403248, 126.67843]
    source: survey-2020
  - kind: info
    name: { en: Braille board, ko: 점자 안내판 }
    position: [33.40208, 126.675355]
    source: survey-2020
  - kind: rest
    name: { en: Black pine rest spot, ko: 곰솔 쉼터 }
    position: [33.40433, 126.677994]
    source: survey-2020
  - kind: rest
    name: { en: Rest spot with an information board, ko: 안내판 쉼터 }
    position: [33.405002, 126.678756]
    source: survey-2020
  - kind: rest
    name: { en: Rest spot by the old wall, ko: 잣성 옆 쉼터 }
    position: [33.405547, 126.677052]
    note: { en: Three benches., ko: 벤치가 3개 있습니다. }
    source: survey-2020
  - kind: rest
    name: { en: Rest spot with a bench, ko: 벤치 쉼터 }
    position: [33.404345, 126.676793]
    source: survey-2020
