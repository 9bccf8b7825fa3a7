name: { en: Roe Deer Observation Centre, ko: 노루생태관찰원 }
type: park
setting: mixed
position: [33.444672, 126.626936]
address: { en: '520 Myeongnim-ro, Jeju City', ko: 제주시 명림로 520 }
description:
  en: The Roe Deer Observation Centre is a 52-hectare reserve on Geochin Oreum, where Jeju's roe deer roam the hillside. In one enclosure you can come close enough to feed and touch them. An exhibition hall explains how the deer live and what else grows and lives on Hallasan.
  ko: 거친오름 일대 52ha의 숲에서 제주 노루를 만나는 곳입니다. 상시관찰원에서는 노루에게 가까이 다가가 먹이를 주고 만져 볼 수 있습니다. 전시관에서는 노루의 생태와 한라산의 동식물을 소개합니다.
sources: [kto-places-2026]
phone: { number: 064-728-3611, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '09:00', to: '18:00' }
stepFree:
  extent: part
  note:
    en: The centre's entrance has no steps, and the exhibition hall has a ramp. Whether the feeding enclosure and the hillside trail have steps is not known.
    ko: 입구는 턱 없이 들어갈 수 있고 전시관에는 경사로가 있습니다. 먹이 주기 체험장과 오름 숲길에 계단이 있는지는 확인되지 않았습니다.
  sources: [kto-access-2022, visitjeju-2023]
features:
  toilet:
    value: yes
    note:
      en: Beside the ticket office and inside the exhibition hall.
      ko: 매표소 옆과 전시관 안에 있습니다.
    sources: [kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There are four signed accessible bays.
      ko: 표지판이 있는 장애인 주차구역이 4면 있습니다.
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: A ramp leads to the exhibition hall, whose door is manual.
      ko: 전시관은 경사로로 들어가며, 문은 손으로 열어야 합니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The tourism listing says wheelchairs can be borrowed at the ticket office, but the road view lists none. Ring ahead.
      ko: 관광공사 자료에는 매표소에서 휠체어를 빌릴 수 있다고 나오지만 로드뷰에는 없다고 되어 있습니다. 미리 전화로 확인하시기 바랍니다.
    sources: [kto-access-2022, roadview-2022]
support:
  visual:
    note:
      en: There is tactile paving at the exhibition hall's door.
      ko: 전시관 출입구 앞에 점자블록이 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: The ticket office lends strollers.
      ko: 매표소에서 유모차를 빌려줍니다.
    sources: [kto-access-2022, kto-places-2026]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Ticket office toilet, ko: 매표소 옆 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Exhibition hall toilet, ko: 전시관 화장실 }
    accessible: true
    source: kto-access-2022
