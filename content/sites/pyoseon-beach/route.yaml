source: survey-2021
file: 제주특별자치도_표선해수욕장_무장애여행위치정보.csv
start: { en: Car park across the road, ko: 해수욕장 맞은편 주차장 }
end: { en: End of the paved promenade, ko: 판석 산책로 끝 }
coverage:
  en: The route stops where sand and gravel begin. Just past the ramp to the sea, the way to a drinking fountain has a pitch of about 45%. Its exact place is not recorded, so go slowly there.
  ko: 모래와 자갈길이 시작되는 곳에서 끝납니다. 바다로 내려가는 경사로를 지나면 음수대로 가는 길에 약 45%의 급경사가 있습니다. 정확한 위치는 기록되지 않았으니 이 부근에서는 천천히 이동해야 합니다.
# The level stretch is from the survey's written report, which gives row 12's 24° to the way to the drinking fountain.
points:
  - { at: [33.325176, 126.841420], row: 19 }
  - { at: [33.325292, 126.841434], row: 18 }
  - { at: [33.325323, 126.840959], row: 22, obstacles: [{ kind: traffic, note: { en: Pedestrian crossing., ko: 횡단보도를 건넙니다. } }] }
  - { at: [33.325455, 126.840996], row: 23 }
  - { at: [33.325445, 126.841160], row: 24, slope: { degrees: [3, 4], direction: down, untilRow: 25 } }
  - { at: [33.325605, 126.841343], row: 25 }
  - { at: [33.325752, 126.841126], row: 26 }
  - { at: [33.325921, 126.841801], row: 10, surface: flagstone, slope: { reported: level, untilRow: 11 } }
  - { at: [33.325952, 126.840504], row: 11 }
  - { at: [33.325887, 126.840351], row: 12 }
  - { at: [33.325733, 126.838090], row: 13 }
