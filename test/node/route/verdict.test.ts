import fc from 'fast-check';
import { courseOf } from '@/lib/route/course';
import { ownNeeds, PRESETS } from '@/lib/route/needs';
import { reverseRoute } from '@/lib/route/reverse';
import { getVerdict } from '@/lib/route/verdict';
import { holds } from '../../support/property';
import { buildRoute } from '../../support/route-builder';
import { needsArbitrary, routeArbitrary } from './arbitraries';

const LEVEL = [{ slopePct: 0 }];

const getOutcome = (mobility, legs, obstacles?) =>
  getVerdict(courseOf(buildRoute(legs, obstacles)), PRESETS[mobility]).outcome;
const getSegments = (stretches) => stretches.flatMap(({ pieces }) => pieces.map(({ segment }) => segment));
const checkProperty = (assert) => holds(fc.property(routeArbitrary, needsArbitrary, assert));

test.each([
  ['manual', 8, 10],
  ['powered', 12, 12],
  ['cane', 14, 14],
  ['walker', 8.33, 8.33],
  ['stroller', 8.33, 8.33],
])('the %s limits are %d up and %d down, inclusive', (mobility, upPct, downPct) => {
  const legs = [upPct, upPct + 0.01, -downPct, -downPct - 0.01].map((slopePct) => ({ slopePct }));
  const { overLimit } = getVerdict(courseOf(buildRoute(legs)), PRESETS[mobility]);
  expect(overLimit.map(({ fromM }) => fromM)).toEqual([100, 300]);
});

test('exactly the segments over a limit are reported, with both limits applied to an undirected slope', () => {
  checkProperty((route, needs) => {
    const expected = route.segments.filter(({ slopePct, noDirection }) => {
      const possibleSlopes = noDirection ? [slopePct, -slopePct] : [slopePct];
      return possibleSlopes.some((pct) => pct > needs.upPct || -pct > needs.downPct);
    });
    expect(getSegments(getVerdict(courseOf(route), needs).overLimit)).toEqual(expected);
  });
});

test('raising the limits never adds a hazard', () => {
  checkProperty((route, needs) => {
    const higherLimits = ownNeeds({ ...needs, upPct: needs.upPct + 2, downPct: needs.downPct + 2 });
    const { hazards } = getVerdict(courseOf(route), needs);
    expect(hazards).toEqual(expect.arrayContaining(getVerdict(courseOf(route), higherLimits).hazards));
  });
});

test('red and unmeasured slopes are named whatever the limits', () => {
  checkProperty((route, needs) => {
    const expected = route.segments.filter(
      ({ slopePct, reported }) => Math.abs(slopePct) > 8.33 || reported === 'sloped',
    );
    expect(getSegments(getVerdict(courseOf(route), needs).rankedHazards)).toEqual(expect.arrayContaining(expected));
  });
});

test('a route with any gap in its data is never clear', () => {
  checkProperty((route, needs) => {
    fc.pre(
      route.segments.some(
        ({ slopePct, reported, noLength }) => noLength || (slopePct === null && reported !== 'level'),
      ),
    );
    expect(getVerdict(courseOf(route), needs).outcome).not.toBe('clear');
  });
});

test('both directions agree on the slopes that are over a limit either way', () => {
  checkProperty((route, needs) => {
    function getSlopesOverLimit(directedRoute) {
      const { overLimit, overLimitReversed } = getVerdict(courseOf(directedRoute), needs);
      return [...overLimit, ...overLimitReversed].map(({ pct }) => pct).sort();
    }
    expect(getSlopesOverLimit(reverseRoute(route))).toEqual(getSlopesOverLimit(route));
  });
});

test('a descent that is too steep to climb back is reported', () => {
  expect(getOutcome('manual', [{ slopePct: -9 }])).toBe('overReversed');
});

test('a loop is not judged in reverse', () => {
  expect(getOutcome('manual', [{ slopePct: -9 }, { bearingDeg: 120 }, { bearingDeg: 240 }])).toBe('steep');
});

test.each([
  [{ kind: 'steps' }, 'steps', 'care'],
  [{ kind: 'steps', avoidable: true }, 'clear', 'clear'],
  [{ kind: 'lip', heightCm: 2 }, 'clear', 'clear'],
  [{ kind: 'lip', heightCm: 2.5 }, 'over', 'care'],
  [{ kind: 'lip' }, 'care', 'care'],
  [{ kind: 'narrow', widthCm: 90 }, 'clear', 'clear'],
  [{ kind: 'narrow', widthCm: 89 }, 'narrow', 'clear'],
  [{ kind: 'narrow' }, 'care', 'clear'],
  [{ kind: 'crossSlope' }, 'care', 'care'],
  [{ kind: 'traffic' }, 'care', 'care'],
])('%j is "%s" on wheels and "%s" with a cane', (obstacle, expectedOnWheels, expectedWithCane) => {
  const obstacles = [{ atM: 50, ...obstacle }];
  for (const mobility of ['manual', 'powered', 'walker', 'stroller']) {
    expect(getOutcome(mobility, LEVEL, obstacles)).toBe(expectedOnWheels);
  }
  expect(getOutcome('cane', LEVEL, obstacles)).toBe(expectedWithCane);
});

test.each([
  ['sand', 'over'],
  ['gravel', 'over'],
  ['cobble', 'care'],
  ['grass', 'care'],
  ['deck', 'clear'],
])('level %s is "%s" for a powered chair', (surface, expectedOutcome) => {
  expect(getOutcome('powered', [{ slopePct: 0, surface }])).toBe(expectedOutcome);
});

test('the steepest slope is named first', () => {
  const course = courseOf(buildRoute([{ reported: 'sloped' }, { slopePct: 9 }, { slopePct: -21 }]));
  expect(getVerdict(course, PRESETS.walker).rankedHazards.map(({ pct }) => pct)).toEqual([21, 9, null]);
});

test('steps outrank a steep slope before needs are chosen', () => {
  expect(getOutcome(undefined, [{ slopePct: 20 }], [{ kind: 'steps', atM: 90 }])).toBe('steps');
});
