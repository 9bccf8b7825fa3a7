source: survey-early
file: 035-2.csv
start: { en: Phoenix Island car park, ko: 휘닉스아일랜드 주차장 }
end: { en: Seongsan Ilchulbong viewpoint, ko: 성산일출봉 전망 지점 }
coverage:
  en: This route leaves out the gravel track to the lighthouse stairs and the steeper cliff path to the seaside car park.
  ko: 등대 계단으로 가는 자갈길과 바닷가 주차장으로 이어지는 가파른 해안 길은 경로에서 뺐습니다.
points:
  - { at: [33.430304, 126.929575], row: 2 }
  - { at: [33.430371, 126.929519] }
  - { at: [33.430427, 126.928977], row: 7, slope: { reported: sloped } }
  - { at: [33.430175, 126.928859], row: 10 }
  - { at: [33.429827, 126.928453], row: 11, surface: brick }
  - { at: [33.429457, 126.928284] }
  - { at: [33.429031, 126.928048], row: 12, slope: { degrees: 5, direction: up } }
  - { at: [33.428866, 126.92814], row: 13, surface: unknown, slope: { degrees: 5 } }
  - { at: [33.428378, 126.928661] }
  - { at: [33.427869, 126.928828], row: 14, slope: { reported: sloped, direction: up } }
  - { at: [33.427439, 126.929016], row: 15, slope: { reported: sloped, direction: up } }
  - { at: [33.427408, 126.929097], row: 16 }
  - { at: [33.427436, 126.929361] }
  - { at: [33.427408, 126.929632] }
  - { at: [33.427245, 126.929941], row: 18, slope: { reported: sloped, direction: up } }
  - { at: [33.427179, 126.930099] }
  - { at: [33.42715, 126.930444] }
  - { at: [33.427171, 126.931119], row: 19, slope: { reported: sloped, direction: up } }
  - { at: [33.42721, 126.931272], row: 20, slope: { degrees: 4, direction: up } }
  - { at: [33.427373, 126.931821] }
  - { at: [33.427516, 126.932008], row: 21 }
  - { at: [33.427641, 126.932223], row: 22 }
  - { at: [33.427763, 126.93241], row: 25 }
  - { at: [33.428322, 126.932859] }
  - { at: [33.428541, 126.932973] }
  - { at: [33.428699, 126.93326], row: 26 }
  - { at: [33.428989, 126.933226] }
  - { at: [33.429084, 126.933133], row: 28 }
  - { at: [33.429171, 126.933194] }
  - { at: [33.429367, 126.933257], row: 30 }
