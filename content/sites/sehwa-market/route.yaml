source: survey-2020
file: 제주특별자치도_무장애여행정보_세화항과세화오일장.csv
start: { en: Sehwa harbour, ko: 세화포구 공터 }
end: { en: Market map board, ko: 오일시장 배치도 }
coverage:
  en: The only entrance surveyed has a steep ramp and is not on the recommended course. Other entrances and the aisles were not traced.
  ko: '조사된 입구는 한 곳뿐이며, 경사로가 가파르고 추천 코스에서 빠져 있습니다. 다른 입구와 시장 통로는 기록되지 않았습니다.'
points:
  - { at: [33.528977, 126.857283], row: 2 }
  - { at: [33.527812, 126.856902], row: 4 }
  - { at: [33.526863, 126.856437], row: 5 }
  - { at: [33.526126, 126.857053], row: 6, slope: { degrees: 14 } }
  - { at: [33.525878, 126.857934], row: 8 }
