alt:
  en: A white deer stands on a rock among frosted trees, below snowy Hallasan.
  ko: 눈 덮인 한라산 아래, 상고대 핀 나무들 사이 바위에 흰 사슴이 서 있습니다.
light: winter
cover:
  - { motif: snowyHallasan, at: [600, 350], haze: 0.2 }
  - { motif: treeline, at: [600, 400], colour: navy, haze: 0.35 }
  - { area: land, colour: navy, haze: 0.3, outline: M0 460 L1200 460 L1200 800 0 800Z }
  - { motif: cedar, at: [600, 620], size: 0.55, row: { count: 13, width: 1200 }, colour: navy, haze: 0.1 }
  - { area: land, colour: white, outline: M0 590 Q300 550 600 600 T1200 580 L1200 800 0 800Z }
  - { motif: bareTree, at: [230, 650], size: 1.05 }
  - { motif: bareTree, at: [990, 650] }
  - { motif: rocks, at: [590, 800], size: 1.7, colour: slate }
  - { motif: deer, at: [580, 672], size: 1.1, colour: white }
  - { area: flat, colour: white, outline: M0 780 Q400 740 620 785 T1200 770 L1200 800 0 800Z }
  - { motif: snowfall, at: [600, 400] }
around:
  setting: open
  colour: white
  landmark: deer
  motifs: [bareTree, cedar, rocks, [reeds, straw]]
