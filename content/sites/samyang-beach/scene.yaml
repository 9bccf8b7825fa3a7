alt:
  en: A red and white parasol and a swim ring on glittering black sand.
  ko: 반짝이는 검은 모래 위에 빨간 줄무늬 파라솔과 튜브가 놓여 있습니다.
light: dawn
cover:
  - { motif: sun, at: [900, 280], size: 0.8 }
  - { motif: streaks, at: [280, 150] }
  - { motif: sea, at: [600, 350] }
  - { motif: glitter, at: [900, 352], size: 0.7 }
  - { motif: surf, at: [600, 450] }
  - { area: beach, colour: basalt, outline: M-60 520 Q300 560 640 530 T1260 560 L1260 860 -60 860Z }
  - { motif: parasol, at: [520, 720], size: 1.55, turn: -6 }
  - { motif: swimRing, at: [810, 740], colour: yellow }
  - { motif: crab, at: [300, 750], size: 0.3, colour: coral }
around:
  setting: open
  colour: slate
  landmark: parasol
  motifs: [[parasol, yellow], swimRing, [surfboard, aqua], reeds, palm, cottage, sailboat]
