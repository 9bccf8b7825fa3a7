source: survey-2020
file: 제주특별자치도_무장애여행정보_제주도립미술관.csv
start: { en: Accessible bays, ko: 장애인 주차구역 }
end: { en: Rear garden, ko: 뒤뜰 }
coverage:
  en: The museum door comes after about 100 m. The route goes on through the garden and stops short of stairs and a gravel path.
  ko: 약 100m 지점이 미술관 입구입니다. 이어서 야외를 돌다가 계단과 자갈길 앞에서 끝납니다.
points:
  - { at: [33.45257, 126.48847], row: 3 }
  - { at: [33.45259, 126.48847], row: 4, slope: { degrees: 10, direction: up, lengthM: 1 } }
  - { at: [33.45278, 126.48859], row: 5, slope: { degrees: 4, direction: up, lengthM: 40 } }
  - { at: [33.4527, 126.48901], row: 6, slope: { reported: sloped, direction: up } }
  - { at: [33.45269, 126.48943], row: 7 }
  - { at: [33.45307, 126.48903], row: 8 }
  - { at: [33.45292, 126.48979], row: 9 }
  - { at: [33.45286, 126.48998], row: 10, slope: { degrees: 7, lengthM: 44 } }
  - { at: [33.45267, 126.49039], row: 12 }
  - { at: [33.45251, 126.49077], row: 13, slope: { degrees: 4, direction: down, untilRow: 14 } }
  - { at: [33.45235, 126.491], row: 14 }
