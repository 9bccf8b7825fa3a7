import fc from 'fast-check';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { moveBy } from '@/lib/geo';
import { courseOf } from '@/lib/route/course';
import { INITIAL_PROGRESS, updateProgress } from '@/lib/route/follow';
import { PRESETS } from '@/lib/route/needs';
import { reverseRoute } from '@/lib/route/reverse';
import { getVerdict } from '@/lib/route/verdict';
import { compileRoute } from '../../../scripts/compile/route';
import { holds } from '../../support/property';
import { buildRoute, getPosition } from '../../support/route-builder';
import { routeArbitrary } from './arbitraries';

const STEP_M = 5;
const NO_ERROR = { offsetM: 0, bearingDeg: 0 };

/** A repeating series of position errors, each within the 5 m that the fixes report. */
const errorsArbitrary = fc.array(
  fc.record({ offsetM: fc.integer({ min: 0, max: 5 }), bearingDeg: fc.integer({ min: 0, max: 359 }) }),
  { minLength: 7, maxLength: 23 },
);

function createTracker(route) {
  const course = courseOf(route);
  const tracker = {
    hazards: getVerdict(course, PRESETS.manual).hazards,
    progress: INITIAL_PROGRESS,
    /** Each warning, with the true distance to its hazard. */
    warnings: [],
    moveTo(atM, { offsetM = 0, bearingDeg = 90, accuracyM = 5 } = {}) {
      const fix = { ...moveBy(getPosition(route, atM), offsetM, bearingDeg), accuracyM, at: 0 };
      const { progress, warnings } = updateProgress(course, tracker.hazards, tracker.progress, fix);
      tracker.progress = progress;
      tracker.warnings.push(...warnings.map(({ id, fromM }) => ({ id, leadM: fromM - atM })));
      return progress.status;
    },
  };
  return tracker;
}

/** Walks from the start until arrival, as the app does, and records each step. */
function walkRoute(route, errors = [NO_ERROR]) {
  const tracker = createTracker(route);
  const steps = [];
  for (let atM = 0; atM < courseOf(route).totalM + STEP_M && tracker.progress.status !== 'arrived'; atM += STEP_M) {
    const status = tracker.moveTo(atM, errors[steps.length % errors.length]);
    steps.push({ atM, status, errorM: Math.abs(tracker.progress.atM - atM) });
  }
  return { ...tracker, steps };
}

const getIds = (records) => records.map(({ id }) => id);

/** A hazard within 15 m of the start cannot be announced any earlier than at the start. */
const findLateWarnings = ({ warnings, hazards }) =>
  warnings.filter(({ id, leadM }) => leadM < Math.min(15, hazards.find((hazard) => hazard.id === id).fromM));

const STEEP_AT_100_M = buildRoute([{}, { slopePct: 12, lengthM: 20 }, {}]);

describe('warnings', () => {
  test('every hazard is announced exactly once, in order', () => {
    holds(
      fc.property(routeArbitrary, errorsArbitrary, (route, errors) => {
        const { warnings, hazards } = walkRoute(route, errors);
        expect(getIds(warnings)).toEqual(getIds(hazards));
      }),
      60,
    );
  });

  test('a warning comes 25 to 40 m ahead', () => {
    holds(
      fc.property(errorsArbitrary, (errors) => {
        const [{ leadM }] = walkRoute(STEEP_AT_100_M, errors).warnings;
        return leadM >= 25 && leadM <= 40;
      }),
      60,
    );
  });

  test('leaving and re-entering the range does not repeat a warning', () => {
    const tracker = createTracker(STEEP_AT_100_M);
    for (const atM of [50, 70, 55, 75, 50, 90]) tracker.moveTo(atM);
    expect(tracker.warnings).toHaveLength(1);
  });

  test('steps just past a spur are announced at the junction', () => {
    const spur = [90, 270].map((bearingDeg) => ({ bearingDeg, lengthM: 30 }));
    const tracker = createTracker(buildRoute([{}, ...spur, {}], [{ kind: 'steps', atM: 170 }]));
    tracker.moveTo(95);
    expect(tracker.warnings).toHaveLength(1);
  });

  test('joining the route past a hazard does not announce it', () => {
    const tracker = createTracker(STEEP_AT_100_M);
    tracker.moveTo(150);
    expect(tracker.warnings).toEqual([]);
  });

  test('steps at the end are announced even if the next fix is the arrival', () => {
    const tracker = createTracker(buildRoute([{ lengthM: 200 }], [{ kind: 'steps', atM: 200 }]));
    tracker.moveTo(100);
    expect(tracker.moveTo(190)).toBe('arrived');
    expect(tracker.warnings).toHaveLength(1);
  });
});

describe('status', () => {
  test.each([
    ['poorFix', { accuracyM: 50 }],
    ['offPath', { offsetM: 120 }],
  ])('%s defers a warning until tracking recovers', (expectedStatus, fixOptions) => {
    const tracker = createTracker(STEEP_AT_100_M);
    expect(tracker.moveTo(75, fixOptions)).toBe(expectedStatus);
    tracker.moveTo(80);
    expect(tracker.warnings).toMatchObject([{ leadM: 20 }]);
  });

  test('accuracy that hovers at the threshold does not toggle the status', () => {
    const tracker = createTracker(STEEP_AT_100_M);
    const statuses = [29, 31, 29, 31, 20].map((accuracyM) => tracker.moveTo(10, { accuracyM }));
    expect(statuses).toEqual(['onPath', 'poorFix', 'poorFix', 'poorFix', 'onPath']);
  });

  test('moving backwards for more than 40 m is reported', () => {
    const tracker = createTracker(STEEP_AT_100_M);
    for (const atM of [50, 70, 90]) tracker.moveTo(atM);
    expect([75, 60, 45].map((atM) => tracker.moveTo(atM))).toEqual(['onPath', 'onPath', 'turnedBack']);
  });

  test('the start of a loop is not an arrival', () => {
    const loop = buildRoute([0, 90, 180, 270].map((bearingDeg) => ({ bearingDeg })));
    holds(
      fc.property(errorsArbitrary, (errors) => {
        const { status, atM } = walkRoute(loop, errors).steps.at(-1);
        return status === 'arrived' && atM > 375;
      }),
      60,
    );
  });
});

describe('a route that doubles back', () => {
  /** 300 m north, then back `gapM` to the east. The same slope is passed at 100 m and again near 480 m. */
  const buildOutAndBack = (gapM) =>
    buildRoute([
      {},
      { slopePct: 12, lengthM: 20 },
      { lengthM: 180 },
      { bearingDeg: 90, lengthM: gapM },
      { bearingDeg: 180, lengthM: 180 },
      { bearingDeg: 180, slopePct: -12, lengthM: 20 },
      { bearingDeg: 180 },
    ]);
  const checkWalks = (assert) =>
    holds(
      fc.property(fc.integer({ min: 0, max: 8 }), errorsArbitrary, (gapM, errors) => {
        assert(walkRoute(buildOutAndBack(gapM), errors));
      }),
      60,
    );

  test('progress stays on the current pass', () => {
    checkWalks(({ steps }) => expect(steps.filter(({ errorM }) => errorM > 40)).toEqual([]));
  });

  test('the turn is not reported as turning back', () => {
    checkWalks(({ steps }) => expect([...new Set(steps.map(({ status }) => status))]).toEqual(['onPath', 'arrived']));
  });

  test('the slope is announced before each pass', () => {
    checkWalks(({ warnings }) => expect(warnings.map(({ leadM }) => leadM >= 25 && leadM <= 40)).toEqual([true, true]));
  });
});

describe('every route in content/, in both directions, with position errors', () => {
  let walks;

  beforeAll(() => {
    const getRoutePath = (siteId) => `content/sites/${siteId}/route.yaml`;
    const routes = readdirSync('content/sites')
      .filter((siteId) => existsSync(getRoutePath(siteId)))
      .map((siteId) => compileRoute(siteId, parse(readFileSync(getRoutePath(siteId), 'utf8'))))
      .flatMap((route) => [route, { ...reverseRoute(route), id: `${route.id} reversed` }]);
    const errorSeries = fc.sample(errorsArbitrary, { seed: 1, numRuns: routes.length });
    walks = routes.map((route, index) => ({ route, ...walkRoute(route, errorSeries[index]) }));
  });

  const findFailingRouteIds = (isFailure) => walks.filter(isFailure).map(({ route }) => route.id);

  test('announces each hazard once', () => {
    expect(walks.length).toBeGreaterThanOrEqual(160);
    expect(findFailingRouteIds(({ warnings, hazards }) => getIds(warnings).join() !== getIds(hazards).join())).toEqual(
      [],
    );
  });

  test('announces each hazard at least 15 m ahead', () => {
    expect(findFailingRouteIds((walk) => findLateWarnings(walk).length > 0)).toEqual([]);
  });

  test('stays on the path', () => {
    expect(findFailingRouteIds(({ steps }) => steps.slice(0, -1).some(({ status }) => status !== 'onPath'))).toEqual(
      [],
    );
  });

  test('arrives within 30 m of the end', () => {
    const hasArrived = ({ route, steps }) =>
      steps.at(-1).status === 'arrived' && courseOf(route).totalM - steps.at(-1).atM <= 30;
    expect(findFailingRouteIds((walk) => !hasArrived(walk))).toEqual([]);
  });
});
