source: survey-2020
file: 제주특별자치도_무장애여행정보_삼양해수욕장.csv
start: { en: Car park by Gamsutang, ko: 감수탕 옆 주차장 }
end: { en: End of the boardwalk, ko: 데크 길 끝 }
coverage:
  en: 'The survey covers the boardwalk, not the ramp to the shore or the sand.'
  ko: '데크 길만 조사되었으며, 해변으로 가는 경사로와 모래밭은 포함되지 않습니다.'
points:
  - { at: [33.525541, 126.583717], row: 2 }
  - { at: [33.525559, 126.584327], row: 5, surface: deck }
  - { at: [33.525491, 126.585264], row: 6 }
  - { at: [33.525630, 126.585418], row: 7 }
  - { at: [33.525694, 126.585573], row: 8 }
  - { at: [33.525734, 126.585746], row: 9 }
  - { at: [33.525691, 126.586030], row: 10 }
  - { at: [33.525608, 126.586175], row: 11 }
