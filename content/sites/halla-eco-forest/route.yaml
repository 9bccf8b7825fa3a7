source: survey-early
file: 042-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Information centre, ko: 탐방 안내소 }
coverage:
  en: This is the inner loop. It leaves out the outer loop by the Korean fir grove, which drops at up to about 19%.
  ko: 안쪽 순환로만 도는 경로입니다. 최대 약 19%의 내리막이 있는 구상나무숲 쪽 바깥 순환로는 뺐습니다.
points:
  - { at: [33.430253, 126.595809], row: 2 }
  - { at: [33.430447, 126.596059], row: 4 }
  - { at: [33.430505, 126.596327] }
  - { at: [33.430548, 126.596904], row: 11 }
  - { at: [33.430965, 126.596912], row: 13, slope: { reported: sloped, direction: down } }
  - { at: [33.431939, 126.5969], row: 15 }
  - { at: [33.431954, 126.597225], row: 16, surface: gravel }
  - { at: [33.431827, 126.597714] }
  - { at: [33.431657, 126.598171], row: 18, surface: mat }
  - { at: [33.431642, 126.598664], row: 19, surface: unknown }
  - { at: [33.431951, 126.599406], row: 22 }
  - { at: [33.432177, 126.599913], row: 23 }
  - { at: [33.432223, 126.600034], row: 26 }
  - { at: [33.432067, 126.600064], row: 27 }
  - { at: [33.431533, 126.599491], row: 29 }
  - { at: [33.430962, 126.598854], row: 35, slope: { degrees: 5, direction: up } }
  - { at: [33.430675, 126.598559], row: 37 }
  - { at: [33.430785, 126.598003] }
  - { at: [33.430889, 126.597564] }
  - { at: [33.43085, 126.59731] }
  - { at: [33.430932, 126.596927], row: 79, slope: { reported: sloped, direction: up, row: 13 } }
  - { at: [33.430572, 126.596895], row: 80 }
