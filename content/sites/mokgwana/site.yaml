name: { en: Jeju Mokgwana Government Office, ko: 제주목 관아 }
type: museum
setting: outdoor
position: [33.513486, 126.522019]
address:
  en: 25 Gwandeok-ro, Jeju City
  ko: 제주시 관덕로 25
description:
  en: Jeju was governed from this compound in the old town throughout the Joseon dynasty. Almost all of it was torn down under Japanese rule, leaving only the Gwandeokjeong pavilion. The halls you see were rebuilt by 2002, guided by excavated foundations and old records.
  ko: 조선시대에 제주를 다스리던 관청이 모여 있던 원도심의 유적입니다. 일제강점기에 관덕정만 남고 거의 모두 헐렸습니다. 지금의 건물은 발굴로 찾은 터와 옛 기록을 바탕으로 2002년에 되살린 것입니다.
sources: [kto-places-2026]
phone: { number: 064-710-6717, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open:
    - { from: '09:00', to: '18:00' }
  note:
    en: Evening opening is 18:00–21:00, Wednesday to Sunday. Ring to check that it is running on your date.
    ko: 야간 개장은 수요일부터 일요일까지 18:00~21:00입니다. 방문하는 날에 운영하는지 전화로 확인하시기 바랍니다.
stepFree:
  extent: main
  note:
    en: Ramps lead through the main gate into the grounds. Access to the inside of the halls is not known.
    ko: 경사로로 정문을 지나 경내를 둘러볼 수 있습니다. 건물 내부의 접근성은 확인되지 않았습니다.
  sources: [kto-access-2022, visitjeju-2023]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: Part of the way is bare earth, and there are changes of level in places on the way to Gwandeokjeong.
    ko: 일부 구간은 흙길이고, 관덕정으로 가는 길에는 단차가 있는 곳이 있습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: There is an accessible toilet on site.
      ko: 장애인 화장실이 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: The site has only one accessible bay, in the car park on its east side. The public car park west of Gwandeokjeong has two.
      ko: 관아의 장애인 주차구역은 동쪽 주차장의 1면뿐입니다. 관덕정 서쪽 공영주차장에는 2면이 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  rampOrLift:
    value: yes
    note:
      en: The approach and the main entrance are ramped.
      ko: 접근로와 주출입구에 경사로가 있습니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: yes
    note:
      en: Wheelchairs can be borrowed.
      ko: 휠체어를 빌릴 수 있습니다.
    sources: [kto-access-2022, roadview-2022]
support:
  visual:
    note:
      en: Staff are on hand to guide you.
      ko: 안내 직원이 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Accessible bay, ko: 장애인 주차구역 }
    accessible: true
    position: [33.514311, 126.523031]
    source: roadview-2022
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: kto-access-2022
