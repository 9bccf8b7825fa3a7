name: { en: Citrus Museum, ko: 감귤박물관 }
type: museum
setting: mixed
position: [33.270885, 126.607739]
address:
  en: 441 Hyodonsunhwan-ro, Seogwipo
  ko: 서귀포시 효돈순환로 441
description:
  en: Seogwipo's museum of the Jeju tangerine tells the story of the fruit and the islanders who grow it. Its glasshouse holds 84 kinds of citrus from around the world, so there is fruit on the branch in every season. The grounds also have a subtropical plant house and a foot bath.
  ko: 제주 감귤과 이를 길러 온 사람들의 이야기를 담은 서귀포의 박물관입니다. 유리 온실에는 세계의 감귤류 84품종이 자라고 있어 어느 계절에 가도 열매를 볼 수 있습니다. 아열대식물원과 족욕장도 함께 있습니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-760-6398, source: kto-places-2026 }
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
    en: Flagstone paths and a steep ramp lead from the car park to the exhibition hall. The subtropical plant house has an unpaved stony stretch that is hard in a wheelchair.
    ko: 주차장에서 판석 길과 가파른 경사로를 지나 전시관까지 갈 수 있습니다. 아열대식물원 안에는 휠체어로 지나기 힘든 비포장 돌길이 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The climb by the ticket office is about 12–19%, and the way down to the Eco Garden is about 16%.
    ko: 매표소 쪽 오르막은 약 12~19%, 에코가든으로 가는 내리막은 약 16%입니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: The toilet block in the outdoor car park has separate men's and women's accessible toilets.
      ko: 외부 주차장 화장실에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: Bays are reserved for disabled visitors.
      ko: 장애인 전용 주차구역이 있습니다.
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The way in is ramped, but it reaches about 19% by the ticket office.
      ko: 경사로로 들어갈 수 있지만 매표소 쪽 기울기가 최대 약 19%입니다.
    sources: [kto-access-2022, survey-early]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The tourism listing says wheelchairs are lent; the province's road view says they are not. Ring ahead.
      ko: 한국관광공사 자료에는 대여가 된다고, 제주도 로드뷰에는 안 된다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [kto-access-2022, roadview-2022]
support:
  stroller:
    note:
      en: Pushchairs can be borrowed.
      ko: 유아차를 빌릴 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.270885, 126.607739]
    source: survey-early
  - kind: parking
    name: { en: Car park 2, ko: 제2주차장 }
    position: [33.271621, 126.607911]
    source: survey-early
  - kind: parking
    name: { en: Eco Garden car park, ko: 에코가든 주차장 }
    position: [33.272125, 126.608342]
    source: survey-early
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.27099, 126.607307]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.271329, 126.607562]
    source: survey-early
