# Public toilets with an accessible toilet bowl. The source covers Jeju City, the island's northern half, and no more.
# An id carries the source's own number. Toilets that share a place and hours are one entry, and those that the source
# puts in the wrong place are left out, as are those on the Chuja Islands. Where a field survey disagrees that a toilet
# is accessible, `accessible` is left out and the note gives both. The English names are model-written.

- id: toilet-0001
  kind: toilet
  name: { en: Seolmundae Women’s Culture Centre, ko: 설문대여성문화센터 }
  accessible: true
  position: [33.48451, 126.50051]
  note: { en: 'Listed as 09:00–18:00, with no days given.', ko: 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0002
  kind: toilet
  name: { en: Jeju Port International Terminal, ko: 제주항 국제여객터미널 }
  accessible: true
  position: [33.5262, 126.5437]
  note:
    en: By the ticket office and waiting room on 1F, in departures on 2F and in cruise arrivals.
    ko: 1층 매표소와 대합실, 2층 출국 대기장, 크루즈 입국장에 있습니다.
  hours:
    open:
      - { from: '04:30', to: '21:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0007
  kind: toilet
  name: { en: 'Jeju Port International Terminal, ship supplies shop', ko: 제주항 국제여객터미널 선용품점 }
  accessible: true
  position: [33.5262, 126.5437]
  note: { en: Outside the building., ko: 건물 밖에 있습니다. }
  hours:
    open:
      - { from: '04:30', to: '21:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0008
  kind: toilet
  name: { en: 'Jeju Port International Terminal, outdoor kiosk', ko: 제주항 국제여객터미널 야외 매점 }
  accessible: true
  position: [33.5262, 126.5437]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0009
  kind: toilet
  name: { en: Jeju Port Coastal Ferry Terminal, ko: 제주항 연안여객터미널 }
  accessible: true
  position: [33.5196, 126.5351]
  note: { en: By the ticket office on 1F and the restaurant on 2F., ko: 1층 매표소와 2층 식당 쪽에 있습니다. }
  hours:
    open:
      - { from: '04:30', to: '21:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0016
  kind: toilet
  name: { en: 'Jeju Port, Pier 5 warehouse', ko: 제주항 5부두 임항창고 }
  accessible: true
  position: [33.5236, 126.541]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0017
  kind: toilet
  name: { en: Halla Eco Forest car park, ko: 한라생태숲 주차장 }
  accessible: true
  position: [33.43031, 126.59675]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0018
  kind: toilet
  name: { en: 'Halla Eco Forest, children’s forest', ko: 한라생태숲 유아숲체험원 }
  accessible: true
  position: [33.43031, 126.59675]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0020
  kind: toilet
  name: { en: 'Jeju Provincial Office, Building 1', ko: 제주도청 제1청사 }
  accessible: true
  position: [33.4889, 126.49809]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0021
  kind: toilet
  name: { en: 'Jeju Provincial Office, Building 2', ko: 제주도청 제2청사 }
  accessible: true
  position: [33.48892, 126.50053]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0022
  kind: toilet
  name: { en: Haenyeo Museum square, ko: 해녀박물관 야외광장 }
  accessible: true
  position: [33.52241, 126.86334]
  note:
    en: An accessible toilet is listed in the men’s only. Listed as 09:00–18:00, with no days given.
    ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0024
  kind: toilet
  name: { en: 'Haenyeo Museum, main building', ko: 해녀박물관 본관 }
  accessible: true
  position: [33.52241, 126.86334]
  note:
    en: On 1F. Listed as 09:00–18:00, with no days given.
    ko: 1층에 있습니다. 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0026
  kind: toilet
  name: { en: 'Haenyeo Museum, new wing', ko: 해녀박물관 신관 }
  accessible: true
  position: [33.52241, 126.86334]
  note:
    en: An accessible toilet is listed in the men’s only. On 1F. Listed as 09:00–18:00, with no days given.
    ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. 1층에 있습니다. 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0031
  kind: toilet
  name: { en: Yangji Memorial Park crematorium, ko: 양지공원 화장동 }
  accessible: true
  position: [33.4405, 126.5789]
  hours:
    open:
      - { from: '07:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0033
  kind: toilet
  name: { en: 'Yangji Memorial Park, halls 2 and 3', ko: 양지공원 제2·3추모의집 }
  accessible: true
  position: [33.4405, 126.5789]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0035
  kind: toilet
  name: { en: Eorimok car park, ko: 어리목 주차장 }
  accessible: true
  position: [33.39207, 126.49432]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0036
  kind: toilet
  name: { en: Eorimok women’s toilet, ko: 어리목 여성전용 화장실 }
  accessible: true
  position: [33.39062, 126.4924]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0039
  kind: toilet
  name: { en: Eorimok Visitor Centre, ko: 어리목 탐방안내소 }
  accessible: true
  position: [33.393, 126.49531]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0040
  kind: toilet
  name: { en: Seongpanak car park, ko: 성판악 주차장 }
  accessible: true
  position: [33.38457, 126.62036]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0041
  kind: toilet
  name: { en: Seongpanak Visitor Centre, ko: 성판악 탐방안내소 }
  accessible: true
  position: [33.38502, 126.61944]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0043
  kind: toilet
  name: { en: Gwaneumsa campsite, ko: 관음사 야영장 }
  accessible: true
  position: [33.42185, 126.55089]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0046
  kind: toilet
  name: { en: 'Mountain Museum, Gwaneumsa', ko: 관음사 산악박물관 }
  accessible: true
  position: [33.42208, 126.54881]
  hours:
    always: true
    note:
      en: Listed as always open, but the building may keep shorter hours.
      ko: 상시 개방으로 등록되어 있으나 건물 운영 시간은 더 짧을 수 있습니다.
  source: toilets-2025
- id: toilet-0049
  kind: toilet
  name: { en: Jeju Museum of Contemporary Art grounds, ko: 제주현대미술관 야외 }
  position: [33.33857, 126.266]
  note:
    en: The city lists it as accessible, but a 2020 field survey found a 7 cm lip at the entrance and the accessible cubicle out of order.
    ko: 제주시 자료에는 장애인 화장실로 되어 있으나, 2020년 현장 조사에서는 입구에 7cm 턱이 있고 장애인용 칸이 고장 나 있었습니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0050
  kind: toilet
  name: { en: Kim Tschang-yeul Art Museum grounds, ko: 김창열미술관 야외 }
  accessible: true
  position: [33.33879, 126.2696]
  note: { en: 'Listed as 09:00–18:00, with no days given.', ko: 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0057
  kind: toilet
  name: { en: Western Agricultural Technology Centre, ko: 서부농업기술센터 }
  accessible: true
  position: [33.35388, 126.24885]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0061
  kind: toilet
  name: { en: Water and Sewerage Headquarters, ko: 상하수도본부 }
  accessible: true
  position: [33.50013, 126.64958]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0062
  kind: toilet
  name: { en: Jeju Fire Station, ko: 제주소방서 }
  accessible: true
  position: [33.49092, 126.53654]
  note: { en: On 1F., ko: 1층에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0063
  kind: toilet
  name: { en: Institute of Health and Environment, ko: 보건환경연구원 }
  accessible: true
  position: [33.47992, 126.49514]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0064
  kind: toilet
  name: { en: Employment and Welfare Plus Centre, ko: 고용복지플러스센터 }
  accessible: true
  position: [33.50441, 126.52712]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0065
  kind: toilet
  name: { en: Halla Library, ko: 한라도서관 }
  accessible: true
  position: [33.47628, 126.51592]
  note: { en: 'Listed as 09:00–18:00, with no days given.', ko: 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0077
  kind: toilet
  name: { en: Ido 2-dong Community Centre car park, ko: 이도2동 주민센터 앞 주차장 }
  accessible: true
  position: [33.4968, 126.53493]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0079
  kind: toilet
  name: { en: Nohyeong car park 2, ko: 노형 제2공영주차장 }
  accessible: true
  position: [33.4873, 126.47984]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0081
  kind: toilet
  name: { en: Chamber of Commerce east car park, ko: 제주상공회의소 동쪽 공영주차장 }
  accessible: true
  position: [33.49043, 126.5201]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0082
  kind: toilet
  name: { en: Hallim Sangdu Street car park, ko: 한림 상두거리 공영주차장 }
  accessible: true
  position: [33.41247, 126.2653]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0083
  kind: toilet
  name: { en: Oedo car park 1, ko: 외도동 제1공영주차장 }
  accessible: true
  position: [33.48674, 126.43175]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0084
  kind: toilet
  name: { en: Yeonhwa-ro car park, ko: 연화로 공영주차장 }
  accessible: true
  position: [33.47766, 126.48929]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0085
  kind: toilet
  name: { en: Jeongdeun-ro car park, ko: 정든로 공영주차장 }
  accessible: true
  position: [33.49759, 126.5424]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0086
  kind: toilet
  name: { en: 'Donggwang car park, Ildo', ko: 동광 공영주차장 }
  accessible: true
  position: [33.49995, 126.54538]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0087
  kind: toilet
  name: { en: Nohyeong car park 5, ko: 노형 제5공영주차장 }
  accessible: true
  position: [33.48328, 126.47682]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0088
  kind: toilet
  name: { en: Hwabuk 1-dong car park, ko: 화북일동 공영주차장 }
  accessible: true
  position: [33.51411, 126.56314]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0089
  kind: toilet
  name: { en: Nohyeong car park 3, ko: 노형 제3공영주차장 }
  accessible: true
  position: [33.4896, 126.4765]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0093
  kind: toilet
  name: { en: 'Dongmun Public Market, gate 10', ko: 동문공설시장 10번 게이트 }
  accessible: true
  position: [33.51221, 126.5282]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0094
  kind: toilet
  name: { en: Seomun Public Market, ko: 서문공설시장 }
  accessible: true
  position: [33.51137, 126.51792]
  note: { en: At the west entrance., ko: 서쪽 입구에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0095
  kind: toilet
  name: { en: 'Jeju Five-Day Market, blocks A to C', ko: 제주시 민속오일시장 A·B·C }
  accessible: true
  position: [33.49725, 126.47489]
  note:
    en: By the blacksmith, on the culture square and at car park P3. Listed as 06:00–22:00, with no days given.
    ko: 대장간 옆, 문화광장, P3 주차장에 있습니다. 등록된 시간은 06:00–22:00이며 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0098
  kind: toilet
  name: { en: 'Jeju Five-Day Market, block D', ko: 제주시 민속오일시장 D }
  accessible: true
  position: [33.49661, 126.47431]
  note: { en: To the left of the Nonghyup branch., ko: 농협 왼쪽에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0099
  kind: toilet
  name: { en: 'Jeju Five-Day Market, block E', ko: 제주시 민속오일시장 E }
  accessible: true
  position: [33.49661, 126.47431]
  note:
    en: Beside car park 8. Listed as 06:00–22:00, with no days given.
    ko: 8번 주차장 옆에 있습니다. 등록된 시간은 06:00–22:00이며 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0100
  kind: toilet
  name: { en: Chilseong-ro Shopping Street, ko: 칠성로 상점가 }
  accessible: true
  position: [33.51403, 126.52612]
  hours:
    open:
      - { from: '06:00', to: '23:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0101
  kind: toilet
  name: { en: 'Hanjitgol car park, Jungang-ro', ko: 중앙로 상점가 한짓골 주차장 }
  accessible: true
  position: [33.51065, 126.52418]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0102
  kind: toilet
  name: { en: Dongmun Fish Market, ko: 동문수산시장 }
  accessible: true
  position: [33.51159, 126.52602]
  note: { en: By the traders’ office and the car park., ko: 상인회 사무실과 주차장 쪽에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0103
  kind: toilet
  name: { en: 'Dongmun Public Market, new car park', ko: 동문공설시장 신주차장 }
  accessible: true
  position: [33.51207, 126.5286]
  note: { en: Opposite the luggage room., ko: 캐리어 보관실 맞은편에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0105
  kind: toilet
  name: { en: 'Dongmun Public Market, Youth Mall', ko: 동문공설시장 청년몰 }
  accessible: true
  position: [33.51209, 126.52824]
  note:
    en: An accessible toilet is listed in the men’s only. The larger toilet, further inside.
    ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. 안쪽의 큰 화장실입니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0106
  kind: toilet
  name: { en: Gwaneumsa Temple entrance, ko: 관음사 입구 }
  accessible: true
  position: [33.42379, 126.55839]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0108
  kind: toilet
  name: { en: 'Mysterious Road, Ara', ko: 아라 신비의 도로 }
  accessible: true
  position: [33.43581, 126.55494]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0109
  kind: toilet
  name: { en: 'Mysterious Road, Nohyeong', ko: 노형 신비의 도로 }
  accessible: true
  position: [33.44981, 126.48727]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0110
  kind: toilet
  name: { en: Saebyeol Oreum festival ground, ko: 새별오름 들불축제장 }
  accessible: true
  position: [33.36255, 126.35965]
  hours:
    open:
      - { from: '06:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0112
  kind: toilet
  name: { en: Aehyang Sports Ground, ko: 애향운동장 }
  accessible: true
  position: [33.49506, 126.5188]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0113
  kind: toilet
  name: { en: Jeju Main Stadium, ko: 제주 주경기장 }
  accessible: true
  position: [33.49506, 126.5188]
  note:
    en: On 1F, left of the main building and at outer gate 4. Listed as 09:00–18:00, with no days given.
    ko: 1층 본관 왼쪽과 외4문에 있습니다. 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0117
  kind: toilet
  name: { en: Sarabong Football Ground, ko: 사라봉 축구장 }
  accessible: true
  position: [33.5137, 126.54442]
  hours:
    open:
      - { from: '08:00', to: '22:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0118
  kind: toilet
  name: { en: Samyang Football Ground, ko: 삼양 축구장 }
  accessible: true
  position: [33.53264, 126.59818]
  hours:
    open:
      - { from: '08:00', to: '22:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0119
  kind: toilet
  name: { en: Jeju City Sports Park, ko: 제주시 생활체육공원 }
  accessible: true
  position: [33.47238, 126.63651]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { from: '08:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0121
  kind: toilet
  name: { en: Mirinae Park, ko: 미리내공원 }
  accessible: true
  position: [33.45836, 126.47909]
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0122
  kind: toilet
  name: { en: Oedo Sports Ground, ko: 외도운동장 }
  accessible: true
  position: [33.48773, 126.43626]
  hours:
    open:
      - { from: '08:00', to: '22:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0123
  kind: toilet
  name: { en: Iho Sports Ground, ko: 이호운동장 }
  accessible: true
  position: [33.48638, 126.45691]
  hours:
    open:
      - { from: '08:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0124
  kind: toilet
  name: { en: Oedo Sports Ground 2, ko: 외도2운동장 }
  accessible: true
  position: [33.48663, 126.43751]
  hours:
    open:
      - { from: '08:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0125
  kind: toilet
  name: { en: Ara Park Golf Course, ko: 아라동 파크골프장 }
  accessible: true
  position: [33.44739, 126.52496]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0127
  kind: toilet
  name: { en: Dongbaekdongsan Wetland Centre car park, ko: 동백동산 습지센터 주차장 }
  accessible: true
  position: [33.50951, 126.71528]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0128
  kind: toilet
  name: { en: Ecochon Youth Hostel car park, ko: 에코촌 유스호스텔 주차장 }
  accessible: true
  position: [33.5169, 126.70419]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0129
  kind: toilet
  name: { en: 'Sinsan Park, east side', ko: 신산공원 동쪽 }
  accessible: true
  position: [33.5053, 126.53366]
  note: { en: Near the entrance., ko: 입구 쪽에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0130
  kind: toilet
  name: { en: 'Sinsan Park, west side', ko: 신산공원 서쪽 }
  accessible: true
  position: [33.50474, 126.53215]
  note: { en: Beside the stream., ko: 하천 옆에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0131
  kind: toilet
  name: { en: Yongduam car park, ko: 용담공원 용두암 주차장 }
  accessible: true
  position: [33.51504, 126.51197]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0132
  kind: toilet
  name: { en: Yongyeon Park, ko: 용연공원 }
  accessible: true
  position: [33.51288, 126.51501]
  note: { en: By the road., ko: 도로변에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0134
  kind: toilet
  name: { en: Sarabong Park summit, ko: 사라봉공원 정상 }
  accessible: true
  position: [33.51808, 126.54558]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0137
  kind: toilet
  name: { en: Sammu Park, ko: 삼무공원 }
  accessible: true
  position: [33.49167, 126.49149]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0138
  kind: toilet
  name: { en: Yeondong Park, ko: 연동공원 }
  accessible: true
  position: [33.48235, 126.48836]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0139
  kind: toilet
  name: { en: Tapdong Park 1, ko: 탑동 제1공원 }
  accessible: true
  position: [33.51873, 126.51987]
  note: { en: Beside E-mart., ko: 이마트 옆에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0140
  kind: toilet
  name: { en: Tapdong Park 2, ko: 탑동 제2공원 }
  accessible: true
  position: [33.51815, 126.52395]
  note: { en: In front of the theatre., ko: 공연장 앞에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0141
  kind: toilet
  name: { en: Ido Neighbourhood Park, ko: 이도근린공원 }
  accessible: true
  position: [33.49725, 126.54414]
  note: { en: North of Hanmaeum Hospital., ko: 한마음병원 북쪽에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0142
  kind: toilet
  name: { en: Suun Park, ko: 수운공원 }
  accessible: true
  position: [33.47834, 126.52352]
  note: { en: Beside the Student Culture Centre., ko: 학생문화원 옆에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0143
  kind: toilet
  name: { en: Nohyeong Neighbourhood Park, ko: 노형근린공원 }
  accessible: true
  position: [33.48006, 126.48267]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0144
  kind: toilet
  name: { en: Nohyeong Neighbourhood Park 1, ko: 노형 제1근린공원 }
  accessible: true
  position: [33.48622, 126.47001]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0145
  kind: toilet
  name: { en: 'Civic Welfare Town, Bokji-ro', ko: 시민복지타운 복지로 }
  accessible: true
  position: [33.48943, 126.52602]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0146
  kind: toilet
  name: { en: Hanmaeum Park, ko: 한마음공원 }
  accessible: true
  position: [33.49554, 126.54471]
  note: { en: West of Hanmaeum Hospital., ko: 한마음병원 서쪽에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0147
  kind: toilet
  name: { en: Samhwa Neighbourhood Park 6, ko: 삼화 제6호 근린공원 }
  accessible: true
  position: [33.51303, 126.58374]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0152
  kind: toilet
  name: { en: Wondangbong Peak, ko: 원당봉 }
  accessible: true
  position: [33.52644, 126.59826]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0153
  kind: toilet
  name: { en: 'Saryeoni Forest Path car park, Bonggae', ko: 사려니숲길 봉개 주차장 }
  accessible: true
  position: [33.43411, 126.63748]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0154
  kind: toilet
  name: { en: Dodubong Park, ko: 도두봉공원 }
  accessible: true
  position: [33.50672, 126.46728]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0155
  kind: toilet
  name: { en: Ara Neighbourhood Park 2, ko: 아라2근린공원 }
  accessible: true
  position: [33.473, 126.55069]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0156
  kind: toilet
  name: { en: Cheomdan Neighbourhood Park 5, ko: 첨단5근린공원 }
  accessible: true
  position: [33.44559, 126.56874]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0161
  kind: toilet
  name: { en: Roe Deer Observation Centre 1, ko: 노루생태관찰원 1 }
  accessible: true
  position: [33.44474, 126.62631]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0162
  kind: toilet
  name: { en: Roe Deer Observation Centre 2, ko: 노루생태관찰원 2 }
  accessible: true
  position: [33.44474, 126.62631]
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0165
  kind: toilet
  name: { en: Aewol Leisure Sports Park, ko: 애월읍 레포츠공원 }
  accessible: true
  position: [33.47114, 126.34459]
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0166
  kind: toilet
  name: { en: Iho Sports Park, ko: 이호동 소규모 체육공원 }
  accessible: true
  position: [33.48968, 126.45603]
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0168
  kind: toilet
  name: { en: 'Jungang Underground Mall, Dongmun-ro', ko: 제주중앙지하상가 동문로 }
  accessible: true
  position: [33.51318, 126.52616]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0169
  kind: toilet
  name: { en: 'Jungang Underground Mall, Gwandeok-ro', ko: 제주중앙지하상가 관덕로 }
  accessible: true
  position: [33.51319, 126.52344]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0172
  kind: toilet
  name: { en: Geumneung Beach, ko: 금능해수욕장 }
  accessible: true
  position: [33.39007, 126.23592]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0174
  kind: toilet
  name: { en: Hallim Daily Market, ko: 한림매일시장 }
  accessible: true
  position: [33.41617, 126.26377]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0175
  kind: toilet
  name: { en: 'Biyangdo ferry waiting room, Hallim', ko: 한림항 비양도 대합실 }
  accessible: true
  position: [33.41924, 126.26246]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0176
  kind: toilet
  name: { en: Suwon-ri village, ko: 한림읍 수원리 }
  accessible: true
  position: [33.42544, 126.2644]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0179
  kind: toilet
  name: { en: Gwideok 1-ri east breakwater, ko: 귀덕1리 동방파제 }
  accessible: true
  position: [33.44567, 126.29408]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0182
  kind: toilet
  name: { en: Hallim Jungang Arcade, ko: 한림중앙상가 }
  accessible: true
  position: [33.41551, 126.26484]
  note: { en: On the east side of 1F and 2F., ko: 1층과 2층 동쪽에 있습니다. }
  hours:
    open:
      - { from: '09:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0186
  kind: toilet
  name: { en: Geumneung Harbour, ko: 금능리 포구 }
  accessible: true
  position: [33.38968, 126.22899]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0190
  kind: toilet
  name: { en: Ongpocheon Eoul Park, ko: 옹포천 어울공원 }
  accessible: true
  position: [33.40461, 126.25924]
  hours:
    open:
      - { from: '09:00', to: '19:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0191
  kind: toilet
  name: { en: Gonaebong trail, ko: 고내봉 산책로 }
  accessible: true
  position: [33.45798, 126.34467]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0192
  kind: toilet
  name: { en: Darak rest area, ko: 다락쉼터 }
  accessible: true
  position: [33.47015, 126.34095]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0193
  kind: toilet
  name: { en: 'Gwakji Beach, east side', ko: 곽지과물해변 동쪽 }
  accessible: true
  position: [33.4517, 126.30711]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0194
  kind: toilet
  name: { en: Gwakji Beach control room, ko: 곽지해수욕장 종합상황실 }
  accessible: true
  position: [33.45078, 126.30554]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0197
  kind: toilet
  name: { en: Nabeup Warm-Temperate Forest, ko: 납읍 난대림 }
  accessible: true
  position: [33.43531, 126.32986]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0198
  kind: toilet
  name: { en: Seonunjeongsa Temple, ko: 선운정사 }
  accessible: true
  position: [33.42935, 126.30709]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0202
  kind: toilet
  name: { en: Namttoreu rest area, ko: 남또르쉼터 }
  accessible: true
  position: [33.47705, 126.35437]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0203
  kind: toilet
  name: { en: Handam Park, ko: 한담공원 }
  accessible: true
  position: [33.45992, 126.31099]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0205
  kind: toilet
  name: { en: Jogeunnokkome Oreum car park, ko: 족은노꼬메오름 주차장 }
  accessible: true
  position: [33.39708, 126.42512]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0206
  kind: toilet
  name: { en: Gwenmul Oreum car park, ko: 궷물오름 주차장 }
  accessible: true
  position: [33.40247, 126.40821]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0208
  kind: toilet
  name: { en: Haga Lotus Pond, ko: 하가 연화못 옆 }
  accessible: true
  position: [33.4551, 126.34687]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0212
  kind: toilet
  name: { en: Haga Lotus Pond car park, ko: 하가 연화못 주차장 }
  accessible: true
  position: [33.45552, 126.34832]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0213
  kind: toilet
  name: { en: 'Saebyeol Oreum, Buriburi toilet', ko: 새별오름 부리부리화장실 }
  accessible: true
  position: [33.36299, 126.35843]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0214
  kind: toilet
  name: { en: 'Gwakji Beach, west side', ko: 곽지해수욕장 서쪽 }
  accessible: true
  position: [33.45078, 126.30554]
  note:
    en: Mapped at the beach’s address. The toilet itself is on the west side.
    ko: 지도에는 해수욕장 주소 위치로 표시됩니다. 화장실은 해변 서쪽에 있습니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0217
  kind: toilet
  name: { en: Geumseongcheon stormwater basin, ko: 금성천 우수저류지 }
  accessible: true
  position: [33.43431, 126.30297]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0221
  kind: toilet
  name: { en: Gimnyeong Beach, ko: 김녕해수욕장 }
  accessible: true
  position: [33.55702, 126.75988]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0225
  kind: toilet
  name: { en: Sehwa Harbour, ko: 세화항 }
  accessible: true
  position: [33.52776, 126.85677]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0226
  kind: toilet
  name: { en: Sehwa Beach, ko: 세화해수욕장 }
  accessible: true
  position: [33.52477, 126.86201]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0227
  kind: toilet
  name: { en: Darangswi Oreum, ko: 다랑쉬오름 }
  accessible: true
  position: [33.47502, 126.82652]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0232
  kind: toilet
  name: { en: Yongnuni Oreum car park, ko: 용눈이오름 주차장 }
  accessible: true
  position: [33.46254, 126.832]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0233
  kind: toilet
  name: { en: 'Seodong Harbour, Pyeongdae', ko: 평대 서동항 }
  accessible: true
  position: [33.53648, 126.84079]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0234
  kind: toilet
  name: { en: Pyeongdae Beach, ko: 평대해수욕장 }
  accessible: true
  position: [33.53293, 126.84076]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0241
  kind: toilet
  name: { en: Changheung-dong Beach, ko: 창흥동 해수욕장 }
  accessible: true
  position: [33.51356, 126.8988]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0243
  kind: toilet
  name: { en: 'Olle information centre, Haenyeo Museum', ko: 해녀박물관 올레길 안내소 }
  accessible: true
  position: [33.52213, 126.86273]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0245
  kind: toilet
  name: { en: Woljeong Fishing Harbour, ko: 월정 어촌정주어항 }
  accessible: true
  position: [33.55627, 126.79497]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0247
  kind: toilet
  name: { en: Woljeong Beach, ko: 월정해수욕장 }
  accessible: true
  position: [33.5551, 126.79795]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0252
  kind: toilet
  name: { en: Sinchon Fishing Harbour, ko: 신촌 어촌정주어항 }
  accessible: true
  position: [33.53778, 126.61973]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0254
  kind: toilet
  name: { en: Yeonbukjeong Pavilion, ko: 연북정 }
  accessible: true
  position: [33.54149, 126.63481]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0255
  kind: toilet
  name: { en: Hamdeok Beach campsite, ko: 함덕 서우봉해변 야영장 }
  accessible: true
  position: [33.54433, 126.67404]
  note:
    en: The city lists an accessible toilet in the women’s only. A field survey found a unisex one here, with a lip and a ramp of about 18%.
    ko: 제주시 자료에는 장애인용 변기가 여자 화장실에만 등록되어 있습니다. 현장 조사에서는 남녀 공용이었고 입구에 턱과 약 18% 경사로가 있었습니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0256
  kind: toilet
  name: { en: Hamdeok Beach office, ko: 함덕 서우봉해변 관리사무소 }
  accessible: true
  position: [33.54248, 126.67003]
  note:
    en: The city lists an accessible toilet in the women’s only. A field survey found a unisex one.
    ko: 제주시 자료에는 장애인용 변기가 여자 화장실에만 등록되어 있습니다. 현장 조사에서는 남녀 공용이었습니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0257
  kind: toilet
  name: { en: Hamdeok Beach, ko: 함덕 서우봉해변 }
  accessible: true
  position: [33.54344, 126.67004]
  note: { en: In front of the beach office and to its east., ko: 관리사무소 앞과 동쪽에 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0260
  kind: toilet
  name: { en: Hamdeok Fishing Harbour, ko: 함덕 어촌정주어항 }
  accessible: true
  position: [33.54564, 126.66168]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0261
  kind: toilet
  name: { en: Bukchon Fishing Harbour, ko: 북촌 어촌정주어항 }
  accessible: true
  position: [33.55091, 126.69351]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0262
  kind: toilet
  name: { en: Gwangot Point, ko: 관곶 }
  accessible: true
  position: [33.55325, 126.64429]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0264
  kind: toilet
  name: { en: Sinheung Beach, ko: 신흥리해수욕장 소금밭 }
  accessible: true
  position: [33.55148, 126.64854]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0265
  kind: toilet
  name: { en: 'Samdasu Forest Path, Gyorae', ko: 교래리 삼다수숲길 }
  accessible: true
  position: [33.42771, 126.67405]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0266
  kind: toilet
  name: { en: Jagunae Harbour, ko: 자구내포구 }
  accessible: true
  position: [33.30927, 126.16544]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0268
  kind: toilet
  name: { en: Suwolbong Peak, ko: 고산 수월봉 }
  accessible: true
  position: [33.2945, 126.16371]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0269
  kind: toilet
  name: { en: Nakcheon Theme Village, ko: 낙천 테마마을 }
  accessible: true
  position: [33.32796, 126.22606]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0270
  kind: toilet
  name: { en: 'Singgyemul, Sinchang', ko: 신창 싱계물 }
  accessible: true
  position: [33.34281, 126.17446]
  note:
    en: The city lists an accessible toilet in the women’s only. A field survey found one each for men and women.
    ko: 제주시 자료에는 장애인용 변기가 여자 화장실에만 등록되어 있습니다. 현장 조사에서는 남녀용이 따로 있었습니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0273
  kind: toilet
  name: { en: Jeoji Oreum, ko: 저지오름 }
  accessible: true
  position: [33.33114, 126.25429]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0280
  kind: toilet
  name: { en: Olle Route 13, ko: 올레 13코스 }
  accessible: true
  position: [33.32493, 126.19434]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0308
  kind: toilet
  name: { en: 'Haumokdong Harbour, Udo', ko: 우도 하우목동항 }
  accessible: true
  position: [33.51039, 126.9432]
  hours:
    open:
      - { from: '06:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0309
  kind: toilet
  name: { en: 'Seobinbaeksa changing rooms, Udo', ko: 우도 서빈백사 탈의장 }
  accessible: true
  position: [33.50305, 126.94332]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0311
  kind: toilet
  name: { en: 'Geommeolle, Udo', ko: 우도 검멀레 }
  accessible: true
  position: [33.49813, 126.96662]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0313
  kind: toilet
  name: { en: 'Anbiyang, Udo', ko: 우도 안비양 }
  accessible: true
  position: [33.5147, 126.96878]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0315
  kind: toilet
  name: { en: Udo ferry waiting room, ko: 우도 도항선 대합실 }
  accessible: true
  position: [33.49294, 126.95158]
  hours:
    open:
      - { from: '06:00', to: '18:00' }
    note: { en: Its listed hours name no days., ko: 자료에 개방 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0318
  kind: toilet
  name: { en: Udobong reservoir, ko: 우도봉 담수장 }
  accessible: true
  position: [33.49667, 126.96213]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0319
  kind: toilet
  name: { en: 'Hagosudong changing rooms, Udo', ko: 우도 하고수동 탈의장 }
  accessible: true
  position: [33.51386, 126.95736]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0320
  kind: toilet
  name: { en: 'Kim Jinsa birthplace, Udo', ko: 우도 김진사 생가터 }
  accessible: true
  position: [33.50237, 126.95944]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0321
  kind: toilet
  name: { en: 'Jjokjebi Hill, Udo', ko: 우도 쪽제비동산 }
  accessible: true
  position: [33.50157, 126.96879]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0322
  kind: toilet
  name: { en: 'Cheonjin Harbour, Udo', ko: 우도 천진항 }
  accessible: true
  position: [33.49186, 126.95018]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0323
  kind: toilet
  name: { en: 'Jeonheul-dong Square, Udo', ko: 우도 전흘동 광장 }
  accessible: true
  position: [33.51913, 126.95035]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0325
  kind: toilet
  name: { en: Outside Ildo 1-dong Community Centre, ko: 일도1동 주민센터 앞 }
  accessible: true
  position: [33.51504, 126.52638]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0329
  kind: toilet
  name: { en: 'Civic Welfare Town, Yeonsam-ro', ko: 시민복지타운 연삼로 }
  accessible: true
  position: [33.4917, 126.52294]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0330
  kind: toilet
  name: { en: Chilseong car park, ko: 칠성 공영주차장 }
  accessible: true
  position: [33.51651, 126.52518]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0331
  kind: toilet
  name: { en: Yongdam Sports Park, ko: 용담체육공원 }
  accessible: true
  position: [33.51834, 126.49898]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0332
  kind: toilet
  name: { en: Eoyeong Park, ko: 어영공원 }
  accessible: true
  position: [33.51732, 126.48631]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0333
  kind: toilet
  name: { en: Sanjinmul Park, ko: 산짓물공원 }
  accessible: true
  position: [33.51591, 126.52893]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0336
  kind: toilet
  name: { en: Hwabuk seaside harbour, ko: 화북 해안포구 }
  accessible: true
  position: [33.52585, 126.56397]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0337
  kind: toilet
  name: { en: Byeoldobong trail, ko: 별도봉 산책로 }
  accessible: true
  position: [33.51829, 126.55726]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0338
  kind: toilet
  name: { en: Samyang Beach, ko: 삼양해수욕장 }
  accessible: true
  position: [33.52575, 126.58691]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0339
  kind: toilet
  name: { en: 'Saetdorimul, Samyang', ko: 삼양 샛도리물 }
  accessible: true
  position: [33.52927, 126.58924]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0340
  kind: toilet
  name: { en: Samyang Harbour, ko: 삼양포구 }
  accessible: true
  position: [33.53197, 126.59146]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0342
  kind: toilet
  name: { en: Samyang 3-dong, ko: 삼양3동 }
  accessible: true
  position: [33.52743, 126.57656]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0343
  kind: toilet
  name: { en: Jeju National University bus terminus, ko: 제주대학교 버스 회차지 }
  accessible: true
  position: [33.45536, 126.56199]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0345
  kind: toilet
  name: { en: Jeju International University bus terminus, ko: 제주국제대학교 버스 회차지 }
  accessible: true
  position: [33.43901, 126.56916]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0346
  kind: toilet
  name: { en: Wolpyeong bus terminus, ko: 월평 버스 회차지 }
  accessible: true
  position: [33.47021, 126.58299]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0348
  kind: toilet
  name: { en: Bangseonmun, ko: 방선문 }
  accessible: true
  position: [33.45617, 126.51708]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0349
  kind: toilet
  name: { en: Beside Yeon-dong Community Centre, ko: 연동주민센터 옆 }
  accessible: true
  position: [33.48824, 126.49688]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0350
  kind: toilet
  name: { en: Nuwemaru Street, ko: 누웨마루거리 }
  accessible: true
  position: [33.48907, 126.49091]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0352
  kind: toilet
  name: { en: Wolsan Sports Park, ko: 월산체육공원 }
  accessible: true
  position: [33.46089, 126.47883]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0354
  kind: toilet
  name: { en: 'Yeondae, Oedo', ko: 외도 연대 }
  accessible: true
  position: [33.49462, 126.42701]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0355
  kind: toilet
  name: { en: Naedo Sports Ground, ko: 내도운동장 }
  accessible: true
  position: [33.49681, 126.44159]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0356
  kind: toilet
  name: { en: Iho Tewoo Beach control room, ko: 이호테우해변 상황실 }
  position: [33.49746, 126.45406]
  note:
    en: The city lists an accessible toilet in the women’s on 1F, but a 2021 field survey found the beach toilets unusable by wheelchair.
    ko: 제주시 자료에는 1층 여자 화장실에 장애인용 변기가 있으나, 2021년 현장 조사는 해변 화장실을 휠체어로 쓸 수 없다고 했습니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0359
  kind: toilet
  name: { en: Sinsasu Harbour, ko: 신사수항 }
  accessible: true
  position: [33.50957, 126.47759]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    always: true
  source: toilets-2025
- id: toilet-0360
  kind: toilet
  name: { en: 'Oraemul, Dodu', ko: 도두 오래물 }
  accessible: true
  position: [33.50439, 126.46713]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0361
  kind: toilet
  name: { en: 'Seommeori, Dodubong', ko: 도두봉 섬머리 }
  accessible: true
  position: [33.5061, 126.46905]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0362
  kind: toilet
  name: { en: Jeonnong-ro Cherry Blossom Street, ko: 전농로 벚꽃길 }
  accessible: true
  position: [33.50509, 126.516]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0363
  kind: toilet
  name: { en: Hyeonsa village, ko: 현사마을 }
  position: [33.49812, 126.4495]
  note:
    en: The city lists it as accessible. A 2021 field survey found a lip and a 20 cm step at a public toilet about 70 m from this point, which may be the same one.
    ko: 제주시 자료에는 장애인 화장실로 되어 있습니다. 2021년 현장 조사에서는 약 70m 떨어진 공중화장실에 문턱과 20cm 턱이 있었으며, 같은 곳일 수 있습니다.
  hours:
    always: true
  source: toilets-2025
- id: toilet-0365
  kind: toilet
  name: { en: Dongmun Night Market workroom, ko: 동문재래시장 야시장 공동작업장 }
  accessible: true
  position: [33.5103, 126.5263]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0366
  kind: toilet
  name: { en: Jeju Five-Day Market multi-storey car park, ko: 제주시 민속오일시장 주차타워 }
  accessible: true
  position: [33.4968, 126.4756]
  hours:
    always: true
  source: toilets-2025
- id: toilet-0367
  kind: toilet
  name: { en: 'Jeju City Hall, main building', ko: 제주시청 본관 }
  accessible: true
  position: [33.50021, 126.53222]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0369
  kind: toilet
  name: { en: 'Jeju City Hall, Annex 1', ko: 제주시청 1별관 }
  accessible: true
  position: [33.50021, 126.53222]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0371
  kind: toilet
  name: { en: 'Jeju City Hall, Annex 3', ko: 제주시청 3별관 }
  accessible: true
  position: [33.50038, 126.53151]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0373
  kind: toilet
  name: { en: 'Jeju City Hall, Annex 5', ko: 제주시청 5별관 }
  accessible: true
  position: [33.50003, 126.52994]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0374
  kind: toilet
  name: { en: 'Jeju City Hall, Annex 6', ko: 제주시청 6별관 }
  accessible: true
  position: [33.50029, 126.53132]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0377
  kind: toilet
  name: { en: Communication and Cooperation Centre, ko: 소통협력센터 }
  accessible: true
  position: [33.51283, 126.52393]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '21:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0378
  kind: toilet
  name: { en: Lifelong Learning Centre, ko: 평생학습관 }
  accessible: true
  position: [33.51409, 126.54711]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0380
  kind: toilet
  name: { en: Ido 1-dong Youth Centre, ko: 이도1동 청소년문화의집 }
  accessible: true
  position: [33.50184, 126.52623]
  note: { en: On 1F., ko: 1층에 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0381
  kind: toilet
  name: { en: Jeju City Youth Training Centre, ko: 제주시 청소년수련관 }
  accessible: true
  position: [33.51533, 126.54203]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0382
  kind: toilet
  name: { en: Donam Youth Centre, ko: 도남 청소년문화의집 }
  accessible: true
  position: [33.49293, 126.52755]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0384
  kind: toilet
  name: { en: Hwabuk Youth Centre, ko: 화북 청소년문화의집 }
  accessible: true
  position: [33.524, 126.56618]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0386
  kind: toilet
  name: { en: Dopyeong Youth Centre, ko: 도평 청소년문화의집 }
  accessible: true
  position: [33.47986, 126.44711]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0387
  kind: toilet
  name: { en: Nohyeong Youth Centre, ko: 노형 청소년문화의집 }
  accessible: true
  position: [33.48919, 126.47169]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0388
  kind: toilet
  name: { en: Hallim Youth Centre, ko: 한림 청소년문화의집 }
  accessible: true
  position: [33.41057, 126.26778]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0389
  kind: toilet
  name: { en: Aewol Youth Centre, ko: 애월 청소년문화의집 }
  accessible: true
  position: [33.46316, 126.33056]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0390
  kind: toilet
  name: { en: Gujwa Youth Centre, ko: 구좌 청소년문화의집 }
  accessible: true
  position: [33.52409, 126.85758]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0392
  kind: toilet
  name: { en: Samdo 1-dong Youth Centre, ko: 삼도1동 청소년문화의집 }
  accessible: true
  position: [33.5037, 126.51832]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0393
  kind: toilet
  name: { en: Jocheon Youth Centre, ko: 조천 청소년문화의집 }
  accessible: true
  position: [33.53403, 126.63421]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '20:00' }
      - { days: [sat, sun], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0394
  kind: toilet
  name: { en: Tapdong Seaside Theatre, ko: 탑동 해변공연장 }
  accessible: true
  position: [33.51815, 126.52395]
  note:
    en: An accessible toilet is listed in the men’s only. Listed as 09:00–18:00, with no days given.
    ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0395
  kind: toilet
  name: { en: Jeju Starlight World Park, ko: 별빛누리공원 }
  accessible: true
  position: [33.44458, 126.54919]
  note:
    en: Listed as 14:00–22:00 in winter and 15:00–23:00 in summer, with no months or days.
    ko: 동절기 14:00–22:00, 하절기 15:00–23:00로 등록되어 있으나 기간과 요일은 나와 있지 않습니다.
  source: toilets-2025
- id: toilet-0397
  kind: toilet
  name: { en: Udang Library, ko: 우당도서관 }
  accessible: true
  position: [33.51487, 126.54787]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '08:00', to: '23:00' }
  source: toilets-2025
- id: toilet-0398
  kind: toilet
  name: { en: Jeju Miracle Library, ko: 제주시 기적의도서관 }
  accessible: true
  position: [33.5018, 126.5357]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
  source: toilets-2025
- id: toilet-0399
  kind: toilet
  name: { en: Jocheon Library, ko: 조천읍도서관 }
  accessible: true
  position: [33.53771, 126.66796]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '08:00', to: '22:00' }
  source: toilets-2025
- id: toilet-0400
  kind: toilet
  name: { en: Jeju Arts Centre, ko: 제주아트센터 }
  accessible: true
  position: [33.4751, 126.51552]
  hours:
    always: true
    note:
      en: Listed as always open, but the building may keep shorter hours.
      ko: 상시 개방으로 등록되어 있으나 건물 운영 시간은 더 짧을 수 있습니다.
  source: toilets-2025
- id: toilet-0401
  kind: toilet
  name: { en: Jeju Health Centre, ko: 제주보건소 본관 }
  accessible: true
  position: [33.4916, 126.52024]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0402
  kind: toilet
  name: { en: 'Jeju Health Centre, dementia centre', ko: 제주보건소 치매안심센터 }
  accessible: true
  position: [33.4916, 126.52024]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0403
  kind: toilet
  name: { en: Nohyeong Health Centre, ko: 노형건강생활지원센터 }
  accessible: true
  position: [33.48288, 126.47699]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0404
  kind: toilet
  name: { en: Hwabuk Health Centre, ko: 화북건강생활지원센터 }
  accessible: true
  position: [33.51836, 126.57838]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0405
  kind: toilet
  name: { en: Jeju City West Health Centre, ko: 제주시 서부보건소 }
  accessible: true
  position: [33.41208, 126.26953]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0408
  kind: toilet
  name: { en: Hangyeong Health Centre, ko: 한경보건지소 }
  accessible: true
  position: [33.35276, 126.18518]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0409
  kind: toilet
  name: { en: Jeju City East Health Centre, ko: 제주시 동부보건소 }
  accessible: true
  position: [33.55435, 126.75133]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0410
  kind: toilet
  name: { en: Hallim Town Office, ko: 한림읍사무소 }
  accessible: true
  position: [33.4106, 126.26699]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0411
  kind: toilet
  name: { en: Hallim Residents’ Centre, ko: 한림읍 주민자치센터 }
  accessible: true
  position: [33.41256, 126.26183]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0412
  kind: toilet
  name: { en: Hallim Sports Hall, ko: 한림체육관 }
  accessible: true
  position: [33.40969, 126.26854]
  note: { en: 'Listed as 09:00–18:00, with no days given.', ko: 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0413
  kind: toilet
  name: { en: Aewol Town Office, ko: 애월읍사무소 }
  accessible: true
  position: [33.46215, 126.32918]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0414
  kind: toilet
  name: { en: Hagwi Residents’ Centre, ko: 애월읍 하귀 주민자치센터 }
  accessible: true
  position: [33.47963, 126.40332]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0415
  kind: toilet
  name: { en: Gujwa Town Office, ko: 구좌읍사무소 }
  accessible: true
  position: [33.52214, 126.85189]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0416
  kind: toilet
  name: { en: Gujwa Residents’ Centre, ko: 구좌읍 주민자치센터 }
  accessible: true
  position: [33.52214, 126.85189]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0417
  kind: toilet
  name: { en: Gujwa Culture Centre, ko: 구좌읍 다목적문화센터 }
  accessible: true
  position: [33.52214, 126.85189]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0418
  kind: toilet
  name: { en: Jocheon Town Office, ko: 조천읍사무소 }
  accessible: true
  position: [33.53482, 126.63426]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0419
  kind: toilet
  name: { en: Jocheon Sports Hall, ko: 조천체육관 }
  accessible: true
  position: [33.53954, 126.64372]
  note: { en: 'Listed as 09:00–18:00, with no days given.', ko: 등록된 시간은 09:00–18:00이며 요일은 나와 있지 않습니다. }
  source: toilets-2025
- id: toilet-0420
  kind: toilet
  name: { en: Sinchon Culture House, ko: 신촌 문화의집 }
  accessible: true
  position: [33.5346, 126.61463]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0421
  kind: toilet
  name: { en: Hangyeong Township Office, ko: 한경면사무소 }
  accessible: true
  position: [33.35011, 126.18411]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0422
  kind: toilet
  name: { en: Hangyeong Welfare Hall, ko: 한경면 종합복지회관 }
  accessible: true
  position: [33.30048, 126.18371]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0425
  kind: toilet
  name: { en: Udo Township Office, ko: 우도면사무소 }
  accessible: true
  position: [33.50647, 126.95298]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0426
  kind: toilet
  name: { en: Udo Culture Centre, ko: 우도 생활문화센터 }
  accessible: true
  position: [33.50647, 126.95298]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0428
  kind: toilet
  name: { en: Ildo 1-dong Culture House, ko: 일도1동 문화의집 }
  accessible: true
  position: [33.51506, 126.52638]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0429
  kind: toilet
  name: { en: Ildo 2-dong Community Centre, ko: 일도2동주민센터 }
  accessible: true
  position: [33.51172, 126.53833]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0430
  kind: toilet
  name: { en: Ido 1-dong Community Centre, ko: 이도1동주민센터 }
  accessible: true
  position: [33.50687, 126.52672]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0431
  kind: toilet
  name: { en: Ido 2-dong Community Centre, ko: 이도2동주민센터 }
  accessible: true
  position: [33.49707, 126.5353]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0432
  kind: toilet
  name: { en: Samdo 1-dong Community Centre, ko: 삼도1동주민센터 }
  accessible: true
  position: [33.50414, 126.51737]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0433
  kind: toilet
  name: { en: Samdo 2-dong Community Centre, ko: 삼도2동주민센터 }
  accessible: true
  position: [33.51174, 126.52221]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0434
  kind: toilet
  name: { en: Yongdam 1-dong Community Centre, ko: 용담1동주민센터 }
  accessible: true
  position: [33.50911, 126.51328]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0435
  kind: toilet
  name: { en: Yongdam 2-dong Community Centre, ko: 용담2동주민센터 }
  accessible: true
  position: [33.51149, 126.51167]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0436
  kind: toilet
  name: { en: Geonip Community Centre, ko: 건입동주민센터 }
  accessible: true
  position: [33.51505, 126.5315]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0437
  kind: toilet
  name: { en: Hwabuk Community Centre, ko: 화북동주민센터 }
  accessible: true
  position: [33.52021, 126.56537]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0438
  kind: toilet
  name: { en: Samyang Community Centre, ko: 삼양동주민센터 }
  accessible: true
  position: [33.52182, 126.58558]
  hours:
    always: true
    note:
      en: Listed as always open, but the building may keep shorter hours.
      ko: 상시 개방으로 등록되어 있으나 건물 운영 시간은 더 짧을 수 있습니다.
  source: toilets-2025
- id: toilet-0439
  kind: toilet
  name: { en: Bonggae Community Centre, ko: 봉개동주민센터 }
  accessible: true
  position: [33.49167, 126.59473]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0440
  kind: toilet
  name: { en: Ara Community Centre, ko: 아라동주민센터 }
  accessible: true
  position: [33.47634, 126.54527]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0441
  kind: toilet
  name: { en: Ora Community Centre, ko: 오라동주민센터 }
  accessible: true
  position: [33.49515, 126.51159]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0443
  kind: toilet
  name: { en: Nohyeong Community Centre, ko: 노형동주민센터 }
  accessible: true
  position: [33.48288, 126.47699]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0444
  kind: toilet
  name: { en: Haean-dong Culture House, ko: 해안동 문화의집 }
  accessible: true
  position: [33.45551, 126.455]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0445
  kind: toilet
  name: { en: Oedo Community Centre, ko: 외도동주민센터 }
  accessible: true
  position: [33.49293, 126.43212]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0446
  kind: toilet
  name: { en: Iho Community Centre, ko: 이호동주민센터 }
  accessible: true
  position: [33.49981, 126.4581]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0447
  kind: toilet
  name: { en: Dodu Community Centre, ko: 도두동주민센터 }
  accessible: true
  position: [33.50283, 126.46809]
  hours:
    open:
      - { days: [mon, tue, wed, thu, fri], from: '09:00', to: '18:00' }
    closed: { holidays: [public] }
    note:
      en: Its listed hours name no days, so it is shown as open on working days only.
      ko: 자료에 개방 요일이 없어 평일에만 여는 것으로 표시합니다.
  source: toilets-2025
- id: toilet-0448
  kind: toilet
  name: { en: Kim Gi-ryang Catholic Church, ko: 천주교 김기량 성당 }
  accessible: true
  position: [33.48742, 126.53229]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  source: toilets-2025
- id: toilet-0451
  kind: toilet
  name: { en: Nohyeong Booyoung Apartments 2, ko: 노형 부영2차아파트 }
  accessible: true
  position: [33.47659, 126.48393]
  note: { en: An accessible toilet is listed in the women’s only., ko: 장애인용 변기는 여자 화장실에만 등록되어 있습니다. }
  source: toilets-2025
- id: toilet-0459
  kind: toilet
  name: { en: Jeju Intercity Bus Terminal, ko: 제주시외버스터미널 }
  accessible: true
  position: [33.49975, 126.51514]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { from: '05:00', to: '22:30' }
  source: toilets-2025
- id: toilet-0494
  kind: toilet
  name: { en: 'Haenyeo Restaurant, Dongbok', ko: 동복 해녀식당 }
  accessible: true
  position: [33.55358, 126.70685]
  note: { en: An accessible toilet is listed in the men’s only., ko: 장애인용 변기는 남자 화장실에만 등록되어 있습니다. }
  hours:
    open:
      - { from: '11:00', to: '19:30' }
    closed: { weekly: [thu] }
  source: toilets-2025
