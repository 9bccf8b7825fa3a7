source: survey-2021
file: 제주특별자치도_도두봉공원산책로_무장애여행위치정보.csv
start: { en: Car park, ko: 공터 주차장 }
end: { en: Jangansa temple entrance, ko: 장안사 입구 }
# The way back is from Jeju Province's written survey report. Its points were not recorded.
coverage:
  en: The hill path beyond the temple has stairs, so on wheels leave the temple and take the cycle path on the left back to the car park. Turning round where the boardwalk ends avoids the steepest slope.
  ko: 장안사 너머 산길에는 계단이 있으니, 휠체어는 절에서 나온 뒤 왼쪽 자전거 길을 따라 주차장으로 돌아갑니다. 데크 길 끝에서 돌아서면 가장 가파른 구간을 피할 수 있습니다.
points:
  - { at: [33.508245, 126.470084], row: 2 }
  # The paving is from Jeju Province's written survey report.
  - { at: [33.508227, 126.470034], row: 3, surface: paved, slope: { degrees: [6, 11], direction: up, untilRow: 4, row: 4 } }
  - { at: [33.508042, 126.469725], row: 4, surface: unknown }
  - { at: [33.508012, 126.4697], row: 5 }
  - { at: [33.508383, 126.469429], row: 6, surface: deck, slope: { degrees: [7, 10], direction: up, untilRow: 7 } }
  - { at: [33.508637, 126.469138], row: 7 }
  - { at: [33.508829, 126.468416], row: 8 }
  - { at: [33.508557, 126.467253], row: 9, slope: { degrees: 8, direction: down, lengthM: 5 } }
  - { at: [33.508544, 126.46716], row: 10 }
  - { at: [33.508445, 126.466911], row: 11 }
  - { at: [33.507758, 126.467025], row: 12, obstacles: [{ kind: steps, avoidable: true, note: { en: One branch of the fork has stairs. Stay on the boardwalk that climbs without them., ko: 갈림길 한쪽은 계단입니다. 계단 없이 오르는 데크 길을 따라가야 합니다. } }] }
  - { at: [33.507712, 126.467053], row: 13, slope: { degrees: [2, 6], direction: up, untilRow: 15 } }
  - { at: [33.507397, 126.467537], row: 14 }
  - { at: [33.507367, 126.467591], row: 15 }
  - { at: [33.50692, 126.468239], row: 16, surface: mat }
  - { at: [33.506663, 126.468468], row: 17, slope: { degrees: 11, direction: up, untilRow: 18 } }
  # Row 18 holds two readings, and the same report shows that both belong to the descent.
  # The second is placed 15 m along the line to row 19.
  - { at: [33.506701, 126.468576], row: 18, surface: concrete, slope: { degrees: 9, direction: down, lengthM: 15 } }
  - { at: [33.506587, 126.468662], row: 18, slope: { degrees: [11, 18], direction: down, untilRow: 20 } }
  - { at: [33.506238, 126.468924], row: 19 }
  - { at: [33.506231, 126.469023], row: 20 }
