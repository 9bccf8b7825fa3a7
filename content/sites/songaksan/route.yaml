source: survey-early
file: 008-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Viewpoint, ko: 전망대 }
coverage:
  en: The survey does not cover the rest of the 2.8 km circuit. Return the same way, as the far side of the viewpoint drops at up to about 21%.
  ko: 2.8km 둘레길의 나머지 구간은 조사되지 않았습니다. 전망대 반대편은 내리막이 최대 약 21%이니 온 길로 돌아가는 것이 좋습니다.
points:
  - { at: [33.206292, 126.289942], row: 3 }
  - { at: [33.205878, 126.289826] }
  - { at: [33.205909, 126.2897], row: 4 }
  - { at: [33.20582, 126.289337] }
  - { at: [33.205298, 126.289255] }
  - { at: [33.204938, 126.289157] }
  - { at: [33.204587, 126.28911], row: 6, slope: { degrees: 8, direction: up } }
  # Rows 6 and 9 give the direction: the climb continues through this point.
  - { at: [33.20457, 126.289191], row: 8, slope: { degrees: [8, 10], direction: up } }
  - { at: [33.204364, 126.289478], row: 9, slope: { reported: sloped, direction: up } }
  - { at: [33.204279, 126.289573], row: 13, slope: { degrees: [8, 9], direction: up, lengthM: 100 } }
  - { at: [33.203909, 126.289629] }
  - { at: [33.20375, 126.289704], row: 14, slope: { reported: sloped, direction: up } }
  - { at: [33.203565, 126.289885] }
  # Rows 67, 65 and 47 were recorded as descents on the way back.
  - { at: [33.203404, 126.290198], row: 67, slope: { reported: sloped, direction: up } }
  - { at: [33.203289, 126.290379], row: 17, surface: concrete }
  - { at: [33.203095, 126.291073], row: 65, slope: { reported: sloped, direction: up } }
  - { at: [33.202936, 126.291327], row: 18 }
  - { at: [33.202687, 126.29176] }
  - { at: [33.202659, 126.291969], row: 19 }
  - { at: [33.202562, 126.29232], row: 20, slope: { degrees: [5, 9], direction: down } }
  - { at: [33.202311, 126.292672] }
  # Row 22 says downhill and row 23, at the same spot, says uphill, so no direction is given.
  - { at: [33.202142, 126.292757], row: 22, slope: { reported: sloped } }
  - { at: [33.201856, 126.292753] }
  - { at: [33.201659, 126.292658], row: 24 }
  - { at: [33.201444, 126.292516] }
  - { at: [33.201275, 126.292491] }
  - { at: [33.201138, 126.292576], row: 27, surface: asphalt, slope: { reported: sloped, direction: down } }
  - { at: [33.200971, 126.292757] }
  - { at: [33.200992, 126.292908] }
  - { at: [33.200858, 126.293117] }
  - { at: [33.200759, 126.293102], row: 29, surface: concrete }
  - { at: [33.200549, 126.29298] }
  - { at: [33.200082, 126.292829] }
  - { at: [33.19994, 126.292894], row: 30, slope: { reported: sloped, direction: down } }
  - { at: [33.199705, 126.293114] }
  - { at: [33.199496, 126.293367] }
  - { at: [33.199264, 126.293415], row: 31 }
  - { at: [33.198902, 126.293466], row: 35, slope: { degrees: [5, 10], direction: up } }
  - { at: [33.198613, 126.293578] }
  - { at: [33.198577, 126.293636], row: 36, slope: { reported: sloped, direction: up, row: 47 } }
  - { at: [33.198439, 126.294045] }
  - { at: [33.198208, 126.294307], row: 38, slope: { reported: sloped, direction: up } }
  - { at: [33.197818, 126.294377], row: 39, slope: { degrees: [6, 10], direction: up } }
  - { at: [33.197501, 126.29448], row: 42, slope: { reported: sloped, direction: up } }
