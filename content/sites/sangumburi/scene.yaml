alt:
  en: Silver grass shines in front of a wide, deep crater lined with trees.
  ko: 나무가 들어찬 넓고 깊은 분화구 앞에서 억새가 은빛으로 빛납니다.
light: golden
cover:
  - { motif: sun, at: [820, 150], size: 0.8 }
  - { motif: oreum, at: [200, 330], size: 0.8, colour: pine, haze: 0.55 }
  - { motif: oreum, at: [1020, 330], size: 0.7, colour: pine, haze: 0.6 }
  - { area: land, colour: moss, haze: 0.45, outline: M0 325 L1200 325 L1200 800 0 800Z }
  - { motif: crater, at: [600, 390], size: 0.92 }
  - { area: land, colour: ochre, outline: M0 620 Q600 700 1200 610 L1200 800 0 800Z }
  - { motif: silverGrass, at: [600, 830], size: 0.65, row: { count: 10, width: 1200 }, colour: cream }
  - { motif: silverGrass, at: [150, 890], size: 1.4, row: { count: 2, width: 240 } }
  - { motif: silverGrass, at: [1000, 900], size: 1.35, row: { count: 2, width: 240 } }
around:
  setting: open
  colour: straw
  landmark: deer
  motifs: [silverGrass, [silverGrass, cream], stoneWall, cedar]
