alt:
  en: A tall white memorial tower rises behind rose of Sharon flowers.
  ko: 무궁화 뒤로 하얀 기념탑이 높이 솟아 있습니다.
light: winter
cover:
  - { motif: cloud, at: [270, 260], size: 0.9 }
  - { motif: cloud, at: [960, 190], size: 0.7 }
  - { motif: treeline, at: [600, 600], haze: 0.3 }
  - { area: grass, outline: M0 630 L1200 630 L1200 800 0 800Z }
  - { motif: memorialTower, at: [600, 660], size: 1.1 }
  - { motif: bush, at: [130, 840], size: 1.6, colour: pine }
  - { motif: bush, at: [1070, 840], size: 1.6, colour: pine }
  - { motif: hibiscus, at: [320, 690], size: 0.95, colour: pink }
  - { motif: hibiscus, at: [890, 710], size: 0.8, colour: pink, turn: 40 }
around:
  setting: open
  colour: grass
  landmark: memorialTower
  motifs: [pine, [bush, pink], cedar]
