name: { en: Jeju Anti-Japanese Memorial Hall, ko: 제주항일기념관 }
type: museum
setting: mixed
position: [33.541031, 126.643322]
address:
  en: 303 Sinbuk-ro, Jocheon-eup, Jeju City
  ko: 제주시 조천읍 신북로 303
description:
  en: This hall tells how the people of Jeju resisted Japanese colonial rule. It stands at Manse Hill in Jocheon, where islanders rallied for independence over four days in March 1919. The hall opened in 1997, and the park around it holds a memorial tower and a shrine to those who gave their lives.
  ko: 제주 사람들이 일제에 맞선 역사를 전하는 기념관입니다. 1919년 3월, 나흘 동안 독립 만세 소리가 울린 조천 만세동산에 있습니다. 1997년에 문을 열었고, 둘레의 공원에는 애국선열 추모탑과 위패를 모신 창열사가 있습니다.
sources: [kto-places-2026]
phone: { number: 064-783-2008, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:30' }
  closed:
    dates: ['01-01']
    holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext]
stepFree:
  extent: main
  note:
    en: There are no steps on the 80 m from the accessible bays to the hall, which has a lift. A path goes on to the memorial tower.
    ko: 장애인 주차구역에서 기념관까지 약 80m에 계단이 없고, 안에는 승강기가 있습니다. 애국선열 추모탑까지도 길이 이어집니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The path to the March First Independence Monument has stairs.
    ko: 3·1 독립운동 기념탑으로 가는 길에는 계단이 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Use the unisex one beside the main car park, which has a 93 cm door. The one in the hall is too cramped to use easily, and the one by the west car park has a 28 m ramp of about 11%.
      ko: 문 폭이 93cm인 기념관 주차장 옆 남녀 공용 장애인 화장실이 가장 편합니다. 기념관 안은 비좁아 쓰기 어렵고, 서쪽 주차장 옆은 약 11% 경사로 28m를 지나야 합니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The main, east car park has two accessible bays, about 80 m from the hall. Watch for 1–2 cm lips round the drains on the way.
      ko: 동쪽 기념관 주차장에 장애인 주차구역 2면이 있고 기념관까지 약 80m입니다. 가는 길의 빗물 배수구 주변에 1~2cm 턱이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The entrance is ramped, and a small lift, left of the ground-floor film room, takes one wheelchair. Each gallery doorway has a 2 cm lip.
      ko: 입구에 경사로가 있고, 1층 영상실 왼쪽의 작은 승강기에는 휠체어 한 대가 들어갑니다. 전시실 입구마다 2cm 턱이 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The field survey found three manual wheelchairs inside the entrance, on the left; the province's later road view says there are none. Ring ahead.
      ko: 현장 조사 때는 입구 안 왼쪽에 수동 휠체어 3대가 있었지만, 이후 제주도 로드뷰에는 대여가 없다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [survey-early, roadview-2022]
support:
  visual:
    note:
      en: Good tactile paving runs from outside the hall to the ground-floor lobby, but not into the galleries.
      ko: 건물 바깥에서 1층 로비까지 점자블록이 잘 이어지지만 전시실 안에는 없습니다.
    sources: [survey-early]
  stroller:
    note:
      en: The toilets have a changing table. The field survey found three pushchairs to borrow, but a newer listing says there are none.
      ko: 화장실에 기저귀 교환대가 있습니다. 유아차는 현장 조사 때 3대가 있었지만 최근 자료에는 없다고 나옵니다.
    sources: [kto-access-2022, survey-early, kto-places-2026]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Main car park, ko: 기념관 주차장 }
    accessible: true
    position: [33.541031, 126.643322]
    source: survey-early
  - kind: parking
    name: { en: West car park, ko: 서쪽 주차장 }
    position: [33.540183, 126.640898]
    source: survey-early
  - kind: toilet
    name: { en: Main car park toilet, ko: 주차장 옆 화장실 }
    accessible: true
    position: [33.541533, 126.643415]
    note:
      en: Unisex.
      ko: 남녀 공용입니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilet in the hall, ko: 기념관 내부 화장실 }
    accessible: false
    position: [33.541491, 126.642865]
    note:
      en: Its accessible cubicle is too cramped to use easily.
      ko: 장애인용 칸이 비좁아 쓰기 어렵습니다.
    source: survey-early
  - kind: toilet
    name: { en: West car park toilets, ko: 서쪽 주차장 화장실 }
    accessible: true
    position: [33.540226, 126.64075]
    note:
      en: Reached by a 28 m ramp of about 11%. The door is 82 cm wide.
      ko: 약 11% 경사로 28m를 지나며 문 폭은 82cm입니다.
    source: survey-early
  - kind: lift
    name: { en: Hall lift, ko: 기념관 승강기 }
    source: survey-early
