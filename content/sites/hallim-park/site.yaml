name: { en: Hallim Park, ko: 한림공원 }
type: park
setting: mixed
position: [33.390696, 126.238435]
address: { en: '300 Hallim-ro, Hallim-eup, Jeju City', ko: 제주시 한림읍 한림로 300 }
description:
  en: Hallim Park is a large garden of palms, bonsai and lava caves, facing Hyeopjae Beach and Biyangdo. Its founder, Song Bong-gyu, began in 1971 with bare sand, lorry loads of soil and palm seed. One circuit links the palm avenue, a stone and bonsai garden, a recreated Jeju village and a bird garden.
  ko: 협재해수욕장과 비양도를 마주한 자리에 야자수와 분재, 용암동굴이 모여 있는 큰 정원입니다. 1971년 창업자 송봉규가 메마른 모래땅에 흙을 붓고 야자 씨앗을 심으면서 시작되었습니다. 관람로를 따라 야자수길, 석분재원, 재암민속마을, 새 정원이 차례로 나옵니다.
sources: [kto-places-2026, kto-access-2022, survey-early]
phone: { number: 064-796-0001, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { months: [2, 3, 4, 5], from: '09:00', to: '17:00' }
    - { months: [6, 7, 8], from: '09:00', to: '17:30' }
    - { months: [9, 10], from: '09:00', to: '17:00' }
    - { months: [11, 12, 1], from: '09:00', to: '16:30' }
stepFree:
  extent: main
  note:
    en: A wheelchair way bypasses the caves and links the palm avenue, bonsai garden and folk village. Expect slopes of up to about 19%, and an 8 cm lip and uneven slabs at the village.
    ko: 동굴을 비켜 가는 휠체어 길로 야자수길, 석분재원, 민속마을을 볼 수 있습니다. 최대 약 19%의 경사가 있고 민속마을에는 8cm 턱과 고르지 않은 돌판이 있습니다.
  sources: [kto-access-2022, survey-early]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The caves have 22 steps at the entrance and 19 at the exit. Keep left at the cave fork to pass them.
    ko: 동굴은 입구에 22개, 출구에 19개의 계단이 있습니다. 동굴 앞 갈림길에서 왼쪽으로 가면 피할 수 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: 'There are four along the way, each for men and women separately: by the ticket office, the wild flower garden, the souvenir shop and in the folk village.'
      ko: 매표소 오른쪽, 산야초원 입구, 기념품점 왼쪽, 민속마을 안 네 곳에 남녀 따로 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: The car park by the ticket office has five or six accessible bays.
      ko: 매표소 앞 주차장에 장애인 주차구역이 5~6면 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: The entrance has no step but climbs at about 18%. The caves have stairs only.
      ko: 입구는 턱이 없지만 약 18%의 오르막입니다. 동굴은 계단으로만 들어갈 수 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Ten wheelchairs are lent free of charge.
      ko: 휠체어 10대를 무료로 빌려줍니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
support:
  stroller:
    note:
      en: Strollers for children up to 24 months can be hired for a fee at the Ssangyonggak shop.
      ko: 24개월 이하 유아용 유모차를 쌍용각 휴게소에서 유료로 빌릴 수 있습니다.
    sources: [kto-access-2022, survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    position: [33.390693, 126.238430]
    source: survey-early
  - kind: toilet
    name: { en: Ticket office toilet, ko: 매표소 옆 화장실 }
    accessible: true
    position: [33.390077, 126.237525]
    source: survey-early
  - kind: toilet
    name: { en: Wild flower garden toilet, ko: 산야초원 입구 화장실 }
    accessible: true
    position: [33.387955, 126.239232]
    source: survey-early
  - kind: toilet
    name: { en: Souvenir shop toilet, ko: 기념품점 옆 화장실 }
    accessible: true
    position: [33.388192, 126.240127]
    source: survey-early
  - kind: toilet
    name: { en: Folk village toilet, ko: 재암민속마을 화장실 }
    accessible: true
    position: [33.389123, 126.240495]
    source: survey-early
  - kind: toilet
    name: { en: Toilet near the exit, ko: 출구 쪽 일반 화장실 }
    accessible: false
    position: [33.389956, 126.238310]
    source: survey-early
  - kind: info
    name: { en: Cave visitor centre, ko: 협재·쌍용굴 안내센터 }
    position: [33.388598, 126.238977]
    source: survey-early
