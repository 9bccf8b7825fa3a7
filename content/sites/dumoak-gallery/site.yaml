name: { en: Kim Young-gap Gallery Dumoak, ko: 김영갑갤러리 두모악 }
type: museum
setting: mixed
position: [33.37156, 126.854723]
address:
  en: 137 Samdal-ro, Seongsan-eup, Seogwipo
  ko: 서귀포시 성산읍 삼달로 137
description:
  en: A former village school shows Kim Young-gap's photographs of Jeju's volcanic hills, mist and wind. He converted the building himself while living with motor neurone disease, and was laid to rest here. His cameras and books are on display, and there is a garden with an unstaffed tea house.
  ko: 옛 초등학교 건물에서 사진가 김영갑이 담은 제주의 오름과 안개, 바람을 만나는 곳입니다. 그는 루게릭병을 앓으면서도 이곳을 손수 가꾸었고 이곳에 잠들었습니다. 그가 쓰던 카메라와 책이 남아 있으며, 바깥에는 정원과 무인 찻집이 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-784-9907, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 9, 10], from: '09:30', to: '18:00', lastEntry: '17:30' }
    - { months: [7, 8], from: '09:30', to: '18:30', lastEntry: '18:00' }
    - { months: [11, 12, 1, 2], from: '09:30', to: '17:00', lastEntry: '16:30' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollal, chuseok]
stepFree:
  extent: main
  note:
    en: An earth path and a ramp lead to the gallery. The surveyors found it manageable at a slow pace, but a manual wheelchair needs a companion at the gate rails and ramps.
    ko: 흙길과 경사로를 지나 전시관에 들어갑니다. 천천히 다니면 관람할 수 있지만, 수동 휠체어는 철문 레일과 경사로에서 도움을 받아야 한다고 조사되었습니다.
  sources: [survey-early]
obstacle:
  kind: lip
  avoidable: false
  note:
    en: There are gate rails and three lips of 4–5 cm on the way in. The film room has a 5 cm lip, the Dumoak hall 3 cm and the back door 7 cm.
    ko: 들어가는 길에 철문 레일과 4~5cm 턱 세 곳이 있습니다. 영상실에는 5cm, 두모악관에는 3cm, 후문에는 7cm 턱이 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: partial
    note:
      en: The unisex accessible toilet is outside, left of the entrance, up a 9 m ramp of about 16% where a manual wheelchair needs help. The way in is 78 cm wide, with under 30 cm on either side of the pan.
      ko: 남녀 공용 장애인 화장실은 입구 왼쪽 바깥에 있으며, 약 16% 오르막 9m를 지나야 해 수동 휠체어는 도움이 필요합니다. 입구 폭은 78cm이고 변기 양옆 공간은 각각 30cm가 안 됩니다.
    sources: [survey-early, kto-access-2022, roadview-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: The car park at the entrance has accessible parking. It is unpaved but even and firm.
      ko: 입구 주차장에 장애인 주차구역이 있습니다. 비포장이지만 바닥이 고르고 단단합니다.
    sources: [survey-early, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: The entrance ramp is about 9%, with a 4 cm lip at each end and a 5 cm lip at the next door.
      ko: 입구 경사로는 약 9%입니다. 양 끝에 4cm 턱이, 그다음 출입문 앞에 5cm 턱이 있습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Visit Jeju says manual wheelchairs are lent; the field survey and the province's road view say they are not. Ring ahead.
      ko: 비짓제주에는 수동 휠체어를 빌려준다고, 현장 조사와 제주도 로드뷰에는 대여가 없다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [visitjeju-2023, survey-early, roadview-2022]
  restArea:
    value: partial
    note:
      en: You can rest in the garden or the tea house. The tea house has a 3 cm lip and a 3 m ramp of about 18%.
      ko: 정원과 찻집에서 쉴 수 있습니다. 찻집에는 3cm 턱과 약 18% 경사로 3m가 있습니다.
    sources: [survey-early, kto-places-2026]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Gallery car park, ko: 갤러리 주차장 }
    accessible: true
    position: [33.37156, 126.854723]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.371955, 126.854314]
    source: survey-early
  - kind: toilet
    name: { en: Toilet left of the ticket office, ko: 매표소 왼쪽 화장실 }
    accessible: true
    position: [33.371697, 126.854216]
    note:
      en: Unisex and tight, with a 78 cm way in. A manual wheelchair needs help on its 9 m ramp of about 16%.
      ko: 남녀 공용이며 입구 폭이 78cm이고 안이 좁습니다. 약 16% 경사로 9m에서 수동 휠체어는 도움이 필요합니다.
    source: survey-early
  - kind: toilet
    name: { en: Rear toilet, ko: 뒤쪽 화장실 }
    position: [33.371751, 126.853988]
    source: survey-early
  - kind: rest
    name: { en: Tea house, ko: 무인 찻집 }
    position: [33.371934, 126.854043]
    note:
      en: It has a 3 cm lip and a 3 m ramp of about 18%.
      ko: 3cm 턱과 약 18% 경사로 3m가 있습니다.
    source: survey-early
