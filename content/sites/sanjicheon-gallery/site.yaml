name: { en: Sanjicheon Gallery, ko: 산지천갤러리 }
type: museum
setting: mixed
position: [33.515799, 126.528752]
address:
  en: 36 Jungang-ro 3-gil, Jeju City
  ko: 제주시 중앙로3길 36
description:
  en: Two old inns beside the Sanjicheon stream have been turned into this art gallery. When the neighbourhood was being cleared, they were kept as a piece of the old town. Look for the bathhouse chimney, and afterwards follow the stream to its viewing point.
  ko: 산지천 옆의 낡은 여관 두 곳을 고쳐 만든 갤러리입니다. 주변 건물이 헐릴 때 원도심의 옛 모습을 간직했다는 이유로 남게 되었습니다. 목욕탕 굴뚝을 보고 찾아가면 되고, 관람 뒤에는 물길을 따라 전망대까지 산책할 수 있습니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-800-9341, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '10:00', to: '18:00', lastEntry: '17:30' }
  closed:
    weekly: [mon]
    holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext, public]
  note:
    en: It may also close on 5 April and 1 May.
    ko: 4월 5일과 5월 1일에도 휴관할 수 있습니다.
stepFree:
  extent: main
  note:
    en: A lift serves the exhibition rooms on levels 2 to 4. Nearly all the paths from the park and along the stream are even enough for a wheelchair.
    ko: 2~4층 전시실은 승강기로 오갑니다. 공원과 산지천을 잇는 보행로도 대부분 평탄해 휠체어로 다닐 수 있습니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: On level 2, where the two buildings join, a 2.5 m ramp of about 27% needs a helper. Outside, the park exit drops at about 9% and the viewing point is up a slope of as much as 11%.
    ko: 2층의 두 건물 연결부에 약 27% 경사로가 2.5m 있어 도와줄 사람이 필요합니다. 바깥의 공원 출구는 약 9% 내리막, 전망대는 최대 약 11% 오르막입니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets, with 84 cm doors, are on the gallery's ground floor.
      ko: 갤러리 1층에 남녀가 구분된 장애인 화장실이 있고 문 폭은 84cm입니다.
    sources: [survey-early, roadview-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking. Of the three ways up from the car park under Sanjitmul Park, only the one by its entrance has a lift.
      ko: 장애인 주차구역이 있습니다. 산짓물공원 지하 주차장의 출구 세 곳 가운데 승강기는 주차장 입구 쪽에만 있습니다.
    sources: [roadview-2022, survey-early]
  rampOrLift:
    value: yes
    note:
      en: The gallery's lift is opposite the information desk. A short ramp on level 2 is about 27%.
      ko: 갤러리 승강기는 안내데스크 맞은편에 있습니다. 2층에는 약 27%의 짧은 경사로가 있습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here.
      ko: 휠체어를 빌려주지 않습니다.
    sources: [roadview-2022]
  restArea:
    value: partial
    conflict: true
    note:
      en: The field survey found a ground-floor café space that anyone may use free; the province's later road view lists no lounge.
      ko: 현장 조사 때는 1층에 무료로 머물 수 있는 카페 공간이 있었지만, 이후 제주도 로드뷰에는 휴게실이 없다고 나옵니다.
    sources: [survey-early, roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Sanjitmul underground car park, ko: 산짓물 지하 공영주차장 }
    position: [33.515799, 126.528752]
    source: survey-early
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: roadview-2022
  - kind: lift
    name: { en: Car park lift, ko: 주차장 승강기 }
    position: [33.515799, 126.528752]
    source: survey-early
  - kind: toilet
    name: { en: Gallery toilet, ko: 갤러리 화장실 }
    accessible: true
    position: [33.515252, 126.528376]
    source: survey-early
  - kind: lift
    name: { en: Gallery lift, ko: 갤러리 승강기 }
    position: [33.515252, 126.528376]
    source: survey-early
