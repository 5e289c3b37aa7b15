import { readLiveRecords } from '../support/cellarDocuments';
import { createMember } from '../support/members';
import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, openTab, signUp } from './support/flows';
import { signIn } from './support/session';

test('unsent edits wait for their own account after a sign-out', async ({ page }) => {
  const [member, nextMember] = await Promise.all([createMember(), createMember()]);
  await signIn(page, member, '/collections');
  await getButton(page, 'New collection').click();
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Name' }).fill('Party');
  await getButton(page, 'Create').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Your palate journey')).toBeHidden();
  await openTab(page, 'Profile');
  await expect(page.getByText('Start your wine journey')).toBeVisible();
  await expectAccessible(page);

  await setOffline(page, false);
  await signIn(page, nextMember, '/collections');
  await expect(getButton(page, 'My cellar, 0 bottles')).toBeVisible();
  await expect(page.getByText('Party')).toBeHidden();

  await signIn(page, member, '/collections');
  await expect
    .poll(() => readLiveRecords('cellarCollections', member.uid))
    .toMatchObject([{ name: 'Party' }]);
  expect(await readLiveRecords('cellarCollections', nextMember.uid)).toEqual([]);
});

test('a guest’s own wine is saved after sign-up, and can then be edited', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('textbox').fill('Zzyzxq');
  await getButton(page, 'Add it myself').click();
  await page.getByRole('radio', { name: 'Rosé' }).click();
  await getButton(page, 'Save wine').click();
  await signUp(page);
  await expect(page.getByText('Only you see this wine')).toBeVisible();

  await getButton(page, 'Edit this wine').click();
  await page.getByRole('textbox', { name: 'Vintage' }).fill('2022');
  await getButton(page, 'Save wine').click();
  await expect(getHeading(page, 'Zzyzxq 2022')).toBeVisible();
});
