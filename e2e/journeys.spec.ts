import { applyFilters, button, tab } from './support/app';
import { expect, test } from './support/fixtures';
import { expectNoLayoutProblems } from './support/layout-audit';
import { goOffline } from './support/offline';

const MAX_TAB_PRESSES = 80;

const getSiteRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });
const getAnnouncements = (page) => page.getByRole('log');

async function openSiteFromExplore(page, name) {
  await page.getByRole('searchbox').fill(name);
  await getSiteRow(page, name).click();
}

async function chooseMobility(page, name) {
  await button(page, 'My needs').click();
  await page.getByRole('radio', { name }).click();
  await button(page, 'Done').click();
}

/** Uses only the Tab key, so it fails when `control` is not in the tab order. */
async function tabTo(control) {
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} did not receive focus after ${MAX_TAB_PRESSES} Tab presses`);
}

async function activateByKeyboard(control) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

test('a manual wheelchair user plans three days', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-10T01:00Z');
  await page.goto('/');
  await chooseMobility(page, 'Manual chair');
  await tab(page, 'Explore').click();
  await applyFilters(page, 'Wheelchair user', 'Accessible toilet');
  for (const name of ['Seopjikoji', 'Jeju National Museum', 'Jeju City Five-Day Market']) {
    await openSiteFromExplore(page, name);
    await button(page, `Save ${name}`).click();
    await button(page, 'Back').click();
  }

  await tab(page, 'Saved').click();
  await expect(getSiteRow(page, 'Jeju National Museum')).toContainText('Open 09:00–18:00');
  await button(page, 'Next day').click();
  await expect(getSiteRow(page, 'Jeju National Museum')).toContainText('Closed');
  await expect(getSiteRow(page, 'Jeju City Five-Day Market')).toContainText('No market');
  await button(page, 'Next day').click();
  await expect(getSiteRow(page, 'Jeju City Five-Day Market')).toContainText(/Open \d\d:\d\d/);

  await expect(getSiteRow(page, 'Seopjikoji')).toContainText('2 places over your limit');
  await getSiteRow(page, 'Seopjikoji').click();
  await tab(page, 'Route').click();
  await expect(page.getByText('You may need a push', { exact: true })).toBeVisible();
});

test.describe('at Dongmun Market', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 33.5125, longitude: 126.5272 } });

  test('a powered-chair user finds a toilet and a charger', async ({ page }) => {
    await page.clock.setFixedTime('2027-01-08T05:00Z');
    await page.goto('/');
    const sheet = page.getByRole('dialog');

    await button(page, 'Nearest toilet').click();
    await sheet
      .getByRole('button', { name: /^Accessible toilet, (about )?\d+ m/ })
      .first()
      .click();
    await expect(sheet).toBeHidden();
    await expect(page.getByText('Accessible', { exact: true })).toBeVisible();

    await button(page, 'Nearest toilet').click();
    await sheet.getByRole('radio', { name: 'Chargers' }).click();
    await sheet
      .getByRole('button', { name: /^Wheelchair charger, / })
      .first()
      .click();
    await expect(sheet).toBeHidden();
    await expect(page.getByRole('main').getByText('Wheelchair charger').first()).toBeVisible();
    await expect(page.getByRole('main').getByText('Open now')).toBeVisible();
  });
});

test('a blind traveller finds, saves and listens to a site by keyboard and accessibility tree', async ({ page }) => {
  await page.goto('/');
  await activateByKeyboard(tab(page, 'Explore'));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Explore');
  await activateByKeyboard(button(page, 'Filters'));
  await activateByKeyboard(page.getByRole('checkbox', { name: 'Visually impaired' }));
  await activateByKeyboard(button(page, 'Apply'));
  await tabTo(page.getByRole('searchbox'));
  await page.keyboard.type('haenyeo museum');
  await expect(getAnnouncements(page).getByText('2 sites', { exact: true })).toBeAttached();

  await activateByKeyboard(getSiteRow(page, 'Haenyeo Museum'));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Haenyeo Museum');
  await activateByKeyboard(button(page, 'Save Haenyeo Museum'));
  await expect(getAnnouncements(page)).toContainText('Saved Haenyeo Museum');
  await activateByKeyboard(tab(page, 'Accessibility'));
  await expect.poll(() => page.getByRole('tabpanel').ariaSnapshot()).toContain('Visually impaired');

  await activateByKeyboard(tab(page, 'Media'));
  await activateByKeyboard(button(page, 'Play narration'));
  await expect(button(page, 'Pause narration')).toBeFocused();
  const seekBar = page.getByRole('slider', { name: 'Narration position' });
  await tabTo(seekBar);
  await page.keyboard.press('ArrowRight');
  await expect(seekBar).toHaveAttribute('aria-valuetext', /^[1-9]\d* seconds of 1 minute/);

  await activateByKeyboard(button(page, 'Back'));
  await expect(getSiteRow(page, 'Haenyeo Museum')).toBeFocused();
});

test('a Deaf traveller reads the narration and the docent video with the sound off', async ({ page }) => {
  await page.goto('/explore');
  await applyFilters(page, 'Hearing impaired');
  await openSiteFromExplore(page, 'Jeju National Museum');
  await tab(page, 'Accessibility').click();
  await expect(page.getByText('It has hearing aids, captions or signing.')).toBeVisible();

  await tab(page, 'Media').click();
  await button(page, 'Transcript: Show all').click();
  const transcript = await page.getByRole('group', { name: 'Transcript' }).innerText();
  expect(transcript.split(/\s+/).length).toBeGreaterThanOrEqual(170);

  await button(page, 'Docent video').click();
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await button(page, 'Pause video').click();
  const facilitiesSentence = page.getByRole('dialog').getByText(/^It has an accessible toilet/);
  await facilitiesSentence.click();
  // Once in the text and once as the caption.
  await expect(facilitiesSentence).toHaveCount(2);
});

test.describe('on a small Korean phone', () => {
  test.use({ locale: 'ko-KR', viewport: { width: 320, height: 568 } });

  test('a senior sets 1.6× text, and finds a site’s hours and phone number', async ({ page }) => {
    await page.clock.setFixedTime('2027-01-08T01:00Z');
    await page.goto('/saved');
    await button(page, '설정').click();
    await page.getByRole('slider', { name: '글자 크기' }).press('End');
    await button(page, '뒤로').click();
    await tab(page, '탐색').click();
    await page.getByRole('searchbox').fill('ㅊㅈㅇㅍㅍ');
    await getSiteRow(page, '천지연폭포').click();

    await expect(page.getByText('09:00–22:00').first()).toHaveCSS('font-size', '26px');
    await expect(page.getByRole('button', { name: '064-733-1528' })).toBeVisible();
    await expect(page.getByRole('tabpanel')).not.toContainText(/[a-z]{4}/);
    await expectNoLayoutProblems(page);
  });
});

test.describe('with the web app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a parent with a stroller checks a route and plays its narration with no signal', async ({ page, backend }) => {
    await page.goto('/');
    await chooseMobility(page, 'Stroller');
    await tab(page, 'Explore').click();
    await applyFilters(page, 'Stroller/infant');
    await openSiteFromExplore(page, 'Cheonjiyeon Falls');
    await button(page, 'Save Cheonjiyeon Falls').click();
    await button(page, 'Back').click();
    await tab(page, 'Saved').click();
    await page.getByRole('button', { name: 'Download for offline' }).click();
    await expect(page.getByText('Ready offline')).toBeVisible();

    await goOffline(page, backend);
    await page.reload();
    await getSiteRow(page, 'Cheonjiyeon Falls').click();
    await tab(page, 'Route').click();
    await expect(button(page, 'My needs: Stroller')).toBeVisible();
    await expect(page.getByRole('radiogroup', { name: 'Segments' })).toBeVisible();
    await tab(page, 'Media').click();
    await button(page, 'Play narration').click();
    await expect(page.getByRole('tabpanel').getByText(/^0:(0[1-9]|[1-5]\d)$/)).toBeVisible();
  });
});
