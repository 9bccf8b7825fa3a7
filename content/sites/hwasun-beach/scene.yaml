alt:
  en: A sandcastle on golden sand, with the dome of Sanbangsan behind.
  ko: 금빛 모래 위의 모래성 뒤로 산방산이 솟아 있습니다.
light: noon
cover:
  - { motif: cloud, at: [950, 170], size: 0.9 }
  - { motif: sea, at: [600, 430] }
  - { motif: sanbangsan, at: [380, 440], size: 0.95, haze: 0.25 }
  - { area: beach, colour: gold, outline: M-60 440 Q500 450 700 530 T1260 620 L1260 860 -60 860Z }
  - { motif: sandcastle, at: [660, 750], size: 1.1 }
  - { motif: swimRing, at: [300, 720], size: 0.8, colour: blue }
  - { motif: sailboat, at: [950, 490], size: 0.3 }
around:
  setting: open
  colour: gold
  landmark: sandcastle
  motifs: [[parasol, blue], swimRing, reeds, pine, sailboat]
