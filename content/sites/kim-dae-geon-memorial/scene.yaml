alt:
  en: A small wooden sailing ship nears a shore where a white church stands.
  ko: 작은 목선이 하얀 성당이 서 있는 해안으로 다가갑니다.
light: dawn
cover:
  - { motif: sun, at: [420, 280] }
  - { motif: streaks, at: [900, 130] }
  - { motif: sea, at: [600, 470] }
  - { motif: brotherIslets, at: [150, 472], size: 0.35, haze: 0.5 }
  - { area: reef, outline: M620 540 L760 500 1200 490 1200 600 820 590Z }
  - { area: grass, outline: M660 530 Q800 470 1200 470 L1200 560 820 560Z }
  - { motif: church, at: [820, 530], size: 0.85 }
  - { motif: woodenShip, at: [450, 710], size: 1.05 }
  - { motif: surf, at: [600, 760] }
around:
  setting: open
  colour: grass
  landmark: church
  motifs: [palm, pine, stoneWall, [canola, white], bush, woodenShip]
