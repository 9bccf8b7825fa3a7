source: survey-early
file: 034-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Exit by the ticket office, ko: 매표소 옆 출구 }
coverage:
  en: The survey covers the main loop, and not the stony side trail at its far end.
  ko: 주 탐방로만 조사되었으며, 안쪽의 돌길 오솔길은 조사되지 않았습니다.
points:
  - { at: [33.491487, 126.811133], row: 2 }
  - { at: [33.491247, 126.811184] }
  - { at: [33.491101, 126.81061], row: 6, slope: { degrees: 2 } }
  - { at: [33.490545, 126.810537] }
  - { at: [33.490288, 126.810397], row: 9, slope: { degrees: 5, direction: up } }
  - { at: [33.489718, 126.809867] }
  - { at: [33.488848, 126.808719], row: 10 }
  - { at: [33.488816, 126.8087], row: 11, surface: gravel }
  - { at: [33.48868, 126.808561], row: 12 }
  - { at: [33.488403, 126.808271] }
  - { at: [33.488271, 126.808303], row: 14 }
  - { at: [33.488167, 126.80832], row: 15, slope: { degrees: 15, direction: up } }
  - { at: [33.487944, 126.808311], row: 17, surface: mat }
  - { at: [33.487803, 126.808369], row: 18, slope: { degrees: 6, direction: down } }
  - { at: [33.487756, 126.808377], row: 19, slope: { degrees: 10, direction: down } }
  - { at: [33.487394, 126.80847], row: 20, surface: unknown, slope: { reported: sloped, direction: up } }
  - { at: [33.487367, 126.808475], row: 21, slope: { degrees: 11, direction: up }, obstacles: [{ kind: rough, note: { en: 'A stony, uneven stretch.', ko: 돌이 많아 바닥이 고르지 않습니다. } }] }
  - { at: [33.487178, 126.808445] }
  - { at: [33.487133, 126.808284], row: 23, surface: mat, slope: { degrees: 10, direction: up } }
  - { at: [33.487116, 126.807922] }
  - { at: [33.487004, 126.807812] }
  - { at: [33.486676, 126.807669] }
  - { at: [33.485995, 126.807314], row: 24, surface: unknown }
  - { at: [33.485452, 126.807152] }
  - { at: [33.48484, 126.806912], row: 25 }
  - { at: [33.484717, 126.806917], row: 26 }
  - { at: [33.484685, 126.807304], row: 29, surface: gravel }
  - { at: [33.484666, 126.807497] }
  # Row 30 holds three slopes: one here, a steeper one with a lip at 40 m, and a climb at 30 m, read as 30 m further.
  # The last two are placed on nearby points of the track.
  - { at: [33.484857, 126.807906], row: 30, slope: { degrees: 5, direction: down } }
  - { at: [33.484941, 126.808278], row: 30, slope: { degrees: 12, direction: down }, obstacles: [{ kind: lip }] }
  - { at: [33.484941, 126.808348], row: 31, surface: mat, slope: { reported: sloped, direction: up } }
  - { at: [33.485067, 126.808744], row: 33, surface: sand, slope: { reported: sloped, direction: up, row: 30 } }
  - { at: [33.485083, 126.808808], row: 34 }
  - { at: [33.485403, 126.808903] }
  - { at: [33.486291, 126.80885] }
  - { at: [33.486722, 126.8088], row: 35, surface: unknown }
  - { at: [33.487021, 126.808828], row: 36 }
  - { at: [33.487237, 126.808742], row: 38, slope: { degrees: 6, direction: down }, obstacles: [{ kind: rough, note: { en: 'A stony, uneven stretch.', ko: 돌이 많아 바닥이 고르지 않습니다. } }] }
  - { at: [33.487741, 126.808763] }
  - { at: [33.488164, 126.808929] }
  - { at: [33.488647, 126.808664], row: 39 }
  - { at: [33.488898, 126.808768] }
  - { at: [33.489746, 126.80986] }
  - { at: [33.490288, 126.810397], row: 9, slope: { degrees: 5, direction: down } }
  - { at: [33.490647, 126.810564] }
  - { at: [33.490967, 126.810612], row: 40, slope: { degrees: 2, row: 7 } }
