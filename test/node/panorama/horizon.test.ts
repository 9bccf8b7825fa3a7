import { distanceM, moveBy } from '@/lib/geo';
import { measureHorizon } from '../../../scripts/panorama/measure';

const VIEWPOINT = { lat: 33.3, lng: 126.5 };
const GROUND_HEIGHT_M = 10;

function createCone(name: string, bearing: number, distance: number, heightM: number) {
  const summit = moveBy(VIEWPOINT, distance, bearing);
  return {
    label: { kind: 'peak', rank: 2, name: { en: name, ko: name }, position: [summit.lat, summit.lng] },
    getHeight: (position) => heightM * (1 - distanceM(summit, position) / 1000),
  };
}

const CONES = [
  createCone('Near Cone', 60, 3000, 316),
  createCone('Occluded Cone', 60, 12_000, 400),
  createCone('Far Cone', 290, 40_000, 1500),
];
const COAST_LATITUDE = moveBy(VIEWPOINT, 300, 180).lat;

/** A plain with three cones, and the sea to the south. */
const getHeight = (lat: number, lng: number) =>
  lat < COAST_LATITUDE ? 0 : Math.max(GROUND_HEIGHT_M, ...CONES.map((cone) => cone.getHeight({ lat, lng })));

let horizon;
beforeAll(() => {
  const [, occludedCone, farCone] = CONES;
  horizon = measureHorizon(getHeight, VIEWPOINT, [occludedCone.label, farCone.label]);
});

test('the skyline peaks at the bearing of a cone', () => {
  expect(horizon.middle.indexOf(Math.max(...horizon.middle))).toBe(60);
});

test('a summit 300 m above the eye and 3 km away is 5.7° high, within 0.1°', () => {
  expect(Math.abs(horizon.middle[60] - 57)).toBeLessThanOrEqual(1);
});

test("the Earth's curvature lowers a summit 40 km away below its flat-ground angle of 2.1°", () => {
  expect(horizon.far[290]).toBeGreaterThanOrEqual(17);
  expect(horizon.far[290]).toBeLessThanOrEqual(20);
});

test('the sea is recorded at its distance', () => {
  expect(Math.abs(horizon.shore[180] - 300)).toBeLessThan(20);
});

test('inland bearings have no sea', () => {
  expect([300, 0, 60].map((bearing) => horizon.shore[bearing])).toEqual([0, 0, 0]);
});

test('only a peak that forms the skyline is named', () => {
  expect(horizon.sights).toEqual([{ name: { en: 'Far Cone', ko: 'Far Cone' }, bearing: 290, metres: 40_000 }]);
});
