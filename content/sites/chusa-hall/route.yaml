source: survey-2020
file: 제주특별자치도_무장애여행정보_제주추사관.csv
start: { en: Car park, ko: 주차장 }
end: { en: House of exile, ko: 추사 적거지 }
coverage:
  en: The route passes the rear entrance, where the lift to the galleries is. It does not cover the galleries.
  ko: 전시관 승강기가 있는 후문을 지나는 경로입니다. 실내 전시실은 포함하지 않습니다.
points:
  - { at: [33.250359, 126.278922], row: 2, obstacles: [{ kind: traffic, note: { en: The way to visitor information follows the road for 28 m., ko: 관람 안내소까지 차도 28m를 지납니다. } }] }
  - { at: [33.25039, 126.278851], row: 3, obstacles: [{ kind: lip, heightCm: 2, note: { en: It can pitch a wheelchair forward., ko: 휠체어가 앞으로 쏠릴 수 있습니다. } }] }
  - { at: [33.249726, 126.278429], row: 4, obstacles: [{ kind: traffic, note: { en: You have to go round by the road here., ko: 차도로 돌아가야 합니다. } }] }
  - { at: [33.250192, 126.278445], row: 5 }
  - { at: [33.250088, 126.278189], row: 6 }
  - { at: [33.250249, 126.278352], row: 7 }
  - { at: [33.250346, 126.278243], row: 8, surface: mat }
