source: survey-early
file: 제주특별자치도_무장애여행정보_김만덕기념관과금산생태공원.csv
start: { en: Rear door, ko: 기념관 후문 }
end: { en: Pond, ko: 연못 }
coverage:
  en: The route covers the optional park behind the hall, where paths are uneven, and leaves out its stairs and an information building with a 10 cm lip. Enter the hall at the front, by an 11 m ramp of 7–9%; the rear door was shut when surveyed.
  ko: 바닥이 고르지 않은 기념관 뒤 공원의 경로이며, 계단과 10cm 턱이 있는 홍보관은 제외했습니다. 기념관은 정문의 7~9% 경사로 11m로 들어가며, 후문은 조사 당시 닫혀 있었습니다.
points:
  - { at: [33.515795, 126.530475], row: 2, slope: { degrees: 7, lengthM: 4 } }
  - { at: [33.515741, 126.530631], row: 4, slope: { degrees: 8, direction: up, lengthM: 5 } }
  - { at: [33.515718, 126.530636], row: 5 }
  # Row 6 is a side trip. Jeju Province's 2022 road view follows the path from row 5 to row 7.
  - { at: [33.515638, 126.53068], row: 7, surface: flagstone }
  - { at: [33.51587, 126.530986], row: 9 }
