name: { en: Bukchon Village Coast, ko: 북촌마을 해안길 }
type: trail
setting: outdoor
position: [33.551218, 126.69361]
address: { en: '26-1 Bukchon 9-gil, Jocheon-eup, Jeju City', ko: 제주시 조천읍 북촌9길 26-1 }
description:
  en: Shore lanes link Bukchon and Haedong harbours, passing the remains of a coastal wall built against raiders. Offshore lies Daryeodo, a basalt islet where mandarin ducks gather in winter. The village lost some 300 people in a massacre in January 1949, among the worst of the Jeju April 3 period.
  ko: 북촌포구에서 환해장성을 지나 해동포구까지 이어지는 마을 해안 길입니다. 앞바다에는 겨울마다 원앙이 모여드는 바위섬 다려도가 떠 있습니다. 1949년 1월 주민 300여 명이 희생된, 제주4·3의 상처가 깊은 마을이기도 합니다.
sources: [kto-places-2026, survey-2020, visitjeju-2023]
phone: { number: 064-783-8522, source: visitjeju-2023 }
hours:
  source: kto-hours-2026
  always: true
  note:
    en: The village's April 3 memorial trail is listed as always open. No hours are listed for the shore lanes themselves.
    ko: 북촌리 4·3길이 상시 개방으로 안내되어 있습니다. 해안 길 자체의 이용 시간은 따로 안내되어 있지 않습니다.
stepFree:
  extent: main
  note:
    en: The recommended way between the two harbours has no recorded steps, but seven measured slopes. The side path to the Garitdang shrine has gravel and steps.
    ko: 두 포구를 잇는 추천 코스에는 기록된 계단이 없지만 경사 구간이 일곱 곳 있습니다. 가릿당으로 가는 샛길에는 자갈과 계단이 있습니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: From Bukchon Port the lane climbs at about 16% for 42 m, then drops at up to about 21% for 50 m with a sideways tilt.
    ko: 북촌포구에서 약 16% 오르막 42m를 지나면, 옆으로도 기운 최대 약 21% 내리막이 50m 이어집니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: At the entrance to Bukchon Port. The toilets at the Haedong end are ordinary ones.
      ko: 북촌포구 입구에 있습니다. 해동 쪽 화장실은 일반 화장실입니다.
    sources: [survey-2020, toilets-2025]
  restArea:
    value: yes
    note:
      en: There is a pavilion near the old coastal wall and another at Haedong Port.
      ko: 환해장성 근처와 해동포구에 정자가 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Bukchon Port car park, ko: 북촌포구 주차장 }
    position: [33.551218, 126.69361]
    source: survey-2020
  - kind: parking
    name: { en: Haedong Port car park, ko: 해동포구 주차장 }
    position: [33.54824, 126.684346]
    source: survey-2020
  - kind: toilet
    name: { en: Bukchon Port toilet, ko: 북촌포구 화장실 }
    accessible: true
    position: [33.550983, 126.693698]
    source: survey-2020
  - kind: toilet
    name: { en: Toilet by Haedong seniors' hall, ko: 해동 경로당 옆 화장실 }
    accessible: false
    position: [33.548413, 126.685657]
    source: survey-2020
  - kind: rest
    name: { en: Pavilion near the coastal wall, ko: 환해장성 옆 정자 }
    position: [33.549778, 126.690095]
    source: survey-2020
  - kind: rest
    name: { en: Haedong Port pavilion, ko: 해동포구 정자 }
    position: [33.548713, 126.684188]
    source: survey-2020
