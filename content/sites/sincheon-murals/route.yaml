source: survey-2020
file: 제주특별자치도_무장애여행정보_신천리벽화마을.csv
start: { en: Sincheon-ri community hall, ko: 신천리 복지회관 }
end: { en: White lighthouse, ko: 신천항 흰 등대 }
coverage:
  en: The route runs one way to the harbour. The surveyors came back through lanes with older murals, further north.
  ko: 포구까지 가는 편도 경로입니다. 조사단은 옛 벽화가 있는 북쪽 골목으로 돌아왔습니다.
points:
  - { at: [33.344256, 126.849724], row: 2 }
  - { at: [33.343386, 126.850252], row: 3, obstacles: [{ kind: narrow, widthCm: 110, note: { en: Cars are often parked on the footway., ko: 보행로에 차가 세워져 있을 때가 많습니다. } }] }
  - { at: [33.342327, 126.850777], row: 4 }
  - { at: [33.340872, 126.852126], row: 5 }
  - { at: [33.341256, 126.85264], row: 6 }
  - { at: [33.340863, 126.853065], row: 7 }
  - { at: [33.33981, 126.85483], row: 8 }
  # Rows 9 and 10 are a side trip that the surveyors do not recommend. Row 14 is on their way back.
  - { at: [33.339806, 126.855035], row: 14 }
  - { at: [33.340101, 126.856887], row: 11 }
  # The stated 81 m is kept, though the start and end rows are only 22 m apart.
  - { at: [33.340209, 126.857082], row: 12, slope: { degrees: 8, direction: up, lengthM: 81, endsHere: true } }
  - { at: [33.340919, 126.858209], row: 13 }
