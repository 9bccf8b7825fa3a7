source: survey-early
file: 004-2.csv
start: { en: Wollyeong harbour, ko: 월령포구 }
end: { en: Traffic lights by the bus stop, ko: 버스 정류장 쪽 신호등 }
coverage:
  en: The boardwalk has short slopes of up to about 9% here and there, perhaps not only where they are marked. To avoid the ramp of about 21%, turn back before the boardwalk ends.
  ko: 데크 길에는 표시된 곳 말고도 최대 약 9%의 짧은 경사가 곳곳에 있을 수 있습니다. 약 21% 경사로를 피하려면 데크 길이 끝나기 전에 되돌아옵니다.
points:
  - { at: [33.378634, 126.216411], row: 2 }
  - { at: [33.378357, 126.216368] }
  - { at: [33.378293, 126.216324] }
  - { at: [33.378061, 126.216295], row: 6 }
  - { at: [33.378039, 126.215980] }
  - { at: [33.378038, 126.215732], row: 8, surface: deck, slope: { degrees: [3, 5] } }
  - { at: [33.378002, 126.215566] }
  - { at: [33.377868, 126.215222], row: 28, slope: { degrees: [3, 5] } }
  - { at: [33.377831, 126.215109] }
  - { at: [33.377828, 126.214971], row: 10, slope: { degrees: [3, 5] } }
  - { at: [33.377714, 126.214738] }
  - { at: [33.377428, 126.214519] }
  - { at: [33.377341, 126.214432] }
  - { at: [33.377267, 126.214294], row: 27, slope: { degrees: [3, 5] } }
  - { at: [33.377174, 126.214137], row: 14 }
  - { at: [33.376869, 126.213987] }
  - { at: [33.376691, 126.213929] }
  - { at: [33.376454, 126.213957], row: 16, surface: concrete, slope: { degrees: 12, direction: down } }
  - { at: [33.376206, 126.213918] }
  - { at: [33.375817, 126.213790] }
  - { at: [33.375566, 126.213760] }
  - { at: [33.375303, 126.213669] }
  - { at: [33.375156, 126.213644], row: 18 }
