alt:
  en: A roe buck and a smaller deer stand in a meadow below a wooded cone.
  ko: 숲이 우거진 오름 아래 풀밭에 노루 두 마리가 서 있습니다.
light: dawn
cover:
  - { motif: sun, at: [600, 300], size: 1.6 }
  - { motif: oreum, at: [900, 520], size: 1.3, colour: pine, haze: 0.5 }
  - { motif: cedar, at: [180, 560], size: 0.6, row: { count: 5, width: 400 }, haze: 0.35 }
  - { area: grass, colour: lime, outline: M0 540 Q600 500 1200 560 L1200 800 0 800Z }
  - { motif: deer, at: [860, 690], size: 0.7, colour: straw, flip: true }
  - { motif: deer, at: [490, 750], size: 1.45 }
  - { motif: canola, at: [900, 850], size: 0.9, colour: white, row: { count: 3, width: 500 } }
  - { motif: fern, at: [160, 820], size: 1.1, colour: leaf }
around:
  setting: open
  colour: grass
  landmark: deer
  motifs: [deer, cedar, tree, [fern, leaf], [canola, white]]
