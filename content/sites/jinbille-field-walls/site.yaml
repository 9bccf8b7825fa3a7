name: { en: Jinbille Field Wall Trail, ko: 월정리 진빌레 밭담길 }
type: trail
setting: outdoor
position: [33.563878, 126.778958]
address: { en: '1400-33 Woljeong-ri, Gujwa-eup, Jeju City', ko: 제주시 구좌읍 월정리 1400-33 }
description:
  en: Farm lanes at Woljeong loop between batdam, the stone walls that Jeju's farmers built from rocks cleared off their fields. The loosely stacked walls shelter crops and stand up to typhoons. A small park at the start shows different kinds of wall, and the higher lanes look out to wind turbines and the sea.
  ko: 밭을 일구며 나온 돌로 쌓은 제주 밭담 사이를 한 바퀴 도는 월정리의 농로입니다. 성기게 쌓은 담은 작물을 바람에서 지키고 태풍도 견딥니다. 들머리의 테마공원에서 여러 종류의 돌담을 볼 수 있고, 언덕에 오르면 풍차와 바다가 펼쳐집니다.
sources: [survey-2021, kto-places-2026]
phone: { number: 064-710-3052, source: visitjeju-2023 }
stepFree:
  extent: main
  note:
    en: The park paths are block-paved and the farm lanes are asphalt or concrete, with no steps. From the information centre, use the road, because the pavement ends in an 18 cm kerb.
    ko: 공원은 보도블록, 농로는 아스팔트와 시멘트 길이며 계단이 없습니다. 인도가 18cm 턱으로 끊기니 정보센터 앞에서부터 차도로 가야 합니다.
  sources: [survey-2021]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The second half climbs at up to about 14%, and the concrete lanes have holes up to 20 cm wide.
    ko: 후반에 최대 약 14% 오르막이 있고, 시멘트 길에는 폭 20cm까지 파인 곳이 있습니다.
  sources: [survey-2021]
features:
  toilet:
    value: yes
    note:
      en: In the field wall park's information centre. It has grab rails and an 87 cm door that opens outwards.
      ko: 제주밭담테마공원 정보센터에 있습니다. 손잡이가 있고 폭 87cm의 문이 밖으로 열립니다.
    sources: [survey-2021, roadview-2022]
  parking:
    value: yes
    note:
      en: There are two bays in the car park by the kayak landing, which is laid with grass blocks.
      ko: 투명카약 주차장에 2면이 있으며 바닥은 잔디 블록입니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow., ko: 휠체어를 빌릴 수 없습니다. }
    sources: [survey-2021, roadview-2022]
  restArea:
    value: partial
    note:
      en: The Jinbille pavilion has steps and a drain in front, so it is hard to reach in a wheelchair.
      ko: 진빌레정 쉼터는 계단과 우수관 때문에 휠체어로 다가가기 어렵습니다.
    sources: [survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Kayak landing car park, ko: 투명카약 주차장 }
    accessible: true
    position: [33.563878, 126.778958]
    source: survey-2021
  - kind: parking
    name: { en: Car park by the cafe, ko: 카페 앞 주차장 }
    accessible: false
    position: [33.563453, 126.778307]
    source: survey-2021
  - kind: toilet
    name: { en: Field wall park toilet, ko: 제주밭담테마공원 화장실 }
    accessible: true
    position: [33.562852, 126.779353]
    source: survey-2021
  - kind: info
    name: { en: Field wall park information centre, ko: 제주밭담테마공원 정보센터 }
    position: [33.563027, 126.779532]
    source: survey-2021
  - kind: rest
    name: { en: Jinbille pavilion, ko: 진빌레정 }
    accessible: false
    position: [33.558048, 126.7769]
    source: survey-2021
