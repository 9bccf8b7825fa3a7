alt:
  en: A paraglider floats over Seoubong hill and a curved bay of emerald water.
  ko: 서우봉과 에메랄드빛 둥근 해변 위로 패러글라이더가 떠 있습니다.
light: noon
cover:
  - { motif: cloud, at: [200, 220], size: 0.8 }
  - { motif: sea, at: [600, 400] }
  - { motif: oreum, at: [900, 420], size: 1.15, colour: leaf }
  - { area: shallows, outline: M100 520 Q500 430 1200 440 L1200 800 0 800Z }
  - { area: beach, colour: cream, outline: M1260 450 Q860 480 860 570 Q800 700 -60 740 L-60 860 1260 860Z }
  - { motif: paraglider, at: [520, 330], size: 1.25 }
  - { motif: kayak, at: [470, 590], size: 0.5 }
  - { motif: parasol, at: [930, 660], size: 0.45, colour: yellow }
  - { motif: parasol, at: [760, 780], size: 0.6, colour: coral }
  - { motif: palm, at: [1120, 760] }
around:
  setting: open
  colour: cream
  landmark: [parasol, yellow]
  motifs: [palm, [parasol, coral], rocks, kayak]
