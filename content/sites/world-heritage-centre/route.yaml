source: survey-early
file: 제주특별자치도_무장애여행정보_세계자연유산센터.csv
start: { en: Accessible bays, ko: 장애인 주차구역 }
end: { en: Exhibition entrance, ko: 전시실 입구 }
coverage:
  en: The survey covers the approach to the centre, not the Geomunoreum trail.
  ko: 센터까지의 접근로만 조사되었으며 거문오름 탐방로는 포함하지 않습니다.
points:
  - { at: [33.456986, 126.7137], row: 2 }
  - { at: [33.456923, 126.713742], row: 3, slope: { degrees: 5, untilRow: 4 } }
  - { at: [33.456877, 126.713724], row: 4, slope: { degrees: 5, direction: up, lengthM: 55, row: 5 } }
  - { at: [33.45669, 126.714175], row: 5 }
  - { at: [33.45658, 126.714315], row: 6 }
  - { at: [33.456708, 126.714445], row: 8 }
