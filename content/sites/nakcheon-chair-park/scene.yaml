alt:
  en: A giant wooden chair holding small chairs towers over a lawn with more painted chairs.
  ko: 작은 의자들을 품은 거대한 나무 의자가 색색의 의자가 놓인 잔디밭에 우뚝 서 있습니다.
light: spring
cover:
  - { motif: cloud, at: [260, 230], size: 0.9 }
  - { motif: cloud, at: [980, 160], size: 0.7 }
  - { motif: treeline, at: [600, 580], colour: leaf, haze: 0.3 }
  - { area: grass, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: giantChair, at: [600, 720], size: 1.12 }
  - { motif: chair, at: [290, 750], size: 0.6, colour: red, flip: true }
  - { motif: chair, at: [910, 760], size: 0.6, colour: blue }
  - { motif: chair, at: [100, 720], size: 0.5, colour: yellow, flip: true }
  - { motif: chair, at: [1090, 720], size: 0.5, colour: white }
  - { motif: visitor, at: [600, 770], size: 0.55 }
around:
  setting: open
  colour: grass
  landmark: giantChair
  motifs: [[chair, red], [chair, blue], [chair, yellow], tree, barley]
