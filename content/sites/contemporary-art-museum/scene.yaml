alt:
  en: A red, yellow and blue sculpture balances on a lawn among trees.
  ko: 나무에 둘러싸인 잔디밭에 빨강, 노랑, 파랑 조각이 균형을 잡고 서 있습니다.
light: morning
cover:
  - { motif: cloud, at: [1050, 150], size: 0.7 }
  - { motif: treeline, at: [600, 560], colour: leaf, haze: 0.4 }
  - { area: flat, colour: slate, outline: M760 490 L1100 480 1100 610 760 610Z }
  - { area: flat, colour: basalt, outline: M920 440 L1200 440 1200 610 920 610Z }
  - { area: flat, colour: sky, outline: M790 530 L1160 530 1160 574 790 574Z }
  - { area: grass, colour: lime, outline: M0 600 L1200 600 L1200 800 0 800Z }
  - { motif: tree, at: [70, 630] }
  - { motif: sculpture, at: [580, 700], size: 1.15 }
  - { motif: visitor, at: [840, 750], size: 0.8, colour: blue }
around:
  setting: gallery
  colour: silver
  landmark: sculpture
  motifs: [abstractPainting, [abstractPainting, blue], [abstractPainting, yellow]]
