source: survey-early
file: 010-2.csv
start: { en: Main car park, ko: 해수욕장 주차장 }
end: { en: Sea viewpoint, ko: 바다 조망 지점 }
coverage:
  en: The route ends at the viewpoint. A separate ramp from the east car park leads to the sand and ends in a step.
  ko: 바다 조망 지점까지의 경로입니다. 동쪽 주차장에는 백사장으로 가는 경사로가 따로 있으나 끝에 단차가 있습니다.
points:
  - { at: [33.392863, 126.239115], row: 3 }
  - { at: [33.392879, 126.239251], row: 5 }
  - { at: [33.392979, 126.239358] }
  - { at: [33.393163, 126.239498] }
  - { at: [33.393240, 126.239636], row: 6 }
  - { at: [33.393332, 126.239696], row: 7 }
  - { at: [33.393383, 126.239607], row: 9 }
  - { at: [33.393565, 126.239393] }
  - { at: [33.393626, 126.239419] }
  - { at: [33.393794, 126.239669], row: 11 }
  - { at: [33.393914, 126.239583], row: 14 }
