import fc from 'fast-check';
import { moveBy } from '@/lib/geo';
import { courseOf } from '@/lib/route/course';
import { itineraryOf } from '@/lib/route/itinerary';
import { PRESETS } from '@/lib/route/needs';
import { reverseRoute } from '@/lib/route/reverse';
import { roughMinutes, summarise } from '@/lib/route/summary';
import { holds } from '../../support/property';
import { buildRoute, getPosition } from '../../support/route-builder';
import { routeArbitrary } from './arbitraries';

const buildCourse = (legs, obstacles?) => courseOf(buildRoute(legs, obstacles));

describe('stretches', () => {
  test('consecutive segments of one reading merge', () => {
    const { stretches } = buildCourse([{ slopePct: 7, row: 4 }, { slopePct: 7, row: 4 }, {}]);
    expect(stretches).toMatchObject([{ fromM: 0, toM: 200, pct: 7 }, { grade: 'unreported' }]);
  });

  test('equal readings from different survey rows stay separate', () => {
    expect(
      buildCourse([
        { slopePct: 7, row: 4 },
        { slopePct: 7, row: 5 },
      ]).stretches,
    ).toHaveLength(2);
  });

  test('the steepest segment is never averaged away', () => {
    holds(
      fc.property(routeArbitrary, (route) => {
        const expectedPct = Math.max(...route.segments.map(({ slopePct }) => Math.abs(slopePct ?? 0)));
        expect(summarise(courseOf(route)).steepestPct ?? 0).toBe(expectedPct);
      }),
    );
  });
});

describe('reversal', () => {
  test('reversing twice restores the route', () => {
    holds(fc.property(routeArbitrary, (route) => void expect(reverseRoute(reverseRoute(route))).toEqual(route)));
  });

  test('climbs and descents swap, and undirected slopes do not', () => {
    holds(
      fc.property(routeArbitrary, (route) => {
        const { up, down, undirected } = summarise(courseOf(route));
        expect(summarise(courseOf(reverseRoute(route)))).toMatchObject({ up: down, down: up, undirected });
      }),
    );
  });

  test('the colours come in the opposite order', () => {
    const getGrades = (route) => courseOf(route).stretches.map(({ grade }) => grade);
    holds(
      fc.property(routeArbitrary, (route) => {
        expect(getGrades(reverseRoute(route))).toEqual(getGrades(route).reverse());
      }),
    );
  });

  test('obstacles are measured from the other end', () => {
    const route = buildRoute(
      [{}],
      [
        { kind: 'steps', atM: 10 },
        { kind: 'lip', atM: 100 },
      ],
    );
    expect(reverseRoute(route).obstacles).toMatchObject([
      { kind: 'lip', atM: 0 },
      { kind: 'steps', atM: 90 },
    ]);
  });
});

describe('summary', () => {
  test('the longest climb spans consecutive uphill readings', () => {
    const course = buildCourse([{ slopePct: 3 }, { slopePct: 9, lengthM: 30 }, {}, { slopePct: 6, lengthM: 120 }]);
    expect(summarise(course).longestClimbM).toBe(130);
  });

  test('a reading without a length counts as a spot, not as measured metres', () => {
    const course = buildCourse([{ slopePct: 9, lengthM: 10, noLength: true }, { slopePct: 3, lengthM: 40 }, {}]);
    expect(summarise(course)).toMatchObject({ measuredM: 40, measuredSpots: 1 });
  });

  test.each([
    ['manual', 10],
    ['powered', 4],
    ['cane', 8],
  ])('480 level metres take a %s user %d minutes', (mobility, expectedMinutes) => {
    expect(roughMinutes(buildCourse([{ slopePct: 0, lengthM: 480 }]), PRESETS[mobility])).toBe(expectedMinutes);
  });

  test('speed falls to a fifth at the limit', () => {
    expect(roughMinutes(buildCourse([{ slopePct: 14, lengthM: 120 }]), PRESETS.cane)).toBe(10);
  });
});

describe('itinerary', () => {
  const route = buildRoute([{}, { slopePct: 7 }], [{ kind: 'steps', atM: 150 }]);
  const buildToilet = (id, atM, offM, fields = {}) => ({
    id,
    kind: 'toilet',
    siteId: null,
    ...moveBy(getPosition(route, atM), offM, 90),
    ...fields,
  });
  const getStopIds = (siteFacilities, allFacilities) =>
    itineraryOf(courseOf(route), siteFacilities, allFacilities).flatMap(({ type, id }) => (type === 'stop' ? id : []));

  test('entries are in route order', () => {
    const entries = itineraryOf(courseOf(route), [buildToilet('gate', 50, 10)], []);
    expect(entries.map(({ type }) => type)).toEqual(['stretch', 'stop', 'stretch', 'obstacle']);
  });

  test('only public facilities near the path are listed', () => {
    expect(getStopIds([], [buildToilet('near', 50, 40), buildToilet('far', 150, 90)])).toEqual(['near']);
  });

  test('a public toilet that the site also lists appears once', () => {
    expect(getStopIds([buildToilet('site', 50, 10)], [buildToilet('public', 55, 10)])).toEqual(['site']);
  });

  test('a facility with an approximate position gets no distance along the route', () => {
    expect(getStopIds([buildToilet('site', 50, 10, { approximate: true })], [])).toEqual([]);
  });
});
