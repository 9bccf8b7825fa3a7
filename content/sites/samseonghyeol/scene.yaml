alt:
  en: Three hollows in a ring of stone posts, with old trees leaning in and a red gate behind.
  ko: 돌기둥에 둘러싸인 세 개의 구멍을 향해 고목들이 기울어 있고 뒤에 홍살문이 있습니다.
light: glade
cover:
  - { motif: tree, at: [600, 480], size: 0.9, row: { count: 6, width: 1200 }, haze: 0.7 }
  - { motif: treeline, at: [600, 460], colour: leaf, haze: 0.45 }
  - { area: grass, colour: leaf, outline: M0 470 L1200 470 L1200 800 0 800Z }
  - { motif: redGate, at: [600, 500], size: 0.95 }
  - { motif: threeHollows, at: [600, 640], size: 1.1 }
  - { motif: pine, at: [90, 700], size: 1.6, turn: 9 }
  - { motif: pine, at: [1110, 700], size: 1.6, flip: true, turn: -9 }
around:
  setting: forest
  colour: grass
  landmark: threeHollows
  motifs: [[ancientTree, pine], pine, hareubang, [fern, leaf]]
