import { button, expectNoAxeViolations, tab } from './support/app';
import { expect, test } from './support/fixtures';
import { expectNoLayoutProblems } from './support/layout-audit';

test.beforeEach(async ({ page, expectedErrors }) => {
  expectedErrors.push(/Loading module .* failed/);
  await page.route('**/settings-*.js', (route) => route.abort());
  await page.goto('/settings');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unroute('**/settings-*.js');
});

test('the error screen is accessible', async ({ page }) => {
  await expectNoAxeViolations(page);
  await expectNoLayoutProblems(page);
});

test('Retry opens a screen whose code failed to load', async ({ page }) => {
  await button(page, 'Retry').click();
  await expect(page.getByText('Text size')).toBeVisible();
});

test('the error screen leads back to the Map', async ({ page }) => {
  await button(page, 'Open the Map').click();
  await expect(tab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
});
