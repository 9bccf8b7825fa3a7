name: { en: Jaguri Art Park, ko: 자구리문화예술공원 }
type: park
setting: outdoor
position: [33.242762, 126.566720]
address: { en: '120-12 Chilsimni-ro, Seogwipo', ko: 서귀포시 칠십리로 120-12 }
description:
  en: Jaguri is a seafront sculpture park in Seogwipo, where fresh water runs out into the sea. It looks across to the islets of Seopseom and Munseom, and is lit after sunset. The painter Lee Jung-seop is said to have caught crabs on this shore with his wife and two sons.
  ko: 민물이 바다로 흘러드는 서귀포 해안의 조각 공원입니다. 앞바다로 섶섬과 문섬이 보이고, 해가 지면 조명이 켜집니다. 화가 이중섭이 아내, 두 아들과 게를 잡던 바닷가로 전해집니다.
sources: [kto-places-2026]
phone: { number: 064-760-3192, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: part
  note:
    en: The surveyors recommend the upper path through the park and the pavement on to Sonammeori, and report no obstacle on either.
    ko: 조사에서는 공원 위쪽 길과 소남머리로 이어지는 인도를 추천하며, 이 구간에 기록된 장애물은 없습니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The entrance nearest the car park starts a 51 m descent of about 25% to the shore, and the way back up from the deck is about 29%. Use the upper path instead.
    ko: 주차장 쪽 입구에서 해안까지 약 25%의 내리막이 51m 이어지고, 데크에서 올라오는 길은 약 29%입니다. 공원 위쪽 길로 가면 피할 수 있습니다.
  sources: [survey-2020]
features:
  rampOrLift:
    value: partial
    note:
      en: The south-west entrance opens off the pavement. The Sonammeori spring is down 90 steps, and its toilet is also reached by stairs.
      ko: 남서쪽 입구는 인도와 이어집니다. 소남머리 용천수는 계단 90개 아래에 있고, 그곳 화장실도 계단으로 갑니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Public car park, ko: 자구리공원 공영주차장 }
    position: [33.242762, 126.566720]
    source: survey-2020
  - kind: toilet
    name: { en: Pumping station toilet, ko: 펌프장 옆 공중화장실 }
    position: [33.242167, 126.567764]
    note:
      en: It is at the foot of a slope of about 25%. There are accessible toilets at Cheonjiyeon Falls, about 750 m to the west.
      ko: 약 25%의 내리막 아래에 있습니다. 서쪽으로 약 750m 떨어진 천지연폭포에 장애인 화장실이 있습니다.
    source: survey-2020
  - kind: toilet
    name: { en: Sonammeori toilet, ko: 소남머리 화장실 }
    accessible: false
    position: [33.243589, 126.569411]
    note:
      en: It is reached by stairs.
      ko: 계단으로 가야 합니다.
    source: survey-2020
