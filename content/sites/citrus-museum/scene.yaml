alt:
  en: A big hallabong, a tangerine and a cut slice under a fruiting branch.
  ko: 열매 달린 가지 아래 커다란 한라봉과 감귤, 자른 귤 조각이 놓여 있습니다.
light: morning
backdrop: [teal, lagoon]
cover:
  - { motif: disc, at: [600, 440], colour: mint }
  - { area: land, colour: cream, outline: M0 660 L1200 660 L1200 800 0 800Z }
  - { motif: tangerineBranch, at: [-20, 60] }
  - { motif: tangerineBranch, at: [1240, 50], size: 0.9, flip: true }
  - { motif: hallabong, at: [600, 710], size: 1.85 }
  - { motif: tangerine, at: [330, 740], size: 0.95 }
  - { motif: citrusSlice, at: [860, 750], size: 1.1 }
around:
  setting: open
  colour: grass
  landmark: hallabong
  motifs: [tangerineTree, crate, bush, stoneWall]
