alt:
  en: Sunlight falls between tall straight cedars onto a reddish forest floor.
  ko: 곧게 뻗은 삼나무 사이로 햇살이 붉은 숲 바닥에 내려앉습니다.
light: glade
cover:
  - { motif: trunk, at: [600, 520], size: 0.55, row: { count: 19, width: 1200 }, haze: 0.75, colour: pine }
  - { area: land, colour: grass, haze: 0.35, outline: M0 500 L1200 500 L1200 800 0 800Z }
  - { motif: trunk, at: [260, 550], size: 0.8, row: { count: 5, width: 480 }, haze: 0.42 }
  - { motif: trunk, at: [940, 550], size: 0.8, row: { count: 5, width: 480 }, haze: 0.42 }
  - { area: grass, colour: leaf, outline: M0 570 Q600 540 1200 570 L1200 800 0 800Z }
  - { area: earth, colour: clay, outline: M585 500 L615 500 Q640 620 860 800 L340 800 Q560 620 585 500Z }
  - { motif: canopy, at: [600, 60], haze: 0.35 }
  - { motif: trunk, at: [420, 640], size: 1.15 }
  - { motif: trunk, at: [790, 650], size: 1.15 }
  - { motif: beams, at: [420, 0] }
  - { motif: visitor, at: [606, 610], size: 0.5, colour: yellow }
  - { motif: trunk, at: [260, 770], size: 1.8, colour: bark }
  - { motif: trunk, at: [950, 780], size: 1.8, colour: bark }
  - { motif: trunk, at: [60, 720], size: 1.5 }
  - { motif: trunk, at: [1140, 720], size: 1.5 }
  - { motif: canopy, at: [600, -30], size: 1.05, colour: pine }
  - { motif: fern, at: [330, 810], size: 1.1 }
  - { motif: fern, at: [880, 820], size: 1.1 }
  - { motif: fern, at: [90, 810], size: 1.1 }
around:
  setting: forest
  colour: leaf
  landmark: deer
  motifs: [trunk, fern, hydrangea]
