source: survey-early
file: 043-2.csv
start: { en: Accessible bays, ko: 장애인 주차구역 }
end: { en: Entrance ramp, ko: 입구 경사로 }
coverage:
  en: The route covers the approach only. Close by, the path from the main entrance down to car park 1 drops at about 18%.
  ko: 입구까지의 접근로만 표시합니다. 바로 옆, 정문에서 1번 주차장으로 내려가는 길은 약 18% 내리막입니다.
points:
  - { at: [33.444701, 126.548242], row: 5 }
  - { at: [33.444632, 126.548524] }
  - { at: [33.444771, 126.548632] }
  - { at: [33.444836, 126.548781] }
  - { at: [33.444739, 126.548898] }
  - { at: [33.444669, 126.54913], row: 6, slope: { reported: sloped } }
