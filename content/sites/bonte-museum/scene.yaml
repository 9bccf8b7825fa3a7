alt:
  en: Sharp planes of bare concrete and a traditional tiled wall stand over still water.
  ko: 노출 콘크리트의 반듯한 면과 전통 기와 담장이 잔잔한 물 위에 서 있습니다.
light: breeze
cover:
  - { motif: sun, at: [900, 150], size: 0.6 }
  - { motif: sanbangsan, at: [1090, 540], size: 0.4, haze: 0.5 }
  - { area: water, colour: teal, outline: M0 540 L1200 540 L1200 800 0 800Z }
  - { motif: concreteCourt, at: [610, 550], size: 1.05, reflected: true }
  - { motif: lilyPads, at: [820, 730] }
around:
  setting: gallery
  colour: concrete
  landmark: [abstractPainting, rose]
  motifs: [[vase, white], sculpture, jar, [abstractPainting, gold]]
