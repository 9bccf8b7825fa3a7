name: { en: Iho Tewoo Beach, ko: 이호테우해변 }
type: beach
setting: outdoor
position: [33.497243, 126.453374]
address: { en: '1654 Iho 1-dong, Jeju City', ko: 제주시 이호일동 1654 }
description:
  en: Iho Tewoo is the beach nearest to central Jeju City, known for two lighthouses shaped like Jeju ponies, one red and one white. Low tide uncovers a restored wondam, a stone wall built to trap fish. A coastal path leads west to Aljakji, a shore of round pebbles that rattle in the waves.
  ko: 제주 도심에서 가장 가까운 해변으로, 조랑말을 닮은 빨간 등대와 하얀 등대가 서 있습니다. 물이 빠지면 고기를 가두어 잡던 원담을 복원한 모습이 드러납니다. 해안 길을 따라 서쪽으로 가면 파도에 몽돌 구르는 소리가 들리는 알작지에 닿습니다.
sources: [kto-places-2026, survey-2021]
phone: { number: 064-728-3994, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: A flagstone promenade follows the beach, and a paved path goes on to Aljakji. Getting onto it from the beach car park needs a helper or a detour by road.
    ko: 해변을 따라 판석 산책로가 있고 알작지까지 포장길이 이어집니다. 해변 주차장에서 산책로에 오르려면 동행인의 도움을 받거나 도로로 우회해야 합니다.
  sources: [survey-2021, kto-access-2022]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The way from the car park to the promenade climbs at about 18% for 30 m and is covered in sand. Go round by the road, or start at Hyeonsa harbour.
    ko: 주차장에서 산책로로 가는 30m 오르막은 경사가 약 18%이고 모래로 덮여 있습니다. 도로로 우회하거나 현사포구에서 출발하는 편이 좋습니다.
  sources: [survey-2021]
features:
  toilet:
    value: partial
    conflict: true
    note:
      en: Listings and the 2020 survey give an accessible toilet at the beach, in the marine leisure centre. The 2021 survey found the beach toilets unusable by wheelchair and recommends the Naedo-dong one, about 1 km west.
      ko: 여러 안내 자료와 2020년 조사에는 해변의 해양관광레저센터에 장애인 화장실이 있다고 되어 있습니다. 2021년 조사는 해변 화장실을 휠체어로 쓸 수 없다며 서쪽으로 약 1km 떨어진 내도동 공중화장실을 권합니다.
    sources: [survey-2021, kto-access-2022, survey-2020, roadview-2022, toilets-2025]
  parking:
    value: yes
    note:
      en: The beach car park has three accessible bays. Hyeonsa harbour has only ordinary spaces.
      ko: 해변 주차장에 장애인 주차구역이 3면 있습니다. 현사포구에는 일반 주차면만 있습니다.
    sources: [survey-2021, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The main entrance has no step, and a ramp midway along the promenade leads to the beach. The way down beside the pavilion has 10 steps.
      ko: 주출입구에 턱이 없고 산책로 중간에 해변으로 가는 경사로가 있습니다. 정자 옆 진입로는 계단 10개입니다.
    sources: [survey-2021, kto-access-2022]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [survey-2021, roadview-2022]
  restArea:
    value: partial
    note:
      en: There is a pavilion near the car park, but it is up the sandy slope.
      ko: 주차장 근처에 정자가 있으나 모래 덮인 오르막을 올라야 합니다.
    sources: [survey-2021]
recommended: { source: survey-2021, wheelchair: companion, visual: companion, hearing: yes, senior: yes, stroller: companion }
support:
  visual:
    note:
      en: The marine leisure centre has tactile paving at its door and stairs.
      ko: 해양관광레저센터의 출입구와 계단에 점자블록이 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: The Naedo-dong toilet, about 1 km west, has a baby seat but no changing table.
      ko: 서쪽으로 약 1km 떨어진 내도동 공중화장실에 영유아 거치대가 있으나 기저귀 교환대는 없습니다.
    sources: [survey-2021]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Beach car park, ko: 이호테우해변 주차장 }
    accessible: true
    position: [33.497243, 126.453374]
    source: survey-2021
  - kind: parking
    name: { en: Hyeonsa harbour car park, ko: 현사포구 주차장 }
    accessible: false
    position: [33.497517, 126.449364]
    source: survey-2021
  - kind: parking
    name: { en: Naedo-dong car park, ko: 내도동 주차장 }
    accessible: false
    position: [33.496876, 126.441619]
    note:
      en: No marked bay, but plenty of room.
      ko: 장애인 주차구역은 없지만 공간이 넓습니다.
    source: survey-2021
  - kind: parking
    name: { en: 'Iho harbour car park, by the lighthouses', ko: 이호항 공영주차장(말 등대) }
    position: [33.502135, 126.453268]
    source: survey-2020
  - kind: toilet
    name: { en: Naedo-dong public toilet, ko: 내도동 공중화장실 }
    accessible: true
    position: [33.496731, 126.441685]
    note:
      en: Separate for men and women, with sliding doors and grab rails.
      ko: 남녀가 구분되어 있고 미닫이문과 손잡이가 있습니다.
    source: survey-2021
  - kind: toilet
    name: { en: Marine leisure centre toilet, ko: 해양관광레저센터 화장실 }
    position: [33.497873, 126.453372]
    note:
      en: Recorded as accessible in 2020, but the 2021 survey found the beach toilets unusable by wheelchair. The ramp up from the sand is about 19%.
      ko: 2020년에는 장애인 화장실로 기록되었으나, 2021년 조사는 해변 화장실을 휠체어로 쓸 수 없다고 했습니다. 모래사장에서 올라가는 경사로는 약 19%입니다.
    source: survey-2020
  - kind: toilet
    name: { en: Toilet near the red lighthouse path, ko: 이호비치 화장실 }
    accessible: true
    position: [33.500050, 126.454877]
    note:
      en: The approach is 90 cm wide, turns to matting and climbs at about 18% for 41 m. The other way down is about 31%.
      ko: 폭 90cm 진입로가 매트 길로 바뀌고, 약 18% 경사로를 41m 올라야 합니다. 인도로 내려가는 다른 길은 약 31%입니다.
    source: survey-2020
  - kind: toilet
    name: { en: Toilet near Hyeonsa harbour, ko: 현사포구 근처 공중화장실 }
    accessible: false
    position: [33.497481, 126.449625]
    note:
      en: A lip at the door and a 20 cm step inside.
      ko: 출입문에 턱이 있고 안에도 20cm 턱이 있습니다.
    source: survey-2021
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    position: [33.497452, 126.453065]
    source: survey-2021
