alt:
  en: An eagle owl with orange eyes perches on a branch in front of the moon.
  ko: 주황색 눈의 수리부엉이가 달을 등지고 나뭇가지에 앉아 있습니다.
light: dusk
cover:
  - { motif: stars, at: [600, 200] }
  - { motif: disc, at: [600, 350], size: 0.92 }
  - { motif: oreum, at: [250, 800], size: 1.2, colour: plum }
  - { motif: oreum, at: [1000, 800], colour: navy }
  - { motif: leafyBranch, at: [150, 630], size: 1.7 }
  - { motif: leafyBranch, at: [-200, 600], size: 1.2 }
  - { motif: owl, at: [600, 670], size: 1.3, lit: true }
around:
  setting: open
  colour: grass
  landmark: owl
  motifs: [deer, tree, silverGrass, cedar]
