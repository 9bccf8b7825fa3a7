alt:
  en: A cone of red volcanic earth rises above ranks of cedars, with a roe deer in a clearing.
  ko: 삼나무 숲 위로 붉은 흙의 오름이 솟아 있고 빈터에 노루가 서 있습니다.
light: dawn
cover:
  - { motif: sun, at: [850, 190], size: 0.8 }
  - { motif: cloud, at: [290, 170], size: 0.8 }
  - { motif: oreum, at: [600, 540], size: 1.7, colour: clay }
  - { motif: treeline, at: [600, 490], haze: 0.3 }
  - { area: land, colour: pine, haze: 0.2, outline: M0 540 L1200 540 L1200 800 0 800Z }
  - { motif: cedar, at: [600, 630], size: 0.45, row: { count: 19, width: 1200 }, haze: 0.12 }
  - { area: grass, colour: lime, outline: M0 660 Q600 590 1200 660 L1200 800 0 800Z }
  - { motif: deer, at: [590, 740], size: 0.55 }
  - { motif: cedar, at: [170, 840], size: 1.15, row: { count: 3, width: 340 }, colour: forest }
  - { motif: cedar, at: [1030, 840], size: 1.15, row: { count: 3, width: 340 }, colour: forest }
around:
  setting: forest
  colour: moss
  landmark: deer
  motifs: [cedar, [trunk, clay], fern]
