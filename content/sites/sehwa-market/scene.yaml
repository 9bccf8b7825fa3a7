alt:
  en: A bunch of carrots and baskets of produce under a blue awning beside the sea.
  ko: 바다 옆 파란 차양 아래 당근 한 다발과 채소 바구니가 놓여 있습니다.
light: morning
cover:
  - { motif: sea, at: [600, 400] }
  - { motif: cloud, at: [900, 340], size: 0.6 }
  - { motif: lighthouse, at: [290, 430], size: 0.4, colour: red }
  - { area: reef, outline: M0 430 L340 426 350 446 0 456Z }
  - { motif: awning, at: [240, 20], size: 1.5, colour: blue }
  - { motif: awning, at: [960, 20], size: 1.5, colour: blue }
  - { area: flat, colour: navy, outline: M0 0 L1200 0 1200 24 0 24Z }
  - { area: land, colour: cream, outline: M0 640 L1200 640 L1200 800 0 800Z }
  - { motif: basket, at: [290, 730], colour: lime }
  - { motif: basket, at: [910, 730], colour: violet }
  - { motif: crate, at: [40, 740], size: 0.9, colour: red }
  - { motif: crate, at: [1160, 740], size: 0.9 }
  - { motif: carrots, at: [600, 750], size: 1.75 }
around:
  setting: market
  colour: blue
  landmark: [stall, blue]
  motifs: [[stall, lagoon], carrots, [basket, lime], crate]
