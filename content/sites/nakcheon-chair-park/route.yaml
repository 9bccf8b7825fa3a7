source: survey-2020
file: 제주특별자치도_무장애여행정보_낙천의자공원.csv
start: { en: Main entrance, ko: 주출입구 }
end: { en: Main entrance, ko: 주출입구 }
coverage:
  en: The survey flags the main entrance and the café for steps, a slope or a poor surface, without saying which. It does not cover the viewing tower.
  ko: 주출입구와 카페에는 계단·경사·노면 관련 주의 표시가 있으나 자세한 내용은 기록되지 않았습니다. 전망대는 조사에 포함되지 않았습니다.
points:
  - { at: [33.327799, 126.225810], row: 2 }
  - { at: [33.327791, 126.226262], row: 3 }
  - { at: [33.327642, 126.226706], row: 4 }
  - { at: [33.328010, 126.226948], row: 5, slope: { reported: sloped, direction: down } }
  - { at: [33.328163, 126.227289], row: 6 }
  - { at: [33.327858, 126.227066], row: 7, surface: grass }
  - { at: [33.327444, 126.227396], row: 8 }
  - { at: [33.327849, 126.227056], row: 9, surface: brick }
  - { at: [33.327843, 126.226785], row: 10, slope: { reported: sloped, direction: up } }
  - { at: [33.327819, 126.225913], row: 11 }
