alt:
  en: A low concrete hangar grown over with grass stands in a field, with Sanbangsan far behind.
  ko: 풀에 덮인 낮은 콘크리트 격납고가 밭 가운데 있고 멀리 산방산이 보입니다.
light: mist
cover:
  - { motif: cloudBank, at: [400, 420], size: 1.2 }
  - { motif: sanbangsan, at: [880, 420], size: 0.6, haze: 0.55 }
  - { area: land, colour: straw, haze: 0.2, outline: M0 415 L1200 415 L1200 800 0 800Z }
  - { motif: hangar, at: [1080, 460], size: 0.25, haze: 0.3 }
  - { motif: hangar, at: [130, 455], size: 0.2, haze: 0.3 }
  - { motif: hangar, at: [560, 600], size: 1.05 }
  - { area: earth, colour: wood, outline: M0 598 L1200 598 L1200 800 0 800Z }
  - { motif: bush, at: [600, 660], size: 0.3, row: { count: 18, width: 1200 }, colour: grass }
  - { motif: bush, at: [600, 730], size: 0.45, row: { count: 13, width: 1240 }, colour: grass }
  - { motif: bush, at: [600, 820], size: 0.65, row: { count: 9, width: 1200 }, colour: leaf }
  - { motif: gulls, at: [640, 200], size: 0.6, colour: slate }
around:
  setting: open
  colour: moss
  landmark: hangar
  motifs: [hangar, silverGrass, [reeds, straw]]
