alt:
  en: A red steam train puffs through woods beside a lake.
  ko: 빨간 증기 기관차가 호숫가 숲을 달립니다.
light: morning
cover:
  - { motif: oreum, at: [900, 420], haze: 0.5 }
  - { motif: treeline, at: [600, 450], colour: leaf, haze: 0.3 }
  - { area: grass, colour: lime, outline: M0 500 L1200 500 L1200 800 0 800Z }
  - { motif: cedar, at: [1080, 560], size: 0.8, row: { count: 2, width: 160 } }
  - { motif: tree, at: [130, 520], size: 0.8 }
  - { area: flat, colour: bark, outline: M0 618 L1200 618 1200 634 0 634Z }
  - { motif: train, at: [640, 620], size: 1.2 }
  - { area: water, colour: lagoon, outline: M0 700 Q600 650 1200 710 L1200 800 0 800Z }
  - { motif: reeds, at: [260, 830], size: 0.9 }
  - { motif: lilyPads, at: [800, 750], size: 0.8 }
around:
  setting: open
  colour: grass
  landmark: train
  motifs: [tree, cedar, [canola, violet], pony]
