source: survey-2021
file: 제주특별자치도_도두봉공원산책로_무장애여행위치정보.csv
start: { en: Car park, ko: 공터 주차장 }
end: { en: Jangansa temple entrance, ko: 장안사 입구 }
coverage:
  en: Stairs block the rest of the circuit, so return the same way. Turning round where the boardwalk ends avoids the steepest slope.
  ko: 둘레길의 나머지 구간은 계단이 있어 온 길로 돌아가야 합니다. 데크 길 끝에서 돌아서면 가장 가파른 구간을 피할 수 있습니다.
points:
  - { at: [33.508245, 126.470084], row: 2 }
  - { at: [33.508227, 126.470034], row: 3, surface: paved, slope: { degrees: [6, 11], direction: up, untilRow: 4, row: 4 } }
  - { at: [33.508042, 126.469725], row: 4, surface: unknown }
  - { at: [33.508012, 126.4697], row: 5 }
  - { at: [33.508383, 126.469429], row: 6, surface: deck, slope: { degrees: [7, 10], direction: up, untilRow: 7 } }
  - { at: [33.508637, 126.469138], row: 7 }
  - { at: [33.508829, 126.468416], row: 8 }
  - { at: [33.508557, 126.467253], row: 9, slope: { degrees: 8, direction: down, lengthM: 5 } }
  - { at: [33.508544, 126.46716], row: 10 }
  - { at: [33.508445, 126.466911], row: 11 }
  - { at: [33.507758, 126.467025], row: 12 }
  - { at: [33.507712, 126.467053], row: 13, slope: { degrees: [2, 6], direction: up, untilRow: 15 } }
  - { at: [33.507397, 126.467537], row: 14 }
  - { at: [33.507367, 126.467591], row: 15 }
  - { at: [33.50692, 126.468239], row: 16, surface: mat }
  - { at: [33.506663, 126.468468], row: 17, slope: { degrees: 11, direction: up, untilRow: 18 } }
  - { at: [33.506701, 126.468576], row: 18, surface: concrete, slope: { degrees: [11, 18], direction: down, untilRow: 20 } }
  - { at: [33.506238, 126.468924], row: 19 }
  - { at: [33.506231, 126.469023], row: 20 }
