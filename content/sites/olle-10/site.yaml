name: { en: 'Olle 10: Sagye to Songaksan', ko: 제주올레 10코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.228003, 126.305552]
address: { en: '13-1 Hyeongjehaean-ro, Andeok-myeon, Seogwipo', ko: 서귀포시 안덕면 형제해안로 13-1 }
description:
  en: This 2.7 km Olle wheelchair section follows the shore from Sagye Port to Songaksan, with the twin islets of Hyeongjeseom out at sea. It passes beds of volcanic ash that hold fossil footprints of people, deer, birds and elephants. Near the far end, Sanbangsan and Hallasan come into a single view.
  ko: 형제섬을 바라보며 사계포구에서 송악산까지 해안 2.7km를 따라가는 올레 휠체어 구간입니다. 사람과 사슴, 새, 코끼리의 발자국 화석이 남은 화산재 지층 곁을 지납니다. 송악산에 가까워지면 산방산과 한라산이 한눈에 들어옵니다.
sources: [olle-2026, kto-places-2026, survey-2020]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours: { source: kto-places-2026, always: true }
stepFree:
  extent: main
  note:
    en: The shore path has no steps from end to end, though Sagye Beach lies down 16. Jeju Olle rates it two out of three for wheelchair difficulty.
    ko: 해안 길에는 끝까지 계단이 없지만, 사계해변으로 내려가려면 계단 16개를 지나야 합니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다.
  sources: [survey-2020, kto-access-2022, olle-2026]
obstacle:
  kind: narrow
  avoidable: false
  note:
    en: Under the pines, about a kilometre from Sagye, the path is only 85 cm wide. Nearer Songaksan is a 57 m slope of about 9%.
    ko: 사계포구에서 1km쯤 떨어진 소나무 구간은 폭이 85cm입니다. 송악산 쪽에는 약 9% 경사가 57m 이어집니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: At Sagye Port, and at the Marado ferry office near the Songaksan end.
      ko: 사계포구와 송악산 쪽 마라도 여객선 타는 곳에 있습니다.
    sources: [survey-2020, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are accessible bays, though which car park has them is not clear. You can park at both ends and at points between.
      ko: 장애인 주차구역이 있으나 어느 주차장인지는 분명하지 않습니다. 주차장은 양 끝과 중간에 있습니다.
    sources: [kto-access-2022, survey-2020]
  rampOrLift:
    value: yes
    note: { en: The way on to the trail has no step., ko: 길 입구에 단차가 없습니다. }
    sources: [kto-access-2022]
  restArea:
    value: yes
    note:
      en: There is a roadside rest stop about 700 m from Sagye. The shaded seats by the coastguard post are reached by steps.
      ko: 사계포구에서 약 700m 지점에 형제해안로 쉼터가 있습니다. 해안경찰서 앞 그늘 쉼터는 계단으로 들어가야 합니다.
    sources: [survey-2020]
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
    position: [33.228003, 126.305552]
    source: survey-2020
  - kind: parking
    name: { en: Sagye Port car park, ko: 사계포구 주차장 }
    position: [33.228003, 126.305552]
    source: survey-2020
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
    position: [33.206785, 126.289282]
    note: { en: Reached by a 15 m flagstone slope of about 14%., ko: 약 14% 경사의 판석 길 15m를 지나야 합니다. }
    source: survey-2020
  - kind: parking
    name: { en: Songaksan car park, ko: 송악산 주차장 }
    position: [33.206082, 126.289768]
    source: survey-2020
