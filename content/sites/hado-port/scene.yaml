alt:
  en: White crinum lilies bloom in front of a stone fortress wall and a low islet.
  ko: 돌로 쌓은 성벽과 나지막한 토끼섬 앞에 하얀 문주란이 피어 있습니다.
light: dawn
cover:
  - { motif: sun, at: [860, 170], size: 0.7 }
  - { motif: sea, at: [600, 260] }
  - { motif: flatIslet, at: [760, 300], size: 0.9, colour: white }
  - { motif: rocks, at: [850, 290], size: 0.4 }
  - { area: land, colour: forest, outline: M0 690 L1200 690 L1200 800 0 800Z }
  - { motif: stoneWall, at: [600, 640], size: 0.8, row: { count: 7, width: 1300 } }
  - { motif: stoneWall, at: [600, 710], size: 0.85, row: { count: 6, width: 1300 } }
  - { motif: crinum, at: [130, 830] }
  - { motif: crinum, at: [1060, 830], size: 1.05 }
  - { motif: crinum, at: [560, 850], size: 1.7 }
around:
  setting: open
  colour: grass
  landmark: crinum
  motifs: [stoneWall, crinum, [cottage, blue], fishingBoat]
