source: survey-early
file: 005-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Seolmundae Halmang statue, ko: 설문대할망 조각 }
coverage:
  en: The route ends at the statue, where gravel and uneven paving begin. The way back climbs the same slopes.
  ko: 자갈길과 고르지 않은 보도블록이 시작되는 조각 앞에서 마칩니다. 돌아올 때는 내려온 경사를 다시 오릅니다.
points:
  - { at: [33.385828, 126.226666], row: 3 }
  - { at: [33.385589, 126.226657], row: 5 }
  - { at: [33.385385, 126.226754], row: 7, obstacles: [{ kind: steps, avoidable: true, note: { en: The main way in has steps. Take the path towards the toilets., ko: 정면 입구는 계단이므로 화장실 쪽 길로 들어갑니다. } }] }
  - { at: [33.385311, 126.226846] }
  - { at: [33.385232, 126.226947], row: 8 }
  - { at: [33.385252, 126.226873], row: 9 }
  - { at: [33.385319, 126.226829] }
  - { at: [33.385339, 126.226768], row: 11, slope: { degrees: 5, direction: down, lengthM: 30 } }
  - { at: [33.385248, 126.226713], row: 13 }
  - { at: [33.384750, 126.226756], row: 14 }
  - { at: [33.384714, 126.226683] }
  - { at: [33.384351, 126.226667] }
  - { at: [33.384353, 126.226740], row: 16 }
  - { at: [33.384267, 126.226840], row: 18, slope: { degrees: 7, direction: down } }
  - { at: [33.384133, 126.227164], row: 20 }
  - { at: [33.383986, 126.227393], row: 21 }
  - { at: [33.383747, 126.227357], row: 24 }
