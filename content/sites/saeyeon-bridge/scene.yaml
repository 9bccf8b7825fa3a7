alt:
  en: The sail-shaped tower of Saeyeon Bridge glows at night above the harbour.
  ko: 밤바다 위로 돛 모양의 새연교 주탑이 빛납니다.
light: night
cover:
  - { motif: stars, at: [600, 200] }
  - { motif: moon, at: [300, 190], size: 0.5 }
  - { motif: sea, at: [600, 560] }
  - { motif: boatLamps, at: [600, 560] }
  - { motif: bush, at: [1080, 630], size: 1.5, colour: forest, row: { count: 3, width: 300 } }
  - { motif: sailBridge, at: [580, 630], size: 1.08, reflected: true }
  - { motif: glitter, at: [640, 640], colour: aqua }
  - { motif: fishingBoat, at: [330, 740], size: 0.45 }
around:
  setting: open
  colour: grass
  landmark: harbourBridge
  motifs: [pine, rocks, bush, fishingBoat]
