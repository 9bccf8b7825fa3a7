name: { en: Boromwat, ko: 보롬왓 }
type: park
setting: outdoor
position: [33.412983, 126.752191]
address: { en: '2350-104 Beonyeong-ro, Pyoseon-myeon, Seogwipo', ko: 서귀포시 표선면 번영로 2350-104 }
description:
  en: Boromwat is a farm of flower fields in Pyoseon, whose name means windy field in the Jeju language. Barley and buckwheat share the year with tulips, rapeseed, hydrangeas and lavender. There are also sheep, goats and other farm animals, and a café among the plants.
  ko: 제주어로 바람 부는 밭이라는 이름을 가진 표선의 꽃 농장입니다. 철 따라 청보리와 메밀, 튤립, 유채, 수국, 라벤더가 밭을 채웁니다. 양과 염소 같은 동물을 만날 수 있고, 식물을 보며 쉬는 카페도 있습니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-742-8181, source: visitjeju-2023 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00' }
stepFree:
  extent: part
  note:
    en: The surveyors' recommended way reaches the glasshouse, café and buckwheat field with no reported stairs. It has three lips, the first 4 cm high, and unpaved ground.
    ko: 조사에서 추천한 길로 온실과 카페, 메밀밭까지 갈 수 있으며 기록된 계단은 없습니다. 입구의 4cm 턱을 비롯해 턱이 세 곳 있고 비포장 구간을 지납니다.
  sources: [survey-2020]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: The field paths are grass, earth, sand and gapped flagstones. The hydrangea garden lies beyond a 6 m pitch of about 32% by the pond.
    ko: 밭길은 잔디와 흙, 모래, 틈이 있는 판석입니다. 수국 정원에 가려면 연못 옆에서 약 32%의 급경사 6m를 지나야 합니다.
  sources: [survey-2020]
features:
  toilet:
    value: no
    note:
      en: The toilet in the café has no accessible cubicle. There is one at Pyoseon's memorial cemetery, about 1 km to the east.
      ko: 카페 안 화장실에는 장애인용 칸이 없습니다. 동쪽으로 약 1km 떨어진 표선면 충혼묘지에 장애인 화장실이 있습니다.
    sources: [survey-2020]
  rampOrLift:
    value: partial
    note:
      en: The glasshouse entrance has a 4 cm lip. The exit is a 31 m slope of about 12%, on matting.
      ko: 온실 입구에 4cm 턱이 있습니다. 출구는 야자 매트가 깔린 약 12%, 길이 31m의 경사입니다.
    sources: [survey-2020]
  restArea:
    value: yes
    note:
      en: A rest area links the glasshouse and the café, with matting underfoot and a lip at each end.
      ko: 온실과 카페 사이에 쉼터가 있습니다. 바닥은 야자 매트이고 양쪽에 턱이 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.412983, 126.752191]
    source: survey-2020
  - kind: toilet
    name: { en: Café toilet, ko: 카페 화장실 }
    accessible: false
    position: [33.413598, 126.752617]
    source: survey-2020
  - kind: rest
    name: { en: Rest area by the glasshouse, ko: 온실 옆 쉼터 }
    position: [33.413549, 126.752143]
    source: survey-2020
