source: survey-2020
file: 제주특별자치도_무장애여행정보_서귀포매일올레시장.csv
start: { en: Cars-only public car park, ko: 승용차 전용 공영주차장 }
end: { en: Gate 7, ko: 7번 출입구 }
coverage:
  en: 'The route follows the main aisle and turns for Gate 7. The branches to Gates 1, 2 and 3 are left out.'
  ko: 중앙 통로를 지나 7번 출입구로 가는 경로입니다. 1·2·3번 출입구로 가는 갈래는 포함되지 않습니다.
points:
  - { at: [33.249917, 126.563433], row: 4 }
  - { at: [33.249935, 126.563636], row: 9, obstacles: [{ kind: traffic, note: { en: 'Vehicles are kept out only from 10:00 to 20:00.', ko: 차량은 10시부터 20시까지만 통제됩니다. } }] }
  - { at: [33.249590, 126.563873], row: 10 }
  - { at: [33.248718, 126.564005], row: 11 }
  - { at: [33.248795, 126.564207], row: 13 }
  - { at: [33.248956, 126.565239], row: 14 }
  - { at: [33.249071, 126.565664], row: 15, slope: { degrees: 5, direction: down, lengthM: 57, endsHere: true } }
