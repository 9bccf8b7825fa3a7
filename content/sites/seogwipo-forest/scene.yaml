alt:
  en: Red maple leaves hang over a stream that winds through autumn woods.
  ko: 가을 숲을 굽이도는 계곡 위로 붉은 단풍잎이 드리워 있습니다.
light: paper
cover:
  - { motif: hallasan, at: [640, 380], size: 0.9, haze: 0.65 }
  - { motif: treeline, at: [600, 400], colour: gold, haze: 0.3 }
  - { area: grass, colour: moss, outline: M0 450 L1200 450 L1200 800 0 800Z }
  - { motif: tree, at: [250, 500], size: 0.7, colour: orange, row: { count: 3, width: 400 } }
  - { motif: tree, at: [960, 500], size: 0.7, colour: clay, row: { count: 3, width: 400 } }
  - { area: water, colour: lagoon, outline: M590 450 L650 450 Q560 520 740 580 Q900 660 800 800 L340 800 Q640 680 540 600 Q440 520 590 450Z }
  - { motif: rocks, at: [400, 690], size: 0.8, colour: slate }
  - { motif: rocks, at: [880, 760], colour: slate }
  - { motif: mushrooms, at: [260, 770], size: 1.1 }
  - { motif: mapleBranch, at: [60, 110], size: 1.35 }
  - { motif: mapleBranch, at: [1220, 60], size: 1.1, flip: true }
  - { motif: petals, at: [600, 460], colour: red }
around:
  setting: forest
  colour: moss
  landmark: [tree, red]
  motifs: [[tree, orange], trunk, [tree, gold], mushrooms, rocks]
