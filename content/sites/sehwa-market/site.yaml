name: { en: Sehwa Five-Day Market, ko: 세화민속오일시장 }
type: market
setting: mixed
position: [33.526863, 126.856437]
address: { en: '1412 Haemajihaean-ro, Gujwa-eup, Jeju City', ko: 제주시 구좌읍 해맞이해안로 1412 }
description:
  en: Sehwa's seaside market is the largest five-day market in eastern Jeju. Villagers and traders gather here between the harbour and the beach to buy and sell everyday goods. A walk round the harbour leads on to a breakwater lighthouse.
  ko: 바닷가에 서는 제주 동부 최대의 오일장입니다. 장날이면 포구와 해변 사이의 장터에 주민과 상인이 모여 갖가지 물건을 사고팝니다. 포구를 따라가면 방파제 등대까지 둘러볼 수 있습니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-782-0520, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open: [{ from: '08:00', to: '14:00' }]
  marketDays: [5, 10, 15, 20, 25, 30]
  note:
    en: Hours vary from stall to stall.
    ko: 영업시간은 점포마다 다릅니다.
stepFree:
  extent: main
  note:
    en: The market is listed as having a way in with no step, but which entrance is not recorded. Watch for drainage channels between the stalls.
    ko: 턱 없는 진입로가 있다고 안내되어 있으나 어느 입구인지는 확인되지 않았습니다. 시장 안에서는 배수로를 조심해야 합니다.
  sources: [kto-access-2022, visitjeju-2023]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The entrance on the harbour side has a ramp of about 25% and may have steps. Ring ahead to ask which entrance to use.
    ko: 포구 쪽 입구에는 약 25%의 경사로가 있고 계단이 있을 수도 있습니다. 어느 입구가 좋은지 미리 전화로 확인하시기 바랍니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: The market has an accessible toilet, but its toilets open on market days only. The harbour, about 200 m north, has men's and women's accessible toilets too.
      ko: 시장에 장애인 화장실이 있으나 시장 화장실은 장날에만 엽니다. 북쪽으로 약 200m 떨어진 세화항에도 남녀 장애인 화장실이 있습니다.
    sources: [kto-access-2022, visitjeju-2023, survey-2020, toilets-2025]
  parking:
    value: yes
    note:
      en: The market has accessible parking. Its exact place is not recorded.
      ko: 장애인 전용 주차구역이 있습니다. 정확한 위치는 확인되지 않았습니다.
    sources: [visitjeju-2023]
  rampOrLift:
    value: partial
    conflict: true
    note:
      en: Listings from 2022 and 2023 give a way in with no step. The 2020 survey does not recommend the harbour-side entrance, where it records a ramp of about 25% and what may be steps.
      ko: 2022년과 2023년 안내 자료에는 진입로에 턱이 없다고 되어 있습니다. 2020년 조사는 포구 쪽 입구에 약 25% 경사로와 계단으로 보이는 기록을 남기고 추천 코스에서 뺐습니다.
    sources: [survey-2020, kto-access-2022, visitjeju-2023]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Public car park, ko: 공용주차장 }
    position: [33.526863, 126.856437]
    source: survey-2020
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: visitjeju-2023
  - kind: toilet
    name: { en: Sehwa harbour toilet, ko: 세화항 화장실 }
    accessible: true
    position: [33.527812, 126.856902]
    source: survey-2020
  - kind: toilet
    name: { en: Toilet inside the market, ko: 시장 안 화장실 }
    position: [33.525890, 126.857817]
    note:
      en: Open on market days only. Flagged for steps, a slope or a poor surface, with no details.
      ko: 장날에만 엽니다. 계단·경사·노면 관련 주의 표시가 있으나 자세한 내용은 없습니다.
    source: survey-2020
