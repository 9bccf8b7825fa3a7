source: survey-2021
file: 제주특별자치도_어영소공원~용두암(비행기이착륙포토스팟)_무장애여행위치정보.csv
start: { en: Yongdam Leports Park car park, ko: 용담레포츠공원 주차장 }
end: { en: Malmeori salt rocks, ko: 말머리 소금빌레 }
coverage:
  en: This is about 850 m of the 5 km section. Eoyeong Park, with gaps between its flagstones, and about 600 m of pavement by Dodubong were surveyed separately, but the road between these stretches was not.
  ko: 5km 구간 중 약 850m입니다. 판석 틈새가 많은 어영공원 일대와 도두봉 옆 보도 약 600m도 따로 조사되었으나, 그 사이를 잇는 길은 조사되지 않았습니다.
points:
  - { at: [33.517962, 126.499573], row: 2 }
  - { at: [33.517452, 126.500276], row: 12 }
  - { at: [33.517507, 126.500503], row: 15 }
  - { at: [33.517278, 126.501891], row: 16 }
  - { at: [33.517155, 126.503056], row: 17 }
  - { at: [33.516982, 126.503602], row: 18 }
  - { at: [33.51688, 126.503893], row: 19 }
  - { at: [33.516749, 126.504137], row: 20 }
  - { at: [33.516815, 126.505253], row: 22 }
  - { at: [33.516833, 126.505461], row: 23, obstacles: [{ kind: rough, note: { en: The rest area here is laid with coir matting., ko: 이곳 쉼터 바닥에는 야자 매트가 깔려 있습니다. } }] }
  - { at: [33.516377, 126.50639], row: 24, slope: { degrees: 9, direction: down, lengthM: 1 } }
  - { at: [33.516344, 126.50646], row: 25, slope: { degrees: 10, direction: up, lengthM: 1 } }
  - { at: [33.516216, 126.508231], row: 26, obstacles: [{ kind: rough, note: { en: Unpaved. A wheelchair user will need a hand., ko: 비포장이라 휠체어는 동행인의 도움이 필요합니다. } }] }
