source: survey-2020
file: 제주특별자치도_무장애여행정보_오조포구마을길.csv
start: { en: Ojo-ri seniors' hall, ko: 오조리 경로당 공터 }
end: { en: Stone bridge by Siksanbong, ko: 식산봉 앞 돌다리 }
coverage:
  en: The surveyed loop goes on round Siksanbong, but it has eight steps there and more at both ends of the wooden walkway, so this route turns back before the stone bridge.
  ko: 조사된 순환 코스는 식산봉으로 이어지지만, 계단 8개가 있고 나무 데크 양 끝에도 계단이 있어 돌다리 앞에서 돌아옵니다.
points:
  - { at: [33.460953, 126.915225], row: 2, surface: gravel, obstacles: [{ kind: rough, note: { en: The open ground at the start is gravel., ko: 출발하는 공터가 자갈 바닥입니다. } }] }
  - { at: [33.461184, 126.91533], row: 3, surface: unknown }
  - { at: [33.461197, 126.915414], row: 4, slope: { reported: sloped, direction: up } }
  - { at: [33.46124, 126.915578], row: 5, slope: { reported: sloped, direction: up } }
  - { at: [33.461696, 126.916466], row: 6 }
  # Rows 7 and 9 are cafes, so their steps are taken to be at the doors and not on the lane.
  - { at: [33.461756, 126.916966], row: 7 }
  - { at: [33.462127, 126.917714], row: 8, obstacles: [{ kind: rough, note: { en: A shoe-disinfecting post stood here when surveyed., ko: 조사 당시 이곳에 발 소독 초소가 있었습니다. } }] }
  - { at: [33.463428, 126.920597], row: 9 }
  - { at: [33.463971, 126.920875], row: 10 }
