source: survey-early
file: 040-2.csv
start: { en: Car park 2, ko: 2번 주차장 }
end: { en: Car park 2, ko: 2번 주차장 }
coverage:
  en: The route uses the museum's lift, and its line is approximate indoors and after the gallery. It leaves out the Mother's Room, which has a 3 cm sill, and Course 2, whose gravel, broken stone and potholes are hard in a wheelchair.
  ko: 박물관 엘리베이터를 이용하는 경로이며, 실내와 갤러리 이후의 위치는 대략적입니다. 3cm 문턱이 있는 어머니의 방 내부와, 자갈과 불규칙한 돌, 파인 곳 때문에 휠체어로 다니기 어려운 제2코스는 뺐습니다.
points:
  - { at: [33.448732, 126.661957], row: 2 }
  - { at: [33.448646, 126.661825], row: 6 }
  - { at: [33.448655, 126.661619], row: 7 }
  - { at: [33.448600, 126.661190], row: 8 }
  - { at: [33.448670, 126.661083] }
  - { at: [33.448832, 126.661077], row: 15, surface: flagstone, slope: { degrees: 3, direction: up, lengthM: 30, row: 14 } }
  - { at: [33.448927, 126.660901], row: 17, slope: { reported: sloped, direction: up } }
  - { at: [33.449057, 126.660840] }
  - { at: [33.449098, 126.660719], row: 18 }
  - { at: [33.449021, 126.660551], row: 19, surface: unknown, slope: { reported: level } }
  - { at: [33.449237, 126.660115], row: 20 }
  - { at: [33.449442, 126.659801] }
  - { at: [33.449497, 126.659650], row: 23, surface: flagstone }
  - { at: [33.449530, 126.659282], row: 25, surface: unknown, slope: { degrees: 8, direction: down, lengthM: 80 } }
  - { at: [33.449488, 126.659109] }
  - { at: [33.449782, 126.658764], row: 26 }
  - { at: [33.450012, 126.658567], row: 27 }
  - { at: [33.449789, 126.658279], row: 28 }
  - { at: [33.449911, 126.658513], row: 31, slope: { degrees: 2, direction: down, lengthM: 50 } }
  - { at: [33.449916, 126.658432], row: 32, surface: indoor }
  - { at: [33.450728, 126.658202], row: 33 }
  - { at: [33.450259, 126.657455], row: 34 }
  - { at: [33.450069, 126.657514], row: 35, surface: unknown, slope: { degrees: 5, lengthM: 20 } }
  - { at: [33.449821, 126.657812], row: 37 }
  - { at: [33.449637, 126.657555], row: 38 }
  - { at: [33.449603, 126.657500], row: 39, slope: { degrees: 8, direction: down } }
  - { at: [33.449607, 126.657448], row: 44, slope: { degrees: 4, direction: up, lengthM: 50 } }
  - { at: [33.448840, 126.658176], row: 46 }
  - { at: [33.448511, 126.658519], row: 49 }
  - { at: [33.448337, 126.658730] }
  - { at: [33.448314, 126.658915] }
  - { at: [33.448056, 126.659270], row: 56 }
  - { at: [33.447954, 126.659479], row: 58, slope: { degrees: 3, direction: up, lengthM: 50 } }
  - { at: [33.447769, 126.660040], row: 60, surface: gravel }
  - { at: [33.447645, 126.660146], row: 61, surface: unknown }
  - { at: [33.447308, 126.660487], row: 62 }
  - { at: [33.447104, 126.660595], row: 63 }
  - { at: [33.446886, 126.660642], row: 64 }
  - { at: [33.446436, 126.660704], row: 65 }
  - { at: [33.447184, 126.660743], row: 66 }
  - { at: [33.448081, 126.660976], row: 68 }
  - { at: [33.448337, 126.660857], row: 73, slope: { degrees: 4, direction: down, lengthM: 20 } }
  - { at: [33.448569, 126.660837], row: 74 }
  # Row 76, a photo taken at the same spot, calls this slope a climb.
  - { at: [33.448737, 126.660869], row: 77, slope: { degrees: 10, direction: down, lengthM: 25 } }
  - { at: [33.448767, 126.661005], row: 78 }
  - { at: [33.448675, 126.661199] }
  - { at: [33.448736, 126.661864], row: 79 }
