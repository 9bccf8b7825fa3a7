name: { en: World Natural Heritage Centre, ko: 제주세계자연유산센터 }
type: museum
setting: indoor
position: [33.456986, 126.7137]
address:
  en: 569-36 Seongyo-ro, Jocheon-eup, Jeju City
  ko: 제주시 조천읍 선교로 569-36
description:
  en: This centre at the Geomunoreum volcano explains why Jeju's landscape is on the UNESCO World Heritage list. Its displays cover the birth of the island, the plants of Hallasan and lava caves that are closed to visitors. There is also a 4D cinema and a virtual reality area.
  ko: 제주의 자연이 왜 유네스코 세계자연유산이 되었는지 알려 주는 거문오름의 전시관입니다. 섬이 태어난 과정과 한라산의 식물, 직접 들어갈 수 없는 용암동굴을 전시로 만납니다. 4D 영상관과 가상현실 체험 공간도 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-710-8980, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '17:50', lastEntry: '17:20' }
  closed:
    nth:
      - { week: 1, day: tue }
    holidays: [seollal, chuseok]
stepFree:
  extent: main
  note:
    en: There are no steps from the accessible bays to the centre, and most of the exhibition can be seen by entering at its exit. This does not cover the Geomunoreum trail.
    ko: 장애인 주차구역에서 센터까지 단차가 없고, 상설전시실은 출구로 들어가면 대부분 볼 수 있습니다. 거문오름 탐방로는 여기에 포함되지 않습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The usual way through the exhibition has stairs, so go in by its exit, down a 21 m ramp of about 11%, and return the same way. The lava cave display has 6 m of bumpy floor.
    ko: 상설전시실의 일반 동선에는 계단이 있어, 출구 쪽 약 11% 내리막 21m로 들어갔다가 되돌아 나와야 합니다. 용암동굴 전시 구간은 바닥 6m가 울퉁불퉁합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets are to the right of the 4D cinema. The automatic doors are 82 cm wide.
      ko: 4D 영상관 오른쪽에 남녀가 구분된 장애인 화장실이 있습니다. 폭 82cm의 자동문입니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: Of the three car parks, the one nearest the centre has four accessible bays.
      ko: 주차장 세 곳 가운데 센터 가까운 곳에 장애인 주차구역 4면이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: The entrance is level after a 55 m climb of about 9%, there is a lift, and the 4D cinema has wheelchair spaces. The virtual reality area and one passage in the exhibition have stairs.
      ko: 약 9% 오르막 55m를 지나면 평탄한 출입구가 나오며, 엘리베이터와 4D 영상관 휠체어석이 있습니다. 가상현실 체험 공간과 전시실 통로 한 곳에는 계단이 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Two or three manual wheelchairs are lent free, just inside the entrance on the right.
      ko: 입구 안 오른쪽에서 수동 휠체어 2~3대를 무료로 빌려줍니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
support:
  stroller:
    note:
      en: Three pushchairs are lent free, just inside the entrance on the right.
      ko: 입구 안 오른쪽에서 유아차 3대를 무료로 빌려줍니다.
    sources: [survey-early, kto-access-2022]
  visual:
    note:
      en: A tactile guide path begins after the slope from the car park.
      ko: 주차장 쪽 오르막을 지나면 점자 유도블록이 시작됩니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    position: [33.456986, 126.7137]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.45658, 126.714315]
    note:
      en: The counter is 1 m high.
      ko: 창구 높이는 1m입니다.
    source: survey-early
  - kind: info
    name: { en: Trail information office, ko: 탐방 안내소 }
    position: [33.45675, 126.714476]
    source: survey-early
  - kind: toilet
    name: { en: Main building toilets, ko: 본관 화장실 }
    accessible: true
    position: [33.456708, 126.714445]
    source: survey-early
  - kind: lift
    name: { en: Lift, ko: 엘리베이터 }
    source: kto-access-2022
