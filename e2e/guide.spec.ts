import { applyFilters, button, expectNoAxeViolations, tab, tapPin } from './support/app';
import { expect, SEOPJIKOJI, SEOUL, test } from './support/fixtures';

const rows = (page) => page.getByRole('button', { name: /, (Nature|Beach|Trail|Museum|Market|Park)\b/ });
const search = (page) => page.getByRole('searchbox', { name: 'Search sites' });

/** The labels of the rows on screen, from the top. A recycling list keeps its elements in any order. */
const rowsInView = (page) =>
  rows(page).evaluateAll((elements) =>
    elements
      .map((element) => ({ label: element.ariaLabel, top: element.getBoundingClientRect().top }))
      .filter(({ top }) => top > 150 && top < innerHeight)
      .sort((a, b) => a.top - b.top)
      .map(({ label }) => label),
  );

const pinTotal = (page) =>
  page
    .locator('.maplibregl-map ~ button')
    .evaluateAll((pins) => pins.reduce((sum, pin) => sum + Number(/^(\d+) sites/.exec(pin.ariaLabel)?.[1] ?? 1), 0));

test('acceptance 1: a fresh install shows 110 pins, and Saved is empty', async ({ page }) => {
  await page.goto('/');
  await expect.poll(() => pinTotal(page)).toBe(110);
  await expectNoAxeViolations(page);
  await tab(page, 'Saved').click();
  await expect(page.getByText('Save sites to plan your trip')).toBeVisible();
});

test('a cluster zooms in, and a pin opens its card and then its site', async ({ page }) => {
  await page.goto('/');
  await tapPin(page, /sites, zoom in/);
  await expect.poll(() => pinTotal(page)).toBeLessThan(110);

  await search(page).fill('ㅅㅈㅋㅈ');
  await expect(async () => {
    await tapPin(page, 'Seopjikoji');
    await expect(rows(page)).toHaveAccessibleName(/^Seopjikoji.*Barrier-free, steep in places/, { timeout: 1000 });
  }).toPass();
  await rows(page).click();
  await expect(page).toHaveURL(/\/site\/seopjikoji$/);
  await expect(page).toHaveTitle('Seopjikoji · Jeongnang');
});

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: SEOPJIKOJI });

  test('acceptance 2: on the island the dot shows, and Explore sorts by distance', async ({ page, context }) => {
    await page.goto('/');
    await expect(button(page, 'Your position')).toBeAttached();
    await tab(page, 'Explore').click();
    await page.getByRole('button', { name: 'Sort by distance' }).click();
    await expect.poll(async () => (await rowsInView(page))[0]).toMatch(/^Seopjikoji, Nature, \d+ m/);
    const metres = (await rowsInView(page))
      .map((label) => /([\d.]+) (k?)m/.exec(label))
      .map(([, n, k]) => n * (k ? 1000 : 1));
    expect(metres).toEqual(metres.toSorted((a, b) => a - b));

    await context.setGeolocation(SEOUL);
    await page.getByRole('button', { name: 'Sort by distance' }).click();
    await expect(page.getByRole('main').getByText('once you are on Jeju')).toBeVisible();
    await tab(page, 'Map').click();
    await expect.poll(() => pinTotal(page)).toBe(110);
    await expect(button(page, 'Your position')).toHaveCount(0);
  });
});

test('acceptance 4: Wheelchair user and Accessible toilet narrow the list, and the count reads 2', async ({
  page,
  backend,
}) => {
  const { sites, accessibility } = await backend.catalogue();
  const hasToilet = ({ id }) =>
    accessibility.some((row) => row.siteId === id && row.feature === 'toilet' && row.value !== 'no');
  const names = sites
    .filter((site) => site.travellerTypes.includes('wheelchair') && hasToilet(site))
    .map(({ name }) => name);
  expect(names.length).toBeLessThan(110);

  await page.goto('/explore');
  await applyFilters(page, 'Wheelchair user', 'Accessible toilet');
  await page.reload();
  await expect(button(page, 'Filters, 2 active').locator('..')).toHaveText('2');
  await expect(page.getByText(`${names.length} sites`, { exact: true })).toBeVisible();

  await page.setViewportSize({ width: 390, height: 24_000 });
  await expect(rows(page)).toHaveCount(names.length);
  for (const label of await rowsInView(page)) {
    expect(names.some((name) => label.startsWith(`${name}, `))).toBe(true);
    expect(label).toMatch(/Accessible toilet: (Yes|Partial)/);
  }
});

test('acceptance 5: filters that match nothing say so, and Clear filters restores the list', async ({ page }) => {
  await page.goto('/explore');
  await search(page).fill('waterfall');
  await applyFilters(page, 'Market');
  await expect(page.getByRole('heading', { name: 'No sites match these filters' })).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(page.getByRole('main').getByText('110 sites')).toBeVisible();
  await expect(search(page)).toHaveValue('');
  await expect(rows(page).first()).toBeVisible();
});

test.describe('on a device set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 12: a site open 09:00 to 18:00 is open at 10:00 Korea time', async ({ page }) => {
    await page.clock.setFixedTime('2027-01-08T01:00Z');
    await page.goto('/site/national-museum');
    await expect(page.getByText('Open now')).toBeVisible();
    await expect(page.getByText('Today', { exact: true }).locator('..')).toContainText('09:00–18:00');
    await page.clock.setFixedTime('2027-01-08T09:00Z');
    await expect(page.getByText('Opens tomorrow at 09:00')).toBeVisible();
  });
});

test('a first launch with no connection offers Retry, and later ones use the stored copy', async ({ page }) => {
  const refuse = () => page.route('**/catalogue.json', (route) => route.abort(), { times: 1 });
  await refuse();
  await page.goto('/');
  await expect(page.getByText('Connect once to download site information')).toBeVisible();
  await button(page, 'Retry').click();
  await expect.poll(() => pinTotal(page)).toBe(110);

  await refuse();
  await page.reload();
  await expect.poll(() => pinTotal(page)).toBe(110);
});

test('a catalogue that refreshes while row 40 is on screen keeps that site in view', async ({ page, backend }) => {
  await page.goto('/explore');
  await page.waitForFunction(() => localStorage.getItem('jeongnang\\settings.lastCatalogueVersion'));
  const catalogue = await backend.catalogue();
  const added = [1, 2, 3, 4, 5].map((n) => ({
    ...catalogue.sites[0],
    id: `invented-${n}`,
    name: `A made-up place ${n}`,
  }));
  const held = new Promise((resolve) => page.route('**/catalogue.json', resolve));
  await page.reload();

  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect((await rowsInView(page))[0] > 'H').toBe(true);
  }).toPass({ intervals: [100] });
  await rows(page)
    .first()
    .evaluate(() => new Promise((done) => requestIdleCallback(done)));
  const [, kept] = await rowsInView(page);
  await (
    await held
  ).fulfill({ json: { ...catalogue, version: catalogue.version + 1, sites: [...added, ...catalogue.sites] } });
  await expect(page.getByRole('main').getByText('115 sites')).toBeVisible();
  await expect(button(page, kept)).toBeInViewport();
});

test('a site with no accessible toilet names the nearest, and a driver gets its Korean address', async ({
  page,
  backend,
}) => {
  const { sites, accessibility } = await backend.catalogue();
  const { siteId } = accessibility.find((row) => row.feature === 'toilet' && row.value === 'no');
  await page.goto(`/site/${siteId}?tab=accessibility`);
  await expect(page.getByText(/k?m from the entrance in a straight line/)).toBeVisible();
  await tab(page, 'Info').click();
  await page.getByRole('button', { name: 'Show a driver' }).click();
  await expect(page.getByRole('dialog')).toContainText(sites.find(({ id }) => id === siteId).ko.address);
});
