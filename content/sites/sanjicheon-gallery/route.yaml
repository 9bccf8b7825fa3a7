source: survey-early
file: 제주특별자치도_무장애여행정보_산지천갤러리와산짓물공원.csv
start: { en: Sanjitmul car park, ko: 산짓물 공영주차장 }
end: { en: Sanjicheon viewing point, ko: 산지천 전망대 }
coverage:
  en: The route passes the gallery door and does not cover the rooms inside, where level 2 has a 2.5 m ramp of about 27%.
  ko: 갤러리 입구를 지나는 경로이며 실내는 포함하지 않습니다. 실내 2층에는 약 27% 경사로가 2.5m 있습니다.
points:
  - { at: [33.515799, 126.528752], row: 2 }
  - { at: [33.515447, 126.528452], row: 3, slope: { degrees: 5, direction: down, untilRow: 4 } }
  - { at: [33.515371, 126.52836], row: 4 }
  - { at: [33.515252, 126.528376], row: 5 }
  - { at: [33.515209, 126.5287], row: 6 }
  - { at: [33.515544, 126.528888], row: 7 }
  - { at: [33.516386, 126.529779], row: 8, slope: { degrees: [5, 6], direction: up, untilRow: 9, row: 9 } }
  - { at: [33.516594, 126.530052], row: 9 }
