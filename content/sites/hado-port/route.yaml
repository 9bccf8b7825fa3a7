source: survey-2020
file: 제주특별자치도_무장애여행정보_토끼섬과하도포구.csv
start: { en: Harbour pavilion, ko: 하도포구 정자 }
end: { en: Fishing co-operative store, ko: 하도 어촌계 공동창고 }
coverage:
  en: The survey marks only a few points, so the line between them is approximate, and it does not cross to Rabbit Island. It flags the pavilion at the start for steps, a slope or a poor surface, without saying which.
  ko: 조사 지점이 드물어 지점 사이의 선은 대략적인 것이며, 토끼섬으로는 건너가지 않습니다. 출발점인 정자에는 계단·경사·노면 관련 주의 표시가 있으나 자세한 내용은 기록되지 않았습니다.
points:
  - { at: [33.527577, 126.882686], row: 10 }
  - { at: [33.527181, 126.883364], row: 9 }
  - { at: [33.526680, 126.884642], row: 7 }
  - { at: [33.527719, 126.891467], row: 6 }
  - { at: [33.526569, 126.891865], row: 5 }
  - { at: [33.524382, 126.895199], row: 4 }
  - { at: [33.522894, 126.897662], row: 3 }
