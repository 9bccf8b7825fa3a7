name: { en: Sindo Harbour Dolphin Park, ko: 신도포구 }
type: park
setting: outdoor
position: [33.276119, 126.170891]
address: { en: '3046-2 Sindo-ri, Daejeong-eup, Seogwipo', ko: 서귀포시 대정읍 신도리 3046-2 }
description:
  en: Sindo is a small harbour with a grassy park where wild bottlenose dolphins can often be seen from the shore. Sightings are likeliest on a calm sea. The lava below holds round rock pools called doguri, after the Jeju word for a feeding trough, and a memorial to Hamel's crew stands by the path.
  ko: 뭍에서 야생 남방큰돌고래를 자주 볼 수 있는 작은 포구와 잔디 공원입니다. 바다가 잔잔한 날일수록 만날 가능성이 높습니다. 해안 용암에는 여물통을 닮아 도구리라 부르는 둥근 웅덩이가 있고, 길가에는 하멜 일행 위령비가 서 있습니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-740-6000, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: A coastal cycle and foot path leads from the car park to the park. The way crosses grass, then smooth flagstones from the memorial on.
    ko: 주차장에서 소공원까지 해안 자전거·보행자 길이 이어집니다. 공원 안은 잔디길이고, 위령비부터는 틈 없는 판석길입니다.
  sources: [survey-2020]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: The park entrance has narrow flagstones set in grass. The grass is the easier way for wheels.
    ko: 소공원 입구는 좁은 판석과 잔디가 섞여 있습니다. 휠체어는 잔디 쪽으로 가는 편이 낫습니다.
  sources: [survey-2020]
features:
  rampOrLift:
    value: partial
    note:
      en: The coastal path needs no steps, but the raised viewing walk beside it is up two.
      ko: 해안 길은 계단 없이 갈 수 있지만, 옆의 바다 조망 보행로는 계단 2개 위에 있습니다.
    sources: [survey-2020]
  restArea:
    value: yes
    note:
      en: There are stone seats at the far end of the flagstone path.
      ko: 판석길 끝에 돌 의자 쉼터가 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Harbour car park, ko: 신도포구 주차장 }
    position: [33.276119, 126.170891]
    source: survey-2020
  - kind: toilet
    name: { en: Harbour toilet, ko: 신도포구 화장실 }
    position: [33.276398, 126.171058]
    note:
      en: Not recorded as accessible. The surveyors recommend the toilet at the Jagunae harbour car park, about 5 km away.
      ko: 장애인 화장실로 확인되지 않았습니다. 조사단은 약 5km 떨어진 자구내포구 주차장 화장실을 권합니다.
    source: survey-2020
  - kind: rest
    name: { en: Stone seats, ko: 돌 의자 쉼터 }
    position: [33.272030, 126.173779]
    source: survey-2020
