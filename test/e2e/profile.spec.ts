import { readLiveRecords } from '../support/cellarDocuments';
import { createMember } from '../support/members';
import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('unsent edits wait for their own account after a sign-out', async ({ page }) => {
  const [member, nextMember] = await Promise.all([createMember(), createMember()]);
  await signIn(page, member, '/collections');
  await page.getByRole('button', { name: 'New collection' }).click();
  await setOffline(page, true);
  await page.getByLabel('Name').fill('Party');
  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByLabel('Profile', { exact: true }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Your palate journey')).toBeHidden();
  await page.getByLabel('Profile', { exact: true }).click();
  await expect(page.getByText('Start your wine journey')).toBeVisible();
  await expectAccessible(page);

  await setOffline(page, false);
  await signIn(page, nextMember, '/collections');
  await expect(page.getByText('Your main collection')).toBeVisible();
  await expect(page.getByText('Party')).toBeHidden();

  await signIn(page, member, '/collections');
  await expect
    .poll(() => readLiveRecords('cellarCollections', member.uid))
    .toMatchObject([{ name: 'Party' }]);
  expect(await readLiveRecords('cellarCollections', nextMember.uid)).toEqual([]);
});
