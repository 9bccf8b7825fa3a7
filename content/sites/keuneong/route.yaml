source: survey-early
file: 029-2.csv
start: { en: Western car park, ko: 서쪽 주차장 }
end: { en: Ridged bridges, ko: 요철 다리 앞 }
coverage:
  en: This is the western 300 m of the 2 km cliff path, and it may have more climbs than the two shown. Ridged concrete and stairs block the way beyond it.
  ko: 2km 해안 산책로 중 서쪽 약 300m 구간이며, 표시된 두 곳 말고도 오르막이 더 있을 수 있습니다. 그 너머는 시멘트 요철 바닥과 계단으로 이어집니다.
points:
  - { at: [33.271957, 126.700494], row: 20 }
  - { at: [33.271979, 126.700528] }
  - { at: [33.271927, 126.70075], row: 22, surface: flagstone }
  - { at: [33.271987, 126.700879] }
  - { at: [33.272072, 126.700979], row: 24 }
  - { at: [33.272318, 126.701344], row: 26 }
  # Rows 27 and 37 give no unit. The other slopes in this survey are in degrees, which is also the steeper reading.
  - { at: [33.272332, 126.701411], row: 27, slope: { degrees: [5, 10], direction: up } }
  - { at: [33.272351, 126.701453] }
  - { at: [33.272308, 126.701752], row: 28 }
  - { at: [33.27237, 126.701853], row: 29 }
  - { at: [33.272451, 126.702074], row: 30 }
  - { at: [33.272471, 126.702109], row: 31 }
  - { at: [33.272614, 126.702185], row: 32 }
  - { at: [33.272755, 126.702284], row: 33 }
  - { at: [33.272728, 126.702432], row: 34, obstacles: [{ kind: rough, note: { en: Wide gaps and bumps between the paving stones., ko: 바닥돌 틈이 넓고 울퉁불퉁합니다. } }] }
  - { at: [33.272733, 126.702512] }
  - { at: [33.272828, 126.702628], row: 36 }
  - { at: [33.272811, 126.702715] }
  - { at: [33.27285, 126.702902], row: 37, slope: { degrees: [5, 10], direction: up } }
  - { at: [33.272806, 126.703023] }
  - { at: [33.272823, 126.703115], row: 39 }
  - { at: [33.272898, 126.703268], row: 42, obstacles: [{ kind: rough, note: { en: Two ridged concrete bridges are very hard to cross in a wheelchair., ko: 시멘트 요철 다리 두 개는 휠체어로 건너기 매우 어렵습니다. } }] }
