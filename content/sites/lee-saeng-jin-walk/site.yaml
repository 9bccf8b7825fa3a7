name: { en: Lee Saeng-jin Poetry Walk, ko: 이생진 시비거리 }
type: trail
setting: outdoor
position: [33.466899, 126.936002]
address: { en: '305 Seongsan-ri, Seongsan-eup, Seogwipo', ko: 서귀포시 성산읍 성산리 305 }
description:
  en: Stones carved with the poems of Lee Saeng-jin stand along this short seaside path at Seongsan. The first has Udo island behind it. Near the far end is a viewpoint with Seongsan Ilchulbong as its backdrop.
  ko: 이생진 시인의 시를 새긴 비석이 놓인 성산 바닷가의 짧은 산책로입니다. 첫 시비 너머로는 우도가 보입니다. 길 끝 가까이에는 성산일출봉을 배경으로 삼는 전망 지점이 있습니다.
sources: [survey-early, survey-2021]
phone: { number: 064-740-6000, source: survey-2021 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: A wheelchair can get in, and the survey records no steps between the entrance sign and the end of the path.
    ko: 휠체어로 들어갈 수 있고, 입구 안내판에서 산책로 끝까지 기록된 계단이 없습니다.
  sources: [survey-early, survey-2021]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: The surface was broken about 35 m from the entrance sign, just before a rise of about 5%.
    ko: 입구 안내판에서 약 35m 지점의 노면이 파손되어 있었고, 이어서 약 5% 오르막이 나옵니다.
  sources: [survey-early]
features:
  toilet:
    value: partial
    note:
      en: One is listed for the poetry park, but its place is not given and none was recorded on the path itself.
      ko: 시비공원에 있다고 안내되어 있으나 위치는 알 수 없고, 산책로 조사에는 기록되지 않았습니다.
    sources: [survey-2021, survey-early]
dependsOnSound: false
