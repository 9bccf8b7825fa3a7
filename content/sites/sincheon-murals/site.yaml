name: { en: Sincheon Mural Village, ko: 신천리 벽화마을 }
type: trail
setting: outdoor
position: [33.344256, 126.849724]
address: { en: '5 Sincheonseo-ro, Seongsan-eup, Seogwipo', ko: 서귀포시 성산읍 신천서로 5 }
description:
  en: Painted flowers and storybook characters cover the walls of this windy seaside village, from its community hall down towards the shore. The first murals were made for a short film, and other artists kept adding to them. In winter, real camellias and tangerines colour the lanes too.
  ko: 복지회관에서 바닷가로 가는 담벼락마다 꽃과 동화 속 주인공이 그려진, 바람 많은 해안 마을입니다. 단편영화를 찍으려고 그린 벽화에 여러 화가가 그림을 보태며 지금의 모습이 되었습니다. 겨울에는 동백과 귤이 골목에 색을 더합니다.
sources: [kto-places-2026]
phone: { number: 064-787-0157, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: The recommended way through the mural lanes to the harbour has no recorded steps. Near the start, the footway is 110 cm wide and often has cars parked on it.
    ko: 벽화 골목을 지나 포구까지 가는 추천 코스에는 기록된 계단이 없습니다. 초입의 보행로는 폭 110cm이고 차가 세워져 있을 때가 많습니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: Beyond the murals, the way to the lighthouse climbs at about 14% for up to 81 m. You can see the murals and turn back before it.
    ko: 벽화 구간을 지나 등대로 가는 길에 약 14% 오르막이 최대 81m 있습니다. 벽화만 보고 그 앞에서 돌아올 수 있습니다.
  sources: [survey-2020]
features:
  restArea:
    value: yes
    note:
      en: There is a pavilion by the hydrangea mural, about 240 m from the hall.
      ko: 복지회관에서 약 240m 떨어진 수국 벽화 앞에 정자가 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: 'Village car park, 3 spaces', ko: 마을 주차장(3면) }
    position: [33.340863, 126.853065]
    source: survey-2020
  - kind: toilet
    name: { en: Fishing co-operative toilet, ko: 신천리 어촌계 화장실 }
    position: [33.339597, 126.855406]
    source: survey-2020
  - kind: toilet
    name: { en: Pyoseon Library toilet, ko: 표선도서관 화장실 }
    accessible: true
    position: [33.323721, 126.839127]
    note:
      en: The surveyors' suggestion for visitors to Sincheon, about 2.5 km away. Its hours are not recorded.
      ko: 조사단이 신천리 방문객에게 대신 안내하는 곳으로, 마을에서 약 2.5km 떨어져 있습니다. 개방 시간은 확인되지 않았습니다.
    source: survey-2020
  - kind: rest
    name: { en: Pavilion by the hydrangea mural, ko: 수국 벽화 앞 정자 }
    position: [33.342327, 126.850777]
    source: survey-2020
