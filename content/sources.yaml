# Every fact names one of these. `date` is when its facts were gathered; `until` closes a span of years.
survey-early:
  publisher: { en: Jeju Province, ko: 제주특별자치도 }
  title: { en: Barrier-free field survey, ko: 무장애여행 현장 조사 }
  date: '2018'
  until: '2021'
survey-2020:
  publisher: { en: Jeju Province, ko: 제주특별자치도 }
  title: { en: Barrier-free field survey, ko: 무장애여행 현장 조사 }
  date: 2020-12
survey-2021:
  publisher: { en: Jeju Province, ko: 제주특별자치도 }
  title: { en: Barrier-free field survey, ko: 무장애여행 현장 조사 }
  date: '2021'
roadview-2022:
  publisher: { en: Jeju Province, ko: 제주특별자치도 }
  title: { en: Accessible road view, ko: 관광약자 로드뷰 }
  date: '2022'
kto-access-2022:
  publisher: { en: Korea Tourism Organization, ko: 한국관광공사 }
  title: { en: Barrier-free travel listing, ko: 무장애 여행 정보 }
  date: 2022-02
kto-places-2026:
  publisher: { en: Korea Tourism Organization, ko: 한국관광공사 }
  title: { en: Tourist site listing, ko: 관광지 정보 }
  date: 2026-07
kto-hours-2026:
  publisher: { en: Korea Tourism Organization, ko: 한국관광공사 }
  title: { en: Opening hours, ko: 이용 시간 정보 }
  date: 2026-11
visitjeju-2023:
  publisher: { en: Jeju Tourism Organization, ko: 제주관광공사 }
  title: { en: Visit Jeju listing, ko: 비짓제주 관광지 정보 }
  date: '2023'
museums-2024:
  publisher: { en: Korean public data, ko: 공공데이터 }
  title: { en: National museum list, ko: 전국 박물관·미술관 정보 }
  date: '2024'
olle-2026:
  publisher: { en: Jeju Olle, ko: 제주올레 }
  title: { en: Wheelchair sections, ko: 휠체어 구간 }
  date: 2026-08
toilets-2025:
  publisher: { en: Jeju City, ko: 제주시 }
  title: { en: Public toilet list, ko: 공중화장실 현황 }
  date: 2025-12
chargers-2025:
  publisher: { en: Korean public data, ko: 공공데이터 }
  title: { en: National wheelchair charger list, ko: 전국 전동휠체어 급속충전기 표준데이터 }
  date: 2025-12
