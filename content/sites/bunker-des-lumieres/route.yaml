source: survey-early
file: 제주특별자치도_무장애여행정보_빛의벙커.csv
start: { en: Bunker car park, ko: 빛의 벙커 주차장 }
end: { en: Bunker entrance, ko: 빛의 벙커 입구 }
coverage:
  en: The route ends at the entrance; the exit is at the other end of the bunker. The optional café on the way back has ten steps or a 15 m ramp of about 12%.
  ko: 벙커 입구까지의 경로이며 출구는 반대쪽에 있습니다. 돌아오는 길에 카페에 들르려면 계단 10개나 약 12% 경사로 15m를 지나야 합니다.
points:
  # The close-laid flagstones are from Jeju Province's written survey report.
  - { at: [33.440218, 126.899036], row: 4, surface: flagstone }
  - { at: [33.439601, 126.898822], row: 5 }
  - { at: [33.439584, 126.899288], row: 6 }
