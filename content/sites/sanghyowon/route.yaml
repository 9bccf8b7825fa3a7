source: survey-early
file: 027-2.csv
start: { en: Accessible parking, ko: 장애인 주차구역 }
end: { en: Main building, ko: 본관 }
coverage:
  en: The route keeps to the arrowed main path. The side gardens, many of them gravelled and sloping, are left out.
  ko: 화살표가 그려진 주 관람로만 따라갑니다. 자갈과 경사가 많은 곁길의 정원들은 뺐습니다.
points:
  - { at: [33.305538, 126.584891], row: 4 }
  - { at: [33.305437, 126.584750], row: 5 }
  - { at: [33.305399, 126.584646] }
  - { at: [33.305634, 126.584575] }
  - { at: [33.305783, 126.584812] }
  - { at: [33.305782, 126.584927], row: 8, slope: { degrees: 5, direction: up, lengthM: 15 } }
  - { at: [33.305889, 126.584830], row: 10, surface: indoor }
  - { at: [33.306003, 126.584638], row: 13, surface: unknown }
  - { at: [33.306046, 126.584780] }
  - { at: [33.306151, 126.584895], row: 14, slope: { degrees: 4, direction: down, lengthM: 20 } }
  - { at: [33.306171, 126.585008], row: 16 }
  - { at: [33.306539, 126.585057], row: 17 }
  - { at: [33.306648, 126.584989], row: 18, slope: { degrees: 6, direction: down, lengthM: 50 } }
  - { at: [33.306851, 126.584910] }
  - { at: [33.307019, 126.585002], row: 20, slope: { reported: sloped, direction: up } }
  - { at: [33.307144, 126.585201], row: 21, obstacles: [{ kind: rough, note: { en: A drain cover can catch front wheels., ko: 배수구 덮개에 앞바퀴가 낄 수 있습니다. } }] }
  - { at: [33.307177, 126.585391] }
  - { at: [33.307103, 126.586167], row: 30, surface: gravel, slope: { degrees: 5, direction: down } }
  - { at: [33.307091, 126.586192], row: 32 }
  - { at: [33.307144, 126.586364] }
  - { at: [33.307264, 126.586380], row: 34, surface: unknown, slope: { degrees: [7, 11], direction: up, lengthM: 120 } }
  - { at: [33.307451, 126.586070] }
  # Row 40 says that the climb is unbroken from this fork to the cafeteria.
  - { at: [33.307651, 126.585608], row: 37, slope: { reported: sloped, direction: up, untilRow: 41, row: 40 } }
  - { at: [33.307955, 126.585511], row: 38, slope: { degrees: 11, direction: up } }
  - { at: [33.308326, 126.585095], row: 40, slope: { reported: sloped, direction: up } }
  - { at: [33.309267, 126.584507], row: 41, slope: { degrees: 11, direction: up, lengthM: 20 }, obstacles: [{ kind: rough, note: { en: A drain cover can catch front wheels., ko: 배수구 덮개에 앞바퀴가 낄 수 있습니다. } }] }
  - { at: [33.309316, 126.584717] }
  - { at: [33.309412, 126.584722], row: 43 }
  - { at: [33.309553, 126.584519], row: 44, obstacles: [{ kind: rough, note: { en: A drain cover can catch front wheels., ko: 배수구 덮개에 앞바퀴가 낄 수 있습니다. } }] }
  - { at: [33.309385, 126.584376], row: 45 }
  - { at: [33.309512, 126.584241] }
  - { at: [33.309485, 126.584157] }
  - { at: [33.309209, 126.584126], row: 47, slope: { degrees: 12, direction: down, lengthM: 40, endsHere: true } }
  - { at: [33.309209, 126.584251], row: 53, slope: { degrees: 6, direction: down, lengthM: 50 } }
  - { at: [33.309085, 126.584197], row: 54 }
  - { at: [33.308904, 126.584238] }
  - { at: [33.308672, 126.584142] }
  - { at: [33.308589, 126.584177], row: 55, slope: { degrees: 5, direction: down, lengthM: 50 } }
  - { at: [33.308039, 126.583782], row: 56 }
  - { at: [33.307925, 126.583764], row: 57 }
  - { at: [33.307752, 126.583922] }
  # Row 61 calls this slope a descent.
  - { at: [33.307562, 126.584204], row: 59, slope: { degrees: 3, direction: down, lengthM: 50, endsHere: true } }
  - { at: [33.307328, 126.584329], row: 61 }
  - { at: [33.307142, 126.584235] }
  - { at: [33.306853, 126.583832], row: 62 }
  - { at: [33.306651, 126.583883] }
  - { at: [33.306531, 126.584171], row: 64 }
  - { at: [33.306429, 126.584277], row: 66 }
  - { at: [33.306299, 126.584582], row: 70, slope: { degrees: 7, direction: down, lengthM: 40 } }
  - { at: [33.306183, 126.584764], row: 71 }
  - { at: [33.305909, 126.584807], row: 72 }
