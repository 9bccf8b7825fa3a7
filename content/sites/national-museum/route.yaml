source: survey-2020
file: 제주특별자치도_무장애여행정보_제주국립박물관.csv
start: { en: Car park, ko: 주차장 }
end: { en: Gallery entrance, ko: 전시관 입구 }
coverage:
  en: The route ends at the gallery door. The optional garden circuit has descents of 16–18%, a 61 m climb of about 23% and a 3 cm lip.
  ko: 전시관 입구까지의 경로입니다. 따로 도는 야외 산책로에는 16~18% 내리막과 약 23% 오르막 61m, 3cm 턱이 있습니다.
points:
  - { at: [33.512694, 126.549083], row: 2 }
  - { at: [33.512968, 126.548662], row: 3 }
  - { at: [33.513256, 126.548715], row: 4, slope: { reported: sloped } }
  - { at: [33.513391, 126.548578], row: 5 }
