import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeServiceWorker } from '../tools/installable';
import { button, tab } from './support/app';
import { exposeAudioElement } from './support/audio';
import { expect, test } from './support/fixtures';
import { goOffline, waitForServiceWorker } from './support/offline';
import { BUILD_DIR } from './support/prepare';

test.use({ serviceWorkers: 'allow' });

const getReleaseCacheNames = (page) =>
  page.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith('jeongnang-app')));

async function expectImageLoaded(image) {
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

/** Serves a copy of the build whose page has a marker and which lacks the About chunk, and waits until it is active. */
async function deployNextRelease(page, backend) {
  const webDir = test.info().outputPath('web');
  await cp(join(BUILD_DIR, 'web'), webDir, { recursive: true });
  const indexPath = join(webDir, 'index.html');
  await writeFile(indexPath, (await readFile(indexPath, 'utf8')).replace('<body', '<body data-release="next"'));
  const aboutChunk = (await readdir(webDir, { recursive: true })).find((path) => /\babout-\w+\.js$/.test(path));
  await rm(join(webDir, aboutChunk));
  await writeServiceWorker(webDir);

  await waitForServiceWorker(page);
  await backend.start({ webDir });
  await page.evaluate(async () => {
    const activated = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
    // The app checks for a release whenever its tab becomes visible.
    document.dispatchEvent(new Event('visibilitychange'));
    await activated;
  });
}

test('three downloaded sites have their pages, pictures, routes, narration and transcripts offline', async ({
  page,
  backend,
}) => {
  await exposeAudioElement(page);
  const catalogue = await backend.catalogue();
  const sites = catalogue.sites.filter(({ narrationPath, routeId }) => narrationPath && routeId).slice(0, 3);
  for (const { id, name } of sites) {
    await page.goto(`/site/${id}`);
    await button(page, `Save ${name}`).click();
  }
  await page.goto('/saved');
  await page.getByRole('button', { name: /^Download for offline, [\d.]+ [kM]B/ }).click();
  await expect(page.getByText('Ready offline')).toHaveCount(3);

  await goOffline(page, backend);
  await page.reload();

  for (const site of sites) {
    const row = page.getByRole('button', { name: `${site.name}, ` });
    await expectImageLoaded(row.locator('img'));
    await row.click();
    await expect(page.getByText(site.description)).toBeVisible();
    await expectImageLoaded(page.getByRole('img', { name: site.photoAlt }));

    await tab(page, 'Route').click();
    await expect(page.getByRole('img', { name: 'Chart of the slopes' })).toBeVisible();
    await expect(page.getByRole('region', { name: 'Map of the route' })).toBeVisible();

    await tab(page, 'Media').click();
    await page.evaluate(() => delete window.audio);
    await button(page.getByRole('tabpanel'), 'Play narration').click();
    await page.waitForFunction(() => window.audio?.currentTime > 0.5);
    await expect(page.getByRole('group', { name: 'Transcript' }).locator('[aria-current=true]')).toHaveText(/\w+/);
    await button(page, 'Back').click();
  }
});

test('after one visit, every route opens with no network', async ({ page, backend }) => {
  await page.goto('/explore');
  await expect(page.getByRole('main').getByText('110 sites')).toBeVisible();
  await goOffline(page, backend);

  const expectedElements = {
    '/': page.getByRole('button', { name: /sites, zoom in/ }),
    '/ar': button(page, 'Open the Map'),
    '/saved?plan=seopjikoji': button(page, 'Add 1 site to Saved'),
    '/settings': page.getByRole('button', { name: 'Download the whole island' }),
    '/about': page.getByText('Data credits'),
    '/licences': page.getByRole('button', { name: /MIT$/ }),
    '/site/seopjikoji?tab=accessibility': page.getByText('Accessible parking'),
    '/follow/seopjikoji': page.getByRole('heading', { name: 'Follow route' }),
    '/nowhere': page.getByText('This path leads nowhere'),
  };
  for (const [path, element] of Object.entries(expectedElements)) {
    await page.goto(path);
    await expect(element.first(), path).toBeVisible();
  }
});

test('a tab that is open during a release still loads screens from its own release', async ({ page, backend }) => {
  await page.goto('/settings');
  await deployNextRelease(page, backend);
  await goOffline(page, backend);
  await page.getByRole('button', { name: 'About Jeongnang' }).click();
  await expect(page.getByText('Data credits')).toBeVisible();
});

test('a new release replaces the old one at the next launch and keeps the favourites', async ({ page, backend }) => {
  await page.goto('/site/seopjikoji');
  await button(page, 'Save Seopjikoji').click();
  await deployNextRelease(page, backend);
  await page.goto('about:blank');
  await backend.stop();

  await page.goto('/site/seopjikoji');
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(button(page, 'Remove Seopjikoji from Saved')).toBeVisible();
  await expect.poll(() => getReleaseCacheNames(page)).toHaveLength(1);
});

test('Chromium finds the web build installable', async ({ playwright, launchOptions, backend }) => {
  // Playwright's usual contexts are incognito, where nothing is installable.
  const context = await playwright.chromium.launchPersistentContext(test.info().outputPath('profile'), launchOptions);
  const page = await context.newPage();
  await page.goto(`${backend.url}/saved`);
  const devtools = await context.newCDPSession(page);
  const { manifest } = await devtools.send('Page.getAppManifest');
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  await context.close();
  expect(manifest.name).toBe('Jeongnang');
  expect(installabilityErrors).toEqual([]);
});
