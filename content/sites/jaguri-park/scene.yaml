alt:
  en: A giant pencil and a red crab on the shore, with Seopseom out at sea.
  ko: 섶섬이 보이는 바닷가에 커다란 연필과 붉은 게가 있습니다.
light: golden
cover:
  - { motif: sun, at: [330, 230], size: 0.8 }
  - { motif: sea, at: [600, 400] }
  - { motif: peakIslet, at: [480, 404], size: 1.05, haze: 0.2 }
  - { area: grass, outline: M0 580 Q600 520 1200 570 L1200 800 0 800Z }
  - { area: flat, colour: white, outline: M330 620 L900 600 1020 760 220 780Z }
  - { motif: crab, at: [510, 740], size: 1.2 }
  - { motif: giantPencil, at: [770, 700], size: 1.15, turn: 16 }
  - { motif: crab, at: [1080, 720], size: 0.4, colour: coral }
around:
  setting: open
  colour: grass
  landmark: giantPencil
  motifs: [palm, crab, sculpture, [canola, white], reeds, seaRocks]
