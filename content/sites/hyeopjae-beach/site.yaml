name: { en: Hyeopjae Beach, ko: 협재해수욕장 }
type: beach
setting: outdoor
position: [33.392863, 126.239115]
address: { en: '329-10 Hallim-ro, Hallim-eup, Jeju City', ko: 제주시 한림읍 한림로 329-10 }
description:
  en: Hyeopjae is a shallow beach of white shell sand on the west coast, facing the islet of Biyangdo. Pine woods stand behind it, and the shore runs on south-west into Geumneung Beach. A short path from the car park reaches a viewpoint over the water, a good place for the sunset.
  ko: 비양도를 마주 보는 제주 서쪽의 얕은 바다로, 조개껍데기가 섞인 흰 모래가 깔려 있습니다. 뒤편에는 솔숲이 있고 남서쪽으로는 금능해수욕장이 맞닿아 있습니다. 주차장에서 조금만 가면 바다와 노을을 바라볼 수 있는 조망 지점이 나옵니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-728-3981, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: A step-free path leads from the main car park to a sea viewpoint at the edge of the beach.
    ko: 주차장에서 해변가의 바다 조망 지점까지 단차 없이 갈 수 있습니다.
  sources: [kto-access-2022, survey-early]
obstacle:
  kind: lip
  avoidable: true
  note:
    en: The ramp to the sand from the east car park ends in a step. The viewpoint path does not use it.
    ko: 동쪽 주차장에서 백사장으로 가는 경사로 끝에 단차가 있습니다. 조망 지점으로 가는 길은 이곳을 지나지 않습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: There is a unisex one by the public car park, and another to the right of Mosalbat Hall.
      ko: 공영주차장 앞에 남녀 공용 장애인 화장실이 있고, 모살밭회관 오른쪽에도 한 곳이 있습니다.
    sources: [kto-access-2022, survey-early, toilets-2025]
  parking:
    value: yes
    note:
      en: The public car park has three accessible bays, close to the beach path.
      ko: 공영주차장의 해변 진입로 가까이에 장애인 주차구역 3면이 있습니다.
    sources: [kto-access-2022, survey-early]
  rampOrLift:
    value: partial
    note:
      en: The way to the edge of the beach has no steps, but the ramp onto the sand ends in one.
      ko: 해변가까지는 단차가 없지만, 백사장으로 들어가는 경사로는 끝에 단차가 있습니다.
    sources: [survey-early, kto-access-2022]
support:
  visual:
    note:
      en: There is tactile paving at the public toilet by Mosalbat Hall.
      ko: 모살밭회관 옆 공중화장실에 점자블록이 깔려 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Main car park, ko: 해수욕장 주차장 }
    accessible: true
    position: [33.393332, 126.239696]
    source: survey-early
  - kind: parking
    name: { en: East car park, ko: 동쪽 주차장 }
    accessible: true
    position: [33.394667, 126.240736]
    source: survey-early
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 앞 화장실 }
    accessible: true
    position: [33.393291, 126.238971]
    note:
      en: Unisex.
      ko: 남녀 공용입니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilet by Mosalbat Hall, ko: 모살밭회관 옆 화장실 }
    accessible: true
    source: kto-access-2022
