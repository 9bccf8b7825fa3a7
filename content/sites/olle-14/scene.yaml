alt:
  en: Tall palms in silhouette against a sunset, with Biyangdo out at sea.
  ko: 노을을 등진 키 큰 야자수들 너머 바다에 비양도가 떠 있습니다.
light: sunset
cover:
  - { motif: sun, at: [560, 440], size: 1.1 }
  - { motif: streaks, at: [620, 220] }
  - { motif: sea, at: [600, 560] }
  - { motif: biyangdo, at: [650, 562], size: 0.8, colour: plum, haze: 0.3 }
  - { motif: glitter, at: [560, 570], size: 0.9 }
  - { area: beach, colour: plum, outline: M0 700 Q400 690 700 750 T1200 740 L1200 860 0 860Z }
  - { motif: palm, at: [110, 760], size: 1.1, colour: forest, turn: -6 }
  - { motif: palm, at: [320, 780], size: 1.45, colour: forest, turn: -3 }
  - { motif: palm, at: [900, 800], size: 1.25, colour: forest, flip: true, turn: 5 }
  - { motif: palm, at: [1100, 800], size: 1.55, colour: forest, flip: true }
  - { motif: reeds, at: [420, 810], size: 0.7, colour: forest }
around:
  setting: open
  colour: sand
  landmark: ribbonPost
  motifs: [palm, [cottage, blue], stoneWall, pricklyPear, seaRocks]
