alt:
  en: Large yellow hibiscus flowers in front of a white lighthouse on a black lava shore.
  ko: 검은 갯바위의 하얀 등대 앞에 노란 황근 꽃이 크게 피어 있습니다.
light: breeze
cover:
  - { motif: cloud, at: [330, 200], size: 1.1 }
  - { motif: cloud, at: [1020, 290], size: 0.7 }
  - { motif: sea, at: [600, 470] }
  - { area: reef, outline: M560 560 L660 520 860 500 1200 520 1200 620 900 600 700 610Z }
  - { motif: lighthouse, at: [800, 530], size: 1.25 }
  - { motif: gulls, at: [560, 300], size: 0.7 }
  - { area: grass, colour: pine, outline: M0 600 Q300 600 560 720 T1200 760 L1200 800 0 800Z }
  - { motif: bush, at: [80, 680], size: 1.6, colour: pine }
  - { motif: hibiscus, at: [620, 720], size: 0.95, turn: 40 }
  - { motif: hibiscus, at: [110, 720], size: 0.9, turn: -30 }
  - { motif: hibiscus, at: [380, 560], size: 1.5, turn: -8 }
around:
  setting: open
  colour: grass
  landmark: lighthouse
  motifs: [rocks, canola, pine, cottage, ribbonPost, seaRocks, fishingBoat]
