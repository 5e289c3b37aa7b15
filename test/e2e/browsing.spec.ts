import { randomUUID } from 'node:crypto';
import { createMember } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';
import { publishTestWines } from '../support/publishTestWines';
import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/flows';
import { signIn } from './support/session';
import { waitForCachedText } from './support/storage';

test('acceptance 1: a guest reads a wine, and Favorite opens Sign up', async ({ page }) => {
  await page.goto('/');
  await expect(getHeading(page, 'For beginners')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /No ratings yet|Rated \d/)
    .last()
    .click();

  await expect(getHeading(page, 'Tasting notes')).toBeVisible();
  await expect(getHeading(page, 'Food pairings')).toBeVisible();
  await expect(
    page
      .getByText('No ratings yet')
      .filter({ visible: true })
      .or(page.getByRole('img', { name: /^Rated/ })),
  ).toBeVisible();
  await expect(getHeading(page, /Sign up/)).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Favorite' }).click();
  await expect(getHeading(page, 'Sign up to save favorites')).toBeVisible();
  await expectAccessible(page);
});

test('a search with a typo and a type filter finds the wine', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('textbox').fill('mouton cadt');
  await getButton(page, 'Type').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Rosé' }).click();

  await expect(getButton(page, /^Mouton Cadet/)).toHaveText([/Bordeaux Rosé/]);
  await expectAccessible(page);
});

test('scrolling loads the pages after the first 20 results', async ({ page }) => {
  const wineryName = `Paging${randomUUID().slice(0, 8)}`;
  await publishTestWines(
    Array.from({ length: 45 }, (_, index) => ({
      id: `${wineryName}-${index + 10}`,
      name: `Cuvée ${index + 1}`,
      wineryName,
    })),
  );
  await page.goto('/search');
  await page.getByRole('textbox').fill(wineryName);
  await page.getByText('45 wines').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getButton(page, /Cuvée 45/)).toBeVisible({ timeout: 200 });
  }).toPass();
});

test('a late reply does not replace the results of a newer search', async ({ page }) => {
  await page.goto('/search');
  const delayedRoute = new Promise(resolve => {
    void page.route('**/searchCatalog', route =>
      route.request().postData()?.includes('barolo') ? resolve(route) : route.continue(),
    );
  });
  await page.getByRole('textbox').fill('barolo');
  const route = await delayedRoute;
  await page.getByRole('textbox').fill('meiomi');
  await expect(getButton(page, /^Meiomi Pinot Noir/)).toBeVisible();

  await Promise.all([page.waitForEvent('requestfinished'), route.continue()]);

  await expect(getButton(page, /^Meiomi Pinot Noir/)).toBeVisible();
  await expect(getButton(page, /Barolo/)).toHaveCount(0);
});

test('a submitted search is offered as a recent search', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('textbox').fill('rioja');
  await page.keyboard.press('Enter');
  await getButton(page, 'Clear search').click();
  await expect(getButton(page, 'rioja')).toBeVisible();
});

test('a viewed wine opens after a restart with no connection', async ({ page }) => {
  const [wine] = await publishTestWines([{ tastingNotes: 'Readable in a basement.' }]);
  await page.goto(`/wines/${wine.id}`);
  await expect(page.getByText(wine.tastingNotes)).toBeVisible();
  await waitForCachedText(page, wine.tastingNotes);

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText(wine.tastingNotes)).toBeVisible();
});

test('a page that was never viewed needs a connection, and loads when it returns', async ({
  page,
}) => {
  await page.goto('/');
  await setOffline(page, true);
  await getButton(page, 'Wineries').click();
  await expect(getHeading(page, 'Needs a connection')).toBeVisible();
  await expectAccessible(page);

  await setOffline(page, false);
  await expect(getButton(page, /\d+ wines$/).first()).toBeVisible();
});

test('a winery lists its wines', async ({ page }) => {
  await page.goto('/wineries');
  await page.getByRole('textbox').fill('cloudy bay');
  await getButton(page, /^Cloudy Bay/).click();
  await expect(getButton(page, /^Cloudy Bay Sauvignon Blanc/)).toBeVisible();
});

test('a member with a palate sees picks with reasons instead of the quiz card', async ({
  page,
}) => {
  await signIn(page, await createMember({ palate: BOLD_RED_PALATE }));
  await expect(getHeading(page, 'Picks for you')).toBeVisible();
  await expect(getButton(page, 'Take the quiz')).toHaveCount(0);
  await getButton(page, 'See all picks').click();
  const picks = getButton(page, /% match/).locator('..');
  await expect(picks.filter({ hasText: /(Great for you|Worth a try).+\.$/ })).toHaveCount(12);
});
