alt:
  en: A round pool of spring water ringed with black stones, with surf breaking just behind it.
  ko: 검은 돌로 둘러싼 용천수 물웅덩이 바로 뒤에서 파도가 부서집니다.
light: noon
cover:
  - { motif: cloud, at: [860, 150], size: 1.1 }
  - { motif: cloud, at: [180, 210], size: 0.7 }
  - { motif: sea, at: [600, 280] }
  - { motif: surf, at: [600, 380] }
  - { motif: spray, at: [420, 480], size: 1.3 }
  - { motif: spray, at: [820, 470], size: 0.8 }
  - { area: reef, colour: slate, outline: M0 480 L240 450 560 470 900 446 1200 480 1200 820 0 820Z }
  - { motif: springPool, at: [600, 630], size: 1.25 }
  - { motif: swimRing, at: [700, 670], size: 0.8, colour: yellow }
  - { motif: gulls, at: [640, 190], size: 0.7 }
around:
  setting: open
  colour: grass
  landmark: springPool
  motifs: [rocks, reeds, bush, pine, palm, seaRocks]
