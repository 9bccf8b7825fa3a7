import { expect } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

export const CONTROL_SELECTOR = [
  'button',
  'a[href]',
  'input',
  ...['button', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'link'].map((role) => `[role=${role}]`),
].join(', ');

/** Runs in the page. Audits the topmost dialog if one is open, and otherwise the whole screen. */
function findLayoutProblems({ controlSelector, minTargetSize }) {
  const TOLERANCE_PX = 1.5;
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.querySelector('#root');
  const isRendered = (element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const hasOwnText = (element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
  // AR labels slide in and out at the sides as the phone turns.
  const isPassingArLabel = (element) => {
    const label = element.closest('[data-testid=label-overlay] button')?.getBoundingClientRect();
    return label && (label.left < 0 || label.right > innerWidth);
  };
  const isExposed = (element) => !element.closest('[aria-hidden=true], [inert]') && !isPassingArLabel(element);
  // Pins belong to the map, which the user pans from under the floating bars.
  const isMapPin = (element) => element.matches('.maplibregl-map ~ button');

  const controls = [...scope.querySelectorAll(controlSelector)].filter(isRendered).filter(isExposed);
  const texts = [...scope.querySelectorAll('*')].filter(hasOwnText).filter(isRendered).filter(isExposed);

  function isUndersized(control) {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < minTargetSize;
  }

  function isClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    // A space at the end of a wrapped line hangs outside its box.
    const hangingWidth = parseFloat(getComputedStyle(element).fontSize) / 3;
    let scrollsVertically = false;
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      scrollsVertically ||= overflowY === 'auto';
      if (overflowX === 'visible' && !box.matches(controlSelector)) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (text.left < left - TOLERANCE_PX || text.right > right + hangingWidth) return true;
      if (!scrollsVertically && (text.top < top - TOLERANCE_PX || text.bottom > bottom + TOLERANCE_PX)) return true;
    }
    return false;
  }

  function isCoveredAt(element, block) {
    element.scrollIntoView({ block, behavior: 'instant' });
    const { left, top, width, height } = element.getClientRects()[0];
    return [0.2, 0.8].some((fraction) => {
      const y = top + Math.min(height, minTargetSize) * fraction;
      const hit = document.elementFromPoint(left + width * fraction, y);
      if (!hit) return true;
      // A hit passes through an element that ignores the pointer, so only another control counts as its cover.
      if (getComputedStyle(element).pointerEvents === 'none')
        return !(hit.closest(controlSelector) ?? scope).contains(element);
      return !element.contains(hit) && !hit.contains(element);
    });
  }

  const isAlwaysCovered = (element) => ['center', 'start', 'end'].every((block) => isCoveredAt(element, block));
  const listProblems = (problem, elements) =>
    elements.map((element) => `${problem}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`);

  const scrollOffsets = [scope, ...scope.querySelectorAll('div')].map((element) => [element, element.scrollTop]);
  const problems = [
    ...listProblems('undersized', controls.filter(isUndersized)),
    ...listProblems('clipped', texts.filter(isClipped)),
    ...listProblems('covered', [...controls.filter((control) => !isMapPin(control)), ...texts].filter(isAlwaysCovered)),
  ];
  for (const [element, scrollTop] of scrollOffsets) element.scrollTop = scrollTop;
  return problems;
}

/** Lists controls under 44 pt, clipped text, and anything that no scroll position uncovers. */
export const auditLayout = (page) =>
  page.evaluate(findLayoutProblems, { controlSelector: CONTROL_SELECTOR, minTargetSize: MIN_TARGET_SIZE });

export async function expectNoLayoutProblems(page) {
  await page.evaluate(() => document.fonts.ready);
  const { width, height } = page.viewportSize();
  await expect.poll(() => auditLayout(page), { message: `layout at ${width}×${height}` }).toEqual([]);
}
