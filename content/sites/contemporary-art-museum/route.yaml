source: survey-2020
file: 제주특별자치도_무장애여행정보_제주현대미술관.csv
start: { en: Accessible bays, ko: 장애인 주차구역 }
end: { en: Main building, ko: 본관 }
coverage:
  en: The route ends at the main building. The grounds beyond have gravel, a slope of up to 21% and 20 steps.
  ko: 본관까지의 경로입니다. 그 너머 야외 구간에는 자갈길과 최대 21% 경사, 계단 20개가 있습니다.
points:
  - { at: [33.33827, 126.265715], row: 2, obstacles: [{ kind: rough, note: { en: Open paving blocks with grass in the holes., ko: 구멍이 뚫린 잔디 블록입니다. } }] }
  - { at: [33.33829, 126.265603], row: 6 }
  - { at: [33.338317, 126.265495], row: 7 }
  - { at: [33.339124, 126.265858], row: 8 }
  - { at: [33.339651, 126.266096], row: 9, surface: brick, obstacles: [{ kind: rough, note: { en: Pitted paving shakes a wheelchair., ko: 보도블록이 패여 휠체어가 흔들립니다. } }] }
  - { at: [33.339608, 126.265841], row: 10, slope: { degrees: 5, direction: up, lengthM: 34, endsHere: true }, obstacles: [{ kind: lip, heightCm: 2 }] }
