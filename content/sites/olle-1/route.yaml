source: survey-2021
file: olle-wheelchair.csv
start: { en: Jongdal village office, ko: 종달리사무소 }
end: { en: Seaside pavilion, ko: 바닷가 정자 }
coverage:
  en: The survey covers about the first 1.8 km of the 4.6 km section, with few points, so the line cuts some bends. The surveyors' report has the climb starting earlier, at the village tree.
  ko: 4.6km 구간 중 처음 약 1.8km만 조사되었고, 조사 지점이 적어 굽은 길 일부가 직선으로 표시됩니다. 조사 보고서에는 오르막이 마을 퐁낭에서부터 시작된다고 적혀 있습니다.
points:
  # The paving is from Jeju Province's written report.
  - { at: [33.492819, 126.900604], row: 2, surface: paved }
  # The report starts the climb at this tree, though it also calls the village lane flat. The figure is on row 4.
  - { at: [33.49271, 126.900092], row: 3, slope: { reported: sloped, direction: up, untilRow: 4 } }
  - { at: [33.48948, 126.905322], row: 4, slope: { degrees: [2, 5], direction: up, untilRow: 5 } }
  # The bicycles are from the report, which gives no exact place.
  - { at: [33.488941, 126.905067], row: 5, obstacles: [{ kind: traffic, note: { en: The path is shared with bicycles., ko: 자전거와 함께 쓰는 길입니다. } }] }
  - { at: [33.485689, 126.902038], row: 6 }
  - { at: [33.484408, 126.901778], row: 7 }
  - { at: [33.483184, 126.901669], row: 8 }
  - { at: [33.482192, 126.901667], row: 9 }
  - { at: [33.481881, 126.901726], row: 10 }
  - { at: [33.480461, 126.902983], row: 11 }
