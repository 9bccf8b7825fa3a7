name: { en: Kim Tschang-yeul Art Museum, ko: 김창열미술관 }
type: museum
setting: indoor
position: [33.338358, 126.268888]
address:
  en: 883-5 Yonggeum-ro, Hallim-eup, Jeju City
  ko: 제주시 한림읍 용금로 883-5
description:
  en: This museum in the Jeoji artists' village is devoted to Kim Tschang-yeul, the painter of water drops. It began with his gift of 220 works. Architect Hong Jae-seung set eight great cubes round a courtyard, to echo the painter's idea of return.
  ko: 저지 예술인마을에 있는, 물방울 화가 김창열의 작품을 위한 미술관입니다. 화가가 내놓은 작품 220점에서 출발했습니다. 건축가 홍재승은 안뜰 둘레에 커다란 상자 모양 건물 여덟 채를 놓아 화가가 품었던 회귀의 생각을 담았습니다.
sources: [kto-places-2026, museums-2024, visitjeju-2023]
phone: { number: 064-710-4150, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [7, 8, 9], from: '09:00', to: '19:00', lastEntry: '18:30' }
    - { months: [10, 11, 12, 1, 2, 3, 4, 5, 6], from: '09:00', to: '18:00', lastEntry: '17:30' }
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
    en: The main approach has no steps, but crosses open grass blocks, a 2 cm lip and 20 m of flagstones. Avoid the side path to the studio, which has a 10 cm lip and stairs.
    ko: 주 진입로에는 계단이 없지만 잔디 블록과 2cm 턱, 판석 길 20m를 지납니다. 다목적 스튜디오 쪽 샛길에는 10cm 턱과 계단이 있습니다.
  sources: [kto-access-2022, survey-2020]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: Past the main door, the fountain ramp is about 14% for 45 m, and the ramp down from the roof about 11% for 57 m.
    ko: 본관 입구를 지나 나오는 분수 경사로는 약 14%로 45m, 옥상에서 내려오는 경사로는 약 11%로 57m 이어집니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: The main building has separate men's and women's accessible toilets. The outdoor ones are along pitted flagstones, where a manual wheelchair needs a helper.
      ko: 본관 안에 남녀가 구분된 장애인 화장실이 있습니다. 야외 화장실로 가는 판석 길은 패인 곳이 있어 수동 휠체어는 도움이 필요합니다.
    sources: [survey-2020, roadview-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking. The car park surface is open grass blocks.
      ko: 장애인 주차구역이 있습니다. 주차장 바닥은 구멍 뚫린 잔디 블록입니다.
    sources: [kto-access-2022, roadview-2022, survey-2020]
  rampOrLift:
    value: yes
    note:
      en: The entrance is level, with a manual door. The ramp at the fountain is about 14% for 45 m, and the one down from the roof about 11% for 57 m.
      ko: 주출입구는 턱이 없는 수동문입니다. 물방울 분수 경사로는 약 14%로 45m, 옥상에서 내려오는 경사로는 약 11%로 57m입니다.
    sources: [kto-access-2022, survey-2020]
  rentalWheelchair:
    value: yes
    note:
      en: Wheelchairs can be borrowed.
      ko: 휠체어를 빌릴 수 있습니다.
    sources: [roadview-2022]
support:
  visual:
    note:
      en: A tactile guide path starts at the museum entrance sign.
      ko: 미술관 입구 안내판에서부터 점자 유도블록이 이어집니다.
    sources: [survey-2020, kto-access-2022]
  stroller:
    note:
      en: There is a nursing room.
      ko: 수유실이 있습니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park 1, ko: 주차장 1 }
    position: [33.338358, 126.268888]
    source: survey-2020
  - kind: parking
    name: { en: Car park 2, ko: 주차장 2 }
    position: [33.338576, 126.269255]
    source: survey-2020
  - kind: parking
    name: { en: Studio accessible bay, ko: 다목적 스튜디오 장애인 주차구역 }
    accessible: true
    position: [33.339258, 126.269707]
    note:
      en: One bay. The footpath from here to the main approach has stairs.
      ko: 1면입니다. 여기서 주 진입로로 가는 샛길에는 계단이 있습니다.
    source: survey-2020
  - kind: toilet
    name: { en: Main building toilets, ko: 본관 화장실 }
    accessible: true
    position: [33.339118, 126.268971]
    source: survey-2020
  - kind: toilet
    name: { en: Outdoor toilets, ko: 야외 화장실 }
    accessible: true
    position: [33.338751, 126.269577]
    note:
      en: The way there has a lip and pitted flagstones, so a manual wheelchair needs a helper.
      ko: 가는 길에 턱이 있고 판석이 패여 있어 수동 휠체어는 도움이 필요합니다.
    source: survey-2020
