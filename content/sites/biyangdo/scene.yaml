alt:
  en: A rock shaped like an elephant stands in the sea, beside the green peak of Biyangdo.
  ko: 비양도의 푸른 봉우리 옆 바다에 코끼리 모양의 바위가 서 있습니다.
light: breeze
cover:
  - { motif: cloudBank, at: [350, 470] }
  - { motif: sea, at: [600, 470] }
  - { motif: biyangdo, at: [930, 474], size: 1.5, haze: 0.2 }
  - { motif: elephantRock, at: [540, 700], size: 1.3 }
  - { motif: gulls, at: [470, 210] }
  - { motif: seaRocks, at: [960, 770], size: 0.8 }
around:
  setting: open
  colour: grass
  landmark: elephantRock
  motifs: [[cottage, orange], pine, rocks, silverGrass, seaRocks, fishingBoat]
