name: { en: 'Olle 10-1: Gapado', ko: 제주올레 10-1코스 가파도 }
type: trail
tags: [olle]
setting: outdoor
position: [33.174438, 126.270584]
address: { en: '243 Gapa-ro, Daejeong-eup, Seogwipo', ko: 서귀포시 대정읍 가파로 243 }
description:
  en: This 4.2 km Olle trail, a wheelchair section from end to end, winds round Gapado, the lowest inhabited island in Korea. In spring, barley over a metre tall ripples between its stone walls. Ferries sail from Unjin Port, and the island looks back to Hallasan and out to Marado.
  ko: 우리나라 유인도 가운데 가장 낮은 가파도를 도는 4.2km 올레로, 전 코스가 휠체어 구간입니다. 봄이면 돌담 사이로 키 큰 청보리가 일렁입니다. 운진항에서 배로 들어가며, 섬에서는 한라산과 마라도가 모두 보입니다.
sources: [kto-places-2026, olle-2026]
phone: { number: 064-794-7130, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: 'The island is always open, but the ferry company''s hours are 08:00 to 17:00. Check the sailings before you go.'
    ko: '섬은 상시 개방이지만 여객선 운영 시간은 08:00~17:00입니다. 운항 시간표를 미리 확인하세요.'
stepFree:
  companion: true # the survey has wheelchairs board over a height of 20 cm at best
  extent: main
  note:
    en: Once you are ashore the trail has no steps, but it climbs at about 12% for 55 m and drops at about 19% for 20 m. Jeju Olle rates it three out of three for wheelchair difficulty.
    ko: 섬에 내린 뒤에는 계단이 없지만 약 12% 오르막 55m와 약 19% 내리막 20m가 있습니다. 제주올레의 휠체어 난이도는 가장 높은 3단계입니다.
  sources: [survey-early, kto-access-2022, olle-2026]
obstacle:
  kind: boat
  avoidable: false
  note:
    en: Boarding the ferry involves steps. The tide makes it easiest for a wheelchair from the 7th to the 13th of the lunar month, when the height is about 20 cm.
    ko: 여객선을 타고 내릴 때 계단이 있습니다. 물때에 따라 높이가 약 20cm가 되는 음력 7~13일이 휠체어로 타기에 수월합니다.
  sources: [survey-early]
features:
  toilet:
    value: yes
    note:
      en: Both ferry terminals, on Gapado and at Unjin Port, have men's and women's accessible toilets.
      ko: 가파도 터미널과 운진항 대합실에 남녀 구분 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: yes
    note:
      en: There are three bays at Unjin Port, where the ferry leaves. Of the two ways from them, the shorter has a 10 cm lip.
      ko: 배가 떠나는 운진항에 3면이 있습니다. 진입로 두 곳 중 가까운 쪽에는 10cm 턱이 있습니다.
    sources: [kto-access-2022, survey-early]
  rampOrLift:
    value: partial
    note:
      en: The island terminal has a ramp and a low threshold, but the ferry is boarded by steps.
      ko: 가파도 터미널에는 경사로와 낮은 문턱이 있고, 여객선은 계단으로 오르내립니다.
    sources: [survey-early]
  rentalWheelchair:
    value: partial
    note:
      en: Ask at the Unjin Port ticket office before you sail. It takes a returnable deposit.
      ko: 배를 타기 전 운진항 매표소에서 빌릴 수 있습니다. 보증금은 반납할 때 돌려받습니다.
    sources: [survey-early]
  restArea:
    value: yes
    note: { en: Four pavilions are spread round the shore., ko: 해안을 따라 정자 네 곳이 있습니다. }
    sources: [survey-early]
support:
  visual:
    note:
      en: Guide dogs are welcome on the trail. The Unjin Port terminal has tactile paving at its entrance.
      ko: 안내견과 함께 걸을 수 있고, 운진항 대합실 주 출입구에 점자블록이 있습니다.
    sources: [kto-access-2022]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Gapado terminal toilet, ko: 가파도 터미널 화장실 }
    accessible: true
    position: [33.174543, 126.270766]
    source: survey-early
  - kind: toilet
    name: { en: Hadong toilet by the Haenyeo House, ko: 하동 해녀의집 옆 화장실 }
    position: [33.166678, 126.274142]
    source: survey-early
  - kind: rest
    name: { en: Jangtaekko pavilion, ko: 장택코 정자 }
    position: [33.17117, 126.265507]
    source: survey-early
  - kind: rest
    name: { en: West shore pavilion, ko: 서쪽 해안 정자 }
    position: [33.167607, 126.267328]
    source: survey-early
  - kind: rest
    name: { en: Gaeeopjuri point pavilion, ko: 개업주리코지 정자 }
    position: [33.174172, 126.274185]
    source: survey-early
  - kind: rest
    name: { en: Pavilion by the power station, ko: 발전소 옆 정자 }
    position: [33.167651, 126.275031]
    source: survey-early
  - kind: parking
    name: { en: Artists' residence parking, ko: 아티스트 인 레지던스 주차장 }
    accessible: true
    position: [33.168186, 126.277688]
    source: survey-early
