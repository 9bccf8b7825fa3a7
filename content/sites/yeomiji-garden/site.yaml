name: { en: Yeomiji Botanic Garden, ko: 여미지식물원 }
type: park
setting: mixed
position: [33.251466, 126.414818]
address: { en: '93 Jungmungwangwang-ro, Seogwipo', ko: 서귀포시 중문관광로 93 }
description:
  en: Yeomiji is a botanic garden in Jungmun, built round a glasshouse that covers more than a hectare. About 1,300 kinds of plant grow under the glass, in rooms for flowers, water plants, cacti and tropical fruit. Outside, gardens in the Korean, Japanese, Italian and French styles lie among tall palms.
  ko: 넓이 1만 ㎡가 넘는 온실을 중심으로 꾸민 중문의 식물원입니다. 온실에서는 꽃, 수생식물, 선인장, 열대 과수 등 1,300여 종이 주제별로 자랍니다. 바깥에는 키 큰 야자수와 함께 한국, 일본, 이탈리아, 프랑스식 정원이 있습니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-735-1100, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { months: [3, 4, 5, 6, 7, 8, 9, 10], from: '09:00', to: '18:00', lastEntry: '17:30' }
    - { months: [11, 12, 1, 2], from: '09:00', to: '18:00', lastEntry: '17:00' }
  note:
    en: The outdoor gardens close at sunset.
    ko: 옥외 식물원은 해가 질 때까지 관람할 수 있습니다.
stepFree:
  extent: main
  note:
    en: A ramp leads in, and no steps are reported round the glasshouse gardens. Outdoors, the road train's lane reaches a ramp into the Korean garden, with a slope of about 18% on the way.
    ko: 경사로로 입장하며 온실 정원을 도는 길에는 조사된 계단이 없습니다. 야외에서는 유람열차 길로 한국정원 경사로까지 갈 수 있는데, 도중에 약 18%의 경사가 있습니다.
  sources: [kto-access-2022, survey-early]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The Italian garden has stairs only, the Japanese garden has 15 cm steps, and the Korean garden's front way has 15 steps. Stairs also continue above the tower's lift.
    ko: 이태리정원은 계단뿐이고, 일본정원에는 15cm 높이의 계단이, 한국정원 정문 쪽에는 계단 15개가 있습니다. 전망탑도 엘리베이터에서 내린 뒤 계단이 이어집니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Use those at the car park or between the Japanese and Korean gardens. The Italian garden's has a 58 cm door, and the one by the train stop has steps.
      ko: 주차장 화장실이나 일본정원과 한국정원 사이 화장실을 이용하면 됩니다. 이태리정원 화장실은 문 폭이 58cm이고, 열차 탑승대 옆은 계단이 있습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are three accessible bays by the ticket office.
      ko: 매표소 앞에 장애인 주차구역이 3면 있습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: partial
    note:
      en: The entrance has a ramp and a manual door. A lift goes up the tower, but the lookout needs stairs as well, as does the Italian garden.
      ko: 입구에 경사로와 수동문이 있습니다. 전망탑에 엘리베이터가 있지만 전망대까지는 계단을 더 올라야 하고, 이태리정원도 계단입니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Three wheelchairs are lent free of charge at the entrance.
      ko: 입구에서 휠체어 3대를 무료로 빌려줍니다.
    sources: [survey-early, kto-access-2022]
support:
  stroller:
    note:
      en: Two strollers are lent free of charge at the entrance.
      ko: 입구에서 유모차 2대를 무료로 빌려줍니다.
    sources: [survey-early, kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    position: [33.251466, 126.414818]
    source: survey-early
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.251083, 126.414634]
    source: survey-early
  - kind: toilet
    name: { en: Toilet near the Korean garden, ko: 일본정원·한국정원 사이 화장실 }
    accessible: true
    position: [33.253596, 126.413882]
    note:
      en: Come by the road train's lane on the Japanese garden side. The direct way from the Korean garden has 15 steps.
      ko: 일본정원 쪽 유람열차 길로 가야 합니다. 한국정원에서 곧장 오는 길에는 계단이 15개 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Italian garden toilet, ko: 이태리정원 화장실 }
    accessible: false
    position: [33.254143, 126.415133]
    note:
      en: The garden is entered by stairs, and the cubicle door is only 58 cm wide.
      ko: 정원 입구가 계단이고, 장애인 화장실 문 폭은 58cm에 그칩니다.
    source: survey-early
  - kind: toilet
    name: { en: Train stop toilet, ko: 열차 탑승대 옆 화장실 }
    accessible: false
    position: [33.252227, 126.415363]
    note:
      en: There are five or six steps.
      ko: 계단이 5~6개 있습니다.
    source: survey-early
  - kind: lift
    name: { en: Tower lift, ko: 전망탑 엘리베이터 }
    position: [33.252598, 126.414255]
    note:
      en: Stairs continue from the top of the lift, and the wheelchair lift there was out of use.
      ko: 내린 뒤에는 계단이 이어지며, 그곳의 리프트는 사용할 수 없는 상태였습니다.
    source: survey-early
