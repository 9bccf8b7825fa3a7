source: survey-2020
file: 제주특별자치도_무장애여행정보_구엄돌염전.csv
start: { en: Harbour car park, ko: 구엄포구 주차장 }
end: { en: Turning point before the steps, ko: 계단 앞 반환점 }
coverage:
  en: The salt flats come before the steep part, and the route ends before a flight of 10 steps. The survey flags the spot by the mackerel sculpture without saying why. The side trip to the breakwater lighthouse, with climbs of about 11% and 12%, is left out.
  ko: 돌염전은 급경사 구간보다 앞에 있으며, 경로는 계단 10개가 나오기 전에 끝납니다. 고등어 조형물 앞에는 내용이 적히지 않은 주의 표시가 있습니다. 약 11%와 12% 오르막이 있는 방파제 등대 방면은 포함되지 않습니다.
points:
  - { at: [33.483996, 126.377102], row: 2 }
  - { at: [33.483671, 126.376754], row: 9 }
  - { at: [33.483644, 126.376638], row: 10 }
  - { at: [33.483408, 126.376425], row: 11 }
  - { at: [33.483278, 126.376348], row: 12 }
  - { at: [33.483133, 126.376280], row: 13, slope: { degrees: 12, direction: down, lengthM: 6 } }
  - { at: [33.483090, 126.376232], row: 14, slope: { reported: level, lengthM: 28 } }
  - { at: [33.482881, 126.376034], row: 15, slope: { degrees: 12, direction: up, lengthM: 10 } }
  - { at: [33.482825, 126.375987], row: 16, slope: { degrees: 10, direction: down, lengthM: 8 } }
  - { at: [33.482770, 126.375937], row: 17 }
  - { at: [33.482718, 126.375884], row: 18, slope: { degrees: 5, direction: up, lengthM: 5 } }
  - { at: [33.482690, 126.375854], row: 19, slope: { degrees: 14, direction: down, lengthM: 5 } }
  - { at: [33.482660, 126.375819], row: 21 }
