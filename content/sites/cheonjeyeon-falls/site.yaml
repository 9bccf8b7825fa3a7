name: { en: Cheonjeyeon Falls, ko: 천제연폭포 }
type: nature
setting: outdoor
position: [33.252656, 126.418429]
address: { en: '132 Cheonjeyeon-ro, Seogwipo', ko: 서귀포시 천제연로 132 }
description:
  en: Cheonjeyeon is a chain of three waterfalls in an evergreen gorge at Jungmun. Legend has seven heavenly maidens coming down at night to bathe here, and they are carved on the arched Seonim Bridge. The path to the bridge is step-free, but the falls themselves are reached by stairs.
  ko: 중문의 상록수 계곡을 따라 세 단으로 이어지는 폭포입니다. 한밤중에 일곱 선녀가 내려와 목욕했다는 전설이 있으며, 아치형 다리인 선임교에 그 모습이 새겨져 있습니다. 선임교까지는 단차가 없지만 폭포로 가는 길은 계단입니다.
sources: [kto-places-2026, kto-access-2022]
phone: { number: 064-760-6331, source: kto-places-2026 }
hours:
  source: kto-places-2026
  open: [{ from: '09:00', to: '17:50', lastEntry: '17:10' }]
stepFree:
  extent: part
  note:
    en: A level path with no steps leads to Seonim Bridge. It does not reach the falls.
    ko: 선임교까지는 단차 없는 평탄한 길입니다. 폭포까지는 이어지지 않습니다.
  sources: [kto-access-2022]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The paths to the falls have stairs, so a wheelchair visit is limited to the way to the bridge.
    ko: 폭포로 가는 길에는 계단이 있어 휠체어로는 선임교 가는 길만 둘러볼 수 있습니다.
  sources: [kto-access-2022]
features:
  toilet:
    value: yes
    note:
      en: There is one at the car park and one near Seonim Bridge.
      ko: 주차장과 선임교 근처에 장애인 화장실이 한 곳씩 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: The car park has accessible parking.
      ko: 주차장에 장애인 주차구역이 마련되어 있습니다.
    sources: [kto-access-2022, roadview-2022, visitjeju-2023]
  rampOrLift:
    value: partial
    note:
      en: The way to the bridge is level, but the falls have stairs.
      ko: 선임교 가는 길은 평탄하지만 폭포 쪽은 계단입니다.
    sources: [kto-access-2022]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [roadview-2022]
support:
  stroller:
    note:
      en: There is a nursing room on site.
      ko: 수유실이 마련되어 있습니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Car park toilet, ko: 주차장 화장실 }
    accessible: true
    source: kto-access-2022
  - kind: toilet
    name: { en: Toilet near Seonim Bridge, ko: 선임교 근처 화장실 }
    accessible: true
    source: kto-access-2022
