name: { en: Jeju Museum of Art, ko: 제주도립미술관 }
type: museum
setting: mixed
position: [33.45257, 126.48847]
address:
  en: 2894-78 1100-ro, Jeju City
  ko: 제주시 1100로 2894-78
description:
  en: The province's art museum stands among woods and sets the art of Jeju beside that of the wider world. One hall is given to the painter Chang Ree-suok, who donated 110 works. There are changing exhibitions too, and more art outdoors in the grounds.
  ko: 숲에 둘러싸여 제주의 미술과 세계의 미술을 나란히 보여 주는 도립 미술관입니다. 작품 110점을 기증한 장리석 화백의 기념관이 따로 있습니다. 기획 전시가 열리고 야외에서도 작품을 만날 수 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-710-4300, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [7, 8, 9], from: '09:00', to: '20:00', lastEntry: '19:30' }
    - { months: [10, 11, 12, 1, 2, 3, 4, 5, 6], from: '09:00', to: '18:00', lastEntry: '17:30' }
  closed:
    weekly: [mon]
    dates: ['01-01']
    holidays: [seollal, chuseok]
    onHoliday: nextDay
stepFree:
  extent: main
  note:
    en: A sloping path leads from the accessible bays to a level entrance, and there are no steps in the galleries.
    ko: 장애인 주차구역에서 오르막을 지나면 턱 없는 입구가 나오고, 실내에도 단차가 없습니다.
  sources: [kto-access-2022, survey-2020]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: Leaving the accessible bays there is a 1 m ramp of about 18%, then 40 m at about 7%. The garden path has 44 m at about 12%.
    ko: 장애인 주차구역을 나서면 약 18% 경사 1m와 약 7% 오르막 40m가 이어집니다. 야외 산책로에는 약 12% 경사가 44m 있습니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: One is at the back of the museum. Another, by the bus stop, is accessible but has no sign saying so.
      ko: 미술관 뒤쪽에 한 곳이 있습니다. 버스 정류장 옆 화장실에도 있지만 장애인 화장실 표시는 없습니다.
    sources: [survey-2020, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The accessible bays are about 100 m from the entrance.
      ko: 장애인 주차구역에서 입구까지 약 100m입니다.
    sources: [survey-2020, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: The entrance has no lip, the floors inside are level, and there is a lift.
      ko: 입구에 턱이 없고 실내 바닥에도 단차가 없으며, 엘리베이터가 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Tourism listings say wheelchairs are lent, with two free at the information desk; the province's road view says there are none. Ring ahead.
      ko: 관광 안내 자료에는 안내데스크에서 2대를 무료로 빌려준다고, 제주도 로드뷰에는 대여가 없다고 나옵니다. 미리 전화로 확인하시기 바랍니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
  restArea:
    value: yes
    note:
      en: There is a resting place at the front, where smoking is allowed. Three more are in the rear garden, which has stairs, gravel and uneven paving in places.
      ko: 앞쪽에 흡연이 가능한 쉼터가 한 곳 있습니다. 뒤뜰에도 세 곳이 있지만, 뒤뜰 일부에는 계단과 자갈길, 고르지 않은 블록 길이 있습니다.
    sources: [survey-2020]
support:
  visual:
    note:
      en: Guide dogs may come in.
      ko: 안내견과 함께 들어갈 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: There is a nursing room. The information desk lent ten pushchairs in 2022, but a newer listing says there are none.
      ko: 수유실이 있습니다. 유아차는 2022년 자료에는 안내데스크에 10대가 있다고, 최근 자료에는 없다고 나옵니다.
    sources: [roadview-2022, kto-access-2022, kto-places-2026]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    position: [33.45257, 126.48847]
    source: survey-2020
  - kind: toilet
    name: { en: Museum toilet, ko: 미술관 화장실 }
    accessible: true
    position: [33.4523, 126.49036]
    source: survey-2020
  - kind: toilet
    name: { en: Bus stop toilet, ko: 버스 정류장 옆 화장실 }
    accessible: true
    position: [33.453, 126.48792]
    note:
      en: It is not signed as accessible.
      ko: 장애인 화장실 표시가 없습니다.
    source: survey-2020
  - kind: rest
    name: { en: Front resting place, ko: 앞뜰 쉼터 }
    position: [33.45307, 126.48903]
    note:
      en: Smoking is allowed here.
      ko: 흡연이 가능한 곳입니다.
    source: survey-2020
  - kind: rest
    name: { en: Rear garden resting place, ko: 뒤뜰 쉼터 }
    position: [33.4527, 126.49065]
    source: survey-2020
  - kind: rest
    name: { en: Far garden resting place, ko: 뒤뜰 안쪽 쉼터 }
    position: [33.45267, 126.4912]
    source: survey-2020
  - kind: info
    name: { en: Information desk, ko: 안내데스크 }
    source: kto-access-2022
