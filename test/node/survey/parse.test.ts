import fc from 'fast-check';
import { getSlopePercent } from '../../../scripts/formats/route-file';
import { parseObstacles } from '../../../scripts/survey/parse-obstacles';
import { parseSlope } from '../../../scripts/survey/parse-slope';
import { normaliseText } from '../../../scripts/survey/read-survey';
import { holds } from '../../support/property';

const parseText = (text: string) => parseSlope(normaliseText(text));

describe('slopes', () => {
  test.each([
    ['경사 5도', 8.75],
    ['5°', 8.75],
    ['5˚', 8.75],
    ['５º', 8.75],
    ['경사 4도', 6.99],
    ['8~12도', 21.26],
    ['8～12도', 21.26],
    ['12-8도', 21.26],
    ['8도~12도', 21.26],
    ['7-12-9도', 21.26],
    ['경사 6.5%', 6.5],
  ])('%s is %d%%', (text, expected) => expect(getSlopePercent(parseText(text).current)).toBe(expected));

  test('a range gives its steeper end, in any order and notation', () => {
    const degrees = fc.integer({ min: 1, max: 450 }).map((tenths) => tenths / 10);
    const [separator, unit] = [fc.constantFrom('~', '-', ' ~ ', '∼', '도~'), fc.constantFrom('도', '°', '˚', ' 도')];
    holds(
      fc.property(degrees, separator, degrees, unit, (first, between, second, suffix) => {
        const { current } = parseText(`언덕길. ${first}${between}${second}${suffix}. 12m`);
        expect(Math.max(...[current.degrees].flat())).toBe(Math.max(first, second));
      }),
    );
  });

  test.each([
    ['오르막길', { reported: 'sloped', direction: 'up' }],
    ['급경사', { reported: 'sloped' }],
    ['평지 구간', { reported: 'level' }],
    ['평지 뒤 내리막', { reported: 'sloped', direction: 'down' }],
    ['내리막 3도, 길이 약 17m', { degrees: 3, direction: 'down', lengthM: 17 }],
    ['오르막 42m/3-7˚', { degrees: [3, 7], direction: 'up', lengthM: 42 }],
    ['6도. 2m 50cm', { degrees: 6, lengthM: 2.5 }],
    ['경사 6도. 폭 2m', { degrees: 6 }],
    ['경사 6도 (매점 45m 지점)', { degrees: 6 }],
  ])('%s is %j', (text, expected) => expect(parseText(text).current).toEqual(expected));

  test.each([
    '내리막 17계단',
    '매점 (경사로 없음)',
    '5.16도로 건너편',
    '출구 2 도보 5분',
    '입장료 30% 할인',
    '평탄하지 않은 길',
    '횡경사 4도',
    '360도 전망',
    '용천수 15℃',
  ])('%s is no slope', (text) => expect(parseText(text).current).toBeUndefined());

  test('the figure of a row that only ends a slope belongs to the ended slope', () => {
    const { current, ended } = parseText('오르막 종료 | 오르막 18m (3˚)');
    expect({ current, ended }).toEqual({ ended: { degrees: 3, direction: 'up', lengthM: 18 } });
  });

  test('the figure of a row between two slopes belongs to the new slope', () => {
    expect(parseText('내리막 끝(오르막 시작) | 3도')).toMatchObject({
      ended: { reported: 'sloped', direction: 'down' },
      current: { degrees: 3, direction: 'up' },
    });
  });

  test.each([
    ['왼쪽 3도. 오른쪽 13도', 'several slopes'],
    ['경사 3~7정도', 'no unit'],
    ['경사 4,5도', 'comma'],
    ['경사 70도', 'too large'],
    ['오르막 내리막 반복', 'both up and down'],
    ['경사 3도 12m, 데크 90m', 'several lengths'],
  ])('%s raises a question', (text, expected) => {
    expect(parseText(text).questions).toEqual([expect.stringContaining(expected)]);
  });
});

describe('obstacles', () => {
  test.each([
    ['계단 30개', { kind: 'steps', count: 30 }],
    ['내리막 17계단', { kind: 'steps', count: 17 }],
    ['계단 5칸, 높이 18cm', { kind: 'steps', count: 5, heightCm: 18 }],
    ['단차 2.5㎝', { kind: 'lip', heightCm: 2.5 }],
    ['턱 2~6CM', { kind: 'lip', heightCm: 6 }],
    ['6cm 턱', { kind: 'lip', heightCm: 6 }],
    ['문턱 조심', { kind: 'lip' }],
    ['폭 80~110cm', { kind: 'narrow', widthCm: 80 }],
    ['폭 0.8m', { kind: 'narrow', widthCm: 80 }],
    ['횡경사 4도', { kind: 'crossSlope', degrees: 4 }],
    ['과속방지턱', { kind: 'rough' }],
    ['인도 없음', { kind: 'traffic' }],
  ])('%s is %j', (text, expected) => expect(parseObstacles(normaliseText(text))).toEqual([expected]));

  test.each(['계단 없음', '단차X', '해녀 불턱', '폭 300cm', '폭포 20m'])('%s is no obstacle', (text) => {
    expect(parseObstacles(text)).toEqual([]);
  });
});
