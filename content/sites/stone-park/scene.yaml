alt:
  en: Tall standing stones like a crowd of figures, in a misty field below a volcanic cone.
  ko: 안개 낀 오름 아래 들판에 사람 형상의 거석들이 늘어서 있습니다.
light: mist
cover:
  - { motif: sun, at: [820, 190], size: 0.8 }
  - { motif: oreum, at: [480, 470], size: 1.4, colour: pine, haze: 0.55 }
  - { motif: mist, at: [600, 470] }
  - { area: grass, colour: moss, outline: M0 520 L1200 520 L1200 800 0 800Z }
  - { motif: standingStone, at: [600, 550], size: 0.5, row: { count: 10, width: 1160 }, haze: 0.45 }
  - { motif: standingStone, at: [850, 670], haze: 0.12 }
  - { motif: standingStone, at: [320, 660], size: 0.9, haze: 0.12 }
  - { motif: standingStone, at: [1090, 700], size: 1.05 }
  - { motif: standingStone, at: [90, 700] }
  - { motif: standingStone, at: [580, 760], size: 1.6, colour: basalt }
  - { motif: silverGrass, at: [940, 860], size: 0.8 }
around:
  setting: open
  colour: moss
  landmark: standingStone
  motifs: [standingStone, hareubang, cairn, silverGrass, thatchedHouse]
