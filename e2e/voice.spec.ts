import { button, expectNoAxeViolations, tab } from './support/app';
import { expect, test } from './support/fixtures';

const getMicrophone = (page) => button(page, 'Search by voice');

/** Replaces the Web Speech API, which needs a remote service. It recognises `phrase` immediately. */
const installFakeRecogniser = (page, phrase) =>
  page.addInitScript((transcript) => {
    window.webkitSpeechRecognition = class extends EventTarget {
      start() {
        setTimeout(() => {
          this.dispatchEvent(Object.assign(new Event('result'), { resultIndex: 0, results: [[{ transcript }]] }));
          this.dispatchEvent(new Event('end'));
        });
      }
    };
  }, phrase);

test.describe('with the microphone denied', () => {
  // Chromium denies every permission that is missing from a granted list.
  test.use({ permissions: ['camera'] });

  test('acceptance 11: the Map has no microphone button, and typed search works', async ({ page }) => {
    await page.goto('/');
    expect(await page.evaluate(async () => (await navigator.permissions.query({ name: 'microphone' })).state)).toBe(
      'denied',
    );
    await page.getByRole('searchbox').fill('Camellia Hill');
    await expect(button(page, 'Camellia Hill')).toBeAttached();
    await expect(getMicrophone(page)).toHaveCount(0);
  });

  test('granting it later brings the button back', async ({ page, context }) => {
    await page.goto('/explore');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await tab(page, 'Saved').click();
    await context.grantPermissions(['microphone']);
    await tab(page, 'Explore').click();
    await expect(getMicrophone(page)).toBeVisible();
  });
});

test.describe('with the microphone granted', () => {
  test.use({ permissions: ['microphone'] });

  test('a spoken name with a full stop finds its site', async ({ page }) => {
    await installFakeRecogniser(page, 'Hyeopjae Beach.');
    await page.goto('/explore');
    await getMicrophone(page).click();
    await expect(page.getByRole('searchbox')).toHaveValue('Hyeopjae Beach');
    await expect(page.getByRole('button', { name: /^Hyeopjae Beach, Beach/ })).toBeVisible();
  });

  test('a browser without a recogniser gets a plain message', async ({ page }) => {
    await page.addInitScript(() => {
      delete window.SpeechRecognition;
      delete window.webkitSpeechRecognition;
    });
    await page.goto('/explore');
    await getMicrophone(page).click();
    await expect(page.getByRole('heading', { name: 'Speech recognition is not available' })).toBeVisible();
    await expectNoAxeViolations(page);
  });
});
