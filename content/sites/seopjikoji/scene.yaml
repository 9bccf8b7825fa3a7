alt:
  en: A white lighthouse on a green headland above a sea stack, with canola in front and Ilchulbong beyond.
  ko: 푸른 곶 위의 하얀 등대와 선돌, 앞쪽의 유채꽃밭과 멀리 성산일출봉이 보입니다.
light: dawn
cover:
  - { motif: sun, at: [400, 310] }
  - { motif: streaks, at: [980, 170], size: 0.9 }
  - { motif: sea, at: [600, 450] }
  - { motif: ilchulbong, at: [270, 452], size: 0.6, haze: 0.55, flip: true }
  - { motif: seaStack, at: [400, 660], size: 0.55, colour: basalt }
  - { area: cliff, colour: basalt, outline: M500 690 L540 540 590 450 760 440 760 720Z }
  - { area: grass, outline: M560 490 Q640 370 780 366 Q960 366 1200 470 L1200 800 660 800 Q690 600 560 490Z }
  - { motif: lighthouse, at: [780, 384], size: 0.92 }
  - { motif: pony, at: [940, 560], size: 0.36, flip: true }
  - { area: flowers, outline: M300 800 Q640 640 1200 630 L1200 800Z }
  - { motif: canola, at: [860, 840], row: { count: 4, width: 620 } }
  - { motif: gulls, at: [560, 210], size: 0.6 }
around:
  setting: open
  colour: grass
  landmark: lighthouse
  motifs: [canola, pony, rocks, seaStack]
