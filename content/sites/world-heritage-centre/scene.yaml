alt:
  en: A volcanic cone cut open to show lava rising inside it and flowing away underground.
  ko: 오름의 단면 속에서 용암이 솟아올라 땅속으로 흘러갑니다.
light: morning
cover:
  - { motif: cloud, at: [230, 190], size: 0.8 }
  - { motif: oreum, at: [130, 470], size: 0.6, haze: 0.5 }
  - { motif: ilchulbong, at: [1050, 470], size: 0.45, haze: 0.5 }
  - { motif: volcanoSection, at: [600, 470], size: 1.05 }
around:
  setting: gallery
  colour: forest
  landmark: [oreumPhotograph, sky]
  motifs: [[stalagmites, ochre], basaltColumns, oreumPhotograph, deer]
