alt:
  en: A cliff of wavy volcanic ash layers above the sea, with Chagwido in the evening sun.
  ko: 물결치는 화산재 지층 절벽과 저녁 해를 받은 차귀도가 보입니다.
light: golden
cover:
  - { motif: sun, at: [880, 310], size: 0.9 }
  - { motif: streaks, at: [1000, 160], size: 0.8 }
  - { motif: sea, at: [600, 470] }
  - { motif: brotherIslets, at: [930, 472], size: 0.5, colour: wood, haze: 0.3 }
  - { motif: glitter, at: [880, 480] }
  - { area: reef, outline: M0 660 L700 660 860 740 900 820 0 820Z }
  - { motif: bush, at: [220, 150], row: { count: 5, width: 560 }, colour: moss }
  - { area: strata, outline: M0 110 L480 130 Q560 160 570 260 L620 340 Q600 420 670 500 L730 690 Q400 760 0 740Z }
  - { motif: rocks, at: [700, 760] }
  - { motif: rocks, at: [280, 820], size: 1.2 }
  - { motif: gulls, at: [730, 190], size: 0.7 }
around:
  setting: open
  colour: grass
  landmark: ribbonPost
  motifs: [[rocks, ochre], silverGrass, pine, seaRocks, fishingBoat]
