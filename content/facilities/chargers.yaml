# Public chargers for power wheelchairs. The source's holiday hours are given as Sunday's.
# The English names are model-written.

- id: charger-001
  kind: charger
  name: { en: S-Jungang Hospital, ko: S-중앙병원 }
  position: [33.49232, 126.47048]
  note: { en: Outside the medical supplies shop on 2F., ko: 2층 의료기 매장 앞에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-002
  kind: charger
  name: { en: E-mart Seogwipo, ko: 이마트 서귀포점 }
  position: [33.24834, 126.50912]
  note: { en: Right of the entrance on 1F., ko: 1층 현관 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '10:00', to: '17:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-003
  kind: charger
  name: { en: E-mart Tapdong, ko: 이마트 탑동점 }
  position: [33.51798, 126.52118]
  note: { en: Beside the shop entrance on 2F., ko: 2층 매장 입구 옆에 있습니다. }
  hours:
    open:
      - { from: '10:00', to: '23:00' }
  source: chargers-2025
- id: charger-004
  kind: charger
  name: { en: Elin Hotel, ko: 엘린호텔 }
  position: [33.48932, 126.49544]
  note: { en: To the right of the main door., ko: 정문 오른쪽에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-005
  kind: charger
  name: { en: Jeju International Convention Centre, ko: 제주국제컨벤션센터 }
  position: [33.24129, 126.42444]
  note: { en: In the first-aid room on the left of 1F., ko: 1층 왼쪽 의무실 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-006
  kind: charger
  name: { en: Citrus Museum, ko: 감귤박물관 }
  position: [33.27159, 126.60743]
  note: { en: In the middle of the 1F lobby., ko: 1층 로비 가운데에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '19:00' }
    closed: { dates: ['01-01'], holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext] }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-007
  kind: charger
  name: { en: Gangjeong Health Centre, ko: 강정보건지소 }
  position: [33.2376, 126.47723]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-008
  kind: charger
  name: { en: Museum of Sex and Health, ko: 건강과성박물관 }
  position: [33.25485, 126.34658]
  note: { en: In the lounge to the right of the entrance., ko: 출입구 오른쪽 휴게실에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '20:00' }
  source: chargers-2025
- id: charger-009
  kind: charger
  name: { en: Geonip Community Centre, ko: 건입동 행정복지센터 }
  position: [33.51505, 126.5315]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-010
  kind: charger
  name: { en: Gujwa Town Office, ko: 구좌읍사무소 }
  position: [33.52214, 126.85189]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-011
  kind: charger
  name: { en: Kim Man-deok Memorial Hall, ko: 김만덕 기념관 }
  position: [33.51588, 126.53039]
  note: { en: On the right of the rear lobby., ko: 후문 로비 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { weekly: [mon], dates: ['01-01'], holidays: [seollal, chuseok, public], onHoliday: nextDay }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-012
  kind: charger
  name: { en: Namwon Town Office, ko: 남원읍사무소 }
  position: [33.2799, 126.72068]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-013
  kind: charger
  name: { en: Nabeup Village Welfare Hall, ko: 납읍리 복지회관 }
  position: [33.43829, 126.33116]
  note: { en: Left of the senior centre’s entrance., ko: 경로당 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-014
  kind: charger
  name: { en: Norimae Park, ko: 노리매 }
  position: [33.28254, 126.28734]
  note: { en: In the middle of the café on 1F., ko: 1층 카페 가운데에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-015
  kind: charger
  name: { en: Nohyeong Community Centre, ko: 노형동주민센터 }
  position: [33.48288, 126.47699]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-016
  kind: charger
  name: { en: Daejeong Town Office, ko: 대정읍사무소 }
  position: [33.22668, 126.25181]
  note: { en: 'Outdoors, left of the entrance.', ko: 건물 밖 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-017
  kind: charger
  name: { en: Dodu Community Centre, ko: 도두동주민센터 }
  position: [33.5029, 126.46809]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-018
  kind: charger
  name: { en: Let’s Run Park Jeju, ko: 렛츠런파크 제주 }
  position: [33.40984, 126.39312]
  note:
    en: In Luckyville building 1, beside the Service Academy office.
    ko: 럭키빌 1번 건물의 서비스 아카데미 옆에 있습니다.
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-019
  kind: charger
  name: { en: Lotte Mart, ko: 롯데마트 }
  position: [33.48245, 126.48184]
  note: { en: In the car park on B1., ko: 지하 1층 주차장에 있습니다. }
  hours:
    open:
      - { from: '10:00', to: '23:00' }
  source: chargers-2025
- id: charger-020
  kind: charger
  name: { en: Manjanggul Cave, ko: 만장굴 }
  position: [33.52838, 126.77162]
  note: { en: In the lounge on 1F., ko: 1층 휴게실 안에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-021
  kind: charger
  name: { en: Maze Land, ko: 메이즈랜드 }
  position: [33.48915, 126.8011]
  note: { en: Left of the Maze Museum’s entrance., ko: 미로박물관 입구 왼쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-022
  kind: charger
  name: { en: Mureung Health Post, ko: 무릉보건진료소 }
  position: [33.27437, 126.23421]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-023
  kind: charger
  name: { en: Jeju Culture and Arts Centre, ko: 제주문예회관 }
  position: [33.50444, 126.53517]
  note: { en: Right of the small theatre’s entrance., ko: 소극장 입구 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-024
  kind: charger
  name: { en: Folklore and Natural History Museum, ko: 민속자연사박물관 }
  position: [33.50563, 126.53172]
  note: { en: To the right of the ticket office., ko: 매표소 오른쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    closed: { weekly: [mon], dates: ['01-01'], holidays: [seollal, chuseok], onHoliday: nextDay }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-025
  kind: charger
  name: { en: Bonggae Community Centre, ko: 봉개동주민센터 }
  position: [33.49167, 126.59473]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-026
  kind: charger
  name: { en: Blue Hawaii Resort, ko: 블루하와이리조트 }
  position: [33.38072, 126.21839]
  note: { en: Right of the entrance on 1F., ko: 1층 현관 오른쪽에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-027
  kind: charger
  name: { en: Bijarim Forest, ko: 비자림 }
  position: [33.4911, 126.81146]
  note: { en: Outside the accessible toilet on 1F., ko: 1층 장애인 화장실 앞에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-028
  kind: charger
  name: { en: Sarabong Sports Hall, ko: 사라봉 다목적 체육관 }
  position: [33.51372, 126.54446]
  note: { en: Beside the hall’s entrance on 1F., ko: 1층 체육관 출입구 옆에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '08:30', to: '22:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-029
  kind: charger
  name: { en: Jeju Welfare Geriatric Hospital, ko: 제주복지노인전문병원 }
  position: [33.50522, 126.53826]
  note: { en: In the lobby on 3F., ko: 3층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '17:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-030
  kind: charger
  name: { en: Seogwipo Disability Welfare Centre, ko: 서귀포시 장애인종합복지관 }
  position: [33.28692, 126.58458]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-031
  kind: charger
  name: { en: Jeju Disability Welfare Centre, ko: 제주도 장애인종합복지관 }
  position: [33.45255, 126.55301]
  note: { en: In the entrance corridor on 1F., ko: 1층 출입구 쪽 복도에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-032
  kind: charger
  name: { en: Samdo 1-dong Community Centre, ko: 삼도1동 행정복지센터 }
  position: [33.50414, 126.51737]
  note: { en: To the right of the main entrance., ko: 정문 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-033
  kind: charger
  name: { en: Samyang Prehistoric Site, ko: 삼양동 선사유적지 }
  position: [33.52351, 126.588]
  note: { en: Left of the outer exhibition hall’s entrance., ko: 외부 전시관 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-034
  kind: charger
  name: { en: Seogwipo Onseong School, ko: 서귀포 온성학교 }
  position: [33.29105, 126.59302]
  note: { en: Outside the wheelchair store in the main building., ko: 본관 휠체어 보관소 앞에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-035
  kind: charger
  name: { en: Homeplus Seogwipo, ko: 서귀포 홈플러스 }
  position: [33.26049, 126.55993]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { from: '10:00', to: '23:00' }
  source: chargers-2025
- id: charger-036
  kind: charger
  name: { en: Seogwipo East Health Centre, ko: 서귀포시 동부보건소 }
  position: [33.27563, 126.70342]
  note: { en: In the fitness room on 1F., ko: 1층 체력단련장 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-037
  kind: charger
  name: { en: Seogwipo Health Centre, ko: 서귀포보건소 }
  position: [33.25348, 126.55536]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-038
  kind: charger
  name: { en: Seogwipo West Health Centre, ko: 서귀포시 서부보건소 }
  position: [33.21867, 126.25324]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-039
  kind: charger
  name: { en: Seogwipo Assistive Device Rental Centre, ko: 서귀포시 장애인보조기기대여센터 }
  position: [33.23977, 126.56456]
  note: { en: In the lobby on 3F., ko: 3층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-040
  kind: charger
  name: { en: Seogwipo Disability Hall, ko: 서귀포시 장애인회관 }
  position: [33.23977, 126.56456]
  note: { en: In the lobbies on 2F and 6F., ko: 2층과 6층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-041
  kind: charger
  name: { en: 'Seogwipo City Hall 1, annex', ko: 서귀포시청 제1청사 별관 }
  position: [33.2542, 126.56022]
  note: { en: 'At the 1F entrance of the annex, right of the main gate.', ko: 정문 오른쪽 별관의 1층 입구에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-042
  kind: charger
  name: { en: Seogwipo World Cup Stadium, ko: 서귀포월드컵경기장 }
  position: [33.24622, 126.50928]
  note: { en: In the middle of the indoor car park., ko: 실내 주차장 가운데에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-043
  kind: charger
  name: { en: Seogwipo Medical Centre, ko: 서귀포의료원 }
  position: [33.25598, 126.56295]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-044
  kind: charger
  name: { en: 'West Social Welfare Centre, Hallim', ko: 서부종합사회복지관 }
  position: [33.41688, 126.26835]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-045
  kind: charger
  name: { en: Seohong Community Centre, ko: 서홍동 행정복지센터 }
  position: [33.25608, 126.55998]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-046
  kind: charger
  name: { en: Seongsan Health Centre, ko: 성산보건지소 }
  position: [33.44656, 126.91575]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-047
  kind: charger
  name: { en: Seongsan Town Office, ko: 성산읍사무소 }
  position: [33.44264, 126.91106]
  note: { en: In the public service room on 1F., ko: 1층 민원실 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-048
  kind: charger
  name: { en: Seongeup Folk Village, ko: 성읍민속마을 }
  position: [33.38451, 126.80038]
  note: { en: In the 1F lobby of the management office., ko: 관리사무소 1층 로비에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-049
  kind: charger
  name: { en: World Automobile and Piano Museum, ko: 세계자동차&피아노 박물관 }
  position: [33.28294, 126.34901]
  note: { en: On the right of the 1F lobby., ko: 1층 로비 오른쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-050
  kind: charger
  name: { en: World Natural Heritage Centre, ko: 세계자연유산센터 }
  position: [33.45692, 126.71475]
  note: { en: At the entrance on B1., ko: 지하 1층 입구에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    closed: { nth: [{week: 1, day: tue}], holidays: [seollal, chuseok] }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-051
  kind: charger
  name: { en: Sindo Health Post, ko: 신도보건진료소 }
  position: [33.27748, 126.17426]
  note: { en: Outside the treatment room on 1F., ko: 1층 치료실 앞에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-052
  kind: charger
  name: { en: Sincheon Village Association, ko: 신천리 마을회 }
  position: [33.34418, 126.84979]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-053
  kind: charger
  name: { en: Sinpyeong Health Post, ko: 신평보건진료소 }
  position: [33.26596, 126.25936]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-054
  kind: charger
  name: { en: Shinhwa Theme Park, ko: 신화테마파크 }
  position: [33.30654, 126.30755]
  note: { en: 'At the stroller and wheelchair rental, inside the gate.', ko: 출입구 안쪽 유모차·휠체어 대여소에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-055
  kind: charger
  name: { en: Ara Community Centre, ko: 아라동주민센터 }
  position: [33.47634, 126.54527]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-056
  kind: charger
  name: { en: Ara Social Welfare Centre, ko: 아라종합사회복지관 }
  position: [33.47392, 126.54637]
  note: { en: On the left of the 1F lobby., ko: 1층 로비 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-057
  kind: charger
  name: { en: Arte Museum, ko: 아르떼뮤지엄 }
  position: [33.3967, 126.34498]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { from: '10:00', to: '20:00' }
  source: chargers-2025
- id: charger-058
  kind: charger
  name: { en: Aqua Planet Jeju, ko: 아쿠아플라넷 제주 }
  position: [33.43298, 126.9278]
  note: { en: 'In the lobby, right of the main entrance.', ko: 정문 오른쪽 로비에 있습니다. }
  hours:
    open:
      - { from: '10:00', to: '19:00' }
  source: chargers-2025
- id: charger-059
  kind: charger
  name: { en: Andeok Township Office, ko: 안덕면 행정복지센터 }
  position: [33.25758, 126.33062]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-060
  kind: charger
  name: { en: Andeok Health Centre, ko: 안덕보건지소 }
  position: [33.25059, 126.3314]
  note: { en: In the treatment room on 1F., ko: 1층 치료실 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-061
  kind: charger
  name: { en: Aewol Health Centre, ko: 애월보건지소 }
  position: [33.46417, 126.32499]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-062
  kind: charger
  name: { en: Aewol Town Office, ko: 애월읍사무소 }
  position: [33.46201, 126.32886]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-063
  kind: charger
  name: { en: Yeomiji Botanical Garden, ko: 여미지식물원 }
  position: [33.25446, 126.41448]
  note: { en: Left of the greenhouse’s main door on 1F., ko: 온실 1층 정문 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-064
  kind: charger
  name: { en: Yeongji School, ko: 영지학교 }
  position: [33.48884, 126.54274]
  note: { en: On 1F of the main building., ko: 본관 1층에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-065
  kind: charger
  name: { en: Yeongcheon Community Centre, ko: 영천동주민센터 }
  position: [33.26876, 126.58664]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-066
  kind: charger
  name: { en: Art Space IAa, ko: 예술공간 이아 }
  position: [33.51107, 126.52236]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-067
  kind: charger
  name: { en: Yecheon Nursing Home, ko: 예천노인전문요양원 }
  position: [33.50038, 126.62044]
  note: { en: In the middle of the 1F lobby., ko: 1층 로비 가운데에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-068
  kind: charger
  name: { en: Ora Community Centre, ko: 오라동주민센터 }
  position: [33.49515, 126.51159]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-069
  kind: charger
  name: { en: Ojo Village Association, ko: 오조리 마을회 }
  position: [33.46149, 126.91499]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-070
  kind: charger
  name: { en: Olympic Memorial Sports Centre, ko: 올림픽기념국민생활관 }
  position: [33.26118, 126.49951]
  note: { en: On the left of the 1F lobby., ko: 1층 로비 왼쪽에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-071
  kind: charger
  name: { en: Oedo Community Centre, ko: 외도동주민센터 }
  position: [33.4929, 126.43212]
  note: { en: In the lounge to the right of the main entrance., ko: 정문 오른쪽 휴게실에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-072
  kind: charger
  name: { en: Yongdam 1-dong Community Centre, ko: 용담1동주민센터 }
  position: [33.50911, 126.51328]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-073
  kind: charger
  name: { en: Yongdam 2-dong Community Centre, ko: 용담2동주민센터 }
  position: [33.51149, 126.51168]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-074
  kind: charger
  name: { en: Udo Township Office, ko: 우도면사무소 }
  position: [33.50647, 126.95298]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-075
  kind: charger
  name: { en: Wimi Hanaro Mart, ko: 위미농협 하나로마트 }
  position: [33.27474, 126.66106]
  note: { en: At the shop entrance on 1F., ko: 1층 매장 입구에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '07:00', to: '22:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-076
  kind: charger
  name: { en: Eunseong Social Welfare Centre, ko: 은성종합사회복지관 }
  position: [33.4859, 126.54943]
  note: { en: Right of the entrance on 1F., ko: 1층 현관 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-077
  kind: charger
  name: { en: Ido 1-dong Community Centre, ko: 이도1동주민센터 }
  position: [33.50687, 126.52672]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-078
  kind: charger
  name: { en: Ido 2-dong Community Centre, ko: 이도2동 행정복지센터 }
  position: [33.49707, 126.5353]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-079
  kind: charger
  name: { en: Iho Community Centre, ko: 이호동주민센터 }
  position: [33.49981, 126.4581]
  note: { en: In the public service room on 1F., ko: 1층 민원실 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-080
  kind: charger
  name: { en: Jagwangwon, ko: 자광원 }
  position: [33.24752, 126.44847]
  note: { en: Indoors on 1F., ko: 1층 실내에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '19:00' }
  source: chargers-2025
- id: charger-081
  kind: charger
  name: { en: Para Lawn Bowls Federation, ko: 장애인론볼연맹 }
  position: [33.40969, 126.26854]
  note: { en: Outside the office in the bowling ground., ko: 경기장 안 사무실 앞에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-082
  kind: charger
  name: { en: Jeolmul Natural Recreation Forest, ko: 절물자연휴양림 }
  position: [33.44005, 126.6252]
  note: { en: At the entrance to the right of the ticket office., ko: 매표소 오른쪽 입구에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-083
  kind: charger
  name: { en: Jeonghye Rehabilitation Centre, ko: 정혜재활원 }
  position: [33.28468, 126.58148]
  note: { en: In the treatment room on 2F., ko: 2층 치료실에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-084
  kind: charger
  name: { en: Jeju Sky Water Show, ko: 제주 스카이워터쇼 }
  position: [33.42411, 126.74305]
  note: { en: 'Inside the theatre, through the main entrance.', ko: 정문 쪽 공연장 안에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-085
  kind: charger
  name: { en: Jeju 4.3 Peace Park, ko: 제주4·3평화공원 }
  position: [33.44983, 126.61775]
  note: { en: To the right of the main entrance., ko: 정문 오른쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
  source: chargers-2025
- id: charger-086
  kind: charger
  name: { en: Jeju Welcome Centre, ko: 제주웰컴센터 }
  position: [33.48622, 126.4994]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-087
  kind: charger
  name: { en: Jeju Tourism University, ko: 제주관광대학교 }
  position: [33.44748, 126.4343]
  note: { en: To the right of Choun Hall., ko: 초운관 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-088
  kind: charger
  name: { en: Jeju International University, ko: 제주국제대학교 }
  position: [33.44277, 126.56983]
  note: { en: Left of the student union’s main door on 1F., ko: 학생회관 1층 정문 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-089
  kind: charger
  name: { en: Jeju International Peace Centre, ko: 제주국제평화센터 }
  position: [33.24439, 126.42202]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    closed: { nth: [{week: 2, day: mon}, {week: 4, day: mon}], dates: ['01-01'], holidays: [seollal, chuseok] }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-090
  kind: charger
  name: { en: Jeju Regional Rehabilitation Hospital, ko: 제주권역재활병원 }
  position: [33.25288, 126.56247]
  note: { en: Outside the wheelchair store on 1F., ko: 1층 휠체어 보관소 앞에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '08:30', to: '17:30' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-091
  kind: charger
  name: { en: Neulbom Rehabilitation Hospital, ko: 제주늘봄재활병원 }
  position: [33.51297, 126.52241]
  note: { en: Left of the entrance on 2F., ko: 2층 입구 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-092
  kind: charger
  name: { en: Jeju National University, ko: 제주대학교 }
  position: [33.45724, 126.5643]
  note: { en: In the disabled students’ support centre., ko: 장애학생지원센터 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-093
  kind: charger
  name: { en: 'Jeju National University, Sara Campus', ko: 제주대학교 사라캠퍼스 }
  position: [33.51393, 126.55221]
  note: { en: At the 1F entrance of the Graduate School of Social Education., ko: 사회교육대학원 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-094
  kind: charger
  name: { en: Jeju National University Hospital, ko: 제주대학교병원 }
  position: [33.46721, 126.5452]
  note: { en: 'In the lobby, right of the main entrance.', ko: 정문 오른쪽 로비에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-095
  kind: charger
  name: { en: Jeju Folk Village, ko: 제주민속촌 }
  position: [33.32129, 126.84309]
  note: { en: In the office to the right of the main gate., ko: 정문 오른쪽 사무실 안에 있습니다. }
  hours:
    open:
      - { from: '08:30', to: '17:00' }
  source: chargers-2025
- id: charger-096
  kind: charger
  name: { en: Jeju Venture Maru, ko: 제주벤처마루 }
  position: [33.50031, 126.53]
  note: { en: On the left of the 1F lobby., ko: 1층 로비 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-097
  kind: charger
  name: { en: Jeju Starlight World Park, ko: 제주별빛누리공원 }
  position: [33.44457, 126.54919]
  note: { en: 'In the lobby, right of the entrance.', ko: 출입구 오른쪽 로비에 있습니다. }
  hours:
    open:
      - { from: '15:00', to: '23:00' }
    closed: { weekly: [mon], dates: ['01-01'], holidays: [seollal, chuseok], onHoliday: nextDay }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-098
  kind: charger
  name: { en: Jeju Central Park, ko: 제주센트럴파크 }
  position: [33.43425, 126.67491]
  note: { en: 'Inside the main gate, at the back door of Surprise Hall.', ko: 정문 안쪽 서프라이즈관 후문에 있습니다. }
  hours:
    open:
      - { from: '08:30', to: '17:30' }
  source: chargers-2025
- id: charger-099
  kind: charger
  name: { en: Jeju Full Gospel Welfare Centre, ko: 제주순복음사회복지관 }
  position: [33.50832, 126.54604]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-100
  kind: charger
  name: { en: 'Jeju City Nonghyup, main branch', ko: 제주시 농협 본점 }
  position: [33.51202, 126.53719]
  note: { en: At the entrance on B1., ko: 지하 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-101
  kind: charger
  name: { en: Jeju City East Health Centre, ko: 제주시 동부보건소 }
  position: [33.55435, 126.75133]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-102
  kind: charger
  name: { en: Jeju City West Health Centre, ko: 제주시 서부보건소 }
  position: [33.41208, 126.26953]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-103
  kind: charger
  name: { en: Yeon-dong Community Centre, ko: 연동주민센터 }
  position: [33.48838, 126.49692]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-104
  kind: charger
  name: { en: Jeju Health Centre, ko: 제주보건소 }
  position: [33.4916, 126.52024]
  note: { en: To the right of the back door., ko: 후문 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-105
  kind: charger
  name: { en: Jeju Arts Centre, ko: 제주아트센터 }
  position: [33.47511, 126.51552]
  note: { en: Left of the information desk on 1F., ko: 1층 안내 데스크 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-106
  kind: charger
  name: { en: Jeju Youngnak Church, ko: 제주영락교회 }
  position: [33.51135, 126.54296]
  note: { en: Left of the main entrance., ko: 정문 왼쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '17:00' }
  source: chargers-2025
- id: charger-107
  kind: charger
  name: { en: Jeju Disability Night School, ko: 제주장애인야간학교 }
  position: [33.50761, 126.54521]
  note: { en: In the corridor by the school’s door on 1F., ko: 1층 학교 출입문 쪽 복도에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-108
  kind: charger
  name: { en: Jeju Disability Federation (DPI), ko: 제주장애인연맹 }
  position: [33.50921, 126.53923]
  note: { en: Right of the office on B1., ko: 지하 1층 사무실 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-109
  kind: charger
  name: { en: 'Jeju Disability Welfare Centre, north branch', ko: 제주장애인종합복지관 북부분관 }
  position: [33.55244, 126.74818]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-110
  kind: charger
  name: { en: Jeju Disability Day Centre, ko: 제주장애인주간활동센터 }
  position: [33.49611, 126.53623]
  note: { en: In the classroom on 3F., ko: 3층 교육실 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-111
  kind: charger
  name: { en: Jeju Government Complex, ko: 제주지방합동청사 }
  position: [33.49087, 126.52506]
  note: { en: At the information desk on 1F., ko: 1층 안내소에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-112
  kind: charger
  name: { en: Chusa Memorial Hall, ko: 제주추사관 }
  position: [33.2498, 126.27849]
  note: { en: At the entrance on B1., ko: 지하 1층 현관에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '19:00' }
    closed: { weekly: [mon], dates: ['01-01'], holidays: [seollal, chuseok], onHoliday: nextDay }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-113
  kind: charger
  name: { en: Jeju Rights Advocacy Agency, ko: 제주도 권익옹호기관 }
  position: [33.50115, 126.5395]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-114
  kind: charger
  name: { en: Jeju Council on Social Welfare, ko: 제주도 사회복지협의회 }
  position: [33.51817, 126.57031]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-115
  kind: charger
  name: { en: Jeju Para Sailing Federation, ko: 제주도 장애인요트연맹 }
  position: [33.50816, 126.46666]
  note: { en: Indoors on 1F., ko: 1층 실내에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-116
  kind: charger
  name: { en: Jeju Para Sports Association, ko: 제주도 장애인체육회 }
  position: [33.48651, 126.43689]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-117
  kind: charger
  name: { en: 'Physical Disability Association, Seogwipo', ko: 지체장애인협회 서귀포시지회 }
  position: [33.24428, 126.55509]
  note: { en: At the office door on 1F., ko: 1층 사무실 입구에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-118
  kind: charger
  name: { en: Jeju Provincial Council, ko: 제주도의회 }
  position: [33.49044, 126.49956]
  note: { en: Left of the entrance on 1F of the members’ building., ko: 의원회관 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-120
  kind: charger
  name: { en: Disability Activity Support Centre, ko: 지체장애인협회 장애인활동지원센터 }
  position: [33.50448, 126.53643]
  note: { en: In the office lobby on 3F., ko: 3층 사무실 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-121
  kind: charger
  name: { en: Jeju Pacific Hotel, ko: 제주퍼시픽호텔 }
  position: [33.51066, 126.51888]
  note: { en: Right of the entrance on 1F., ko: 1층 현관 오른쪽에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-122
  kind: charger
  name: { en: Jeju Hallan Orchid Exhibition Hall, ko: 제주한란전시관 }
  position: [33.29639, 126.59053]
  note: { en: In the middle of the 1F lobby., ko: 1층 로비 가운데에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '17:30' }
  source: chargers-2025
- id: charger-123
  kind: charger
  name: { en: Jeju Aerospace Museum, ko: 제주항공우주박물관 }
  position: [33.30421, 126.29966]
  note: { en: On the right of the 1F lobby., ko: 1층 로비 오른쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:30' }
    closed: { nth: [{week: 3, day: mon}] }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-124
  kind: charger
  name: { en: Jeju Anti-Japanese Memorial Hall, ko: 제주항일기념관 }
  position: [33.54103, 126.64073]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    closed: { dates: ['01-01'], holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext] }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-125
  kind: charger
  name: { en: Jeju Hondi Nurimteo, ko: 제주혼디누림터 }
  position: [33.50092, 126.52497]
  note: { en: On the left of the 1F lobby., ko: 1층 로비 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-126
  kind: charger
  name: { en: Josu 1-ri Village Office, ko: 조수1리 사무소 }
  position: [33.3373, 126.22843]
  note: { en: Left of the multipurpose room’s entrance., ko: 다목적실 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-127
  kind: charger
  name: { en: Jocheon Sports Hall, ko: 조천체육관 }
  position: [33.53954, 126.64372]
  note: { en: By the lobby at the main entrance., ko: 정문 로비 앞에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-128
  kind: charger
  name: { en: 'Physical Disability Association, Namwon', ko: 지체장애인협회 남원분회 }
  position: [33.2807, 126.72316]
  note: { en: On 1F of Namwon Multipurpose Centre., ko: 남원다목적센터 1층에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '16:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-129
  kind: charger
  name: { en: 'Physical Disability Association, Daejeong', ko: 지체장애인협회 대정분회 }
  position: [33.2233, 126.25625]
  note: { en: In the corridor on 1F., ko: 1층 복도에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '12:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-130
  kind: charger
  name: { en: 'Physical Disability Association, Andeok', ko: 지체장애인협회 안덕분회 }
  position: [33.24673, 126.3328]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-132
  kind: charger
  name: { en: 'Physical Disability Association, Pyoseon', ko: 지체장애인협회 표선분회 }
  position: [33.33091, 126.83055]
  note: { en: In the corridor on 1F., ko: 1층 복도에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-133
  kind: charger
  name: { en: Cheonjiyeon Falls, ko: 천지연폭포 }
  position: [33.24421, 126.55977]
  note: { en: 'At the wheelchair rental, left of the ticket office.', ko: 매표소 왼쪽 휠체어 대여소에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '21:00' }
  source: chargers-2025
- id: charger-134
  kind: charger
  name: { en: Seogwipo Healing Forest, ko: 서귀포 치유의 숲 }
  position: [33.29194, 126.5279]
  note: { en: In the Charong rest house on 1F., ko: 1층 차롱쉼터 안에 있습니다. }
  hours:
    open:
      - { from: '08:30', to: '17:00' }
  source: chargers-2025
- id: charger-135
  kind: charger
  name: { en: Tamna Disability Welfare Centre, ko: 탐라장애인종합복지관 }
  position: [33.50141, 126.52511]
  note: { en: At the door of the main office on 1F., ko: 1층 통합사무실 입구에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '21:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-136
  kind: charger
  name: { en: Panpo Village Office, ko: 판포리 사무소 }
  position: [33.36265, 126.20314]
  note: { en: At the entrance to the gateball court., ko: 게이트볼장 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-137
  kind: charger
  name: { en: Jeju Daerim Care Hospital, ko: 제주대림요양병원 }
  position: [33.41855, 126.26907]
  note: { en: In the lobby on B1., ko: 지하 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-138
  kind: charger
  name: { en: Pyoseon Health Centre, ko: 표선보건지소 }
  position: [33.33113, 126.83026]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-139
  kind: charger
  name: { en: Hagwi Hanaro Mart, ko: 하귀농협 하나로마트 }
  position: [33.48506, 126.41216]
  note: { en: Just inside the shop entrance on 1F., ko: 1층 매장 입구 안쪽에 있습니다. }
  hours:
    open:
      - { from: '08:00', to: '22:00' }
  source: chargers-2025
- id: charger-140
  kind: charger
  name: { en: Hado Village Office, ko: 하도리 사무소 }
  position: [33.5183, 126.88288]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-141
  kind: charger
  name: { en: Hangyeong Township Office, ko: 한경면사무소 }
  position: [33.35011, 126.18411]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-142
  kind: charger
  name: { en: Hangyeong Health Centre, ko: 한경보건지소 }
  position: [33.35276, 126.18518]
  note: { en: In the lobby on 1F., ko: 1층 로비에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-143
  kind: charger
  name: { en: Korea National Open University, ko: 한국방송통신대학교 }
  position: [33.48592, 126.47363]
  note: { en: Right of the entrance on 1F., ko: 1층 현관 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-144
  kind: charger
  name: { en: 'Disability Employment Agency, Jeju', ko: 한국장애인고용공단 제주지사 }
  position: [33.50184, 126.53226]
  note: { en: Right of the entrance on 3F of the Hanwha Life building., ko: 한화생명 빌딩 3층 출입구 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-145
  kind: charger
  name: { en: Cheju Halla University, ko: 제주한라대학교 }
  position: [33.47679, 126.47415]
  note: { en: In the disabled students’ support centre., ko: 장애학생지원센터 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-146
  kind: charger
  name: { en: Halla Library, ko: 한라도서관 }
  position: [33.47621, 126.5162]
  note: { en: Right of the entrance on 1F., ko: 1층 현관 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '22:00' }
      - { days: [sat, sun], from: '09:00', to: '20:00' }
  source: chargers-2025
- id: charger-147
  kind: charger
  name: { en: Hallim Town Office, ko: 한림읍사무소 }
  position: [33.40969, 126.26854]
  note: { en: In the public service room on 1F., ko: 1층 민원실 안에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-148
  kind: charger
  name: { en: Haenyeo Museum, ko: 해녀박물관 }
  position: [33.52361, 126.86343]
  note: { en: On the right of the main lobby., ko: 정문 로비 오른쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    closed: { weekly: [mon], dates: ['01-01'], holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext], onHoliday: nextDay }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-149
  kind: charger
  name: { en: Haeoreum Day Centre, ko: 해오름주간활동센터 }
  position: [33.33183, 126.83004]
  note: { en: At the entrance on 1F., ko: 1층 현관에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-150
  kind: charger
  name: { en: Jeju Museum of Contemporary Art, ko: 제주현대미술관 }
  position: [33.33969, 126.26569]
  note: { en: In the passage on 2F., ko: 2층 통로에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    closed: { weekly: [mon], dates: ['01-01'], holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext], onHoliday: nextDay }
    note:
      en: The venue’s closed days, from the Korea Tourism Organization, are included.
      ko: 한국관광공사 자료에 따른 시설 휴관일을 반영했습니다.
  source: chargers-2025
- id: charger-151
  kind: charger
  name: { en: Hogeun Village Association, ko: 호근동 마을회 }
  position: [33.25699, 126.52805]
  note: { en: Right of the entrance on 1F., ko: 1층 현관 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-152
  kind: charger
  name: { en: Hotel Bareve, ko: 호텔 빠레브 }
  position: [33.25238, 126.50666]
  note: { en: Left of the entrance on 1F., ko: 1층 현관 왼쪽에 있습니다. }
  hours:
    always: true
  source: chargers-2025
- id: charger-153
  kind: charger
  name: { en: Hwabuk Community Centre, ko: 화북동주민센터 }
  position: [33.52023, 126.56537]
  note: { en: To the right of the main entrance., ko: 정문 오른쪽에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
- id: charger-154
  kind: charger
  name: { en: Hyodon Community Centre, ko: 효돈동주민센터 }
  position: [33.2633, 126.61556]
  note: { en: 'At the lobby door, right of the entrance.', ko: 현관 오른쪽 로비 입구에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
  source: chargers-2025
