alt:
  en: A sheer-sided island seen between pine trees from a cliff top.
  ko: 절벽 위 소나무 사이로 깎아지른 섬이 보입니다.
light: morning
cover:
  - { motif: cloudBank, at: [640, 400], size: 0.9 }
  - { motif: sea, at: [600, 400] }
  - { motif: cliffIslet, at: [640, 470], size: 1.25, haze: 0.1, reflected: true }
  - { motif: sailboat, at: [880, 580], size: 0.28 }
  - { area: cliff, outline: M0 560 L380 620 470 700 490 800 0 800Z }
  - { area: grass, colour: leaf, outline: M0 540 Q260 550 410 630 Q200 680 0 670Z }
  - { motif: pine, at: [250, 630], size: 1.45 }
  - { motif: pine, at: [1090, 850], size: 1.7, flip: true }
  - { motif: bush, at: [820, 860], size: 1.3, row: { count: 3, width: 500 } }
around:
  setting: open
  colour: leaf
  landmark: ribbonPost
  motifs: [pine, [tree, pine], bush, fern]
