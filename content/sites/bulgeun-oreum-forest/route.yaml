source: survey-2020
file: 제주특별자치도_무장애여행정보_붉은오름자연휴양림.csv
start: { en: Ticket office car park, ko: 매표소 앞 주차장 }
end: { en: End of the cedar boardwalk, ko: 삼나무 데크 길 끝 }
coverage:
  en: The survey's points are far apart, so the boardwalk's bends are not shown and the real way may be longer.
  ko: 조사 지점 사이가 멀어 데크 길의 굽이가 표시되지 않으며, 실제 거리는 더 길 수 있습니다.
points:
  - { at: [33.403372, 126.678639], row: 2 }
  - { at: [33.403248, 126.67843], row: 3 }
  - { at: [33.403227, 126.678353], row: 4, slope: { reported: sloped }, obstacles: [{ kind: lip, heightCm: 2 }] }
  - { at: [33.403265, 126.67767], row: 7, surface: deck }
  - { at: [33.403383, 126.677559], row: 8 }
  - { at: [33.40433, 126.677994], row: 9 }
  - { at: [33.405002, 126.678756], row: 10 }
  - { at: [33.405659, 126.677211], row: 11 }
  - { at: [33.405547, 126.677052], row: 12 }
  - { at: [33.404345, 126.676793], row: 13 }
  - { at: [33.40299, 126.676131], row: 14 }
  # Row 24 names the link from the fork at row 14 as the barrier-free course.
  - { at: [33.40208, 126.675355], row: 24, surface: unknown }
  - { at: [33.401759, 126.676051], row: 25, surface: deck }
  - { at: [33.401891, 126.676618], row: 26 }
  - { at: [33.402175, 126.676964], row: 27 }
  - { at: [33.403192, 126.677681], row: 28 }
