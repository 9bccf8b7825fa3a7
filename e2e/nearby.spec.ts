import { bearingDeg } from '../src/lib/geo';
import { button, expectNoAxeViolations, storeEarlier, tab } from './support/app';
import { expect, SEOUL, test } from './support/fixtures';
import { pointCamera } from './support/orientation';

const NEAR_SEOPJIKOJI = { latitude: 33.429137, longitude: 126.928241 };
const SEOGWIPO_HARBOUR = { latitude: 33.2425, longitude: 126.5612 };

const getLabels = (page) => page.getByRole('button', { name: /\d m, / });
const toGeolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Returns a function that lists the state of each stream that the page has requested. */
async function trackMediaStreams(page) {
  await page.addInitScript(() => {
    const { getUserMedia } = MediaDevices.prototype;
    window.streamRequests = [];
    MediaDevices.prototype.getUserMedia = function (constraints) {
      const request = getUserMedia.call(this, constraints);
      window.streamRequests.push(request);
      return request;
    };
  });
  return () =>
    page.evaluate(async () =>
      (await Promise.all(window.streamRequests)).map((stream) => stream.getTracks()[0].readyState),
    );
}

test.use({ permissions: ['geolocation', 'camera'], geolocation: NEAR_SEOPJIKOJI });

test('acceptance 3: on the mainland AR is available only on the island, and no camera starts', async ({
  page,
  context,
}) => {
  await context.setGeolocation(SEOUL);
  const getStreamStates = await trackMediaStreams(page);
  await page.goto('/explore');
  await tab(page, 'AR').click();
  await expect(page.getByText('available only on the island')).toBeVisible();
  await expectNoAxeViolations(page);
  await button(page, 'Open the Map').click();
  await expect(tab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
  expect(await getStreamStates()).toEqual([]);
});

test('the camera runs on the island, and stops when the tab is left', async ({ page }) => {
  const getStreamStates = await trackMediaStreams(page);
  await page.goto('/ar');
  await expect.poll(getStreamStates).toEqual(['live']);
  await tab(page, 'Saved').click();
  await expect.poll(getStreamStates).toEqual(['ended']);
});

test('facing a toilet centres its label, which opens its card and then the map', async ({ page, backend }) => {
  const { facilities } = await backend.catalogue();
  const toilet = facilities.find(({ siteId, kind }) => siteId === 'seopjikoji' && kind === 'toilet');
  const label = getLabels(page).filter({ hasText: toilet.name });
  await page.goto('/ar');
  await pointCamera(page, bearingDeg({ lat: NEAR_SEOPJIKOJI.latitude, lng: NEAR_SEOPJIKOJI.longitude }, toilet));
  await expect
    .poll(() => label.boundingBox().then((box) => box && box.x + box.width / 2))
    .toBeCloseTo(page.viewportSize().width / 2, 0);

  await label.click();
  await expect(page.getByText('Accessible', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);
  await button(page, 'Show on the map').click();
  await expect(tab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('heading', { name: toilet.name })).toBeVisible();
});

test('labels in one direction do not overlap at the largest text size', async ({ page }) => {
  await storeEarlier(page, { 'settings.textScale': 1.6 });
  await page.goto('/ar');
  await pointCamera(page, 43);
  await expect(async () => {
    const boxes = await getLabels(page).evaluateAll((labels) =>
      labels.map((label) => label.getBoundingClientRect().toJSON()).sort((a, b) => a.top - b.top),
    );
    expect(boxes).toHaveLength(3);
    expect(boxes[0].bottom).toBeLessThan(boxes[1].top);
    expect(boxes[1].bottom).toBeLessThan(boxes[2].top);
  }).toPass();
});

test('with the camera denied, the Nearby list gives clock-face directions', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions(['geolocation']);
  await page.goto('/ar');
  await expect(page.getByText('The camera is off')).toBeVisible();
  await button(page, 'List what is nearby').click();
  await pointCamera(page, 340);
  await expect(getLabels(page).first()).toHaveAccessibleName(/^Accessible toilet, 1\d\d m, at 2 o'clock/);
  await expectNoAxeViolations(page);
});

test('Nearest toilet lists accessible toilets after one tap, with the Seogwipo notice', async ({ page, context }) => {
  await context.setGeolocation(SEOGWIPO_HARBOUR);
  await page.goto('/');
  await button(page, 'Nearest toilet').click();
  await expect(page.getByRole('button', { name: /^Accessible toilet, \d+ m, to the / }).first()).toBeVisible();
  await expect(page.getByText('does not cover Seogwipo')).toBeVisible();
  await expectNoAxeViolations(page);
});

test("Gimnyeong Beach's toilet, which the public list also has, is listed once", async ({ page, context, backend }) => {
  const { facilities } = await backend.catalogue();
  const toilet = facilities.find(({ siteId, kind }) => siteId === 'gimnyeong-beach' && kind === 'toilet');
  await context.setGeolocation(toGeolocation(toilet));
  await storeEarlier(page, { 'ar.view': 'list' });
  await page.goto('/ar');
  const rowsWithin10M = page.getByRole('button', { name: /^Accessible toilet, \d m/ });
  await expect(rowsWithin10M).toHaveCount(1);
  await rowsWithin10M.click();
  await expect(page.getByText(`Also listed here: ${toilet.name}`)).toBeVisible();
});

test('arriving at a site offers its narration and route', async ({ page, context, backend }) => {
  const site = (await backend.catalogue()).sites.find(({ narrationPath, routeId }) => narrationPath && routeId);
  await page.goto('/explore');
  await expect(page.getByRole('button', { name: 'Sort by distance' })).toBeVisible();
  await context.setGeolocation(toGeolocation(site));
  await expect(button(page, `Listen to the narration for ${site.name}`)).toBeVisible();
  await expectNoAxeViolations(page);
  await button(page, `Route at ${site.name}`).click();
  await expect(page).toHaveURL(`/site/${site.id}?tab=route`);
});

test('the position is in no request and is not stored', async ({ page, context }) => {
  const requests = [];
  context.on('request', (request) => requests.push([request.url(), request.headers(), request.postData()]));
  await page.goto('/ar');
  await tab(page, 'Nearby').click();
  await getLabels(page).first().click();
  await button(page, 'Show on the map').click();
  await button(page, 'Nearest toilet').click();
  await expect(page.getByRole('dialog').getByText('Accessible toilet').first()).toBeVisible();

  const coordinates = /33\.4[23]|126\.9[23]/;
  expect(JSON.stringify(requests)).toContain('/catalogue.json');
  expect(JSON.stringify(requests)).not.toMatch(coordinates);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(coordinates);
});
