name: { en: 'Olle 6: Soesokkak to Bomok', ko: 제주올레 6코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.239551, 126.608048]
address: { en: '46 Bomokpo-ro, Seogwipo', ko: 서귀포시 보목포로 46 }
description:
  en: This 2.3 km Olle wheelchair section links Soesokkak, a deep lava pool where a stream meets the sea, with the fishing harbour of Bomok. The shore road between them looks over black rocks to the islands of Seopseom and Jigwido. Bomok is known for its chilled damselfish soup.
  ko: 냇물과 바다가 만나는 쇠소깍에서 보목포구까지 2.3km를 잇는 올레 휠체어 구간입니다. 해안 길에서는 검은 갯바위 너머로 섶섬과 지귀도가 보입니다. 보목포구는 자리물회로 이름난 곳입니다.
sources: [olle-2026, kto-places-2026, survey-2020]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: Soesokkak and Bomok Port, at either end, are listed as always open. No hours are listed for the road between them.
    ko: 양 끝의 쇠소깍과 보목포구가 상시 개방으로 안내되어 있습니다. 그 사이 길의 이용 시간은 따로 안내되어 있지 않습니다.
stepFree:
  extent: main
  note:
    en: The entrance has no step, and none is recorded on the surveyed 900 m at the Bomok end. Jeju Olle rates it two out of three for wheelchair difficulty.
    ko: 입구에 단차가 없고, 보목포구 쪽 조사 구간 약 900m에도 기록된 계단이 없습니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다.
  sources: [kto-access-2022, survey-2020, olle-2026]
obstacle:
  kind: traffic
  avoidable: false
  note:
    en: East of Bomok the road dips and rises with no pavement, so you share it with cars.
    ko: 보목포구 동쪽의 내리막과 오르막 구간에는 인도가 없어 차와 함께 다녀야 합니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: 'There is one at each end: a unisex one at Bomok Port, and another at Soesokkak.'
      ko: 보목포구(남녀 공용)와 쇠소깍, 양 끝에 있습니다.
    sources: [survey-2020, kto-access-2022]
  parking:
    value: yes
    note: { en: The accessible bays are at the Soesokkak end., ko: 쇠소깍 쪽에 장애인 주차구역이 있습니다. }
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note: { en: The way on to the trail has no step., ko: 길 입구에 단차가 없습니다. }
    sources: [kto-access-2022]
  restArea:
    value: yes
    note:
      en: There are two rest stops in the first kilometre from Bomok, one with a sea view and one with old village photographs.
      ko: 보목포구에서 1km 안에 바다 전망 쉼터와 옛 사진이 걸린 쉼터가 있습니다.
    sources: [survey-2020]
support:
  visual:
    note:
      en: Guide dogs are welcome, and there are staff to ask for directions.
      ko: 안내견과 함께 걸을 수 있고 안내 요원이 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Bomok Port toilet, ko: 보목어촌 화장실 }
    accessible: true
    position: [33.239122, 126.607282]
    source: survey-2020
  - kind: toilet
    name: { en: Soesokkak toilet, ko: 쇠소깍 화장실 }
    accessible: true
    position: [33.252179, 126.623101]
    note:
      en: The pin marks Soesokkak. The exact spot is not recorded.
      ko: 쇠소깍의 위치를 표시한 것으로, 정확한 지점은 확인되지 않았습니다.
    source: kto-access-2022
  - kind: parking
    name: { en: Soesokkak car park, ko: 쇠소깍 주차장 }
    accessible: true
    position: [33.252179, 126.623101]
    note:
      en: The pin marks Soesokkak. The exact spot is not recorded.
      ko: 쇠소깍의 위치를 표시한 것으로, 정확한 지점은 확인되지 않았습니다.
    source: kto-access-2022
  - kind: rest
    name: { en: Sea-view rest stop, ko: 바다 전망 쉼터 }
    position: [33.241193, 126.614006]
    source: survey-2020
  - kind: rest
    name: { en: Hahyo village marker rest stop, ko: 하효마을 표지석 쉼터 }
    position: [33.242086, 126.616348]
    source: survey-2020
