name: { en: Saryeoni Forest Path, ko: 사려니숲길 }
type: trail
setting: outdoor
position: [33.395486, 126.684925]
address: { en: 'Bulgeun Oreum entrance, Gasi-ri, Pyoseon-myeon, Seogwipo', ko: 서귀포시 표선면 가시리 붉은오름 입구 }
description:
  en: Saryeoni is a dense cedar forest in Jeju's UNESCO biosphere reserve, with barrier-free paths at its Bulgeun Oreum entrance. They wind between rest stops and braille boards to a small open-air stage. Oak, hornbeam and cypress grow here too, sheltering badgers and the fairy pitta.
  ko: 유네스코 생물권보전지역에 속한 울창한 삼나무 숲으로, 붉은오름 입구에 무장애나눔길이 있습니다. 쉼터와 점자 안내판을 지나 작은 숲속 공연장까지 길이 이어집니다. 졸참나무와 서어나무, 편백이 함께 자라고 오소리와 팔색조가 깃들어 삽니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-900-8800, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [4, 5, 6, 7, 8, 9], from: '09:00', to: '17:00', lastEntry: '14:00' }
    - { months: [10, 11, 12, 1, 2, 3], from: '09:00', to: '17:00', lastEntry: '12:00' }
  note:
    en: Rain or heavy snow can close the paths, so ring ahead.
    ko: 비나 폭설로 통제될 수 있으니 미리 전화로 확인하세요.
stepFree:
  extent: part
  note:
    en: The barrier-free paths at the Bulgeun Oreum entrance lead into the cedars without steps. This does not cover the long trail through the forest.
    ko: 붉은오름 입구의 무장애나눔길로 계단 없이 삼나무 숲에 들어갈 수 있습니다. 숲을 가로지르는 긴 탐방로는 해당하지 않습니다.
  sources: [survey-2020, kto-access-2022]
obstacle:
  kind: surface
  avoidable: true
  note:
    en: Keep to the barrier-free paths. The long trail has volcanic gravel, a drain that can catch a wheel, and a climb of about 14% for 70 to 80 m.
    ko: 무장애나눔길로만 다니세요. 긴 탐방로에는 화산송이 자갈길과 바퀴가 빠질 수 있는 배수로, 약 14% 오르막 70~80m가 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note: { en: At the forest trail centre by the Bulgeun Oreum entrance., ko: 붉은오름 입구의 숲길센터에 있습니다. }
    sources: [survey-2020, kto-access-2022]
  parking:
    value: yes
    note: { en: There are three bays at the Bulgeun Oreum entrance., ko: 붉은오름 입구에 3면이 있습니다. }
    sources: [kto-access-2022, survey-2020]
  rampOrLift:
    value: yes
    note: { en: There is no step on the approach or at the main entrance., ko: 접근로와 주 출입구에 턱이 없습니다. }
    sources: [kto-access-2022]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow., ko: 휠체어를 빌릴 수 없습니다. }
    sources: [roadview-2022]
  brailleOrAudio:
    value: yes
    note:
      en: There are three braille boards, the first just inside the entrance.
      ko: 입구를 비롯해 세 곳에 점자 안내판이 있습니다.
    sources: [survey-2020]
  restArea:
    value: yes
    note:
      en: More than a dozen rest stops line the barrier-free paths.
      ko: 무장애나눔길을 따라 쉼터가 열 곳 넘게 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking bays, ko: 장애인 주차구역 }
    accessible: true
    position: [33.395486, 126.684925]
    source: survey-2020
  - kind: toilet
    name: { en: Forest trail centre toilet, ko: 숲길센터 화장실 }
    accessible: true
    position: [33.395059, 126.684772]
    source: survey-2020
  - kind: info
    name: { en: Braille board at the entrance, ko: 입구 점자 안내판 }
    position: [33.395181, 126.684879]
    source: survey-2020
  - kind: info
    name: { en: Braille board at Haneulbogi, ko: 하늘보기 쉼팡 점자 안내판 }
    position: [33.395999, 126.683013]
    source: survey-2020
  - kind: info
    name: { en: Braille board near Somang rest stop, ko: 소망담은 쉼팡 부근 점자 안내판 }
    position: [33.395901, 126.683326]
    source: survey-2020
  - kind: rest
    name: { en: Cedar path rest stop, ko: 삼나무길 쉼터 }
    position: [33.395306, 126.684638]
    source: survey-2020
  - kind: rest
    name: { en: Wooden benches, ko: 나무 의자 쉼터 }
    position: [33.396212, 126.684061]
    source: survey-2020
  - kind: rest
    name: { en: Haneulbogi rest stop, ko: 하늘보기 쉼팡 }
    position: [33.395999, 126.683013]
    source: survey-2020
  - kind: rest
    name: { en: Somang rest stop, ko: 소망담은 쉼팡 }
    position: [33.396088, 126.683457]
    source: survey-2020
  - kind: rest
    name: { en: Hayeong Swimeong rest stop, ko: 하영쉬멍 쉼팡 }
    position: [33.395501, 126.683567]
    source: survey-2020
  - kind: rest
    name: { en: Rest stop near the stage, ko: 공연장 앞 쉼터 }
    position: [33.394981, 126.682777]
    source: survey-2020
