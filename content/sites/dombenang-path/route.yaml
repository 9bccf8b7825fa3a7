source: survey-2021
file: 제주특별자치도_돔베낭길(올레7코스)_무장애여행위치정보.csv
start: { en: Dombenanggol car park, ko: 돔베낭골 주차장 }
end: { en: End of the flagstones, ko: 판석길 끝 }
coverage:
  en: The route stops where the wheelchair stretch ends. Beyond it are coir matting, slopes of up to about 31% and three steps.
  ko: 휠체어 구간이 끝나는 곳까지만 안내합니다. 그 뒤로는 야자 매트 길과 최대 약 31% 경사, 계단 3개가 이어집니다.
points:
  - { at: [33.240096, 126.531742], row: 2 }
  - { at: [33.239804, 126.532127], row: 4, surface: earth }
  - { at: [33.23974, 126.532168], row: 5, surface: flagstone, slope: { degrees: 10, lengthM: 2 } }
  - { at: [33.239555, 126.532514], row: 6 }
  - { at: [33.239661, 126.533495], row: 7, slope: { degrees: [4, 8], direction: up, untilRow: 8 } }
  - { at: [33.239766, 126.533687], row: 8, slope: { reported: sloped } }
  - { at: [33.240052, 126.53473], row: 9, slope: { degrees: 8, untilRow: 10 } }
  - { at: [33.240238, 126.534812], row: 10 }
  - { at: [33.240397, 126.535034], row: 11, slope: { degrees: [4, 7], untilRow: 12 } }
  - { at: [33.240482, 126.535174], row: 12 }
  - { at: [33.240911, 126.535856], row: 13, slope: { degrees: 6, direction: down } }
  - { at: [33.240942, 126.535881], row: 14 }
