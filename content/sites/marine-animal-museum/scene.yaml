alt:
  en: A huge ocean sunfish among small fish, coral and a crab.
  ko: 작은 물고기와 산호, 게 사이에 커다란 개복치가 있습니다.
light: underwater
backdrop: [sky, lagoon]
cover:
  - { motif: disc, at: [600, 390], size: 1.05, colour: cream }
  - { motif: shoal, at: [130, 250], size: 0.9, colour: white }
  - { motif: shoal, at: [1080, 480], size: 0.9, colour: yellow }
  - { motif: sunfish, at: [590, 390], size: 1.2 }
  - { area: earth, colour: sand, outline: M0 740 Q600 710 1200 740 L1200 800 0 800Z }
  - { motif: coral, at: [260, 780] }
  - { motif: crab, at: [890, 775], size: 0.55 }
  - { motif: kelp, at: [1120, 800], size: 0.8 }
  - { motif: bubbles, at: [890, 360], size: 0.8 }
around:
  setting: gallery
  colour: lagoon
  landmark: sunfish
  motifs: [whaleShark, crab, shoal, coral]
