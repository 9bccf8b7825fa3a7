alt:
  en: A haenyeo with her orange float stands on the rocks, with Beomseom behind her.
  ko: 주황색 테왁을 멘 해녀가 범섬을 등지고 갯바위에 서 있습니다.
light: dawn
cover:
  - { motif: sun, at: [860, 330], size: 0.8 }
  - { motif: cloud, at: [260, 170], size: 0.8 }
  - { motif: sea, at: [600, 470] }
  - { motif: cliffIslet, at: [830, 474], size: 0.85, haze: 0.25 }
  - { motif: fishingBoat, at: [880, 620], size: 0.5, colour: red, flip: true }
  - { area: reef, outline: M0 690 L260 670 600 700 760 760 800 820 0 820Z }
  - { motif: haenyeo, at: [490, 710], size: 1.5 }
  - { motif: gulls, at: [760, 200], size: 0.7 }
around:
  setting: open
  colour: grass
  landmark: haenyeo
  motifs: [[cottage, blue], rocks, crinum, palm, fishingBoat]
