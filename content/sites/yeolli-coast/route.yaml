source: survey-2020
file: 제주특별자치도_무장애여행정보_열리해안길.csv
start: { en: Nonjitmul car park, ko: 논짓물 주차장 }
end: { en: Gaetkkak Bridge, ko: 갯깍다리 }
points:
  - { at: [33.236658, 126.388322], row: 2 }
  - { at: [33.236785, 126.388655], row: 3 }
  - { at: [33.237029, 126.388861], row: 4, surface: flagstone, obstacles: [{ kind: rough, note: { en: Irregular and square flagstones are mixed., ko: 자연 판석과 사각 판석이 섞여 있습니다. } }] }
  - { at: [33.237219, 126.389323], row: 5, obstacles: [{ kind: rough, note: { en: Irregular and square flagstones are mixed., ko: 자연 판석과 사각 판석이 섞여 있습니다. } }] }
  - { at: [33.237625, 126.390008], row: 6, surface: concrete, obstacles: [{ kind: rough, avoidable: true, note: { en: 'A hollow where asphalt meets concrete. Heading for the bridge, keep well to the right.', ko: 아스팔트와 시멘트 길이 만나는 곳이 파여 있습니다. 다리 쪽으로 갈 때 오른쪽에 붙어 지나세요. } }] }
  - { at: [33.239096, 126.394192], row: 7 }
  - { at: [33.240813, 126.396516], row: 8 }
  - { at: [33.241071, 126.39645], row: 9 }
