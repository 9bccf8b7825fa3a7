source: survey-early
file: 038-2.csv
start: { en: Seoubong car park, ko: 서우봉 주차장 }
end: { en: Edge of the sand, ko: 백사장 입구 }
coverage:
  en: 'The route follows the eastern promenade over the arched bridge. Wheelchairs should take the grass path beside that bridge, which was not traced.'
  ko: '동쪽 산책로를 따라 구름다리를 건너는 경로입니다. 휠체어는 다리 옆 잔디길로 우회해야 하며, 우회로의 동선은 기록되지 않았습니다.'
points:
  - { at: [33.544259, 126.674409], row: 2 }
  - { at: [33.544291, 126.674240] }
  - { at: [33.544362, 126.674247], row: 6, surface: sand }
  - { at: [33.544420, 126.674266], row: 20, surface: unknown }
  - { at: [33.544411, 126.674150], row: 21 }
  - { at: [33.544433, 126.673801] }
  - { at: [33.544422, 126.673596], row: 23, slope: { degrees: 5, direction: down } }
  - { at: [33.544429, 126.673473] }
  - { at: [33.544358, 126.673347], row: 24 }
  - { at: [33.544383, 126.673093] }
  - { at: [33.544520, 126.672896] }
  - { at: [33.544585, 126.672669], row: 25, surface: deck, slope: { degrees: 11, direction: up } }
  - { at: [33.544595, 126.672538] }
  - { at: [33.544506, 126.672231], row: 26, surface: unknown, slope: { degrees: 11 } }
  - { at: [33.544437, 126.671898] }
  - { at: [33.544383, 126.671679], row: 28 }
  - { at: [33.544271, 126.671547] }
  - { at: [33.544337, 126.671466] }
  - { at: [33.544353, 126.671339], row: 29, slope: { reported: sloped } }
  - { at: [33.544351, 126.671327], row: 30, surface: deck, slope: { degrees: 5, direction: up } }
  - { at: [33.544266, 126.671197], row: 31 }
  - { at: [33.544175, 126.671066] }
  - { at: [33.543989, 126.670935] }
  - { at: [33.543790, 126.670862], row: 33 }
  - { at: [33.543654, 126.670583], row: 35, surface: unknown }
  - { at: [33.543565, 126.670390], row: 36 }
