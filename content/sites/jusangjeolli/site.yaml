name: { en: Daepo Jusangjeolli Cliffs, ko: 대포 주상절리대 }
type: nature
tags: [headland]
setting: outdoor
position: [33.238503, 126.426159]
address: { en: '36-24 Ieodo-ro, Seogwipo', ko: 서귀포시 이어도로 36-24 }
description:
  en: Jusangjeolli is a kilometre of sea cliff at Jungmun, built from tightly packed columns of dark lava. The rock split into pillars of four to six sides as it cooled and shrank. At 30 to 40 metres high it is the largest such cliff in Korea, and rough seas throw spray more than 20 metres up it.
  ko: 대포 주상절리대는 검붉은 돌기둥이 약 1km에 걸쳐 빼곡히 늘어선 중문의 해안 절벽입니다. 용암이 식어 오그라들면서 사각에서 육각의 기둥으로 갈라졌습니다. 높이 30~40m로 국내에서 가장 크며, 바다가 거친 날에는 물보라가 20m 넘게 솟습니다.
sources: [kto-places-2026]
phone: { number: 064-738-1521, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '17:30' }
stepFree:
  extent: part
  note:
    en: The coastal walk and its sea viewpoints can be reached without steps. The viewing deck beside the columns cannot.
    ko: 해안 산책로와 바다 전망 지점은 계단 없이 갈 수 있습니다. 주상절리 전망대는 계단을 이용해야 합니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The main viewing deck is 30 steps down, with flights of 22 and 34 steps further on.
    ko: 주 전망대는 계단 30개를 내려가야 하고, 이어서 22개와 34개의 오르막 계단이 나옵니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Inside the grounds near the ticket office, separate for men and women.
      ko: 관광지 안 매표소 근처에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022, roadview-2022]
  parking:
    value: yes
    note:
      en: There are two signed spaces in the ticket office car park.
      ko: 매표소 주차장에 표지판이 있는 장애인 주차구역이 2면 있습니다.
    sources: [kto-access-2022, roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: The entrance has no step, and the approach drops at about 9% for 20 m. The main viewing deck has stairs only.
      ko: 입구에는 턱이 없고, 진입로에 약 9%의 내리막이 20m쯤 있습니다. 주 전망대는 계단으로만 갈 수 있습니다.
    sources: [survey-early, kto-access-2022]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으니 직접 준비해야 합니다.
    sources: [roadview-2022]
support:
  visual:
    note:
      en: Staff are on hand to guide visitors, and guide dogs may come in.
      ko: 안내 요원이 있으며 안내견과 함께 입장할 수 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Ticket office car park, ko: 매표소 주차장 }
    accessible: true
    position: [33.238503, 126.426159]
    source: kto-access-2022
  - kind: toilet
    name: { en: Toilet inside the grounds, ko: 관광지 안 화장실 }
    accessible: true
    position: [33.237826, 126.425969]
    source: survey-early
  - kind: info
    name: { en: Ticket office, ko: 매표소 }
    position: [33.237826, 126.425949]
    source: survey-early
