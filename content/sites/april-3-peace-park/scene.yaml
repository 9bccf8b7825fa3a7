alt:
  en: A single red camellia lies before the bowl-shaped memorial hall, under a quiet sky.
  ko: 고요한 하늘 아래 그릇 모양의 기념관 앞에 붉은 동백꽃 한 송이가 놓여 있습니다.
light: mist
cover:
  - { motif: hallasan, at: [760, 440], haze: 0.72 }
  - { motif: treeline, at: [600, 490], haze: 0.55 }
  - { area: land, colour: moss, haze: 0.35, outline: M0 520 L1200 520 L1200 800 0 800Z }
  - { motif: vesselHall, at: [600, 540], size: 1.1 }
  - { motif: gulls, at: [380, 170], size: 0.6, colour: slate }
  - { area: land, colour: moss, outline: M0 640 Q600 600 1200 640 L1200 800 0 800Z }
  - { motif: camellia, at: [600, 680], size: 0.85 }
around:
  setting: open
  colour: moss
  landmark: vesselHall
  motifs: [cedar, camelliaTree, [tree, pine], [canola, white], [bush, pine]]
