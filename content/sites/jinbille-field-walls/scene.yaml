alt:
  en: A patchwork of fields edged with black stone walls runs down to wind turbines and the sea.
  ko: 검은 밭담으로 나뉜 조각보 같은 밭이 풍력발전기와 바다까지 이어집니다.
light: morning
cover:
  - { motif: cloud, at: [340, 130], size: 0.8 }
  - { motif: cloud, at: [1000, 170], size: 0.6 }
  - { motif: sea, at: [600, 270] }
  - { area: land, outline: M0 360 L1200 360 L1200 800 0 800Z }
  - { motif: walledFields, at: [600, 350], size: 1.06 }
  - { motif: turbine, at: [520, 352], size: 0.42 }
  - { motif: turbine, at: [720, 354], size: 0.5 }
  - { motif: turbine, at: [900, 350], size: 0.36 }
  - { motif: turbine, at: [130, 350], size: 0.36 }
  - { motif: stoneWall, at: [600, 830], row: { count: 5, width: 1300 } }
around:
  setting: open
  colour: lime
  landmark: stoneWall
  motifs: [stoneWall, stoneWall, stoneWall, turbine, canola, [barley, grass]]
