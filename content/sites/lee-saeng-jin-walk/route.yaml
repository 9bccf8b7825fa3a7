source: survey-early
file: 036-2.csv
start: { en: Entrance sign, ko: 입구 안내판 }
end: { en: End of the path, ko: 산책로 끝 }
coverage:
  en: The survey traces about 130 m, from the entrance sign northwards. The approach from the south was not traced.
  ko: 입구 안내판에서 북쪽으로 약 130m만 기록되었습니다. 남쪽에서 들어오는 길은 기록되지 않았습니다.
points:
  - { at: [33.466899, 126.936002], row: 2 }
  - { at: [33.466932, 126.936013], row: 3 }
  - { at: [33.46717, 126.936067], row: 4 }
  - { at: [33.467201, 126.936058], row: 5, obstacles: [{ kind: rough, note: { en: The surface is broken., ko: 노면이 파손되어 있습니다. } }] }
  - { at: [33.467495, 126.936104], row: 6, slope: { degrees: 3, direction: up } }
  - { at: [33.467784, 126.936056] }
  - { at: [33.467919, 126.93599], row: 8 }
  - { at: [33.468067, 126.935927], row: 7 }
