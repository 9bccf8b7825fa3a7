source: survey-2020
file: 제주특별자치도_무장애여행정보_자구리공원.csv
start: { en: South-west entrance, ko: 남서쪽 입구 }
end: { en: Top of the Sonammeori stairs, ko: 소남머리 계단 앞 }
coverage:
  en: This is the upper path. The loop down to the shore deck, with slopes of about 25% to 29%, and the 90 steps to the spring are left out.
  ko: 공원 위쪽 길입니다. 경사가 약 25~29%인 해안 데크 순환로와 용천수로 내려가는 계단 90개는 뺐습니다.
points:
  - { at: [33.241786, 126.566607], row: 13 }
  - { at: [33.242188, 126.567083], row: 14 }
  - { at: [33.242506, 126.567384], row: 15 }
  - { at: [33.242574, 126.567421], row: 16 }
  - { at: [33.243460, 126.568463], row: 17 }
  - { at: [33.243837, 126.569134], row: 18 }
