name: { en: World Automobile and Piano Museum, ko: 세계자동차&피아노박물관 }
type: museum
setting: mixed
position: [33.282521, 126.349644]
address:
  en: 1610 Jungsanganseo-ro, Andeok-myeon, Seogwipo
  ko: 서귀포시 안덕면 중산간서로 1610
description:
  en: This private museum pairs about 100 cars from around the world with pianos spanning three centuries. The cars came first, in 2008, and the pianos followed in 2019, among them one carved by Auguste Rodin. Children can try playing and conducting, or feed the deer and rabbits.
  ko: 세계 각국의 자동차 100여 대와 300년 역사의 피아노를 한곳에서 보는 사립 박물관입니다. 2008년 자동차로 시작해 2019년 피아노관을 더했으며, 로댕이 조각한 피아노도 있습니다. 어린이는 연주와 지휘를 해 보거나 사슴과 토끼에게 먹이를 줄 수 있습니다.
sources: [kto-places-2026]
phone: { number: 064-792-3000, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:20' }
stepFree:
  extent: main
  note:
    en: A ramp leads to the exhibition building, and a lift links its two floors. The self-service ticket office has a 10 cm lip.
    ko: 경사로로 전시관에 들어가고, 1층과 2층은 승강기로 오갑니다. 무인 매표소에는 10cm 턱이 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: From the ticket office car park, the way climbs for about 35 m at 9–18%. Eligible cars can avoid it by using the accessible bays in front of the museum.
    ko: 매표소 주차장에서 가면 9~18% 오르막이 약 35m 이어집니다. 해당 차량은 박물관 앞 장애인 주차구역을 이용하면 피할 수 있습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets, with 80 cm doors, are beside the ground-floor cinema.
      ko: 1층 영상관 옆에 남녀가 구분된 장애인 화장실이 있고 문 폭은 80cm입니다.
    sources: [survey-early, kto-access-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: Five accessible bays are in front of the museum, at the top of the slope.
      ko: 오르막 위 박물관 앞에 장애인 주차구역 5면이 있습니다.
    sources: [survey-early, kto-access-2022]
  rampOrLift:
    value: yes
    note:
      en: The approach ramp reaches about 18%, and a lift serves both floors. Outside, the camellia garden has a 10 cm lip and the Marado viewpoint seven steps.
      ko: 진입 경사로는 최대 약 18%이고 승강기가 1층과 2층을 잇습니다. 야외 동백정원에는 10cm 턱이, 마라도 전망대에는 계단 7개가 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: The ground-floor lobby has two manual wheelchairs to lend.
      ko: 1층 로비에서 수동 휠체어 2대를 빌려줍니다.
    sources: [survey-early, kto-access-2022, visitjeju-2023]
support:
  stroller:
    note:
      en: The ground-floor lobby lends twelve children's push cars.
      ko: 1층 로비에서 유아용 푸시카 12대를 빌려줍니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Ticket office car park, ko: 매표소 주차장 }
    position: [33.282521, 126.349644]
    source: survey-early
  - kind: parking
    name: { en: Accessible bays by the museum, ko: 박물관 앞 장애인 주차구역 }
    accessible: true
    position: [33.283235, 126.349743]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    accessible: false
    position: [33.28279, 126.349669]
    note:
      en: Ticket machines only, past a 10 cm lip.
      ko: 무인 발권기만 있고 입구에 10cm 턱이 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: lift
    name: { en: Museum lift, ko: 박물관 승강기 }
    source: survey-early
