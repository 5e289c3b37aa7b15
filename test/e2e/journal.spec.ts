import times from 'lodash/times';
import { firestore } from '../support/admin';
import { readLiveRecords, storeRecords, storeWines } from '../support/cellarDocuments';
import { buildTasting } from '../support/cellarRecords';
import { createMember } from '../support/members';
import { recountJourney } from '../../functions/src/journal/recountJourney';
import { expectAccessible } from './support/accessibility';
import { pickDate } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/flows';
import { signIn } from './support/session';

/** The tastings are marked as imported, so that the setup does not wait for triggers. */
async function createMemberWithTastings(wineCount: number) {
  const member = await createMember({
    palate: { wineType: 'bold_red', sweetness: 2, acidity: 3, tannin: 4, body: 4 },
  });
  const wines = await storeWines(times(wineCount, () => ({})));
  await storeRecords(
    'tastings',
    wines.map(wine =>
      buildTasting({ userId: member.uid, wineId: wine.id, importId: 'import', isEdited: false }),
    ),
  );
  await recountJourney(member.uid);
  return member;
}

test('acceptance 6: the 10th distinct wine promotes to intermediate, at 10/30', async ({
  page,
}) => {
  const [member, [wine]] = await Promise.all([createMemberWithTastings(9), storeWines()]);
  await signIn(page, member, `/wines/${wine.id}`);
  await getButton(page, 'Log tasting').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'You’ve reached Intermediate!' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Cheers').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(page.getByText('10/30')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await firestore.doc(`users/${member.uid}`).get()).data())
    .toMatchObject({ tier: 'intermediate', triedCount: 10, tokenBalance: 5 });
});

test('a tasting is edited, then deleted', async ({ page }) => {
  const member = await createMemberWithTastings(1);
  await signIn(page, member, '/journal');
  await expect(getButton(page, /Estate Red/)).toBeVisible();
  await getButton(page, /Estate Red/).click();
  await getButton(page, 'Edit tasting').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('With pizza');
  await pickDate(page, getButton(page, /Tasted on/), '2025-12-24');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Delete tasting')).toBeVisible();
  await expect
    .poll(() => readLiveRecords('tastings', member.uid))
    .toMatchObject([{ notes: 'With pizza', tastedOn: '2025-12-24', isEdited: true }]);

  await getButton(page, 'Delete tasting').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No tastings yet')).toBeVisible();
  await expect.poll(() => readLiveRecords('tastings', member.uid)).toEqual([]);
});

test('a tasting in progress survives a restart, with its reason and flavor', async ({ page }) => {
  const [member, [wine]] = await Promise.all([createMember(), storeWines()]);
  await signIn(page, member, `/wines/${wine.id}`);
  await getButton(page, 'Log tasting').click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByRole('checkbox', { name: 'Too drying' }).click();
  await page.getByRole('checkbox', { name: 'Vanilla' }).click();

  await page.goto('/journal');
  await getButton(page, /Finish your draft/).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Learn more')).toBeVisible();
  await expect(getButton(page, /Finish your draft/)).toBeHidden();
  await expect
    .poll(() => readLiveRecords('tastings', member.uid))
    .toMatchObject([{ rating: 2, dislikeReason: 'drying', flavors: ['vanilla'] }]);
});

test('a tasting is relinked to a new private wine, and deleted with it', async ({ page }) => {
  const member = await createMemberWithTastings(1);
  await signIn(page, member, '/journal');
  await getButton(page, /Estate Red/).click();
  await getButton(page, 'Change the wine').click();
  await getButton(page, /Add a wine yourself/).click();
  await page.getByLabel('Wine name').fill('Uncle Leo’s Barolo');
  await getButton(page, 'Save wine').click();
  await expect
    .poll(async () => (await firestore.doc(`ratedWines/${member.uid}`).get()).get('tastedWineIds'))
    .toEqual([expect.stringMatching(/^private-/)]);

  await getButton(page, 'About this wine').click();
  await getButton(page, /^Edit/).click();
  await getButton(page, 'Delete this wine').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => readLiveRecords('privateWines', member.uid)).toEqual([]);
  expect(await readLiveRecords('tastings', member.uid)).toEqual([]);
});
