source: survey-2020
file: 제주특별자치도_무장애여행정보_성김대건신부제주표착기념관.csv
start: { en: Rear car park, ko: 기념관 뒤 주차장 }
end: { en: Statue of St Kim Dae-geon, ko: 성 김대건 신부 동상 }
coverage:
  en: The route covers the grounds and passes the hall door. It leaves out the 11 steps up to the boat.
  ko: 기념관 입구를 지나 야외를 도는 경로입니다. 라파엘호로 오르는 계단 11개는 제외했습니다.
points:
  - { at: [33.32309, 126.167796], row: 3 }
  - { at: [33.323253, 126.16762], row: 4 }
  - { at: [33.322931, 126.167551], row: 5 }
  - { at: [33.322933, 126.167475], row: 6, slope: { degrees: 10, direction: up } }
  - { at: [33.322856, 126.167592], row: 7 }
  - { at: [33.322736, 126.167599], row: 8 }
  - { at: [33.322802, 126.167704], row: 9 }
  - { at: [33.322644, 126.167899], row: 10, obstacles: [{ kind: rough, note: { en: 'A stone path, by the steps to the boat.', ko: 라파엘호 계단 입구의 돌길입니다. } }] }
  - { at: [33.322608, 126.16804], row: 12, surface: gravel }
  - { at: [33.322438, 126.168007], row: 13, surface: brick }
  - { at: [33.322476, 126.167776], row: 14 }
  - { at: [33.322411, 126.167059], row: 15 }
