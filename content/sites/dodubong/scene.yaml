alt:
  en: An airliner climbs over a small green hill, with rainbow-coloured blocks along the shore.
  ko: 작은 초록 오름 위로 비행기가 날아오르고 바닷가에 무지개색 방호벽이 늘어서 있습니다.
light: morning
cover:
  - { motif: cloud, at: [250, 380] }
  - { motif: cloud, at: [960, 150], size: 0.7 }
  - { motif: sea, at: [600, 490] }
  - { motif: oreum, at: [700, 540], size: 1.05, colour: grass }
  - { motif: bush, at: [720, 545], size: 0.5, colour: pine, row: { count: 8, width: 600 } }
  - { motif: tree, at: [680, 378], size: 0.2, colour: pine, row: { count: 4, width: 150 } }
  - { motif: lighthouse, at: [280, 560], size: 0.36, colour: red }
  - { area: flat, colour: basalt, outline: M0 558 L320 558 330 574 0 578Z }
  - { motif: airliner, at: [520, 210], size: 1.35, turn: -14 }
  - { area: land, colour: slate, outline: M0 700 L1200 700 L1200 800 0 800Z }
  - { motif: rainbowBlocks, at: [600, 730], size: 0.95 }
  - { motif: rainbowBlocks, at: [-225, 730], size: 0.95 }
  - { motif: rainbowBlocks, at: [1425, 730], size: 0.95 }
around:
  setting: open
  colour: grass
  landmark: rainbowBlocks
  motifs: [pine, tree, bush, fishingBoat]
