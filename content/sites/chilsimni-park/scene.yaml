alt:
  en: A distant waterfall in thick woods below snowy Hallasan, with a poem stone in front.
  ko: 눈 덮인 한라산 아래 울창한 숲 속 폭포가 멀리 보이고 앞에는 시비가 있습니다.
light: dawn
cover:
  - { motif: snowyHallasan, at: [600, 310], size: 0.9, colour: teal, haze: 0.3 }
  - { motif: treeline, at: [600, 330], haze: 0.3 }
  - { area: land, colour: pine, outline: M0 380 L1200 380 L1200 800 0 800Z }
  - { area: cliff, outline: M440 350 L820 350 820 590 440 590Z }
  - { area: water, colour: lagoon, outline: M400 570 L860 570 860 680 400 680Z }
  - { motif: waterfall, at: [630, 580], size: 0.6 }
  - { motif: bush, at: [200, 450], size: 1.1, row: { count: 4, width: 420 } }
  - { motif: bush, at: [1030, 450], size: 1.1, row: { count: 3, width: 360 } }
  - { motif: bush, at: [170, 620], size: 1.3, row: { count: 3, width: 400 }, colour: pine }
  - { motif: bush, at: [1060, 620], size: 1.3, row: { count: 3, width: 340 }, colour: pine }
  - { area: grass, colour: lime, outline: M0 640 Q600 630 1200 670 L1200 800 0 800Z }
  - { motif: poemStone, at: [370, 770], size: 0.8 }
  - { motif: family, at: [820, 780], size: 0.8 }
around:
  setting: open
  colour: grass
  landmark: poemStone
  motifs: [tree, [tree, pink], [poemStone, stone], bush]
