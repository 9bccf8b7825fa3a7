source: survey-2020
file: 제주특별자치도_무장애여행정보_북촌마을해안길.csv
start: { en: Bukchon Port car park, ko: 북촌포구 주차장 }
end: { en: Haedong Port pavilion, ko: 해동포구 정자 }
points:
  - { at: [33.551218, 126.69361], row: 2 }
  - { at: [33.550983, 126.693698], row: 3 }
  - { at: [33.550816, 126.693294], row: 4, slope: { degrees: 9, direction: up, lengthM: 42 } }
  - { at: [33.549793, 126.692917], row: 5 }
  - { at: [33.549874, 126.692674], row: 6, slope: { degrees: [9, 12], direction: down, lengthM: 50 }, obstacles: [{ kind: crossSlope, degrees: 5 }] }
  - { at: [33.549967, 126.692491], row: 7 }
  - { at: [33.550177, 126.69052], row: 8 }
  - { at: [33.549778, 126.690095], row: 9 }
  - { at: [33.548504, 126.689621], row: 10 }
  - { at: [33.548337, 126.688837], row: 11 }
  - { at: [33.548584, 126.686781], row: 12, slope: { degrees: 5, direction: down, lengthM: 30 } }
  - { at: [33.548454, 126.686449], row: 13, slope: { degrees: 5, direction: up, lengthM: 20 } }
  - { at: [33.548348, 126.686249], row: 14, slope: { degrees: 8, direction: down, lengthM: 35 } }
  - { at: [33.548413, 126.685657], row: 15 }
  - { at: [33.54849, 126.685309], row: 20, slope: { degrees: 8, direction: up, lengthM: 16 } }
  - { at: [33.548401, 126.685219], row: 21 }
  - { at: [33.54844, 126.685159], row: 22, slope: { degrees: 9, direction: down, lengthM: 19 } }
  - { at: [33.548507, 126.685015], row: 23 }
  - { at: [33.548713, 126.684188], row: 24 }
