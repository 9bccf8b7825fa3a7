alt:
  en: Crates of tangerines and hanging silver hairtail under a striped awning and bright lamps.
  ko: 줄무늬 차양과 밝은 전등 아래 감귤 상자와 은갈치가 진열되어 있습니다.
light: indoors
backdrop: [wine, bark]
cover:
  - { motif: hairtail, at: [420, 220], size: 1.05 }
  - { motif: hairtail, at: [90, 220] }
  - { motif: lamp, at: [640, 280], size: 0.9, colour: gold }
  - { motif: lamp, at: [1080, 280], size: 0.9, colour: gold }
  - { motif: vendor, at: [810, 590], size: 1.3, colour: teal }
  - { motif: awning, at: [240, 20], size: 1.5 }
  - { motif: awning, at: [960, 20], size: 1.5 }
  - { area: flat, colour: red, outline: M0 0 L1200 0 1200 24 0 24Z }
  - { area: land, colour: wood, outline: M0 600 L1200 600 L1200 800 0 800Z }
  - { motif: crate, at: [120, 680], colour: lime }
  - { motif: crate, at: [600, 680], colour: yellow }
  - { motif: crate, at: [1080, 680], colour: red }
  - { motif: crate, at: [370, 820], size: 1.4 }
  - { motif: crate, at: [830, 840], size: 1.4 }
  - { motif: crate, at: [20, 860], size: 1.2 }
  - { motif: crate, at: [1180, 860], size: 1.2 }
around:
  setting: market
  colour: wine
  landmark: stall
  motifs: [[stall, orange], [stall, blue], crate, [basket, yellow]]
