source: survey-2021
file: 제주특별자치도_이중섭거리_무장애여행위치정보.csv
start: { en: Art museum car park, ko: 이중섭미술관 전용 주차장 }
end: { en: Top of the climb, ko: 오르막 끝 반환점 }
coverage:
  en: The survey covers the southern part of the street. The side path to the art museum, which climbs at up to about 9%, is left out.
  ko: 거리의 남쪽 구간만 조사되었습니다. 최대 약 9% 오르막인 미술관 진입로는 경로에서 뺐습니다.
points:
  - { at: [33.245226, 126.564828], row: 2 }
  - { at: [33.24512, 126.564901], row: 3, slope: { degrees: [5, 6], direction: down, lengthM: 3 } }
  - { at: [33.245082, 126.564947], row: 4, surface: brick }
  - { at: [33.244758, 126.564118], row: 5, surface: unknown }
  - { at: [33.245026, 126.563424], row: 6, slope: { degrees: 10, direction: up, lengthM: 10 } }
  - { at: [33.245044, 126.563341], row: 7 }
  - { at: [33.245283, 126.563403], row: 8 }
  - { at: [33.245368, 126.563689], row: 9 }
  # Jeju Province's written report gives this reading for the climb to the museum, whose entrance is row 11.
  - { at: [33.245467, 126.564255], row: 10, slope: { degrees: [9, 10], direction: up, untilRow: 11 } }
  - { at: [33.245613, 126.564204], row: 11 }
  - { at: [33.245686, 126.564215], row: 16, slope: { degrees: [9, 10], direction: up, untilRow: 17 } }
  - { at: [33.246629, 126.564169], row: 17 }
