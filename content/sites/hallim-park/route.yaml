source: survey-early
file: 001-2.csv
start: { en: Car park, ko: 주차장 }
end: { en: Pond garden fork, ko: 연못정원 갈림길 }
coverage:
  en: The route leaves out the caves (stairs), the subtropical garden (a 7 cm sill) and the wild flower garden (steep and uneven), and stops before the steep, rough pond garden. The 13 m wheelchair link past the caves was not measured. On the way out, go round the souvenir shop, which has steps.
  ko: 계단이 있는 동굴, 7cm 문턱이 있는 아열대식물원, 가파르고 울퉁불퉁한 산야초원은 뺐고, 경사가 급하고 바닥이 거친 연못정원 앞에서 마칩니다. 동굴을 비켜 가는 휠체어 길 13m는 측정되지 않았습니다. 나갈 때는 계단이 있는 기념품점을 피해 돌아갑니다.
points:
  - { at: [33.390696, 126.238435], row: 2 }
  - { at: [33.390455, 126.238176] }
  - { at: [33.390321, 126.237903], row: 4 }
  - { at: [33.390200, 126.237939], row: 8, surface: flagstone, slope: { degrees: 10, direction: up } }
  - { at: [33.390099, 126.238005], row: 11 }
  - { at: [33.389990, 126.238149] }
  - { at: [33.390020, 126.238227], row: 13, obstacles: [{ kind: steps, avoidable: true, note: { en: Keep right at the fork. The left branch has steps., ko: 갈림길 왼쪽은 계단이므로 오른쪽으로 갑니다. } }] }
  - { at: [33.390019, 126.238338], row: 15 }
  - { at: [33.389925, 126.238342], row: 18 }
  - { at: [33.389944, 126.238426], row: 39, surface: unknown }
  - { at: [33.390000, 126.238523], row: 40 }
  - { at: [33.389969, 126.238622], row: 42, slope: { degrees: 3, direction: up } }
  - { at: [33.389493, 126.238761], row: 43 }
  - { at: [33.389043, 126.238876], row: 46 }
  - { at: [33.388598, 126.238977], row: 48 }
  - { at: [33.388131, 126.239223], row: 50 }
  - { at: [33.388114, 126.239297], row: 92 }
  - { at: [33.388187, 126.239500], row: 94, obstacles: [{ kind: steps, avoidable: true, note: { en: Keep left to pass the cave stairs., ko: 동굴 계단을 피해 왼쪽 길로 갑니다. } }] }
  # Row 94 sends wheelchairs left and row 118 is the side path to the bonsai. The surveyors went through the caves.
  - { at: [33.388241, 126.239624], row: 118 }
  - { at: [33.388176, 126.239816], row: 121 }
  - { at: [33.388086, 126.239996], row: 123 }
  - { at: [33.387920, 126.240132] }
  - { at: [33.387937, 126.240263], row: 126 }
  - { at: [33.387813, 126.240399] }
  - { at: [33.387629, 126.240450] }
  - { at: [33.387505, 126.240608] }
  - { at: [33.387374, 126.241139] }
  - { at: [33.387478, 126.241440] }
  - { at: [33.387549, 126.241240] }
  - { at: [33.387715, 126.241352], row: 128 }
  - { at: [33.387799, 126.241372] }
  - { at: [33.387999, 126.241141] }
  - { at: [33.387634, 126.240977], row: 129 }
  - { at: [33.387590, 126.240903], row: 130 }
  - { at: [33.387786, 126.240665] }
  - { at: [33.387919, 126.240371], row: 131 }
  - { at: [33.388029, 126.240288], row: 132, slope: { degrees: 5, direction: up } }
  - { at: [33.388158, 126.240306], row: 133, slope: { degrees: 11, direction: down } }
  - { at: [33.388252, 126.240526], row: 135 }
  - { at: [33.388561, 126.240471], row: 137 }
  - { at: [33.388626, 126.240366], row: 139 }
  - { at: [33.388838, 126.240285], row: 141, surface: flagstone, obstacles: [{ kind: lip, heightCm: 8 }, { kind: rough, note: { en: Uneven slabs at the folk village entrance., ko: 민속마을 입구의 돌판이 고르지 않습니다. } }] }
  - { at: [33.388919, 126.240254], row: 144 }
  - { at: [33.388844, 126.240435] }
  - { at: [33.388966, 126.240583], row: 146 }
  - { at: [33.389118, 126.240414], row: 149 }
  - { at: [33.389054, 126.240119], row: 150, obstacles: [{ kind: rough }] }
  - { at: [33.389060, 126.240018] }
  - { at: [33.389146, 126.239987], row: 152, surface: unknown }
  - { at: [33.389331, 126.239926], row: 155 }
  - { at: [33.389571, 126.239985] }
  - { at: [33.389832, 126.239848] }
  - { at: [33.389920, 126.239904], row: 157 }
  - { at: [33.389796, 126.239998] }
  - { at: [33.389784, 126.240117], row: 158 }
  - { at: [33.389870, 126.240230], row: 160 }
  - { at: [33.390268, 126.240340], row: 162 }
  - { at: [33.390303, 126.239973], row: 164 }
  - { at: [33.390581, 126.240032], row: 166 }
