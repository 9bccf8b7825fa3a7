source: survey-early
file: 038-2.csv
start: { en: Seoubong car park, ko: 서우봉 주차장 }
end: { en: Foot of the steep bridge, ko: 가파른 다리 앞 }
coverage:
  en: The route ends at a bridge of about 19%, where the surveyors send wheelchairs left over the grass on a detour that they did not trace. The promenade goes on for about 260 m to the sand, rising and falling, with a climb of about 9%.
  ko: 약 19% 경사의 다리 앞에서 끝납니다. 조사단은 휠체어에 왼쪽 잔디길로 우회하기를 권하지만 그 동선은 기록하지 않았습니다. 산책로는 오르내림과 약 9% 오르막을 지나 백사장까지 260m쯤 더 이어집니다.
points:
  - { at: [33.544259, 126.674409], row: 2 }
  - { at: [33.544291, 126.674240] }
  - { at: [33.544362, 126.674247], row: 6, surface: sand }
  - { at: [33.544420, 126.674266], row: 20, surface: unknown }
  - { at: [33.544411, 126.674150], row: 21 }
  - { at: [33.544433, 126.673801] }
  - { at: [33.544422, 126.673596], row: 23, slope: { degrees: 5, direction: down } }
  - { at: [33.544429, 126.673473] }
  - { at: [33.544358, 126.673347], row: 24 }
  - { at: [33.544383, 126.673093] }
  - { at: [33.544520, 126.672896] }
  - { at: [33.544585, 126.672669], row: 25, slope: { degrees: 11, direction: up } }
