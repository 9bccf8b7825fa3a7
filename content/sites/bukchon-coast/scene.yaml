alt:
  en: A lamp glows on an old stone beacon at dusk, with the low islet of Daryeodo offshore.
  ko: 해 질 녘 옛 도대불에 등불이 켜져 있고 앞바다에 나지막한 다려도가 보입니다.
light: dusk
cover:
  - { motif: stars, at: [600, 100] }
  - { motif: streaks, at: [900, 340] }
  - { motif: sea, at: [600, 480] }
  - { motif: flatIslet, at: [860, 500], size: 0.9 }
  - { motif: pavilion, at: [880, 470], size: 0.14 }
  - { area: reef, outline: M0 660 L600 680 760 750 800 820 0 820Z }
  - { motif: stoneBeacon, at: [480, 730], size: 1.35 }
  - { motif: fishingBoat, at: [900, 660], size: 0.55, flip: true }
around:
  setting: open
  colour: grass
  landmark: stoneBeacon
  motifs: [[cottage, blue], stoneWall, reeds, fishingBoat, mandarinDuck]
