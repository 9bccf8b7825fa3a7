alt:
  en: A family watches a great ray and shoals of fish glide through a giant tank.
  ko: 한 가족이 대형 수조 속을 헤엄치는 커다란 가오리와 물고기 떼를 바라봅니다.
light: underwater
cover:
  - { motif: beams, at: [400, 0], size: 1.1 }
  - { motif: shoal, at: [900, 490], haze: 0.2, flip: true }
  - { motif: shoal, at: [280, 480], colour: yellow }
  - { motif: manta, at: [590, 280], size: 1.15, turn: 18 }
  - { motif: jellyfish, at: [1080, 190], size: 0.7 }
  - { motif: jellyfish, at: [110, 200], size: 0.5 }
  - { motif: kelp, at: [600, 720], size: 0.6, row: { count: 8, width: 1200 }, haze: 0.5 }
  - { motif: coral, at: [260, 710], size: 0.7 }
  - { motif: coral, at: [950, 710], size: 0.6, colour: pink }
  - { area: land, colour: navy, outline: M0 690 L1200 690 L1200 800 0 800Z }
  - { motif: family, at: [640, 770], size: 1.1 }
around:
  setting: aquarium
  colour: navy
  landmark: manta
  motifs: [shoal, jellyfish, coral, kelp, dolphin, [shoal, yellow]]
