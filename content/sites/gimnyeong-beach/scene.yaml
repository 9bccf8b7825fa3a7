alt:
  en: White wind turbines and a sailing boat on a cobalt and turquoise sea.
  ko: 코발트빛과 옥빛 바다에 하얀 풍력발전기와 요트가 보입니다.
light: noon
cover:
  - { motif: cloud, at: [200, 170], size: 0.8 }
  - { motif: sea, at: [600, 440] }
  - { motif: flatIslet, at: [960, 452], size: 1.5 }
  - { motif: turbine, at: [680, 436], size: 0.45 }
  - { motif: turbine, at: [870, 430], size: 0.6 }
  - { motif: turbine, at: [1100, 430], size: 0.5 }
  - { area: shallows, outline: M0 600 Q400 540 760 580 T1200 560 L1200 800 0 800Z }
  - { motif: sailboat, at: [430, 650], size: 1.35, colour: yellow }
  - { area: beach, colour: white, outline: M300 860 Q700 700 1260 700 L1260 860Z }
  - { motif: seaRocks, at: [900, 700], size: 0.7 }
around:
  setting: open
  colour: cream
  landmark: turbine
  motifs: [turbine, rocks, [tent, yellow], sailboat]
