alt:
  en: Shallow salt pans on flat rock, edged with clay, mirror the sunset.
  ko: 너럭바위 위 흙 둑으로 나뉜 돌염전에 노을이 비칩니다.
light: sunset
cover:
  - { motif: sun, at: [600, 270], size: 1.1 }
  - { motif: streaks, at: [280, 130] }
  - { motif: streaks, at: [950, 190], size: 0.8 }
  - { motif: sea, at: [600, 300] }
  - { motif: glitter, at: [600, 302], size: 0.6 }
  - { motif: rocks, at: [150, 410], size: 0.7 }
  - { motif: rocks, at: [980, 410], size: 0.6 }
  - { motif: saltPans, at: [600, 400] }
  - { motif: gulls, at: [830, 120], size: 0.7, colour: plum }
around:
  setting: open
  colour: wood
  landmark: saltPan
  motifs: [saltPan, rocks, cottage, pine, seaRocks, fishingBoat]
