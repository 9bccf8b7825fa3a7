alt:
  en: Round camellia trees in red bloom rise behind a stone wall, with petals on the ground.
  ko: 돌담 너머 둥근 동백나무에 붉은 꽃이 가득하고 땅에도 꽃잎이 떨어져 있습니다.
light: winter
cover:
  - { motif: cloud, at: [950, 130], size: 0.7 }
  - { area: earth, colour: straw, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: camelliaTree, at: [190, 640], size: 1.3, colour: rose, haze: 0.15 }
  - { motif: camelliaTree, at: [1010, 640], size: 1.3, colour: rose, haze: 0.15 }
  - { motif: camelliaTree, at: [600, 690], size: 1.8 }
  - { motif: stoneWall, at: [600, 710], size: 0.9, row: { count: 6, width: 1400 } }
  - { motif: petals, at: [600, 770], size: 0.8, colour: red }
  - { motif: camellia, at: [400, 760], size: 0.42 }
  - { motif: camellia, at: [820, 765], size: 0.36, turn: 50 }
around:
  setting: open
  colour: grass
  landmark: camelliaTree
  motifs: [camelliaTree, stoneWall, [camelliaTree, rose], tangerineTree, [bush, pine], [canola, white]]
