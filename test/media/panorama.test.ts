import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { moveBy } from '@/lib/geo';
import { ffmpeg, ffprobe } from '../../scripts/media/ffmpeg';
import { panoramaFingerprint, renderPanorama } from '../../scripts/panorama';
import { LOOP } from '../../scripts/panorama/movers';
import { inventedId, inventedSite, inventProject } from '../support/content-folder';

/** Frames are decoded to greyscale at 2 px a degree. */
const [WIDTH, HEIGHT] = [720, 360];
const SITE_PATH = `sites/${inventedId(0)}`;

const project = inventProject(1);
const siteDirectory = join(project.contentDir, SITE_PATH);
const videoFile = join(siteDirectory, 'view360.mp4');
let frames: Buffer[];

beforeAll(async () => {
  const site = inventedSite(0);
  const { lat, lng } = moveBy({ lat: site.position[0], lng: site.position[1] }, 200, 90);
  project.write(`${SITE_PATH}/site.yaml`, { ...site, facilities: [{ ...site.facilities[0], position: [lat, lng] }] });
  await renderPanorama(siteDirectory);

  const rawFile = join(project.root, 'frames.gray');
  await ffmpeg(['-i', videoFile, '-s', `${WIDTH}x${HEIGHT}`, '-pix_fmt', 'gray', '-f', 'rawvideo', rawFile]);
  const bytes = await readFile(rawFile);
  frames = Array.from({ length: LOOP.frames }, (_, index) =>
    bytes.subarray(index * WIDTH * HEIGHT, (index + 1) * WIDTH * HEIGHT),
  );
}, 600_000);
afterAll(() => project.remove());

const countChangedPixels = (first: Uint8Array, second: Uint8Array) =>
  first.filter((luma, index) => Math.abs(luma - second[index]) > 16).length;

const getColumn = (column: number) => frames[0].filter((_, index) => index % WIDTH === column);

/** Near-white pixels at a bearing, from 14° to 19° below the horizon, where the first row of signs is. */
const countSignPixels = (bearing: number) =>
  getColumn(((bearing + 180) % 360) * 2)
    .subarray(208, 218)
    .filter((luma) => luma > 230).length;

test('the video is one equirectangular H.264 stream', async () => {
  expect((await ffprobe(videoFile)).streams).toMatchObject([{ codec_name: 'h264', width: 2560, height: 1280 }]);
});

test('the index precedes the media data, for fast start', async () => {
  expect((await readFile(videoFile, 'latin1')).match(/moov|mdat/g).slice(0, 2)).toEqual(['moov', 'mdat']);
});

test('a facility to the east has its sign in the east, not the west', () => {
  expect(countSignPixels(90)).toBeGreaterThan(0);
  expect(countSignPixels(270)).toBe(0);
});

test('the left and right edges join', () => {
  expect(countChangedPixels(getColumn(0), getColumn(WIDTH - 1))).toBeLessThan(HEIGHT * 0.05);
});

test('the picture moves', () => {
  expect(countChangedPixels(frames[0], frames[LOOP.frames / 2])).toBeGreaterThan(100);
});

test('the last frame leads into the first without a jump', () => {
  const stepSizes = frames.slice(1).map((frame, index) => countChangedPixels(frames[index], frame));
  expect(countChangedPixels(frames.at(-1), frames[0])).toBeLessThan(2 * Math.max(...stepSizes));
});

test('view360.json holds the current fingerprint and the description', async () => {
  expect(JSON.parse(project.read(`${SITE_PATH}/view360.json`))).toEqual({
    fingerprint: await panoramaFingerprint(siteDirectory),
    description: {
      en: expect.stringContaining('East: rest area at 200 m.'),
      ko: expect.stringContaining('동쪽: 200 m 거리에 쉼터.'),
    },
  });
});
