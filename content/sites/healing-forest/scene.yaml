alt:
  en: A person lies back on a wooden lounger among cypress trunks in warm shafts of light.
  ko: 따스한 빛줄기가 드는 편백 숲에서 한 사람이 나무 침대에 누워 쉽니다.
light: golden
cover:
  - { motif: trunk, at: [600, 560], size: 0.6, row: { count: 14, width: 1200 }, haze: 0.7 }
  - { motif: treeline, at: [600, 540], colour: moss, haze: 0.5 }
  - { motif: trunk, at: [600, 610], row: { count: 6, width: 1100 }, haze: 0.3 }
  - { area: grass, colour: moss, outline: M0 600 Q600 570 1200 610 L1200 800 0 800Z }
  - { motif: beams, at: [330, 0], size: 1.1 }
  - { motif: trunk, at: [240, 740], size: 1.7, colour: bark }
  - { motif: trunk, at: [980, 720], size: 1.5, colour: bark }
  - { motif: canopy, at: [600, 0], size: 1.05, colour: pine }
  - { motif: lounger, at: [610, 730], size: 1.35, colour: teal }
  - { motif: fern, at: [110, 820], size: 1.2, colour: leaf }
  - { motif: fern, at: [1050, 830], size: 1.2, colour: leaf }
around:
  setting: forest
  colour: moss
  landmark: family
  motifs: [trunk, fern, mushrooms, lounger]
