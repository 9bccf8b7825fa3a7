name: { en: 'Olle 8: Nonjitmul to Daepyeong', ko: 제주올레 8코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.236577, 126.388766]
address: { en: '256 Yeraehaean-ro, Seogwipo', ko: 서귀포시 예래해안로 256 }
description:
  en: This 3.4 km Olle wheelchair section runs west along the coast from the spring-fed pools of Nonjitmul to Daepyeong Port. It passes Yerae Port, whose white lighthouse is said to be the gift of a villager who prospered in Japan. At the far end, the Baksugijeong cliffs rise beside a harbour that once shipped Jeju horses to the Yuan empire.
  ko: 용천수가 솟는 논짓물에서 서쪽 대평포구까지 해안 3.4km를 따라가는 올레 휠체어 구간입니다. 도중의 예래포구에는 일본에서 자수성가한 마을 사람이 세웠다는 하얀 등대가 있습니다. 길 끝 대평포구는 원나라로 제주마를 실어 보내던 곳으로, 곁에 박수기정 절벽이 솟아 있습니다.
sources: [olle-2026, kto-places-2026, visitjeju-2023]
phone: { number: 064-762-2190, source: visitjeju-2023 }
stepFree:
  extent: main
  note:
    en: It is listed as level and free of steps, yet Jeju Olle rates it three out of three for wheelchair difficulty. Its slopes have not been surveyed.
    ko: 단차 없이 평탄하다고 안내되어 있지만, 제주올레의 휠체어 난이도는 가장 높은 3단계입니다. 경사는 현장 조사되지 않았습니다.
  sources: [kto-access-2022, olle-2026]
features:
  toilet:
    value: yes
    note:
      en: In the Yerae village public toilets at Nonjitmul, where the section starts.
      ko: 출발점인 논짓물의 예래생태마을 공용 화장실에 있습니다.
    sources: [survey-2020, kto-access-2022]
  rampOrLift:
    value: yes
    note: { en: The way on to the trail has no step., ko: 길 입구에 단차가 없습니다. }
    sources: [kto-access-2022]
support:
  visual:
    note: { en: Guide dogs are welcome., ko: 안내견과 함께 걸을 수 있습니다. }
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Yerae village public toilet, ko: 예래생태마을 공용 화장실 }
    accessible: true
    position: [33.236785, 126.388655]
    source: survey-2020
  - kind: parking
    name: { en: Nonjitmul car park, ko: 논짓물 주차장 }
    position: [33.236658, 126.388322]
    source: survey-2020
