source: survey-early
file: 제주특별자치도_무장애여행정보_제주국제평화센터.csv
start: { en: Car park, ko: 주차장 }
end: { en: Main entrance, ko: 본관 입구 }
coverage:
  en: The route covers the way past the outdoor exhibits to the door, not the halls inside.
  ko: 야외 전시를 지나 본관 입구까지 가는 경로이며 실내 전시실은 포함하지 않습니다.
points:
  - { at: [33.24451, 126.421539], row: 2 }
  - { at: [33.244898, 126.421568], row: 4 }
  - { at: [33.245123, 126.421579], row: 3 }
