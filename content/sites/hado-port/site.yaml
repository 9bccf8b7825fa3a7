name: { en: Hado Harbour and Rabbit Island, ko: 토끼섬과 하도포구 }
type: nature
setting: outdoor
position: [33.527577, 126.882686]
address: { en: '3354 Hado-ri, Gujwa-eup, Jeju City', ko: 제주시 구좌읍 하도리 3354 }
description:
  en: Hado is a stretch of north-east coast with a small harbour, a stone fortress and an islet of wild lilies. The fortress, Byeolbangjin, was built in 1510 against Japanese ships. Offshore to the east, Rabbit Island is the crinum lily's only native ground in Korea, white with flowers from July to September.
  ko: 작은 포구와 돌로 쌓은 성, 문주란이 자라는 섬을 함께 만나는 제주 동북쪽 해안입니다. 포구 옆 별방진은 1510년에 왜선을 막으려고 쌓았습니다. 동쪽 앞바다의 토끼섬은 국내에 하나뿐인 문주란 자생지로, 7월부터 9월까지 흰 꽃이 핍니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-740-6000, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
stepFree:
  extent: part
  note:
    en: The surveyors recommend the coast from the harbour towards Rabbit Island and record no steps on the way, but give no slopes or surface. Their course does not cross to the islet or climb the fortress wall.
    ko: 추천 코스는 포구에서 토끼섬 쪽으로 해안을 따라가며, 도중에 기록된 계단은 없으나 경사와 노면은 확인되지 않았습니다. 섬으로 건너가거나 성벽에 오르지는 않습니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: The accessible toilet is beside Byeolbangjin fortress. The one at Sindongkoji, further east, has two steps.
      ko: 별방진 옆에 장애인 화장실이 있습니다. 동쪽 신동코지 불턱의 화장실에는 계단이 2개 있습니다.
    sources: [survey-2020]
  restArea:
    value: yes
    note:
      en: There is a rest spot near the fortress. The harbour pavilion may have steps, a slope or a poor surface.
      ko: 별방진 근처에 쉼터가 있습니다. 포구의 정자는 계단이나 경사가 있거나 노면이 나쁠 수 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Byeolbangjin toilet, ko: 별방진 화장실 }
    accessible: true
    position: [33.526536, 126.884979]
    source: survey-2020
  - kind: toilet
    name: { en: Sindongkoji toilet, ko: 신동코지 불턱 화장실 }
    accessible: false
    position: [33.527719, 126.891467]
    note:
      en: It has two steps.
      ko: 계단이 2개 있습니다.
    source: survey-2020
  - kind: rest
    name: { en: Rest spot by the fortress, ko: 별방진 앞 쉼터 }
    position: [33.526680, 126.884642]
    source: survey-2020
  - kind: rest
    name: { en: Harbour pavilion, ko: 하도포구 정자 }
    position: [33.527577, 126.882686]
    note:
      en: Flagged for steps, a slope or a poor surface, with no details.
      ko: 계단·경사·노면 관련 주의 표시가 있으나 자세한 내용은 없습니다.
    source: survey-2020
