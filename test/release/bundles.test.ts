import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from '../../tools/run-expo';

const OUTPUT = 'build/release-check';

beforeAll(
  () =>
    runExpo(['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT], {
      quiet: true,
      env: { NODE_ENV: 'production' },
    }),
  1_200_000,
);

function sourcesOf(platform) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
}

test.each(['ios', 'android', 'web'])(
  'the %s bundle holds the app, and nothing from dev/, test/ or the backend',
  (platform) => {
    const ours = sourcesOf(platform).filter((source) => !source.includes('node_modules'));
    expect(ours).toContain('/src/root.tsx');
    expect(ours.filter((source) => /^\/(dev|test|e2e|bench|scripts|server|tools)\//.test(source))).toEqual([]);
  },
);

test.each([
  ['ios', '@rnmapbox', 'maplibre'],
  ['android', '@rnmapbox', 'maplibre'],
  ['web', 'maplibre', '@rnmapbox'],
])('the %s bundle draws its map with %s and holds no %s', (platform, used, unused) => {
  const sources = sourcesOf(platform);
  expect(sources.some((source) => source.includes(used))).toBe(true);
  expect(sources.filter((source) => source.includes(unused))).toEqual([]);
});
