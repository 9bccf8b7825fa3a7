alt:
  en: A small green bird perches beside large red and pink camellia flowers.
  ko: 커다란 붉은 동백꽃과 분홍 동백꽃 옆에 동박새가 앉아 있습니다.
light: spring
backdrop: [pink, cream]
cover:
  - { motif: disc, at: [620, 400], size: 1.05, colour: white }
  - { motif: leafyBranch, at: [1300, 760], size: 1.3, flip: true, turn: 10 }
  - { motif: leafyBranch, at: [-60, 700], size: 1.2, turn: -14 }
  - { area: flat, colour: bark, outline: M560 400 Q850 340 1200 380 L1200 402 Q850 358 560 416Z }
  - { motif: songbird, at: [800, 368], size: 1.5, flip: true }
  - { motif: camellia, at: [860, 640], size: 0.95, colour: rose, turn: 30 }
  - { motif: camellia, at: [1120, 370], size: 0.6, colour: white }
  - { motif: camellia, at: [90, 240], size: 0.7, colour: rose }
  - { motif: camellia, at: [450, 470], size: 1.8 }
around:
  setting: open
  colour: grass
  landmark: camelliaTree
  motifs: [[camelliaTree, pink], [camelliaTree, rose], hydrangea]
