source: survey-early
file: 023-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Subtropical plant house, ko: 아열대식물원 }
coverage:
  en: The route calls at the exhibition hall and ends just inside the plant house. Further in, an unpaved stony stretch is hard in a wheelchair.
  ko: 전시관에 들른 뒤 식물원 초입에서 끝나는 경로입니다. 더 안쪽에는 휠체어로 지나기 힘든 비포장 돌길이 있습니다.
points:
  - { at: [33.270885, 126.607739], row: 2 }
  - { at: [33.270898, 126.60755] }
  - { at: [33.27098, 126.607399], row: 7 }
  - { at: [33.270987, 126.607518], row: 8, surface: flagstone }
  - { at: [33.271036, 126.607557] }
  - { at: [33.271329, 126.607562], row: 11, slope: { degrees: [7, 11], direction: up } }
  - { at: [33.27144, 126.607481], row: 12, surface: unknown }
  - { at: [33.271346, 126.607561], row: 16 }
  - { at: [33.27148, 126.607927] }
  - { at: [33.271543, 126.607962] }
  - { at: [33.271621, 126.607911], row: 17 }
  - { at: [33.27191, 126.608067], row: 20, slope: { degrees: 9, direction: down } }
  - { at: [33.271904, 126.608462], row: 22, slope: { degrees: 9, direction: down } }
  - { at: [33.272039, 126.60857] }
  - { at: [33.272125, 126.608342], row: 24 }
  - { at: [33.272304, 126.608201] }
  - { at: [33.272383, 126.60821], row: 26, slope: { degrees: 5, direction: up } }
  - { at: [33.272488, 126.608277], row: 27 }
