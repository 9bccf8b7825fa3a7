name: { en: Bunker des Lumières, ko: 빛의 벙커 }
type: museum
setting: indoor
position: [33.440218, 126.899036]
address:
  en: 89-17 Seoseongil-ro 1168beon-gil, Seongsan-eup, Seogwipo
  ko: 서귀포시 성산읍 서성일로1168번길 89-17
description:
  en: A former state communications bunker now surrounds its visitors with projected paintings and music. It passed into private hands in 2012, and its shows have drawn on painters such as Klimt and Van Gogh. The hall is dark, the pictures move quickly and the soundtrack is powerful.
  ko: 국가 통신시설로 쓰던 벙커 안을 명화 영상과 음악으로 채운 전시장입니다. 2012년 민간으로 넘어온 뒤 클림트, 반 고흐 같은 화가의 작품을 선보여 왔습니다. 어두운 공간에서 영상이 빠르게 바뀌고 음악이 웅장하게 울립니다.
sources: [kto-places-2026]
phone: { number: 1522-2653, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '10:00', to: '18:20', lastEntry: '17:30' }
stepFree:
  extent: main
  note:
    en: The main way round is smooth and the hall is mostly level. The surveyors found it comfortable with a mobility aid, but take care in the dark as you enter.
    ko: 주요 동선의 바닥이 매끄럽고 전시실도 대체로 평평해 보조기기로 편하게 볼 수 있다고 조사되었습니다. 입장할 때는 어두우니 조심해야 합니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: true
  note:
    en: The coffee museum and café next door has ten steps or a 15 m ramp of about 12%, and no lift to its upper floors.
    ko: 옆 커피박물관 겸 카페는 계단 10개나 약 12% 경사로 15m로 들어가며, 위층으로 가는 승강기가 없습니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets, with 93 cm doors, are on the left after the ticket office. The toilets at the exit have two steps.
      ko: 매표소를 지나면 왼쪽에 남녀가 구분된 장애인 화장실이 있고 문 폭은 93cm입니다. 출구 쪽 화장실에는 계단이 2개 있습니다.
    sources: [survey-early]
  parking:
    value: partial
    note:
      en: Disabled permit holders and people with mobility aids have priority in the bunker's own car park; marked bays are not confirmed. A shuttle, whose access is not known, serves the second car park about 1 km away.
      ko: 장애인 등록 차량과 보조기기 이용자는 벙커 주차장에 우선 주차할 수 있지만, 전용 주차면은 확인되지 않았습니다. 약 1km 떨어진 제2주차장에서는 셔틀버스가 다니며, 휠체어 탑승 여부는 알 수 없습니다.
    sources: [survey-early]
  rampOrLift:
    value: yes
    note:
      en: Close-laid flagstones lead to the hall, whose floor is mostly level. Its door is heavy and awkward to open with a mobility aid.
      ko: 전시실까지 빈틈없는 판석 길이 이어지고 실내 바닥도 대체로 평평합니다. 전시실 문은 무거워 보조기기를 쓰면서 여닫기 어렵습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: yes
    note:
      en: Ask at the information desk, which has two manual wheelchairs.
      ko: 안내데스크에 요청하면 됩니다. 수동 휠체어가 2대 있습니다.
    sources: [survey-early]
support:
  stroller:
    note:
      en: The information desk has two pushchairs to lend.
      ko: 안내데스크에서 유아차 2대를 빌려줍니다.
    sources: [survey-early]
dependsOnSound: true
facilities:
  - kind: parking
    name: { en: Bunker car park, ko: 빛의 벙커 주차장 }
    position: [33.440218, 126.899036]
    note:
      en: Disabled permit holders and people with mobility aids have priority.
      ko: 장애인 등록 차량과 보조기기 이용자가 우선입니다.
    source: survey-early
  - kind: parking
    name: { en: Car park 2, ko: 제2주차장 }
    position: [33.443565, 126.892524]
    note:
      en: About 1 km from the bunker.
      ko: 벙커에서 약 1km 떨어져 있습니다.
    source: survey-early
  - kind: toilet
    name: { en: Bunker toilets, ko: 벙커 내부 화장실 }
    accessible: true
    position: [33.439584, 126.899288]
    source: survey-early
  - kind: info
    name: { en: Information desk, ko: 안내데스크 }
    source: survey-early
  - kind: toilet
    name: { en: Exit toilets, ko: 출구 쪽 화장실 }
    accessible: false
    note:
      en: Left of the exit, with two steps at the door.
      ko: 출구 왼쪽에 있으며 문 앞에 계단이 2개 있습니다.
    source: survey-early
