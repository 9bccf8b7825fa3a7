alt:
  en: A thatched stone house with roped roof, behind a gate whose three bars are down.
  ko: 정낭 세 개가 모두 내려진 입구 뒤로 새끼줄로 지붕을 엮은 초가가 있습니다.
light: morning
cover:
  - { motif: cloud, at: [330, 150], size: 0.9 }
  - { motif: cloud, at: [980, 190], size: 0.6 }
  - { motif: treeline, at: [600, 480], colour: leaf, haze: 0.35 }
  - { area: earth, colour: sand, outline: M0 520 L1200 520 L1200 800 0 800Z }
  - { motif: tangerineTree, at: [1040, 560] }
  - { motif: thatchedHouse, at: [60, 540], size: 0.6 }
  - { motif: thatchedHouse, at: [600, 590], size: 1.3 }
  - { motif: jar, at: [930, 650], size: 0.5 }
  - { motif: stoneWall, at: [190, 770], size: 1.15 }
  - { motif: stoneWall, at: [1010, 770], size: 1.15 }
  - { motif: jeongnang, at: [600, 765], size: 1.1 }
around:
  setting: open
  colour: straw
  landmark: thatchedHouse
  motifs: [thatchedHouse, stoneWall, jar, bush, tangerineTree]
