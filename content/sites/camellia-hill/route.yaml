source: survey-early
file: 016-2.csv
start: { en: Small glasshouse fork, ko: 소온실 앞 갈림길 }
end: { en: Exit, ko: 출구 }
coverage:
  en: This is the second half of the circuit. The wheelchair way from the entrance to the small glasshouse was not measured, and the other path there has steps, a narrow point and an 18% descent.
  ko: 관람로의 후반부입니다. 입구에서 소온실까지 가는 휠체어 길은 측정되지 않았으며, 그 구간의 다른 길에는 계단과 좁은 곳, 약 18%의 내리막이 있습니다.
points:
  - { at: [33.290370, 126.369766], row: 44 }
  - { at: [33.290339, 126.369774], row: 45, slope: { degrees: [9, 10], direction: down } }
  - { at: [33.290350, 126.370023], row: 47 }
  - { at: [33.290346, 126.370462], row: 51 }
  - { at: [33.290416, 126.370606], row: 54 }
  - { at: [33.290338, 126.370674], row: 55 }
  - { at: [33.290108, 126.370855] }
  - { at: [33.290020, 126.370863], row: 56 }
  - { at: [33.289864, 126.370540], row: 58 }
  - { at: [33.289688, 126.370578], row: 62 }
  - { at: [33.289392, 126.370579], row: 65, obstacles: [{ kind: rough, note: { en: 'The left branch to the large glasshouse, drawn here, is uneven and not advised for wheelchairs. The way straight on was not fully surveyed.', ko: 지도에 그려진 왼쪽 대온실 방향은 바닥이 고르지 않아 휠체어에 권하지 않습니다. 직진하는 길은 일부가 조사되지 않았습니다. } }] }
  - { at: [33.289344, 126.370758], row: 66 }
  - { at: [33.289258, 126.371107] }
  - { at: [33.289167, 126.371164], row: 69 }
  - { at: [33.289038, 126.371155] }
  - { at: [33.288714, 126.370926], row: 77 }
  - { at: [33.288616, 126.370878], row: 79 }
  - { at: [33.288790, 126.370501], row: 81 }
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
