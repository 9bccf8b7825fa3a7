alt:
  en: An ancient patterned pot and two glazed vases stand in pools of light.
  ko: 무늬를 새긴 옛 토기와 도자기 두 점이 조명을 받고 있습니다.
light: indoors
backdrop: [plum, ink]
cover:
  - { area: land, colour: bark, outline: M0 690 L1200 690 L1200 800 0 800Z }
  - { motif: spotlight, at: [600, 740], size: 1.2 }
  - { motif: plinth, at: [600, 750], size: 1.35, colour: cream }
  - { motif: ancientPot, at: [600, 576], size: 1.25 }
  - { motif: plinth, at: [300, 720], size: 0.75, colour: concrete }
  - { motif: vase, at: [300, 624], size: 0.9 }
  - { motif: plinth, at: [900, 720], size: 0.75, colour: concrete }
  - { motif: vase, at: [900, 624], size: 0.9, colour: white }
  - { motif: visitor, at: [1100, 770], size: 1.2 }
around:
  setting: gallery
  colour: plum
  landmark: ancientPot
  motifs: [vase, [vase, white], woodenShip, [ancientPot, ochre]]
