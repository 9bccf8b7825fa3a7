source: survey-early
file: 제주특별자치도_무장애여행정보_제주해양동물박물관.csv
start: { en: Car park, ko: 주차장 }
end: { en: End of the outdoor walk, ko: 야외 산책로 반환점 }
coverage:
  en: The museum door comes after about 50 m. The rest is an optional outdoor walk on sand and earth.
  ko: 약 50m 지점이 박물관 입구입니다. 그 뒤는 선택해서 걷는 모랫길과 흙길입니다.
points:
  - { at: [33.429933, 126.854988], row: 3 }
  - { at: [33.429514, 126.855187], row: 4 }
  - { at: [33.42957, 126.855535], row: 5, surface: sand }
  - { at: [33.42959, 126.855575], row: 6, surface: earth }
  - { at: [33.430223, 126.856001], row: 7 }
