name: { en: Woldaecheon Stream, ko: 월대천 }
type: nature
setting: outdoor
position: [33.491334, 126.434086]
address: { en: '559-1 Oedo 1-dong, Jeju City', ko: 제주시 외도일동 559-1 }
description:
  en: Woldaecheon is a cool, spring-fed stream in western Jeju City, where water from Hallasan meets the sea. Flagstone paths follow both banks, past a protected tree and seats shaded by willows. The far bank has a poetry walk.
  ko: 한라산에서 내려온 물이 바다와 만나는 제주시 서쪽의 하천으로, 시원한 용천수가 흐릅니다. 양쪽 물가의 판석길을 따라 보호수와 버드나무 그늘 쉼터가 이어집니다. 건너편에는 시가 있는 산책로가 있습니다.
sources: [survey-2021, visitjeju-2023]
phone: { number: 064-728-4891, source: visitjeju-2023 }
stepFree:
  extent: main
  note:
    en: A flat flagstone path follows the stream as far as the stepping stones. Coming from the car park, there is a 5 cm lip and three road crossings.
    ko: 하천을 따라 징검다리 앞까지 평평한 판석길이 이어집니다. 주차장에서 오는 길에는 5cm 턱과 횡단보도 세 곳이 있습니다.
  sources: [survey-2021]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The stepping stones are down seven steps. Cross by Woldae Bridge instead, on the pavement that has ramps of about 9%; the other has stairs.
    ko: 징검다리로 가려면 계단 7개를 내려가야 합니다. 월대교의 한쪽 인도는 계단이므로, 약 9% 경사로가 있는 쪽 인도로 건넙니다.
  sources: [survey-2021]
features:
  toilet:
    value: no
    note:
      en: The toilet by the stream is an ordinary one. The suggested alternative is at Yeondae harbour, with a 3 cm lip on the way in.
      ko: 하천 옆에는 일반 화장실만 있습니다. 대신 이용할 수 있는 연대포구 화장실은 진입로에 3cm 턱이 있습니다.
    sources: [survey-2021]
  parking:
    value: yes
    note:
      en: The Oedo public car park has one accessible bay. Mind the 5 cm lip between it and the crossing.
      ko: 외도구획정리지구 공영주차장에 장애인 주차구역이 1면 있습니다. 횡단보도로 나가는 곳에 5cm 턱이 있습니다.
    sources: [survey-2021]
  rampOrLift:
    value: partial
    note:
      en: Ramps on Woldae Bridge link the two banks, but the water's edge is reached by stairs only. On the poetry walk, a drain can trap a wheel.
      ko: 월대교의 경사로로 양쪽 산책로를 오갈 수 있지만 물가로는 계단으로만 내려갑니다. 시가 있는 산책로에서는 배수로에 바퀴가 빠질 수 있습니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [survey-2021]
  restArea:
    value: yes
    note:
      en: Both banks have places to sit, some in the shade of willows.
      ko: 양쪽 물가에 쉼터가 있고, 버드나무 그늘이 드는 곳도 있습니다.
    sources: [survey-2021]
recommended: { source: survey-2021, wheelchair: companion, visual: companion, hearing: yes, senior: yes, stroller: companion }
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Oedo public car park, ko: 외도구획정리지구 공영주차장 }
    accessible: true
    position: [33.491334, 126.434086]
    source: survey-2021
  - kind: toilet
    name: { en: Streamside toilet, ko: 월대천 화장실 }
    accessible: false
    position: [33.492853, 126.436515]
    source: survey-2021
  - kind: rest
    name: { en: Seats near the stepping stones, ko: 징검다리 앞 쉼터 }
    position: [33.492736, 126.436408]
    source: survey-2021
  - kind: rest
    name: { en: 'Willow viewpoint, far bank', ko: 건너편 버드나무 쉼터 }
    position: [33.492357, 126.436359]
    source: survey-2021
