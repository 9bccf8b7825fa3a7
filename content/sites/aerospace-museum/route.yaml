source: survey-early
file: 015-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Museum entrance, ko: 박물관 입구 }
coverage:
  en: The survey covers only the way from the car park to the door.
  ko: 주차장에서 박물관 입구까지만 조사되었습니다.
points:
  - { at: [33.305016, 126.301282], row: 2 }
  - { at: [33.305017, 126.301238], row: 3 }
  - { at: [33.304749, 126.30091] }
  - { at: [33.304674, 126.300769] }
  - { at: [33.304523, 126.300788], row: 5 }
  - { at: [33.304524, 126.300389], row: 6 }
