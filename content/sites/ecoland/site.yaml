name: { en: Ecoland, ko: 에코랜드 }
type: park
setting: outdoor
position: [33.446807, 126.666772]
address: { en: '1278-169 Beonyeong-ro, Jocheon-eup, Jeju City', ko: 제주시 조천읍 번영로 1278-169 }
description:
  en: Ecoland is a forest park seen from a train, which runs for 4.5 km through the lava woodland of Gyorae Gotjawal. The engines were built by hand in Britain to look like nineteenth-century steam locomotives. Stops along the line lead to a lakeside walk, a picnic garden and a European garden.
  ko: 기차를 타고 교래 곶자왈의 용암 숲 4.5km를 도는 공원입니다. 기관차는 19세기 증기기관차의 모습을 본떠 영국에서 손으로 만들었습니다. 역마다 내려 호숫가 산책로와 피크닉 가든, 유럽식 정원을 둘러볼 수 있습니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-802-8000, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '08:30', to: '19:30' }
  note:
    en: An earlier listing closes at 18:20, so ring before a late visit.
    ko: 이전 자료에는 18:20에 닫는다고 되어 있으니 늦게 방문할 때는 전화로 확인하시기 바랍니다.
stepFree:
  extent: part
  companion: true
  note:
    en: The entrance has no step, and a boardwalk links the main station with the last stop. The European garden beyond it is over a bridge that slopes at about 21%.
    ko: 입구에 턱이 없고, 메인역과 마지막 정차역은 데크 산책로로 이어집니다. 그 너머 유럽식 정원에 가려면 경사가 약 21%인 다리를 건너야 합니다.
  sources: [kto-access-2022, survey-early]
obstacle:
  kind: lip
  avoidable: false
  note:
    en: Wheelchairs must be lifted on to the train, and powered chair users have to change to a borrowed manual one. Two stops have lips of 10 to 17 cm.
    ko: 기차에는 휠체어를 들어 올려야 하며, 전동 휠체어 이용자는 수동 휠체어를 빌려 갈아타야 합니다. 두 역에는 10~17cm 턱이 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: At the main station by the ticket office, for men and women separately. The toilets at the later stops have no accessible cubicle.
      ko: 매표소 앞 메인역에 남녀 따로 있습니다. 이후 역의 화장실에는 장애인용 칸이 없습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are ten accessible bays near the main station.
      ko: 메인역 가까이에 장애인 주차구역이 10면 있습니다.
    sources: [kto-access-2022, survey-early]
  rampOrLift:
    value: partial
    note:
      en: The main entrance is level, and a ramp avoids the 25 cm step at Picnic Garden station. Wheelchairs are lifted on to the train, and the lakeside walk has a flight of eight steps and three single ones.
      ko: 주 출입구는 턱이 없고 피크닉가든역의 25cm 계단은 경사로로 피할 수 있습니다. 기차에는 휠체어를 들어 올려야 하고, 호숫가 산책로에는 8단 계단과 한 단짜리 계단 3개가 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Ten manual wheelchairs can be borrowed.
      ko: 수동 휠체어 10대를 빌릴 수 있습니다.
    sources: [kto-access-2022, visitjeju-2023, survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    position: [33.446807, 126.666772]
    source: survey-early
  - kind: toilet
    name: { en: Main station toilet, ko: 메인역 화장실 }
    accessible: true
    position: [33.446970, 126.667217]
    source: survey-early
  - kind: toilet
    name: { en: Lakeside station toilet, ko: 레이크사이드역 화장실 }
    accessible: false
    position: [33.448107, 126.673355]
    source: survey-early
  - kind: toilet
    name: { en: Picnic Garden station toilet, ko: 피크닉가든역 화장실 }
    accessible: false
    position: [33.445746, 126.673537]
    source: survey-early
  - kind: toilet
    name: { en: European garden toilet, ko: 유럽식 정원 화장실 }
    accessible: false
    position: [33.444003, 126.673568]
    source: survey-early
