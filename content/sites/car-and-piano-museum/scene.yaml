alt:
  en: A red vintage car and a black grand piano on show together.
  ko: 빨간 클래식 자동차와 검은 그랜드 피아노가 함께 전시되어 있습니다.
light: indoors
backdrop: [peach, cream]
cover:
  - { motif: disc, at: [640, 380], colour: white }
  - { area: land, colour: teal, outline: M0 520 L1200 520 L1200 800 0 800Z }
  - { motif: piano, at: [770, 550], size: 1.05 }
  - { motif: vintageCar, at: [530, 730], size: 1.25 }
  - { motif: lamp, at: [130, 230], size: 0.8, colour: teal }
  - { motif: lamp, at: [1080, 230], size: 0.8, colour: teal }
around:
  setting: gallery
  colour: peach
  landmark: vintageCar
  motifs: [piano, [vintageCar, teal], [vintageCar, gold]]
