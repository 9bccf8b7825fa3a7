name: { en: Gueom Stone Salt Flats, ko: 구엄리 돌염전 }
type: nature
setting: outdoor
position: [33.483996, 126.377102]
address: { en: '713 Aewolhaean-ro, Aewol-eup, Jeju City', ko: 제주시 애월읍 애월해안로 713 }
description:
  en: Gueom's salt flats are shallow pans on a shelf of seaside basalt, where villagers made salt for almost four centuries. Low clay banks held the seawater while the sun dried it. Some pans were restored in 2009, and they mirror the sky when full. An old stone beacon stands at the harbour next door.
  ko: 마을 사람들이 400년 가까이 소금을 거두던 바닷가 현무암 위의 염전입니다. 찰흙으로 낮은 둑을 두르고 바닷물을 가두어 볕에 말렸습니다. 2009년에 일부를 되살렸으며, 물이 고이면 하늘이 그대로 비칩니다. 바로 옆 포구에는 옛 등대인 도대불이 있습니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-740-6000, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: The path from the harbour car park reaches the salt flats in about 100 m, with no steps recorded. One spot on the way, by the mackerel sculpture, is flagged for access with no details.
    ko: 포구 주차장에서 돌염전까지는 약 100m이며, 도중에 기록된 계단은 없습니다. 다만 고등어 조형물 앞에는 내용이 적히지 않은 접근성 주의 표시가 있습니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: Beyond the salt flats and the pavilion, the path rises and falls at up to about 25% and ends at 10 steps. Turn back at the pavilion to avoid this.
    ko: 돌염전과 정자를 지나면 최대 약 25%의 오르내림이 이어지다가 계단 10개가 나옵니다. 정자 앞에서 되돌아오면 피할 수 있습니다.
  sources: [survey-2020]
features:
  restArea:
    value: partial
    note:
      en: The pavilion has stone seats and a table, but there are five steps.
      ko: 정자에 돌의자와 테이블이 있으나 계단이 5개 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Harbour car park, ko: 구엄포구 주차장 }
    position: [33.483996, 126.377102]
    source: survey-2020
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    accessible: false
    position: [33.483278, 126.376348]
    note:
      en: It has five steps.
      ko: 계단이 5개 있습니다.
    source: survey-2020
