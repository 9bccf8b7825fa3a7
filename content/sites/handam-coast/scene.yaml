alt:
  en: Two kayaks on clear green water beside a winding black lava shore edged with canola.
  ko: 유채꽃이 핀 구불구불한 검은 해안 옆, 맑은 옥빛 바다에 카약 두 척이 떠 있습니다.
light: breeze
cover:
  - { motif: cloud, at: [400, 130], size: 0.8 }
  - { motif: sea, at: [600, 190] }
  - { area: shallows, outline: M700 260 Q360 330 420 450 Q100 560 160 800 L1200 800 1200 260Z }
  - { area: reef, outline: M1200 170 L820 190 620 250 760 320 850 380 700 450 660 520 820 600 800 700 640 820 1200 820Z }
  - { area: grass, outline: M1200 130 Q900 140 720 235 Q960 320 930 390 Q740 480 770 510 Q940 580 900 700 L780 800 1200 800Z }
  - { motif: cottage, at: [940, 215], size: 0.45 }
  - { motif: pine, at: [1080, 420], size: 0.6 }
  - { motif: kayak, at: [520, 420], size: 0.7, colour: coral, turn: -6 }
  - { motif: kayak, at: [440, 640], size: 1.25, turn: 5 }
  - { motif: canola, at: [1010, 830], size: 1.4, row: { count: 3, width: 330 } }
  - { motif: canola, at: [920, 530], size: 0.5 }
around:
  setting: open
  colour: grass
  landmark: cottage
  motifs: [canola, rocks, pine, kayak, seaRocks]
