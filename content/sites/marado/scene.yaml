alt:
  en: A white lighthouse and a shell-shaped chapel on a flat green island ringed by dark cliffs.
  ko: 검은 절벽에 둘러싸인 평평한 초록 섬에 하얀 등대와 전복 모양의 성당이 있습니다.
light: noon
cover:
  - { motif: cloudBank, at: [260, 380], size: 0.75 }
  - { motif: cloud, at: [1050, 170], size: 0.7 }
  - { motif: sea, at: [600, 370] }
  - { area: reef, outline: M110 660 L400 720 800 716 1110 640 1000 560 200 560Z }
  - { area: cliff, colour: basalt, outline: M120 540 L1090 500 1100 630 800 700 400 704 116 646Z }
  - { area: grass, colour: lime, outline: M120 540 Q300 450 700 440 Q1000 430 1090 500 Q960 600 600 610 Q260 610 120 540Z }
  - { motif: lighthouse, at: [770, 510], size: 1.15 }
  - { motif: shellChapel, at: [450, 560], size: 0.85 }
  - { motif: gulls, at: [480, 170], size: 0.8 }
around:
  setting: open
  colour: lime
  landmark: lighthouse
  motifs: [shellChapel, silverGrass, pricklyPear, seaRocks]
