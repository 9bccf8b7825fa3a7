name: { en: Folklore and Natural History Museum, ko: 제주민속자연사박물관 }
type: museum
setting: indoor
position: [33.506188, 126.530472]
address:
  en: 40 Samseong-ro, Jeju City
  ko: 제주시 삼성로 40
description:
  en: This museum explains both how volcanic Jeju was formed and how its people have lived. Rocks, insects and a walk-through model of a lava cave sit alongside staged scenes of island work, food and dress. A fin whale's skeleton is in the lobby, and Samseonghyeol is next door.
  ko: 화산섬 제주가 생겨난 과정과 그 위에서 살아온 사람들의 삶을 함께 보여 주는 박물관입니다. 암석과 곤충, 용암동굴 모형과 함께 옛 제주의 일과 음식, 옷차림을 재현한 전시도 만날 수 있습니다. 로비에는 참고래 골격이 있고, 바로 옆은 삼성혈입니다.
sources: [kto-places-2026, survey-early, visitjeju-2023]
phone: { number: 064-710-7708, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:30' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollal, chuseok]
    onHoliday: nextDay
  note:
    en: Also closed while the collection is fumigated. It may close on the day after Seollal and Chuseok too.
    ko: 훈증 소독 기간에도 휴관합니다. 설날과 추석 다음 날에도 휴관할 수 있습니다.
stepFree:
  extent: main
  note:
    en: Ramps bypass the front steps, and a lift reaches the upper floor of the folklore gallery.
    ko: 정면 계단 대신 경사로로 들어갈 수 있고, 민속전시실 2층은 엘리베이터로 오릅니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The way up starts at about 16%, then follows two ramps of about 9%, each some 40 m long. A bell by the second ramp calls for help.
    ko: 오르막 초입은 약 16%이고, 이어서 약 9% 경사로 두 개가 40m가량씩 이어집니다. 두 번째 경사로 옆에 도우미 호출벨이 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: One is to the right of the lobby, by the audiovisual room. A unisex one in the coach park is up short ramps of as much as 16%.
      ko: 로비 오른쪽 시청각실 앞에 있습니다. 대형 주차장의 남녀 공용 장애인 화장실은 최대 약 16%의 짧은 경사로를 올라야 합니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: Two accessible bays are in front of the main gate.
      ko: 정문 앞에 장애인 주차구역 2면이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The ramps start to the left of the front steps. The lift is at the exit of Folklore Gallery 2.
      ko: 경사로는 입구 계단 왼쪽에서 시작합니다. 엘리베이터는 제2민속전시실 출구에 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Borrow one at the ticket office; bring ID.
      ko: 매표소에서 빌릴 수 있으며 신분증이 필요합니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  brailleOrAudio:
    value: yes
    note:
      en: There is a braille information board.
      ko: 점자 안내판이 있습니다.
    sources: [kto-access-2022]
  restArea:
    value: yes
    note:
      en: An indoor lounge is by the entrance to Folklore Gallery 2.
      ko: 제2민속전시실 입구 쪽에 휴게실이 있습니다.
    sources: [survey-early, roadview-2022]
support:
  visual:
    note:
      en: Tactile paving runs from the ticket office to the main approach, and guides explain the exhibits.
      ko: 매표소에서 주 통행로까지 점자블록이 이어지고 전시 해설사가 있습니다.
    sources: [survey-early, kto-access-2022]
  stroller:
    note:
      en: The ticket office lends pushchairs against ID. There is a nursing room by the Jeju Experience Hall.
      ko: 신분증이 있으면 매표소에서 유아차를 빌릴 수 있습니다. 제주체험관 옆에 수유실이 있습니다.
    sources: [kto-access-2022, survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Main gate accessible bays, ko: 정문 앞 장애인 주차구역 }
    accessible: true
    position: [33.506157, 126.530528]
    source: survey-early
  - kind: toilet
    name: { en: Coach park toilet, ko: 대형 주차장 화장실 }
    accessible: true
    position: [33.506018, 126.529963]
    note:
      en: Unisex, up short ramps of about 12% and 16%.
      ko: 남녀 공용이며 약 12%와 16%의 짧은 경사로를 오릅니다.
    source: survey-early
  - kind: toilet
    name: { en: Lobby toilet, ko: 로비 화장실 }
    accessible: true
    position: [33.506213, 126.531932]
    source: survey-early
  - kind: toilet
    name: { en: Folklore Gallery 2 toilet, ko: 제2민속전시실 화장실 }
    accessible: false
    position: [33.506585, 126.531654]
    source: survey-early
  - kind: lift
    name: { en: Folklore gallery lift, ko: 민속전시실 엘리베이터 }
    accessible: true
    position: [33.506951, 126.531392]
    source: survey-early
  - kind: rest
    name: { en: Lounge, ko: 휴게실 }
    position: [33.506585, 126.531654]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.506121, 126.530539]
    source: survey-early
