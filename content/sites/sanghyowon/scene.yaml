alt:
  en: Red, pink and yellow tulips in sweeping beds below Hallasan.
  ko: 한라산 아래 빨강, 분홍, 노랑 튤립 꽃밭이 펼쳐집니다.
light: morning
cover:
  - { motif: cloud, at: [260, 150], size: 0.7 }
  - { motif: hallasan, at: [620, 380], size: 1.05, haze: 0.4 }
  - { motif: treeline, at: [600, 410], haze: 0.15 }
  - { area: land, colour: lime, outline: M0 440 L1200 440 L1200 800 0 800Z }
  - { motif: pine, at: [860, 480], size: 0.55 }
  - { motif: pine, at: [960, 480], size: 0.48, flip: true }
  - { area: flowers, colour: pink, outline: M0 480 Q500 470 1200 560 L1200 800 0 800Z }
  - { area: land, colour: gold, outline: M0 620 Q600 540 1200 620 L1200 800 0 800Z }
  - { area: land, colour: leaf, outline: M0 700 Q600 650 1200 720 L1200 800 0 800Z }
  - { motif: tulips, at: [130, 840], size: 1.3, colour: white }
  - { motif: tulips, at: [1070, 840], size: 1.3, colour: white }
  - { motif: tulips, at: [820, 860], size: 1.5, colour: rose }
  - { motif: tulips, at: [420, 860], size: 1.9 }
around:
  setting: open
  colour: grass
  landmark: pine
  motifs: [tulips, [tulips, yellow], tree, hydrangea]
