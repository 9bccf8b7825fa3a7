source: survey-early
file: 제주특별자치도_무장애여행정보_제주해양동물박물관.csv
start: { en: Car park, ko: 주차장 }
end: { en: Museum entrance, ko: 박물관 입구 }
coverage:
  en: The route ends at the museum door. The optional outdoor walk is on earth, sand and gravel.
  ko: 박물관 입구까지의 경로입니다. 따로 도는 야외 산책로는 흙과 모래, 자갈이 섞인 길입니다.
points:
  - { at: [33.429933, 126.854988], row: 3 }
  - { at: [33.429514, 126.855187], row: 4 }
