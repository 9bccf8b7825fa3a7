import { join } from 'node:path';
import { panoramaFingerprint } from '../../../scripts/panorama';
import { inventedId, inventedSite, inventProject } from '../../support/content-folder';

const SITE_PATH = `sites/${inventedId(0)}`;
const SITE = inventedSite(0);
const [BENCH] = SITE.facilities;
const [LAT, LNG] = SITE.position;

let project;
let originalFingerprint;
const getFingerprint = () => panoramaFingerprint(join(project.contentDir, SITE_PATH));

function writeHorizon(from) {
  const profile = Array(360).fill(10);
  const horizon = { from, near: profile, middle: profile, far: profile, shore: profile, sights: [] };
  project.write(`${SITE_PATH}/horizon.json`, JSON.stringify(horizon));
}

beforeEach(async () => {
  project = inventProject(1);
  originalFingerprint = await getFingerprint();
});
afterEach(() => project.remove());

// A recorded value. Code that changes it also invalidates the committed view360.mp4 files.
test('the fingerprint is independent of the machine and the directory', () => {
  expect(originalFingerprint).toBe('3d5b5477bf39');
});

test.each([
  ['a facility moves', { facilities: [{ ...BENCH, position: [LAT - 0.001, LNG] }] }],
  ['a facility becomes inaccessible', { facilities: [{ ...BENCH, accessible: false }] }],
  ['the site moves', { position: [LAT + 0.001, LNG] }],
])('the fingerprint changes when %s', async (_name, changes) => {
  project.write(`${SITE_PATH}/site.yaml`, { ...SITE, ...changes });
  expect(await getFingerprint()).not.toBe(originalFingerprint);
});

test('the fingerprint ignores the hours and the phone number', async () => {
  project.write(`${SITE_PATH}/site.yaml`, { ...SITE, hours: undefined, phone: undefined });
  expect(await getFingerprint()).toBe(originalFingerprint);
});

test('the fingerprint changes when the horizon is measured', async () => {
  writeHorizon({ lat: LAT, lng: LNG });
  expect(await getFingerprint()).not.toBe(originalFingerprint);
});

test('a horizon measured over 100 m from the site is ignored', async () => {
  writeHorizon({ lat: LAT + 0.001, lng: LNG });
  expect(await getFingerprint()).toBe(originalFingerprint);
});

test('a truncated horizon.json is reported by name', async () => {
  project.write(`${SITE_PATH}/horizon.json`, '{"from":');
  await expect(getFingerprint()).rejects.toThrow(/horizon\.json.*damaged/);
});
