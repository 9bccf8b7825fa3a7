import { expect, test } from './support/fixtures';
import { CONTROL_SELECTOR } from './support/layout-audit';
import { getControl, loadScreen, openScreen, SCREENS } from './support/screens';

const DIALOGS = [
  'Nearest toilet sheet',
  'My needs sheet',
  'Filter sheet',
  'Voice search sheet',
  'Driver sheet',
  '360° player',
  'Docent video player',
  'Full-screen route map',
  'Facility sheet',
  'Calendar sheet',
];
const PAGES = ['Map', 'Map, pin card', 'Site, Info', 'Site, Media', 'Site, Route', 'Nearby', 'Saved', 'Settings'];

/** Tab stops that are not controls, such as scrolling areas. */
const EXTRA_TAB_STOPS = 6;

async function openDialogByKeyboard(page, screen) {
  await loadScreen(page, screen);
  const opener = getControl(page, screen.press[0]);
  await opener.press('Enter');
  const dialog = page.getByRole('dialog');
  await expect(dialog.locator(':focus')).toHaveCount(1);
  return { opener, dialog };
}

for (const name of DIALOGS) {
  test(`${name}: focus enters, stays inside and returns on Escape`, async ({ page }) => {
    const { opener, dialog } = await openDialogByKeyboard(page, SCREENS[name]);
    const pressCount = (await dialog.locator(CONTROL_SELECTOR).count()) + EXTRA_TAB_STOPS;
    for (let index = 0; index < pressCount; index++) {
      await page.keyboard.press('Tab');
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(opener).toBeFocused();
  });
}

for (const name of PAGES) {
  test(`${name}: Tab reaches every control and draws a focus ring`, async ({ page }) => {
    await openScreen(page, SCREENS[name]);
    const controls = page.locator(CONTROL_SELECTOR).and(page.locator(':not([aria-disabled=true]):visible'));
    const labels = await controls.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
    const ringedLabels = [];
    for (let index = 0; index < 2 * labels.length + EXTRA_TAB_STOPS; index++) {
      await page.keyboard.press('Tab');
      const focused = await page.evaluate(() => ({
        label: document.activeElement.ariaLabel,
        outlineStyle: getComputedStyle(document.activeElement).outlineStyle,
      }));
      if (focused.outlineStyle === 'solid') ringedLabels.push(focused.label);
    }
    expect(labels.length).toBeGreaterThan(3);
    expect(labels.filter((label) => !ringedLabels.includes(label))).toEqual([]);
  });
}
