import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type LatLng, moveBy, pointBetween } from '../../src/lib/geo';
import { times } from '../art/shapes';
import { illustratedSites } from '../art/site-folders';
import { type Heights, loadHeights } from '../terrain/heights';
import { type Label, readLandmarks } from '../terrain/landmarks';
import { degreesApart, sightline, thinOut } from './compass';
import { type Horizon, HORIZON_FILE } from './horizon';
import { isOutdoors, readViewpoint } from './view';

type HeightAt = Heights['heightAt'];

const REACH_M = 60_000;
const NEAR_M = 600;
const MIDDLE_M = 6_000;
// The heights include roofs and treetops, so look from above them and ignore the closest.
const EYE_M = 6;
const CLUTTER_M = 120;
const SEA_LEVEL_M = 0.3;
/** Sea this close counts as in view behind anything lower than `LOW_BANK_DEG`, such as a dune or a cliff edge. */
const SEASIDE_M = 450;
const LOW_BANK_DEG = 2.5;
/** The Earth's radius, enlarged for the bending of light. */
const SIGHT_RADIUS_M = 7_320_000;
const LABEL_WIDTH_DEG = 20;
const MOUNTAIN_WIDTH_M = 4_000;
const HILL_WIDTH_M = 500;

function lookAlong(heightAt: HeightAt, from: LatLng, bearing: number) {
  const eye = Math.max(0, heightAt(from.lat, from.lng)) + EYE_M;
  const end = moveBy(from, REACH_M, bearing);
  const samples = [];
  let hiddenBelow = -90;
  for (let metres = 20; metres < REACH_M; metres += Math.max(16, metres / 200)) {
    const { lat, lng } = pointBetween(from, end, metres / REACH_M);
    const height = heightAt(lat, lng);
    const angle = (Math.atan2(height - eye - metres ** 2 / (2 * SIGHT_RADIUS_M), metres) * 180) / Math.PI;
    samples.push({ metres, angle, hiddenBelow, wet: height < SEA_LEVEL_M });
    if (metres > CLUTTER_M) hiddenBelow = Math.max(hiddenBelow, angle);
  }
  return samples;
}

type Ray = ReturnType<typeof lookAlong>;

function skyline(ray: Ray, fromM: number, toM: number): number {
  const angles = ray.filter(({ metres }) => metres > fromM && metres <= toM).map(({ angle }) => angle);
  return Math.round(Math.max(0, ...angles) * 10);
}

function shore(ray: Ray): number {
  const sea = ray.find(({ metres, angle, hiddenBelow }, index) => {
    const inView = angle >= hiddenBelow || (metres < SEASIDE_M && hiddenBelow < LOW_BANK_DEG);
    return inView && ray.slice(index, index + 6).every(({ wet }) => wet);
  });
  return Math.round(sea?.metres ?? 0);
}

/** A name goes above the skyline, so it is given only to what forms the skyline. */
function formsSkyline(ray: Ray, atM: number, widthM: number): boolean {
  const top = skyline(ray, Math.max(CLUTTER_M, atM / 2, atM - widthM), atM + widthM);
  return top >= 2 && top >= skyline(ray, CLUTTER_M, REACH_M);
}

export function measureHorizon(heightAt: HeightAt, from: LatLng, labels: Label[]): Horizon {
  const rays = times(360, (bearing) => lookAlong(heightAt, from, bearing));
  const sights = labels
    .map(({ position, ...label }) => ({ ...label, ...sightline(from, position) }))
    .filter(({ kind, rank, bearing, metres }) => {
      const ray = rays[bearing] ?? [];
      const acrossWater = ray.some((sample) => sample.wet && sample.metres < metres);
      return (
        (kind === 'peak' || (kind === 'islet' && acrossWater)) &&
        formsSkyline(ray, metres, rank === 1 ? MOUNTAIN_WIDTH_M : HILL_WIDTH_M)
      );
    })
    .sort((a, b) => Number(b.rank === 1) - Number(a.rank === 1) || a.metres - b.metres)
    .map(({ name, bearing, metres }) => ({ name, bearing, metres }));
  return {
    from,
    near: rays.map((ray) => skyline(ray, CLUTTER_M, NEAR_M)),
    middle: rays.map((ray) => skyline(ray, NEAR_M, MIDDLE_M)),
    far: rays.map((ray) => skyline(ray, MIDDLE_M, REACH_M)),
    shore: rays.map(shore),
    sights: thinOut(sights, (a, b) => degreesApart(a.bearing, b.bearing) < LABEL_WIDTH_DEG),
  };
}

/** Writes horizon.json for the given sites, or for all, whose 360° view is outdoors. */
export async function measureHorizons(contentDir: string, tilesDir: string, ids?: string[]): Promise<void> {
  const [{ heightAt }, { labels }] = await Promise.all([loadHeights(tilesDir), readLandmarks(contentDir)]);
  for (const siteDir of await illustratedSites(contentDir, ids)) {
    const { position, around } = readViewpoint(siteDir);
    if (!isOutdoors(around)) continue;
    const lines = Object.entries(measureHorizon(heightAt, position, labels)).map(
      ([key, value]) => `  "${key}": ${JSON.stringify(value)}`,
    );
    await writeFile(path.join(siteDir, HORIZON_FILE), `{\n${lines.join(',\n')}\n}\n`);
  }
}
