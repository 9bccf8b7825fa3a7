source: survey-early
file: 041-2.csv
start: { en: Accessible bays, ko: 장애인 주차구역 }
end: { en: Gallery entrance, ko: 전시실 입구 }
coverage:
  en: The route covers the approach to the door, not the galleries inside.
  ko: 출입문까지의 접근로만 표시하며 실내 관람로는 제외했습니다.
points:
  - { at: [33.506188, 126.530472], row: 8 }
  - { at: [33.506121, 126.530539], row: 10 }
  - { at: [33.506009, 126.530614], row: 11, surface: flagstone }
  - { at: [33.505925, 126.530845], row: 12 }
  - { at: [33.5058, 126.531153] }
  - { at: [33.505806, 126.53127] }
  - { at: [33.505893, 126.531334], row: 13 }
  - { at: [33.505945, 126.531343], row: 14, slope: { degrees: 9, direction: up }, surface: unknown }
  - { at: [33.50594, 126.531328], row: 15, slope: { degrees: 5, direction: up, lengthM: 40 } }
  - { at: [33.506122, 126.53136], row: 16 }
  - { at: [33.506209, 126.531428], row: 19, slope: { degrees: 5, direction: up, lengthM: 40 } }
  - { at: [33.506492, 126.531439], row: 20, obstacles: [{ kind: crossSlope, degrees: 7, note: { en: 'For about 1 m the path tilts by 5–12%, lower on the left as you go in.', ko: '약 1m 구간이 5~12% 기울어 있으며, 들어가는 방향에서 왼쪽이 낮습니다.' } }] }
  - { at: [33.50652, 126.531497], row: 21, surface: flagstone, slope: { reported: level } }
  - { at: [33.506409, 126.531564] }
  - { at: [33.50642, 126.531644], row: 23, slope: { degrees: 5, direction: up, lengthM: 1.5, endsHere: true, row: 60 } }
