source: survey-early
file: 007-2.csv
start: { en: Path entrance by the kayak centre, ko: 카약 체험장 앞 관람로 입구 }
end: { en: Wind turbine, ko: 풍력발전기 앞 }
coverage:
  en: 'The path starts about 200 m west of the car park. The route ends at the turbine, where a 10 cm step and then 17 stairs block the way.'
  ko: 관람로는 주차장에서 서쪽으로 약 200m 떨어진 곳에서 시작합니다. 10cm 단차와 계단 17개가 이어지는 풍력발전기 앞에서 끝납니다.
points:
  - { at: [33.342844, 126.172115], row: 5 }
  - { at: [33.343161, 126.171885], row: 7, surface: concrete }
  - { at: [33.343441, 126.171553] }
  - { at: [33.343578, 126.171207] }
  - { at: [33.343651, 126.170966] }
  - { at: [33.343653, 126.170664], row: 8 }
  - { at: [33.343803, 126.170362] }
  - { at: [33.343939, 126.169937] }
  - { at: [33.343994, 126.169677] }
  - { at: [33.344134, 126.169468], row: 10 }
  - { at: [33.344186, 126.169448], row: 11 }
  - { at: [33.344589, 126.169364] }
  - { at: [33.344968, 126.169455] }
  - { at: [33.345150, 126.169495] }
  - { at: [33.345244, 126.169475], row: 12, slope: { degrees: 10, direction: up } }
  - { at: [33.345363, 126.169547] }
  - { at: [33.345540, 126.169712], row: 14, obstacles: [{ kind: rough }] }
  - { at: [33.345546, 126.170141] }
  - { at: [33.345614, 126.170611] }
  - { at: [33.345764, 126.170997] }
  - { at: [33.345726, 126.171080], row: 19, obstacles: [{ kind: rough, row: 18 }, { kind: lip, heightCm: 10, note: { en: A step where the paving ends. Turn back here., ko: 포장이 끝나는 곳에 단차가 있어 여기서 돌아갑니다. } }] }
