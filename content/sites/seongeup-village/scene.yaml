alt:
  en: A stone fortress gate with a tiled pavilion, guarded by two stone grandfathers.
  ko: 기와 누각을 얹은 성문을 돌하르방 두 기가 지키고 있습니다.
light: sunrise
cover:
  - { motif: sun, at: [880, 220], size: 0.8 }
  - { motif: streaks, at: [260, 200] }
  - { motif: tree, at: [110, 560], size: 1.1 }
  - { area: earth, colour: straw, outline: M0 630 L1200 630 L1200 800 0 800Z }
  - { motif: fortressGate, at: [600, 650], size: 1.2 }
  - { motif: hareubang, at: [330, 770], size: 0.6 }
  - { motif: hareubang, at: [870, 770], size: 0.6 }
  - { motif: canola, at: [90, 830], size: 1.1 }
  - { motif: canola, at: [1110, 830], size: 1.1 }
around:
  setting: open
  colour: grass
  landmark: fortressGate
  motifs: [thatchedHouse, ancientTree, stoneWall, canola]
