name: { en: Neobeunsungi April 3 Memorial Hall, ko: 너븐숭이 4·3기념관 }
type: museum
setting: mixed
position: [33.54594, 126.688866]
address:
  en: 3 Bukchon 3-gil, Jocheon-eup, Jeju City
  ko: 제주시 조천읍 북촌3길 3
description:
  en: This hall remembers the villagers of Bukchon who were massacred during the Jeju April 3 Incident. Built in 2009, it holds records of the killings and a first edition of Hyun Ki-young's story Suni Samchon, which tells of them. Outside are the graves of infants and a stone bearing the victims' names.
  ko: 제주 4·3 때 학살된 북촌리 주민들을 기억하는 기념관입니다. 2009년에 세워졌으며, 당시의 기록과 그 비극을 다룬 현기영의 소설 「순이 삼촌」 초판본을 볼 수 있습니다. 바깥에는 애기무덤과 희생자의 이름을 새긴 위령비가 있습니다.
sources: [kto-places-2026]
phone: { number: 064-783-4303, source: kto-places-2026 }
hours:
  source: kto-hours-2026
  open:
    - { from: '09:00', to: '18:00', lastEntry: '17:00' }
  closed:
    nth:
      - { week: 2, day: mon }
      - { week: 4, day: mon }
    dates: ['01-01']
    holidays: [seollalEve, seollal, seollalNext, chuseokEve, chuseok, chuseokNext]
stepFree:
  extent: main
  note:
    en: The hall, the infants' graves and the memorial stone can be reached without steps. The entrance has a 2 cm lip.
    ko: 기념관과 애기무덤, 위령비까지 계단 없이 갈 수 있습니다. 입구에는 2cm 턱이 있습니다.
  sources: [survey-2020, visitjeju-2023]
obstacle:
  kind: stairs
  avoidable: true
  note:
    en: Past the memorial stone there are ten steps to the pavilion, then a stony path and six more steps towards the Suni Samchon monument.
    ko: 위령비를 지나면 정자로 오르는 계단 10개가 있고, 순이삼촌 문학비 쪽으로 돌길과 돌계단 6개가 이어집니다.
  sources: [survey-2020]
features:
  toilet:
    value: yes
    note:
      en: There is an accessible toilet on site.
      ko: 장애인 화장실이 있습니다.
    sources: [roadview-2022, visitjeju-2023]
  parking:
    value: yes
    note:
      en: There is accessible parking, and the car park is beside the hall.
      ko: 장애인 주차구역이 있고 주차장은 기념관 바로 옆입니다.
    sources: [roadview-2022, visitjeju-2023, survey-2020]
  rampOrLift:
    value: yes
    note:
      en: The entrance is level apart from a 2 cm lip.
      ko: 입구에는 2cm 턱 외에 단차가 없습니다.
    sources: [survey-2020, visitjeju-2023]
  rentalWheelchair:
    value: no
    note:
      en: No wheelchairs are lent here.
      ko: 휠체어를 빌려주지 않습니다.
    sources: [roadview-2022]
  restArea:
    value: partial
    note:
      en: There is a pavilion, but it is up ten steps.
      ko: 정자가 있지만 계단 10개를 올라야 합니다.
    sources: [survey-2020]
dependsOnSound: false
facilities:
  - kind: parking
    name: { en: Car park, ko: 주차장 }
    position: [33.545876, 126.688806]
    source: survey-2020
  - kind: parking
    name: { en: Accessible bays, ko: 장애인 주차구역 }
    accessible: true
    source: roadview-2022
  - kind: toilet
    name: { en: Accessible toilet, ko: 장애인 화장실 }
    accessible: true
    source: roadview-2022
  - kind: rest
    name: { en: Pavilion, ko: 정자 }
    accessible: false
    position: [33.546249, 126.689208]
    note:
      en: Up ten steps.
      ko: 계단 10개를 올라야 합니다.
    source: survey-2020
