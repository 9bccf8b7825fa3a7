alt:
  en: Poem stones stand on a grassy shore below the great crater of Seongsan Ilchulbong.
  ko: 성산일출봉 아래 풀밭 해안에 시비들이 서 있습니다.
light: golden
cover:
  - { motif: sun, at: [330, 220], size: 1.1 }
  - { motif: streaks, at: [900, 130] }
  - { motif: sea, at: [600, 440] }
  - { motif: ilchulbong, at: [640, 450], size: 1.3, haze: 0.12 }
  - { area: grass, outline: M0 620 Q400 560 800 600 T1200 560 L1200 800 0 800Z }
  - { motif: poemStone, at: [850, 650], size: 0.55, colour: stone }
  - { motif: poemStone, at: [470, 750], size: 1.15 }
  - { motif: canola, at: [900, 840], colour: white, row: { count: 3, width: 500 } }
  - { motif: canola, at: [110, 820], colour: white }
around:
  setting: open
  colour: grass
  landmark: poemStone
  motifs: [[poemStone, stone], [canola, white], reeds, seaRocks]
