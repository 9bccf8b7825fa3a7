name: { en: 'Olle 1: Jongdal to Seongsan', ko: 제주올레 1코스 휠체어 구간 }
type: trail
tags: [olle]
setting: outdoor
position: [33.492819, 126.900604]
address: { en: '3 Jongdaldong-gil, Gujwa-eup, Jeju City', ko: 제주시 구좌읍 종달동길 3 }
description:
  en: The wheelchair section of the very first Olle trail runs 4.6 km from Jongdal's old salt fields to the Seongsan lock gate. It leaves the village for a winding shore road where squid hang out to dry. Udo island and Seongsan Ilchulbong take turns in the view.
  ko: 제주올레 첫 번째 길 가운데 종달리 옛 소금밭에서 성산갑문 입구까지 4.6km를 잇는 휠체어 구간입니다. 마을을 벗어나면 한치를 널어 말리는 해안도로가 나옵니다. 굽이를 돌 때마다 바다 건너로 우도와 성산일출봉이 모습을 드러냅니다.
sources: [olle-2026, survey-2021, kto-places-2026]
phone: { number: 064-762-2190, source: visitjeju-2023 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: These are the listed hours of the Jongdal shore road, which the section joins after the village.
    ko: 마을을 지나 접어드는 종달리 해안도로의 이용 시간입니다.
stepFree:
  extent: main
  note:
    en: A paved way with no steps leads through the village and along the shore. Jeju Olle rates it two out of three for wheelchair difficulty.
    ko: 계단 없는 포장길이 마을을 지나 해안으로 이어집니다. 제주올레의 휠체어 난이도는 3단계 중 2단계입니다.
  sources: [survey-2021, kto-access-2022, olle-2026]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The way from the village to the shore road climbs at up to about 9%. The path is shared with bicycles.
    ko: 마을에서 해안도로로 나가는 길에 최대 약 9% 오르막이 있습니다. 자전거와 함께 쓰는 길입니다.
  sources: [survey-2021]
features:
  toilet:
    value: no
    note:
      en: None on the surveyed stretch or in the village office. The one outside the Udo ferry waiting room at Jongdal Port, about 1 km from the start, has no sign, a 75 cm door and a 3 m ramp of up to about 11%.
      ko: 조사 구간과 종달리사무소에는 없습니다. 출발점에서 약 1km 떨어진 종달항 우도 도항선 대합실 바깥 화장실은 안내 표지가 없고, 문 폭이 75cm이며 최대 약 11% 경사로 3m를 지납니다.
    sources: [survey-2021]
  parking:
    value: no
    note:
      en: The village office has eight ordinary spaces and no accessible bay.
      ko: 종달리사무소에 일반 주차 8면만 있고 장애인 주차구역은 없습니다.
    sources: [survey-2021]
  rampOrLift:
    value: yes
    note: { en: 'The start is level and paved, with no kerb.', ko: 출발점은 턱이 없는 평탄한 포장길입니다. }
    sources: [survey-2021, kto-access-2022]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow., ko: 휠체어를 빌릴 수 없습니다. }
    sources: [survey-2021]
  restArea:
    value: yes
    note:
      en: A wheelchair can reach the seaside pavilion just past the Mokhwa rest stop. The way down to the shore from it has steps.
      ko: 목화휴게소를 지나면 휠체어로 갈 수 있는 정자가 있습니다. 정자에서 바닷가로 내려가는 길은 계단입니다.
    sources: [survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
support:
  visual:
    note: { en: Guide dogs are welcome., ko: 안내견과 함께 걸을 수 있습니다. }
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Jongdal village office car park, ko: 종달리사무소 주차장 }
    accessible: false
    position: [33.492819, 126.900604]
    source: survey-2021
  - kind: toilet
    name: { en: Mokhwa rest stop toilet, ko: 목화휴게소 화장실 }
    accessible: false
    position: [33.481881, 126.901726]
    note: { en: An ordinary toilet only., ko: 일반 화장실입니다. }
    source: survey-2021
  - kind: rest
    name: { en: Seaside pavilion, ko: 바닷가 정자 }
    accessible: true
    position: [33.480461, 126.902983]
    source: survey-2021
