source: survey-2020
file: 제주특별자치도_무장애여행정보_신도포구(돌고래소공원).csv
start: { en: Harbour car park, ko: 신도포구 주차장 }
end: { en: Stone seats, ko: 돌 의자 쉼터 }
points:
  - { at: [33.276119, 126.170891], row: 2 }
  - { at: [33.275678, 126.171484], row: 3, obstacles: [{ kind: steps, count: 2, avoidable: true, note: { en: The raised viewing walk is up two steps. Stay on the cycle and foot path beside it., ko: 바다 조망 보행로는 계단 2개 위에 있으므로 옆의 자전거·보행자 길로 이동합니다. } }] }
  - { at: [33.274245, 126.172177], row: 4 }
  - { at: [33.274016, 126.172050], row: 5, surface: grass, obstacles: [{ kind: rough, note: { en: Narrow flagstones set in grass. The grass is the easier way., ko: 좁은 판석과 잔디가 섞여 있어 잔디 쪽으로 가는 편이 좋습니다. } }] }
  - { at: [33.273589, 126.172027], row: 6 }
  - { at: [33.273600, 126.172374], row: 7, surface: flagstone }
  - { at: [33.272030, 126.173779], row: 8 }
