name: { en: Jeju Stone Park, ko: 제주돌문화공원 }
type: park
setting: mixed
position: [33.448732, 126.661957]
address: { en: '2023 Namjo-ro, Jocheon-eup, Jeju City', ko: 제주시 조천읍 남조로 2023 }
description:
  en: Jeju Stone Park is a museum and woodland park about the island's rock and what people have made of it. Standing stones along the path draw on the legend of Seolmundae Halmang and her five hundred sons. The museum was built underground to spare the landscape, while stone grandfathers, gateposts and grave figures stand in the open.
  ko: 제주의 돌과 그 돌로 빚어 온 삶을 보여 주는 박물관이자 숲 공원입니다. 관람로의 거석들은 설문대할망과 오백장군 설화를 담고 있습니다. 박물관은 경관을 가리지 않도록 땅 밑에 지었고, 야외에는 돌하르방과 정주석, 동자석이 서 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-710-7732, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:00' }
  closed: { weekly: [mon], dates: ['01-01'], holidays: [seollal, chuseok], onHoliday: nextDay }
stepFree:
  extent: main
  note:
    en: The loop to the Sky Pond, the underground museum and the gallery uses slopes and a lift. It has gravel in places and descents of about 14% and 18%.
    ko: 하늘연못과 지하 박물관, 오백장군갤러리를 도는 길은 경사로와 엘리베이터로 이어집니다. 자갈길이 일부 있고 약 14%, 18%의 내리막이 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: surface
  avoidable: true
  note:
    en: Course 2, towards the thatched houses, has volcanic gravel, broken stone and potholes, and is hard in a wheelchair.
    ko: 초가 쪽으로 가는 제2코스는 송이 자갈과 불규칙한 돌, 파인 곳이 있어 휠체어로 다니기 어렵습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Beside the ticket office and in the museum, for men and women separately. The outdoor one on the way to the gallery has gravel and a small lip.
      ko: 매표소 옆과 박물관에 남녀 따로 있습니다. 갤러리 가는 길의 야외 화장실은 자갈길과 작은 턱을 지나야 합니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: Car park 2 has accessible bays, near the ticket office.
      ko: 매표소와 가까운 2번 주차장에 장애인 주차구역이 있습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The entrance has no step. The museum has ramps and a lift large enough for six wheelchairs.
      ko: 입구에 턱이 없습니다. 박물관에는 경사로와 휠체어 6대가 들어가는 엘리베이터가 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The field survey found 15 manual and four powered chairs by the entrance, and the tourism listing has rentals too. The road view lists none, so ring ahead.
      ko: 현장 조사에서는 입구에 수동 15대와 전동 4대가 있었고 관광공사 자료에도 대여가 된다고 나오지만, 로드뷰에는 없다고 되어 있습니다. 미리 전화로 확인하시기 바랍니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  brailleOrAudio:
    value: yes
    note:
      en: The ticket office lends audio guides for up to three hours against an identity card.
      ko: 매표소에 신분증을 맡기면 음성 안내기를 3시간까지 빌릴 수 있습니다.
    sources: [kto-access-2022]
  restArea:
    value: yes
    note:
      en: A rest house between the museum and the gallery has seats and a vending machine. The gallery has an indoor lounge.
      ko: 박물관과 갤러리 사이 휴게소에 앉을 자리와 자판기가 있습니다. 갤러리에는 실내 휴게실이 있습니다.
    sources: [survey-early, roadview-2022]
support:
  visual:
    note:
      en: Tactile paving leads towards the ticket office, and there are heritage guides.
      ko: 매표소 가는 길에 점자블록이 있고 문화관광해설사가 있습니다.
    sources: [survey-early, kto-access-2022]
  stroller:
    note:
      en: Strollers can be borrowed.
      ko: 유모차를 빌릴 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park 2, ko: 2번 주차장 }
    accessible: true
    position: [33.448732, 126.661957]
    source: survey-early
  - kind: toilet
    name: { en: Ticket office toilet, ko: 매표소 옆 화장실 }
    accessible: true
    position: [33.448460, 126.661143]
    source: survey-early
  - kind: toilet
    name: { en: Museum toilet, ko: 돌박물관 화장실 }
    accessible: true
    position: [33.449916, 126.658432]
    source: survey-early
  - kind: toilet
    name: { en: Outdoor toilet, ko: 야외 화장실 }
    accessible: true
    position: [33.448508, 126.658936]
    note:
      en: The way in is gravel, with a small lip.
      ko: 진입로가 자갈길이고 작은 턱이 있습니다.
    source: survey-early
  - kind: lift
    name: { en: Museum lift, ko: 돌박물관 엘리베이터 }
    accessible: true
    position: [33.449821, 126.657812]
    source: survey-early
  - kind: rest
    name: { en: Rest house, ko: 휴게소 }
    position: [33.448016, 126.659349]
    source: survey-early
