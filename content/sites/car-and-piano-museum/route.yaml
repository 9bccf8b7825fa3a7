source: survey-early
file: 제주특별자치도_무장애여행정보_세계자동차＆피아노박물관.csv
start: { en: Ticket office car park, ko: 매표소 주차장 }
end: { en: Museum entrance, ko: 전시관 입구 }
coverage:
  en: The route ends at the museum door; the accessible bays are at the top of the slope. It leaves out the camellia garden with its 10 cm lip, the viewpoint with its seven steps, the deer enclosure and the forest trail.
  ko: 전시관 입구까지의 경로이며, 장애인 주차구역은 오르막 위에 있습니다. 10cm 턱이 있는 동백정원과 계단 7개가 있는 전망대, 사슴 광장, 곶자왈 숲길은 제외했습니다.
points:
  - { at: [33.282521, 126.349644], row: 2 }
  # The lip is from Jeju Province's written survey report.
  - { at: [33.28279, 126.349669], row: 3, obstacles: [{ kind: lip, heightCm: 10, note: { en: At the way into the ticket office., ko: 매표소로 들어가는 곳의 턱입니다. } }] }
  - { at: [33.282891, 126.349971], row: 4, slope: { degrees: 10, direction: up, untilRow: 5 } }
  - { at: [33.283235, 126.349743], row: 5 }
  - { at: [33.283333, 126.349776], row: 6 }
