alt:
  en: A white dove carries an olive sprig over Hallasan and the sea.
  ko: 하얀 비둘기가 올리브 가지를 물고 한라산과 바다 위를 납니다.
light: noon
cover:
  - { motif: cloud, at: [200, 560] }
  - { motif: cloud, at: [1000, 520], size: 0.8 }
  - { motif: hallasan, at: [600, 720], size: 0.7, haze: 0.2 }
  - { motif: sea, at: [600, 715] }
  - { motif: dove, at: [600, 430], size: 1.1 }
around:
  setting: gallery
  colour: blue
  landmark: dove
  motifs: [[oreumPhotograph, sky], dove, camelliaTree]
