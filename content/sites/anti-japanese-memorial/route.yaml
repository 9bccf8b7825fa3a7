source: survey-early
file: 제주특별자치도_무장애여행정보_제주항일기념관.csv
start: { en: Main car park, ko: 기념관 주차장 }
end: { en: Memorial tower, ko: 애국선열 추모탑 }
coverage:
  en: The route passes the hall door and leaves out the March First monument, which has stairs. Leaving the park's main paths means crossing a 3 cm lip.
  ko: 기념관 입구를 지나는 경로이며, 계단이 있는 3·1 독립운동 기념탑은 제외했습니다. 공원의 큰길 밖으로 나갈 때는 3cm 턱을 넘어야 합니다.
points:
  # The lips are from Jeju Province's written survey report, which gives no exact place.
  - { at: [33.541031, 126.643322], row: 2, obstacles: [{ kind: lip, heightCm: 2, note: { en: Lips of 1–2 cm round the drains between here and the hall., ko: 여기서 기념관까지 배수구 주변에 1~2cm 턱이 있습니다. } }] }
  - { at: [33.541533, 126.643415], row: 3 }
  - { at: [33.541491, 126.642865], row: 4 }
  - { at: [33.541229, 126.642274], row: 5 }
  - { at: [33.540884, 126.641739], row: 6 }
  - { at: [33.54051, 126.641216], row: 7 }
  - { at: [33.540706, 126.641154], row: 8 }
  - { at: [33.540851, 126.640907], row: 9 }
