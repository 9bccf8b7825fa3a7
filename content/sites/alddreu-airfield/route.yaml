source: survey-2020
file: 제주특별자치도_무장애여행정보_알뜨르비행장격납고밭길.csv
start: { en: Seodal Oreum car park, ko: 섯알오름 주차장 }
end: { en: Turning point among the hangars, ko: 격납고 밭길 반환점 }
coverage:
  en: The route keeps to the farm road and leaves out the gravel and earth tracks to two hangars. The memorial lies the other way, about 300 m east, with a 6 m slope of up to about 31%.
  ko: 농로만 따라가며, 격납고 두 곳으로 들어가는 자갈길과 흙길은 뺐습니다. 추모비는 반대편인 동쪽 약 300m에 있고, 최대 약 31% 경사가 6m 이어집니다.
points:
  - { at: [33.205149, 126.27738], row: 2 }
  - { at: [33.205269, 126.276822], row: 7, surface: concrete }
  - { at: [33.207645, 126.277199], row: 9 }
  - { at: [33.20967, 126.276979], row: 11 }
