name: { en: Sehwa Beach, ko: 세화해변 }
type: beach
setting: outdoor
position: [33.524766, 126.862015]
address: { en: '27 Haenyeobangmulgwan-gil, Gujwa-eup, Jeju City', ko: 제주시 구좌읍 해녀박물관길 27 }
description:
  en: Sehwa is a small north-east beach where the falling tide uncovers white sand among black basalt. It lies on Olle route 20, with the Haenyeo Museum on one side and Sehwa's five-day market on the other.
  ko: 썰물 때 검은 현무암 사이로 흰 모래가 나타나는 제주 동북쪽의 작은 해변입니다. 올레 20코스가 지나며, 양옆에 해녀박물관과 세화오일장이 있어 함께 둘러보기 좋습니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-728-7783, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
stepFree:
  extent: main
  note:
    en: You can reach the edge of the beach without a step.
    ko: 해변가까지 단차 없이 갈 수 있습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: The car park toilet has a step-free entrance and men's and women's accessible cubicles.
      ko: 주차장 화장실은 입구에 단차가 없고 남녀 장애인용 칸이 있습니다.
    sources: [kto-access-2022, toilets-2025]
  parking:
    value: yes
    note:
      en: There is one accessible bay, in front of the toilet.
      ko: 화장실 앞에 장애인 주차구역이 1면 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The approach has no steps as far as the edge of the beach.
      ko: 해변가로 이어지는 진입로에 단차가 없습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: There is tactile paving outside the car park toilet.
      ko: 주차장 화장실 앞에 점자블록이 깔려 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: parking
    name: { en: Accessible bay by the toilet, ko: 화장실 앞 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
