name: { en: 'Olle 12: Eongal Path', ko: 제주올레 12코스 엉알길 }
type: trail
tags: [olle]
setting: outdoor
position: [33.307788, 126.163811]
address: { en: '1143 Noeulhaean-ro, Hangyeong-myeon, Jeju City', ko: 제주시 한경면 노을해안로 1143 }
description:
  en: The shortest Olle wheelchair section runs 1.1 km beneath cliffs of layered volcanic ash, between Jagunae Port and Suwolbong. Springs seep from the rock face, which is part of a UNESCO Global Geopark. In the evening the sun goes down by Chagwido, the whale-backed island offshore.
  ko: 자구내포구와 수월봉 사이, 화산재가 켜켜이 쌓인 절벽 밑을 지나는 1.1km의 가장 짧은 올레 휠체어 구간입니다. 유네스코 세계지질공원에 속한 벼랑 곳곳에서 샘물이 납니다. 저녁에는 고래 등을 닮은 차귀도 쪽으로 해가 집니다.
sources: [kto-places-2026, olle-2026]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: The path has no steps. In the first 900 m from Jagunae, one slope of about 11% is recorded. Jeju Olle rates it two out of three for wheelchair difficulty.
    ko: 계단이 없는 길로, 자구내포구에서 900m까지는 약 11% 오르막 한 곳이 기록되어 있습니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다.
  sources: [survey-early, kto-access-2022, olle-2026]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: Although listed as level, the Suwolbong end was measured at up to about 18% for 100 m. Start at Jagunae and you can turn back before it.
    ko: 평탄하다는 안내와 달리 수월봉 쪽 끝은 최대 약 18% 오르막이 100m 이어집니다. 자구내포구에서 출발하면 그 앞에서 돌아올 수 있습니다.
  sources: [survey-early, kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: At Jagunae Port, about 250 m from the start, with separate men's and women's cubicles.
      ko: 출발점에서 약 250m 떨어진 자구내포구에 남녀 구분으로 있습니다.
    sources: [survey-early, toilets-2025]
  rampOrLift:
    value: yes
    note:
      en: The way in has no step, but the Suwolbong entrance is steep.
      ko: 입구에 단차는 없지만 수월봉 쪽 입구는 가파릅니다.
    sources: [kto-access-2022, survey-early]
support:
  visual:
    note: { en: Guide dogs are welcome., ko: 안내견과 함께 걸을 수 있습니다. }
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Jagunae Port toilet, ko: 자구내포구 화장실 }
    accessible: true
    position: [33.309242, 126.165722]
    source: survey-early
  - kind: parking
    name: { en: Submarine tour car park, ko: 잠수함 주차장 }
    position: [33.307788, 126.163811]
    source: survey-early
  - kind: toilet
    name: { en: Portable toilet on the path, ko: 산책로 간이 화장실 }
    position: [33.300265, 126.167607]
    source: survey-early
  - kind: info
    name: { en: Suwolbong information centre, ko: 수월봉 탐방안내소 }
    position: [33.298983, 126.168056]
    note: { en: At the top of the steep climb., ko: 가파른 오르막 위에 있습니다. }
    source: survey-early
