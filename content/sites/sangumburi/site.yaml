name: { en: Sangumburi Crater, ko: 산굼부리 }
type: nature
setting: outdoor
position: [33.434977, 126.688232]
address: { en: '768 Bijarim-ro, Jocheon-eup, Jeju City', ko: 제주시 조천읍 비자림로 768 }
description:
  en: Sangumburi is a crater more than two kilometres round, left by a blast that blew out the rock without building a cone. Evergreens cover its sunny wall and deciduous trees its shaded one, and roe deer and badgers live inside. It is a natural monument, and is also known for its silver grass.
  ko: 산굼부리는 폭발로 암석이 날아가고 구멍만 남은, 둘레 2km가 넘는 분화구입니다. 볕이 드는 비탈에는 상록수가, 그늘진 비탈에는 낙엽수가 자라고 노루와 오소리가 삽니다. 천연기념물이며 억새 명소로도 알려져 있습니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-783-9900, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { months: [3, 4, 5, 6, 9, 10], from: '09:00', to: '18:40', lastEntry: '18:00' }
    - { months: [7, 8, 11, 12, 1, 2], from: '09:00', to: '17:40', lastEntry: '17:00' }
  note: { en: The closing time can change with the weather., ko: 날씨에 따라 문 닫는 시간이 달라질 수 있습니다. }
stepFree:
  extent: main
  note:
    en: Of the four paths, the fourth reaches the rim without steps, on a flagstone strip 120 cm wide and then a long climb. The viewing platform itself has stairs.
    ko: 네 갈래 길 중 4번 코스로 가면 폭 120cm의 돌판 길과 긴 오르막을 지나 계단 없이 정상에 닿습니다. 전망대에는 계단이 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The step-free path climbs at about 12% to 18% for 300 m. The other ways have stairs or slopes of up to about 25%.
    ko: 계단 없는 길도 약 12~18%의 오르막이 300m 이어집니다. 다른 길은 계단이거나 경사가 최대 약 25%입니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: To the right of the ticket gate and in front of the shop, separate for men and women. The one by the shop has a 3 cm lip and a slope of about 19%.
      ko: 검표소 오른쪽과 매점 앞에 남녀가 구분된 장애인 화장실이 있습니다. 매점 앞 화장실은 3cm 턱과 약 19%의 내리막이 있습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are two accessible spaces close to the ticket office.
      ko: 매표소 가까이에 장애인 주차구역이 2면 있습니다.
    sources: [kto-access-2022, survey-early]
  rampOrLift:
    value: partial
    note:
      en: Wheelchairs can get through the entrance and up sloping paths to the rim, but the viewing platform has stairs.
      ko: 휠체어로 입구를 지나 경사로를 따라 정상까지 갈 수 있지만, 전망대에 오르려면 계단을 이용해야 합니다.
    sources: [kto-access-2022, survey-early]
  rentalWheelchair:
    value: yes
    note:
      en: Two wheelchairs are available to borrow. You will need to leave an identity card.
      ko: 휠체어 2대를 빌려줍니다. 신분증을 맡겨야 합니다.
    sources: [kto-access-2022, visitjeju-2023]
support:
  stroller:
    note:
      en: Strollers can be borrowed if you leave an identity card.
      ko: 신분증을 맡기면 유모차를 빌릴 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차장 }
    accessible: true
    position: [33.434977, 126.688232]
    source: survey-early
  - kind: toilet
    name: { en: Ticket gate toilet, ko: 검표소 옆 화장실 }
    accessible: true
    position: [33.434695, 126.688387]
    source: survey-early
  - kind: toilet
    name: { en: Toilet by the shop, ko: 매점 앞 화장실 }
    accessible: true
    position: [33.434022, 126.688507]
    note:
      en: The way in has a 3 cm lip and drops at about 19%.
      ko: 들어가는 길에 3cm 턱과 약 19%의 내리막이 있습니다.
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.434917, 126.68839]
    source: survey-early
