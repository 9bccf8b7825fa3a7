source: survey-2021
file: 제주특별자치도_이호테우해변과내도동알작지_무장애여행위치정보.csv
start: { en: Beach car park, ko: 이호테우해변 주차장 }
end: { en: Oedo harbour, ko: 외도포구 }
coverage:
  en: The route runs west from the beach, leaving out the horse lighthouses, and its line past Hyeonsa Bridge is approximate. To avoid the sandy climb, go round by road or start at Hyeonsa harbour. There is a risk of falling from the edge at Oedo harbour.
  ko: 해변에서 서쪽으로 가는 경로로, 말 등대는 포함되지 않으며 현사교 이후의 선은 대략적인 것입니다. 모래 덮인 오르막을 피하려면 도로로 우회하거나 현사포구에서 출발합니다. 외도포구에서는 추락에 주의해야 합니다.
# The risk of falling and the end of the flagstones at the bridge are from the survey's written report.
points:
  - { at: [33.497243, 126.453374], row: 2 }
  - { at: [33.497368, 126.453261], row: 6, surface: sand, slope: { degrees: [9, 10], direction: up, lengthM: 30 }, obstacles: [{ kind: rough, avoidable: true, note: { en: Sand covers the climb. Go round by the road., ko: 오르막이 모래로 덮여 있어 도로로 우회하는 편이 좋습니다. } }] }
  - { at: [33.497450, 126.453179], row: 8 }
  - { at: [33.497674, 126.453157], row: 9, surface: mat }
  - { at: [33.497244, 126.452517], row: 10, surface: flagstone, slope: { reported: sloped } }
  - { at: [33.497153, 126.449893], row: 11 }
  - { at: [33.497481, 126.449625], row: 12 }
  - { at: [33.497517, 126.449364], row: 13 }
  - { at: [33.497968, 126.449437], row: 14 }
  - { at: [33.497998, 126.448105], row: 15 }
  - { at: [33.498136, 126.447285], row: 16, surface: paved }
  - { at: [33.498296, 126.446364], row: 17 }
  - { at: [33.496876, 126.441619], row: 19 }
  - { at: [33.496559, 126.441367], row: 21 }
  - { at: [33.495843, 126.437572], row: 22 }
  - { at: [33.496188, 126.437752], row: 23, slope: { degrees: [6, 14], direction: up, lengthM: 10 } }
  - { at: [33.496254, 126.437785], row: 24 }
  - { at: [33.496468, 126.438164], row: 25 }
