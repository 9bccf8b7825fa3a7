name: { en: Jeju Marine Animal Museum, ko: 제주해양동물박물관 }
type: museum
setting: indoor
position: [33.429933, 126.854988]
address:
  en: 689-21 Seoseongil-ro, Seongsan-eup, Seogwipo
  ko: 서귀포시 성산읍 서성일로 689-21
description:
  en: This museum in Seongsan holds about 10,000 preserved sea creatures from some 800 species. They are real animals, prepared to look as they did in life, and include a whale shark and an ocean sunfish. There are learning activities for children and adults.
  ko: 약 800종, 1만여 점의 바다 동물 표본을 모은 성산의 박물관입니다. 고래상어와 개복치 같은 동물을 살아 있을 때 모습 그대로 만든 실물 표본으로 만납니다. 어린이와 어른이 함께하는 체험 활동도 있습니다.
sources: [kto-places-2026]
phone: { number: 064-782-3711, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00' }
  closed:
    weekly: [wed]
stepFree:
  extent: main
  note:
    en: There is no step between the car park and the exhibition, and the surveyors found it easy to get round.
    ko: 주차장에서 전시관까지 턱이 없고, 현장 조사에서도 관람하기 편한 곳으로 평가되었습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: surface
  avoidable: true
  note:
    en: The optional outdoor walk is earth, sand and gravel, though the surveyors found it firm enough for a wheelchair.
    ko: 따로 도는 야외 산책로는 흙과 모래, 자갈이 섞인 길입니다. 다만 바닥이 단단해 휠체어로 다닐 만하다고 조사되었습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets are inside, behind the ticket office.
      ko: 본관 매표소 뒤쪽에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: There are two accessible bays, and the car park is close to the entrance.
      ko: 장애인 주차구역이 2면 있고 주차장은 주출입구와 가깝습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The entrance is level, with a manual door. A lift by the ticket office goes to the offices upstairs.
      ko: 주출입구는 턱이 없는 수동문입니다. 매표소 옆 승강기는 2층 사무실로 이어집니다.
    sources: [kto-access-2022, survey-early]
  rentalWheelchair:
    value: yes
    note:
      en: Wheelchairs can be borrowed.
      ko: 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: The entrance has tactile paving. Staff are on hand to guide you, and there are guided talks.
      ko: 주출입구에 점자블록이 있습니다. 안내 직원이 있고 전시 해설도 들을 수 있습니다.
    sources: [kto-access-2022, survey-early]
  stroller:
    note:
      en: There is a nursing room.
      ko: 수유실이 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    accessible: true
    position: [33.429933, 126.854988]
    source: survey-early
  - kind: toilet
    name: { en: Main building toilet, ko: 본관 화장실 }
    accessible: true
    position: [33.429514, 126.855187]
    source: survey-early
