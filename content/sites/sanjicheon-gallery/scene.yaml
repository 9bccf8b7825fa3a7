alt:
  en: Two old inns joined into a gallery, with a tall chimney, glow beside a stream at dusk.
  ko: 해 질 녘 산지천 옆, 높은 굴뚝이 있는 옛 여관 두 채를 이은 갤러리에 불이 켜져 있습니다.
light: dusk
cover:
  - { motif: stars, at: [600, 100] }
  - { motif: cottage, at: [110, 600], size: 0.9, colour: blue, haze: 0.3 }
  - { motif: cottage, at: [1090, 600], size: 0.9, haze: 0.3 }
  - { area: water, outline: M0 600 L1200 600 L1200 800 0 800Z }
  - { motif: twinInns, at: [600, 600], size: 1.02, reflected: true }
  - { motif: stoneWall, at: [600, 636], size: 0.45, row: { count: 10, width: 1300 } }
  - { motif: tree, at: [240, 600], size: 0.6 }
  - { motif: tree, at: [970, 600], size: 0.55 }
  - { motif: glitter, at: [450, 660], size: 0.8, colour: gold }
around:
  setting: gallery
  colour: silver
  landmark: camera
  motifs: [[oreumPhotograph, stone], [abstractPainting, slate], [oreumPhotograph, sky]]
