alt:
  en: The sun rises between the two rocks of Hyeongjeseom and lights a path across the sea.
  ko: 형제섬의 두 바위 사이로 해가 떠올라 바다에 빛의 길을 냅니다.
light: sunrise
cover:
  - { motif: sun, at: [630, 400], size: 1.5 }
  - { motif: streaks, at: [300, 190], size: 1.1 }
  - { motif: streaks, at: [960, 250], size: 0.8, flip: true }
  - { motif: sea, at: [600, 480] }
  - { motif: brotherIslets, at: [620, 490], size: 1.05, colour: plum, reflected: true }
  - { motif: glitter, at: [640, 492], size: 1.2 }
  - { motif: gulls, at: [800, 170], size: 0.9, colour: plum }
  - { area: reef, colour: bark, outline: M0 720 L260 700 480 760 760 780 1000 720 1200 730 1200 820 0 820Z }
around:
  setting: open
  colour: grass
  landmark: ribbonPost
  motifs: [[rocks, ochre], palm, [cottage, blue], canola, seaRocks, fishingBoat]
