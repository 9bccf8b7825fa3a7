source: survey-2020
file: 제주특별자치도_무장애여행정보_해녀박물관.csv
start: { en: Car park, ko: 주차장 }
end: { en: Top of the car park slope, ko: 주차장 오르막 끝 }
coverage:
  en: The route goes to the main door and then round the outdoor displays. It does not cover the galleries.
  ko: 본관 입구를 거쳐 야외 전시를 도는 경로입니다. 실내 전시실은 포함하지 않습니다.
points:
  - { at: [33.523087, 126.862724], row: 2 }
  - { at: [33.523133, 126.862826], row: 3, slope: { degrees: 6, direction: up, lengthM: 58 } }
  - { at: [33.523318, 126.863376], row: 4, slope: { reported: sloped, direction: up } }
  - { at: [33.523429, 126.86339], row: 5 }
  - { at: [33.523172, 126.863656], row: 6 }
  - { at: [33.522814, 126.864241], row: 7 }
  - { at: [33.522225, 126.863979], row: 8 }
  - { at: [33.522051, 126.863594], row: 9 }
  - { at: [33.522008, 126.863309], row: 10 }
  - { at: [33.522246, 126.863056], row: 11, slope: { degrees: [4, 6], direction: up, lengthM: 80 } }
  - { at: [33.522719, 126.862902], row: 12 }
  - { at: [33.522846, 126.86283], row: 13 }
