source: survey-2021
file: 제주특별자치도_월대천(외도물길20리)_무장애여행위치정보.csv
start: { en: Oedo public car park, ko: 외도 공영주차장 }
end: { en: Turning point at the stepping stones, ko: 징검다리 앞 반환점 }
coverage:
  en: 'The route ends at 7 steps and the stepping stones, where wheelchairs turn back. The far bank, reached by Woldae Bridge, is left out.'
  ko: 계단 7개와 징검다리가 나오는 휠체어 반환점에서 끝납니다. 월대교로 건너가는 맞은편 산책로는 포함되지 않습니다.
# The level stretch is from the survey's written report.
points:
  - { at: [33.491334, 126.434086], row: 2 }
  - { at: [33.491412, 126.433845], row: 3, obstacles: [{ kind: lip, heightCm: 5 }, { kind: traffic, note: { en: Pedestrian crossing., ko: 횡단보도를 건넙니다. } }] }
  - { at: [33.491531, 126.434154], row: 4 }
  - { at: [33.492128, 126.434473], row: 5, obstacles: [{ kind: traffic, note: { en: Pedestrian crossing., ko: 횡단보도를 건넙니다. } }] }
  - { at: [33.492222, 126.434732], row: 6, obstacles: [{ kind: traffic, note: { en: Pedestrian crossing., ko: 횡단보도를 건넙니다. } }] }
  - { at: [33.492149, 126.434973], row: 7, surface: flagstone, slope: { reported: level, untilRow: 13 } }
  - { at: [33.492352, 126.435204], row: 8 }
  - { at: [33.492365, 126.435292], row: 9 }
  - { at: [33.492474, 126.435689], row: 10 }
  - { at: [33.492736, 126.436408], row: 11 }
  - { at: [33.492814, 126.436623], row: 13 }
