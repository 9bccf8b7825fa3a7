name: { en: Lee Jung-seop Street, ko: 이중섭거리 }
type: trail
setting: outdoor
position: [33.245226, 126.564828]
address: { en: '29 Ijungseop-ro, Seogwipo', ko: 서귀포시 이중섭로 29 }
description:
  en: This steep street of craft shops honours the painter Lee Jung-seop, who lived here with his family as a war refugee in 1951. The thatched house where they rented one tiny room has been restored. It was the first street in Korea to take a painter's name.
  ko: 1951년 가족과 함께 피난 와 살았던 화가 이중섭을 기리는 비탈진 거리입니다. 네 식구가 작은 방 한 칸에 세 들었던 초가가 복원되어 있고, 둘레에 공예품 가게가 늘어서 있습니다. 우리나라에서 처음으로 화가의 이름을 붙인 거리입니다.
sources: [kto-places-2026, survey-2021]
phone: { number: 064-740-6000, source: kto-places-2026 }
hours: { source: kto-hours-2026, always: true }
stepFree:
  extent: main
  note:
    en: A way without steps leads from the art museum car park up the street, past the Seogwipo theatre. The alley from the upper car park has stairs.
    ko: 미술관 전용 주차장에서 서귀포극장을 지나 거리 위쪽까지 계단 없이 갈 수 있습니다. 위쪽 주차장에서 골목으로 빠지는 길은 계단입니다.
  sources: [survey-2021, kto-access-2022]
obstacle:
  kind: steep
  avoidable: false
  note:
    en: The street climbs at up to about 18% for over 100 m. The ramp into the theatre is very bumpy.
    ko: 최대 약 18% 오르막이 100m 넘게 이어집니다. 극장으로 들어가는 경사로는 매우 울퉁불퉁합니다.
  sources: [survey-2021]
features:
  toilet:
    value: partial
    conflict: true
    note:
      en: The surveyors found none on the street and suggest Jeongbang-dong community centre. A 2022 listing points to the one inside the art museum, which has its own hours and closed days.
      ko: 현장 조사는 거리에 장애인 화장실이 없다며 정방동 주민센터를 권합니다. 2022년 자료는 미술관 안의 화장실을 안내하는데, 미술관은 관람 시간과 휴관일이 따로 있습니다.
    sources: [survey-2021, kto-access-2022, kto-places-2026]
  parking:
    value: yes
    note:
      en: There are two bays in the art museum's main car park, one beside the museum and one at Jeongbang-dong community centre.
      ko: 이중섭미술관 전용 주차장에 2면, 미술관 옆 주차장과 정방동 주민센터에 1면씩 있습니다.
    sources: [survey-2021, kto-access-2022]
  rampOrLift:
    value: partial
    note:
      en: Most of the street is sloped rather than stepped, but some parts and shop doors have only stairs.
      ko: 대부분 단차 없는 비탈길이지만 일부 구간과 가게 입구는 계단뿐입니다.
    sources: [kto-access-2022, survey-2021]
recommended:
  source: survey-2021
  wheelchair: companion
  visual: companion
  hearing: yes
  senior: yes
  stroller: companion
support:
  stroller:
    note:
      en: The community centre toilet has an infant seat but no changing table.
      ko: 정방동 주민센터 화장실에 영유아 거치대가 있고 기저귀 교환대는 없습니다.
    sources: [survey-2021]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Art museum main car park, ko: 이중섭미술관 전용 주차장 }
    accessible: true
    position: [33.245226, 126.564828]
    source: survey-2021
  - kind: parking
    name: { en: Car park beside the museum, ko: 미술관 옆 주차장 }
    accessible: true
    position: [33.245986, 126.564661]
    note: { en: The alley leading off it has stairs., ko: 골목으로 빠지는 길은 계단입니다. }
    source: survey-2021
  - kind: parking
    name: { en: Jeongbang-dong community centre parking, ko: 정방동 주민센터 주차장 }
    accessible: true
    position: [33.245775, 126.565494]
    source: survey-2021
  - kind: toilet
    name: { en: Jeongbang-dong community centre toilet, ko: 정방동 주민센터 화장실 }
    accessible: true
    position: [33.245775, 126.565494]
    note:
      en: Unisex, with an automatic door and under 50 cm of space on either side of the toilet. Its hours are not recorded.
      ko: 남녀 공용에 자동문이며, 변기 양옆 공간은 각각 50cm가 안 됩니다. 개방 시간은 확인되지 않았습니다.
    source: survey-2021
  - kind: toilet
    name: { en: Information centre toilet, ko: 종합안내소 화장실 }
    accessible: false
    position: [33.245283, 126.563403]
    source: survey-2021
  - kind: info
    name: { en: Artists' Walk information centre, ko: 작가의 산책길 종합안내소 }
    position: [33.245283, 126.563403]
    source: survey-2021
