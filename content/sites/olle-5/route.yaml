source: survey-2021
file: 제주특별자치도_세천포구_무장애여행위치정보.csv
start: { en: Secheon Port, ko: 세천포구 }
end: { en: Fisheries science institute, ko: 국립수산과학원 앞 }
coverage:
  en: The survey covers about 1 km at the eastern end of the 2.4 km section. The way from Secheon Port to Wimi Port was not surveyed.
  ko: 2.4km 구간 중 동쪽 약 1km만 조사되었습니다. 세천포구에서 위미항까지는 조사되지 않았습니다.
points:
  # The paving is from Jeju Province's written report.
  - { at: [33.269546, 126.674181], row: 2, surface: paved }
  - { at: [33.269112, 126.67441], row: 3, slope: { degrees: [5, 6], direction: up, untilRow: 4 } }
  - { at: [33.268864, 126.674252], row: 4, slope: { degrees: [4, 6], direction: down, untilRow: 5 } }
  - { at: [33.268543, 126.674282], row: 5 }
  - { at: [33.268491, 126.674522], row: 6 }
  - { at: [33.268547, 126.67523], row: 7 }
  - { at: [33.268269, 126.676592], row: 8 }
  - { at: [33.270883, 126.678954], row: 9 }
  - { at: [33.270706, 126.67937], row: 10, obstacles: [{ kind: rough, note: { en: Speed hump., ko: 과속방지턱이 있습니다. } }] }
  - { at: [33.270985, 126.68108], row: 11 }
