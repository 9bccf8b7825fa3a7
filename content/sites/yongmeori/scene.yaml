alt:
  en: The rock dome of Sanbangsan towers over the layered sandstone shore of Yongmeori.
  ko: 층층이 쌓인 용머리해안 위로 종 모양의 산방산이 우뚝 솟아 있습니다.
light: spring
cover:
  - { motif: cloud, at: [230, 220], size: 0.9 }
  - { motif: cloud, at: [1000, 170], size: 0.8 }
  - { motif: sanbangsan, at: [600, 490], size: 1.2 }
  - { motif: sea, at: [600, 520] }
  - { area: flowers, outline: M0 470 Q600 440 1200 480 L1200 560 0 560Z }
  - { area: strata, outline: M0 560 Q160 500 320 550 Q460 500 580 570 Q720 530 820 610 Q900 610 930 720 Q500 760 0 740Z }
  - { motif: spray, at: [940, 750], size: 0.5 }
  - { motif: seaRocks, at: [260, 780], size: 0.6, colour: wood }
around:
  setting: open
  colour: grass
  landmark: [rocks, ochre]
  motifs: [canola, [rocks, ochre], pony, [seaRocks, ochre]]
