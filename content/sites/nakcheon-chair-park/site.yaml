name: { en: Nakcheon Chair Park, ko: 낙천의자공원 }
type: park
setting: outdoor
position: [33.327799, 126.225810]
address: { en: '97 Naksu-ro, Hangyeong-myeon, Jeju City', ko: 제주시 한경면 낙수로 97 }
description:
  en: Nakcheon Chair Park is an outdoor collection of a thousand chairs in a farming village halfway along Olle route 13. The village is called Ahopgut, after its nine springs, and is known for its barley. A viewing tower with a lift looks out over the countryside.
  ko: 올레 13코스 중간의 농촌 마을에 의자 천 개를 모아 놓은 야외 공원입니다. 샘이 아홉 개 있어 아홉굿마을이라 불리는 이곳은 보리로도 이름나 있습니다. 엘리베이터가 있는 전망대에서 주변 풍경을 내려다볼 수 있습니다.
sources: [visitjeju-2023, kto-places-2026]
phone: { number: 064-773-1946, source: kto-places-2026 }
stepFree:
  extent: main
  note:
    en: A loop from the main entrance goes round the park without steps, partly on paving blocks and partly on grass.
    ko: 주출입구에서 단차 없이 공원을 한 바퀴 돌 수 있습니다. 보도블록 길과 잔디길이 섞여 있습니다.
  sources: [survey-2020, visitjeju-2023]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: Part of the loop crosses a lawn, and there are two slopes that have not been measured.
    ko: 일부 구간은 잔디밭을 지나며, 경사도가 측정되지 않은 비탈이 두 곳 있습니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: The toilet inside the park has men's and women's accessible cubicles. The path slopes down just beyond it.
      ko: 공원 안 화장실에 남녀 장애인용 칸이 있습니다. 화장실 앞에서부터 내리막입니다.
    sources: [survey-2020, toilets-2025, roadview-2022]
  parking:
    value: no
    note:
      en: There is no accessible bay. Cars park at the roadside by the main entrance.
      ko: 장애인 주차구역이 없으며 주출입구 앞 도로변에 주차합니다.
    sources: [roadview-2022, survey-2020]
  rampOrLift:
    value: yes
    note:
      en: The park is entered without a step, and the viewing tower has a lift.
      ko: 단차 없이 들어갈 수 있고 전망대에는 엘리베이터가 있습니다.
    sources: [visitjeju-2023]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Roadside parking, ko: 주출입구 앞 도로변 주차 공간 }
    position: [33.327799, 126.225810]
    source: survey-2020
  - kind: toilet
    name: { en: Park toilet, ko: 공원 화장실 }
    accessible: true
    position: [33.328010, 126.226948]
    source: survey-2020
  - kind: lift
    name: { en: Viewing tower lift, ko: 전망대 엘리베이터 }
    source: visitjeju-2023
