alt:
  en: Two lighthouses shaped like ponies, one red and one white, against a low sun.
  ko: 낮게 걸린 해를 배경으로 빨간색과 하얀색 조랑말 등대가 서 있습니다.
light: sunrise
cover:
  - { motif: sun, at: [690, 440], size: 1.2 }
  - { motif: streaks, at: [880, 170] }
  - { motif: streaks, at: [160, 260], size: 0.7 }
  - { motif: sea, at: [600, 520] }
  - { motif: glitter, at: [690, 524] }
  - { area: reef, outline: M740 590 L1200 570 1200 620 760 620Z }
  - { motif: horseLighthouse, at: [880, 578], size: 0.72, colour: white, flip: true, lit: true }
  - { area: reef, outline: M0 700 L620 706 700 770 680 820 0 820Z }
  - { motif: horseLighthouse, at: [430, 700], size: 1.35, lit: true }
around:
  setting: open
  colour: sand
  landmark: horseLighthouse
  motifs: [pine, [parasol, blue], rocks, raft]
