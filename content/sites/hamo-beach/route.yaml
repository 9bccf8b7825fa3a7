source: survey-2021
file: 제주특별자치도_하모해수욕장_무장애여행위치정보.csv
start: { en: Beach car park, ko: 하모해변 주차장 }
end: { en: West breakwater lighthouse, ko: 서방파제 등대 }
coverage:
  en: The side trip to the lookout, with a pitch of about 19% and two steps, is left out. The line along the breakwater is approximate.
  ko: 약 19% 경사와 계단 2칸이 있는 전망대 방면은 포함되지 않습니다. 방파제 구간의 선은 대략적인 것입니다.
# The first lip's height, the cross slope, the rubber path and the way round the gravel are from the survey's written report.
points:
  - { at: [33.210743, 126.263262], row: 2 }
  - { at: [33.210962, 126.262249], row: 3, obstacles: [{ kind: lip, heightCm: 3, note: { en: A lip of 2 to 3 cm where the path begins., ko: 산책로 입구에 2~3cm 턱이 있습니다. } }] }
  - { at: [33.210977, 126.262009], row: 6 }
  - { at: [33.211233, 126.261489], row: 7, slope: { degrees: [4, 13], direction: up, lengthM: 19 } }
  - { at: [33.211355, 126.261339], row: 8, slope: { reported: sloped, direction: down } }
  - { at: [33.211505, 126.261003], row: 10, slope: { degrees: 12, direction: down, lengthM: 5 } }
  - { at: [33.211530, 126.260909], row: 11, slope: { degrees: 9, direction: up, lengthM: 2 }, obstacles: [{ kind: crossSlope, note: { en: 'The dip also tilts sideways, and the surveyors mark it as dangerous.', ko: 길이 옆으로도 기울어 있어 조사단이 위험 구간으로 표시한 곳입니다. } }] }
  - { at: [33.211487, 126.260824], row: 12 }
  - { at: [33.211385, 126.260439], row: 13, slope: { reported: sloped } }
  - { at: [33.211405, 126.260051], row: 14, slope: { degrees: 8 } }
  - { at: [33.210252, 126.259260], row: 15, surface: rubber, obstacles: [{ kind: lip, heightCm: 9, avoidable: true, note: { en: Take the side path on the left to avoid the lip at the boardwalk., ko: 데크 길에 턱이 있어 왼쪽 샛길로 돌아갑니다. } }] }
  - { at: [33.210057, 126.258758], row: 16, surface: unknown, obstacles: [{ kind: rough, avoidable: true, note: { en: Gravel on the way to the terminal toilet., ko: 대합실 화장실로 가는 길은 자갈길입니다. } }, { kind: lip, heightCm: 3, avoidable: true }] }
  - { at: [33.209878, 126.258371], row: 17 }
  - { at: [33.209796, 126.257383], row: 18, obstacles: [{ kind: traffic }] }
  - { at: [33.211062, 126.255679], row: 19, surface: flagstone }
  - { at: [33.210759, 126.255369], row: 20 }
  - { at: [33.210649, 126.255296], row: 21, slope: { degrees: [4, 5], direction: up, lengthM: 12 } }
  - { at: [33.210500, 126.255214], row: 22 }
  - { at: [33.207536, 126.256669], row: 23, slope: { degrees: [7, 8], direction: up, lengthM: 10 } }
  - { at: [33.207266, 126.257214], row: 24 }
  - { at: [33.207013, 126.259343], row: 25 }
