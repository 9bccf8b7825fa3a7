alt:
  en: A line of wind turbines stands in the sea against a low sun.
  ko: 낮게 걸린 해를 배경으로 바다 위에 풍력발전기가 줄지어 서 있습니다.
light: sunrise
cover:
  - { motif: sun, at: [720, 520], size: 1.3 }
  - { motif: streaks, at: [900, 220] }
  - { motif: sea, at: [600, 570] }
  - { motif: glitter, at: [720, 572] }
  - { motif: turbine, at: [1090, 580], size: 0.35, colour: plum, haze: 0.5 }
  - { motif: turbine, at: [930, 590], size: 0.5, colour: plum, haze: 0.35 }
  - { motif: turbine, at: [700, 610], size: 0.7, colour: plum, haze: 0.15 }
  - { motif: turbine, at: [420, 700], size: 1.1, colour: plum }
  - { motif: lighthouse, at: [130, 600], size: 0.35 }
  - { area: reef, outline: M0 600 L220 600 300 660 520 690 600 760 540 820 0 820Z }
around:
  setting: open
  colour: grass
  landmark: lighthouse
  motifs: [turbine, rocks, reeds, springPool, seaRocks]
