name: { en: Wimi Camellia Grove, ko: 위미 동백나무 군락 }
type: nature
setting: outdoor
position: [33.273066, 126.673510]
address: { en: '15 Wimijungang-ro 300beon-gil, Namwon-eup, Seogwipo', ko: 서귀포시 남원읍 위미중앙로300번길 15 }
description:
  en: Wimi's camellia grove began as one woman's windbreak and now shades the walled lanes of a south-coast village. Hyeon Maeng-chun, born in 1858, bought waste ground with her savings from gathering seaweed and day labour, and sowed seeds from Hallasan. The trees flower red from late autumn to early spring, beside tangerine orchards.
  ko: 한 여인이 바람막이로 가꾼 동백나무가 남쪽 바닷가 마을의 돌담길을 덮는 숲이 되었습니다. 1858년생 현맹춘 할머니는 해초를 캐고 품을 팔아 산 거친 땅에 한라산의 동백 씨앗을 심었습니다. 늦가을부터 이른 봄까지 귤밭 곁에서 붉은 꽃이 핍니다.
sources: [kto-places-2026, survey-2021]
phone: { number: 064-740-6000, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: Paved village lanes circle the grove with no steps.
    ko: 포장된 마을 길을 따라 계단 없이 군락을 한 바퀴 돌 수 있습니다.
  sources: [survey-2021]
obstacle:
  kind: traffic
  avoidable: false
  note:
    en: Cars use the camellia lane, and its middle is uneven. Keep to the edge.
    ko: 동백나무 숲길에는 차가 다니고 길 가운데가 고르지 않습니다. 가장자리로 이동하는 것이 좋습니다.
  sources: [survey-2021]
features:
  toilet:
    value: no
    note:
      en: There is none here. Wimi Culture House, five minutes' drive away, has one on weekdays, up a ramp of about 21%.
      ko: 장애인 화장실이 없습니다. 차로 5분 거리의 위미문화의집 화장실을 평일에 쓸 수 있으나 약 21% 경사로를 지나야 합니다.
    sources: [survey-2021]
  parking:
    value: no
    note:
      en: The car park by Daecheon Bridge has 12 ordinary spaces and no accessible bay.
      ko: 대천교 옆 주차장에는 일반 주차면 12면만 있고 장애인 주차구역은 없습니다.
    sources: [survey-2021]
  rampOrLift:
    value: yes
    note:
      en: A paved lane leads straight from the car park to the grove. The café on the way has four steps, and the art studio a 7 cm lip.
      ko: 주차장에서 군락까지 포장길로 바로 이어집니다. 길가의 카페에는 계단 4개, 화방에는 7cm 턱이 있습니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [survey-2021]
recommended: { source: survey-2021, wheelchair: companion, visual: companion, hearing: yes, senior: yes, stroller: companion }
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Daecheon Bridge car park, ko: 대천교 옆 주차장 }
    accessible: false
    position: [33.273066, 126.673510]
    source: survey-2021
  - kind: parking
    name: { en: Small car park by the grove, ko: 군락 옆 주차장 }
    position: [33.272741, 126.674619]
    note:
      en: Seven ordinary spaces.
      ko: 일반 주차면이 7면 있습니다.
    source: survey-2021
  - kind: rest
    name: { en: Pavilion by the car park, ko: 주차장 옆 정자 }
    position: [33.273066, 126.673510]
    source: survey-2021
