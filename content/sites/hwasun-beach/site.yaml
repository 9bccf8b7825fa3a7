name: { en: Hwasun Golden Sand Beach, ko: 화순금모래해변 }
type: beach
setting: outdoor
position: [33.240700, 126.333515]
address: { en: '91 Hwasunhaean-ro, Andeok-myeon, Seogwipo', ko: 서귀포시 안덕면 화순해안로 91 }
description:
  en: Hwasun is a beach of soft, dark sand on the south-west coast, with the peak of Sanbangsan behind it. The islands of Hyeongjeseom, Gapado and Marado lie out to sea. In summer, an outdoor pool beside the sand is filled with cold spring water.
  ko: 산방산을 등지고 있는 제주 서남쪽 해변으로, 검은빛이 도는 부드러운 모래가 깔려 있습니다. 앞바다에는 형제섬과 가파도, 마라도가 떠 있습니다. 여름에는 모래밭 옆에 차가운 용천수를 채운 야외 수영장이 문을 엽니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-760-4372, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
stepFree:
  extent: part
  note:
    en: A ramp reaches the edge of the beach, and part of the shore has a promenade that suits wheelchairs.
    ko: 경사로로 해변가까지 갈 수 있고, 일부 구간에는 휠체어로 다니기 좋은 산책로가 있습니다.
  sources: [kto-access-2022]
obstacle:
  kind: lip
  avoidable: true
  note:
    en: There is about one step on the way onto the sand.
    ko: 모래사장으로 들어가는 길에 한 단 정도의 턱이 있습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: The accessible toilet is in the block in front of the car park.
      ko: 주차장 앞 화장실에 장애인용 칸이 있습니다.
    sources: [kto-access-2022]
  parking:
    value: yes
    note:
      en: There are five accessible bays by the beach and two by the approach.
      ko: 장애인 주차구역이 해변 안쪽에 5면, 접근로 앞에 2면 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: partial
    note:
      en: The ramp goes as far as the edge of the beach, and a step remains before the sand.
      ko: 경사로는 해변가까지만 이어지고 모래사장 앞에는 턱이 있습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: There is tactile paving outside the toilet.
      ko: 화장실 앞에 점자블록이 깔려 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 앞 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
