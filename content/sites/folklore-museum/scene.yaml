alt:
  en: A whale skeleton hangs in a museum hall above visitors, a jar and a stone grandfather.
  ko: 전시실의 관람객과 옹기, 돌하르방 위로 고래 골격이 매달려 있습니다.
light: indoors
backdrop: [teal, navy]
cover:
  - { area: land, colour: ochre, outline: M0 670 L1200 670 L1200 800 0 800Z }
  - { motif: spotlight, at: [600, 720], size: 1.3 }
  - { motif: whaleSkeleton, at: [605, 290], size: 0.88 }
  - { motif: hareubang, at: [290, 730], size: 0.52 }
  - { motif: jar, at: [910, 730], size: 0.7 }
  - { motif: family, at: [600, 760], size: 0.9 }
  - { motif: thatchedHouse, at: [1170, 700], size: 0.55 }
  - { motif: waterCarrier, at: [80, 720], size: 0.6 }
around:
  setting: gallery
  colour: teal
  landmark: whaleSkeleton
  motifs: [thatchedHouse, hareubang, jar, deer]
