alt:
  en: A huge old nutmeg yew spreads its branches over ferns and red earth.
  ko: 거대한 비자나무 고목이 고사리와 붉은 흙 위로 가지를 펼칩니다.
light: glade
cover:
  - { motif: tree, at: [600, 600], size: 1.2, row: { count: 7, width: 1200 }, haze: 0.68 }
  - { motif: treeline, at: [600, 600], haze: 0.4, colour: leaf }
  - { area: grass, colour: leaf, outline: M0 630 L1200 630 L1200 800 0 800Z }
  - { area: earth, colour: clay, outline: M0 750 Q600 670 1200 740 L1200 800 0 800Z }
  - { motif: ancientTree, at: [600, 720], size: 1.12 }
  - { motif: visitor, at: [830, 750], size: 0.6 }
  - { motif: fern, at: [280, 810], size: 1.1 }
  - { motif: fern, at: [1020, 820], size: 1.1 }
  - { motif: fern, at: [70, 790], size: 0.9 }
around:
  setting: forest
  colour: moss
  landmark: ancientTree
  motifs: [tree, [ancientTree, pine], fern]
