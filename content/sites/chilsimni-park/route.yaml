source: survey-2020
file: 제주특별자치도_무장애여행정보_칠십리시공원.csv
start: { en: Car park, ko: 주차장 }
end: { en: Waterfall viewpoint, ko: 폭포 전망대 }
coverage:
  en: The surveyors recommend only the last part, from the gallery to the viewpoint. The deck, pond and lookout further east have steps.
  ko: 조사에서 추천한 구간은 갤러리에서 폭포 전망대까지입니다. 더 동쪽의 데크와 연못, 새섬 전망대에는 계단이 있습니다.
points:
  - { at: [33.247495, 126.553175], row: 2 }
  - { at: [33.246686, 126.553536], row: 3 }
  - { at: [33.246452, 126.553455], row: 4, surface: deck, slope: { degrees: 5, direction: up } }
  - { at: [33.246210, 126.553392], row: 5, surface: flagstone, slope: { degrees: 7, direction: down } }
  - { at: [33.246065, 126.553369], row: 6, slope: { degrees: 11, direction: up } }
  - { at: [33.245899, 126.553660], row: 7 }
  - { at: [33.245504, 126.554206], row: 8 }
  - { at: [33.245110, 126.554248], row: 9, surface: unknown }
  - { at: [33.244611, 126.555059], row: 10 }
  - { at: [33.244608, 126.555626], row: 11 }
  - { at: [33.244743, 126.556063], row: 12, surface: rubber }
  - { at: [33.245179, 126.556351], row: 13 }
