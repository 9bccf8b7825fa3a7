name: { en: Saeyeon Bridge, ko: 새연교 }
type: nature
setting: outdoor
position: [33.239645, 126.558376]
address: { en: '40 Namseongjung-ro, Seogwipo', ko: 서귀포시 남성중로 40 }
description:
  en: Saeyeon Bridge is a footbridge with a sail-shaped tower that links Seogwipo harbour to the uninhabited islet of Saeseom. Opened in 2009, it takes its form from the tewu, Jeju's traditional raft. It looks over the harbour to Hallasan and out to the offshore islands, and is lit in colour at night.
  ko: 새연교는 서귀포항과 무인도 새섬을 잇는, 돛 모양 주탑이 있는 보행교입니다. 제주 전통 배인 테우를 본떠 2009년에 놓았습니다. 다리 위에서 항구와 한라산, 문섬과 범섬이 보이고 밤에는 색색의 조명이 켜집니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-760-3471, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: The bridge is step-free from the car park to the timber plaza at its far end. The trail round Saeseom is not.
    ko: 주차장에서 다리를 건너 끝의 데크 광장까지 계단 없이 갈 수 있습니다. 새섬 탐방로에는 계단이 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The bridge climbs at about 12% for some 118 m. Beyond it, flights of 24 and 29 steps lead to the islet's trail.
    ko: 다리에 약 12%의 오르막이 118m쯤 이어집니다. 새섬 탐방로로 가려면 24단과 29단 계단을 지나야 합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: There is a unisex accessible toilet in the car park.
      ko: 주차장에 남녀 공용 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note: { en: The car park has two accessible spaces., ko: 주차장에 장애인 주차구역이 2면 있습니다. }
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: A long ramp leads onto the bridge with no step. The trail on Saeseom is reached by stairs only.
      ko: 다리는 턱 없이 긴 경사로로 오릅니다. 새섬 탐방로는 계단으로만 들어갈 수 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으니 직접 준비해야 합니다.
    sources: [roadview-2022]
  restArea:
    value: yes
    note:
      en: There is a timber-decked rest plaza at the islet end of the bridge.
      ko: 다리의 새섬 쪽 끝에 나무 데크로 된 휴게 광장이 있습니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Saeyeon Bridge car park, ko: 새연교 주차장 }
    position: [33.239645, 126.558376]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.240188, 126.558662]
    source: survey-early
  - kind: toilet
    name: { en: Waiting room toilet, ko: 대합실 화장실 }
    position: [33.239233, 126.558694]
    source: survey-early
  - kind: rest
    name: { en: Rest plaza, ko: 새연교 휴게 광장 }
    position: [33.237176, 126.559994]
    source: survey-early
