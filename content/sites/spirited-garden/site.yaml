name: { en: Spirited Garden, ko: 생각하는 정원 }
type: park
setting: outdoor
position: [33.326468, 126.254752]
address: { en: '675 Nokchabunjae-ro, Hangyeong-myeon, Jeju City', ko: 제주시 한경면 녹차분재로 675 }
description:
  en: The Spirited Garden is a bonsai garden that one farmer, Seong Beom-yeong, has shaped from stony wasteland over some sixty years. About 400 trees are set out among walls and towers of volcanic rock. Waterfalls and a carp pond give reasons to stop, and the place is meant to be taken slowly and quietly.
  ko: 농부 성범영이 돌밭을 60여 년 동안 일구어 만든 분재 정원입니다. 화산석 돌담과 돌탑 사이로 분재 400여 점이 놓여 있습니다. 폭포와 잉어 연못 곁에 머물며 조용히, 천천히 둘러보기 좋습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-772-3701, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '09:00', to: '18:00' }
stepFree:
  extent: main
  note:
    en: The garden circuit has no steps. The lookout and the history hall are reached by stairs.
    ko: 정원 관람로에는 턱이 없습니다. 전망대와 역사관은 계단을 이용해야 합니다.
  sources: [kto-access-2022, survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The wheelchair path drops at about 18% just inside the gate, and the stone bridge is as steep. The way back climbs at about 12%.
    ko: 입구를 지나면 휠체어 길이 약 18%로 내려가고, 돌다리도 같은 경사입니다. 돌아오는 길에는 약 12%의 오르막이 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: partial
    note:
      en: The accessible cubicle is inside the women's toilets, on the right as you enter. The restaurant has none.
      ko: 입구 오른쪽 여자 화장실 안에 장애인 화장실이 있습니다. 식당에는 없습니다.
    sources: [survey-early, visitjeju-2023]
  parking:
    value: yes
    note:
      en: There are accessible bays. From the car park you cross a road to reach the gate.
      ko: 장애인 주차구역이 있습니다. 주차장에서 정원 입구로 가려면 횡단보도를 건넙니다.
    sources: [kto-access-2022, visitjeju-2023, survey-early]
  rampOrLift:
    value: yes
    note:
      en: Ramps serve the garden path and the restaurant, but not the lookout or the history hall.
      ko: 관람로와 식당에는 경사로가 있습니다. 전망대와 역사관은 계단입니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs are lent free of charge.
      ko: 수동 휠체어를 무료로 빌려줍니다.
    sources: [kto-access-2022, visitjeju-2023]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.326468, 126.254752]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Toilet inside the gate, ko: 정원 입구 화장실 }
    accessible: true
    position: [33.325996, 126.254955]
    note:
      en: The accessible cubicle is inside the women's toilets.
      ko: 장애인 화장실은 여자 화장실 안에 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Ticket office toilet, ko: 매표소 옆 화장실 }
    position: [33.326431, 126.255286]
    source: survey-early
