source: survey-early
file: 014-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Tea field photo spot, ko: 녹차밭 사진 명소 }
coverage:
  en: The way through the building is drawn as a straight line. The side path to the Innisfree building, with slopes of about 12–14%, is left out.
  ko: 건물 안 구간은 직선으로 표시했습니다. 약 12~14% 경사가 있는 이니스프리 방향 길은 제외했습니다.
points:
  - { at: [33.305258, 126.289062], row: 2 }
  - { at: [33.305356, 126.28938], row: 5 }
  - { at: [33.305356, 126.289632], row: 7 }
  - { at: [33.305387, 126.289953], row: 8, slope: { degrees: 6, direction: up } }
  - { at: [33.30554, 126.289729], row: 11, slope: { degrees: 6, direction: up } }
  - { at: [33.305694, 126.289616], row: 13 }
  - { at: [33.30577, 126.289517], row: 14, surface: indoor }
  - { at: [33.30607, 126.289507], row: 19, surface: unknown }
  - { at: [33.306007, 126.289764], row: 24 }
  - { at: [33.305945, 126.289878], row: 25 }
  - { at: [33.305549, 126.290193], row: 26 }
  - { at: [33.305479, 126.290045], row: 36 }
  - { at: [33.305343, 126.289964], row: 37, obstacles: [{ kind: traffic, note: { en: A pedestrian crossing leads to the tea field., ko: 횡단보도를 건너 녹차밭으로 갑니다. } }] }
  - { at: [33.305082, 126.290119], row: 39 }
  - { at: [33.305056, 126.290319], row: 41, obstacles: [{ kind: rough, row: 42, note: { en: The path by the photo spot is gravel., ko: 사진 명소 주변은 자갈길입니다. } }] }
