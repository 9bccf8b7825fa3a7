source: survey-2020
file: olle-wheelchair.csv
start: { en: Sagye Port, ko: 사계포구 }
end: { en: Songaksan car park, ko: 송악산 주차장 }
points:
  - { at: [33.228003, 126.305552], row: 32 }
  - { at: [33.227915, 126.305181], row: 31 }
  - { at: [33.227898, 126.304892], row: 30 }
  - { at: [33.22743, 126.303033], row: 29, obstacles: [{ kind: narrow, widthCm: 160 }] }
  - { at: [33.227237, 126.302166], row: 28 }
  - { at: [33.225594, 126.299998], row: 27 }
  - { at: [33.225167, 126.299682], row: 26 }
  - { at: [33.224821, 126.299062], row: 25 }
  - { at: [33.223171, 126.296115], row: 23, surface: mat, slope: { reported: sloped }, obstacles: [{ kind: narrow, widthCm: 110, note: { en: Coir matting on a slight incline., ko: 야자 매트가 깔려 있고 약간 비탈집니다. } }] }
  - { at: [33.222918, 126.295707], row: 22, surface: unknown }
  - { at: [33.222404, 126.294962], row: 21, obstacles: [{ kind: narrow, widthCm: 85, note: { en: Under the pines., ko: 소나무 그늘 구간입니다. } }] }
  - { at: [33.220304, 126.294395], row: 20 }
  - { at: [33.216642, 126.293297], row: 19 }
  - { at: [33.21534, 126.294164], row: 18 }
  - { at: [33.214085, 126.293777], row: 17, obstacles: [{ kind: narrow, widthCm: 170 }] }
  - { at: [33.211975, 126.292342], row: 16, slope: { degrees: 5, direction: down, lengthM: 57 } }
  - { at: [33.208113, 126.291504], row: 15 }
  - { at: [33.207127, 126.290673], row: 14 }
  - { at: [33.206661, 126.290183], row: 13 }
  - { at: [33.206082, 126.289768], row: 12 }
