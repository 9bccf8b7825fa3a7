name: { en: 'Olle 4: Pyoseon to Sehwa 2-ri', ko: 제주올레 4코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.30341, 126.806379]
address: { en: 'Minsokhaean-ro, Sehwa-ri, Pyoseon-myeon, Seogwipo', ko: 서귀포시 표선면 세화리 민속해안로 }
description:
  en: The longest Olle wheelchair section follows the shore road for 5.5 km between Dangke Port and the women divers' house at Sehwa 2-ri. Dangke, beside Pyoseon's white sands, is named for a goddess's shrine and has a white lighthouse. Small car parks along the road make it easy to do just a part.
  ko: 당케포구와 세화2리 해녀의집 사이 해안도로 5.5km로, 올레 휠체어 구간 가운데 가장 깁니다. 표선 백사장 옆 당케포구는 할망당에서 이름을 얻은 포구로 하얀 등대가 서 있습니다. 길가 곳곳에 작은 주차장이 있어 일부만 골라 걷기에도 좋습니다.
sources: [olle-2026, kto-places-2026, survey-early]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: These are the listed hours of the Pyoseon to Sehwa shore road, which the section follows.
    ko: 이 구간이 따라가는 표선세화해안도로의 이용 시간입니다.
stepFree:
  extent: main
  note:
    en: The section doubles as a cycle route and is open to wheelchairs and pushchairs throughout. Jeju Olle rates it two out of three for wheelchair difficulty.
    ko: 자전거길을 겸한 구간으로 휠체어와 유모차로 끝까지 다닐 수 있습니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다.
  sources: [kto-places-2026, kto-access-2022, olle-2026]
features:
  toilet:
    value: partial
    note:
      en: About halfway there is one inside the Ocean and Fisheries Research Institute, whose hours are not recorded; its outdoor block has none. Near the Dangke end, use the one in the Pyoseon Beach car park.
      ko: 중간쯤의 해양수산연구원 건물 안에 있으나 개방 시간은 확인되지 않았고, 바깥 화장실에는 장애인용 칸이 없습니다. 당케포구 쪽에서는 표선해수욕장 주차장 화장실을 이용하세요.
    sources: [survey-early, survey-2021]
  parking:
    value: yes
    note:
      en: Accessible bays are listed for the trail, but not where they are. None is recorded in the small roadside car parks.
      ko: 장애인 주차구역이 있다고 안내되어 있으나 위치는 알 수 없습니다. 길가의 작은 주차장에서는 확인되지 않았습니다.
    sources: [kto-access-2022, survey-early]
  rampOrLift:
    value: yes
    note: { en: The way on to the trail has no step., ko: 길 입구에 단차가 없습니다. }
    sources: [kto-access-2022]
  restArea:
    value: yes
    note:
      en: There is a rest stop about halfway, just east of the research institute.
      ko: 중간쯤, 해양수산연구원 바로 동쪽에 쉼터가 있습니다.
    sources: [survey-early]
support:
  visual:
    note:
      en: Guide dogs are welcome, and the information desk can give directions.
      ko: 안내견과 함께 걸을 수 있고 안내소에서 안내를 받을 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    note:
      en: Its place along the trail is not recorded, so it may be far from this pin.
      ko: 코스의 어디에 있는지 확인되지 않아 표시된 위치와 멀 수 있습니다.
    source: kto-access-2022
  - kind: parking
    name: { en: Haenyeo House car park, ko: 세화2리 해녀의집 주차장 }
    position: [33.30341, 126.806379]
    source: survey-early
  - kind: parking
    name: { en: 'Roadside car park, 12 spaces', ko: 길가 주차장(12면) }
    position: [33.306546, 126.813306]
    source: survey-early
  - kind: parking
    name: { en: 'Roadside car park, 8 spaces', ko: 길가 주차장(8면) }
    position: [33.306634, 126.825795]
    source: survey-early
  - kind: toilet
    name: { en: Research institute outdoor toilet, ko: 해양수산연구원 외부 화장실 }
    accessible: false
    position: [33.307334, 126.82854]
    source: survey-early
  - kind: toilet
    name: { en: Research institute indoor toilet, ko: 해양수산연구원 건물 내 화장실 }
    accessible: true
    position: [33.307868, 126.829135]
    note:
      en: Inside the building, whose hours are not recorded. The pin marks the entrance to the grounds.
      ko: 건물 안에 있으며 개방 시간은 확인되지 않았습니다. 표시된 위치는 연구원 입구입니다.
    source: survey-early
  - kind: rest
    name: { en: Rest stop by Bulteok Guesthouse, ko: 불턱게스트하우스 앞 쉼터 }
    position: [33.308609, 126.829807]
    source: survey-early
