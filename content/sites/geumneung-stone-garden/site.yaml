name: { en: Geumneung Stone Garden, ko: 금능석물원 }
type: park
setting: outdoor
position: [33.385828, 126.226666]
address: { en: '176 Hallim-ro, Hallim-eup, Jeju City', ko: 제주시 한림읍 한림로 176 }
description:
  en: Geumneung Stone Garden shows the work of Jang Gong-ik, a master mason who spent some forty years carving Jeju's stone grandfathers. Women divers, children, Buddhas and figures from island legend line the paths. There are also copies of the statues given to visiting presidents and prime ministers.
  ko: 40여 년 동안 돌하르방을 깎은 장공익 명장의 작품을 모은 정원입니다. 해녀와 동자, 석불, 제주 전설 속 인물들이 길을 따라 서 있습니다. 제주를 찾은 각국 정상에게 선물한 돌하르방의 모형도 볼 수 있습니다.
sources: [kto-places-2026]
phone: { number: 064-796-2174, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '08:30', to: '17:30' }
stepFree:
  extent: part
  note:
    en: Enter by the path towards the toilets and follow the sculptures as far as the Seolmundae Halmang statue, down slopes of about 9% and 12%.
    ko: 화장실 쪽 길로 들어가면 약 9%, 12%의 내리막을 지나 설문대할망 조각까지 작품을 볼 수 있습니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: surface
  avoidable: true
  note:
    en: Beyond the Seolmundae Halmang statue the path turns to gravel and uneven paving, which is hard in a wheelchair.
    ko: 설문대할망 조각부터는 자갈길과 고르지 않은 보도블록이라 휠체어로 다니기 불편합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: A unisex accessible toilet is near the entrance.
      ko: 입구 가까이에 남녀 공용 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking. The car park charges a fee.
      ko: 장애인 주차구역이 있습니다. 주차장은 유료입니다.
    sources: [visitjeju-2023, survey-early]
  rampOrLift:
    value: partial
    note:
      en: There is an entrance ramp, but the front way has steps, so wheelchairs go in by the toilets. The caves have stairs only.
      ko: 출입구에 경사로가 있지만 정면은 계단이므로 휠체어는 화장실 쪽으로 들어갑니다. 동굴은 계단으로만 들어갑니다.
    sources: [kto-access-2022, survey-early]
  rentalWheelchair:
    value: yes
    note:
      en: Manual wheelchairs can be borrowed.
      ko: 수동 휠체어를 빌릴 수 있습니다.
    sources: [visitjeju-2023]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.385828, 126.226666]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: visitjeju-2023
  - kind: toilet
    name: { en: Entrance toilet, ko: 입구 화장실 }
    accessible: true
    position: [33.385232, 126.226947]
    source: survey-early
