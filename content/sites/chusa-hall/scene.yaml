alt:
  en: A plain gabled house with a round window stands among evergreens in light snow.
  ko: 눈발 속 상록수 사이에 둥근 창이 난 소박한 집이 서 있습니다.
light: paper
cover:
  - { area: land, colour: white, outline: M0 640 Q600 610 1200 640 L1200 800 0 800Z }
  - { motif: cedar, at: [110, 650], size: 0.8, colour: forest, haze: 0.4 }
  - { motif: cedar, at: [1090, 650], size: 0.8, colour: forest, haze: 0.4 }
  - { motif: cedar, at: [930, 650], size: 1.05, colour: forest, haze: 0.1 }
  - { motif: cedar, at: [800, 640], size: 1.15, colour: forest, haze: 0.1 }
  - { motif: scholarsHouse, at: [600, 680], size: 1.15 }
  - { motif: pine, at: [290, 720], size: 1.4, colour: forest, turn: -4 }
  - { motif: snowfall, at: [600, 400] }
around:
  setting: open
  colour: cream
  landmark: scholarsHouse
  motifs: [pine, [cedar, forest], thatchedHouse, stoneWall, [reeds, straw], jar]
