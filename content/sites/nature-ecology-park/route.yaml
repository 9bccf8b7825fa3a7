source: survey-early
file: 제주특별자치도_무장애여행정보_제주자연생태공원.csv
start: { en: Car park, ko: 주차장 }
end: { en: Buckwheat field, ko: 메밀밭 입구 }
coverage:
  en: The surveyors advise turning back at the buckwheat field. The rest of the loop, with an 18% descent, bumpy matting and the narrow butterfly house, is left out.
  ko: 조사에서는 메밀밭에서 되돌아 나오기를 권합니다. 약 18%의 내리막과 울퉁불퉁한 야자 매트, 비좁은 나비관이 있는 나머지 구간은 뺐습니다.
points:
  # Rows count as in a spreadsheet: row 5 has a line break inside a cell.
  - { at: [33.440364, 126.823676], row: 2 }
  # Jeju Province's written report gives this slope, every obstacle below, and the matting at row 6.
  - { at: [33.440162, 126.823619], row: 3, surface: concrete, slope: { degrees: [3, 4], untilRow: 4 } }
  - { at: [33.439729, 126.823609], row: 4, obstacles: [{ kind: rough, note: { en: Some paving at the gate is broken., ko: 출입문 주변 바닥이 일부 깨져 있습니다. } }] }
  - { at: [33.439686, 126.823777], row: 5, surface: flagstone, obstacles: [{ kind: rough, note: { en: Broken slabs by the glasshouse can trap wheels., ko: 온실 앞의 깨진 판석에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.439515, 126.823852], row: 6, surface: mat, obstacles: [{ kind: rough, note: { en: The ground by the birds of prey is partly grass., ko: 맹금류 관찰장 앞은 일부가 잔디입니다. } }] }
  - { at: [33.439407, 126.823939], row: 7, surface: unknown }
  - { at: [33.438979, 126.823995], row: 8 }
  - { at: [33.438461, 126.823768], row: 9, slope: { degrees: 10 } }
  # The report says that the 9 degree climb to the viewpoint starts at a grating, taken to be this row's mesh.
  - { at: [33.438445, 126.823610], row: 10, slope: { degrees: 9, direction: up, untilRow: 13, row: 11 }, obstacles: [{ kind: rough, note: { en: 'Unpaved ground, and a steel grating that can trap wheels.', ko: 비포장 구간이며 철제 배수 덮개에 바퀴가 빠질 수 있습니다. } }] }
  - { at: [33.438478, 126.823198], row: 11 }
  - { at: [33.438565, 126.822664], row: 12 }
  # The report says that the slope goes on as far as the buckwheat field.
  - { at: [33.438771, 126.822748], row: 13, slope: { reported: sloped, untilRow: 14 } }
  - { at: [33.438645, 126.822290], row: 14, obstacles: [{ kind: rough, note: { en: The concrete by the field is broken in places., ko: 메밀밭 앞 시멘트 길에 깨진 곳이 있습니다. } }] }
