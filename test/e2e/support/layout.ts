import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_TEXT_SCALE = 1.4;

/** Runs in the page. Scales text as a phone's font setting does: not icons, and not the tab bar. */
function setTextScale(scale: number): void {
  document.getElementById('text-scale')?.remove();
  const rules = new Set<string>();
  for (const element of document.querySelectorAll<HTMLElement>(
    '[dir]:not([aria-hidden], a *), [dir] span, input, textarea',
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textSize = `${fontSize}/${lineHeight}`;
    rules.add(`[data-text-size="${element.dataset.textSize}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`);
  }
  if (scale !== 1) {
    const textContent = [...rules].join('');
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'text-scale', textContent }),
    );
  }
}

/** Runs in the page. Lists controls under 48 points, and text outside the window. */
function findLayoutFaults(): string[] {
  function isInCarousel(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInCarousel(element.parentElement))
    );
  }
  function listVisible(selector: string) {
    return [...document.querySelectorAll(selector)]
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .map(element => ({ element, box: element.getBoundingClientRect() }));
  }
  const controlSelector =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
  return [
    ...listVisible(controlSelector)
      .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < 48)
      .map(({ element, box }) => `${box.width}×${box.height} target: ${element.ariaLabel}`),
    ...listVisible('[dir]:not([aria-hidden])')
      .filter(
        ({ element, box }) =>
          (box.left < -1 || box.right > innerWidth + 1) && !isInCarousel(element),
      )
      .map(({ element }) => `text outside the window: ${element.textContent}`),
  ];
}

async function checkLayout(page: Page, name: string): Promise<void> {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), name)
    .toEqual([]);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
  }
}

/**
 * Checks the loaded screen with axe, then its layout at 390 points and at 320 with large text.
 * Saves a screenshot of each layout if SCREENSHOT_DIRECTORY is set.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await expectAccessible(page);
  await checkLayout(page, `${name}-390`);

  await page.setViewportSize(SMALL_VIEWPORT);
  await page.evaluate(setTextScale, LARGE_TEXT_SCALE);
  await checkLayout(page, `${name}-320`);

  await page.evaluate(setTextScale, 1);
  await page.setViewportSize(DEFAULT_VIEWPORT);
}
