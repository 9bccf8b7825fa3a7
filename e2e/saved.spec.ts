import { createStoredFavourites } from '../test/support/stored-favourites';
import { button, storeEarlier, tab, tapPin } from './support/app';
import { expect, test } from './support/fixtures';

const SITES = [
  { id: 'seopjikoji', name: 'Seopjikoji' },
  { id: 'national-museum', name: 'Jeju National Museum' },
  { id: 'jeju-five-day-market', name: 'Jeju City Five-Day Market' },
];
const UNLISTED_SITES = Array.from({ length: 200 }, (_, index) => ({ id: `site-${index}`, name: `Site ${index}` }));

const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });
const getRemoveButton = (page, name) => button(page, `Remove ${name} from Saved`);

async function openSaved(page, sites = SITES) {
  await storeEarlier(page, createStoredFavourites(sites));
  await page.goto('/saved');
}

/** Drags a finger leftwards over `row`. Playwright's own touchscreen can only tap. */
async function swipeLeft(page, row, distancePx) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const getTouchPoints = (offsetPx) => [{ x: x + width - 10 - offsetPx, y: y + height / 2 }];
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let offsetPx = 20; offsetPx <= distancePx; offsetPx += 20) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(offsetPx) });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('with a touchscreen', () => {
  test.use({ hasTouch: true });

  test('acceptance 9: a site saved from its pin card survives a relaunch, and Undo reverts a swipe', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByRole('searchbox').fill('ㅅㅈㅋㅈ');
    await expect(async () => {
      await tapPin(page, 'Seopjikoji');
      await expect(button(page, 'Save Seopjikoji')).toBeVisible({ timeout: 1000 });
    }).toPass();
    await button(page, 'Save Seopjikoji').click();

    await page.reload();
    await tab(page, 'Saved').click();
    await swipeLeft(page, getRow(page, 'Seopjikoji'), 240);
    await expect(page.getByText('Save sites to plan your trip')).toBeVisible();

    await button(page, 'Undo').click();
    await expect(getRow(page, 'Seopjikoji')).toBeVisible();
  });

  test('a short swipe does not remove its row', async ({ page }) => {
    await openSaved(page);
    await swipeLeft(page, getRow(page, 'Seopjikoji'), 60);
    await swipeLeft(page, getRow(page, 'Jeju National Museum'), 240);
    await expect(page.getByRole('main').getByText('Removed Jeju National Museum')).toBeVisible();
    await expect(getRow(page, 'Seopjikoji')).toBeVisible();
  });
});

test('a mouse drag removes a row without opening a site', async ({ page }) => {
  await openSaved(page);
  await getRow(page, 'Seopjikoji').hover({ position: { x: 280, y: 40 } });
  const { y } = await getRow(page, 'Seopjikoji').boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + 40, { steps: 10 });
  await page.mouse.up();
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(page).toHaveURL(/\/saved$/);
});

test('rows that Undo restores at the top of a long list are in view', async ({ page }) => {
  await openSaved(page, [...SITES, ...UNLISTED_SITES]);
  for (const { name } of SITES) await getRemoveButton(page, name).click();
  await button(page, 'Undo').click();
  for (const { name } of SITES) await expect(getRow(page, name)).toBeInViewport({ ratio: 1 });
});

test('a long list stays virtualised while another screen covers it', async ({ page }) => {
  await openSaved(page, [...SITES, ...UNLISTED_SITES]);
  await getRow(page, 'Seopjikoji').click();
  await tab(page, 'Accessibility').click();
  await getRemoveButton(page, 'Seopjikoji').click();
  await expect(button(page, 'Save Seopjikoji')).toBeVisible();
  expect(await page.locator('[aria-label^="Remove Site "]').count()).toBeLessThan(40);
});

test('the map shows only the saved sites on request', async ({ page }) => {
  await openSaved(page, SITES.slice(0, 2));
  await button(page, 'Show saved sites on the map').click();
  await expect(page.locator('.maplibregl-map ~ button')).toHaveCount(2);
  await expect(button(page, 'Seopjikoji')).toBeInViewport();
  await expect(button(page, 'Jeju National Museum')).toBeInViewport();
});

test('two browser tabs keep each other’s favourites', async ({ page, context }) => {
  const secondPage = await context.newPage();
  await page.goto('/site/seopjikoji');
  await secondPage.goto('/site/national-museum');
  await expect(button(secondPage, 'Save Jeju National Museum')).toBeVisible();

  await button(page, 'Save Seopjikoji').click();
  await button(secondPage, 'Save Jeju National Museum').click();

  await page.goto('/saved');
  await expect(getRow(page, 'Seopjikoji')).toBeVisible();
  await expect(getRow(page, 'Jeju National Museum')).toBeVisible();
});

test('a removal in one browser tab shows in another without a reload', async ({ page, context }) => {
  await openSaved(page);
  await expect(getRow(page, 'Seopjikoji')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/site/seopjikoji');
  await getRemoveButton(secondPage, 'Seopjikoji').click();
  await expect(getRow(page, 'Seopjikoji')).toBeHidden();
});

test('the link in a shared list opens the plan and its day on a fresh install', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.clock.setFixedTime('2027-01-10T01:00Z');
  await openSaved(page);
  await button(page, 'Next day').click();
  await button(page, 'Share this list').click();
  await expect(page.getByRole('main').getByText('Copied. Paste it into a message.')).toBeVisible();
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => localStorage.clear());

  const recipientPage = await context.newPage();
  await recipientPage.goto(/http\S+\/saved\S+/.exec(sharedText)[0]);
  await button(recipientPage, 'Add 3 sites to Saved').click();
  await expect(button(recipientPage, 'Pick a day: Tomorrow, Mon 11 Jan')).toBeVisible();
  await expect(getRow(recipientPage, 'Jeju National Museum')).toContainText('Closed');
  await expect(getRow(recipientPage, 'Jeju City Five-Day Market')).toContainText('No market');
  await expect(recipientPage).toHaveURL(/\/saved$/);
});
