name: { en: Biyangdo Island, ko: 비양도 }
type: nature
setting: outdoor
position: [33.405675, 126.230619]
address: { en: 'Biyangdo, Hyeopjae-ri, Hallim-eup, Jeju City', ko: 제주시 한림읍 협재리 비양도 }
description:
  en: Biyangdo is a small volcanic island off Jeju's west coast, a short ferry ride from Hallim harbour. A shore road circles it, passing lava shaped like an elephant and like a figure carrying a baby. On the way are huge volcanic bombs and a salt pond that the sea flows in and out of.
  ko: 비양도는 한림항에서 배로 금방 닿는 제주 서쪽의 작은 화산섬입니다. 섬을 한 바퀴 도는 해안 길에서 코끼리 바위와 애기업은돌을 만납니다. 거대한 화산탄과 바닷물이 드나드는 염습지도 볼 수 있습니다.
sources: [kto-places-2026]
phone: { number: 064-796-7522, source: kto-places-2026 }
hours:
  source: kto-places-2026
  always: true
  note:
    en: The last ferry leaves the island at 15:35 or 15:45, depending on the operator. Weather can change the sailings, so phone ahead.
    ko: 섬에서 나오는 마지막 배는 선사에 따라 15:35 또는 15:45에 떠납니다. 날씨에 따라 운항이 달라지니 미리 전화로 확인해야 합니다.
stepFree:
  extent: main
  note:
    en: Once you are ashore, the road round the island has no steps, though its concrete is broken on the eastern side. The peak has stairs.
    ko: 섬에 내린 뒤에는 해안 길을 계단 없이 한 바퀴 돌 수 있지만, 동쪽 구간은 시멘트 바닥이 깨져 있습니다. 비양봉에는 계단이 있습니다.
  sources: [survey-early]
obstacle:
  kind: boat
  avoidable: false
  note:
    en: The ferry is the only way here, and it is boarded by steps at the island's pier. It is not known whether a wheelchair can be taken aboard, so ask the operator before you travel.
    ko: 배로만 갈 수 있으며, 비양도 선착장에서는 계단으로 타고 내립니다. 휠체어로 승선할 수 있는지는 확인되지 않았으니 선사에 미리 문의해야 합니다.
  sources: [survey-early, kto-places-2026]
features:
  toilet:
    value: yes
    note:
      en: At the island's ferry waiting room, separate for men and women. There is another by the car park at Hallim harbour, up a slope of about 9%.
      ko: 비양도 대합실에 남녀가 구분된 장애인 화장실이 있습니다. 한림항 주차장 옆에도 있으며 약 9%의 경사를 올라야 합니다.
    sources: [survey-early]
  rampOrLift:
    value: partial
    note:
      en: The shore road has slopes rather than steps, but the ferry landing and the peak have stairs.
      ko: 해안 길은 계단 없이 이어지지만, 배를 타는 곳과 비양봉에는 계단이 있습니다.
    sources: [survey-early]
  restArea:
    value: yes
    note:
      en: There is a waiting room at the pier and a pavilion at the fork in the village.
      ko: 선착장에 대합실이 있고 마을 갈림길에 정자가 있습니다.
    sources: [survey-early]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Ferry waiting room toilet, ko: 비양도 대합실 화장실 }
    accessible: true
    position: [33.405964, 126.23069]
    source: survey-early
  - kind: toilet
    name: { en: Portable toilet on the north shore, ko: 북쪽 해안 간이 화장실 }
    position: [33.412079, 126.227935]
    source: survey-early
  - kind: rest
    name: { en: Village pavilion, ko: 마을 정자 }
    position: [33.406027, 126.229435]
    source: survey-early
