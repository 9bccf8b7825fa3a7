alt:
  en: Two dolphins leap from the waves just off a rocky shore.
  ko: 갯바위 앞바다에서 돌고래 두 마리가 물 위로 뛰어오릅니다.
light: morning
cover:
  - { motif: sun, at: [860, 180], size: 0.8 }
  - { motif: cloud, at: [250, 190], size: 0.9 }
  - { motif: sea, at: [600, 420] }
  - { motif: dolphin, at: [820, 520], size: 0.8, turn: 14 }
  - { motif: spray, at: [330, 630], size: 0.7 }
  - { motif: dolphin, at: [540, 410], size: 1.4, turn: -16 }
  - { motif: spray, at: [690, 620], size: 0.35 }
  - { motif: surf, at: [600, 690] }
  - { area: reef, outline: M0 760 L400 770 800 750 1200 720 1200 820 0 820Z }
around:
  setting: open
  colour: grass
  landmark: springPool
  motifs: [rocks, reeds, cairn, [cottage, blue], pine, dolphin]
