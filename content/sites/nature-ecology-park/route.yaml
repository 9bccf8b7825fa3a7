source: survey-early
file: 제주특별자치도_무장애여행정보_제주자연생태공원.csv
start: { en: Car park, ko: 주차장 }
end: { en: Car park, ko: 주차장 }
coverage:
  en: The side trip across the buckwheat field is left out.
  ko: 메밀밭을 지나 교육장까지 다녀오는 길은 뺐습니다.
points:
  # Rows count as in a spreadsheet: row 5 has a line break inside a cell.
  - { at: [33.440364, 126.823676], row: 2 }
  - { at: [33.440162, 126.823619], row: 3, surface: concrete }
  - { at: [33.439729, 126.823609], row: 4 }
  - { at: [33.439686, 126.823777], row: 5, surface: flagstone }
  - { at: [33.439515, 126.823852], row: 6, surface: unknown }
  - { at: [33.439407, 126.823939], row: 7 }
  - { at: [33.438979, 126.823995], row: 8 }
  - { at: [33.438461, 126.823768], row: 9, slope: { degrees: 10 } }
  - { at: [33.438445, 126.823610], row: 10 }
  - { at: [33.438478, 126.823198], row: 11, slope: { degrees: 9 } }
  - { at: [33.438565, 126.822664], row: 12 }
  - { at: [33.438771, 126.822748], row: 13 }
  - { at: [33.438645, 126.822290], row: 14 }
  - { at: [33.439292, 126.822499], row: 18, slope: { degrees: 10, direction: down, untilRow: 19 } }
  - { at: [33.439403, 126.823197], row: 19, surface: mat }
  - { at: [33.439604, 126.823312], row: 20 }
  - { at: [33.439890, 126.823216], row: 21, surface: unknown }
  - { at: [33.439701, 126.823683], row: 22 }
  - { at: [33.439874, 126.823619], row: 23 }
  - { at: [33.440246, 126.823686], row: 24 }
