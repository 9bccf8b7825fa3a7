name: { en: Songaksan, ko: 송악산 }
type: nature
tags: [headland]
setting: outdoor
position: [33.206292, 126.289942]
address: { en: '421-1 Songakgwangwang-ro, Daejeong-eup, Seogwipo', ko: 서귀포시 대정읍 송악관광로 421-1 }
description:
  en: Songaksan is a low volcano with a rare double crater, standing on sea cliffs at Jeju's south-western corner. Its coastal path looks out to Sanbangsan, the Hyeongje islets, Gapado and, on clear days, Marado. Tunnels that islanders were forced to dig for the Japanese army in 1945 still pierce the cliffs.
  ko: 송악산은 제주 서남쪽 해안 절벽에 솟은 낮은 화산으로, 보기 드문 이중 분화구를 품고 있습니다. 해안 길에서는 산방산과 형제섬, 가파도가 보이고 맑은 날에는 마라도까지 눈에 들어옵니다. 절벽에는 1945년 일본군이 도민을 강제로 동원해 판 동굴이 남아 있습니다.
sources: [kto-places-2026, visitjeju-2023]
phone: { number: 064-760-2917, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: part
  note:
    en: A step-free but steep path of concrete and asphalt leads from the car park to the viewpoint. Keep right at the fork beyond the tunnels, as the left branch has stairs.
    ko: 주차장에서 전망대까지 시멘트와 아스팔트 길이 계단 없이 이어지지만 가파릅니다. 진지동굴을 지난 갈림길에서 왼쪽은 계단이 있으니 오른쪽으로 가야 합니다.
  sources: [survey-early, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path rises and falls at up to about 18%, with a climb of some 100 m near the start. Wheelchair users will need a companion's help.
    ko: 최대 약 18%의 오르막과 내리막이 이어지고, 초입에 약 100m 길이의 오르막이 있습니다. 휠체어 이용자는 동행인의 도움이 필요합니다.
  sources: [survey-early, kto-access-2022]
features:
  toilet:
    value: partial
    conflict: true
    note:
      en: The tourism listing reports an accessible toilet, but the field survey and the road view found none. The toilet along the path has a 10 cm step.
      ko: 한국관광공사 자료에는 장애인 화장실이 있다고 나오지만, 현장 조사와 로드뷰에서는 없는 것으로 확인되었습니다. 탐방로 중간 화장실에는 10cm 턱이 있습니다.
    sources: [survey-early, roadview-2022, kto-access-2022]
  parking:
    value: yes
    note: { en: The car park has accessible parking., ko: 주차장에 장애인 전용 주차구역이 있습니다. }
    sources: [roadview-2022, visitjeju-2023]
  rampOrLift:
    value: partial
    note:
      en: The entrance has no step, but part of the approach is earth and stone. You can pass beside the first vehicle gate and staff can open the second; the full circuit has stairs.
      ko: 입구에 턱은 없지만 접근로 일부가 흙과 돌입니다. 첫 차량 차단문은 옆으로 지나가고 둘째 문은 관리인이 열어 줄 수 있으며, 산을 한 바퀴 도는 길에는 계단이 있습니다.
    sources: [kto-access-2022, survey-early, kto-places-2026]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으니 직접 준비해야 합니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Songaksan car park, ko: 송악산 주차장 }
    position: [33.206292, 126.289942]
    source: survey-early
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 전용 주차구역 }
    accessible: true
    source: roadview-2022
  - kind: toilet
    name: { en: Toilet by the farmers' market, ko: 알뜨르 농부시장 옆 화장실 }
    accessible: false
    position: [33.206779, 126.289307]
    source: survey-early
  - kind: toilet
    name: { en: Toilet on the path, ko: 탐방로 화장실 }
    accessible: false
    position: [33.198912, 126.293441]
    note:
      en: It has a poor ramp, a 10 cm step and no accessible cubicle.
      ko: 경사로가 부실하고 10cm 턱이 있으며 장애인용 칸은 없습니다.
    source: survey-early
