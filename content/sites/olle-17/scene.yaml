alt:
  en: An airliner flies over the dragon-headed rock of Yongduam at dusk, with boat lamps on the horizon.
  ko: 해 질 녘 용두암 위로 비행기가 날고 수평선에 고깃배 불빛이 켜져 있습니다.
light: dusk
cover:
  - { motif: stars, at: [600, 80] }
  - { motif: sun, at: [520, 390], size: 1.7, colour: peach }
  - { motif: streaks, at: [200, 450] }
  - { motif: sea, at: [600, 560] }
  - { motif: boatLamps, at: [600, 560] }
  - { motif: airliner, at: [420, 160], size: 0.75, turn: -12, lit: true }
  - { motif: dragonRock, at: [680, 740], size: 1.2 }
  - { motif: spray, at: [440, 770], size: 0.6, lit: true }
  - { motif: seaRocks, at: [180, 790] }
around:
  setting: open
  colour: grass
  landmark: dragonRock
  motifs: [rocks, pine, ribbonPost, seaRocks, fishingBoat]
