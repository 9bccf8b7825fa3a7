import fc from 'fast-check';
import { createGuide } from '@/lib/guide';
import {
  findNearestUsable,
  getClockHour,
  getClosure,
  getCompassPoint,
  isNearSeogwipo,
  selectLabelTargets,
} from '@/lib/nearby';
import {
  createCatalogue,
  createFacility,
  createSite,
  KOREA_NIGHT,
  KOREA_NOON,
  OFFICE_HOURS,
  ORIGIN,
} from '../../support/nearby-fixture';
import { holds } from '../../support/property';

const buildGuide = (facilities, sites = []) => createGuide(createCatalogue({ facilities, sites }));
const getIds = (records) => records.map(({ id }) => id);

test('the labels are the 15 nearest POIs within 1 km, nearest first', () => {
  const offsets = fc.uniqueArray(fc.tuple(fc.nat(1500), fc.nat(359)), {
    selector: ([metres]) => metres,
    maxLength: 50,
    size: 'max',
  });
  holds(
    fc.property(offsets, (entries) => {
      const guide = buildGuide(
        entries.map(([metres, bearing]) => createFacility(String(metres), metres + 0.5, bearing)),
      );
      const expected = entries
        .map(([metres]) => metres)
        .filter((metres) => metres < 1000)
        .sort((a, b) => a - b)
        .slice(0, 15);
      expect(selectLabelTargets(guide, ORIGIN).map(({ poi }) => Number(poi.id))).toEqual(expected);
    }),
  );
});

test.each([0, 90, 180, 270])('a site at 999.9 m on bearing %d° gets a label', (bearing) => {
  expect(selectLabelTargets(buildGuide([], [createSite('edge', 999.9, bearing)]), ORIGIN)).toHaveLength(1);
});

test.each([
  [0, 0, 12],
  [0, 60, 2],
  [350, 20, 1],
  [10, 355, 12],
  [90, 0, 9],
])("at heading %d°, bearing %d° is %d o'clock", (heading, bearing, expectedHour) => {
  expect(getClockHour(heading, bearing)).toBe(expectedHour);
});

test('compass points wrap at north', () => {
  expect([0, 23, 180, 337, 338, 359.9].map(getCompassPoint)).toEqual(['n', 'ne', 's', 'nw', 'n', 'n']);
});

describe('findNearestUsable', () => {
  const findIds = (facilities, kind = 'toilet', now = KOREA_NOON) =>
    getIds(findNearestUsable(buildGuide(facilities), kind, ORIGIN, now));

  test('returns only toilets known to be accessible, at any distance', () => {
    const facilities = [
      createFacility('steps', 10, 0, { accessible: false }),
      createFacility('unsurveyed', 20, 0, { accessible: undefined }),
      createFacility('far', 25_000, 90),
    ];
    expect(findIds(facilities)).toEqual(['far']);
  });

  test('includes chargers with no access value', () => {
    const charger = createFacility('charger', 50, 0, { kind: 'charger', accessible: undefined });
    expect(findIds([charger], 'charger')).toEqual(['charger']);
  });

  test.each([
    ['first while it is open', KOREA_NOON, ['office', 'no-hours']],
    ['last while it is closed', KOREA_NIGHT, ['no-hours', 'office']],
  ])('sorts the nearest toilet %s', (_, now, expectedIds) => {
    const facilities = [createFacility('office', 50, 0, { schedule: OFFICE_HOURS }), createFacility('no-hours', 900)];
    expect(findIds(facilities, 'toilet', now)).toEqual(expectedIds);
  });
});

test('a facility without hours is marked when its site is closed', () => {
  const toilet = createFacility('toilet', 50, 0, { siteId: 'museum' });
  const guide = buildGuide([toilet], [createSite('museum', 60, 0, { schedule: OFFICE_HOURS })]);
  expect(getClosure(guide, toilet, KOREA_NIGHT)).toBe('siteClosed');
});

describe('duplicate facilities', () => {
  const createSiteToilet = (distanceM, fields = {}) =>
    createFacility('site', distanceM, 0, { siteId: 'beach', ...fields });
  const publicToilet = createFacility('public', 0, 0, { schedule: OFFICE_HOURS });

  test.each([
    ['40 m away is dropped for the public record, which has hours', 40, {}, ['public']],
    ['60 m away is a separate toilet', 60, {}, ['site', 'public']],
    ['with an approximate position 90 m away is dropped', 90, { approximate: true }, ['public']],
    ['5 m away and not accessible overrides the public record', 5, { accessible: false }, ['site']],
    ['30 m away and not accessible is a separate toilet', 30, { accessible: false }, ['site', 'public']],
    ['of another kind is kept', 0, { kind: 'parking' }, ['site', 'public']],
  ])("a site's record %s", (_, distanceM, fields, expectedIds) => {
    expect(getIds(buildGuide([createSiteToilet(distanceM, fields), publicToilet]).facilities)).toEqual(expectedIds);
  });

  test('two toilets of one site at one position are both kept', () => {
    expect(buildGuide([createSiteToilet(0), createSiteToilet(0, { id: 'upstairs' })]).facilities).toHaveLength(2);
  });

  test('a duplicate is found across every grid cell boundary', () => {
    holds(
      fc.property(fc.nat(2000), fc.nat(359), (distanceM, bearing) => {
        const approximate = createFacility('site', distanceM + 99, bearing, { siteId: 'beach', approximate: true });
        expect(getIds(buildGuide([approximate, createFacility('public', distanceM, bearing)]).facilities)).toEqual([
          'public',
        ]);
      }),
    );
  });
});

test.each([
  ['Seogwipo harbour', 33.2425, 126.5612, true],
  ['Seongsan', 33.4589, 126.9408, true],
  ['Moseulpo', 33.2186, 126.2511, true],
  ['Dongmun Market', 33.5116, 126.526, false],
  ['Hyeopjae', 33.394, 126.2397, false],
  ['Udo', 33.5063, 126.9559, false],
])('isNearSeogwipo at %s (%d, %d) is %s', (_, lat, lng, expected) => {
  expect(isNearSeogwipo({ lat, lng })).toBe(expected);
});
