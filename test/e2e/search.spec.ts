import { randomUUID } from 'node:crypto';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { publishTestWines } from '../support/publishTestWines';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton } from './support/flows';

test('a description is read back, and the price filter narrows it', async ({ page }) => {
  await page.goto('/search');
  await getButton(page, 'Red for pizza').click();
  await expect(page.getByText('Goes with pizza')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Price').click();
  await page.getByRole('radio', { name: 'Up to $10', exact: true }).click();
  await expect(getButton(page, /Up to \$10 est\./).first()).toBeVisible();
  await expect(getButton(page, /\$\d+–\d+ est\./)).toHaveCount(0);
});

test('with a tier rating filter, a row shows that tier’s average', async ({ page }) => {
  const wineryName = `Tiered${randomUUID().slice(0, 8)}`;
  const ratingByTier = { ...EMPTY_RATINGS.ratingByTier, expert: { avg: 4.5, count: 2 } };
  await publishTestWines([{ wineryName, ratingAvg: 3.3, ratingCount: 6, ratingByTier }]);
  await page.goto('/search');
  await page.getByRole('textbox').fill(wineryName);
  await getButton(page, 'Tier rating').click();
  await page.getByRole('radio', { name: 'Experts' }).click();
  await getButton(page, 'Show wines').click();

  await expect(getButton(page, /^Tiered.*Rated 4\.5 of 5 in 2 reviews/)).toBeVisible();
});

test('a question leads with the guide article that answers it', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('textbox').fill('what is tannin');
  await expect(page.getByRole('heading', { name: 'Wine guide' })).toBeVisible();
});
