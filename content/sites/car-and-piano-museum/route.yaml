source: survey-early
file: 제주특별자치도_무장애여행정보_세계자동차＆피아노박물관.csv
start: { en: Ticket office car park, ko: 매표소 주차장 }
end: { en: Camellia garden entrance, ko: 동백정원 입구 }
coverage:
  en: The route passes the museum door. It leaves out the viewpoint, which has seven steps, the deer enclosure and the forest trail.
  ko: 전시관 입구를 지나는 경로입니다. 계단 7개가 있는 전망대와 사슴 광장, 곶자왈 숲길은 제외했습니다.
points:
  - { at: [33.282521, 126.349644], row: 2 }
  - { at: [33.28279, 126.349669], row: 3 }
  - { at: [33.282891, 126.349971], row: 4, slope: { degrees: 10, direction: up, untilRow: 5 } }
  - { at: [33.283235, 126.349743], row: 5 }
  - { at: [33.283333, 126.349776], row: 6 }
  - { at: [33.283307, 126.350207], row: 7 }
