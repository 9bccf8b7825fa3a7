alt:
  en: A family of stone grandfathers with round eyes and hands on their bellies.
  ko: 둥근 눈에 두 손을 배에 얹은 돌하르방들이 서 있습니다.
light: golden
cover:
  - { motif: sun, at: [880, 220], size: 0.8 }
  - { motif: cloud, at: [270, 220], size: 0.9 }
  - { motif: treeline, at: [600, 560], colour: moss, haze: 0.25 }
  - { area: grass, colour: moss, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: stoneWall, at: [600, 650], size: 0.7, row: { count: 7, width: 1300 } }
  - { motif: waterCarrier, at: [100, 720], size: 0.75 }
  - { motif: hareubang, at: [320, 730], size: 0.85, colour: concrete, turn: -4 }
  - { motif: hareubang, at: [880, 730], size: 0.75, colour: concrete, turn: 4 }
  - { motif: cairn, at: [1100, 720] }
  - { motif: hareubang, at: [600, 770], size: 1.5, lit: true }
around:
  setting: open
  colour: grass
  landmark: hareubang
  motifs: [hareubang, waterCarrier, cairn, tree]
