alt:
  en: A village house whose yellow gable is painted with a pink horse, flowers and waves.
  ko: 노란 벽에 분홍 말과 꽃, 파도를 그린 마을 집입니다.
light: noon
cover:
  - { motif: cloud, at: [900, 170], size: 1.1 }
  - { motif: cloud, at: [200, 230], size: 0.8 }
  - { motif: sea, at: [600, 520] }
  - { area: grass, outline: M0 640 L1200 640 L1200 800 0 800Z }
  - { motif: camelliaTree, at: [90, 690], size: 0.9 }
  - { motif: muralHouse, at: [540, 710], size: 1.2 }
  - { motif: stoneWall, at: [1060, 770] }
  - { motif: stoneWall, at: [110, 800] }
  - { motif: canola, at: [880, 830], size: 0.9, colour: white }
around:
  setting: open
  colour: grass
  landmark: muralHouse
  motifs: [[muralHouse, mint], cottage, camelliaTree, stoneWall, [canola, white], bush]
