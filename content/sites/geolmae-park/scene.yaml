alt:
  en: Plum blossom hangs over a stream where a mandarin duck swims.
  ko: 매화 가지 아래 냇물에서 원앙이 헤엄칩니다.
light: spring
cover:
  - { motif: treeline, at: [600, 460], colour: leaf, haze: 0.5 }
  - { area: land, colour: lime, outline: M0 470 L1200 470 L1200 800 0 800Z }
  - { area: water, colour: lagoon, outline: M0 540 Q600 480 1200 530 L1200 800 0 800Z }
  - { motif: reeds, at: [1020, 600], size: 0.9 }
  - { motif: ripples, at: [600, 680], size: 1.9 }
  - { motif: mandarinDuck, at: [610, 680], size: 1.7 }
  - { motif: blossomBranch, at: [0, 170], size: 1.5 }
  - { motif: blossomBranch, at: [1240, 260], flip: true }
  - { motif: reeds, at: [170, 830], size: 1.3 }
around:
  setting: open
  colour: grass
  landmark: [tree, pink]
  motifs: [[tree, pink], [tree, white], reeds, egret]
