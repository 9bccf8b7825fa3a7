name: { en: Wollyeong Cactus Coast, ko: 월령리 선인장 군락 }
type: nature
setting: outdoor
position: [33.378634, 126.216411]
address: { en: '359-3 Wollyeong-ri, Hallim-eup, Jeju City', ko: 제주시 한림읍 월령리 359-3 }
description:
  en: At Wollyeong, cactus grows wild among the black rocks of the west coast, the only place in Korea where it does. The hand-shaped pads carry yellow flowers and purple fruit in summer. A wide boardwalk follows the shore from near the fishing harbour to the village lanes.
  ko: 제주 서쪽 바닷가의 검은 바위틈에 선인장이 자라는 국내 유일의 자생지입니다. 손바닥을 닮은 줄기에 여름이면 노란 꽃과 자줏빛 열매가 달립니다. 포구 근처에서 마을 골목까지 넓은 데크 길이 해안을 따라 이어집니다.
sources: [kto-places-2026, visitjeju-2023, survey-early]
phone: { number: 064-796-2589, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: main
  note:
    en: A boardwalk 238 cm wide runs through the cactus with no steps. It has short slopes of up to about 9%.
    ko: 폭 238cm의 데크 길이 선인장 사이로 계단 없이 이어집니다. 곳곳에 최대 약 9%의 짧은 경사가 있습니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The southern end of the boardwalk slopes at about 21%. To avoid it, start at the harbour and turn back before the end.
    ko: 데크 길 남쪽 끝은 경사가 약 21%입니다. 포구에서 출발해 끝나기 전에 되돌아오면 피할 수 있습니다.
  sources: [survey-early]
features:
  rampOrLift:
    value: yes
    note:
      en: The boardwalk has no steps at either end, though the southern ramp is about 21%. The way down to the water is 12 steps.
      ko: 데크 길 양쪽 끝에 계단이 없으나 남쪽 경사로는 약 21%입니다. 바닷가로 내려가는 길은 계단 12개입니다.
    sources: [survey-early]
  restArea:
    value: partial
    note:
      en: The pavilion on the boardwalk has a 33 cm step.
      ko: 데크 길의 정자에는 33cm 단차가 있습니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Open ground at the harbour, ko: 월령포구 공터 }
    position: [33.378639, 126.216419]
    source: survey-early
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    accessible: false
    position: [33.377278, 126.214128]
    note:
      en: It has a 33 cm step.
      ko: 33cm 단차가 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilet by the outdoor stage, ko: 야외무대 옆 화장실 }
    position: [33.376217, 126.214358]
    source: survey-early
