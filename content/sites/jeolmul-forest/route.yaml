source: survey-early
file: 039-2.csv
start: { en: Accessible parking, ko: 장애인 주차장 }
end: { en: Forest entrance, ko: 휴양림 입구 }
coverage:
  en: This loop keeps to the forest paths. The climb to the top of Jeolmul Oreum was not surveyed.
  ko: 숲 산책로를 도는 경로입니다. 절물오름 정상으로 가는 길은 조사되지 않았습니다.
points:
  - { at: [33.440222, 126.629047], row: 2 }
  - { at: [33.439898, 126.629335], row: 3 }
  - { at: [33.439866, 126.629407], row: 4 }
  - { at: [33.43965, 126.629732], row: 8, slope: { degrees: 5 } }
  - { at: [33.439522, 126.629527], row: 19, surface: deck, slope: { degrees: 10, lengthM: 4 } }
  - { at: [33.439462, 126.629568], row: 20 }
  - { at: [33.439376, 126.629621], row: 21 }
  - { at: [33.439193, 126.629754], row: 22 }
  - { at: [33.439135, 126.629869], row: 23 }
  - { at: [33.439011, 126.629981], row: 24 }
  - { at: [33.43879, 126.630147], row: 26 }
  - { at: [33.438439, 126.630276], row: 27 }
  - { at: [33.438212, 126.630362], row: 28, obstacles: [{ kind: lip, note: { en: Anti-slip strips across the path., ko: 바닥에 미끄럼 방지 턱이 있습니다. } }] }
  - { at: [33.437892, 126.630426], row: 30 }
  - { at: [33.437811, 126.630176], row: 32 }
  - { at: [33.437855, 126.629794] }
  - { at: [33.437761, 126.629407], row: 35 }
  - { at: [33.437704, 126.629259], row: 36 }
  - { at: [33.437672, 126.629059] }
  - { at: [33.437706, 126.628863], row: 37 }
  - { at: [33.437705, 126.628774], row: 51 }
  # Row 53 holds two readings. The gentle climb is placed on the track just before the brick ramp.
  - { at: [33.437727, 126.628573], row: 52, slope: { degrees: 3, direction: up, row: 53 } }
  - { at: [33.437732, 126.628545], row: 53, surface: brick, slope: { degrees: [7, 10], lengthM: 2 } }
  - { at: [33.437513, 126.628145], row: 55, surface: unknown, slope: { reported: sloped, row: 54 } }
  - { at: [33.437497, 126.628012], row: 56 }
  - { at: [33.437594, 126.627884], row: 58 }
  - { at: [33.437605, 126.627826], row: 59, slope: { degrees: 5, direction: up, lengthM: 30 } }
  - { at: [33.437659, 126.627544] }
  - { at: [33.437894, 126.62732], row: 60 }
  - { at: [33.437884, 126.627258], row: 62, slope: { degrees: 6, direction: up } }
  - { at: [33.437827, 126.626922], row: 64 }
  - { at: [33.437839, 126.626838], row: 66 }
  - { at: [33.438098, 126.626708], row: 67 }
  - { at: [33.438348, 126.62648], row: 68 }
  - { at: [33.438631, 126.626135], row: 70, slope: { degrees: 7, direction: down } }
  - { at: [33.43871, 126.625892] }
  - { at: [33.438956, 126.625648] }
  - { at: [33.439128, 126.625623], row: 71, slope: { reported: sloped, direction: down } }
  - { at: [33.439426, 126.625411], row: 72, slope: { reported: sloped, direction: down } }
  - { at: [33.439923, 126.625224], row: 74, slope: { reported: sloped, direction: down } }
  - { at: [33.440071, 126.625533] }
  - { at: [33.439957, 126.625871], row: 75 }
  - { at: [33.440111, 126.626435], row: 76 }
  - { at: [33.439934, 126.627105], row: 77 }
  - { at: [33.439804, 126.627607], row: 78 }
  - { at: [33.439739, 126.628329], row: 79 }
  - { at: [33.439644, 126.628756], row: 80 }
  - { at: [33.439337, 126.629373], row: 10, slope: { degrees: 10, direction: down, lengthM: 4, endsHere: true } }
