alt:
  en: A rocket climbs through the stars, with a yellow propeller plane below.
  ko: 별 사이로 로켓이 솟아오르고 아래에는 노란 프로펠러 비행기가 납니다.
light: indoors
backdrop: [navy, blue]
cover:
  - { motif: stars, at: [600, 240], size: 1.1 }
  - { motif: moon, at: [930, 170], size: 0.55 }
  - { motif: cloudBank, at: [200, 830] }
  - { motif: cloudBank, at: [1000, 840], size: 1.1 }
  - { motif: rocket, at: [560, 560], size: 1.1, turn: 20 }
  - { motif: propellerPlane, at: [850, 560], size: 0.8, turn: -10 }
  - { motif: planet, at: [270, 230], size: 0.45, colour: coral }
around:
  setting: gallery
  colour: navy
  landmark: parkedRocket
  motifs: [propellerPlane, planet, airliner, [propellerPlane, silver]]
