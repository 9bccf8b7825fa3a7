source: survey-2021
file: 제주특별자치도_월정리진빌레밭담길_무장애여행위치정보.csv
start: { en: Kayak landing car park, ko: 투명카약 주차장 }
end: { en: Junction at the foot of the hill, ko: 내리막 끝 삼거리 }
coverage:
  en: The route runs against the arrows on the trail signs. The survey ends at a junction about 350 m from the start. The way back to the car park was not traced.
  ko: 이 경로는 밭담길 표지판의 화살표와 반대로 돕니다. 조사는 출발점에서 약 350m 떨어진 삼거리에서 끝납니다. 주차장으로 돌아가는 길은 기록되지 않았습니다.
points:
  - { at: [33.563878, 126.778958], row: 2, obstacles: [{ kind: rough, note: { en: The car park is laid with grass blocks., ko: 주차장 바닥이 잔디 블록입니다. } }, { kind: lip, heightCm: 14, avoidable: true, note: { en: On to the deck. Use the cycle lane instead., ko: 데크에 턱이 있으니 자전거 도로를 이용하세요. } }] }
  # The advice to take the road from here is from Jeju Province's written report.
  - { at: [33.563027, 126.779532], row: 6, obstacles: [{ kind: lip, heightCm: 3 }, { kind: traffic, note: { en: 'By the cycle lane there is no pedestrian crossing. The other way, over the crossing, is only 70 cm wide.', ko: 자전거 도로로 오면 횡단보도가 없습니다. 횡단보도를 건너오는 길은 폭이 70cm입니다. } }, { kind: traffic, row: 12, note: { en: Take the road from here. The pavement ends in an 18 cm kerb., ko: 여기서부터 차도로 가세요. 인도가 18cm 턱으로 끊깁니다. } }] }
  - { at: [33.563518, 126.778621], row: 11, obstacles: [{ kind: rough, note: { en: Speed hump., ko: 과속방지턱이 있습니다. } }] }
  - { at: [33.563508, 126.778512], row: 12, obstacles: [{ kind: lip, heightCm: 18, avoidable: true, note: { en: The pavement has no dropped kerb., ko: 인도에 경사로가 없습니다. } }] }
  - { at: [33.562751, 126.777934], row: 13 }
  - { at: [33.56226, 126.778052], row: 14 }
  # The asphalt is from the report.
  - { at: [33.561921, 126.778655], row: 15, surface: asphalt }
  - { at: [33.561231, 126.779871], row: 16 }
  # The row says that asphalt starts here, but the report and row 18 have asphalt ending and concrete starting.
  - { at: [33.560824, 126.780659], row: 17, surface: concrete, obstacles: [{ kind: narrow, note: { en: The road narrows to a concrete lane of unrecorded width., ko: 도로가 시멘트 길로 좁아지며 폭은 기록되지 않았습니다. } }, { kind: rough, note: { en: A rut 17 cm wide., ko: 폭 17cm로 길이 파여 있습니다. } }] }
  - { at: [33.560411, 126.781613], row: 18, obstacles: [{ kind: rough, note: { en: 'A round hollow, and breaks 17 to 20 cm wide.', ko: 둥글게 파인 곳과 폭 17~20cm로 깨진 곳이 있습니다. } }] }
  - { at: [33.559239, 126.784693], row: 19 }
  - { at: [33.558753, 126.785447], row: 20 }
  - { at: [33.558499, 126.784457], row: 21 }
  - { at: [33.558631, 126.78148], row: 22 }
  - { at: [33.55849, 126.780718], row: 23, slope: { degrees: [5, 7], direction: up, untilRow: 24 }, obstacles: [{ kind: rough, note: { en: The surface is pitted., ko: 바닥이 파여 있습니다. } }] }
  - { at: [33.558162, 126.779973], row: 24 }
  - { at: [33.557974, 126.779673], row: 25, slope: { degrees: [7, 8], direction: up, untilRow: 26 } }
  - { at: [33.557814, 126.779356], row: 26 }
  - { at: [33.55777, 126.778917], row: 27 }
  - { at: [33.558282, 126.776897], row: 28, surface: asphalt, obstacles: [{ kind: rough, note: { en: A storm drain lies between the concrete and the asphalt., ko: 시멘트 길과 아스팔트 길 사이에 우수관이 있습니다. } }] }
  - { at: [33.559929, 126.776454], row: 30, slope: { degrees: [3, 4], direction: down } }
  - { at: [33.560296, 126.776471], row: 31, slope: { degrees: [3, 5], direction: down, untilRow: 32 } }
  - { at: [33.561436, 126.776494], row: 32 }
