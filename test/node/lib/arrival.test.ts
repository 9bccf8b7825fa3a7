import { updateVisits } from '@/lib/arrival';
import { createGuide } from '@/lib/guide';
import { createCatalogue, createSite, offsetOrigin, ORIGIN } from '../../support/nearby-fixture';

const HOUR_MS = 3_600_000;
const trailEnd = offsetOrigin(3000, 90);
const segment = { fromLat: ORIGIN.lat, fromLng: ORIGIN.lng, toLat: trailEnd.lat, toLng: trailEnd.lng };
const guide = createGuide(
  createCatalogue({
    sites: [createSite('trail', 0, 0, { routeId: 'trail' }), createSite('museum', 300)],
    routes: [{ id: 'trail', segments: [{ ...segment, lengthM: 3000, slopePct: 0 }] }],
  }),
);

/** Returns the id of each site at which a visit starts along `fixes`. */
function listArrivals(fixes) {
  let activeVisits = [];
  return fixes.flatMap(({ at = 0, accuracyM = 5, ...position }) => {
    const { visits, arrivedSite } = updateVisits(guide, activeVisits, { ...position, accuracyM, at }, at);
    activeVisits = visits;
    return arrivedSite?.id ?? [];
  });
}

test.each([
  ['passing 200 m away is no arrival', [offsetOrigin(200, 180)], []],
  ['an inaccurate fix is no arrival', [{ ...ORIGIN, accuracyM: 500 }], []],
  [
    'crossing the arrival radius repeatedly is one visit',
    [100, 140, 100].map((metres) => offsetOrigin(metres, 180)),
    ['trail'],
  ],
  ['walking a 3 km route and returning is one visit', [ORIGIN, trailEnd, ORIGIN], ['trail']],
  [
    'alternating between neighbouring sites is one visit each',
    [ORIGIN, offsetOrigin(300), ORIGIN],
    ['trail', 'museum'],
  ],
  ['leaving and returning is a second visit', [ORIGIN, offsetOrigin(2000, 180), ORIGIN], ['trail', 'trail']],
  ['returning the next day is a second visit', [ORIGIN, { ...ORIGIN, at: 24 * HOUR_MS }], ['trail', 'trail']],
])('%s', (_, fixes, expectedIds) => {
  expect(listArrivals(fixes)).toEqual(expectedIds);
});
