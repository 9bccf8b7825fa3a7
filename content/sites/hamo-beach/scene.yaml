alt:
  en: A glowing tent under pines by the sea at dusk, with flat Gapado on the horizon.
  ko: 해 질 녘 바닷가 소나무 아래 텐트에 불이 켜져 있고 수평선에 가파도가 보입니다.
light: dusk
cover:
  - { motif: stars, at: [600, 130] }
  - { motif: moon, at: [480, 190], size: 0.5 }
  - { motif: sea, at: [600, 460] }
  - { motif: flatIslet, at: [400, 462], size: 0.8, haze: 0.4 }
  - { area: beach, outline: M-60 620 Q500 560 1260 580 L1260 860 -60 860Z }
  - { motif: pine, at: [960, 690], size: 1.35, colour: forest, flip: true }
  - { motif: pine, at: [1150, 680], colour: forest }
  - { motif: tent, at: [560, 730], size: 1.2, lit: true }
  - { motif: reeds, at: [130, 820], colour: forest }
around:
  setting: open
  colour: sand
  landmark: tent
  motifs: [pine, [tent, lagoon], rocks, seaRocks]
