source: survey-2021
file: 제주특별자치도_산방산과하멜상선_무장애여행위치정보.csv
start: { en: Sanbangsan car park, ko: 산방산 공영주차장 }
end: { en: Sea viewpoint, ko: 바다 전망 지점 }
coverage:
  en: The survey does not cover the rock shelf beyond the ticket office. The way from the Yongmeori car park has fewer recorded slopes, but its speed humps can be hard in a wheelchair.
  ko: 매표소 너머 암반 탐방로는 조사되지 않았습니다. 용머리 공영주차장 쪽 길은 기록된 경사가 더 적지만, 과속방지턱 때문에 휠체어로 지나기 힘들 수 있습니다.
points:
  - { at: [33.236081, 126.311757], row: 2 }
  # The ramp's direction, its flagstones and the warning about drains are from Jeju Province's written survey report.
  - { at: [33.235956, 126.312552], row: 3, surface: flagstone, slope: { degrees: 4, direction: down, untilRow: 4 } }
  - { at: [33.236014, 126.313019], row: 4, slope: { degrees: [4, 5], direction: down, untilRow: 5 }, obstacles: [{ kind: rough, note: { en: A drain that can catch a wheel., ko: 배수로에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.235896, 126.312919], row: 5, slope: { degrees: [4, 5], direction: down, untilRow: 8 }, obstacles: [{ kind: rough, note: { en: A drain that can catch a wheel., ko: 배수로에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.235845, 126.313326], row: 6, obstacles: [{ kind: rough, note: { en: A drain that can catch a wheel., ko: 배수로에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.235827, 126.313639], row: 7, obstacles: [{ kind: rough, note: { en: A drain that can catch a wheel., ko: 배수로에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.235711, 126.313242], row: 8, surface: unknown, obstacles: [{ kind: rough, note: { en: A drain that can catch a wheel., ko: 배수로에 바퀴가 빠질 수 있습니다. } }, { kind: lip, heightCm: 8, note: { en: At the lookout where the ramp ends., ko: 경사로가 끝나는 전망대에 있습니다. } }] }
  - { at: [33.235672, 126.312982], row: 9, slope: { degrees: 6, direction: up, untilRow: 10 }, obstacles: [{ kind: rough, note: { en: A drain that can catch a wheel., ko: 배수로에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.235581, 126.31263], row: 10, slope: { degrees: [8, 9], direction: down, untilRow: 11 } }
  - { at: [33.235137, 126.31273], row: 11 }
  # The stated 70 m is kept, although row 13 marks the end 34 m away in a straight line.
  - { at: [33.235241, 126.313935], row: 12, slope: { degrees: [5, 8], direction: down, lengthM: 70 } }
  - { at: [33.235059, 126.314234], row: 13 }
  - { at: [33.234858, 126.314516], row: 14 }
  - { at: [33.23463, 126.314261], row: 15, slope: { degrees: [5, 6], direction: down } }
  - { at: [33.234527, 126.314304], row: 16, obstacles: [{ kind: narrow, widthCm: 117 }, { kind: rough, note: { en: Uneven paving blocks., ko: 보도블록이 울퉁불퉁합니다. } }] }
  - { at: [33.233568, 126.314153], row: 17, slope: { degrees: [5, 9], direction: down, untilRow: 18 } }
  - { at: [33.233566, 126.313819], row: 18 }
  - { at: [33.23359, 126.313736], row: 19 }
  - { at: [33.23333, 126.313621], row: 20 }
  - { at: [33.23322, 126.313513], row: 21 }
