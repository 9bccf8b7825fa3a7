alt:
  en: Pointed cedars and a round hill are mirrored in a misty pond with water lilies.
  ko: 뾰족한 삼나무와 둥근 오름이 수련 핀 안개 낀 연못에 비칩니다.
light: mist
cover:
  - { motif: oreum, at: [600, 490], size: 1.9, colour: pine, haze: 0.45 }
  - { motif: mist, at: [600, 440] }
  - { area: water, colour: teal, outline: M0 500 L1200 500 L1200 800 0 800Z }
  - { motif: cedar, at: [600, 495], size: 0.36, row: { count: 19, width: 1200 }, haze: 0.3 }
  - { area: flat, colour: grass, outline: M0 480 L1200 480 1200 510 0 510Z }
  - { motif: cedar, at: [170, 510], size: 0.95, row: { count: 4, width: 380 }, reflected: true }
  - { motif: cedar, at: [1030, 510], size: 0.95, row: { count: 4, width: 380 }, reflected: true }
  - { motif: pavilion, at: [620, 505], size: 0.42, reflected: true }
  - { motif: lilyPads, at: [480, 700], size: 1.5 }
  - { motif: lilyPads, at: [800, 660], size: 0.9, colour: white }
  - { motif: gulls, at: [620, 130], size: 0.6, colour: ink }
around:
  setting: forest
  colour: leaf
  landmark: springPool
  motifs: [[trunk, bark], cedar, fern]
