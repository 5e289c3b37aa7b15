import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Runs in the page. */
async function findViolations(): Promise<string[]> {
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    selectors: false,
    preload: false,
    // A phone's screen reader scrolls a list that has no keyboard focus.
    rules: { 'scrollable-region-focusable': { enabled: false } },
  });
  // react-native-web drops a slider's `accessibilityValue`. TasteSliders.test.tsx checks it.
  const isSliderValue = (ruleId, node) =>
    ruleId === 'aria-required-attr' && node.html.includes('role="slider"');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(node => !isSliderValue(id, node))
        .map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Runs in the page. Returns a function that resolves to whether the document has changed since. */
function observeMutations(): () => Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  return async () => {
    // A running animation changes a style within two frames.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    observer.disconnect();
    return hasChanged;
  };
}

/**
 * Fails if axe finds a serious or critical violation on the current screen. A violation counts only
 * if the screen was static during the analysis: contrast in the middle of a fade means nothing.
 */
export async function expectAccessible(page: Page): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(AXE_SOURCE);
  }
  let violations: string[];
  let hasChanged: boolean;
  do {
    const observation = await page.evaluateHandle(observeMutations);
    violations = await page.evaluate(findViolations);
    hasChanged = await observation.evaluate(finishObservation => finishObservation());
  } while (hasChanged && violations.length > 0);
  expect(violations, 'accessibility violations').toEqual([]);
}
