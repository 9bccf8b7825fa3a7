import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { button } from './app';

export const PANORAMA = 'Look around in 360°';
export const DOCENT = 'Docent video';

/** Covers the 8-bit colour quantisation and the H.264 compression of the gradient video. */
const DIRECTION_TOLERANCE_DEG = 6;

export const getViewport = (page) => page.getByRole('img', { name: /^360° view of/ });
export const getPanoramaVideo = (page) => page.frameLocator('iframe').locator('video');
export const getCurrentTime = (video) => video.evaluate((element) => element.currentTime);

export async function openPlayer(page, playerName) {
  await button(page, playerName).click();
  await expect(button(page, 'Pause video')).toBeVisible();
}

/**
 * Answers every 360° video request with a video whose colour encodes the direction: red is the column, green the row
 * and blue the time. It is the output of this ffmpeg filter graph:
 * `nullsrc=s=512x256:r=2:d=4,format=gbrp,geq=r=255*X/W:g=255*Y/H:b=64*T`
 */
export function serveGradientVideo(backend) {
  const body = readFileSync('e2e/fixtures/gradient-360.mp4');
  backend.intercept = (request, reply) => /^\/media\/.*view360/.test(request.url) && reply.type('video/mp4').send(body);
}

/** Decodes the screen pixel of the gradient video that lies `offsetX` px right of the viewport's centre. */
export async function readGradientPixel(page, offsetX = 0) {
  const { x, y } = await getViewportCentre(page);
  // Cropped here, because Chromium resizes the view for a clipped screenshot, which can disturb the next input event.
  const pixel = sharp(await page.screenshot()).extract({ left: x + offsetX, top: y, width: 1, height: 1 });
  const [red, green, blue] = await pixel.raw().toBuffer();
  return { bearing: (red / 255) * 360 - 180, pitch: 90 - (green / 255) * 180, timeS: blue / 64 };
}

/** Waits until the centre of the rendered gradient video shows `bearing` (-180 to 180) and `pitch`. */
export function expectDirection(page, { bearing = 0, pitch = 0 }) {
  return expect(async () => {
    const actual = await readGradientPixel(page);
    const errorDeg = Math.hypot(actual.bearing - bearing, actual.pitch - pitch);
    expect(errorDeg, JSON.stringify(actual)).toBeLessThan(DIRECTION_TOLERANCE_DEG);
  }).toPass({ timeout: 20_000 });
}

/** The angle that 300 px across the centre of the rendered gradient video span. Negative if it is mirrored. */
export async function readHorizontalSpan(page) {
  const left = await readGradientPixel(page, -150);
  const right = await readGradientPixel(page, 150);
  return right.bearing - left.bearing;
}

async function getViewportCentre(page) {
  const { x, y, width, height } = await getViewport(page).boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Waits until Chromium routes input at the viewport's centre to the sandboxed frame, and returns that point. */
async function hoverViewportCentre(page) {
  const { x, y } = await getViewportCentre(page);
  await expect(async () => {
    await page.mouse.move(x, y);
    expect(await page.frameLocator('iframe').locator('canvas:hover').count()).toBe(1);
  }).toPass({ timeout: 20_000 });
  return { x, y };
}

/** Drags with the mouse from the viewport's centre by `deltaX` and `deltaY` px. */
export async function dragMouse(page, deltaX, deltaY) {
  const { x, y } = await hoverViewportCentre(page);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 3 });
  await page.mouse.up();
}

/** Each argument is the path of one finger, as `[x, y]` offsets from the viewport's centre. */
export async function dragFingers(page, ...paths) {
  const { x, y } = await hoverViewportCentre(page);
  const devtools = await page.context().newCDPSession(page);
  for (const index of paths[0].keys()) {
    const touchPoints = paths.map((path, id) => ({ id, x: x + path[index][0], y: y + path[index][1] }));
    await devtools.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
