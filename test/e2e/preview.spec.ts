import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { publishTestWines } from '../support/publishTestWines';
import { expect, test } from './support/fixtures';
import { answerQuiz, getButton } from './support/flows';

test('Back from a wine returns to the same search row', async ({ page }) => {
  const wineryName = `Scroll${randomUUID().slice(0, 8)}`;
  await publishTestWines(
    times(20, index => ({
      id: `${wineryName}-${index + 10}`,
      name: `Lot ${index + 10}`,
      wineryName,
    })),
  );
  await page.goto('/search');
  await page.getByRole('textbox').fill(wineryName);
  await getButton(page, /Lot 10/).hover();
  const row = getButton(page, /Lot 28/);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /Lot 29/)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await row.hover();
  const expectedBox = await row.boundingBox();

  await row.click();
  await expect(page.getByRole('checkbox', { name: 'Favorite' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

/** Runs in the page. */
function isOpaque(element) {
  return !element || (getComputedStyle(element).opacity === '1' && isOpaque(element.parentElement));
}

test('the quiz result fades in completely when motion is not reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto('/quiz');
  await answerQuiz(page);
  const palateCard = page.getByRole('group', { name: 'Your palate' });
  await expect.poll(() => palateCard.evaluate(isOpaque)).toBe(true);
});
