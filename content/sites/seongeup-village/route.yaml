source: survey-early
file: 031-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Car park, ko: 주차장 }
coverage:
  en: The east and west gates and the guest hall's courtyard, which has 15 cm and 12 cm sills, are left out.
  ko: 동문과 서문, 그리고 15cm와 12cm 턱이 있는 객사 안마당은 뺐습니다.
points:
  - { at: [33.385137, 126.800776], row: 2 }
  - { at: [33.385192, 126.801199], row: 5, surface: concrete, obstacles: [{ kind: traffic, note: { en: The way from the car park follows the road., ko: 입구로 가는 길은 차와 함께 씁니다. } }] }
  - { at: [33.385340, 126.801421] }
  - { at: [33.385421, 126.801840], row: 6, surface: flagstone, obstacles: [{ kind: rough, note: { en: About 10 m of stone paving before the south gate., ko: 남문 앞 약 10m가 돌바닥입니다. } }] }
  - { at: [33.385581, 126.801979] }
  - { at: [33.385698, 126.802023], row: 11 }
  - { at: [33.385856, 126.801980], row: 12, surface: unknown }
  - { at: [33.385936, 126.801941], row: 20 }
  - { at: [33.386634, 126.801582], row: 28 }
  - { at: [33.386851, 126.802402], row: 30 }
  - { at: [33.386894, 126.802485], row: 32 }
  - { at: [33.387547, 126.802521], row: 33 }
  - { at: [33.387687, 126.802449], row: 34, surface: concrete }
  - { at: [33.387690, 126.801863], row: 36 }
  - { at: [33.387654, 126.801745], row: 37 }
  - { at: [33.387579, 126.801245], row: 39 }
  - { at: [33.387465, 126.801119], row: 41, surface: unknown, obstacles: [{ kind: traffic, note: { en: The last 250 m or so are on a road used by cars., ko: 마지막 약 250m는 차가 다니는 길입니다. } }] }
  - { at: [33.386552, 126.801262] }
  - { at: [33.385502, 126.801427], row: 43 }
  - { at: [33.385249, 126.801275] }
  - { at: [33.385123, 126.800808], row: 4 }
