source: survey-early
file: 048-2.csv
start: { en: Accessible parking, ko: 장애인 주차장 }
end: { en: Crater rim, ko: 분화구 정상 }
coverage:
  en: Return the same way. The path onwards from the rim narrows to 1 m and drops at up to about 25%.
  ko: 온 길로 돌아가는 것이 좋습니다. 정상에서 이어지는 길은 폭이 1m로 좁아지고 내리막이 최대 약 25%입니다.
points:
  - { at: [33.434977, 126.688232], row: 30 }
  - { at: [33.434917, 126.68839], row: 31 }
  - { at: [33.434698, 126.688392], row: 32, surface: flagstone, obstacles: [{ kind: lip, note: { en: Just inside the entrance., ko: 입구 바로 안쪽에 있습니다. } }] }
  - { at: [33.434562, 126.688523], row: 34, slope: { reported: level } }
  - { at: [33.434069, 126.68871], row: 37 }
  - { at: [33.433844, 126.688874], row: 42 }
  - { at: [33.433725, 126.688878], row: 43, slope: { reported: sloped, direction: up } }
  - { at: [33.433618, 126.688934] }
  - { at: [33.43344, 126.688957], row: 10, slope: { reported: level, untilRow: 11 }, obstacles: [{ kind: narrow, widthCm: 120, note: { en: Keep to the strip of flat slabs beside the stony path., ko: 돌길 옆의 평평한 돌판을 따라가야 합니다. } }] }
  - { at: [33.433391, 126.688947], row: 46, slope: { reported: sloped, direction: down } }
  - { at: [33.43253, 126.688907] }
  - { at: [33.432238, 126.688925], row: 11, surface: unknown, slope: { degrees: [7, 10], direction: up, lengthM: 300 } }
  - { at: [33.432188, 126.688929], row: 47, slope: { reported: sloped, direction: up } }
  - { at: [33.431964, 126.689623], row: 48, slope: { reported: sloped, direction: up } }
  - { at: [33.431673, 126.690034], row: 50, slope: { reported: sloped, direction: up } }
  - { at: [33.431381, 126.690483] }
  - { at: [33.431386, 126.69054], row: 12 }
  - { at: [33.431606, 126.690707] }
  - { at: [33.431952, 126.690819], row: 51 }
  - { at: [33.432309, 126.690738] }
  - { at: [33.432676, 126.690711], row: 13 }
  - { at: [33.432598, 126.690607], row: 14 }
