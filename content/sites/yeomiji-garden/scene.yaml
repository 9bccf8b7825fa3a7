alt:
  en: A great glasshouse with a central tower, between palms and beds of flowers.
  ko: 야자수와 꽃밭 사이로 전망탑이 솟은 거대한 유리 온실이 보입니다.
light: noon
cover:
  - { motif: cloudBank, at: [600, 600], size: 1.5 }
  - { motif: treeline, at: [600, 600], haze: 0.3 }
  - { area: grass, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: glasshouse, at: [600, 640], size: 1.05 }
  - { motif: palm, at: [140, 700], size: 1.1 }
  - { motif: palm, at: [1060, 700], size: 1.1, flip: true }
  - { area: flowers, colour: rose, outline: M0 720 Q600 660 1200 720 L1200 800 0 800Z }
  - { motif: tulips, at: [600, 850], size: 0.7, row: { count: 8, width: 1200 }, colour: yellow }
around:
  setting: open
  colour: grass
  landmark: glasshouse
  motifs: [palm, [tulips, rose], pricklyPear, bush]
