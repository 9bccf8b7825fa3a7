source: survey-2020
file: 제주특별자치도_무장애여행정보_동문시장.csv
start: { en: Multi-storey car park, ko: 동문재래시장 공영주차장 }
end: { en: Gate 1, ko: 1번 입구 }
coverage:
  en: The route crosses the market from Gate 8 to Gate 1, leaving out the slopes of up to about 18% near the eastern car park and the narrow aisle at Gate 4. The survey also flags the junctions on the way for steps, a slope or a poor surface, without saying which.
  ko: 8번 입구에서 1번 입구까지 시장을 가로지르며, 동쪽 공영주차장 부근의 최대 약 18% 경사와 4번 입구의 좁은 통로는 지나지 않습니다. 도중의 갈림길에도 계단·경사·노면 관련 주의 표시가 있으나 자세한 내용은 기록되지 않았습니다.
# Row 38 is named as a return to waypoint 31, which is row 32, though its position is 47 m further north.
points:
  - { at: [33.510930, 126.526226], row: 36 }
  - { at: [33.511514, 126.526231], row: 35, obstacles: [{ kind: traffic, note: { en: Heavy traffic outside Gate 8., ko: 8번 입구 앞에 차량이 많습니다. } }] }
  - { at: [33.511564, 126.526202], row: 32, slope: { reported: sloped, row: 38 }, obstacles: [{ kind: lip, row: 38, note: { en: 'A lip and a sloping, slippery floor at or near this crossing.', ko: 이 사거리 부근은 바닥이 비탈지고 미끄러우며 턱이 있습니다. } }] }
  - { at: [33.511987, 126.526683], row: 31 }
  - { at: [33.512131, 126.527282], row: 30 }
  - { at: [33.512395, 126.527866], row: 29 }
  - { at: [33.512871, 126.527808], row: 28, obstacles: [{ kind: rough, note: { en: Broken tiles at Gate 1., ko: 1번 입구에 깨진 타일이 있습니다. } }] }
