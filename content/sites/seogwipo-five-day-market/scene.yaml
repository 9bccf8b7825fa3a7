alt:
  en: Persimmon-dyed clothes hang on a line above glazed jars and baskets of fruit.
  ko: 옹기와 과일 바구니 위로 감물 들인 갈옷이 줄에 걸려 있습니다.
light: indoors
backdrop: [mint, cream]
cover:
  - { motif: bunting, at: [600, 20] }
  - { motif: dyedClothes, at: [600, 190] }
  - { motif: dyedClothes, at: [-230, 190] }
  - { motif: dyedClothes, at: [1430, 190] }
  - { area: land, colour: teal, outline: M0 620 L1200 620 L1200 800 0 800Z }
  - { motif: jar, at: [330, 720], size: 1.3, colour: wood }
  - { motif: jar, at: [110, 700], size: 0.9 }
  - { motif: jar, at: [520, 750], size: 0.8 }
  - { motif: basket, at: [800, 750], size: 1.35 }
  - { motif: crate, at: [1090, 720], size: 0.9, colour: lime }
around:
  setting: market
  colour: clay
  landmark: [stall, clay]
  motifs: [[stall, leaf], jar, basket, riceSacks]
