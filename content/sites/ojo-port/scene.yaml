alt:
  en: A full moon over Seongsan Ilchulbong is mirrored in a still lagoon beside a lit stone shed.
  ko: 성산일출봉 위 보름달이 불 켜진 돌창고 옆 잔잔한 물에 비칩니다.
light: night
cover:
  - { motif: stars, at: [600, 180] }
  - { motif: moon, at: [450, 190], size: 1.15 }
  - { area: water, outline: M0 450 L1200 450 L1200 800 0 800Z }
  - { motif: ilchulbong, at: [600, 452], size: 0.8, haze: 0.45, reflected: true }
  - { motif: glitter, at: [450, 540], size: 1.1 }
  - { area: land, colour: forest, outline: M600 690 Q760 620 1200 610 L1200 800 520 800Z }
  - { motif: stoneShed, at: [820, 680] }
  - { motif: reeds, at: [250, 830], size: 1.2, colour: straw, row: { count: 3, width: 340 } }
  - { motif: egret, at: [600, 720], size: 0.6, flip: true, lit: true }
around:
  setting: open
  colour: grass
  landmark: stoneShed
  motifs: [[reeds, straw], stoneWall, egret, pine]
