alt:
  en: White surf bursts against ranks of six-sided basalt columns.
  ko: 육각형 현무암 기둥들에 하얀 파도가 부딪쳐 솟구칩니다.
light: noon
cover:
  - { motif: cloud, at: [940, 160], size: 0.9 }
  - { motif: sea, at: [600, 300] }
  - { motif: bush, at: [130, 230], size: 1.3, colour: pine, row: { count: 3, width: 300 } }
  - { motif: basaltColumns, at: [130, 740], size: 1.3, haze: 0.15 }
  - { motif: basaltColumns, at: [540, 760], size: 1.35 }
  - { motif: spray, at: [900, 760], size: 1.4 }
  - { motif: spray, at: [330, 800], size: 0.5, row: { count: 6, width: 760 } }
  - { motif: gulls, at: [760, 190], size: 0.7 }
around:
  setting: open
  colour: leaf
  landmark: basaltColumns
  motifs: [pine, palm, rocks, seaRocks]
