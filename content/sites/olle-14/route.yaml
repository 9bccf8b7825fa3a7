source: survey-2021
file: olle-wheelchair.csv
start: { en: Geumneung Beach car park, ko: 금능해수욕장 주차장 }
end: { en: Ilsung Condo, ko: 일성콘도 뒤 }
points:
  - { at: [33.389918, 126.235537], row: 35 }
  - { at: [33.389734, 126.235885], row: 36 }
  - { at: [33.388127, 126.233358], row: 37 }
  # That cars use the shore lane is from Jeju Province's written report.
  - { at: [33.389071, 126.23273], row: 38, obstacles: [{ kind: rough, note: { en: Speed hump., ko: 과속방지턱이 있습니다. } }, { kind: traffic, note: { en: 'There is no pedestrian crossing here, and cars use the shore lane.', ko: 횡단보도가 없고 해안 길에도 차가 다닙니다. } }] }
  - { at: [33.389224, 126.231096], row: 39 }
  - { at: [33.388956, 126.231104], row: 40 }
  - { at: [33.388486, 126.230198], row: 41 }
  - { at: [33.389426, 126.229795], row: 42 }
  - { at: [33.390119, 126.229202], row: 43, slope: { degrees: 4, direction: up }, obstacles: [{ kind: rough, note: { en: Speed hump., ko: 과속방지턱이 있습니다. } }] }
  - { at: [33.390291, 126.229201], row: 44, slope: { degrees: 8, direction: down, lengthM: 10 } }
  - { at: [33.390121, 126.229071], row: 45, slope: { reported: sloped, direction: down } }
  - { at: [33.389598, 126.228884], row: 46 }
  - { at: [33.389491, 126.22766], row: 47 }
  - { at: [33.389242, 126.226711], row: 50 }
  - { at: [33.389082, 126.225825], row: 51, slope: { degrees: 4, direction: up, untilRow: 52, row: 52 } }
  - { at: [33.389328, 126.225708], row: 52 }
  - { at: [33.389519, 126.22543], row: 53, slope: { degrees: [4, 6], direction: down, untilRow: 54, row: 54 } }
  - { at: [33.38954, 126.2252], row: 54 }
  - { at: [33.390559, 126.222145], row: 55 }
  - { at: [33.388291, 126.222411], row: 56 }
  - { at: [33.387467, 126.221923], row: 57 }
  - { at: [33.38673, 126.221569], row: 58 }
