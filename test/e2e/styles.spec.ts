import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/flows';

test('a style link opens its page, which lists its wines', async ({ page }) => {
  await page.goto('/styles/chianti');
  await expect(page.getByText('kee-AHN-tee')).toBeVisible();
  await expect(page.getByText(/spaghetti with tomato sauce/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: /\d+ wines/ }).click();
  await expect(getButton(page, /Chianti/).first()).toBeVisible();
  await expect(getHeading(page, 'Try next')).toHaveCount(0);
});

test('search finds a style and opens its text offline', async ({ page }) => {
  await page.goto('/search');
  await expect(getButton(page, 'Browse wine styles')).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('textbox').fill('vin jaune');
  await getButton(page, /^Vin Jaune/).click();
  await expect(page.getByText(/tastes like very dry Sherry/)).toBeVisible();
});
