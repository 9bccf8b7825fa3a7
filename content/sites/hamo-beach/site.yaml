name: { en: Hamo Beach, ko: 하모해변 }
type: beach
setting: outdoor
position: [33.210743, 126.263262]
address: { en: '276 Hamo-ri, Daejeong-eup, Seogwipo', ko: 서귀포시 대정읍 하모리 276 }
description:
  en: Hamo is a quiet shore of dark sand and basalt near Moseulpo, on Olle route 10. It is closed to bathing because the sand has washed away and left bare rock, so people come for the coastal walk. The path passes sculptures and Unjin harbour to a breakwater with views of Sanbangsan, Gapado and Marado.
  ko: 올레 10코스가 지나는 모슬포 근처의 한적한 해변으로, 검은 모래와 현무암이 어우러져 있습니다. 모래가 쓸려 나가고 암반이 드러나 해수욕장은 문을 닫았고, 지금은 산책하러 찾는 곳입니다. 조형물과 운진항을 지나 방파제에 오르면 산방산과 가파도, 마라도가 보입니다.
sources: [kto-places-2026, survey-2021]
phone: { number: 064-760-2772, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
  note:
    en: The shore is open for walks, but closed to bathing.
    ko: 해수욕장은 폐장되었으며 산책은 할 수 있습니다.
stepFree:
  extent: main
  note:
    en: A path with no stairs runs along the shore and out to the breakwater lighthouse, with low lips and several short, steep pitches.
    ko: 해변을 따라 방파제 등대까지 계단 없는 길이 이어집니다. 낮은 턱과 짧은 급경사가 여러 곳 있습니다.
  sources: [survey-2021]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: Near the beach toilet the path climbs at up to about 23% for 19 m, then dips at about 21% with a sideways tilt.
    ko: 해변 화장실 부근에 최대 약 23%의 오르막이 19m 이어지고, 이어서 옆으로 기운 약 21% 내리막이 나옵니다.
  sources: [survey-2021]
features:
  toilet:
    value: partial
    note:
      en: The beach's own toilet is not usable. The ferry terminal has accessible ones, about 520 m along the route and past its steepest part; go round the gravel and 3 cm lip outside.
      ko: 해변의 화장실은 이용할 수 없습니다. 급경사 구간을 지나 520m쯤 가면 여객선 대합실에 장애인 화장실이 있으며, 앞의 자갈길과 3cm 턱은 돌아가는 편이 좋습니다.
    sources: [survey-2021]
  parking:
    value: no
    note:
      en: The car park has 25 ordinary spaces and no accessible bay.
      ko: 일반 주차면 25면만 있고 장애인 주차구역은 없습니다.
    sources: [survey-2021]
  rampOrLift:
    value: partial
    note:
      en: The path starts with a lip of 2 to 3 cm. The lookout has two steps and is hard to use in a wheelchair.
      ko: 산책로 입구에 2~3cm 턱이 있습니다. 전망대는 계단이 2칸이라 휠체어로 이용하기 어렵습니다.
    sources: [survey-2021]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [survey-2021]
  restArea:
    value: partial
    note:
      en: A pavilion stands beside the path, but a step keeps wheelchairs out.
      ko: 길가에 정자가 있으나 단차 때문에 휠체어는 들어갈 수 없습니다.
    sources: [survey-2021]
recommended: { source: survey-2021, wheelchair: companion, visual: companion, hearing: yes, senior: yes, stroller: companion }
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Beach car park, ko: 하모해변 주차장 }
    accessible: false
    position: [33.210743, 126.263262]
    source: survey-2021
  - kind: toilet
    name: { en: Beach toilet, ko: 해변 화장실 }
    accessible: false
    position: [33.211507, 126.261039]
    note:
      en: Found locked, down a ramp of up to about 31% with a 4.5 cm lip.
      ko: 조사 당시 잠겨 있었고, 최대 약 31% 내리막과 4.5cm 턱이 있습니다.
    source: survey-2021
  - kind: toilet
    name: { en: Ferry terminal toilet, ko: 여객선 대합실 화장실 }
    accessible: true
    position: [33.210057, 126.258758]
    note:
      en: Separate for men and women, with an 88 cm automatic door.
      ko: 남녀가 구분되어 있고 폭 88cm 자동문이 있습니다.
    source: survey-2021
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    accessible: false
    position: [33.211487, 126.260824]
    source: survey-2021
