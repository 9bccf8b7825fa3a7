name: { en: Keuneong Cliffs, ko: 남원 큰엉해안 }
type: nature
tags: [headland]
setting: outdoor
position: [33.271957, 126.700494]
address: { en: '522-17 Taewi-ro, Namwon-eup, Seogwipo', ko: 서귀포시 남원읍 태위로 522-17 }
description:
  en: Keuneong is a wall of sea cliffs near Namwon, 30 metres high, where waves roll into two natural caves. It is named for a great rock that gapes at the sea like an open mouth. A path runs along the grassy top as part of Olle route 5.
  ko: 큰엉은 높이 30m의 절벽 아래 두 개의 자연 동굴로 파도가 밀려드는 남원의 해안입니다. 바다 쪽으로 입을 벌린 듯한 큰 바위에서 이름을 얻었습니다. 잔디가 깔린 절벽 위로 올레 5코스가 지나갑니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-760-4181, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: part
  note:
    en: Start at the western car park, down the lane beside Kumho Resort. A flagstone path runs without steps for about 300 m to the left; the one to the right is easy in a wheelchair but breaks off after 100 m.
    ko: 금호리조트 옆 골목 끝의 서쪽 주차장에서 출발합니다. 왼쪽으로는 계단 없는 판석 길이 약 300m 이어지고, 오른쪽 길은 휠체어로 다니기 쉽지만 100m쯤에서 끊깁니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The cliff path has climbs of about 9% to 18% and some wide gaps between its stones. After about 300 m, two ridged bridges are very hard to cross in a wheelchair.
    ko: 산책로 곳곳에 약 9~18%의 오르막이 있고 바닥돌 틈이 넓은 곳도 있습니다. 약 300m 지점의 요철 다리 두 개는 휠체어로 건너기 매우 어렵습니다.
  sources: [survey-early]
features:
  toilet:
    value: partial
    note:
      en: There are accessible cubicles for men and women about 70 m from the middle entrance, but the earth and stone approach is awkward in a wheelchair. Stairs separate them from the western path.
      ko: 가운데 입구에서 약 70m 떨어진 곳에 남녀 장애인 화장실이 있지만, 흙과 돌로 된 길이라 휠체어로 가기 다소 불편합니다. 서쪽 산책로와의 사이에는 계단이 있습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: partial
    note:
      en: The entrance has no step, but stairs break the path below the toilets. The eastern entrance slopes at up to about 25%.
      ko: 입구에는 턱이 없지만 화장실 아래쪽 길은 계단으로 이어집니다. 동쪽 입구는 경사가 최대 약 25%입니다.
    sources: [survey-early, kto-access-2022]
  restArea:
    value: yes
    note:
      en: A pavilion stands at the start of the path, beside the western car park.
      ko: 서쪽 주차장 옆 산책로가 시작되는 곳에 정자가 있습니다.
    sources: [survey-early]
support:
  visual:
    note: { en: There is tactile paving at the toilet entrance., ko: 화장실 입구에 점자블록이 있습니다. }
    sources: [survey-early, kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Western car park, ko: 서쪽 주차장 }
    position: [33.271957, 126.700494]
    note: { en: In front of the tangerine shop., ko: 큰엉감귤직판장 앞에 있습니다. }
    source: survey-early
  - kind: parking
    name: { en: Middle car park, ko: 가운데 입구 주차장 }
    position: [33.274399, 126.70318]
    note: { en: 'Unpaved, and about 100 m from the entrance.', ko: 비포장이며 입구까지 약 100m입니다. }
    source: survey-early
  - kind: toilet
    name: { en: Toilet near the middle entrance, ko: 가운데 입구 근처 화장실 }
    accessible: true
    position: [33.273385, 126.703978]
    note:
      en: The earth and stone approach is awkward in a wheelchair.
      ko: 가는 길이 흙과 돌로 되어 있어 휠체어로는 다소 불편합니다.
    source: survey-early
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    position: [33.271927, 126.70075]
    source: survey-early
