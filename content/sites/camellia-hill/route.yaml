source: survey-early
file: 016-2.csv
start: { en: Hubangnamu café, ko: 후박나무카페 }
end: { en: Exit, ko: 출구 }
coverage:
  en: Only the last part of the wheelchair way was surveyed without gaps. To reach it, keep left at the first fork, head for the small glasshouse (an 18% descent), then go straight on at the pond and at the large glasshouse fork. The other branches have steps, a narrow point or uneven ground.
  ko: 휠체어 길은 마지막 구간만 끊김 없이 조사되었습니다. 첫 갈림길에서 왼쪽으로 가 소온실(약 18% 내리막)을 지난 뒤, 연못과 대온실 갈림길에서 직진하면 이 구간에 닿습니다. 다른 갈래에는 계단이나 좁은 곳, 고르지 않은 바닥이 있습니다.
points:
  - { at: [33.289145, 126.370591], row: 85 }
  - { at: [33.288891, 126.370517] }
  - { at: [33.288878, 126.370401], row: 87, slope: { degrees: 10, direction: up } }
  - { at: [33.289152, 126.370230] }
  - { at: [33.289390, 126.370027], row: 89, slope: { degrees: 10, direction: up } }
  - { at: [33.289653, 126.369791], row: 90, slope: { degrees: 10, direction: up } }
  - { at: [33.289630, 126.369759], row: 92 }
  - { at: [33.289314, 126.369710] }
  - { at: [33.289097, 126.369567], row: 93 }
  - { at: [33.288725, 126.369602], row: 94 }
  - { at: [33.288556, 126.369687], row: 95 }
  - { at: [33.288579, 126.369571], row: 98 }
  - { at: [33.288498, 126.369460] }
  - { at: [33.288502, 126.369306] }
  - { at: [33.288702, 126.368916], row: 100 }
  - { at: [33.288933, 126.369292] }
  - { at: [33.289326, 126.369487], row: 102 }
  - { at: [33.289616, 126.369554], row: 104 }
  - { at: [33.289719, 126.369527], row: 105, surface: mat }
  - { at: [33.289643, 126.369179] }
  - { at: [33.289751, 126.368830], row: 107, surface: brick }
  - { at: [33.289767, 126.368514], row: 109, slope: { reported: sloped, direction: up } }
  - { at: [33.289832, 126.368405], row: 111 }
  - { at: [33.289884, 126.368185], row: 113 }
