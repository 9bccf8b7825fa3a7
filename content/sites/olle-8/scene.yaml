alt:
  en: The long sheer cliff of Baksugijeong at sunset, with a red harbour lighthouse in front.
  ko: 노을 속 병풍 같은 박수기정 절벽 앞에 빨간 등대가 서 있습니다.
light: sunset
cover:
  - { motif: sun, at: [290, 430], size: 0.9 }
  - { motif: streaks, at: [420, 170], size: 1.2 }
  - { motif: sea, at: [600, 520] }
  - { motif: glitter, at: [290, 522] }
  - { motif: bush, at: [880, 285], size: 0.6, row: { count: 11, width: 740 }, colour: pine, haze: 0.4 }
  - { area: cliff, colour: plum, haze: 0.3, outline: M440 540 L470 400 490 290 700 262 1200 240 1200 570Z }
  - { motif: seaRocks, at: [450, 548], size: 0.5, haze: 0.2 }
  - { motif: seaRocks, at: [1050, 575], size: 0.6, haze: 0.1 }
  - { area: reef, outline: M600 730 L1220 700 1220 820 520 820Z }
  - { motif: lighthouse, at: [770, 724], size: 1.35, colour: red, lit: true }
  - { motif: fishingBoat, at: [380, 680], size: 0.5 }
  - { motif: gulls, at: [330, 270], size: 0.8, colour: plum }
around:
  setting: open
  colour: grass
  landmark: [lighthouse, red]
  motifs: [rocks, ribbonPost, bush, palm, cottage, seaRocks, fishingBoat]
