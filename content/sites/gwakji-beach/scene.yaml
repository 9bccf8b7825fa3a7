alt:
  en: A stone figure of a woman carrying a water jar stands by a spring pool on the beach.
  ko: 해변의 용천수 옆에 물허벅을 진 여인의 석상이 서 있습니다.
light: morning
cover:
  - { motif: cloudBank, at: [560, 420], size: 1.15 }
  - { motif: sea, at: [600, 410] }
  - { motif: surf, at: [600, 480] }
  - { area: beach, colour: cream, outline: M-60 560 Q500 520 1260 570 L1260 860 -60 860Z }
  - { motif: surfboard, at: [860, 620], size: 0.7, turn: 6 }
  - { motif: surfboard, at: [950, 625], size: 0.62, colour: yellow, turn: 12 }
  - { motif: springPool, at: [760, 720], size: 0.8 }
  - { motif: waterCarrier, at: [440, 750], size: 1.55 }
around:
  setting: open
  colour: cream
  landmark: waterCarrier
  motifs: [surfboard, [parasol, lagoon], rocks, palm, seaRocks]
