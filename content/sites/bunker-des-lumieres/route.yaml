source: survey-early
file: 제주특별자치도_무장애여행정보_빛의벙커.csv
start: { en: Bunker car park, ko: 빛의 벙커 주차장 }
end: { en: Bunker car park, ko: 빛의 벙커 주차장 }
coverage:
  en: The way through the bunker, from entrance to exit, is drawn as a straight line.
  ko: 벙커 입구에서 출구까지의 실내 구간은 직선으로 표시했습니다.
points:
  - { at: [33.440218, 126.899036], row: 4 }
  - { at: [33.439601, 126.898822], row: 5 }
  - { at: [33.439584, 126.899288], row: 6, surface: indoor }
  - { at: [33.440285, 126.899615], row: 7, surface: unknown }
  - { at: [33.439935, 126.899384], row: 8 }
  - { at: [33.439989, 126.89917], row: 9, slope: { reported: sloped, untilRow: 10 } }
  - { at: [33.439922, 126.899325], row: 10 }
  - { at: [33.440218, 126.899036], row: 11 }
