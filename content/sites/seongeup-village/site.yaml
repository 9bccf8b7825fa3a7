name: { en: Seongeup Folk Village, ko: 성읍민속마을 }
type: museum
setting: outdoor
position: [33.385137, 126.800776]
address: { en: '19 Seongeupjeonguihyeon-ro, Pyoseon-myeon, Seogwipo', ko: 서귀포시 표선면 성읍정의현로 19 }
description:
  en: Seongeup is a walled village of thatched houses, still lived in, that was the seat of Jeongui county for about five hundred years. Its Confucian school, government buildings and millstones survive among stone-walled lanes. The great zelkova and hackberry trees are protected as a natural monument.
  ko: 약 500년 동안 정의현의 중심이었고 지금도 주민이 초가에 사는 성곽 마을입니다. 돌담 골목 사이에 향교와 옛 관아, 연자방아가 남아 있습니다. 마을의 오래된 느티나무와 팽나무는 천연기념물입니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-710-6797, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: The village lanes and the houses open to visitors can be entered without steps. About 10 m of stone paving at the south gate needs care, and cars use some lanes.
    ko: 마을 길과 구경하는 집은 턱 없이 들어갈 수 있습니다. 남문 앞 돌바닥 약 10m와 차가 다니는 길에서는 주의가 필요합니다.
  sources: [kto-access-2022, survey-early]
obstacle:
  kind: lip
  avoidable: true
  note:
    en: The gate of the old guest hall has a 15 cm wooden sill and then a 12 cm stone one.
    ko: 정의현 객사 문에는 15cm 나무 턱과 12cm 돌턱이 잇달아 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: In the small car park, and behind the guest hall. Reach the second from the lane at the back, since the courtyard way is earth and climbs at about 18%.
      ko: 소형 주차장과 객사 뒤에 있습니다. 객사 마당 쪽은 약 18%의 흙길 오르막이므로 뒤편 체험장 쪽 길로 가는 것이 편합니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: Both car parks outside the south wall have accessible bays.
      ko: 성 남쪽의 두 주차장 모두에 장애인 주차구역이 있습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The main entrance and the houses open to visitors are level. The guest hall has high sills.
      ko: 주 출입구와 구경하는 집에는 단차가 없습니다. 객사에는 높은 턱이 있습니다.
    sources: [kto-access-2022, survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Large car park, ko: 대형 주차장 }
    accessible: true
    position: [33.385123, 126.800808]
    source: survey-early
  - kind: parking
    name: { en: Small car park, ko: 소형 주차장 }
    accessible: true
    position: [33.384267, 126.801439]
    source: survey-early
  - kind: toilet
    name: { en: Small car park toilet, ko: 소형 주차장 화장실 }
    accessible: true
    position: [33.384171, 126.801467]
    source: survey-early
  - kind: toilet
    name: { en: Toilet behind the guest hall, ko: 객사 뒤 화장실 }
    accessible: true
    position: [33.387434, 126.801628]
    note:
      en: It is easier to reach from the lane at the back.
      ko: 뒤편 체험장 쪽 길로 가는 것이 편합니다.
    source: survey-early
  - kind: info
    name: { en: Heritage guides' house, ko: 문화해설사의 집 }
    position: [33.385857, 126.801980]
    source: survey-early
