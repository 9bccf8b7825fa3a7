source: survey-early
file: 제주특별자치도_무장애여행정보_김만덕기념관과금산생태공원.csv
start: { en: Rear door, ko: 기념관 후문 }
end: { en: Pond, ko: 연못 }
coverage:
  en: The route covers the small park behind the hall, leaving out its information building, which has a 10 cm lip. The hall itself is entered at the front, by an 11 m ramp of 7–9%.
  ko: 기념관 뒤 작은 공원의 경로이며, 입구에 10cm 턱이 있는 홍보관은 제외했습니다. 기념관은 정문의 길이 11m, 기울기 7~9% 경사로로 들어갑니다.
points:
  - { at: [33.515795, 126.530475], row: 2, slope: { degrees: 7, lengthM: 4 } }
  - { at: [33.515741, 126.530631], row: 4, slope: { degrees: 8, direction: up, lengthM: 5 } }
  - { at: [33.515718, 126.530636], row: 5 }
  - { at: [33.515638, 126.53068], row: 7, surface: flagstone }
  - { at: [33.51587, 126.530986], row: 9 }
