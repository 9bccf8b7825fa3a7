source: survey-2020
file: 제주특별자치도_무장애여행정보_제주도립김창열미술관.csv
start: { en: Car park 1, ko: 주차장 1 }
end: { en: Main entrance, ko: 본관 입구 }
coverage:
  en: The route ends at the main door, and is drawn straight from the entrance sign. Beyond it are the fountain ramp, about 14% for 45 m, and the roof ramp, about 11% for 57 m.
  ko: 본관 입구까지의 경로이며, 입구 안내판부터는 직선으로 표시했습니다. 그 너머에는 약 14%의 분수 경사로 45m와 약 11%의 옥상 경사로 57m가 있습니다.
points:
  - { at: [33.338358, 126.268888], row: 2, obstacles: [{ kind: rough, note: { en: Open paving blocks with grass in the holes., ko: 구멍이 뚫린 잔디 블록입니다. } }] }
  - { at: [33.338576, 126.269255], row: 3, obstacles: [{ kind: rough, note: { en: Open paving blocks with grass in the holes., ko: 구멍이 뚫린 잔디 블록입니다. } }, { kind: lip, heightCm: 2 }] }
  - { at: [33.338789, 126.269473], row: 8, surface: flagstone }
  - { at: [33.338726, 126.269366], row: 9, surface: unknown }
  # Rows 9 and 21 follow each other on the survey's recommended course; rows 10–20 are the studio side trip.
  - { at: [33.339118, 126.268971], row: 21 }
