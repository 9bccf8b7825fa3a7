alt:
  en: A low white museum with an open concrete frame is mirrored in a still pool.
  ko: 낮고 하얀 미술관 건물이 잔잔한 거울 연못에 비칩니다.
light: dawn
cover:
  - { motif: hallasan, at: [700, 380], size: 0.95, haze: 0.55 }
  - { motif: cloud, at: [280, 160], size: 0.8 }
  - { motif: treeline, at: [600, 450], haze: 0.3 }
  - { area: water, outline: M0 500 L1200 500 L1200 800 0 800Z }
  - { motif: framedHall, at: [600, 505], size: 0.98, reflected: true }
  - { motif: ripples, at: [760, 730], size: 1.2 }
  - { motif: gulls, at: [900, 130], size: 0.6 }
around:
  setting: gallery
  colour: cream
  landmark: [abstractPainting, red]
  motifs: [[oreumPhotograph, sky], [abstractPainting, violet], sculpture]
