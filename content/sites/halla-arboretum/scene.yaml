alt:
  en: Green bamboo stems rise in soft light, with a small bird among them.
  ko: 부드러운 빛 속에 푸른 대나무가 솟아 있고 그 사이에 작은 새가 있습니다.
light: glade
cover:
  - { motif: bamboo, at: [600, 800], size: 0.8, row: { count: 13, width: 1200 }, haze: 0.65 }
  - { area: land, colour: grass, haze: 0.2, outline: M0 700 Q600 660 1200 700 L1200 800 0 800Z }
  - { motif: bamboo, at: [600, 780], row: { count: 6, width: 1100 }, haze: 0.25 }
  - { motif: beams, at: [400, 0] }
  - { motif: bamboo, at: [290, 820], size: 1.6, colour: leaf, turn: -2 }
  - { motif: bamboo, at: [900, 820], size: 1.7, colour: pine, turn: 3 }
  - { motif: bamboo, at: [70, 820], size: 1.5, colour: pine }
  - { motif: rocks, at: [590, 810], size: 1.4, colour: slate }
  - { motif: songbird, at: [590, 672], size: 1.4 }
around:
  setting: forest
  colour: grass
  landmark: deer
  motifs: [bamboo, [tree, pink], [fern, leaf]]
