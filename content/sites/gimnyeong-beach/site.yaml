name: { en: Gimnyeong Beach, ko: 김녕해수욕장 }
type: beach
setting: outdoor
position: [33.556678, 126.759649]
address: { en: '237 Gujwahaean-ro, Gujwa-eup, Jeju City', ko: 제주시 구좌읍 구좌해안로 237 }
description:
  en: Gimnyeong is a north-east beach where white sand has settled over a broad sheet of lava. Wind turbines turn beyond the deep blue water. Its other name, Seongsegi, recalls a small fort against invaders, and a geology trail explores the village around it.
  ko: 넓은 용암 바위 위에 흰 모래가 내려앉아 생긴 제주 동북쪽의 해변입니다. 짙푸른 바다 너머로 풍력발전기가 돌아갑니다. 외적을 막던 작은 성을 뜻하는 성세기라는 이름으로도 불리며, 마을에는 지질트레일이 나 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-728-3988, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
stepFree:
  companion: true
  extent: main
  note:
    en: There are hardly any steps or slopes, but the visit is rated difficult without a helper.
    ko: 단차와 경사는 거의 없지만, 혼자 다니기는 어려워 동행인의 도움이 필요합니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: The beach toilet has one men's and one women's accessible cubicle.
      ko: 해수욕장 화장실에 남녀 장애인용 칸이 하나씩 있습니다.
    sources: [toilets-2025, kto-access-2022]
  parking:
    value: yes
    note:
      en: The beach has marked accessible bays.
      ko: 장애인 전용 주차구역이 마련되어 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The way in is nearly level. Bring a helper all the same.
      ko: 들어가는 길은 거의 평탄하지만 동행인과 함께 가는 것이 좋습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Beach toilet, ko: 해수욕장 화장실 }
    accessible: true
    position: [33.557025, 126.759881]
    source: toilets-2025
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
