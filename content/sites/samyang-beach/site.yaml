name: { en: Samyang Black Sand Beach, ko: 삼양해수욕장 }
type: beach
setting: outdoor
position: [33.525541, 126.583717]
address: { en: 'Samyang 2-dong, Jeju City', ko: 제주시 삼양이동 }
description:
  en: Samyang is a quiet north-coast beach of fine, glittering black sand, made from fragments of volcanic rock. In summer, people lie buried in the sun-warmed sand as a traditional remedy for aching joints. A wooden boardwalk with benches runs along the shore.
  ko: 화산암 조각이 섞여 반짝이는 고운 검은 모래가 깔린 제주 북쪽의 소박한 해변입니다. 여름이면 관절에 좋다고 알려진 모래찜질을 하는 사람들을 볼 수 있습니다. 해변을 따라 벤치가 놓인 나무 데크 길이 이어집니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-728-3991, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: A 190 m wooden boardwalk runs beside the beach, starting near the Gamsutang car park.
    ko: 감수탕 옆 주차장 가까이에서 해변을 따라 190m의 나무 데크 길이 이어집니다.
  sources: [survey-2020, kto-access-2022, visitjeju-2023]
obstacle:
  kind: surface
  avoidable: true
  note:
    en: The ramped way to the shore has a stony section.
    ko: 해변가로 가는 경사로에 돌로 된 구간이 있습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: partial
    note:
      en: It is in the lifeguard building, though the city lists just one accessible cubicle, on the women's side. The toilet by the Gamsutang car park has two steps.
      ko: 구조대 사무실 건물에 있으며, 장애인용 칸은 여성용 1칸만 등록되어 있습니다. 감수탕 옆 화장실에는 계단이 2개 있습니다.
    sources: [kto-access-2022, toilets-2025, visitjeju-2023, survey-2020]
  parking:
    value: yes
    note:
      en: Accessible bays are in the public car park.
      ko: 공용주차장에 장애인 주차구역이 마련되어 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: A ramp leads to the edge of the beach, with stones on part of the way.
      ko: 경사로로 해변가까지 갈 수 있으나 일부 구간은 돌길입니다.
    sources: [kto-access-2022]
  restArea:
    value: yes
    note:
      en: There is a shaded shelter at the start of the boardwalk, and five benches along it.
      ko: 데크 길 입구에 그늘막 쉼터가 있고, 길을 따라 벤치가 다섯 곳 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park by Gamsutang, ko: 감수탕 옆 주차장 }
    position: [33.525541, 126.583717]
    source: survey-2020
  - kind: parking
    name: { en: Accessible bays in the public car park, ko: 공용주차장 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Toilet by Gamsutang, ko: 감수탕 옆 화장실 }
    accessible: false
    position: [33.525513, 126.584140]
    note:
      en: An ordinary toilet with two steps.
      ko: 계단이 2개 있는 일반 화장실입니다.
    source: survey-2020
  - kind: toilet
    name: { en: Lifeguard building toilet, ko: 구조대 사무실 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: rest
    name: { en: Shaded shelter, ko: 그늘막 쉼터 }
    position: [33.525708, 126.584253]
    source: survey-2020
  - kind: rest
    name: { en: First stone bench, ko: 첫 번째 돌 벤치 }
    position: [33.525491, 126.585264]
    source: survey-2020
  - kind: rest
    name: { en: Third stone bench, ko: 세 번째 돌 벤치 }
    position: [33.525694, 126.585573]
    source: survey-2020
  - kind: rest
    name: { en: Wooden bench, ko: 나무 벤치 }
    position: [33.525691, 126.586030]
    source: survey-2020
