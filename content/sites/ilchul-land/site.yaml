name: { en: Ilchul Land, ko: 일출랜드 }
type: park
setting: mixed
position: [33.381413, 126.842121]
address: { en: '4150-30 Jungsangandong-ro, Seongsan-eup, Seogwipo', ko: 서귀포시 성산읍 중산간동로 4150-30 }
description:
  en: Ilchul Land is a botanic garden laid out around Micheon Cave, a lava tube in eastern Jeju. Above ground, the path takes in a pond, a palm walk, bonsai, a thatched family house and a cactus glasshouse. The art centre dyes cloth with indigo that it grows itself.
  ko: 제주 동부의 용암동굴 미천굴 둘레에 가꾼 식물원입니다. 지상의 관람로는 연못과 야자수길, 분재정원, 종갓집 초가, 선인장 온실을 지납니다. 아트센터에서는 직접 기른 쪽으로 천을 물들입니다.
sources: [kto-places-2026, visitjeju-2023, survey-early]
phone: { number: 064-784-2080, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '16:30' }
  note:
    en: Entry may end an hour before sunset, so ring before a late visit.
    ko: 일몰 1시간 전에 입장이 마감될 수 있으니 늦게 방문할 때는 전화로 확인하시기 바랍니다.
stepFree:
  extent: outdoorOnly
  note:
    en: A path for wheelchairs and strollers starts left of the ticket office and leads into the gardens. It has slopes of about 18%, and a 6 cm lip at the thatched house.
    ko: 매표소 왼쪽의 휠체어·유모차 길로 들어가 정원을 둘러볼 수 있습니다. 약 18%의 경사가 여러 곳 있고 초가 입구에는 6cm 턱이 있습니다.
  sources: [survey-early]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: Micheon Cave is entered by stairs.
    ko: 미천굴은 계단으로 들어갑니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: One unisex accessible toilet is to the right of the first fork inside. Those at the car park, rest houses and art centre have no accessible cubicle.
      ko: 입장 후 첫 갈림길 오른쪽에 남녀 공용으로 있습니다. 주차장, 휴게 건물, 아트센터 화장실에는 장애인용 칸이 없습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: The car park has accessible bays.
      ko: 주차장에 장애인 주차구역이 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rampOrLift:
    value: partial
    note:
      en: The step-free entrance climbs at about 18%, and one door of the cactus glasshouse has a ramp. The cave has stairs.
      ko: 계단 없는 입구는 약 18%의 오르막이고, 선인장 온실은 한쪽 문에 경사로가 있습니다. 동굴은 계단입니다.
    sources: [survey-early]
  rentalWheelchair:
    value: yes
    note:
      en: Wheelchairs are free to borrow. Leave an identity card at the ticket check.
      ko: 검표소에 신분증을 맡기면 무료로 빌릴 수 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  restArea:
    value: yes
    note:
      en: There are rest houses by the subtropical walk and at the entrance to the folk village.
      ko: 아열대 산책로와 민속촌 입구에 휴게 건물이 있습니다.
    sources: [survey-early]
support:
  stroller:
    note:
      en: Strollers are free to borrow against an identity card.
      ko: 신분증을 맡기면 유모차를 무료로 빌릴 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.381015, 126.842376]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Toilet near the entrance, ko: 입구 안쪽 화장실 }
    accessible: true
    position: [33.381974, 126.841766]
    source: survey-early
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: false
    position: [33.381041, 126.842369]
    source: survey-early
  - kind: toilet
    name: { en: Subtropical walk toilet, ko: 아열대 산책로 화장실 }
    accessible: false
    position: [33.383672, 126.841427]
    source: survey-early
  - kind: toilet
    name: { en: Folk village toilet, ko: 민속촌 입구 화장실 }
    accessible: false
    position: [33.383727, 126.842494]
    source: survey-early
  - kind: toilet
    name: { en: Art centre toilet, ko: 아트센터 화장실 }
    accessible: false
    position: [33.384600, 126.841203]
    source: survey-early
  - kind: rest
    name: { en: Subtropical walk rest house, ko: 아열대 산책로 휴게 건물 }
    position: [33.383632, 126.841378]
    source: survey-early
  - kind: rest
    name: { en: Folk village rest house, ko: 민속촌 입구 휴게 건물 }
    position: [33.383732, 126.842497]
    source: survey-early
