alt:
  en: A steaming cup of green tea in front of long rows of tea bushes.
  ko: 길게 뻗은 차밭 이랑 앞에 김이 오르는 녹차 한 잔이 놓여 있습니다.
light: breeze
cover:
  - { motif: sanbangsan, at: [930, 330], size: 0.4, haze: 0.55 }
  - { motif: hallasan, at: [240, 330], size: 0.6, haze: 0.65 }
  - { motif: cropRows, at: [600, 330], size: 1.05 }
  - { motif: teaCup, at: [600, 760], size: 1.4 }
around:
  setting: open
  colour: leaf
  landmark: teaCup
  motifs: [bush, [bush, grass], tree]
