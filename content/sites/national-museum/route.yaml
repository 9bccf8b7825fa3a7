source: survey-2020
file: 제주특별자치도_무장애여행정보_제주국립박물관.csv
start: { en: Car park, ko: 주차장 }
end: { en: Car park, ko: 주차장 }
coverage:
  en: The gallery door comes after about 100 m. The rest is an optional garden circuit, which has all the measured slopes.
  ko: 약 100m 지점이 전시관 입구입니다. 그 뒤는 선택해서 도는 야외 산책로이며, 측정된 경사는 모두 이 구간에 있습니다.
points:
  - { at: [33.512694, 126.549083], row: 2 }
  - { at: [33.512968, 126.548662], row: 3 }
  - { at: [33.513256, 126.548715], row: 4, slope: { reported: sloped } }
  - { at: [33.513391, 126.548578], row: 5 }
  - { at: [33.513121, 126.54853], row: 8 }
  - { at: [33.512871, 126.548605], row: 9 }
  - { at: [33.513445, 126.548486], row: 10 }
  - { at: [33.513699, 126.548444], row: 11, slope: { degrees: 9, direction: down, lengthM: 35 } }
  - { at: [33.513981, 126.548545], row: 12 }
  - { at: [33.513974, 126.548936], row: 13, slope: { degrees: 4, direction: down, lengthM: 75 } }
  - { at: [33.513903, 126.549254], row: 14 }
  - { at: [33.514261, 126.549311], row: 15 }
  - { at: [33.514512, 126.548876], row: 16 }
  - { at: [33.514334, 126.54845], row: 17, slope: { degrees: 13, direction: up, lengthM: 61 }, obstacles: [{ kind: lip, heightCm: 3 }] }
  - { at: [33.513832, 126.54829], row: 18 }
  - { at: [33.512901, 126.548106], row: 19, slope: { degrees: 5, direction: up, lengthM: 54 } }
  - { at: [33.512519, 126.548062], row: 20 }
  - { at: [33.512411, 126.548597], row: 21, slope: { degrees: 10, direction: down, lengthM: 28 } }
  - { at: [33.512332, 126.548875], row: 22 }
  - { at: [33.512587, 126.548875], row: 23, obstacles: [{ kind: lip }] }
  - { at: [33.512466, 126.54907], row: 24 }
  - { at: [33.512568, 126.549233], row: 25 }
