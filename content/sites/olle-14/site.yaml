name: { en: 'Olle 14: Geumneung Coast', ko: 제주올레 14코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.389918, 126.235537]
address: { en: '119-10 Geumneung-gil, Hallim-eup, Jeju City', ko: 제주시 한림읍 금능길 119-10 }
description:
  en: This 2.1 km Olle wheelchair section threads the seaside village of Geumneung, with the island of Biyangdo in view along the way. It passes Danmulkkak, a shore spring that was once the village well, and stone walls hung with framed poems and pictures. Beyond the little harbour are a lighthouse and an old coastal defence wall.
  ko: 비양도를 곁에 두고 바닷가 마을 금능리를 지나는 2.1km의 올레 휠체어 구간입니다. 마을 우물 노릇을 하던 용천수 단물깍과, 시와 그림 액자가 걸린 돌담을 만납니다. 작은 포구를 지나면 등대와 환해장성이 이어집니다.
sources: [olle-2026, survey-2021, kto-places-2026]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: Geumneung Beach and its harbour are listed as always open. No hours are listed for the trail itself.
    ko: 금능해수욕장과 금능포구가 상시 개방으로 안내되어 있습니다. 올레길 자체의 이용 시간은 따로 안내되어 있지 않습니다.
stepFree:
  extent: main
  companion: true
  note:
    en: Shore and village lanes run the whole way without steps. Jeju Olle rates it two out of three for wheelchair difficulty.
    ko: 해안 길과 마을 길이 계단 없이 끝까지 이어집니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다.
  sources: [survey-2021, kto-access-2022, olle-2026]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: Just before the harbour is a 10 m descent of about 14%, where a wheelchair user needs help. Cars also use the shore lane.
    ko: 포구 직전의 약 14% 내리막 10m에서는 휠체어에 도움이 필요합니다. 해안 길에는 차도 다닙니다.
  sources: [survey-2021]
features:
  toilet:
    value: yes
    note:
      en: At the beach car park and at Geumneung Port. The beach one had no grab rails or lock in 2021.
      ko: 해수욕장 주차장과 금능포구에 있습니다. 해수욕장 화장실에는 2021년 당시 손잡이와 잠금장치가 없었습니다.
    sources: [survey-2021, toilets-2025]
  parking:
    value: yes
    note: { en: There are three bays in the Geumneung Beach car park., ko: 금능해수욕장 주차장에 3면이 있습니다. }
    sources: [survey-2021]
  rampOrLift:
    value: yes
    note:
      en: The shore path begins on level flagstones, with no step.
      ko: 해안 산책길은 단차 없는 평평한 판석 길로 시작합니다.
    sources: [survey-2021, kto-access-2022]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow., ko: 휠체어를 빌릴 수 없습니다. }
    sources: [survey-2021]
  restArea:
    value: yes
    note:
      en: You can rest at the Danmulkkak spring, on benches facing Biyangdo, and at a pavilion by the breakwater.
      ko: 단물깍 옆 쉼터, 비양도가 보이는 나무 의자, 방파제 입구 정자에서 쉴 수 있습니다.
    sources: [survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
support:
  visual:
    note: { en: Guide dogs are welcome., ko: 안내견과 함께 걸을 수 있습니다. }
    sources: [kto-access-2022]
  stroller:
    note:
      en: The beach toilet has an infant seat but no changing table.
      ko: 해수욕장 화장실에 영유아 거치대가 있고 기저귀 교환대는 없습니다.
    sources: [survey-2021]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Geumneung Beach car park, ko: 금능해수욕장 주차장 }
    accessible: true
    position: [33.389918, 126.235537]
    source: survey-2021
  - kind: toilet
    name: { en: Geumneung Beach toilet, ko: 금능해수욕장 화장실 }
    accessible: true
    position: [33.389918, 126.235537]
    note:
      en: Sliding door. It had no grab rails or lock in 2021.
      ko: 미닫이문이며, 2021년 당시 손잡이와 잠금장치가 없었습니다.
    source: survey-2021
  - kind: parking
    name: { en: Open ground by the shore, ko: 해안가 공터 }
    position: [33.389224, 126.231096]
    source: survey-2021
  - kind: toilet
    name: { en: Geumneung Port toilet, ko: 금능포구 화장실 }
    accessible: true
    position: [33.389598, 126.228884]
    source: survey-2021
  - kind: rest
    name: { en: Danmulkkak rest stop, ko: 단물깍 쉼터 }
    position: [33.389426, 126.229795]
    source: survey-2021
  - kind: rest
    name: { en: Benches facing Biyangdo, ko: 비양도 전망 쉼터 }
    position: [33.390291, 126.229201]
    source: survey-2021
  - kind: rest
    name: { en: Breakwater pavilion, ko: 방파제 입구 정자 }
    position: [33.390065, 126.227528]
    note:
      en: The breakwater beyond is too rough for a wheelchair.
      ko: 그 너머 방파제는 바닥 상태 때문에 휠체어로 들어갈 수 없습니다.
    source: survey-2021
