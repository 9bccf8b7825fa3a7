name: { en: Dombenang Path, ko: 돔베낭길 }
type: trail
setting: outdoor
position: [33.240096, 126.531742]
address: { en: '49 Taepyeong-ro 92beon-gil, Seogwipo', ko: 서귀포시 태평로92번길 49 }
description:
  en: This flagstone path on Olle trail 7 runs between trees along the cliffs of Seogwipo's coast. Gaps in the greenery open on to the sea and the islands offshore. Its first 410 m are the stretch meant for wheelchairs.
  ko: 서귀포의 해안 절벽을 따라 나무 사이로 이어지는 올레 7코스의 판석 길입니다. 초록이 트이는 곳마다 바다와 앞바다의 섬들이 보입니다. 산책로의 처음 410m가 휠체어 구간입니다.
sources: [survey-2021, visitjeju-2023]
phone: { number: 064-760-4757, source: visitjeju-2023 }
stepFree:
  extent: part
  note:
    en: The first 410 m have no steps and are mostly sound flagstones. A wheelchair cannot go on where the coir matting begins.
    ko: 처음 410m는 계단이 없고 대부분 상태가 좋은 판석 길입니다. 야자 매트가 시작되는 곳부터는 휠체어로 갈 수 없습니다.
  sources: [survey-2021]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path starts with a 2 m slope of about 18%, and several more follow, of up to about 14%.
    ko: 초입에 약 18% 경사가 2m 있고, 그 뒤에도 최대 약 14% 경사가 여러 번 나옵니다.
  sources: [survey-2021]
features:
  toilet:
    value: yes
    note:
      en: In the car park, men's and women's, with automatic doors. Come from the left, where the slope is about 3% rather than 18%.
      ko: 주차장에 남녀 구분으로 있고 자동문입니다. 입구 오른쪽은 약 18% 경사이니 약 3%인 왼쪽으로 들어가세요.
    sources: [survey-2021]
  parking:
    value: yes
    note: { en: There are three bays in the Dombenanggol public car park., ko: 돔베낭골 공영주차장에 3면이 있습니다. }
    sources: [survey-2021]
  rampOrLift:
    value: partial
    note:
      en: The way in is a 2 m ramp of about 18%. The far part of the path has three steps.
      ko: 입구는 약 18% 경사로 2m이고, 길 뒤쪽 구간에는 계단 3개가 있습니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note: { en: There are no wheelchairs to borrow., ko: 휠체어를 빌릴 수 없습니다. }
    sources: [survey-2021]
  restArea:
    value: yes
    note:
      en: There is a pavilion by the car park, and a bench at the first viewpoint.
      ko: 주차장 옆에 정자가, 첫 전망 지점에 벤치가 있습니다.
    sources: [survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
support:
  stroller:
    note:
      en: The car park toilet has a changing table and a child's toilet.
      ko: 주차장 화장실에 기저귀 교환대와 어린이용 변기가 있습니다.
    sources: [survey-2021]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Dombenanggol car park, ko: 돔베낭골 공영주차장 }
    accessible: true
    position: [33.240096, 126.531742]
    source: survey-2021
  - kind: toilet
    name: { en: Dombenanggol car park toilet, ko: 돔베낭골 주차장 화장실 }
    accessible: true
    position: [33.240159, 126.531757]
    note: { en: The left-hand approach is the gentler one., ko: 입구 왼쪽이 더 완만합니다. }
    source: survey-2021
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    position: [33.239804, 126.532127]
    source: survey-2021
  - kind: rest
    name: { en: Viewpoint bench, ko: 전망 지점 벤치 }
    position: [33.239555, 126.532514]
    source: survey-2021
