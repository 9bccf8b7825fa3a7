alt:
  en: Two ponies graze on a green headland with layered cliffs, and Sanbangsan rises across the bay.
  ko: 층층 절벽 위 푸른 언덕에 조랑말 두 마리가 있고 만 건너에 산방산이 솟아 있습니다.
light: noon
cover:
  - { motif: cloud, at: [420, 130] }
  - { motif: hallasan, at: [1000, 330], size: 0.6, colour: navy, haze: 0.7 }
  - { motif: sanbangsan, at: [800, 332], size: 0.55, haze: 0.3 }
  - { motif: sea, at: [600, 330] }
  - { motif: brotherIslets, at: [940, 420], size: 0.2, haze: 0.2 }
  - { area: strata, colour: slate, haze: 0.1, outline: M0 300 L440 330 490 370 510 450 0 470Z }
  - { motif: seaRocks, at: [520, 455], size: 0.4 }
  - { area: land, outline: M0 220 Q240 220 450 332 Q240 360 0 340Z }
  - { area: grass, colour: lime, outline: M0 450 Q400 470 760 590 T1200 640 L1200 800 0 800Z }
  - { motif: pony, at: [470, 740], size: 1.15 }
  - { motif: pony, at: [800, 750], size: 0.7, colour: cream, flip: true }
  - { motif: reeds, at: [1080, 830], size: 0.8 }
  - { motif: reeds, at: [130, 830], size: 0.9 }
around:
  setting: open
  colour: grass
  landmark: pony
  motifs: [[pony, cream], pine, silverGrass, seaRocks]
