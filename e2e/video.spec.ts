import { button, expectNoAxeViolations, tab } from './support/app';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/offline';
import { pointCamera } from './support/orientation';
import {
  DOCENT,
  dragFingers,
  dragMouse,
  expectDirection,
  getCurrentTime,
  getPanoramaVideo,
  getViewport,
  openPlayer,
  PANORAMA,
  readGradientPixel,
  readHorizontalSpan,
  serveGradientVideo,
} from './support/video';

/** A site without narration. */
const MEDIA_TAB = '/site/aqua-planet?tab=media';

test('acceptance 7: a site without narration has no audio player, and its 360° video plays and turns with drag', async ({
  page,
}) => {
  await page.goto('/site/aqua-planet');
  await tab(page, 'Media').click();
  await expect(button(page, PANORAMA)).toBeVisible();
  await expect(button(page, 'Play narration')).toHaveCount(0);

  await openPlayer(page, PANORAMA);
  await expect.poll(() => getCurrentTime(getPanoramaVideo(page))).toBeGreaterThan(0.5);
  await button(page, 'Pause video').click();
  await expect(button(page, 'Play video')).toBeVisible();
  await expect(page.getByRole('dialog').getByText('Facing north', { exact: true })).toBeVisible();
  await dragMouse(page, -180, 0);
  await expect(page.getByRole('dialog').getByText('Facing north-east')).toBeVisible();
  await expectNoAxeViolations(page);
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 10: in airplane mode the Map and Info show cached data, and videos are unavailable', async ({
    page,
    backend,
  }) => {
    const site = (await backend.catalogue()).sites.find(({ id }) => id === 'aqua-planet');
    const cluster = page.getByRole('button', { name: /sites, zoom in/ }).first();
    await page.goto('/');
    await expect(cluster).toBeAttached();

    await goOffline(page, backend);
    await page.reload();
    await expect(cluster).toBeAttached();
    await page.goto(`/site/${site.id}`);
    await expect(page.getByText(site.description)).toBeVisible();

    await tab(page, 'Media').click();
    for (const playerName of [PANORAMA, DOCENT]) {
      await button(page, playerName).click();
      await expect(page.getByRole('dialog').getByText('Video unavailable offline')).toBeVisible();
      await expect(button(page, 'Retry')).toBeVisible();
      await button(page, 'Close').click();
    }
  });
});

for (const playerName of [PANORAMA, DOCENT]) {
  test(`${playerName}: a rejected URL is replaced and the video plays`, async ({ page, backend, expectedErrors }) => {
    expectedErrors.push(/status of 403/);
    const countUrlRequests = () => backend.requests.filter((url) => url.startsWith('/media-url')).length;
    backend.intercept = (request, reply) =>
      request.url.includes('signature=') && countUrlRequests() === 1 && reply.code(403).send();
    await page.goto(MEDIA_TAB);
    await openPlayer(page, playerName);
    expect(countUrlRequests()).toBe(2);
  });
}

test('Retry loads the 360° page and its video once the backend is reachable again', async ({ page, backend }) => {
  await page.goto(MEDIA_TAB);
  await expect(button(page, PANORAMA)).toBeVisible();
  await backend.stop();
  await button(page, PANORAMA).click();
  await expect(button(page, 'Retry')).toBeVisible();
  await backend.start();
  await button(page, 'Retry').click();
  await expect(button(page, 'Pause video')).toBeVisible();
});

test.describe('the rendered 360° view', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, backend }) => {
    serveGradientVideo(backend);
    await page.goto(MEDIA_TAB);
    await openPlayer(page, PANORAMA);
    await expectDirection(page, { bearing: 0, pitch: 0 });
  });

  test('acceptance 7: it advances, is not mirrored, and follows the pointer on drag', async ({ page }) => {
    const { timeS } = await readGradientPixel(page);
    await expect.poll(async () => (await readGradientPixel(page)).timeS).not.toBe(timeS);
    expect(await readHorizontalSpan(page)).toBeGreaterThan(45);

    // The pixel that was at the centre ends under the pointer, 150 px (31°) from it.
    await dragMouse(page, -150, 0);
    await expectDirection(page, { bearing: 31 });
    await dragMouse(page, 0, 150);
    await expectDirection(page, { bearing: 31, pitch: 31 });
  });

  test('a touch drag rotates it without scrolling the page', async ({ page }) => {
    const panelBox = await page.getByRole('tabpanel').boundingBox();
    await dragFingers(page, [
      [0, 0],
      [0, 75],
      [0, 150],
    ]);
    await expectDirection(page, { pitch: 31 });
    expect(await page.getByRole('tabpanel').boundingBox()).toEqual(panelBox);
  });

  test('a pinch zooms it', async ({ page }) => {
    const initialSpan = await readHorizontalSpan(page);
    await dragFingers(
      page,
      [
        [-50, 0],
        [-100, 0],
      ],
      [
        [50, 0],
        [100, 0],
      ],
    );
    await expect.poll(() => readHorizontalSpan(page)).toBeLessThan(initialSpan * 0.6);
  });

  test('buttons and arrow keys rotate it, and Recentre resets it', async ({ page }) => {
    await button(page, 'Look left').click();
    await button(page, 'Look up').click();
    await expectDirection(page, { bearing: -30, pitch: 15 });
    await button(page, 'Recentre').click();
    await expectDirection(page, { bearing: 0, pitch: 0 });
    for (let count = 0; count < 4; count++) {
      await page.keyboard.press('ArrowRight');
      await page.keyboard.press('ArrowDown');
    }
    await expectDirection(page, { bearing: 30, pitch: -20 });
  });

  test('with the gyroscope on, it rotates with the device', async ({ page }) => {
    // Drops the empty event with which Chromium reports that the test machine has no sensor.
    await page.evaluate(() => {
      addEventListener('deviceorientationabsolute', (event) => event.isTrusted && event.stopImmediatePropagation());
    });
    await pointCamera(page, 100);
    await page.getByRole('switch', { name: 'Gyroscope' }).click();
    await expect(page.getByRole('switch', { name: 'Gyroscope' })).toBeChecked();
    // The first reading, which is applied on the next frame, becomes the reference direction.
    await page.evaluate(async () => {
      await new Promise((resolve) => addEventListener('deviceorientationabsolute', resolve, { once: true }));
      await new Promise(requestAnimationFrame);
    });
    await expectDirection(page, { bearing: 0 });
    await pointCamera(page, 140);
    await expectDirection(page, { bearing: 40 });
  });

  test('full screen fills the window and keeps the direction', async ({ page }) => {
    await button(page, 'Look right').click();
    await button(page, 'Full screen').click();
    await page.waitForFunction(() => document.fullscreenElement);
    expect(await getViewport(page).boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
    await expectDirection(page, { bearing: 30 });
    await button(page, 'Close').click();
    await page.waitForFunction(() => !document.fullscreenElement);
  });

  test('its page can navigate neither the app nor its own frame', async ({ page, backend, expectedErrors }) => {
    expectedErrors.push(/sandboxed/, /frame-src 'none'/);
    const blockedNavigation = page.waitForEvent('console', (message) => message.text().includes("frame-src 'none'"));
    await getPanoramaVideo(page).evaluate((_video, href) => {
      for (const target of ['_top', '_blank', '_self'])
        Object.assign(document.createElement('a'), { href, target }).click();
    }, `${backend.url}/about`);
    await blockedNavigation;
    expect(backend.requests).not.toContain('/about');
  });

  test('closing releases the video and the WebGL context', async ({ page }) => {
    // A frame that is being removed can no longer post messages, but it can still log.
    const finalState = page.waitForEvent('console', (message) => message.text().includes('isContextLost'));
    await getPanoramaVideo(page).evaluate((video) => {
      const context = document.querySelector('canvas').getContext('webgl2');
      addEventListener('pagehide', () => {
        console.info(JSON.stringify({ hasVideoData: video.readyState > 0, isContextLost: context.isContextLost() }));
      });
    });
    await button(page, 'Close').click();
    expect(JSON.parse((await finalState).text())).toEqual({ hasVideoData: false, isContextLost: true });
    await expect(page.locator('iframe')).toHaveCount(0);
  });
});

test.describe('the docent video', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(MEDIA_TAB);
    await openPlayer(page, DOCENT);
  });

  test('shows English captions by default, and Korean ones on request', async ({ page }) => {
    await expect(page.getByTestId('caption')).toHaveText(/^[^가-힣]+$/);
    await page.getByRole('radio', { name: '한국어' }).click();
    await expect(page.getByTestId('caption')).toHaveText(/[가-힣]/);
    await expectNoAxeViolations(page);
  });

  test('is paused, sought and closed with the keyboard', async ({ page }) => {
    await button(page, 'Pause video').press('Space');
    await expect(page.locator('video')).toHaveJSProperty('paused', true);
    await page.getByRole('slider', { name: 'Video position' }).press('Home');
    await page.keyboard.press('ArrowRight');
    await expect(page.locator('video')).toHaveJSProperty('currentTime', 5);
    await page.keyboard.press('Escape');
    await expect(button(page, DOCENT)).toBeFocused();
  });

  test('is released on closing', async ({ page }) => {
    const video = await page.locator('video').elementHandle();
    await button(page, 'Close').click();
    await expect.poll(() => video.evaluate((element) => element.networkState === element.NETWORK_EMPTY)).toBe(true);
  });
});

test('the Map and Explore load neither three.js nor expo-video', async ({ page, backend, request }) => {
  const MARKERS = ['THREE.WebGLRenderer', 'mountVideoView'];
  async function findLoadedMarkers() {
    const urls = new Set(backend.requests.filter((url) => url.includes('/static/js/')));
    const scripts = await Promise.all([...urls].map(async (url) => (await request.get(url)).text()));
    return MARKERS.filter((marker) => scripts.some((script) => script.includes(marker)));
  }

  await page.goto('/');
  await expect(page.getByRole('button', { name: /sites, zoom in/ }).first()).toBeAttached();
  await tab(page, 'Explore').click();
  await expect(page.getByRole('button', { name: /360° video$/ }).first()).toBeVisible();
  expect(await findLoadedMarkers()).toEqual([]);

  await page.goto(MEDIA_TAB);
  await openPlayer(page, PANORAMA);
  expect(await findLoadedMarkers()).toEqual(MARKERS);
});

test('both videos of all 110 sites play through signed URLs', async ({ page, backend }) => {
  test.slow();
  const { sites } = await backend.catalogue();
  expect(sites).toHaveLength(110);
  expect(sites.filter((site) => !site.video360Path || !site.docentVideoPath).map(({ id }) => id)).toEqual([]);

  /** Resolves to the frame size once a frame after the first has been presented. */
  const playVideo = (path) =>
    page.evaluate(async (path) => {
      const { url } = await (await fetch(`/media-url?path=${encodeURIComponent(path)}`)).json();
      const video = Object.assign(document.createElement('video'), { src: url, muted: true, loop: true });
      await video.play();
      let frame;
      do frame = await new Promise((resolve) => video.requestVideoFrameCallback((_now, metadata) => resolve(metadata)));
      while (frame.mediaTime === 0);
      video.removeAttribute('src');
      video.load();
      return { width: frame.width, height: frame.height };
    }, path);

  await page.goto('/saved');
  for (const { id, video360Path, docentVideoPath } of sites) {
    const [panorama, docent] = await test.step(id, () =>
      Promise.all([playVideo(video360Path), playVideo(docentVideoPath)]),
    );
    expect(panorama.width, id).toBeGreaterThanOrEqual(2048);
    expect(panorama.width / panorama.height, id).toBe(2);
    expect(docent.width, id).toBeGreaterThan(0);
  }
});
