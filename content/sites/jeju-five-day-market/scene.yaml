alt:
  en: A smiling grandmother sits among baskets of produce under a big parasol.
  ko: 큰 파라솔 아래 채소 바구니 사이에 할머니가 웃으며 앉아 있습니다.
light: breeze
cover:
  - { motif: bunting, at: [600, 60] }
  - { motif: stall, at: [130, 580], size: 0.7, colour: blue, haze: 0.25 }
  - { motif: stall, at: [1070, 580], size: 0.7, haze: 0.25 }
  - { area: earth, colour: sand, outline: M0 570 L1200 570 L1200 800 0 800Z }
  - { motif: parasol, at: [640, 680], size: 1.8, colour: orange }
  - { motif: vendor, at: [570, 690], size: 1.35 }
  - { motif: basket, at: [310, 740], size: 0.95, colour: lime }
  - { motif: basket, at: [890, 740], size: 0.95, colour: red }
  - { motif: basket, at: [480, 830], size: 0.85, colour: violet }
  - { motif: basket, at: [730, 830], size: 0.85, colour: yellow }
around:
  setting: market
  colour: leaf
  landmark: vendor
  motifs: [[stall, gold], stall, [parasol, orange], [basket, red], [basket, lime]]
