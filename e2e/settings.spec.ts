import AxeBuilder from '@axe-core/playwright';
import { createStoredFavourites } from '../test/support/stored-favourites';
import { button, storeEarlier } from './support/app';
import { expect, test } from './support/fixtures';

const FAVOURITES = createStoredFavourites([
  { id: 'seopjikoji', name: 'Seopjikoji' },
  { id: 'national-museum', name: 'Jeju National Museum' },
  { id: 'paper-garden', name: 'Paper Garden' },
]);
const MIN_FONT_SIZE_PX = 13;

const getRadio = (page, name) => page.getByRole('radio', { name });

/** Opens Saved with the tab bar, rows, badges and a toast on screen. */
async function openSavedWithToast(page, settings) {
  await storeEarlier(page, { ...FAVOURITES, ...settings });
  await page.goto('/saved');
  await button(page, 'Remove Jeju National Museum from Saved').click();
  await button(page, 'Undo').click({ trial: true });
}

const getMinFontSize = (locator) =>
  locator.evaluate((root) => {
    const hasText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const textElements = [...root.querySelectorAll('*')].filter(
      (element) => hasText(element) && element.checkVisibility(),
    );
    return Math.min(...textElements.map((element) => parseFloat(getComputedStyle(element).fontSize)));
  });

test('every setting survives a relaunch', async ({ page }) => {
  await page.goto('/saved');
  await button(page, 'Settings').click();
  await page.getByRole('slider', { name: 'Text size' }).press('ArrowRight');
  await button(page, 'Larger text').click();
  await page.getByRole('switch', { name: 'High contrast' }).click();
  await getRadio(page, 'Dark').click();
  await page.getByRole('button', { name: 'My needs' }).click();
  await getRadio(page, 'Powered chair').click();
  await button(page, 'Done').click();
  await getRadio(page, '한국어').click();

  await page.reload();
  await expect(page.getByRole('heading', { name: '설정', exact: true })).toBeVisible();
  await getRadio(page, 'English').click();
  await expect(page.getByRole('slider', { name: 'Text size' })).toHaveAttribute('aria-valuetext', '120%');
  await expect(page.getByRole('switch', { name: 'High contrast' })).toBeChecked();
  await expect(getRadio(page, 'Dark')).toBeChecked();
  await expect(button(page, 'My needs, Powered chair')).toBeVisible();
});

test('text size scales the tab bar, rows, toast, sheet and route chart', async ({ page }) => {
  const expectedSizePx = Math.round(MIN_FONT_SIZE_PX * 1.6);
  await openSavedWithToast(page, { 'settings.textScale': 1.6 });
  expect(await getMinFontSize(page.getByRole('main'))).toBe(expectedSizePx);

  await page.getByRole('button', { name: 'Pick a day' }).click();
  expect(await getMinFontSize(page.getByRole('dialog'))).toBe(expectedSizePx);

  await page.goto('/site/seopjikoji?tab=route');
  await expect(page.getByRole('img', { name: 'Chart of the slopes' })).toBeVisible();
  expect(await getMinFontSize(page.getByRole('tabpanel'))).toBe(expectedSizePx);
});

for (const appearance of ['light', 'dark']) {
  test(`high contrast renders text at 7:1 in the ${appearance} appearance`, async ({ page }) => {
    await openSavedWithToast(page, { 'settings.highContrast': true, 'settings.appearance': appearance });
    const axe = new AxeBuilder({ page }).setLegacyMode().withRules(['color-contrast', 'color-contrast-enhanced']);
    // Polled, because the toast fades in.
    await expect.poll(async () => (await axe.analyze()).violations).toEqual([]);
  });
}

test('Clear cache removes media and keeps the catalogue, favourites and settings', async ({ page }) => {
  await storeEarlier(page, { ...FAVOURITES, 'settings.appearance': 'dark' });
  await page.goto('/saved');
  await page.getByRole('button', { name: 'Download for offline' }).click();
  await expect(page.getByText('Ready offline')).toHaveCount(2);

  await button(page, 'Settings').click();
  await button(page, 'Clear cache').click();
  await button(page.getByRole('dialog'), 'Clear cache').click();
  await expect(page.getByText('0 MB of 300 MB', { exact: true })).toBeVisible();

  await page.route('**/catalogue.json', (route) => route.abort());
  await page.goto('/saved');
  await expect(page.getByRole('button', { name: /^Seopjikoji, Nature/ })).toBeVisible();
  await expect(page.getByText('Ready offline')).toHaveCount(0);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});
