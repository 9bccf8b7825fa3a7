name: { en: 'Olle 10: Sagye to Songaksan', ko: 제주올레 10코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.228044, 126.305648]
address: { en: '13-1 Hyeongjehaean-ro, Andeok-myeon, Seogwipo', ko: 서귀포시 안덕면 형제해안로 13-1 }
description:
  en: This 2.7 km Olle wheelchair section follows the shore from Sagye Port to Songaksan, with the twin islets of Hyeongjeseom out at sea. It passes beds of volcanic ash that hold fossil footprints of people, deer, birds and elephants. Near the far end, Sanbangsan and Hallasan come into a single view.
  ko: 형제섬을 바라보며 사계포구에서 송악산까지 해안 2.7km를 따라가는 올레 휠체어 구간입니다. 사람과 사슴, 새, 코끼리의 발자국 화석이 남은 화산재 지층 곁을 지납니다. 송악산에 가까워지면 산방산과 한라산이 한눈에 들어옵니다.
sources: [olle-2026, kto-places-2026, survey-2020]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: These are the listed hours of the Hyeongje shore road, which the section follows.
    ko: 이 구간이 따라가는 형제해안도로의 이용 시간입니다.
stepFree:
  extent: main
  companion: true
  note:
    en: The shore path has no stairs, but at the Sagye end it has small lips and the surveyors advise a companion for a manual wheelchair. Jeju Olle rates it two out of three for wheelchair difficulty. Sagye Beach lies down 16 steps.
    ko: 해안 길에 계단은 없지만, 사계 쪽에는 낮은 턱이 있고 조사단은 수동 휠체어라면 동행을 권합니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다. 사계해변으로 내려가는 길은 계단 16개입니다.
  sources: [survey-2020, survey-2021, kto-access-2022, olle-2026]
obstacle:
  kind: narrow
  avoidable: false
  note:
    en: Under the pines the path is only 85 cm wide, and later it slopes at about 9%. A companion is advised for a manual wheelchair.
    ko: 소나무 구간은 폭이 85cm이고, 그 뒤에는 약 9% 경사가 있습니다. 수동 휠체어라면 동행을 권합니다.
  sources: [survey-2020, survey-2021]
features:
  toilet:
    value: yes
    note:
      en: At the Marado ferry office near the Songaksan end, and at Sagye Port. The Sagye one has a 1 m ramp of about 27%, where a wheelchair user needs help.
      ko: 송악산 쪽 마라도 여객선 타는 곳과 사계포구에 있습니다. 사계포구 화장실은 입구에 약 27% 경사로가 1m 있어 휠체어는 도움이 필요합니다.
    sources: [survey-2021, survey-2020, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are two bays at Sagye Port, next to the toilets.
      ko: 사계포구 화장실 옆에 2면이 있습니다.
    sources: [survey-2021, kto-access-2022]
  rampOrLift:
    value: partial
    conflict: true
    note:
      en: A 2022 listing has no step at the entrance, but the surveyors measured lips of 4 cm and 3 cm at Sagye Port. Take the cycle lane, as the sea-wall pavement has only one ramp, of about 32%.
      ko: 2022년 자료에는 입구에 단차가 없다고 되어 있으나, 현장 조사에서는 사계포구에 4cm와 3cm 턱이 확인되었습니다. 방파제 옆 인도는 약 32% 경사로 하나뿐이니 자전거 도로로 가세요.
    sources: [survey-2021, kto-access-2022]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow at Sagye., ko: 사계포구에서는 휠체어를 빌릴 수 없습니다. }
    sources: [survey-2021]
  restArea:
    value: yes
    note:
      en: There is a roadside rest stop about 700 m from Sagye. The shaded seats by the coastguard post are reached by three steps.
      ko: 사계포구에서 약 700m 지점에 형제해안로 쉼터가 있습니다. 해안경찰서 앞 그늘 쉼터는 계단 3개를 지나야 합니다.
    sources: [survey-2020, survey-2021]
support:
  visual:
    note:
      en: Guide dogs are welcome, and there are staff to ask for directions.
      ko: 안내견과 함께 걸을 수 있고 안내 요원이 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Sagye Port toilet, ko: 사계포구 화장실 }
    accessible: true
    position: [33.228066, 126.305541]
    note:
      en: The sliding door is 82 cm wide. A wheelchair user needs help on the 1 m ramp of about 27%.
      ko: 폭 82cm 미닫이문입니다. 입구의 약 27% 경사로 1m에서는 휠체어에 도움이 필요합니다.
    source: survey-2021
  - kind: parking
    name: { en: Sagye Port car park, ko: 사계포구 주차장 }
    accessible: true
    position: [33.228044, 126.305648]
    source: survey-2021
  - kind: rest
    name: { en: Shelter by the coastguard post, ko: 해안경찰서 앞 쉼터 }
    accessible: false
    position: [33.225594, 126.299998]
    note: { en: 'Four shaded seats, reached by steps.', ko: 그늘에 의자 4개가 있으나 계단으로 들어갑니다. }
    source: survey-2020
  - kind: rest
    name: { en: Hyeongje shore road rest stop, ko: 형제해안로 쉼터 }
    position: [33.224821, 126.299062]
    source: survey-2020
  - kind: parking
    name: { en: Sagye sports park car park, ko: 사계리 해안 체육공원 주차장 }
    position: [33.220304, 126.294395]
    source: survey-2020
  - kind: toilet
    name: { en: Marado ferry toilet, ko: 마라도 여객선 화장실 }
    accessible: true
    position: [33.207359, 126.290735]
    source: survey-2020
  - kind: toilet
    name: { en: Songaksan car park toilet, ko: 송악산 주차장 공중화장실 }
    accessible: false
    position: [33.206779, 126.289307]
    note: { en: It has no accessible cubicle., ko: 장애인용 칸이 없습니다. }
    source: survey-early
  - kind: parking
    name: { en: Songaksan car park, ko: 송악산 주차장 }
    position: [33.206082, 126.289768]
    source: survey-2020
