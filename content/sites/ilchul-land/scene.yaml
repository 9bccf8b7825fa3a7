alt:
  en: Looking out from a glowing lava cave to palms in the sun.
  ko: 빛이 번지는 용암동굴 안에서 햇살 속 야자수를 내다봅니다.
light: glade
cover:
  - { motif: sun, at: [640, 360], size: 0.9 }
  - { motif: treeline, at: [600, 520], size: 0.6, colour: leaf, haze: 0.3 }
  - { area: land, colour: lime, outline: M0 530 L1200 530 L1200 800 0 800Z }
  - { motif: palm, at: [500, 560], size: 0.6 }
  - { motif: palm, at: [730, 560], size: 0.48, flip: true }
  - { motif: lavaTube, at: [600, 420] }
  - { motif: stalagmites, at: [320, 810], size: 1.2, colour: violet }
  - { motif: stalagmites, at: [900, 820], size: 0.95, colour: violet, flip: true }
  - { motif: visitor, at: [620, 640], size: 0.7 }
around:
  setting: open
  colour: grass
  landmark: lavaCave
  motifs: [palm, pricklyPear, tangerineTree, [bush, rose], hareubang]
