import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Stores values as an earlier launch would have, such as `{ 'settings.textScale': 1.6 }`. Later changes stand. */
export function storeEarlier(page, values) {
  return page.addInitScript((entries) => {
    if (window !== top || !location.host || localStorage.length > 0) return;
    for (const [key, value] of entries) localStorage.setItem(`jeongnang\\${key}`, JSON.stringify(value));
  }, Object.entries(values));
}

export async function expectNoAxeViolations(page) {
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(tags).analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`)),
  ).toEqual([]);
}

/** Taps the drawn map where a pin's keyboard button lies. */
export async function tapPin(page, name) {
  const { x, y, width, height } = await page.getByRole('button', { name, exact: true }).first().boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

export async function applyFilters(page, ...chips) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  for (const name of chips) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Apply').click();
}
