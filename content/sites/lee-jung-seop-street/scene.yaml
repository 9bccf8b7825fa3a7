alt:
  en: A painting of an ox on an easel, in front of a thatched house and the sea at Seogwipo.
  ko: 초가와 서귀포 바다를 배경으로 이젤에 황소 그림이 놓여 있습니다.
light: paper
cover:
  - { motif: sun, at: [900, 170], size: 0.8, colour: peach }
  - { motif: sea, at: [600, 440] }
  - { motif: peakIslet, at: [930, 442], size: 0.7, haze: 0.35 }
  - { area: earth, colour: straw, outline: M0 540 Q600 530 1200 600 L1200 800 0 800Z }
  - { motif: tree, at: [130, 540], size: 1.1, colour: moss }
  - { motif: thatchedHouse, at: [260, 590], size: 0.75 }
  - { motif: stoneWall, at: [1010, 660], size: 0.9 }
  - { motif: easel, at: [620, 770], size: 1.4 }
  - { motif: canola, at: [250, 830], colour: coral }
  - { motif: crab, at: [900, 770], size: 0.4 }
around:
  setting: open
  colour: grass
  landmark: easel
  motifs: [thatchedHouse, tree, [stall, teal], stoneWall, [canola, coral], jar]
