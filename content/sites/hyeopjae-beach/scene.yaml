alt:
  en: Biyangdo lies across turquoise shallows, with small stone towers on the white sand.
  ko: 하얀 모래밭의 작은 돌탑과 옥빛 바다 건너 비양도가 보입니다.
light: morning
cover:
  - { motif: cloud, at: [330, 160] }
  - { motif: cloud, at: [930, 120], size: 0.7 }
  - { motif: sea, at: [600, 360] }
  - { motif: biyangdo, at: [620, 364], size: 1.1 }
  - { area: shallows, outline: M0 480 Q300 440 640 480 T1200 460 L1200 800 0 800Z }
  - { motif: seaRocks, at: [880, 560], size: 0.55 }
  - { area: beach, colour: cream, outline: M-60 640 Q300 600 640 680 T1260 690 L1260 860 -60 860Z }
  - { motif: cairn, at: [350, 750], size: 1.25 }
  - { motif: cairn, at: [520, 770], size: 0.7 }
  - { motif: cairn, at: [110, 720], size: 0.7 }
around:
  setting: open
  colour: cream
  landmark: [parasol, coral]
  motifs: [cairn, rocks, pine, palm, [parasol, lagoon], seaRocks, sailboat]
