source: survey-early
file: 032-2.csv
start: { en: Main station, ko: 메인역 }
end: { en: European garden, ko: 유럽식 정원 }
coverage:
  en: This is the footpath between the main station and the last stop, which the surveyors walked on their way back. The train ride and the other stops are left out; the lakeside walk has steps.
  ko: 메인역과 마지막 정차역을 잇는 산책로로, 조사는 돌아오는 방향으로 이루어졌습니다. 기차 구간과 다른 역은 뺐으며, 호숫가 산책로에는 계단이 있습니다.
points:
  - { at: [33.446845, 126.667586], row: 81 }
  # Row 76 gives the surface of this footpath.
  - { at: [33.446479, 126.667533], row: 80, surface: deck }
  - { at: [33.446428, 126.667654] }
  - { at: [33.446028, 126.668151], row: 79, slope: { degrees: 4, direction: up, lengthM: 50, endsHere: true } }
  - { at: [33.445680, 126.668737] }
  - { at: [33.445611, 126.669088] }
  - { at: [33.444956, 126.669624] }
  - { at: [33.444551, 126.670045] }
  - { at: [33.444458, 126.670225], row: 77 }
  - { at: [33.444303, 126.670829] }
  - { at: [33.444357, 126.671055] }
  - { at: [33.444324, 126.671626] }
  - { at: [33.444171, 126.672288] }
  - { at: [33.444002, 126.672402], row: 75, surface: unknown }
  - { at: [33.443986, 126.672834], row: 58 }
  - { at: [33.444044, 126.672930], row: 59, slope: { degrees: 12, direction: up, lengthM: 30 } }
  - { at: [33.444102, 126.673230], row: 61, slope: { degrees: 11, direction: down, lengthM: 30 } }
  - { at: [33.444029, 126.673434], row: 73 }
  - { at: [33.444044, 126.673617], row: 62, surface: flagstone }
  - { at: [33.444077, 126.673620], row: 63 }
