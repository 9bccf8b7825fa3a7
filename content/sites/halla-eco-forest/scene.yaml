alt:
  en: Two trees whose trunks have grown together stand among pink azaleas below Hallasan.
  ko: 한라산 아래 분홍 철쭉 사이에 줄기가 하나로 이어진 연리목이 서 있습니다.
light: spring
cover:
  - { motif: hallasan, at: [820, 520], haze: 0.6 }
  - { motif: treeline, at: [600, 560], colour: leaf, haze: 0.35 }
  - { area: grass, colour: lime, outline: M0 610 Q600 560 1200 620 L1200 800 0 800Z }
  - { motif: joinedTrees, at: [580, 700], size: 1.18 }
  - { motif: bush, at: [220, 740], size: 1.2, colour: pink }
  - { motif: bush, at: [960, 730], size: 1.1, colour: pink }
  - { motif: bush, at: [330, 840], size: 1.4, colour: rose }
  - { motif: bush, at: [860, 850], size: 1.4, colour: rose }
  - { motif: bush, at: [40, 830], size: 1.3, colour: rose }
  - { motif: bush, at: [1150, 830], size: 1.3, colour: rose }
around:
  setting: open
  colour: grass
  landmark: joinedTrees
  motifs: [tree, [bush, rose], cedar, deer]
