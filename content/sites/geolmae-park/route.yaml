source: survey-2020
file: 제주특별자치도_무장애여행정보_걸매생태공원.csv
start: { en: Football ground car park A, ko: 걸매축구장 A주차장 }
end: { en: Birdwatching area, ko: 조류 관찰원 }
coverage:
  en: The way down is 191 m long but was recorded only at its ends, so it is drawn shorter. The surveyors recommend only the boardwalk at the bottom.
  ko: 내리막은 길이가 191m이지만 양 끝만 기록되어 지도에는 더 짧게 그려집니다. 조사에서 추천한 구간은 아래쪽 관찰 데크뿐입니다.
points:
  - { at: [33.250197, 126.554534], row: 3 }
  - { at: [33.250295, 126.555104], row: 4, slope: { degrees: 11, direction: down, untilRow: 5, row: 5 } }
  - { at: [33.250211, 126.555631], row: 5, surface: flagstone }
  - { at: [33.250194, 126.555802], row: 9 }
  - { at: [33.250940, 126.555867], row: 10, surface: deck, slope: { reported: sloped } }
  - { at: [33.250706, 126.556012], row: 11, obstacles: [{ kind: narrow, widthCm: 110 }] }
  - { at: [33.250659, 126.555875], row: 12 }
  - { at: [33.250286, 126.555941], row: 13, obstacles: [{ kind: narrow, widthCm: 107 }] }
  - { at: [33.250312, 126.556011], row: 14 }
  - { at: [33.249536, 126.555750], row: 15 }
