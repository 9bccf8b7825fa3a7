name: { en: Bonte Museum, ko: 본태박물관 }
type: museum
setting: indoor
position: [33.304164, 126.392283]
address:
  en: 69 Sallongnam-ro 762beon-gil, Andeok-myeon, Seogwipo
  ko: 서귀포시 안덕면 산록남로762번길 69
description:
  en: Traditional Korean crafts meet modern art in this museum designed by Tadao Ando. He built it in bare concrete, with light and water as part of the design, and it was founded in 2012. The modern collection includes Picasso, Dalí, Yayoi Kusama and Nam June Paik.
  ko: 건축가 안도 다다오가 설계한 건물에서 우리 전통 공예와 현대 미술을 함께 보는 박물관입니다. 2012년에 세워졌으며, 맨 콘크리트 벽에 빛과 물이 어우러집니다. 피카소와 달리, 쿠사마 야요이, 백남준의 작품을 만날 수 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-792-8108, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '10:00', to: '18:00', lastEntry: '17:00' }
stepFree:
  extent: part
  note:
    en: Ramps lead to the galleries and their doors take a wheelchair, except for gallery M2. There are stairs indoors.
    ko: 전시관까지 경사로가 있고 M2관을 뺀 각 관의 출입구는 휠체어로 지날 수 있습니다. 실내에는 계단이 있습니다.
  sources: [kto-access-2022]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: There are stairs inside, and gallery M2 cannot be visited in a wheelchair.
    ko: 실내에 계단이 있고, M2관은 휠체어로 관람할 수 없습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: The museum has an accessible toilet.
      ko: 박물관에 장애인 화장실이 있습니다.
    sources: [kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking.
      ko: 장애인 주차구역이 있습니다.
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: Ramps reach the manual doors, but there are stairs inside and wheelchairs cannot enter gallery M2.
      ko: 수동 출입문까지 경사로가 있지만, 실내에 계단이 있고 M2관은 휠체어로 들어갈 수 없습니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Tourism listings say a wheelchair is lent free; the province's road view says there is none. Ring ahead.
      ko: 관광 안내 자료에는 1대를 무료로 빌려준다고, 제주도 로드뷰에는 대여가 없다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
support:
  stroller:
    note:
      en: One pushchair is lent free.
      ko: 유아차 1대를 무료로 빌려줍니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: kto-access-2022
