alt:
  en: A full moon shines through old pines onto a quiet stream.
  ko: 오래된 소나무 사이로 보름달이 고요한 냇물을 비춥니다.
light: night
cover:
  - { motif: stars, at: [600, 160] }
  - { motif: moon, at: [620, 290], size: 2 }
  - { motif: treeline, at: [600, 520], haze: 0.4 }
  - { area: water, outline: M0 540 L1200 540 L1200 800 0 800Z }
  - { motif: glitter, at: [620, 550], size: 1.3 }
  - { area: land, colour: forest, outline: M0 560 Q300 590 400 680 L300 800 0 800Z }
  - { motif: pine, at: [290, 690], size: 1.5, colour: forest, turn: 12 }
  - { area: land, colour: forest, outline: M1200 570 Q940 610 900 700 L960 800 1200 800Z }
  - { motif: tree, at: [1070, 660], size: 1.4, colour: pine }
  - { motif: reeds, at: [900, 810], size: 0.9 }
around:
  setting: open
  colour: leaf
  landmark: ancientTree
  motifs: [pine, tree, [reeds, straw], rocks, egret]
