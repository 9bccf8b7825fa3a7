source: survey-2020
file: olle-wheelchair.csv
start: { en: Sagye Port, ko: 사계포구 }
end: { en: Songaksan car park, ko: 송악산 주차장 }
coverage:
  en: The whole section was surveyed in 2020. The lips, the sand and the advice to use the cycle lane come from a 2021 survey, which covers only the first 600 m.
  ko: 전 구간은 2020년에 조사되었습니다. 턱과 모래, 자전거 도로 안내는 처음 600m만 다룬 2021년 조사에 따른 것입니다.
points:
  - { at: [33.228044, 126.305648], row: 2, survey: { source: survey-2021, file: 제주특별자치도_사계마을과형제해안로_무장애여행위치정보.csv } }
  - { at: [33.227943, 126.305424], row: 4, obstacles: [{ kind: lip, heightCm: 4 }] }
  - { at: [33.227988, 126.30515], row: 5, obstacles: [{ kind: lip, heightCm: 3, note: { en: At the pedestrian crossing., ko: 횡단보도 앞입니다. } }] }
  - { at: [33.22796, 126.304924], row: 6 }
  # This row's 18 degree ramp leads to a dead end. Jeju Province's written report sends wheelchairs along the cycle lane.
  - { at: [33.227926, 126.304766], row: 7, obstacles: [{ kind: traffic, note: { en: Keep to the cycle lane. The sea-wall pavement starts with a ramp of about 32% and has no other way down., ko: 자전거 도로로 가세요. 방파제 옆 인도는 약 32% 경사로로 시작하고 달리 내려올 곳이 없습니다. } }] }
  - { at: [33.22743, 126.303033], row: 29, survey: { source: survey-2020, file: olle-wheelchair.csv }, obstacles: [{ kind: narrow, widthCm: 160 }] }
  - { at: [33.227237, 126.302166], row: 28 }
  - { at: [33.225633, 126.300009], row: 11, survey: { source: survey-2021, file: 제주특별자치도_사계마을과형제해안로_무장애여행위치정보.csv }, obstacles: [{ kind: rough, note: { en: Sand by the crossing can trap a wheel., ko: 횡단보도 앞 모래에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.225167, 126.299682], row: 26, survey: { source: survey-2020, file: olle-wheelchair.csv } }
  - { at: [33.224821, 126.299062], row: 25 }
  - { at: [33.223171, 126.296115], row: 23, surface: mat, slope: { reported: sloped }, obstacles: [{ kind: narrow, widthCm: 110, note: { en: Coir matting on a slight incline., ko: 야자 매트가 깔려 있고 약간 비탈집니다. } }] }
  - { at: [33.222918, 126.295707], row: 22, surface: unknown }
  - { at: [33.222404, 126.294962], row: 21, obstacles: [{ kind: narrow, widthCm: 85, note: { en: Under the pines., ko: 소나무 그늘 구간입니다. } }] }
  - { at: [33.220304, 126.294395], row: 20 }
  - { at: [33.216642, 126.293297], row: 19 }
  - { at: [33.21534, 126.294164], row: 18 }
  - { at: [33.214085, 126.293777], row: 17, obstacles: [{ kind: narrow, widthCm: 170 }] }
  - { at: [33.211975, 126.292342], row: 16, slope: { degrees: 5, direction: down, lengthM: 57 } }
  - { at: [33.208113, 126.291504], row: 15 }
  - { at: [33.207127, 126.290673], row: 14 }
  - { at: [33.206661, 126.290183], row: 13 }
  - { at: [33.206082, 126.289768], row: 12 }
