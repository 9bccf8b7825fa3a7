alt:
  en: Blue and pink hydrangeas on the shore, with Seongsan Ilchulbong across the water.
  ko: 파란색과 분홍색 수국이 핀 바닷가 너머로 성산일출봉이 보입니다.
light: morning
cover:
  - { motif: cloudBank, at: [760, 400], size: 1.1 }
  - { motif: cloud, at: [250, 170], size: 0.8 }
  - { motif: sea, at: [600, 400] }
  - { motif: ilchulbong, at: [560, 402], haze: 0.25 }
  - { area: shallows, outline: M0 560 Q300 500 620 540 T1200 510 L1200 800 0 800Z }
  - { motif: gulls, at: [860, 140], size: 0.8 }
  - { area: grass, colour: pine, outline: M0 660 Q600 720 1200 640 L1200 800 0 800Z }
  - { motif: hydrangea, at: [90, 740], size: 1.3, colour: violet }
  - { motif: hydrangea, at: [1110, 740], size: 1.3 }
  - { motif: hydrangea, at: [620, 790], size: 1.15, colour: violet }
  - { motif: hydrangea, at: [330, 830], size: 1.7 }
  - { motif: hydrangea, at: [890, 850], size: 1.75, colour: pink }
around:
  setting: open
  colour: grass
  landmark: ribbonPost
  motifs: [hydrangea, [hydrangea, pink], stoneWall, seaRocks]
