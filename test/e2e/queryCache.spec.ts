import { firestore } from '../support/admin';
import { storeWines } from '../support/cellarDocuments';
import { createMember } from '../support/members';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/flows';
import { signIn } from './support/session';
import { waitForCachedText } from './support/storage';

test('Favorites lists a new favorite after a restart with no connection', async ({ page }) => {
  const member = await createMember();
  const [oldWine, newWine] = await storeWines([{ name: 'Old Block' }, { name: 'New Block' }]);
  await firestore
    .doc(`favorites/${member.uid}_${oldWine.id}`)
    .set({ userId: member.uid, wineId: oldWine.id, createdAt: new Date(0) });
  await signIn(page, member, '/favorites');
  await waitForCachedText(page, oldWine.name);
  await page.goto(`/wines/${newWine.id}`);
  await page.getByRole('checkbox', { name: 'Favorite' }).click();
  await waitForCachedText(page, JSON.stringify([newWine.id, oldWine.id]));

  await setOffline(page, true);
  await page.goto('/favorites');

  await expect(getButton(page, /(Old|New) Block/)).toHaveCount(2);
});
