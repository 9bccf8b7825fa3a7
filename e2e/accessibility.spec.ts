import { expectNoAxeViolations } from './support/app';
import { expect, test } from './support/fixtures';
import { auditLayout, expectNoLayoutProblems } from './support/layout-audit';
import { openScreen, SCREENS } from './support/screens';

const SMALL_PHONE = { width: 320, height: 568 };
const LANDSCAPE = { width: 667, height: 375 };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoAxeViolationsInBothSchemes(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
    await expectNoAxeViolations(page);
  }
}

for (const [name, screen] of Object.entries(SCREENS)) {
  test.describe(name, () => {
    test('meets WCAG 2.2 AA with 44 pt targets, in light and dark', async ({ page }) => {
      await openScreen(page, screen);
      await expectNoLayoutProblems(page);
      await expectNoAxeViolationsInBothSchemes(page);
    });

    test('meets WCAG 2.2 AA in high contrast', async ({ page }) => {
      await openScreen(page, screen, { highContrast: true, language: 'ko' });
      await expectNoAxeViolationsInBothSchemes(page);
    });

    for (const language of ['en', 'ko']) {
      test(`fits a 320 pt screen and landscape at 1.6× text (${language})`, async ({ page }) => {
        await page.setViewportSize(SMALL_PHONE);
        await openScreen(page, screen, { language, textScale: 1.6 });
        await expectNoLayoutProblems(page);
        await page.setViewportSize(LANDSCAPE);
        await expectNoLayoutProblems(page);
      });
    }
  });
}

for (const [problem, html] of Object.entries({
  undersized: '<button style="width: 43px; height: 44px">Go</button>',
  clipped: '<p style="width: 40px; overflow: hidden">Accessibility</p>',
  covered: '<p>Accessibility</p><div style="position: fixed; inset: 0"></div>',
})) {
  test(`the layout audit reports an element that is ${problem}`, async ({ page }) => {
    await page.setContent(`<div id="root">${html}</div>`);
    expect(await auditLayout(page)).toEqual([expect.stringContaining(problem)]);
  });
}
