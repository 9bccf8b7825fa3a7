source: survey-2020
file: 제주특별자치도_무장애여행정보_사려니숲길-무장애나눔길.csv
start: { en: Accessible parking bays, ko: 장애인 주차구역 }
end: { en: Rest stop near Haneulbogi, ko: 하늘보기 쉼팡 부근 쉼터 }
coverage:
  en: Only the barrier-free paths by the Bulgeun Oreum entrance are covered, not the long forest trail. From the fork, a second branch leads to the open-air stage. The survey flags a step, slope or poor surface at the fork and at the rest stop after the descent, without saying which.
  ko: 긴 숲길 전체가 아니라 붉은오름 입구의 무장애나눔길만 다룹니다. 갈림길에서 다른 쪽으로 가면 공연장이 나옵니다. 갈림길과 내리막 다음 쉼터에는 계단, 경사, 노면 중 무엇인지 밝히지 않은 주의 표시가 있습니다.
points:
  - { at: [33.395486, 126.684925], row: 2 }
  - { at: [33.395114, 126.684908], row: 3 }
  - { at: [33.395181, 126.684879], row: 5 }
  - { at: [33.395306, 126.684638], row: 6 }
  - { at: [33.395639, 126.684346], row: 7 }
  - { at: [33.395795, 126.684163], row: 8 }
  - { at: [33.39595, 126.684023], row: 9 }
  - { at: [33.396212, 126.684061], row: 10 }
  - { at: [33.396443, 126.683804], row: 11 }
  - { at: [33.395999, 126.683013], row: 12 }
  - { at: [33.395731, 126.682578], row: 13 }
  - { at: [33.395576, 126.682394], row: 14, slope: { reported: sloped, direction: down } }
  - { at: [33.395425, 126.682692], row: 15 }
  - { at: [33.395618, 126.682839], row: 16 }
