source: survey-early
file: 003-2.csv
start: { en: Handam-dong bus stop, ko: 한담동 버스정류장 }
end: { en: Gwakji Beach toilets, ko: 곽지해수욕장 화장실 }
points:
  - { at: [33.462312, 126.312464], row: 2, slope: { degrees: 9, row: 4 } }
  - { at: [33.462265, 126.312451], row: 5, slope: { degrees: 9 } }
  - { at: [33.462407, 126.312101], row: 7, slope: { degrees: 9 } }
  - { at: [33.462511, 126.311501] }
  - { at: [33.462496, 126.311218] }
  - { at: [33.462419, 126.311013], row: 8 }
  - { at: [33.462187, 126.31051], row: 9 }
  - { at: [33.461953, 126.310615], row: 10, slope: { reported: sloped, row: 11 } }
  - { at: [33.461823, 126.310601], row: 12, slope: { degrees: 10 } }
  - { at: [33.461431, 126.310591] }
  - { at: [33.460959, 126.310363], row: 13, slope: { reported: sloped } }
  - { at: [33.460643, 126.310409] }
  - { at: [33.460228, 126.310635] }
  - { at: [33.460005, 126.31063], row: 15, slope: { reported: sloped, row: 14 } }
  - { at: [33.459778, 126.310496] }
  - { at: [33.459694, 126.310532], row: 17, slope: { degrees: 5 } }
  - { at: [33.459321, 126.310588] }
  - { at: [33.459008, 126.310231] }
  - { at: [33.458912, 126.309888], row: 19 }
  - { at: [33.458527, 126.309554] }
  - { at: [33.458419, 126.309367] }
  # Row 20 reads 5 degrees at this same spot. The steeper reading is kept.
  - { at: [33.458397, 126.309186], row: 21, slope: { degrees: 12 } }
  - { at: [33.458314, 126.308931], row: 22, slope: { degrees: 12 } }
  - { at: [33.45828, 126.308875], row: 23, slope: { degrees: 12 } }
  - { at: [33.458225, 126.308841], row: 25, slope: { degrees: 12 } }
  - { at: [33.458116, 126.308806] }
  - { at: [33.457828, 126.308869], row: 27, obstacles: [{ kind: narrow, widthCm: 77 }] }
  - { at: [33.4576, 126.308915], row: 29, slope: { degrees: 7 } }
  - { at: [33.457411, 126.308718], row: 31, slope: { degrees: 15 } }
  - { at: [33.45731, 126.308496], row: 33, slope: { degrees: 15 } }
  - { at: [33.457242, 126.308467], row: 34, slope: { degrees: 15 } }
  - { at: [33.457225, 126.308446], row: 35, slope: { degrees: 15 } }
  - { at: [33.457174, 126.308346] }
  - { at: [33.456957, 126.308352] }
  - { at: [33.456603, 126.308633], row: 36, surface: cobble, obstacles: [{ kind: rough, note: { en: A stony stretch begins here., ko: 여기서부터 돌멩이 길입니다. } }] }
  - { at: [33.456379, 126.308619], row: 39, slope: { degrees: 9 } }
  - { at: [33.456155, 126.308541], row: 40, slope: { reported: sloped } }
  - { at: [33.455655, 126.308294] }
  - { at: [33.455575, 126.308158], row: 42, surface: concrete, slope: { degrees: 5 } }
  - { at: [33.455292, 126.308012], row: 43 }
  - { at: [33.455148, 126.307878], row: 44 }
  - { at: [33.454281, 126.307045] }
  - { at: [33.454101, 126.306675], row: 45, surface: unknown }
  - { at: [33.453991, 126.306397] }
  - { at: [33.453666, 126.306386], row: 48 }
  - { at: [33.452947, 126.306507], row: 49 }
  - { at: [33.452001, 126.306822] }
  - { at: [33.451732, 126.307052], row: 51 }
