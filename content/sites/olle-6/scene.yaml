alt:
  en: A log raft drifts on deep green water between the wooded rock walls of Soesokkak.
  ko: 숲이 우거진 쇠소깍 바위 절벽 사이, 짙푸른 물 위에 테우가 떠 있습니다.
light: glade
cover:
  - { motif: sun, at: [600, 150], size: 0.8 }
  - { motif: treeline, at: [600, 300], haze: 0.55 }
  - { area: cliff, colour: stone, haze: 0.45, outline: M300 330 L900 320 900 420 300 420Z }
  - { motif: bush, at: [600, 350], size: 0.7, haze: 0.35, row: { count: 5, width: 500 } }
  - { area: water, colour: teal, outline: M0 400 L1200 400 L1200 800 0 800Z }
  - { area: cliff, colour: concrete, outline: M0 200 L380 270 450 350 470 440 360 480 300 560 0 640Z }
  - { area: cliff, colour: stone, outline: M1200 180 L820 270 760 360 740 430 860 480 930 560 1200 620Z }
  - { motif: pine, at: [340, 270], size: 0.7 }
  - { motif: bush, at: [180, 310], size: 1.3, row: { count: 3, width: 380 } }
  - { motif: tree, at: [900, 280], size: 0.8, colour: pine }
  - { motif: bush, at: [1020, 310], size: 1.35, row: { count: 3, width: 380 } }
  - { motif: ripples, at: [600, 690], size: 1.9 }
  - { motif: raft, at: [600, 670], size: 1.25 }
  - { motif: bush, at: [80, 850], size: 1.8, colour: pine }
  - { motif: bush, at: [1120, 860], size: 1.8, colour: pine }
around:
  setting: open
  colour: grass
  landmark: ribbonPost
  motifs: [pine, [rocks, stone], bush, raft, seaRocks]
