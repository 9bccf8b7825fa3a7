source: survey-early
file: 044-2.csv
start: { en: Accessible parking, ko: 장애인 주차구역 }
end: { en: Bus car park, ko: 버스 주차장 }
coverage:
  en: This is the lower loop. The surveyed hill loop to the east, which climbs at about 27% and descends at up to 21%, is left out.
  ko: 아래쪽 순환로입니다. 약 27%로 오르고 최대 21%로 내려오는 동쪽 언덕길은 뺐습니다.
points:
  - { at: [33.470085, 126.491511], row: 3 }
  - { at: [33.469960, 126.491283], row: 7, obstacles: [{ kind: steps, avoidable: true, note: { en: 'Take the ramp to the right of the steps, by the vehicle entrance.', ko: '계단 오른쪽, 차량 입구 쪽의 경사로를 이용합니다.' } }] }
  - { at: [33.469820, 126.490962], row: 9, slope: { degrees: 5 } }
  - { at: [33.469671, 126.490906], row: 10, surface: asphalt, slope: { reported: sloped, direction: up } }
  - { at: [33.469917, 126.491632] }
  - { at: [33.469961, 126.492094], row: 11 }
  - { at: [33.469832, 126.492308], row: 12 }
  - { at: [33.469778, 126.492246], row: 13, slope: { reported: sloped, direction: up } }
  # The climb goes on for 120 m. This route turns off it at row 34.
  - { at: [33.469466, 126.492138], row: 15, slope: { degrees: 5, direction: up, untilRow: 34 } }
  - { at: [33.469153, 126.492261], row: 34, surface: mat }
  - { at: [33.469093, 126.491954], row: 37 }
  - { at: [33.469047, 126.491911], row: 39 }
  - { at: [33.468838, 126.491959], row: 40 }
  - { at: [33.468415, 126.492139], row: 41 }
  - { at: [33.468199, 126.492085] }
  - { at: [33.468149, 126.492227], row: 42, surface: brick }
  - { at: [33.467952, 126.492400], row: 43 }
  - { at: [33.467887, 126.492400] }
  - { at: [33.467785, 126.491859], row: 45, slope: { reported: sloped, direction: down } }
  - { at: [33.467827, 126.491817], row: 46 }
  - { at: [33.468293, 126.491614] }
  - { at: [33.468754, 126.491471], row: 47, slope: { reported: sloped, direction: down } }
  - { at: [33.468786, 126.491455], row: 48, surface: flagstone, obstacles: [{ kind: rough, note: { en: Wide slabs with deep grooves., ko: 넓은 돌판에 홈이 깊게 파여 있습니다. } }] }
  - { at: [33.468837, 126.491772] }
  - { at: [33.468912, 126.491935] }
  - { at: [33.469051, 126.491904] }
  - { at: [33.469070, 126.491801], row: 49, surface: mat, slope: { reported: sloped, direction: down } }
  - { at: [33.469100, 126.491409], row: 51, surface: brick, slope: { reported: sloped, direction: down }, obstacles: [{ kind: rough, avoidable: true, row: 52, note: { en: Stay on the brick path. The other way down is bumpy stone., ko: 다른 내리막은 울퉁불퉁한 돌길이므로 벽돌 길을 따라갑니다. } }] }
  - { at: [33.469051, 126.491341], row: 56, slope: { reported: sloped, direction: down } }
  - { at: [33.468989, 126.491094], row: 57, slope: { reported: sloped, direction: down } }
  - { at: [33.469014, 126.490953], row: 59, surface: unknown, slope: { degrees: 6, direction: down, lengthM: 90 } }
  - { at: [33.469488, 126.490796], row: 60 }
  - { at: [33.469691, 126.490815] }
  - { at: [33.469805, 126.490680], row: 61 }
