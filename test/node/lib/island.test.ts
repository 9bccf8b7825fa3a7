import { gzipSync } from 'node:zlib';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { distanceM, moveBy } from '@/lib/geo';
import drawing from '@/lib/island/drawing.json';
import { ISLAND_BOUNDS, isOnIsland } from '@/lib/island/on-island';

const ofKind = (...kinds) => drawing.features.filter((feature) => kinds.includes(feature.properties.kind));
const [coast] = ofKind('coast');
const coastPoints = coast.geometry.coordinates.flat(2).map(([lng, lat]) => ({ lat, lng }));
const landMassAt = (point) =>
  coast.geometry.coordinates.findIndex((coordinates) => booleanPointInPolygon(point, { type: 'Polygon', coordinates }));
const HALLASAN = [126.5297, 33.3602];
const between = (min, max) => fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);

describe('on the island', () => {
  test.each([
    ['Hallasan', 33.3602, 126.5297],
    ['Udo', 33.5195, 126.951],
    ['the pier on Gapado', 33.176, 126.2714],
    ['Marado', 33.1186, 126.2671],
    ['Biyangdo', 33.4096, 126.2257],
    ['the cruise terminal at Jeju Port', 33.5262, 126.5437],
    ['the end of the breakwater at Unjin', 33.207, 126.2593],
  ])('takes in %s', (_, lat, lng) => {
    expect(isOnIsland({ lat, lng })).toBe(true);
  });

  test.each([
    ['Chuja', 33.9627, 126.2956],
    ['Seoul', 37.5665, 126.978],
    ['open sea inside the bounds', 33.55, 126.2],
    ['the strait between Gapado and Marado', 33.144, 126.27],
    ['a position with its halves swapped', 126.5297, 33.3602],
    ['a position that is not a number', NaN, NaN],
  ])('leaves out %s', (_, lat, lng) => {
    expect(isOnIsland({ lat, lng })).toBe(false);
  });

  test('takes in everywhere within 900 m of the coast', () => {
    fc.assert(
      fc.property(fc.constantFrom(...coastPoints), between(0, 900), between(0, 360), (point, metres, toward) =>
        isOnIsland(moveBy(point, metres, toward)),
      ),
      { seed: 1950, numRuns: 2000 },
    );
  });

  test('takes in all the land, and no sea more than 1.5 km out', () => {
    fc.assert(
      fc.property(between(33.05, 33.65), between(126.05, 127.05), (lat, lng) => {
        const isLand = landMassAt([lng, lat]) >= 0;
        fc.pre(isLand || coastPoints.every((point) => distanceM(point, { lat, lng }) > 1500));
        expect(isOnIsland({ lat, lng })).toBe(isLand);
      }),
      { seed: 1950, numRuns: 150 },
    );
  });

  test('the bounds touch the land on all four sides', () => {
    const lats = coastPoints.map((point) => point.lat);
    const lngs = coastPoints.map((point) => point.lng);
    expect(ISLAND_BOUNDS).toEqual({
      west: Math.min(...lngs),
      south: Math.min(...lats),
      east: Math.max(...lngs),
      north: Math.max(...lats),
    });
  });
});

describe('the drawing', () => {
  test('is under 55 kB gzipped', () => {
    expect(gzipSync(JSON.stringify(drawing)).length).toBeLessThan(55_000);
  });

  test('has seven bands that rise to Hallasan', () => {
    const bands = ofKind('band').filter((band) => booleanPointInPolygon(HALLASAN, band));
    expect(bands.map((band) => band.properties.level)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('has closed rings only', () => {
    for (const ring of ofKind('coast', 'band').flatMap((feature) => feature.geometry.coordinates.flat())) {
      expect(ring.length).toBeGreaterThan(3);
      expect(ring.at(-1)).toEqual(ring[0]);
    }
  });

  test('draws each named islet as its own land', () => {
    const masses = [HALLASAN, ...ofKind('islet').map((islet) => islet.geometry.coordinates)].map(landMassAt);
    expect(masses).not.toContain(-1);
    expect(new Set(masses).size).toBe(masses.length);
  });

  test.each([
    ['Seongsan Ilchulbong', [126.9397, 33.4594]],
    ['Seopjikoji', [126.9296, 33.4303]],
  ])('joins %s to the main island', (_, point) => {
    expect(landMassAt(point)).toBe(landMassAt(HALLASAN));
  });

  test('puts every town and peak on land', () => {
    const inTheSea = ofKind('town', 'peak').filter((label) => landMassAt(label.geometry.coordinates) < 0);
    expect(inTheSea).toEqual([]);
  });

  test('names only the mountain and the two cities with the whole island in view', () => {
    const labels = drawing.features.filter((feature) => feature.properties.rank === 1);
    expect(labels.map((label) => label.properties.en).sort()).toEqual(['Hallasan', 'Jeju City', 'Seogwipo']);
  });
});
