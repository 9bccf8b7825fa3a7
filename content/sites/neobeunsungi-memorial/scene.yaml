alt:
  en: Small stone-ringed graves lie under pines, with a pinwheel and white flowers left beside them.
  ko: 소나무 아래 돌로 두른 작은 무덤들 곁에 바람개비와 흰 꽃이 놓여 있습니다.
light: mist
cover:
  - { motif: sun, at: [640, 270], size: 0.9 }
  - { motif: sea, at: [600, 470] }
  - { area: grass, colour: moss, haze: 0.15, outline: M0 530 Q600 490 1200 540 L1200 800 0 800Z }
  - { motif: pine, at: [960, 580], size: 1.05, haze: 0.35, flip: true }
  - { motif: pine, at: [240, 620], size: 1.3, haze: 0.12 }
  - { motif: stoneMound, at: [820, 630], size: 0.8 }
  - { motif: stoneMound, at: [540, 720], size: 1.45 }
  - { motif: pinwheel, at: [740, 740], size: 1.2 }
  - { motif: canola, at: [330, 780], size: 0.6, colour: white }
around:
  setting: open
  colour: moss
  landmark: memorialStone
  motifs: [pine, stoneMound, [canola, white]]
