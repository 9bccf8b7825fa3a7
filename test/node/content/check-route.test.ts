import { findRouteFaults } from '../../../scripts/content/check-route';
import { loadContent } from '../../../scripts/content/load';
import { toLatLng } from '../../../scripts/formats/common';
import { moveBy } from '../../../src/lib/geo';
import { inventedRoute, inventedSite } from '../../support/content-folder';
import { curatorProject } from './command';

const ROUTE_FILE = 'sites/place-0001/route.yaml';
const SITE_POSITION = toLatLng(inventedSite(0).position);

function createPoint(row, eastM, { northM = 0, ...fields } = {}) {
  const { lat, lng } = moveBy(moveBy(SITE_POSITION, eastM, 90), northM, 0);
  return { at: [lat, lng], row, ...fields };
}

async function checkPoints(points) {
  const project = curatorProject(1);
  project.write(ROUTE_FILE, { ...inventedRoute(0), points });
  const { findings } = await loadContent(project.contentDir);
  return { problems: findings.problems, warnings: findings.warnings, lines: project.read(ROUTE_FILE).split('\n') };
}

const withSlope = (slope) => [createPoint(2, 0), createPoint(3, 30, { slope }), createPoint(4, 100)];

test.each([
  ['a leg over 1 km', [createPoint(2, 0), createPoint(3, 1200)], 'jumps 1200 m'],
  ['a long leg that skips rows', [createPoint(2, 0), createPoint(5, 400)], 'gap of 400 m'],
  ['a long leg between track points', [createPoint(2, 0), createPoint(undefined, 400)], 'gap of 400 m'],
  [
    'a long leg between two surveys',
    [createPoint(2, 0), createPoint(3, 400, { survey: { source: 'made-up-survey', file: 'other.csv' } })],
    'gap of 400 m',
  ],
  ['a point listed twice', [createPoint(2, 0), createPoint(3, 0)], 'listed twice'],
  ["another site's route", [createPoint(2, 900), createPoint(3, 950)], 'no point is within 500 m of the site'],
  ['a slope that overruns the end', withSlope({ degrees: 5, lengthM: 200 }), 'only 70 m after this point'],
  ['a slope that overruns the start', withSlope({ degrees: 5, lengthM: 60, endsHere: true }), 'only 30 m before'],
  ['a slope until an earlier row', withSlope({ degrees: 5, untilRow: 2 }), 'no later point has that row'],
  ['a slope of 100 degrees', withSlope({ degrees: [8, 100] }), 'no path is steeper than 45 degrees'],
  [
    'a reading without a row',
    [createPoint(2, 0), createPoint(undefined, 30, { slope: { degrees: 5 } })],
    'names no survey row',
  ],
])('%s is one problem', async (_name, points, expectedMessage) => {
  const { problems } = await checkPoints(points);
  expect(problems.map(({ message }) => message)).toEqual([expect.stringContaining(expectedMessage)]);
});

test('swapped coordinates are one problem, on the line of their point', async () => {
  const points = [createPoint(2, 0), createPoint(3, 30), createPoint(4, 60)];
  points[1].at.reverse();
  const { problems, lines } = await checkPoints(points);
  const line = lines.findIndex((text) => text.includes('[ 126.')) + 1;
  expect(problems).toMatchObject([{ line, message: expect.stringContaining('the two are swapped') }]);
});

test('a point far off the line is a warning, not a problem', async () => {
  const result = await checkPoints([createPoint(2, 0), createPoint(3, 20, { northM: 300 }), createPoint(4, 40)]);
  expect(result).toMatchObject({ problems: [], warnings: [{ message: expect.stringContaining('straight back') }] });
});

test.each([
  ['a long leg between consecutive rows', [createPoint(2, 0), createPoint(3, 650)]],
  ['a long leg that skips one row', [createPoint(2, 0), createPoint(4, 650)]],
  [
    'a long leg whose skipped rows are elsewhere on the route',
    [createPoint(2, 0), createPoint(5, 650), createPoint(4, 700), createPoint(3, 750)],
  ],
  ['a slope slightly longer than the straight legs', withSlope({ degrees: 5, lengthM: 80 })],
  ['a short side trip and back', [createPoint(2, 0), createPoint(3, 60), createPoint(4, 1)]],
])('%s has no fault', (_name, points) => expect(findRouteFaults(points)).toEqual([]));

describe('the shipped routes', () => {
  let content;
  beforeAll(async () => (content = await loadContent('content')));

  test('have no problem or warning', () => {
    const { problems, warnings } = content.findings;
    expect([...problems, ...warnings].filter(({ file }) => file.endsWith('route.yaml'))).toEqual([]);
  });

  test('cover at least 80 sites', () => {
    expect(content.sites.filter(({ route }) => route).length).toBeGreaterThanOrEqual(80);
  });

  test('have measured slopes at 55 sites or more', () => {
    const measured = content.sites.filter(({ route }) => route?.segments.some(({ slopePct }) => slopePct !== null));
    expect(measured.length).toBeGreaterThanOrEqual(55);
  });
});
