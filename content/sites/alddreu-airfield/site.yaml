name: { en: Alddreu Airfield, ko: 알뜨르비행장 }
type: trail
setting: outdoor
position: [33.205149, 126.27738]
address: { en: '1670 Sangmo-ri, Daejeong-eup, Seogwipo', ko: 서귀포시 대정읍 상모리 1670 }
description:
  en: Nineteen intact hangars stand among the crops at Alddreu, an airfield that the Japanese military built with forced local labour. It served as a base for the war in China. At neighbouring Seodal Oreum, a memorial honours detained civilians who were massacred there during the Jeju April 3 period.
  ko: 일제가 주민을 강제로 동원해 만든 비행장 터로, 밭 사이에 격납고 19기가 원형대로 남아 있습니다. 중일전쟁 때 전진 기지로 쓰였습니다. 이웃한 섯알오름에는 제주4·3 시기 예비검속으로 희생된 이들의 추모비가 있습니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-710-6708, source: visitjeju-2023 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: A concrete farm road, 4.4 m wide at its start, leads from the car park among the hangars without steps. The second hangar has a concrete approach, and the other two gravel or earth.
    ko: 주차장에서 폭 4.4m로 시작하는 시멘트 농로가 계단 없이 격납고 사이로 이어집니다. 두 번째 격납고는 시멘트 길로, 나머지 두 곳은 자갈길이나 흙길로 들어갑니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The memorial has a 6 m slope of up to about 31%, and the walk round the massacre site has flights of 38 and 17 steps.
    ko: 추모비 앞에 최대 약 31% 경사가 6m 있고, 학살터를 도는 길에는 계단이 38개와 17개 있습니다.
  sources: [survey-2020]
features:
  toilet:
    value: partial
    note:
      en: The accessible toilet in the car park has a wooden ramp, but also a lip of unrecorded height.
      ko: 주차장의 장애인 화장실에는 나무 경사로가 있으나, 높이를 알 수 없는 턱도 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Seodal Oreum car park, ko: 섯알오름 주차장 }
    position: [33.205149, 126.27738]
    source: survey-2020
  - kind: toilet
    name: { en: Seodal Oreum car park toilet, ko: 섯알오름 주차장 화장실 }
    accessible: true
    position: [33.205081, 126.277772]
    note: { en: The entrance has a wooden ramp and a lip., ko: 입구에 나무 경사로와 턱이 있습니다. }
    source: survey-2020
