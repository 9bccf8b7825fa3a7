alt:
  en: An arched market arcade lined with fruit stalls, with a water channel down the middle.
  ko: 과일 가게가 늘어선 아치형 시장 한가운데로 물길이 흐릅니다.
light: indoors
cover:
  - { motif: arcade, at: [600, 440] }
  - { area: flat, colour: wood, outline: M590 470 L610 470 760 800 440 800Z }
  - { area: water, colour: lagoon, outline: M595 470 L605 470 710 800 490 800Z }
  - { motif: koi, at: [600, 740], size: 0.6, turn: -60 }
  - { motif: visitor, at: [500, 610], size: 0.6 }
  - { motif: visitor, at: [690, 570], size: 0.45, colour: blue }
  - { motif: reeds, at: [600, 600], size: 0.35 }
  - { motif: basket, at: [290, 830], size: 1.1 }
  - { motif: basket, at: [910, 830], size: 1.1 }
around:
  setting: market
  colour: teal
  landmark: [stall, orange]
  motifs: [[stall, teal], [stall, gold], crate, bush]
