name: { en: St Kim Dae-geon Landing Memorial, ko: 성 김대건 신부 제주표착기념관 }
type: museum
setting: mixed
position: [33.32309, 126.167796]
address:
  en: 108 Yongsu 1-gil, Hangyeong-myeon, Jeju City
  ko: 제주시 한경면 용수1길 108
description:
  en: This memorial marks the shore where a storm brought Korea's first Catholic priest, Andrew Kim Dae-geon, on his way home from Shanghai. The hall tells his story and that of the Church on Jeju. Outside are a reconstruction of his boat, the Raphael, and a small church modelled on the one where he was ordained.
  ko: 우리나라 첫 사제인 김대건 안드레아 신부가 상하이에서 돌아오다 폭풍에 떠밀려 닿은 바닷가의 기념관입니다. 그의 삶과 제주 천주교의 역사를 소개합니다. 바깥에는 그가 탔던 라파엘호를 되살린 배와, 사제품을 받은 성당을 본뜬 작은 성당이 있습니다.
sources: [kto-places-2026]
phone: { number: 064-772-1252, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00' }
stepFree:
  extent: part
  note:
    en: No steps are recorded on the surveyors' recommended route past the church, the hall and the garden. Access to the upstairs exhibition and the roof is not known.
    ko: 성당과 기념관, 정원을 지나는 추천 경로에는 조사된 계단이 없습니다. 2층 전시실과 옥상의 접근성은 확인되지 않았습니다.
  sources: [survey-2020]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The ramp by the church is about 18%. Further on, the garden path has stone and gravel stretches.
    ko: 성당 옆 경사로는 약 18%입니다. 이어지는 정원 길에는 돌길과 자갈길이 있습니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: Separate men's and women's accessible toilets are inside the hall and beside the rear car park.
      ko: 기념관 안과 뒤쪽 주차장 옆에 남녀가 구분된 장애인 화장실이 있습니다.
    sources: [survey-2020]
  rampOrLift:
    value: partial
    note:
      en: A ramp by the church climbs at about 18%. Boarding the Raphael takes 11 steps.
      ko: 성당 옆에 약 18%의 오르막 경사로가 있습니다. 라파엘호에 오르려면 계단 11개를 지나야 합니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Rear car park, ko: 기념관 뒤 주차장 }
    position: [33.32309, 126.167796]
    note:
      en: Use this one; visitors may not park in front of the hall.
      ko: 기념관 앞 주차장은 외부 차량 주차 금지이므로 이곳을 이용합니다.
    source: survey-2020
  - kind: toilet
    name: { en: Car park toilets, ko: 주차장 옆 화장실 }
    accessible: true
    position: [33.323253, 126.16762]
    source: survey-2020
  - kind: toilet
    name: { en: Toilets in the hall, ko: 기념관 내부 화장실 }
    accessible: true
    position: [33.322802, 126.167704]
    source: survey-2020
