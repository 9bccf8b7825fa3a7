name: { en: Beophwan Port, ko: 법환포구 }
type: trail
setting: outdoor
position: [33.236217, 126.515118]
address: { en: 'Beophwan-dong, Seogwipo', ko: 서귀포시 법환동 }
description:
  en: Beophwan is a women divers' harbour on Olle trail 7, facing the islands of Beomseom, Munseom, Seopseom and Saeseom. Its other name, Maksukgae, recalls the camp that General Choe Yeong pitched here late in the Goryeo dynasty. Spring water still rises by the quay, and a diver's statue stands in the square.
  ko: 범섬과 문섬, 섶섬, 새섬을 마주한 올레 7코스의 해녀 마을 포구입니다. 고려 말 최영 장군이 군막을 쳤던 곳이라 막숙개라고도 부릅니다. 포구에는 지금도 용천수가 솟고 광장에는 해녀상이 서 있습니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-740-6000, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: The surveyors recommend about 370 m of seafront, from the diver's statue to the diving experience area. They record no steps, and two slopes of about 9% and 11%.
    ko: 잠녀상에서 해녀체험장까지 해안 약 370m가 조사단의 추천 구간입니다. 기록된 계단은 없고 약 9%와 11% 경사가 한 번씩 있습니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: Past the diving experience area, the way drops at about 18% for 26 m and the footway narrows to 85 cm.
    ko: 해녀체험장을 지나면 약 18% 내리막이 26m 이어지고 보행로가 85cm로 좁아집니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note: { en: In the public toilets by the open-air stage., ko: 법환 야외공연장 옆 공용 화장실에 있습니다. }
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Beophwan Port car park, ko: 법환포구 주차장 }
    position: [33.237143, 126.515571]
    source: survey-2020
  - kind: parking
    name: { en: Parking by the diver statue, ko: 잠녀상 공원 주차구역 }
    position: [33.236217, 126.515118]
    source: survey-2020
  - kind: toilet
    name: { en: Beophwan open-air stage toilet, ko: 법환 야외공연장 화장실 }
    accessible: true
    position: [33.235277, 126.514416]
    source: survey-2020
