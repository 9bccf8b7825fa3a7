source: survey-early
file: 020-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Rest plaza, ko: 새연교 휴게 광장 }
coverage:
  en: The route ends at the plaza, where stairs lead on to the trail round Saeseom.
  ko: 새섬 탐방로는 계단으로 이어지므로 경로는 휴게 광장에서 끝납니다.
points:
  - { at: [33.239645, 126.558376], row: 2 }
  - { at: [33.239578, 126.558377] }
  - { at: [33.239487, 126.558441] }
  - { at: [33.239368, 126.558418], row: 4 }
  - { at: [33.239314, 126.558446] }
  - { at: [33.239181, 126.558578] }
  - { at: [33.238991, 126.558663], row: 6 }
  - { at: [33.238828, 126.558772] }
  - { at: [33.238685, 126.558846], row: 10, slope: { degrees: 7, direction: up, untilRow: 13, row: 12 } }
  - { at: [33.238353, 126.559092], row: 12 }
  - { at: [33.237799, 126.559523], row: 13 }
  - { at: [33.23734, 126.559853], row: 15 }
  - { at: [33.237176, 126.559994], row: 16, surface: deck }
