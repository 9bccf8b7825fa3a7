import fc from 'fast-check';
import { compileRoute } from '../../../scripts/compile/route';
import { routeFile } from '../../../scripts/formats/route-file';
import { degreesToPercent } from '../../../src/lib/route/slope';
import { inventedRoute } from '../../support/content-folder';
import { holds } from '../../support/property';
import {
  ACCESS_FLAG,
  formatSurvey,
  importContents,
  importRows,
  LAYOUTS,
  positionRows,
  toTrackRecord,
} from './invented-survey';

const listField = ({ points }, field) => points.map((point) => point[field]);
const matchQuestion = (row, text) => ({ row, message: expect.stringContaining(text) });

describe('points listed twice', () => {
  test('a photo and its waypoint merge, and the reading keeps its own row', async () => {
    const rows = [{}, { name: '언덕', photo: 'a.jpg' }, { name: '언덕', detail: '경사 7도', eastM: 36 }, {}];
    const { points } = await importRows(rows, LAYOUTS.photos);
    expect(points).toMatchObject([{ row: 2 }, { row: 3, slope: { degrees: 7, row: 4 } }, { row: 5 }]);
  });

  test('two readings of one point give the steeper, and a question', async () => {
    const draft = await importRows([{}, { detail: '3도' }, { detail: '11도', eastM: 31 }, {}]);
    expect(draft.points[1].slope).toEqual({ degrees: 11, row: 4 });
    expect(draft.questions).toEqual([matchQuestion(3, 'differs from that of row 4')]);
  });

  test('an obstacle listed twice is kept once, with its figure', async () => {
    const { points } = await importRows([{}, { name: '좁은 길' }, { detail: '폭 82cm', eastM: 31 }]);
    expect(points[1].obstacles).toEqual([{ kind: 'narrow', widthCm: 82, row: 4 }]);
  });

  test('a return to an earlier point stays on the route', async () => {
    expect(listField(await importRows([{}, {}, { eastM: 0 }]), 'row')).toEqual([2, 3, 4]);
  });
});

describe('the extent of a slope', () => {
  test('start and end rows make one reading, with the figure of either', async () => {
    const draft = await importRows([{ name: '오르막 시작' }, {}, { name: '오르막 끝', detail: '6도' }]);
    expect(listField(draft, 'slope')).toEqual([
      { degrees: 6, direction: 'up', untilRow: 4, row: 4 },
      undefined,
      undefined,
    ]);
  });

  test('an end row without a start covers its stated length backwards', async () => {
    const { points } = await importRows([{}, { name: '내리막 종료', detail: '22m (6˚)' }]);
    expect(points[1].slope).toEqual({ degrees: 6, direction: 'down', lengthM: 22, endsHere: true });
  });

  test('the end of a descent does not close a climb', async () => {
    const draft = await importRows([{ name: '오르막 시작' }, {}, { name: '내리막 끝' }]);
    expect(draft.questions).toEqual([matchQuestion(4, 'no row starts it')]);
  });

  test('a stated length that disagrees with the end row raises a question', async () => {
    const draft = await importRows([{ name: '오르막 시작', detail: '6도. 95m' }, { name: '오르막 끝' }]);
    expect(draft.questions).toEqual([matchQuestion(2, '95 m long, but was drawn over the 30 m to row 3')]);
  });

  test("the survey's steepest reading is the steepest segment of the compiled draft", async () => {
    const name = fc.constantFrom(
      '지점',
      '오르막',
      '내리막',
      '오르막 시작',
      '오르막 끝',
      '내리막 끝',
      '오르막 끝. 내리막 시작',
    );
    const row = fc.record({ name, degrees: fc.integer({ min: 1, max: 30 }), advanceM: fc.constantFrom(0, 1, 5, 40) });
    await holds(
      fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 8 }), async (readings) => {
        let eastM = 20;
        const rows = readings.map(({ name, degrees, advanceM }) => ({
          name,
          detail: `${degrees}도`,
          eastM: (eastM += advanceM),
        }));
        const { points } = await importRows([{}, ...rows]);
        const { segments } = compileRoute('invented', routeFile.parse({ ...inventedRoute(0), points }));
        const expected = degreesToPercent(Math.max(...readings.map(({ degrees }) => degrees)));
        expect(Math.max(...segments.map(({ slopePct }) => Math.abs(slopePct ?? 0)))).toBe(expected);
      }),
    );
  });
});

describe('surfaces', () => {
  test('a surface without an end row covers one leg', async () => {
    const draft = await importRows([{ name: '자갈길' }, {}, {}]);
    expect(listField(draft, 'surface')).toEqual(['gravel', 'unknown', undefined]);
  });

  test('a surface holds until the row that ends it', async () => {
    const draft = await importRows([{ name: '데크길 시작' }, {}, { name: '데크길 끝. 벽돌길 시작' }]);
    expect(listField(draft, 'surface')).toEqual(['deck', undefined, 'brick']);
  });
});

test.each([
  ['deleted', { name: '삭제' }, 'marked it as deleted'],
  ['without coordinates', { lat: '', lng: '' }, 'no position on the island'],
  ['on the mainland', { lat: 37.5665, lng: 126.978 }, 'no position on the island'],
  ['12 km away', { eastM: 12_000 }, 'over 1 km from the rest'],
])('a row that is %s is left out and listed', async (_name, row, expected) => {
  const draft = await importRows([{}, row, {}, {}]);
  expect(listField(draft, 'row')).toEqual([2, 4, 5]);
  expect(draft.questions).toEqual([matchQuestion(3, expected)]);
});

test.each([
  ['stairs on the recommended course', { name: '계단', detail: '30칸', recommended: 'Y' }, 'mentions steps'],
  ['a row off the recommended course', { recommended: 'N' }, 'recommended course'],
  ['an access flag without details', { flag: ACCESS_FLAG }, 'none could be read'],
  ['two surfaces', { detail: '흙길과 자갈길' }, 'earth or gravel'],
  ['a toilet', { detail: '장애인화장실없음' }, 'mentions a toilet'],
  ['a point far off the line', { northM: 400 }, 'straight back'],
])('%s raises a question', async (_name, row, expected) => {
  expect((await importRows([{}, row, {}])).questions).toEqual([matchQuestion(3, expected)]);
});

test('the access flag alone is neither a slope nor steps', async () => {
  const { points } = await importRows([{}, { flag: ACCESS_FLAG }]);
  expect(Object.keys(points[1])).toEqual(['at', 'row']);
});

test('swapped coordinates are corrected and listed', async () => {
  const [first, second] = positionRows([{}, {}]);
  const draft = await importRows([first, { lat: second.lng, lng: second.lat }]);
  expect(draft.points).toEqual((await importRows([first, second])).points);
  expect(draft.questions).toEqual([matchQuestion(3, 'swapped')]);
});

describe('a GPS track', () => {
  const corner = { eastM: 60, northM: 0 };
  const fixes = [{ eastM: 0 }, { eastM: 30 }, corner, { eastM: 60, northM: 30 }, { eastM: 60, northM: 60 }];
  const track = formatSurvey(fixes, toTrackRecord);
  const [{ lat, lng }] = positionRows([corner]);
  const expectedBend = { at: [expect.closeTo(lat, 5), expect.closeTo(lng, 5)] };

  test.each([
    ['its own', [fixes[0], fixes[4]]],
    ['the opposite', [fixes[4], fixes[0]]],
  ])('adds its bends to a survey in %s direction', async (_name, rows) => {
    const [{ points }] = await importContents(formatSurvey(rows), track);
    expect(points).toMatchObject([{ row: 2 }, expectedBend, { row: 3 }]);
  });

  test('raises a question for a waypoint that it does not pass', async () => {
    const [{ questions }] = await importContents(formatSurvey([{}, { eastM: 200 }]), track);
    expect(questions).toEqual([matchQuestion(3, 'does not lead here')]);
  });

  test('alone gives a path without slopes, whatever its altitudes', async () => {
    const climbing = formatSurvey(fixes, (fix, index) => ({ ...toTrackRecord(fix), 고도: index * 10 }));
    const [{ points }] = await importContents(climbing);
    expect(points).toEqual([{ at: expect.any(Array) }, expectedBend, { at: expect.any(Array) }]);
  });
});
