alt:
  en: A twisting bonsai pine in a blue-green pot stands above a pond with koi.
  ko: 비단잉어가 노는 연못 위로 청록색 화분의 굽은 소나무 분재가 서 있습니다.
light: paper
cover:
  - { motif: disc, at: [620, 320], size: 0.85, colour: white }
  - { motif: oreum, at: [130, 560], size: 0.8, haze: 0.4 }
  - { motif: oreum, at: [1080, 560], size: 0.7, haze: 0.4 }
  - { area: grass, outline: M0 550 L1200 550 L1200 800 0 800Z }
  - { motif: stoneWall, at: [600, 570], size: 0.5, row: { count: 9, width: 1300 } }
  - { area: water, colour: teal, outline: M0 690 Q600 600 1200 690 L1200 800 0 800Z }
  - { motif: rocks, at: [600, 690], size: 1.3, colour: slate }
  - { motif: bonsai, at: [600, 610], size: 1.08 }
  - { motif: koi, at: [370, 740], size: 0.9, turn: -10 }
  - { motif: koi, at: [830, 745], size: 0.85, colour: red, flip: true }
  - { motif: lilyPads, at: [1060, 750], size: 0.8 }
around:
  setting: open
  colour: grass
  landmark: bonsai
  motifs: [[bonsai, pine], [bonsai, red], stoneWall, bush, [rocks, stone], pine]
