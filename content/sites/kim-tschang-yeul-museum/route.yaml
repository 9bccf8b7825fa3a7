source: survey-2020
file: 제주특별자치도_무장애여행정보_제주도립김창열미술관.csv
start: { en: Car park 1, ko: 주차장 1 }
end: { en: End of the fountain ramp, ko: 물방울 분수 경사로 끝 }
coverage:
  en: The main door comes before the fountain ramp. Beyond the end, an outdoor ramp 120 cm wide descends from the roof at about 11% for 57 m.
  ko: 본관 입구는 분수 경사로보다 앞에 있습니다. 경로가 끝난 뒤에는 옥상에서 내려오는 폭 120cm, 약 11%의 야외 경사로가 57m 이어집니다.
points:
  - { at: [33.338358, 126.268888], row: 2, obstacles: [{ kind: rough, note: { en: Open paving blocks with grass in the holes., ko: 구멍이 뚫린 잔디 블록입니다. } }] }
  - { at: [33.338576, 126.269255], row: 3, obstacles: [{ kind: rough, note: { en: Open paving blocks with grass in the holes., ko: 구멍이 뚫린 잔디 블록입니다. } }, { kind: lip, heightCm: 2 }] }
  - { at: [33.338789, 126.269473], row: 8, surface: flagstone }
  - { at: [33.338726, 126.269366], row: 9, surface: unknown }
  - { at: [33.339118, 126.268971], row: 21 }
  - { at: [33.339117, 126.268647], row: 22, slope: { degrees: 8, untilRow: 23 } }
  - { at: [33.339011, 126.268718], row: 23 }
