name: { en: Marado Island, ko: 마라도 }
type: nature
setting: outdoor
position: [33.121943, 126.269536]
address: { en: '46 Mara-ro 101beon-gil, Daejeong-eup, Seogwipo', ko: 서귀포시 대정읍 마라로101번길 46 }
description:
  en: Marado is Korea's southernmost island, a low plateau of grass edged with cliffs and sea caves. A path round it passes the monument that marks the country's southern tip and a lighthouse first built in 1915. The whole island is a natural monument, and silver grass covers it in autumn.
  ko: 마라도는 절벽과 해식동굴에 둘러싸인 너른 풀밭의 섬으로, 우리나라 가장 남쪽에 있습니다. 섬을 도는 길에서 최남단비와 1915년에 처음 세운 등대를 만납니다. 섬 전체가 천연기념물이며 가을에는 억새가 가득 핍니다.
sources: [kto-places-2026]
phone: { number: 064-760-4014, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  always: true
  note: { en: Check the ferry times before you go., ko: 방문 전에 배 운항 시간을 확인해야 합니다. }
stepFree:
  extent: main
  note:
    en: From Salledeok pier, a ramp of about 11% to 18% leads to a step-free path round the island. Jarideok pier has stairs instead.
    ko: 살레덕 선착장에서는 약 11~18%의 경사로를 올라 섬을 계단 없이 한 바퀴 돌 수 있습니다. 자리덕 선착장은 계단으로 되어 있습니다.
  sources: [survey-early]
obstacle:
  kind: boat
  avoidable: false
  note:
    en: The ferry from Songaksan has steps inside, and the boarding height changes with the tide. When surveyed it used Jarideok pier, which has 48 steep steps, so ask whether it will use Salledeok both ways.
    ko: 송악산에서 떠나는 배는 안에 계단이 있고 물때에 따라 승선 높이가 달라집니다. 조사 당시에는 가파른 계단 48개가 있는 자리덕 선착장을 이용했으니, 오갈 때 모두 살레덕 선착장을 쓰는지 선사에 확인해야 합니다.
  sources: [survey-early]
features:
  toilet:
    value: partial
    note:
      en: Two unisex accessible toilets on the island were still being built when surveyed, and were due in February 2019. Both ferry terminals have one, and so does the boat from Songaksan.
      ko: 섬의 남녀 공용 장애인 화장실 두 곳은 조사 당시 2019년 2월 완공 예정으로 공사 중이었습니다. 두 여객 터미널과 송악산에서 떠나는 배에는 장애인 화장실이 있습니다.
    sources: [survey-early, kto-access-2022]
  parking:
    value: partial
    note:
      en: Parking is at the ferry terminals on the main island. Unjin harbour has three accessible spaces by its ticket hall.
      ko: 주차는 제주 본섬의 여객 터미널에 합니다. 운진항 매표 대합실 입구에 장애인 주차구역이 3면 있습니다.
    sources: [kto-access-2022, survey-early]
  rampOrLift:
    value: partial
    note:
      en: Salledeok pier has a ramp of about 11% to 18%. Jarideok pier has 48 steep steps.
      ko: 살레덕 선착장에는 약 11~18%의 경사로가 있습니다. 자리덕 선착장에는 가파른 계단 48개가 있습니다.
    sources: [survey-early]
  restArea:
    value: yes
    note:
      en: A visitors' shelter stands beside the southernmost point monument.
      ko: 최남단비 옆에 마라도 관광 쉼터가 있습니다.
    sources: [survey-early, visitjeju-2023]
dependsOnSound: false
facilities:
  - kind: toilet
    name: { en: Toilet near Jarideok pier, ko: 자리덕 선착장 근처 화장실 }
    position: [33.120609, 126.266944]
    note:
      en: Its accessible toilet was still being built when surveyed.
      ko: 조사 당시 장애인 화장실은 공사 중이었습니다.
    source: survey-early
  - kind: toilet
    name: { en: Toilet near the southernmost point, ko: 최남단비 근처 화장실 }
    position: [33.113859, 126.268165]
    note:
      en: Its accessible toilet was still being built when surveyed.
      ko: 조사 당시 장애인 화장실은 공사 중이었습니다.
    source: survey-early
  - kind: rest
    name: { en: Visitors' shelter, ko: 마라도 관광 쉼터 }
    position: [33.113985, 126.268511]
    source: survey-early
