name: { en: Chusa Memorial Hall, ko: 제주추사관 }
type: museum
setting: mixed
position: [33.250359, 126.278922]
address:
  en: 44 Chusa-ro, Daejeong-eup, Seogwipo
  ko: 서귀포시 대정읍 추사로 44
description:
  en: This hall remembers the scholar and calligrapher Kim Jeong-hui, known as Chusa, who lived here in exile from 1840 to 1848. It shows his brushwork for name boards and the letters he sent to his wife and friends. Beside it stands a reconstruction of the thatched house where he stayed.
  ko: 1840년부터 1848년까지 이곳에서 유배 생활을 한 학자이자 서예가, 추사 김정희를 기리는 전시관입니다. 현판 글씨와 함께 아내와 벗들에게 보낸 편지를 볼 수 있습니다. 전시관 곁에는 그가 머물던 초가가 복원되어 있습니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-710-6865, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:30' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollal, chuseok]
    onHoliday: nextDay
  note:
    en: It may also close on the days either side of Seollal and Chuseok.
    ko: 설날과 추석 앞뒤 연휴에도 휴관할 수 있습니다.
stepFree:
  extent: main
  note:
    en: The galleries are reached by a lift at the rear entrance; ring the office before you come. The matting round the thatched house takes a wheelchair.
    ko: 전시관은 후문 승강기로 들어가며, 방문 전에 사무실에 연락해야 합니다. 초가 주변은 야자 매트가 깔려 있지만 휠체어로 다닐 수 있습니다.
  sources: [survey-2020, kto-access-2022]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The front entrance has stairs. Tell the office in advance that you need the rear gate and lift.
    ko: 정문에는 계단이 있습니다. 후문 정낭과 승강기를 이용한다고 사무실에 미리 알려야 합니다.
  sources: [survey-2020, kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets are inside the hall and at the car park.
      ko: 추사관 안과 주차장에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-2020, roadview-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: There are four accessible bays. The way to the hall uses the road for 28 m and has a 2 cm lip that can pitch a wheelchair forward.
      ko: 장애인 주차구역이 4면 있습니다. 추사관까지 차도 28m를 지나며, 휠체어가 앞으로 쏠릴 수 있는 2cm 턱이 있습니다.
    sources: [kto-access-2022, survey-2020, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The step-free entrance and lift are at the rear. Ring ahead to use them.
      ko: 턱 없는 출입구와 승강기는 후문에 있습니다. 이용하려면 미리 연락해야 합니다.
    sources: [survey-2020, kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Tourism listings say wheelchairs are lent, two in all; the province's road view says there are none. Ask when you ring.
      ko: 관광 안내 자료에는 휠체어 2대를 빌려준다고, 제주도 로드뷰에는 대여가 없다고 나옵니다. 연락할 때 함께 확인하시기 바랍니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
support:
  visual:
    note:
      en: Tactile paving marks the front and rear entrances and the stairs.
      ko: 정문과 후문, 계단 앞에 점자블록이 있습니다.
    sources: [kto-access-2022, survey-2020]
  stroller:
    note:
      en: Two pushchairs can be borrowed.
      ko: 유아차 2대를 빌릴 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.250359, 126.278922]
    source: survey-2020
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.250673, 126.279182]
    source: survey-2020
  - kind: toilet
    name: { en: Toilets in the hall, ko: 추사관 내부 화장실 }
    accessible: true
    position: [33.250088, 126.278189]
    source: survey-2020
  - kind: lift
    name: { en: Rear entrance lift, ko: 후문 승강기 }
    accessible: true
    position: [33.250088, 126.278189]
    note:
      en: Ring the office before your visit.
      ko: 방문 전에 사무실에 연락해야 합니다.
    source: survey-2020
  - kind: info
    name: { en: Visitor information, ko: 관람 안내소 }
    position: [33.249726, 126.278429]
    source: survey-2020
