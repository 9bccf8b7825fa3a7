source: survey-early
file: 030-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Exit sign, ko: 나가는 곳 표지판 }
coverage:
  en: Micheon Cave is reached by stairs and is left out. Where the brick path begins, follow the detour drawn here, since straight on is steep. From the exit sign, go back down the 18% entrance path.
  ko: 계단으로 내려가는 미천굴은 뺐습니다. 벽돌 길이 시작되는 곳에서 직진하면 경사가 심하므로 지도의 우회로를 따라갑니다. 나가는 곳 표지판부터는 들어온 길(약 18%)로 내려갑니다.
points:
  - { at: [33.381015, 126.842376], row: 3 }
  - { at: [33.381112, 126.842404] }
  - { at: [33.381413, 126.842121], row: 7, surface: concrete }
  - { at: [33.381457, 126.841946], row: 8 }
  - { at: [33.381596, 126.841667] }
  - { at: [33.381754, 126.841605], row: 9 }
  - { at: [33.381796, 126.841588], row: 10, slope: { degrees: 10, direction: up } }
  - { at: [33.381990, 126.841545], row: 11, surface: flagstone }
  - { at: [33.382163, 126.841506], row: 17, surface: unknown, slope: { degrees: 3 } }
  - { at: [33.382211, 126.841593] }
  - { at: [33.382109, 126.841809], row: 19 }
  - { at: [33.382194, 126.842005], row: 20 }
  - { at: [33.382317, 126.841974], row: 22, slope: { degrees: 7, direction: up } }
  - { at: [33.382323, 126.841801], row: 23, slope: { degrees: 7, direction: up } }
  - { at: [33.382372, 126.841560], row: 25, slope: { degrees: 10, direction: down } }
  - { at: [33.382489, 126.841369], row: 26 }
  - { at: [33.382622, 126.841096], row: 28 }
  - { at: [33.382410, 126.841100], row: 29 }
  - { at: [33.382106, 126.841130] }
  - { at: [33.381996, 126.840983], row: 30 }
  - { at: [33.382096, 126.840707], row: 31 }
  - { at: [33.382382, 126.840632], row: 32, surface: brick }
  - { at: [33.382429, 126.840860] }
  - { at: [33.382489, 126.840918], row: 35, slope: { degrees: 3, direction: up } }
  - { at: [33.382631, 126.840828], row: 37, slope: { degrees: 6, direction: up } }
  - { at: [33.382837, 126.840848] }
  - { at: [33.382882, 126.841057], row: 38, slope: { reported: sloped, direction: down } }
  - { at: [33.382988, 126.840969] }
  - { at: [33.383009, 126.841133] }
  - { at: [33.383160, 126.841065], row: 39, surface: unknown }
  - { at: [33.383410, 126.841149], row: 40 }
  - { at: [33.383523, 126.841139], row: 41 }
  - { at: [33.383615, 126.841333], row: 48 }
  - { at: [33.383815, 126.841615], row: 50, surface: flagstone, slope: { degrees: 10, direction: down } }
  - { at: [33.383886, 126.841800] }
  - { at: [33.383703, 126.842019], row: 52, surface: unknown }
  - { at: [33.383688, 126.842117] }
  - { at: [33.383789, 126.842322], row: 55 }
  - { at: [33.383727, 126.842494], row: 56 }
  - { at: [33.383621, 126.842728], row: 59 }
  - { at: [33.383473, 126.842976] }
  - { at: [33.383465, 126.843170], row: 61, slope: { degrees: 10, direction: down }, obstacles: [{ kind: lip, heightCm: 1 }, { kind: lip, heightCm: 6, note: { en: At the gateway of the thatched house., ko: 종갓집 초가의 대문간에 있습니다. } }] }
  - { at: [33.383476, 126.843230], row: 62 }
  - { at: [33.383634, 126.843386] }
  - { at: [33.384012, 126.843080], row: 63 }
  - { at: [33.384166, 126.842781] }
  - { at: [33.384137, 126.842287], row: 65, slope: { degrees: 3, direction: up, lengthM: 40 } }
  - { at: [33.384535, 126.841875], row: 68 }
  - { at: [33.384651, 126.841617], row: 70 }
  - { at: [33.384640, 126.841522], row: 71 }
  - { at: [33.384443, 126.841460] }
  - { at: [33.384429, 126.841235] }
  - { at: [33.384359, 126.840981], row: 74 }
  - { at: [33.384370, 126.840856] }
  - { at: [33.384196, 126.840779], row: 75 }
  - { at: [33.384059, 126.840821] }
  - { at: [33.383952, 126.840988], row: 77, slope: { degrees: 6, direction: down, lengthM: 15 } }
  - { at: [33.383974, 126.841173], row: 78 }
  - { at: [33.383818, 126.841198], row: 79 }
  - { at: [33.383660, 126.841334] }
  - { at: [33.383330, 126.841475] }
  - { at: [33.383064, 126.841390] }
  - { at: [33.382678, 126.841148], row: 80 }
  - { at: [33.382369, 126.841442] }
  - { at: [33.382076, 126.841519], row: 81 }
  - { at: [33.382000, 126.841559], row: 82 }
