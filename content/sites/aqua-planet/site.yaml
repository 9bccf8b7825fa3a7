name: { en: Aqua Planet Jeju, ko: 아쿠아플라넷 제주 }
type: museum
setting: indoor
position: [33.432833, 126.927859]
address:
  en: 95 Seopjikoji-ro, Seongsan-eup, Seogwipo
  ko: 서귀포시 성산읍 섭지코지로 95
description:
  en: This very large aquarium near Seongsan Ilchulbong is home to about 45,000 animals of some 450 species. The window of its main tank is 23 m wide and 8.5 m high. There are also arena shows and demonstrations of how Jeju's women divers work.
  ko: 약 450종, 4만 5천여 마리의 생물이 사는 성산일출봉 근처의 대형 수족관입니다. 가장 큰 수조의 관람창은 너비 23m, 높이 8.5m에 이릅니다. 오션아레나 공연과 제주 해녀의 물질 시연도 열립니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 1833-7001, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '09:30', to: '18:00', lastEntry: '17:30' }
stepFree:
  extent: main
  note:
    en: There is no step on the approach or at the entrance, and a lift links the floors.
    ko: 접근로와 출입구에 턱이 없고, 층 사이는 엘리베이터로 이동합니다.
  sources: [kto-access-2022, visitjeju-2023]
features:
  toilet:
    value: yes
    note:
      en: The aquarium has an accessible toilet.
      ko: 수족관에 장애인 화장실이 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: There are 16 accessible bays.
      ko: 장애인 주차구역이 16면 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The level entrance has a manual door as well as a revolving one, and there is a lift inside.
      ko: 턱 없는 주출입구에 회전문과 수동문이 있고, 안에는 엘리베이터가 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs can be borrowed.
      ko: 수동 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022, visitjeju-2023]
support:
  visual:
    note:
      en: Guide dogs may come in. The entrance has tactile paving, and staff are on hand to guide you.
      ko: 안내견과 함께 들어갈 수 있습니다. 주출입구에 점자블록이 있고 안내 직원이 있습니다.
    sources: [kto-access-2022]
  stroller:
    note:
      en: Pushchairs can be borrowed, and there is a nursing room on level 1.
      ko: 유아차를 빌릴 수 있고 1층에 수유실이 있습니다.
    sources: [kto-access-2022, kto-places-2026]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: lift
    name: { en: Lift, ko: 엘리베이터 }
    source: kto-access-2022
