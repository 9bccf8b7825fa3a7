alt:
  en: Blue and orange Olle ribbons fly from a branch above a fishing boat in a calm harbour.
  ko: 잔잔한 포구의 고깃배 위로 나뭇가지에 묶인 파란색과 주황색 올레 리본이 날립니다.
light: golden
cover:
  - { motif: sun, at: [850, 400], size: 0.9 }
  - { motif: streaks, at: [250, 380] }
  - { motif: sea, at: [600, 490] }
  - { motif: flatIslet, at: [330, 492], size: 0.7, haze: 0.4 }
  - { motif: glitter, at: [850, 492] }
  - { motif: fishingBoat, at: [730, 690], size: 1.15 }
  - { area: reef, outline: M0 650 L200 660 380 730 460 810 0 810Z }
  - { motif: leafyBranch, at: [0, 90], size: 1.5 }
  - { motif: ribbons, at: [390, 150], size: 1.25 }
  - { motif: gulls, at: [1050, 220], size: 0.7 }
around:
  setting: open
  colour: grass
  landmark: ribbonPost
  motifs: [[cottage, blue], tangerineTree, stoneWall, canola, bush, fishingBoat]
