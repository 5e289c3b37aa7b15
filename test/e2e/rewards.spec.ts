import { randomUUID } from 'node:crypto';
import { callFunction } from '../support/callFunction';
import { createPerk, createTasting, createWine, REVIEW_INPUT } from '../support/community';
import { createMember } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton } from './support/flows';
import { signIn } from './support/session';

const PALATE = { wineType: 'light_red', sweetness: 1.5, acidity: 3.5, tannin: 2, body: 2 } as const;

test('acceptance 8: a 50-token perk is disabled at 40 tokens and gives its code at 50', async ({
  page,
}) => {
  const [member, perk] = await Promise.all([createMember({ tokenBalance: 40 }), createPerk()]);
  const redeemButton = page.getByRole('button', { name: perk.title });
  const copyButton = page.getByRole('button', { name: `Copy code ${perk.codes[0]}` });
  await signIn(page, member, '/rewards');
  await expect(redeemButton.locator('..')).toContainText('10 more to go');
  await expect(redeemButton).toBeDisabled();
  await expectAccessible(page);

  await callFunction('postReview', { ...REVIEW_INPUT, wineId: await createWine() }, member);
  await page.reload();
  await redeemButton.click();
  await getButton(page, 'Spend 50 tokens').click();
  await expect(page.getByRole('dialog').getByText(perk.codes[0])).toBeVisible();
  await expect(page.getByLabel('Your balance: 0 tokens')).toBeVisible();

  await page.reload();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await copyButton.click();
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe(perk.codes[0]);
});

test('redeeming the palate report opens its chart', async ({ page }) => {
  const member = await createMember({ palate: PALATE, tokenBalance: 30 });
  const [wine] = await publishTestWines([{ body: 5, grapes: ['Tannat'] }]);
  await createTasting(member.uid, wine.id);
  await signIn(page, member, '/rewards');
  await getButton(page, 'Redeem: Palate report').click();
  await getButton(page, 'Spend 30 tokens').click();
  await getButton(page, 'Open it now').click();
  await expect(page.getByLabel('Body: from 2.0 to 2.3. Fuller.')).toBeVisible();
  await expectAccessible(page);
});

test('the free tasting flight follows the selected taste', async ({ page }) => {
  const member = await createMember({ palate: PALATE });
  await signIn(page, member, '/tasting-flights');
  await page.getByRole('radio', { name: 'Body' }).click();
  await getButton(page, 'Start with body').click();
  await expect(page.getByText('Toward fuller wines')).toBeVisible();
  await expectAccessible(page);
});

test('a moderator creates a perk from pasted codes, then switches it off', async ({ page }) => {
  // The list is sorted by cost and title, so this perk is in the first rendered rows.
  const title = `A ${randomUUID()}`;
  const perkRow = page.getByRole('button', { name: title });
  await signIn(page, await createMember({ role: 'moderator' }), '/moderation');
  await page.getByRole('tab', { name: 'Perks' }).click();
  await getButton(page, 'New partner perk').click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Cost in tokens').fill('1');
  await page
    .getByLabel('Add codes')
    .fill(`Code\tExpires\n${title}-1\t2030-01-31\n${title}-2\t2030-02-28\n`);
  await expect(page.getByText('Check the 2 codes to add')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save perk').click();
  await expect(perkRow).toContainText('2 codes left');

  await perkRow.click();
  await page.getByRole('checkbox', { name: 'Offer this perk' }).click();
  await getButton(page, 'Save perk').click();
  await expect(perkRow).toContainText('Switched off');
});
