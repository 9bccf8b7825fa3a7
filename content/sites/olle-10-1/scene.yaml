alt:
  en: Green barley and orange roofs on Gapado, with Sanbangsan and Hallasan across the sea.
  ko: 가파도의 청보리와 주황색 지붕, 바다 건너 산방산과 한라산이 보입니다.
light: noon
cover:
  - { motif: cloud, at: [320, 150] }
  - { motif: cloud, at: [1050, 120], size: 0.6 }
  - { motif: hallasan, at: [800, 330], size: 0.75, colour: navy, haze: 0.6 }
  - { motif: sanbangsan, at: [380, 332], size: 0.34, haze: 0.3 }
  - { motif: sea, at: [600, 330] }
  - { area: land, colour: lime, outline: M0 450 Q600 420 1200 450 L1200 800 0 800Z }
  - { motif: cottage, at: [660, 490], size: 0.85, colour: orange }
  - { motif: cottage, at: [890, 480], size: 0.62, colour: orange }
  - { motif: cottage, at: [1090, 470], size: 0.5, colour: blue }
  - { motif: stoneWall, at: [860, 508], size: 0.32, row: { count: 7, width: 640 } }
  - { area: grass, colour: grass, outline: M0 500 Q300 470 620 520 T1200 520 L1200 800 0 800Z }
  - { area: land, colour: pine, outline: M0 580 Q500 540 1200 620 L1200 800 0 800Z }
  - { motif: barley, at: [600, 690], size: 0.45, row: { count: 12, width: 1200 }, colour: grass }
  - { motif: barley, at: [320, 900], size: 1.6 }
  - { motif: barley, at: [0, 900], size: 1.4 }
  - { motif: barley, at: [900, 950], size: 1.2, row: { count: 3, width: 520 } }
around:
  setting: open
  colour: lime
  landmark: [cottage, orange]
  motifs: [barley, [barley, grass], stoneWall]
