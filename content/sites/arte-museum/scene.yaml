alt:
  en: A visitor faces a towering wave of light beneath an aurora.
  ko: 오로라 아래에서 한 관람객이 거대한 빛의 파도를 마주합니다.
light: indoors
backdrop: [ink, navy]
cover:
  - { motif: aurora, at: [600, 170] }
  - { motif: stars, at: [600, 200] }
  - { area: land, colour: navy, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: wave, at: [600, 620], size: 1.2, reflected: true }
  - { motif: lightBloom, at: [1090, 300], size: 0.7 }
  - { motif: lightBloom, at: [110, 250], size: 0.5, colour: violet }
  - { motif: visitor, at: [800, 750], colour: ink }
around:
  setting: gallery
  colour: ink
  landmark: wave
  motifs: [lightBloom, waterfall, [jellyfish, aqua], [lightBloom, violet]]
