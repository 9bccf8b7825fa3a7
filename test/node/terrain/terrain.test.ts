import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { stringify } from 'yaml';
import { distanceM, moveBy } from '@/lib/geo';
import { loadHeights } from '../../../scripts/terrain/heights';
import { CONE, writeConeTiles } from './cone-island';

const SUMMIT = { kind: 'peak', rank: 1, name: { en: 'Example Peak', ko: '예시봉' }, position: [0.001, 0.002] };
let root;
let tilesDir;

beforeAll(async () => {
  root = await mkdtemp(path.join(tmpdir(), 'terrain-'));
  tilesDir = path.join(root, 'tiles');
  await writeConeTiles(tilesDir);
});
afterAll(() => rm(root, { recursive: true }));

describe('ground heights', () => {
  test('follow the ground across tile edges, and are 0 beyond the tiles', async () => {
    const { heightAt } = await loadHeights(tilesDir);
    fc.assert(
      fc.property(fc.integer({ min: 200, max: 3900 }), fc.integer({ min: 0, max: 359 }), (metres, toward) => {
        const { lat, lng } = moveBy(CONE.centre, metres, toward);
        return Math.abs(heightAt(lat, lng) - CONE.heightM * (1 - metres / CONE.radiusM)) < 3;
      }),
      { seed: 1950 },
    );
    expect(heightAt(0, 0.35)).toBe(0);
    expect(heightAt(33, 126)).toBe(0);
  });

  test('a folder with no tiles, or with a broken one, is refused by name', async () => {
    const folder = path.join(root, 'broken');
    await mkdir(path.join(folder, '11/5'), { recursive: true });
    await expect(loadHeights(folder)).rejects.toThrow('has no terrain tiles');
    await writeFile(path.join(folder, '11/5/6.png'), 'Not found');
    await expect(loadHeights(folder)).rejects.toThrow('6.png is not a readable picture');
  });
});

describe('drawing an island', () => {
  async function draw(landmarks) {
    const dir = await mkdtemp(path.join(root, 'content-'));
    await writeFile(path.join(dir, 'landmarks.yaml'), stringify(landmarks));
    const script = "require('./scripts/terrain/island.ts').drawIsland(...process.argv.slice(1))";
    const { stderr } = spawnSync(process.execPath, ['--require', 'tsx/cjs', '-e', script, tilesDir, dir, dir], {
      encoding: 'utf8',
    });
    return { dir, stderr, read: async (name) => JSON.parse(await readFile(path.join(dir, name), 'utf8')) };
  }

  function expectCircle({ geometry }, radiusM, withinM) {
    const errors = geometry.coordinates
      .flat(2)
      .map(([lng, lat]) => Math.abs(distanceM(CONE.centre, { lat, lng }) - radiusM));
    expect(errors.length).toBeGreaterThan(4);
    expect(Math.max(...errors)).toBeLessThan(withinM);
  }

  test('puts the coast, bands, labels and boundary where the ground has them', async () => {
    const { read } = await draw([SUMMIT]);
    const [coast, ...bands] = (await read('drawing.json')).features;
    expect(bands.pop()).toMatchObject({
      properties: { kind: 'peak', en: 'Example Peak', ko: '예시봉', rank: 1 },
      geometry: { coordinates: [0.002, 0.001] },
    });
    expectCircle(coast, CONE.radiusM, 100);
    expect(bands).toHaveLength(7);
    for (const band of bands) expectCircle(band, CONE.radiusM * (1 - band.properties.metres / CONE.heightM), 100);
    expectCircle(await read('boundary.json'), CONE.radiusM + 1500, 150);
  });

  test('draws a listed pier as land', async () => {
    const { read } = await draw([
      {
        kind: 'shore',
        name: 'Example pier',
        path: [
          [0, 0.035],
          [0, 0.045],
        ],
      },
    ]);
    const [coast] = (await read('drawing.json')).features;
    expect(booleanPointInPolygon([0.044, 0], coast)).toBe(true);
    expect(booleanPointInPolygon([0.044, 0.002], coast)).toBe(false);
  });

  test.each([
    [{ ...SUMMIT, position: [1, 1] }, 'Example Peak is not on the island'],
    [{ kind: 'shore', name: 'Example pier', path: [SUMMIT.position, [126, 33]] }, 'Example pier is not on the island'],
    [{ ...SUMMIT, rank: 4 }, '[0].rank'],
  ])('names a wrong landmark and writes nothing (%#)', async (landmark, message) => {
    const { dir, stderr } = await draw([landmark]);
    expect(stderr).toContain(message);
    expect(existsSync(path.join(dir, 'drawing.json'))).toBe(false);
  });
});
