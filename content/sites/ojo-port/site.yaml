name: { en: Ojo Port Village Walk, ko: 오조포구 마을길 }
type: trail
setting: outdoor
position: [33.460953, 126.915225]
address: { en: '33 Ojo-ro, Seongsan-eup, Seogwipo', ko: 서귀포시 성산읍 오조로 33 }
description:
  en: Ojo is a quiet harbour village on Olle trail 2, looking across the water to Seongsan Ilchulbong. Its name says that the sun rising over that peak shines here first. A lane leads from the village past a pavilion to the foot of wooded Siksanbong.
  ko: 바다 건너 성산일출봉을 마주하는 올레 2코스의 조용한 포구 마을입니다. 오조라는 이름에는 일출봉에 뜬 해가 맨 먼저 비추는 곳이라는 뜻이 담겼습니다. 마을에서 정자를 지나 숲이 우거진 식산봉 앞까지 길이 이어집니다.
sources: [kto-places-2026, survey-2020]
phone: { number: 064-782-3182, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: part
  note:
    en: No steps are recorded on the 650 m lane from the village to the stone bridge by Siksanbong, though its two cafes have them. It starts on gravel, with an unmeasured climb.
    ko: 마을에서 식산봉 앞 돌다리까지 약 650m에는 길가 카페 두 곳 말고는 기록된 계단이 없습니다. 출발점은 자갈 바닥이고, 경사도를 알 수 없는 오르막이 있습니다.
  sources: [survey-2020]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: The rest of the loop has eight steps at Siksanbong and more at both ends of the wooden walkway. Turn back at the stone bridge.
    ko: 나머지 순환 구간에는 식산봉 앞 계단 8개와 나무 데크 양 끝의 계단이 있습니다. 돌다리 앞에서 돌아오세요.
  sources: [survey-2020]
features:
  toilet:
    value: partial
    note:
      en: The boat-shaped toilet by the Jokjimul spring is recorded both as accessible and as an ordinary toilet. Its entrance has a 2 cm lip.
      ko: 족지물 옆 배 모양 화장실은 장애인 화장실과 일반 화장실로 엇갈리게 기록되어 있습니다. 입구에 2cm 턱이 있습니다.
    sources: [survey-2020]
  restArea:
    value: yes
    note:
      en: A pavilion facing Siksanbong stands about 150 m from the start.
      ko: 출발점에서 약 150m 지점에 식산봉이 보이는 정자가 있습니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Boat-shaped toilet, ko: 배 모양 화장실 }
    position: [33.462821, 126.915064]
    note: { en: There is a 2 cm lip at the entrance., ko: 입구에 2cm 턱이 있습니다. }
    source: survey-2020
  - kind: rest
    name: { en: Pavilion facing Siksanbong, ko: 식산봉 전망 정자 }
    position: [33.461696, 126.916466]
    source: survey-2020
