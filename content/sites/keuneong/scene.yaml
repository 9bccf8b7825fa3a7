alt:
  en: A gap in the trees, shaped like the Korean peninsula, opens onto sky and sea.
  ko: 한반도 모양으로 트인 나무 사이로 하늘과 바다가 보입니다.
light: morning
cover:
  - { motif: cloud, at: [640, 300], size: 0.5 }
  - { motif: sea, at: [600, 390] }
  - { motif: peninsulaGap, at: [600, 410], size: 1.12 }
around:
  setting: open
  colour: leaf
  landmark: ribbonPost
  motifs: [[tree, pine], bush, rocks, seaRocks]
