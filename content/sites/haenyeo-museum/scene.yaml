alt:
  en: A haenyeo dives through blue water towards kelp, below her orange float.
  ko: 주황색 테왁 아래로 해녀가 해초를 향해 푸른 물속을 헤엄쳐 내려갑니다.
light: underwater
cover:
  - { motif: beams, at: [400, 0], size: 1.1 }
  - { motif: surf, at: [600, 70] }
  - { motif: tewak, at: [860, 100], size: 1.05 }
  - { motif: shoal, at: [230, 560], size: 0.9, haze: 0.3 }
  - { motif: kelp, at: [600, 820], size: 0.8, row: { count: 8, width: 1200 }, haze: 0.55 }
  - { area: land, colour: navy, outline: M0 740 Q300 700 600 760 T1200 730 L1200 800 0 800Z }
  - { motif: diver, at: [580, 410], size: 1.25, turn: 14 }
  - { motif: bubbles, at: [800, 400], size: 0.7 }
  - { motif: kelp, at: [210, 840], size: 1.1 }
  - { motif: kelp, at: [1050, 830], size: 1.3 }
  - { motif: coral, at: [820, 800], size: 0.7 }
  - { motif: rocks, at: [560, 830], size: 0.9 }
around:
  setting: aquarium
  colour: sand
  landmark: diver
  motifs: [kelp, shoal, tewak, rocks, coral]
