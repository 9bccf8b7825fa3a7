import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { extent, pairs } from 'd3-array';
import type { Feature, FeatureCollection, GeoJSON, GeoJsonProperties, Geometry, MultiPolygon } from 'geojson';
import { type Grid, type Heights, loadHeights } from './heights';
import { type Label, readLandmarks, type Shore } from './landmarks';
import { blurred, type Outline, toGeometry, trace, widened, withoutHoles } from './outlines';

const ISLAND_DIR = path.join(__dirname, '../../src/lib/island');

// Lengths are in grid cells of about 32 m.
const COAST = { blur: 1.1, shortestRing: 20, tolerance: 0.08, decimals: 5 };
const BANDS = { blur: 3.5, shortestRing: 40, tolerance: 0.5, decimals: 4 };
const BOUNDARY = { margin: 38, tolerance: 5, decimals: 3 };
const BAND_METRES = [50, 150, 300, 500, 750, 1100, 1500];
/** Under a half, because beaches, quays and sand spits read 0 m, as the sea does. */
const LAND_SHARE = 0.15;

const feature = (properties: GeoJsonProperties, geometry: Geometry): Feature => ({
  type: 'Feature',
  properties,
  geometry,
});

const misplaced = (name: string) =>
  new Error(`landmarks.yaml: ${name} is not on the island. Write a position as [latitude, longitude].`);

function addShore(land: Grid, shore: Shore, heights: Heights) {
  const points = shore.path.map(([lat, lng]) => heights.pointAt(lat, lng));
  if (!points.every(({ x, y }) => x >= 0 && x < land.width && y >= 0 && y < land.height)) throw misplaced(shore.name);
  for (const [from, to] of pairs(points)) {
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y)) + 1;
    for (let step = 0; step <= steps; step++) {
      const x = Math.floor(from.x + ((to.x - from.x) * step) / steps);
      const y = Math.floor(from.y + ((to.y - from.y) * step) / steps);
      land.values[y * land.width + x] = 1;
    }
  }
  // The listed points weigh more, or smoothing would wear away the tip of a pier.
  for (const { x, y } of points) land.values[Math.floor(y) * land.width + Math.floor(x)] = 2;
}

function traceCoast(heights: Heights, shores: Shore[]): Outline {
  const { grid } = heights;
  // The sea is exactly 0 m, while marshes and harbour land can read below it.
  const land = { ...grid, values: grid.values.map((metres) => (metres === 0 ? 0 : 1)) };
  for (const shore of shores) addShore(land, shore, heights);
  return withoutHoles(trace(blurred(land, COAST.blur), LAND_SHARE, COAST.shortestRing));
}

function drawBands(heights: Heights): Feature[] {
  const smooth = blurred(heights.grid, BANDS.blur);
  return BAND_METRES.map((metres, index) =>
    feature(
      { kind: 'band', level: index + 1, metres },
      toGeometry(trace(smooth, metres, BANDS.shortestRing), heights, BANDS),
    ),
  );
}

function drawLabel({ kind, rank, name, position: [lat, lng] }: Label, boundary: MultiPolygon): Feature {
  if (!booleanPointInPolygon([lng, lat], boundary)) throw misplaced(name.en);
  return feature({ kind, ...name, rank }, { type: 'Point', coordinates: [lng, lat] });
}

function boundsOf({ coordinates }: MultiPolygon) {
  const [west, east] = extent(coordinates.flat(2), ([lng]) => lng);
  const [south, north] = extent(coordinates.flat(2), ([, lat]) => lat);
  return { west, south, east, north };
}

/** Works out the app's drawing of the island and its on-island boundary from ground heights. */
export async function drawIsland(tilesDir: string, contentDir: string, outDir = ISLAND_DIR): Promise<void> {
  const [heights, { labels, shores }] = await Promise.all([loadHeights(tilesDir), readLandmarks(contentDir)]);
  const coast = traceCoast(heights, shores);
  if (coast.length === 0) throw new Error(`The tiles in ${tilesDir} show no land.`);
  const land = toGeometry(coast, heights, COAST);
  const boundary = toGeometry(widened(coast, BOUNDARY.margin, heights.grid), heights, BOUNDARY);
  const drawing: FeatureCollection = {
    type: 'FeatureCollection',
    features: [
      feature({ kind: 'coast' }, land),
      ...drawBands(heights),
      ...labels.map((label) => drawLabel(label, boundary)),
    ],
  };
  await mkdir(outDir, { recursive: true });
  const write = (name: string, data: GeoJSON) => writeFile(path.join(outDir, name), `${JSON.stringify(data)}\n`);
  await write('drawing.json', drawing);
  await write('boundary.json', feature({ landBounds: boundsOf(land) }, boundary));
}
