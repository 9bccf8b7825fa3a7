alt:
  en: Visitors stand in a dark hall before a huge projected tree of golden spirals.
  ko: 어두운 전시장에서 관람객들이 벽 가득 비친 황금빛 소용돌이 나무를 바라봅니다.
light: indoors
backdrop: [ink, plum]
cover:
  - { motif: swirl, at: [60, 260], size: 0.9, colour: blue }
  - { motif: swirl, at: [1150, 300], size: 0.9, colour: blue }
  - { area: land, colour: navy, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: goldenTree, at: [600, 620], size: 1.1, reflected: true }
  - { motif: visitor, at: [420, 750], colour: ink }
  - { motif: visitor, at: [790, 740], size: 0.9, colour: ink }
  - { motif: visitor, at: [850, 740], size: 0.6, colour: ink }
around:
  setting: gallery
  colour: ink
  landmark: goldenTree
  motifs: [swirl, [goldenTree, coral], [swirl, sky]]
