name: { en: 'Olle 5: Wimi Coast', ko: 제주올레 5코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.269546, 126.674181]
address: { en: '192 Taewi-ro 360beon-gil, Namwon-eup, Seogwipo', ko: 서귀포시 남원읍 태위로360번길 192 }
description:
  en: This 2.4 km Olle wheelchair section follows the mild southern shore from the national fisheries science institute to Wimi Port. On the way is tiny Secheon Port, with clear, calm water and a changing house for women divers. Flat Jigwido island lies offshore, and both harbours are known for their sunsets.
  ko: 국립수산과학원에서 위미항까지 포근한 남쪽 해안 2.4km를 따라가는 올레 휠체어 구간입니다. 도중에 만나는 자그마한 세천포구는 물이 맑고 잔잔하며, 곁에 해녀 탈의장이 있습니다. 앞바다에는 납작한 지귀도가 떠 있고 두 포구 모두 해넘이로 이름났습니다.
sources: [olle-2026, survey-2021, kto-places-2026]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours:
  source: kto-hours-2026
  always: true
  note:
    en: Secheon Port is listed as always open. No hours are listed for the trail itself.
    ko: 세천포구가 상시 개방으로 안내되어 있습니다. 올레길 자체의 이용 시간은 따로 안내되어 있지 않습니다.
stepFree:
  extent: main
  note:
    en: The surveyed kilometre east of Secheon Port is well paved, and its last part is closed to cars. Jeju Olle rates the section three out of three for wheelchair difficulty.
    ko: 세천포구 동쪽의 조사 구간 약 1km는 포장 상태가 좋고, 끝부분에는 차가 다니지 않습니다. 제주올레의 휠체어 난이도는 가장 높은 3단계입니다.
  sources: [survey-2021, kto-access-2022, olle-2026]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: Just after Secheon Port the road rises and falls at up to about 11%.
    ko: 세천포구를 나서자마자 최대 약 11%의 오르막과 내리막이 이어집니다.
  sources: [survey-2021]
features:
  toilet:
    value: no
    note:
      en: None on the surveyed stretch. Wimi Culture House, at 105 Taewi-ro, has one on working days only, up a 20 m ramp of about 21%.
      ko: 조사 구간에는 없습니다. 위미 문화의집(태위로 105) 화장실은 평일에만 쓸 수 있고, 약 21% 경사로 20m를 지나야 합니다.
    sources: [survey-2021]
  parking:
    value: no
    note:
      en: Cars park on unmarked open ground at Secheon Port, with no accessible bay.
      ko: 세천포구 공터에 주차하며, 주차선과 장애인 주차구역은 없습니다.
    sources: [survey-2021]
  rampOrLift:
    value: yes
    note:
      en: The way in is paved and has no step, but parts of it slope.
      ko: 진입로는 단차 없는 포장길이지만 일부 경사가 있습니다.
    sources: [kto-access-2022, survey-2021]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow., ko: 휠체어를 빌릴 수 없습니다. }
    sources: [survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
support:
  visual:
    note:
      en: Guide dogs are welcome, and there are staff to ask for directions.
      ko: 안내견과 함께 걸을 수 있고 안내 요원이 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Open ground at Secheon Port, ko: 세천포구 공터 }
    accessible: false
    position: [33.269546, 126.674181]
    source: survey-2021
