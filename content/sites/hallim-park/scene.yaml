alt:
  en: A peacock spreads its tail in an avenue of tall palms.
  ko: 키 큰 야자수 길에서 공작이 꼬리를 활짝 펼칩니다.
light: breeze
cover:
  - { motif: cloud, at: [600, 220], size: 0.8 }
  - { motif: treeline, at: [600, 560], colour: leaf, haze: 0.4 }
  - { area: grass, colour: lime, outline: M0 580 L1200 580 L1200 800 0 800Z }
  - { motif: palm, at: [480, 590], size: 0.7, haze: 0.3 }
  - { motif: palm, at: [720, 590], size: 0.7, haze: 0.3, flip: true }
  - { motif: palm, at: [370, 630], size: 1.05 }
  - { motif: palm, at: [830, 630], size: 1.05, flip: true }
  - { motif: palm, at: [210, 720], size: 1.45, colour: pine }
  - { motif: palm, at: [990, 720], size: 1.45, colour: pine, flip: true }
  - { motif: palm, at: [40, 680], size: 1.1 }
  - { motif: palm, at: [1160, 680], size: 1.1, flip: true }
  - { motif: peacock, at: [600, 760], size: 1.2 }
  - { motif: tulips, at: [150, 830], size: 0.9, colour: coral }
  - { motif: tulips, at: [1050, 830], size: 0.9, colour: coral }
around:
  setting: open
  colour: grass
  landmark: peacock
  motifs: [palm, [palm, pine], pricklyPear, tulips]
