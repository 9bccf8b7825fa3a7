source: survey-2020
file: 제주특별자치도_무장애여행정보_서귀포자연휴양림.csv
start: { en: Ticket office, ko: 매표소 }
end: { en: End of the second loop, ko: 2순환로 끝 }
coverage:
  en: This is the Hondiomong boardwalk only. The survey does not trace its bends or the shape of its first loop, so the real way is longer.
  ko: 혼디오몽 무장애 숲길만 담은 경로입니다. 길의 굽이와 1순환로의 모양은 기록되지 않아 실제 거리는 더 깁니다.
points:
  - { at: [33.311345, 126.458851], row: 2 }
  - { at: [33.310988, 126.458898], row: 3, surface: deck }
  - { at: [33.310344, 126.458497], row: 4, obstacles: [{ kind: narrow, widthCm: 110, note: { en: On the first loop., ko: 1순환로의 폭입니다. } }] }
  - { at: [33.310285, 126.458421], row: 5 }
  - { at: [33.310364, 126.45844], row: 6 }
  - { at: [33.310281, 126.457909], row: 7, obstacles: [{ kind: narrow, widthCm: 110 }] }
  - { at: [33.309925, 126.457962], row: 8 }
  - { at: [33.310371, 126.458385], row: 9 }
