import sharp from 'sharp';
import { PALETTES } from '../src/lib/palette';
import { courseOf, placeAt } from '../src/lib/route/course';
import { button, expectNoAxeViolations, storeEarlier } from './support/app';
import { expect, SEOPJIKOJI, test } from './support/fixtures';

const ROUTE_TAB_URL = '/site/seopjikoji?tab=route';
const { slopeModerate, slopeSteep, slopeUnknown, land } = PALETTES.light;

/** Seopjikoji's survey records 4° at row 20. */
const getFourDegreeRow = (page) => page.getByRole('radio', { name: /^Moderate, uphill, 7\.0%/ });
const getMap = (scope) => scope.getByRole('region', { name: /^Map of the route/ });

const parseHex = (colour) => [1, 3, 5].map((index) => parseInt(colour.slice(index, index + 2), 16));

/** The positions of the pixels of exactly `colour`, in row-major order. */
async function findPixels(locator, colour) {
  const { data, info } = await sharp(await locator.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const channels = parseHex(colour);
  const pixels = [];
  for (let index = 0; index < info.width * info.height; index++) {
    const isMatch = channels.every((value, channel) => data[index * info.channels + channel] === value);
    if (isMatch) pixels.push({ x: index % info.width, y: Math.floor(index / info.width) });
  }
  return pixels;
}

const waitForColour = (locator, colour) =>
  expect.poll(async () => (await findPixels(locator, colour)).length, { timeout: 60_000 }).toBeGreaterThan(100);

test('acceptance 8: a 4° segment is amber and labelled 7.0%', async ({ page }) => {
  await page.goto(ROUTE_TAB_URL);
  const row = getFourDegreeRow(page);
  await expect(row.getByText('7.0%', { exact: true })).toBeVisible();
  await expect(row.getByTestId('slope-colour')).toHaveCSS(
    'background-color',
    `rgb(${parseHex(slopeModerate).join(', ')})`,
  );
  await waitForColour(getMap(page), slopeModerate);
  await expectNoAxeViolations(page);
});

test('a tap on a red stretch of the map selects it in the chart and the list', async ({ page }) => {
  await page.goto(ROUTE_TAB_URL);
  await waitForColour(getMap(page), slopeSteep);
  const redPixels = await findPixels(getMap(page), slopeSteep);
  const leftmost = redPixels.reduce((best, next) => (next.x < best.x ? next : best));
  await getMap(page).click({ position: leftmost });
  await expect(page.getByRole('radio', { name: /^Steep.*8\.8%/, checked: true })).toBeVisible();
  await expect(page.getByTestId('chart-selection')).toBeVisible();
});

test('a tap on a bar of the chart selects its row', async ({ page }) => {
  await page.goto(ROUTE_TAB_URL);
  const chart = page.getByTestId('slope-chart');
  await waitForColour(chart, slopeSteep);
  const [firstRedPixel] = await findPixels(chart, slopeSteep);
  await chart.click({ position: firstRedPixel });
  await expect(page.getByRole('radio', { name: /^Steep, uphill, 8\.8%/ })).toBeChecked();
});

test('the keyboard steps through the route on the full-screen map', async ({ page }) => {
  await page.goto(ROUTE_TAB_URL);
  await getFourDegreeRow(page).press('Space');
  await button(page, 'Open the map full screen').press('Enter');
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByText('7.0%')).toBeVisible();
  await button(dialog, 'Next on the route').press('Enter');
  await expect(dialog.getByText('No slope reported')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('radio', { name: /^No slope reported/, checked: true })).toBeVisible();
});

test('a path that crosses the bundled coastline is drawn on land', async ({ page }) => {
  await page.goto('/site/sincheon-murals?tab=route');
  await waitForColour(getMap(page), slopeUnknown);
  await waitForColour(getMap(page), land);
  await expect(async () => {
    const path = await findPixels(getMap(page), slopeUnknown);
    const water = [
      ...(await findPixels(getMap(page), PALETTES.light.sea)),
      ...(await findPixels(getMap(page), PALETTES.light.shallows)),
    ];
    const isBesideWater = ({ x, y }) => water.some((pixel) => Math.abs(pixel.x - x) < 6 && Math.abs(pixel.y - y) < 6);
    expect(path.filter(isBesideWater)).toHaveLength(0);
  }).toPass();
});

test('on the way back the climb is a descent', async ({ page }) => {
  await page.goto(ROUTE_TAB_URL);
  await page.getByRole('radio', { name: 'Way back' }).click();
  await expect(page.getByRole('radio', { name: /^Moderate, downhill, 7\.0%/ })).toBeVisible();
  await expect(page.getByText('End: Phoenix Island car park')).toBeVisible();
});

test('chosen needs change the verdict, and apply to Explore after a relaunch', async ({ page }) => {
  await page.goto(ROUTE_TAB_URL);
  await button(page, 'My needs').click();
  await page.getByRole('radio', { name: /^Manual chair/ }).click();
  await expectNoAxeViolations(page);
  await button(page, 'Done').click();
  await expect(page.getByText('You may need a push', { exact: true })).toBeVisible();

  await page.goto('/explore');
  await page.getByRole('searchbox').fill('Seopjikoji');
  await expect(page.getByRole('button', { name: /^Seopjikoji.*2 places over your limit/ })).toBeVisible();
});

test('a site without a route says so and maps its facilities', async ({ page, backend }) => {
  const { sites } = await backend.catalogue();
  await page.goto(`/site/${sites.find(({ routeId }) => routeId === null).id}?tab=route`);
  await expect(page.getByText('No surveyed route')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map of the site’s facilities' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test.describe('on site', () => {
  test.use({ permissions: ['geolocation'], geolocation: { ...SEOPJIKOJI, accuracy: 5 } });

  test('Follow route tracks a moving position and warns once before a climb', async ({ page, context, backend }) => {
    const { sites, routes } = await backend.catalogue();
    const { routeId } = sites.find(({ id }) => id === 'seopjikoji');
    const { pieces, stretches, totalM } = courseOf(routes.find(({ id }) => id === routeId));
    const climbAtM = stretches.find(({ grade }) => grade === 'steep').fromM;
    const spokenTexts = [];

    async function moveTo(atM) {
      const { lat, lng } = placeAt(pieces, atM);
      await context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
      await expect(page.getByRole('progressbar')).toHaveAttribute(
        'aria-valuenow',
        String(Math.round((atM / totalM) * 100)),
      );
    }

    // Headless Chromium has no voices, so the utterances are recorded instead.
    await page.exposeFunction('recordSpeech', (text) => spokenTexts.push(text));
    await page.addInitScript(() => (speechSynthesis.speak = ({ text }) => window.recordSpeech(text)));
    await storeEarlier(page, { 'needs.mobility': 'manual' });
    await page.goto(ROUTE_TAB_URL);
    await button(page, 'Follow route').click();

    await moveTo(climbAtM - 30);
    await expect(page.getByText('In 30 m · Over your limit')).toBeVisible();
    await expectNoAxeViolations(page);
    await moveTo(climbAtM - 5);
    await moveTo(totalM);
    await expect.poll(() => spokenTexts.at(-1)).toMatch(/^You have reached the end/);
    expect(spokenTexts.filter((text) => text.includes('8.8% climb'))).toEqual([
      'In 30 metres: 8.8% climb. Over your limit.',
    ]);
  });
});
