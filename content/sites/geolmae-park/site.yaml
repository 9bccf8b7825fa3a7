name: { en: Geolmae Eco Park, ko: 걸매생태공원 }
type: park
setting: outdoor
position: [33.250295, 126.555104]
address: { en: '4-42 Seohong-ro, Seogwipo', ko: 서귀포시 서홍로 4-42 }
description:
  en: Geolmae Eco Park is a wetland park in Seogwipo, upstream of Cheonjiyeon Falls. The ground was once rice paddy, and its name recalls ditches that kept silting up. A boardwalk leads through the park to a birdwatching area, and plum trees blossom as spring begins.
  ko: 천지연폭포로 흘러가는 물길 위쪽에 자리한 서귀포의 습지 공원입니다. 예전에는 논이던 곳으로, 도랑이 자주 메워졌다고 해서 걸매라는 이름이 붙었습니다. 나무 데크가 조류 관찰원까지 이어지고, 이른 봄에는 매화가 핍니다.
sources: [kto-places-2026, visitjeju-2023, survey-2020]
phone: { number: 064-760-3191, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: part
  note:
    en: The observation boardwalk has a ramp, and its bridges are 107 to 110 cm wide. Some other paths have lips and slopes.
    ko: 관찰 데크에는 경사로가 있고 다리 폭은 107~110cm입니다. 그 밖의 길에는 턱과 경사가 일부 있습니다.
  sources: [survey-2020, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The way in descends for about 190 m, measured at about 19%, and you climb it again to leave.
    ko: 들어가는 길은 약 19%로 측정된 내리막이 190m쯤 이어지며, 나올 때 다시 올라야 합니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: At the football ground's car park A, before the descent into the park.
      ko: 공원으로 내려가기 전, 걸매축구장 A주차장에 있습니다.
    sources: [survey-2020, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are accessible bays.
      ko: 장애인 주차구역이 있습니다.
    sources: [kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The way in has a timber deck, ramps and non-slip fittings. The descent from the football ground is long and steep, at about 19%.
      ko: 들어가는 길에 나무 데크와 경사로, 미끄럼 방지 시설이 있습니다. 축구장 쪽에서 내려가는 길은 길고 경사가 약 19%로 가파릅니다.
    sources: [kto-access-2022, survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Football ground car park B, ko: 걸매축구장 B주차장 }
    position: [33.249256, 126.554219]
    source: survey-2020
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park A toilet, ko: 걸매축구장 A주차장 화장실 }
    accessible: true
    position: [33.250197, 126.554534]
    source: survey-2020
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    accessible: false
    position: [33.248658, 126.555744]
    note:
      en: It is up 83 steps.
      ko: 계단 83개 위에 있습니다.
    source: survey-2020
