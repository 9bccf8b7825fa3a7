source: survey-2020
file: 제주특별자치도_무장애여행정보_보목포로(볼레낭개길).csv
start: { en: Bomok Port, ko: 보목포구 }
end: { en: Hahyo village marker, ko: 하효마을 표지석 쉼터 }
coverage:
  en: The survey covers about 900 m at the Bomok end of the 2.3 km section. The rest, to Soesokkak, was not surveyed.
  ko: 2.3km 구간 중 보목포구 쪽 약 900m만 조사되었습니다. 쇠소깍까지의 나머지 길은 조사되지 않았습니다.
points:
  - { at: [33.239122, 126.607282], row: 2 }
  - { at: [33.239551, 126.608048], row: 3 }
  - { at: [33.240428, 126.609503], row: 4 }
  - { at: [33.241054, 126.611696], row: 5, slope: { reported: sloped, direction: down, untilRow: 6 }, obstacles: [{ kind: traffic, note: { en: 'No pavement, so you share the road with cars.', ko: 인도가 없어 차도로 지나야 합니다. } }] }
  - { at: [33.241114, 126.612161], row: 6, obstacles: [{ kind: traffic, note: { en: 'No pavement, so you share the road with cars.', ko: 인도가 없어 차도로 지나야 합니다. } }] }
  - { at: [33.241178, 126.612949], row: 7, slope: { reported: sloped, direction: up, untilRow: 8 }, obstacles: [{ kind: traffic, note: { en: 'No pavement, so you share the road with cars.', ko: 인도가 없어 차도로 지나야 합니다. } }] }
  - { at: [33.2411, 126.613118], row: 8, obstacles: [{ kind: traffic, note: { en: 'No pavement, so you share the road with cars.', ko: 인도가 없어 차도로 지나야 합니다. } }] }
  - { at: [33.241193, 126.614006], row: 9 }
  - { at: [33.241893, 126.616209], row: 10 }
  - { at: [33.242086, 126.616348], row: 11 }
