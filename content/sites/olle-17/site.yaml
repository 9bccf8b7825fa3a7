name: { en: 'Olle 17: Dodu to Yongyeon', ko: 제주올레 17코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.517962, 126.499573]
address: { en: '580 Seohaean-ro, Jeju City', ko: 제주시 서해안로 580 }
description:
  en: This 5 km Olle wheelchair section follows the coast road beside Jeju airport, from the foot of Dodubong to Yongyeon Bridge. Near Yongdam Leports Park, planes pass directly overhead as they land. Eoyeong Park has poems along its sea wall and a Lorelei statue, sent from Germany in exchange for a stone grandfather.
  ko: 제주공항 옆 해안도로를 따라 도두봉 아래에서 용연다리까지 5km를 잇는 올레 휠체어 구간입니다. 용담레포츠공원 근처에서는 착륙하는 비행기가 머리 바로 위를 지납니다. 어영공원에는 시가 적힌 방호벽과, 돌하르방과 맞바꾸어 독일에서 온 로렐라이 요정상이 있습니다.
sources: [olle-2026, kto-places-2026, survey-2021]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: These are the listed hours of the Yongdam shore road, between Dodubong and Yongduam.
    ko: 도두봉과 용두암을 잇는 용담해안도로의 이용 시간입니다.
stepFree:
  extent: main
  companion: true
  note:
    en: The seafront pavement has no steps on the surveyed stretches, though the Eoyeong Park lookout has six. Jeju Olle rates it two out of three for wheelchair difficulty.
    ko: 조사된 해안 보도에는 계단이 없고, 어영공원 전망대에는 계단 6개가 있습니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다.
  sources: [survey-2021, survey-2020, kto-access-2022, olle-2026]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: About 650 m east of the Leports Park, the pavement dips and rises at up to about 18%, a metre each way. The salt rocks beyond are unpaved, and a wheelchair user needs help there.
    ko: 레포츠공원에서 동쪽으로 약 650m 지점에서 보도가 최대 약 18%로 1m씩 내려갔다 올라옵니다. 그 너머 소금빌레는 비포장이라 휠체어에 도움이 필요합니다.
  sources: [survey-2021]
features:
  toilet:
    value: yes
    note:
      en: At Yongdam Leports Park, down a 3 m slope of about 16%, and at Eoyeong Park, by a 9 m ramp of about 19%.
      ko: 용담레포츠공원(약 16% 내리막 3m)과 어영공원(약 19% 경사로 9m)에 있습니다.
    sources: [survey-2021, survey-2020, toilets-2025]
  parking:
    value: yes
    note:
      en: There are two bays at Yongdam Leports Park, and two across from the public car park at Eoyeong Park.
      ko: 용담레포츠공원에 2면, 어영공원 공영주차장 건너편에 2면이 있습니다.
    sources: [survey-2021, kto-access-2022]
  rampOrLift:
    value: yes
    note: { en: The way on to the trail has no step., ko: 길 입구에 단차가 없습니다. }
    sources: [kto-access-2022]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow., ko: 휠체어를 빌릴 수 없습니다. }
    sources: [survey-2021, roadview-2022]
  restArea:
    value: yes
    note:
      en: Eoyeong Park has benches and a pergola. The sea-view rest stop at Malmeori is laid with coir matting.
      ko: 어영공원에 벤치와 파고라가 있습니다. 바다가 보이는 말머리 쉼터는 바닥이 야자 매트입니다.
    sources: [survey-2021, survey-2020, kto-places-2026]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
support:
  visual:
    note:
      en: Guide dogs are welcome. There is tactile paving at the Eoyeong Park toilets.
      ko: 안내견과 함께 걸을 수 있고, 어영공원 화장실 입구에 점자블록이 있습니다.
    sources: [kto-access-2022]
  stroller:
    note: { en: The Leports Park toilet has a changing table., ko: 레포츠공원 화장실에 기저귀 교환대가 있습니다. }
    sources: [survey-2021]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Yongdam Leports Park car park, ko: 용담레포츠공원 주차장 }
    accessible: true
    position: [33.517962, 126.499573]
    source: survey-2021
  - kind: toilet
    name: { en: Yongdam Leports Park toilet, ko: 용담레포츠공원 화장실 }
    accessible: true
    position: [33.518211, 126.499418]
    note:
      en: On the lower floor, with a 90 cm automatic door, down a 3 m slope of about 16%.
      ko: 1층에 있고 폭 90cm 자동문입니다. 약 16% 내리막 3m를 지납니다.
    source: survey-2021
  - kind: rest
    name: { en: Malmeori rest stop, ko: 말머리 쉼터 }
    position: [33.516833, 126.505461]
    source: survey-2021
  - kind: parking
    name: { en: Eoyeong Park car park, ko: 어영공원 주차장 }
    position: [33.518656, 126.488366]
    source: survey-2020
  - kind: toilet
    name: { en: Eoyeong Park toilet, ko: 어영공원 화장실 }
    accessible: true
    position: [33.518351, 126.487556]
    note: { en: Reached by a 9 m ramp of about 19%., ko: 약 19% 경사로 9m를 지나야 합니다. }
    source: survey-2020
  - kind: rest
    name: { en: Eoyeong Park pergola, ko: 어영공원 파고라 쉼터 }
    position: [33.517063, 126.486006]
    note: { en: The flagstones on the way have many gaps., ko: 가는 길의 판석에 틈새가 많습니다. }
    source: survey-2020
