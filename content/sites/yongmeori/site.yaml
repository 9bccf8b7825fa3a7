name: { en: Sanbangsan and Yongmeori Coast, ko: 산방산·용머리해안 }
type: nature
tags: [headland]
setting: outdoor
position: [33.236081, 126.311757]
address: { en: '112-3 Sagye-ri, Andeok-myeon, Seogwipo', ko: 서귀포시 안덕면 사계리 112-3 }
description:
  en: Yongmeori is a headland of layered, wave-carved sandstone below the steep volcanic dome of Sanbangsan. Its name means dragon's head, after the way it seems to slide into the sea. A monument on the slope remembers Hendrick Hamel, whose Dutch trading ship was wrecked on Jeju in 1653.
  ko: 용머리해안은 산방산 아래에서 파도가 겹겹의 사암층을 깎아 만든 곶입니다. 바다로 들어가는 용의 머리를 닮아 이런 이름이 붙었습니다. 언덕에는 1653년 제주에 표류한 네덜란드인 하멜을 기리는 비가 서 있습니다.
sources: [kto-places-2026]
phone: { number: 064-760-6321, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '09:00', to: '17:00' }
  note:
    en: The shore path closes at high tide and in bad weather, so phone before you go.
    ko: 만조 때나 날씨가 나쁠 때는 해안 탐방로가 통제되니 방문 전에 전화로 확인해야 합니다.
stepFree:
  extent: part
  note:
    en: Step-free paths lead from both car parks to a sea viewpoint beside the shore ticket office. The rock shelf around the headland was not surveyed.
    ko: 두 주차장에서 해안 매표소 옆 바다 전망 지점까지 계단 없이 갈 수 있습니다. 용머리를 도는 암반 탐방로는 조사되지 않았습니다.
  sources: [survey-2021]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path from the Sanbangsan car park drops at up to about 16%. The way from the Yongmeori car park has a short slope of about 11% and speed humps that can be hard in a wheelchair.
    ko: 산방산 주차장에서 내려가는 길은 경사가 최대 약 16%입니다. 용머리 주차장 쪽 길에는 약 11%의 짧은 경사와 휠체어로 넘기 힘들 수 있는 과속방지턱이 있습니다.
  sources: [survey-2021]
features:
  toilet:
    value: yes
    note:
      en: There are two, each separate for men and women and fitted with an alarm. The one by the climate change centre is up a 40 m slope of 8% to 14%; the one by Sanbangsan Land has a short ramp of about 15%.
      ko: 남녀가 구분되고 비상벨이 있는 장애인 화장실이 두 곳 있습니다. 기후변화홍보관 옆은 8~14% 경사를 40m 올라야 하고, 산방산랜드 앞은 약 15%의 짧은 경사로가 있습니다.
    sources: [survey-2021, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are four spaces in the Sanbangsan car park and five in the Yongmeori car park below it.
      ko: 산방산 공영주차장에 4면, 아래쪽 용머리 공영주차장에 5면이 있습니다.
    sources: [survey-2021]
  rampOrLift:
    value: partial
    note:
      en: A zigzag flagstone ramp of 7% to 9% leads down from the Sanbangsan car park, with drains that can catch a wheel and an 8 cm lip at its lookout. The Hamel ship exhibition has stairs only.
      ko: 산방산 주차장에서 7~9%의 지그재그 판석 경사로로 내려가며, 바퀴가 빠질 수 있는 배수로와 전망대의 8cm 턱에 주의해야 합니다. 하멜상선전시관은 계단으로만 들어갈 수 있습니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으니 직접 준비해야 합니다.
    sources: [survey-2021]
  restArea:
    value: yes
    note:
      en: There are two rest spots between the shore and the Yongmeori car park. The one facing Sanbangsan has a short entrance ramp of about 19%.
      ko: 해안과 용머리 주차장 사이에 쉼터가 두 곳 있습니다. 산방산이 보이는 쉼터 입구에는 약 19%의 짧은 경사로가 있습니다.
    sources: [survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
support:
  stroller:
    note:
      en: Both accessible toilets have a changing table.
      ko: 장애인 화장실 두 곳 모두 기저귀 교환대가 있습니다.
    sources: [survey-2021]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Sanbangsan car park, ko: 산방산 공영주차장 }
    accessible: true
    position: [33.236081, 126.311757]
    note: { en: Four spaces., ko: 4면이 있습니다. }
    source: survey-2021
  - kind: parking
    name: { en: 'Yongmeori car park, by the shop', ko: 용머리 공영주차장 편의점 앞 }
    accessible: true
    position: [33.233765, 126.311311]
    note: { en: Three spaces., ko: 3면이 있습니다. }
    source: survey-2021
  - kind: parking
    name: { en: 'Yongmeori car park, by the restaurant', ko: 용머리 공영주차장 식당 앞 }
    accessible: true
    position: [33.234146, 126.310851]
    note: { en: Two spaces., ko: 2면이 있습니다. }
    source: survey-2021
  - kind: toilet
    name: { en: Toilet by the climate change centre, ko: 기후변화홍보관 옆 화장실 }
    accessible: true
    position: [33.233365, 126.31279]
    note:
      en: Up a 40 m slope of 8% to 14%. The sliding door is 93 cm wide.
      ko: 8~14% 경사를 40m 올라가야 합니다. 미닫이문 폭은 93cm입니다.
    source: survey-2021
  - kind: toilet
    name: { en: Toilet by Sanbangsan Land, ko: 산방산랜드 앞 화장실 }
    accessible: true
    position: [33.233579, 126.311366]
    note:
      en: The 3 m ramp is about 15%. The automatic door is 80 cm wide.
      ko: 약 15%의 경사로가 3m 있습니다. 자동문 폭은 80cm입니다.
    source: survey-2021
  - kind: info
    name: { en: Geopark information centre, ko: 지질공원 탐방 안내소 }
    position: [33.23359, 126.313736]
    source: survey-2021
  - kind: rest
    name: { en: Roadside rest spot, ko: 길가 쉼터 }
    position: [33.233752, 126.313323]
    source: survey-2021
  - kind: rest
    name: { en: Rest spot facing Sanbangsan, ko: 산방산 전망 쉼터 }
    position: [33.23375, 126.312843]
    note: { en: The short entrance ramp is about 19%., ko: 입구에 약 19%의 짧은 경사로가 있습니다. }
    source: survey-2021
