alt:
  en: An observatory dome points its telescope at a ringed planet in a starry sky.
  ko: 별이 가득한 밤하늘의 고리 행성을 향해 천문대 망원경이 솟아 있습니다.
light: night
cover:
  - { motif: stars, at: [600, 160] }
  - { motif: stars, at: [560, 420], size: 1.1 }
  - { motif: planet, at: [380, 230] }
  - { motif: treeline, at: [600, 680], colour: forest }
  - { area: land, colour: pine, outline: M0 740 Q700 660 1200 720 L1200 800 0 800Z }
  - { motif: observatory, at: [720, 720], size: 1.1, lit: true, haze: 0.15 }
  - { motif: family, at: [310, 780], size: 0.65, lit: true }
around:
  setting: open
  colour: leaf
  landmark: observatory
  motifs: [cedar, family, tree, silverGrass]
