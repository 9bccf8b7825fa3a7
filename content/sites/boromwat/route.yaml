source: survey-2020
file: 제주특별자치도_무장애여행정보_보름왓.csv
start: { en: Car park, ko: 주차장 }
end: { en: Far end of the hydrangea garden, ko: 수국 정원 반환 지점 }
coverage:
  en: The stony tracks round the eastern fields and the exit through the shop, a 12% slope on matting, are left out.
  ko: 돌이 많은 동쪽 밭길과, 야자 매트가 깔린 약 12% 경사의 기념품점 쪽 출구는 뺐습니다.
points:
  - { at: [33.412983, 126.752191], row: 2 }
  - { at: [33.413273, 126.752297], row: 3 }
  - { at: [33.413446, 126.752376], row: 4, surface: earth, obstacles: [{ kind: lip, heightCm: 4 }] }
  # The survey writes this height as 3.5 m, which cannot be right, so no height is entered.
  - { at: [33.413549, 126.752143], row: 5, surface: mat, obstacles: [{ kind: lip, note: { en: One at each end of the seating area., ko: 쉼터 양쪽에 하나씩 있습니다. } }] }
  - { at: [33.413598, 126.752617], row: 6, surface: unknown }
  - { at: [33.413675, 126.752469], row: 7, surface: flagstone, obstacles: [{ kind: rough, note: { en: There are gaps between the slabs., ko: 판석 사이에 틈이 있습니다. } }] }
  - { at: [33.413831, 126.752406], row: 8, surface: grass }
  - { at: [33.414294, 126.752153], row: 9, surface: earth }
  - { at: [33.414300, 126.752005], row: 10, surface: sand }
  - { at: [33.414837, 126.751845], row: 11 }
  - { at: [33.415217, 126.751703], row: 12, slope: { degrees: 18, lengthM: 6 } }
  - { at: [33.415808, 126.751929], row: 13 }
  - { at: [33.415859, 126.752614], row: 14, slope: { degrees: 7, direction: up, lengthM: 17 } }
  - { at: [33.415840, 126.752999], row: 15, slope: { reported: sloped, direction: down, endsHere: true } }
  - { at: [33.415813, 126.753407], row: 16 }
