alt:
  en: Clear drops of water, with bright highlights and shadows, rest on bare linen.
  ko: 맑은 물방울들이 빛과 그림자를 머금고 마포 위에 맺혀 있습니다.
light: indoors
backdrop: [sand, straw]
cover:
  - { motif: waterDrop, at: [560, 380], size: 1.8 }
  - { motif: waterDrop, at: [880, 200], size: 0.6 }
  - { motif: waterDrop, at: [300, 170], size: 0.45 }
  - { motif: waterDrop, at: [890, 590], size: 0.75 }
  - { motif: waterDrop, at: [290, 610], size: 0.6 }
  - { motif: waterDrop, at: [90, 360], size: 0.55 }
  - { motif: waterDrop, at: [1110, 380], size: 0.45 }
  - { motif: waterDrop, at: [730, 90], size: 0.25 }
  - { motif: waterDrop, at: [450, 730], size: 0.25 }
around:
  setting: gallery
  colour: slate
  landmark: dropPainting
  motifs: [[dropPainting, concrete], [dropPainting, gold], dropPainting]
