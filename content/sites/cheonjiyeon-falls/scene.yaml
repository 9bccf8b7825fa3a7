alt:
  en: A broad waterfall drops between wooded cliffs into a deep green pool.
  ko: 숲이 우거진 절벽 사이로 넓은 폭포가 짙푸른 못에 떨어집니다.
light: glade
cover:
  - { motif: treeline, at: [600, 170], haze: 0.4 }
  - { area: cliff, outline: M0 150 L480 190 720 190 1200 150 1200 620 0 620Z }
  - { area: water, colour: teal, outline: M0 590 L1200 590 L1200 800 0 800Z }
  - { motif: waterfall, at: [600, 600], size: 1.1 }
  - { motif: bush, at: [190, 240], size: 1.4, row: { count: 3, width: 340 } }
  - { motif: bush, at: [1010, 240], size: 1.4, row: { count: 3, width: 340 } }
  - { motif: bush, at: [180, 460], size: 1.6, colour: pine }
  - { motif: bush, at: [1040, 480], size: 1.5, colour: pine }
  - { motif: rocks, at: [290, 790], size: 1.3 }
  - { motif: rocks, at: [960, 810], size: 1.2 }
  - { motif: mandarinDuck, at: [730, 730], size: 0.4, flip: true }
around:
  setting: forest
  colour: leaf
  landmark: cascade
  motifs: [tree, [tree, pine], fern, rocks]
