name: { en: Halla Eco Forest, ko: 한라생태숲 }
type: nature
setting: outdoor
position: [33.430253, 126.595809]
address: { en: '2596 516-ro, Jeju City', ko: 제주시 516로 2596 }
description:
  en: Halla Eco Forest is woodland regrown on worn-out cattle and horse pasture, about 600 metres up the side of Hallasan. Plants from Jeju's warm lowlands and its highest slopes grow here side by side. Thirteen themed groves, among them maple, cherry and Korean fir, surround a rock garden.
  ko: 한라생태숲은 한라산 해발 600m 일대의 훼손된 방목지를 다시 숲으로 되살린 곳입니다. 따뜻한 저지대 식물과 한라산 고산 식물을 한자리에서 만날 수 있습니다. 암석원을 중심으로 단풍나무, 벚나무, 구상나무 등 13개 주제의 숲이 펼쳐집니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-710-8688, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9, 10], from: '09:00', to: '18:00', lastEntry: '17:00' }
    - { months: [11, 12, 1, 2], from: '09:00', to: '17:00', lastEntry: '16:00' }
stepFree:
  extent: main
  note:
    en: The main paths have no steps. The inner loop passes the wild orchid garden and the cherry grove, partly on cinder and matting.
    ko: 주 관람로에는 계단이 없습니다. 안쪽 순환로는 야생난원과 벚나무숲을 지나며, 일부는 화산송이와 야자 매트 길입니다.
  sources: [survey-early, visitjeju-2023, kto-access-2022]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The outer loop drops at about 18% to 19% around the Korean fir grove. Turn right at the fork, towards the information centre, to avoid it.
    ko: 바깥 순환로는 구상나무숲 부근에 약 18~19%의 내리막이 있습니다. 갈림길에서 오른쪽 안내소 방향으로 가면 피할 수 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: By the car park at the entrance, separate for men and women. The portable toilets in the forest are not accessible.
      ko: 입구 주차장 옆에 남녀가 구분된 장애인 화장실이 있습니다. 숲속 간이 화장실에는 장애인용 칸이 없습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note: { en: There are two accessible spaces., ko: 장애인 전용 주차구역이 2면 있습니다. }
    sources: [kto-access-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: Ramps lead to the main entrance and to the lower floor of the lookout by the car park.
      ko: 주 출입구와 주차장 옆 전망대 1층에 경사로가 있습니다.
    sources: [kto-access-2022, survey-early]
  rentalWheelchair:
    value: yes
    note: { en: Manual wheelchairs can be borrowed., ko: 수동 휠체어를 빌릴 수 있습니다. }
    sources: [visitjeju-2023]
  restArea:
    value: yes
    note:
      en: There are rest spots at the cherry, Korean fir and wild fruit groves. The one at the cherry grove is up a deck ramp of about 19%.
      ko: 벚나무숲과 구상나무숲, 산열매나무숲에 쉼터가 있습니다. 벚나무숲 쉼터는 약 19%의 데크 경사로를 올라야 합니다.
    sources: [survey-early]
support:
  visual:
    note:
      en: There is tactile paving at the information centre and on the slope down from the entrance.
      ko: 탐방안내센터와 입구 내리막길에 점자블록이 있습니다.
    sources: [kto-access-2022, survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Main car park, ko: 대형 주차장 }
    position: [33.430253, 126.595809]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Entrance toilet, ko: 입구 화장실 }
    accessible: true
    position: [33.430545, 126.596099]
    source: survey-early
  - kind: info
    name: { en: Information centre, ko: 탐방 안내소 }
    position: [33.430572, 126.596895]
    source: survey-early
  - kind: rest
    name: { en: Cherry grove shelter, ko: 벚나무숲 쉼터 }
    position: [33.431443, 126.59965]
    note: { en: Up a deck ramp of about 19%., ko: 약 19%의 데크 경사로 위에 있습니다. }
    source: survey-early
  - kind: rest
    name: { en: Korean fir grove rest spot, ko: 구상나무숲 쉼터 }
    position: [33.431892, 126.601618]
    source: survey-early
  - kind: rest
    name: { en: Wild fruit grove rest spot, ko: 산열매나무숲 쉼터 }
    position: [33.432182, 126.603119]
    source: survey-early
