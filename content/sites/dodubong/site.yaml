name: { en: Dodubong, ko: 도두봉 }
type: nature
tags: [headland]
setting: outdoor
position: [33.508245, 126.470084]
address: { en: 'Opposite 228 Seohaean-ro, Jeju City', ko: 제주시 서해안로 228 맞은편 }
description:
  en: Dodubong is a small volcanic hill on the shore just north of Jeju airport, where you can watch planes come and go beside the sea. A boardwalk curves round its wooded seaward side to a lookout over Dodu harbour and its red lighthouse. People come for both sunrise and sunset.
  ko: 도두봉은 제주공항 바로 북쪽 바닷가에 솟은 작은 오름으로, 바다와 함께 비행기가 뜨고 내리는 모습을 볼 수 있습니다. 바다 쪽 숲을 도는 데크 길을 따라가면 도두항과 빨간 등대가 보이는 전망대가 나옵니다. 해돋이와 해넘이를 보러 찾는 사람도 많습니다.
sources: [kto-places-2026, survey-2021]
phone: { number: 064-740-6000, source: kto-places-2026 }
stepFree:
  extent: part
  note:
    en: The path round the hill is step-free from the car park to the lookout and on to Jangansa temple. From the temple, wheelchairs return by the cycle path; the summit was not surveyed.
    ko: 주차장에서 전망대를 거쳐 장안사까지 둘레길을 계단 없이 갈 수 있습니다. 휠체어는 장안사에서 자전거 길로 돌아오며, 정상은 조사되지 않았습니다.
  sources: [survey-2021]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path starts with a 35 m climb of up to about 19%. Beyond the boardwalk, the descent to the temple reaches about 32%.
    ko: 초입에 최대 약 19%의 오르막이 35m 이어집니다. 데크 길이 끝난 뒤 장안사로 내려가는 길은 경사가 약 32%에 이릅니다.
  sources: [survey-2021]
features:
  toilet:
    value: yes
    note:
      en: The Seommeori public toilet on the south side is separate for men and women. It has a ramp of about 5% and a sliding door 85 cm wide.
      ko: 남쪽의 섬머리 공중화장실에 남녀가 구분된 장애인 화장실이 있습니다. 경사로는 약 5%이고 미닫이문 폭은 85cm입니다.
    sources: [survey-2021, roadview-2022, toilets-2025]
  parking:
    value: no
    note:
      en: Parking is on a patch of open ground with potholes and no accessible spaces.
      ko: 공터에 주차해야 하며 장애인 주차구역은 없습니다. 바닥이 팬 곳이 있습니다.
    sources: [survey-2021, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: The entrance has no step but climbs at 11% to 19%. Beyond the temple, the hill path to the wartime tunnels is unpaved and has stairs.
      ko: 입구에 턱은 없지만 11~19%의 오르막입니다. 장안사에서 진지동굴로 가는 산길은 비포장이고 계단이 있습니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으니 직접 준비해야 합니다.
    sources: [survey-2021, roadview-2022]
  restArea:
    value: yes
    note:
      en: There are two benches on the boardwalk, beyond the lookout.
      ko: 전망대를 지난 데크 길에 벤치가 두 개 있습니다.
    sources: [survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Open ground by the entrance, ko: 입구 공터 주차장 }
    accessible: false
    position: [33.508245, 126.470084]
    note:
      en: Private land with potholes and no accessible spaces.
      ko: 바닥이 팬 사유지 공터이며 장애인 주차구역은 없습니다.
    source: survey-2021
  - kind: toilet
    name: { en: Dodubong Seommeori toilet, ko: 도두봉 섬머리 공중화장실 }
    accessible: true
    position: [33.506096, 126.46905]
    source: toilets-2025
  - kind: rest
    name: { en: Boardwalk benches, ko: 데크 길 벤치 }
    position: [33.507397, 126.467537]
    source: survey-2021
