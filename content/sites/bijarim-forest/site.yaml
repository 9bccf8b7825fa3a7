name: { en: Bijarim Forest, ko: 비자림 }
type: nature
setting: outdoor
position: [33.491487, 126.811133]
address: { en: '55 Bijasup-gil, Gujwa-eup, Jeju City', ko: 제주시 구좌읍 비자숲길 55 }
description:
  en: Bijarim is a protected forest of some 2,800 nutmeg yews, between 500 and 800 years old. Rare orchids grow in their deep shade, and paths of volcanic cinder wind between the trunks. The trees were long valued for their medicinal nuts and for timber fine enough for baduk boards.
  ko: 비자림은 길게는 800년, 짧아도 500년을 산 비자나무가 약 2,800그루에 이르는 천연기념물 숲입니다. 짙은 그늘에는 희귀한 난초가 자라고, 나무 사이로 화산송이 길이 이어집니다. 예부터 열매는 약으로, 목재는 바둑판과 가구 재료로 귀하게 쓰였습니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-710-7911, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:00' }
stepFree:
  extent: main
  note:
    en: The main forest loop has no stairs, but it is unpaved, with cinder, matting, sand and stony patches. The side trail at its far end begins on stones.
    ko: 숲을 도는 주 탐방로에는 계단이 없지만 화산송이와 야자 매트, 모래, 돌길이 섞인 비포장길입니다. 안쪽 오솔길은 입구부터 돌길입니다.
  sources: [survey-early, kto-access-2022, visitjeju-2023]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The loop has several pitches of about 18% or more, and the steepest climbs at about 27% soon after the start. One descent also has a lip.
    ko: 약 18% 이상의 경사가 여러 곳 있고, 가장 가파른 초입 오르막은 약 27%입니다. 턱이 있는 내리막도 한 곳 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: There is a unisex accessible toilet by the car park. Its ramp is about 12%.
      ko: 주차장 옆에 남녀 공용 장애인 화장실이 있습니다. 진입 경사로는 약 12%입니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note: { en: The car park has accessible spaces., ko: 주차장에 장애인 전용 주차구역이 있습니다. }
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The entrance has no step, only a slope of about 3% at the ticket office.
      ko: 입구에 단차가 없고, 매표소 앞에 약 3%의 경사가 있습니다.
    sources: [visitjeju-2023, survey-early]
  rentalWheelchair:
    value: partial
    conflict: true
    note:
      en: Two tourism listings say that wheelchairs are lent, but the road view records none. Phone ahead.
      ko: 관광 자료 두 곳에는 휠체어를 빌려준다고 나오지만, 로드뷰에는 대여가 없다고 되어 있습니다. 미리 전화로 확인하는 것이 좋습니다.
    sources: [kto-access-2022, visitjeju-2023, roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Bijarim car park, ko: 비자림 주차장 }
    position: [33.491487, 126.811133]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 옆 화장실 }
    accessible: true
    position: [33.491191, 126.811284]
    note: { en: 'Unisex, with a ramp of about 12%.', ko: 남녀 공용이며 경사로는 약 12%입니다. }
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.491101, 126.81061]
    source: survey-early
