source: survey-2020
file: 제주특별자치도_무장애여행정보_세화항과세화오일장.csv
start: { en: Sehwa harbour, ko: 세화포구 공터 }
end: { en: Harbour-side market entrance, ko: 포구 쪽 시장 입구 앞 }
coverage:
  en: The route stops at the only entrance surveyed, which the surveyors do not recommend. It has a ramp of about 25%, and an unclear note that may mean some 30 steps. Other entrances and the aisles were not traced.
  ko: 조사된 유일한 입구 앞에서 끝나며, 이 입구는 추천 코스에서 빠져 있습니다. 약 25% 경사로가 있고, 계단 30여 개를 뜻할 수도 있는 불분명한 기록이 있습니다. 다른 입구와 시장 통로는 기록되지 않았습니다.
# Row 6 counts some 30 of a thing whose name is mistyped, perhaps stairs, so the route does not pass through it.
points:
  - { at: [33.528977, 126.857283], row: 2 }
  - { at: [33.527812, 126.856902], row: 4 }
  - { at: [33.526863, 126.856437], row: 5 }
  - { at: [33.526126, 126.857053], row: 6, slope: { degrees: 14 } }
