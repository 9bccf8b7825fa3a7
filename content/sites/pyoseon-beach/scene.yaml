alt:
  en: A family flies a kite on a vast round beach streaked with tidal pools.
  ko: 물웅덩이가 남은 드넓은 백사장에서 한 가족이 연을 날립니다.
light: spring
cover:
  - { motif: cloud, at: [300, 200], size: 0.9 }
  - { motif: sea, at: [600, 400] }
  - { area: beach, outline: M-60 430 Q600 540 1260 430 L1260 860 -60 860Z }
  - { area: shallows, outline: M560 570 Q800 530 1100 550 Q860 600 560 570Z }
  - { area: shallows, outline: M660 690 Q900 630 1200 660 Q1000 740 660 690Z }
  - { area: shallows, outline: M0 580 Q160 550 340 580 Q160 620 0 580Z }
  - { motif: lighthouse, at: [1080, 440], size: 0.25 }
  - { motif: kite, at: [790, 190], size: 1.2 }
  - { motif: family, at: [460, 750], size: 1.1 }
around:
  setting: open
  colour: sand
  landmark: crab
  motifs: [[parasol, blue], sandcastle, palm, family, reeds]
