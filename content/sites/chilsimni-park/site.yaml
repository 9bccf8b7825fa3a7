name: { en: Chilsimni Poetry Park, ko: 서귀포 칠십리시공원 }
type: park
setting: outdoor
position: [33.247495, 126.553175]
address: { en: '576-9 Seohong-dong, Seogwipo', ko: 서귀포시 서홍동 576-9 }
description:
  en: Chilsimni Poetry Park is a town park where poems and songs about Seogwipo are carved on stones beside the paths. A viewpoint looks across to Cheonjiyeon Falls. There are ponds, sculptures, a playground and wide lawns for a picnic.
  ko: 서귀포를 노래한 시와 노랫말을 길가의 돌에 새겨 놓은 도심 공원입니다. 전망대에서는 천지연폭포가 건너다보입니다. 연못과 조형물, 놀이터가 있고 잔디밭이 넓어 소풍하기에도 좋습니다.
sources: [kto-places-2026, visitjeju-2023, survey-2020]
phone: { number: 064-760-3191, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: part
  note:
    en: The surveyors recommend the stretch from the Utopia Gallery to the waterfall viewpoint. No steps are reported between it and the car park.
    ko: 조사에서는 유토피아갤러리부터 폭포 전망대까지를 추천합니다. 주차장에서 이 구간까지 조사된 계단은 없습니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: From the car park you cross an arched bridge of about 9% to 12%, then climb flagstones at about 19%.
    ko: 주차장에서 약 9~12% 경사의 아치형 다리를 건넌 뒤 약 19%의 판석 오르막을 지납니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: There are two, at the car park and by the park golf course at the far end.
      ko: 주차장과 공원 반대쪽 끝 파크골프장, 두 곳에 있습니다.
    sources: [survey-2020, roadview-2022]
  parking:
    value: yes
    note:
      en: There is accessible parking.
      ko: 장애인 주차구역이 있습니다.
    sources: [roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: Sloping paths lead to the waterfall viewpoint. The eastern deck, its pond and the Saeseom lookout have steps.
      ko: 폭포 전망대까지는 경사진 길로 이어집니다. 동쪽의 데크와 연못, 새섬 전망대는 계단입니다.
    sources: [survey-2020]
  rentalWheelchair:
    value: no
    note:
      en: There are no wheelchairs to borrow.
      ko: 휠체어를 빌려주지 않습니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.247495, 126.553175]
    source: survey-2020
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: roadview-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    position: [33.246847, 126.553245]
    source: survey-2020
  - kind: toilet
    name: { en: Park golf course toilet, ko: 파크골프장 공중화장실 }
    accessible: true
    position: [33.243481, 126.558134]
    source: survey-2020
