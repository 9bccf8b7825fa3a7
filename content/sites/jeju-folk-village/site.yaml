name: { en: Jeju Folk Village, ko: 제주민속촌 }
type: museum
setting: outdoor
position: [33.324128, 126.842830]
address: { en: '631-34 Minsokhaean-ro, Pyoseon-myeon, Seogwipo', ko: 서귀포시 표선면 민속해안로 631-34 }
description:
  en: Jeju Folk Village is an open-air museum in Pyoseon that shows island life as it was in the 1890s. Its hundred or so houses were rebuilt here from the stones and posts of real homes, and are furnished with farm tools and fishing gear. Black pigs are kept on the site, and scenes of the drama Dae Jang Geum were filmed here.
  ko: 1890년대 제주 사람들의 살림살이를 보여 주는 표선의 야외 박물관입니다. 실제로 살던 집의 돌과 기둥을 옮겨 100여 채를 다시 세우고 농기구와 어구를 갖추어 놓았습니다. 재래 흑돼지를 기르고 있으며, 드라마 대장금을 촬영한 곳이기도 합니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-787-4501, source: museums-2024 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9], from: '09:30', to: '18:00' }
    - { months: [10, 11, 12, 1, 2], from: '09:30', to: '17:00' }
stepFree:
  extent: main
  note:
    en: The entrance has a ramp and the main path is asphalt, with arrows on the ground. A free road train also goes round; ask whether it takes wheelchairs.
    ko: 입구에 경사로가 있고 주 관람로는 화살표가 그려진 아스팔트 길입니다. 무료 관람열차도 다니며, 휠체어 탑승 여부는 문의하시기 바랍니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: The way among the houses leaves the asphalt for uneven sand, stone lips and gateway ramps of up to about 21%.
    ko: 가옥을 둘러보려면 아스팔트 길을 벗어나 고르지 않은 모랫바닥과 돌턱, 최대 약 21%의 입구 경사로를 지납니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Just inside the gate and near the old government office, for men and women separately.
      ko: 정문 안쪽과 제주 영문 근처에 남녀 따로 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The accessible bays are beside the entrance ramp.
      ko: 입구 경사로 가까이에 장애인 주차구역이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: yes
    note:
      en: There are ramps at the main entrance and the old government office. Some gateway ramps are as steep as 21%.
      ko: 정문과 제주 영문에 경사로가 있습니다. 일부 문의 경사로는 약 21%로 가파릅니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: The tourism listing says wheelchairs can be borrowed, but the road view lists none. Ring ahead.
      ko: 관광공사 자료에는 휠체어를 빌릴 수 있다고 나오지만 로드뷰에는 없다고 되어 있습니다. 미리 전화로 확인하시기 바랍니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
  brailleOrAudio:
    value: yes
    note:
      en: There is an audio guide.
      ko: 오디오 가이드가 있습니다.
    sources: [kto-access-2022]
support:
  visual:
    note:
      en: Heritage guides give spoken tours of the exhibits, and guide dogs are admitted.
      ko: 전시를 설명해 주는 문화 해설사가 있고 안내견과 함께 들어갈 수 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: There are strollers to borrow, a nursing room and parking for expectant mothers.
      ko: 유모차를 빌릴 수 있고 수유실과 임산부 주차구역이 있습니다.
    sources: [kto-access-2022, roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    position: [33.324128, 126.842830]
    source: survey-early
  - kind: toilet
    name: { en: Main gate toilet, ko: 정문 안쪽 화장실 }
    accessible: true
    position: [33.323747, 126.842327]
    source: survey-early
  - kind: toilet
    name: { en: Toilet near the government office, ko: 제주 영문 근처 화장실 }
    accessible: true
    position: [33.321681, 126.842942]
    source: survey-early
  - kind: toilet
    name: { en: Toilet by the activity houses, ko: 체험가옥 근처 화장실 }
    position: [33.321870, 126.840805]
    note:
      en: The survey records it both with and without an accessible cubicle.
      ko: 조사 기록에 장애인용 칸이 있다는 내용과 없다는 내용이 함께 있습니다.
    source: survey-early
