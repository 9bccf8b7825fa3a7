alt:
  en: A camera on a tripod faces a wide photograph of volcanic cones at sunset.
  ko: 삼각대 위의 카메라와 노을 진 오름을 담은 파노라마 사진이 있습니다.
light: indoors
backdrop: [slate, basalt]
cover:
  - { area: land, colour: wood, outline: M0 650 L1200 650 L1200 800 0 800Z }
  - { motif: spotlight, at: [600, 700], size: 1.5 }
  - { motif: oreumPhotograph, at: [600, 290], size: 1.12 }
  - { motif: oreumPhotograph, at: [-170, 290], size: 0.9, colour: sky }
  - { motif: oreumPhotograph, at: [1370, 290], size: 0.9, colour: violet }
  - { area: land, colour: cream, outline: M0 500 L1200 500 1200 650 0 650Z }
  - { motif: stoneWall, at: [600, 670], size: 0.4, row: { count: 11, width: 1300 } }
  - { motif: camera, at: [740, 850] }
  - { motif: cairn, at: [360, 760], size: 0.8 }
around:
  setting: gallery
  colour: cream
  landmark: camera
  motifs: [oreumPhotograph, [oreumPhotograph, sky], [oreumPhotograph, violet], cairn]
