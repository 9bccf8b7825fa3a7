source: survey-2020
file: 제주특별자치도_무장애여행정보_너븐숭이4.3기념관과북촌43길.csv
start: { en: Hall entrance, ko: 기념관 입구 }
end: { en: Memorial stone, ko: 위령비 }
coverage:
  en: The route ends at the memorial stone, because ten steps follow. The village walk to Haedong harbour is left out.
  ko: 위령비 다음에 계단 10개가 있어 경로는 여기서 끝납니다. 해동포구로 가는 마을길은 제외했습니다.
points:
  - { at: [33.54594, 126.688866], row: 2, obstacles: [{ kind: lip, heightCm: 2 }] }
  - { at: [33.545947, 126.68896], row: 3 }
  - { at: [33.546349, 126.689159], row: 4 }
