alt:
  en: Prickly pear cactus with purple fruit grows on black rocks by the sea.
  ko: 바닷가 검은 바위 위에 자주색 열매를 단 손바닥선인장이 자랍니다.
light: breeze
cover:
  - { motif: cloud, at: [280, 180], size: 0.9 }
  - { motif: sea, at: [600, 440] }
  - { motif: turbine, at: [940, 446], size: 0.5 }
  - { area: reef, outline: M0 600 L300 580 700 620 1000 590 1200 620 1200 820 0 820Z }
  - { motif: pricklyPear, at: [150, 700], size: 0.7 }
  - { motif: pricklyPear, at: [1000, 740], size: 0.75, flip: true }
  - { motif: pricklyPear, at: [570, 760], size: 1.55 }
  - { motif: rocks, at: [560, 840], size: 1.2 }
around:
  setting: open
  colour: moss
  landmark: pricklyPear
  motifs: [pricklyPear, rocks, stoneWall, [cottage, blue], seaRocks]
