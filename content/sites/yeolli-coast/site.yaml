name: { en: Yeolli Coast Path, ko: 열리해안길 }
type: trail
setting: outdoor
position: [33.236658, 126.388322]
address: { en: 'Haye-dong, Seogwipo', ko: 서귀포시 하예동 }
description:
  en: A shore lane of about a kilometre leads east from Nonjitmul to Gaetkkak Bridge, on Olle trail 8. At Nonjitmul a strong spring rises so near the sea that it was no use for farming or drinking, and it now fills a bathing pool. A rest stop with a view lies a little past halfway.
  ko: 논짓물에서 동쪽 갯깍다리까지 1km가량 이어지는 올레 8코스의 해안 길입니다. 논짓물은 바다에 바짝 붙어 솟는 탓에 농사에도 식수로도 쓰지 못하던 샘으로, 지금은 물놀이터가 되었습니다. 길의 절반을 조금 지나면 전망 좋은 쉼터가 나옵니다.
sources: [visitjeju-2023, survey-2020, kto-places-2026]
stepFree:
  extent: main
  note:
    en: The surveyors recommend the whole lane, from the car park to the bridge, and record no steps on it.
    ko: 주차장에서 갯깍다리까지 전 구간이 조사단의 추천 코스이며, 기록된 계단은 없습니다.
  sources: [survey-2020]
obstacle:
  kind: surface
  avoidable: false
  note:
    en: There are mixed flagstones at Nonjitmul, then a hollow where asphalt turns to concrete. Keep to the right to miss it.
    ko: 논짓물 앞은 여러 모양의 판석 길이고, 아스팔트가 시멘트로 바뀌는 곳이 파여 있습니다. 오른쪽에 붙어 지나세요.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: In the Yerae village public toilets, beside the car park.
      ko: 주차장 옆 예래생태마을 공용 화장실에 있습니다.
    sources: [survey-2020]
  restArea:
    value: yes
    note:
      en: There is a rest stop with a view about 600 m from the car park.
      ko: 주차장에서 약 600m 지점에 전망 쉼터가 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Nonjitmul car park, ko: 논짓물 주차장 }
    position: [33.236658, 126.388322]
    source: survey-2020
  - kind: toilet
    name: { en: Yerae village public toilet, ko: 예래생태마을 공용 화장실 }
    accessible: true
    position: [33.236785, 126.388655]
    source: survey-2020
  - kind: rest
    name: { en: Viewpoint rest stop, ko: 전망 쉼터 }
    position: [33.239096, 126.394192]
    source: survey-2020
  - kind: parking
    name: { en: Roadside parking at Gaetkkak Bridge, ko: 갯깍다리 갓길 주차 공간 }
    position: [33.240813, 126.396516]
    source: survey-2020
