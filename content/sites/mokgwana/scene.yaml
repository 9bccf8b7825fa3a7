alt:
  en: A wide pavilion with red pillars and a sweeping tiled roof, flanked by tangerine trees.
  ko: 붉은 기둥에 날렵한 기와지붕을 얹은 누각 양옆에 귤나무가 서 있습니다.
light: winter
cover:
  - { motif: cloud, at: [320, 170] }
  - { motif: cloud, at: [960, 130], size: 0.6 }
  - { motif: treeline, at: [600, 560], haze: 0.4 }
  - { area: earth, colour: sand, outline: M0 600 L1200 600 L1200 800 0 800Z }
  - { motif: pavilion, at: [600, 640], size: 1.3 }
  - { motif: tangerineTree, at: [110, 720] }
  - { motif: tangerineTree, at: [1090, 720] }
  - { motif: hareubang, at: [300, 780], size: 0.45 }
  - { motif: hareubang, at: [900, 780], size: 0.45 }
around:
  setting: open
  colour: grass
  landmark: pavilion
  motifs: [pavilion, tangerineTree, hareubang, pine, bush]
