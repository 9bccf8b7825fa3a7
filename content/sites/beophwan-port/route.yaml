source: survey-2020
file: 제주특별자치도_무장애여행정보_법환포구.csv
start: { en: Diver statue square, ko: 잠녀상 공원 }
end: { en: Haenyeo diving experience area, ko: 해녀체험장 }
coverage:
  en: The route ends where the surveyors stop recommending it. Beyond are a 26 m descent of about 18% and a footway 85 cm wide.
  ko: 조사단이 추천한 구간까지만 안내합니다. 그 뒤로는 약 18% 내리막 26m와 폭 85cm 보행로가 나옵니다.
points:
  - { at: [33.236217, 126.515118], row: 4 }
  - { at: [33.235277, 126.514416], row: 5 }
  - { at: [33.234935, 126.513965], row: 6, slope: { degrees: 5, direction: up, lengthM: 25, endsHere: true } }
  - { at: [33.234737, 126.51378], row: 7 }
  # The descent starts 20 m from a waypoint that the file does not identify, so its place is approximate.
  - { at: [33.233988, 126.513631], row: 8, slope: { degrees: 6, direction: down, lengthM: 7 } }
  - { at: [33.233551, 126.512991], row: 9 }
