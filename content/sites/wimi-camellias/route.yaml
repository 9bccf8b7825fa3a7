source: survey-2021
file: 제주특별자치도_위미동백나무군락_무장애여행위치정보.csv
start: { en: Daecheon Bridge car park, ko: 대천교 옆 주차장 }
end: { en: End of the walled lane, ko: 돌담길 끝 }
# The uneven surface and the traffic are from the survey's written report.
points:
  - { at: [33.273066, 126.673510], row: 2 }
  - { at: [33.273141, 126.673824], row: 3, surface: paved }
  - { at: [33.273419, 126.674754], row: 6, obstacles: [{ kind: rough, avoidable: true, note: { en: The middle of the lane is uneven. Keep to the edge., ko: 길 가운데가 고르지 않아 가장자리로 가는 편이 좋습니다. } }, { kind: traffic }] }
  - { at: [33.273449, 126.676198], row: 7 }
  - { at: [33.272473, 126.676267], row: 8 }
  - { at: [33.272741, 126.674619], row: 9 }
  - { at: [33.272897, 126.674496], row: 10 }
  - { at: [33.273034, 126.674415], row: 11 }
