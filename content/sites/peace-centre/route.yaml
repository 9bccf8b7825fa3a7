source: survey-early
file: 제주특별자치도_무장애여행정보_제주국제평화센터.csv
start: { en: Car park, ko: 주차장 }
end: { en: Main entrance, ko: 본관 입구 }
coverage:
  en: The route covers the way past the outdoor exhibits to the door, not the halls inside.
  ko: 야외 전시를 지나 본관 입구까지 가는 경로이며 실내 전시실은 포함하지 않습니다.
points:
  # The level ground and the open blocks are from Jeju Province's written survey report.
  - { at: [33.24451, 126.421539], row: 2, slope: { reported: level, untilRow: 3 }, obstacles: [{ kind: rough, note: { en: The car park is laid with blocks that have large holes., ko: 주차장 바닥이 구멍이 큰 블록입니다. } }] }
  - { at: [33.244898, 126.421568], row: 4 }
  - { at: [33.245123, 126.421579], row: 3 }
