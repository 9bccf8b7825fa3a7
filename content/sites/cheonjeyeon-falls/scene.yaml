alt:
  en: A red arched bridge spans a wooded gorge above a waterfall and a deep blue pool.
  ko: 폭포와 짙푸른 못이 있는 숲 계곡 위로 붉은 아치형 선임교가 걸려 있습니다.
light: morning
cover:
  - { motif: cloud, at: [300, 110], size: 0.7 }
  - { motif: treeline, at: [600, 400], haze: 0.5 }
  - { motif: archBridge, at: [600, 400], size: 1.1 }
  - { area: cliff, colour: stone, outline: M0 440 L1200 440 1200 700 0 700Z }
  - { area: water, colour: blue, outline: M0 660 L1200 660 L1200 800 0 800Z }
  - { motif: waterfall, at: [600, 670], size: 0.6 }
  - { motif: bush, at: [100, 430], size: 1.6, row: { count: 2, width: 200 } }
  - { motif: bush, at: [1100, 430], size: 1.6, row: { count: 2, width: 200 } }
  - { motif: bush, at: [330, 490], size: 0.9 }
  - { motif: bush, at: [870, 490], size: 0.9 }
  - { motif: bush, at: [170, 660], size: 1.6, colour: pine }
  - { motif: bush, at: [1040, 670], size: 1.6, colour: pine }
  - { motif: rocks, at: [260, 820], size: 1.2 }
around:
  setting: forest
  colour: leaf
  landmark: cascade
  motifs: [[tree, pine], tree, fern, rocks]
