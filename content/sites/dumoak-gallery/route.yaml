source: survey-early
file: 제주특별자치도_무장애여행정보_김영갑갤러리두모악.csv
start: { en: Car park, ko: 주차장 }
end: { en: Gallery door, ko: 전시관 출입문 }
coverage:
  en: The route ends at the gallery. Inside are lips of 3–5 cm; the back door has one of 7 cm, and the tea house a 3 cm lip and a short ramp of about 18%.
  ko: 전시관까지의 경로입니다. 실내에는 3~5cm 턱이, 후문에는 7cm 턱이, 찻집에는 3cm 턱과 약 18%의 짧은 경사로가 있습니다.
points:
  - { at: [33.37156, 126.854723], row: 2 }
  # The gate rails are from Jeju Province's written survey report.
  - { at: [33.371742, 126.854903], row: 3, surface: earth, obstacles: [{ kind: narrow, widthCm: 120, note: { en: 'The way in, by the iron gate.', ko: 철문이 있는 진입로입니다. } }, { kind: lip, note: { en: Two gate rails cross the path; a manual wheelchair needs help., ko: 바닥에 철문 레일이 두 줄 있어 수동 휠체어는 도움이 필요합니다. } }] }
  # The direction is from the same report.
  - { at: [33.371933, 126.854438], row: 4, surface: unknown, slope: { degrees: 5, direction: up, untilRow: 5 }, obstacles: [{ kind: lip, heightCm: 4, note: { en: At a metal plate., ko: 철 발판의 턱입니다. } }] }
  - { at: [33.371955, 126.854314], row: 5, obstacles: [{ kind: lip, heightCm: 4 }] }
  - { at: [33.37198, 126.854235], row: 7, obstacles: [{ kind: lip, heightCm: 5 }] }
