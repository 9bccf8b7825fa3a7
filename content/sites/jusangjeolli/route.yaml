source: survey-early
file: 022-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Sea viewpoint, ko: 바다 전망 지점 }
coverage:
  en: This route follows the coastal walk. It leaves out the main viewing deck, which has stairs only.
  ko: 해안 산책로를 따라가는 경로입니다. 계단으로만 갈 수 있는 주 전망대는 뺐습니다.
points:
  - { at: [33.238503, 126.426159], row: 2 }
  - { at: [33.238155, 126.425995], row: 3 }
  - { at: [33.238108, 126.426085], row: 6, slope: { degrees: 5, direction: down, lengthM: 20 } }
  - { at: [33.238067, 126.426231], row: 7, slope: { degrees: [2, 3], direction: up }, obstacles: [{ kind: steps, avoidable: true, row: 51, note: { en: 'One branch of the fork has stairs. Heading back to the car park, keep left.', ko: 갈림길 한쪽에 계단이 있습니다. 주차장으로 돌아갈 때는 왼쪽 길로 가야 합니다. } }] }
  - { at: [33.237826, 126.425949], row: 10 }
  - { at: [33.23766, 126.425799], row: 13 }
  - { at: [33.237674, 126.4256] }
  - { at: [33.23763, 126.425353], row: 15 }
  - { at: [33.237779, 126.42515] }
  - { at: [33.237766, 126.424964], row: 17 }
  - { at: [33.237614, 126.424545], row: 19 }
  - { at: [33.237584, 126.42437] }
  - { at: [33.237605, 126.424192] }
  - { at: [33.23775, 126.4241] }
  - { at: [33.238031, 126.424031] }
  - { at: [33.238358, 126.424009], row: 21 }
  - { at: [33.238262, 126.424251] }
  - { at: [33.238028, 126.424337] }
  - { at: [33.237878, 126.424692], row: 23 }
  - { at: [33.23769, 126.425106], row: 25 }
