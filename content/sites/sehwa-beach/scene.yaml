alt:
  en: Two painted chairs and a vase of flowers on a sea wall above pale green water.
  ko: 연한 옥빛 바다 앞 방파제에 색칠한 의자 두 개와 꽃병이 놓여 있습니다.
light: breeze
cover:
  - { motif: cloud, at: [860, 170] }
  - { motif: cloud, at: [250, 130], size: 0.6 }
  - { motif: sea, at: [600, 330] }
  - { area: shallows, outline: M0 470 Q400 420 760 460 T1200 440 L1200 800 0 800Z }
  - { motif: seaRocks, at: [1080, 480], size: 0.5 }
  - { area: land, colour: white, outline: M0 660 L1200 660 L1200 800 0 800Z }
  - { motif: stoneWall, at: [600, 815], size: 1.05, row: { count: 5, width: 1300 } }
  - { motif: chair, at: [390, 700], size: 1.35, colour: yellow, flip: true }
  - { motif: chair, at: [820, 700], size: 1.35, colour: coral }
  - { motif: flowerVase, at: [604, 700], size: 1.2 }
around:
  setting: open
  colour: cream
  landmark: flowerVase
  motifs: [[chair, yellow], [chair, coral], rocks, [cottage, lagoon], seaRocks]
