alt:
  en: A woman in hanbok stands beside sacks of rice, with a sailing ship behind her.
  ko: 한복을 입은 여인이 쌀가마 옆에 서 있고 뒤로 돛단배가 보입니다.
light: golden
cover:
  - { motif: sun, at: [700, 230], size: 0.8 }
  - { motif: streaks, at: [200, 220] }
  - { motif: sea, at: [600, 470] }
  - { motif: woodenShip, at: [840, 520], size: 0.7 }
  - { area: earth, colour: sand, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: womanInHanbok, at: [450, 740], size: 1.4 }
  - { motif: riceSacks, at: [800, 720], size: 0.95 }
  - { motif: jar, at: [110, 720], size: 0.8 }
  - { motif: gulls, at: [1050, 200], size: 0.7 }
around:
  setting: gallery
  colour: sand
  landmark: womanInHanbok
  motifs: [riceSacks, woodenShip, jar]
