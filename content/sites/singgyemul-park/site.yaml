name: { en: Singgyemul Park, ko: 싱계물공원 }
type: park
setting: outdoor
position: [33.342907, 126.174232]
address: { en: '1322-1 Sinchang-ri, Hangyeong-myeon, Jeju City', ko: 제주시 한경면 신창리 1322-1 }
description:
  en: Singgyemul is a seaside park among the wind turbines at Jeju's western end. It takes its name from a spring, whose stone-walled baths for men and women are still here. A path leads out past a tidal fish trap to a lighthouse, with the island of Chagwido in the distance at sunset.
  ko: 제주 서쪽 끝, 풍력발전기가 늘어선 바닷가에 있는 공원입니다. 이름은 이곳의 용천수에서 왔으며, 돌담으로 남탕과 여탕을 나눈 옛 목욕탕이 남아 있습니다. 원담을 지나 등대까지 길이 나 있고, 해 질 녘에는 멀리 차귀도 쪽으로 노을이 집니다.
sources: [kto-places-2026, survey-early]
phone: { number: 064-773-1939, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
stepFree:
  extent: part
  note:
    en: A concrete path takes wheelchairs past the lighthouse as far as turbine 6. The sea bridge beyond it is not step-free.
    ko: 시멘트 길을 따라 등대를 지나 6번 풍력발전기까지 휠체어로 갈 수 있습니다. 그 너머 바다 위 다리는 휠체어로 갈 수 없습니다.
  sources: [survey-early]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The path climbs at about 18% at the lighthouse. After that it is rough, and ends at a 10 cm step and 17 stairs.
    ko: 등대 앞에 약 18% 오르막이 있습니다. 그 뒤로는 노면이 고르지 않고 10cm 단차와 계단 17개에서 길이 막힙니다.
  sources: [survey-early]
features:
  toilet:
    value: partial
    conflict: true
    note:
      en: The accessible toilet is at the park entrance by the car park, about 200 m from the start of the sea path. The city lists an accessible cubicle on the women's side only.
      ko: 공원 입구 주차장 옆에 장애인 화장실이 있습니다. 바다 관람로 입구와는 약 200m 떨어져 있습니다. 제주시 자료에는 장애인용 칸이 여자 화장실에만 등록되어 있습니다.
    sources: [survey-early, survey-2020, roadview-2022, toilets-2025]
  parking:
    value: yes
    note:
      en: The park has accessible parking.
      ko: 공원에 장애인 주차구역이 마련되어 있습니다.
    sources: [roadview-2022]
  rampOrLift:
    value: partial
    note:
      en: There are no steps as far as the lighthouse, but 17 stairs stand before the sea bridge.
      ko: 등대까지는 계단이 없지만 바다 위 다리 앞에는 계단이 17개 있습니다.
    sources: [survey-early]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here, so bring your own.
      ko: 휠체어를 빌려주지 않으므로 직접 준비해야 합니다.
    sources: [roadview-2022]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Singgyemul car park, ko: 싱계물공원 주차장 }
    position: [33.342907, 126.174232]
    source: survey-2020
  - kind: parking
    name: { en: Accessible parking, ko: 장애인 주차구역 }
    accessible: true
    source: roadview-2022
  - kind: toilet
    name: { en: Entrance toilet, ko: 공원 입구 화장실 }
    accessible: true
    position: [33.342726, 126.174183]
    note:
      en: Surveyed as separate for men and women, but the city's 2025 list has an accessible cubicle in the women's only.
      ko: 조사 당시에는 남녀가 구분되어 있었으나, 제주시의 2025년 자료에는 장애인용 칸이 여자 화장실에만 등록되어 있습니다.
    source: survey-early
