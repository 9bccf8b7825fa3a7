alt:
  en: Rows of purple lavender run towards a green volcanic cone.
  ko: 보랏빛 라벤더 이랑이 초록 오름을 향해 뻗어 있습니다.
light: spring
cover:
  - { motif: cloud, at: [300, 170] }
  - { motif: cloud, at: [960, 220], size: 0.7 }
  - { motif: oreum, at: [720, 390], size: 1.05, haze: 0.25 }
  - { motif: cedar, at: [200, 400], size: 0.25, row: { count: 10, width: 400 }, haze: 0.2 }
  - { motif: cropRows, at: [600, 390], colour: violet }
  - { motif: tree, at: [430, 410], size: 0.42 }
  - { motif: butterfly, at: [820, 520], size: 0.8, turn: 20 }
around:
  setting: open
  colour: grass
  landmark: tree
  motifs: [[canola, violet], [canola, white], tulips, cedar]
