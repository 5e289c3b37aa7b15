import { randomUUID } from 'node:crypto';
import { callFunction } from '../support/callFunction';
import { storeRecords } from '../support/cellarDocuments';
import { buildBottle, buildTasting } from '../support/cellarRecords';
import { createMember } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';
import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { answerQuiz, getButton, getHeading } from './support/flows';
import { signIn } from './support/session';

async function findWineId(text: string): Promise<string> {
  return (await callFunction('searchCatalog', { text, filters: {} })).wines[0].id;
}

test('Wine detail leads with a low rating instead of praising the match', async ({ page }) => {
  const member = await createMember({ palate: BOLD_RED_PALATE });
  const wineId = await findWineId('Catena Malbec');
  await storeRecords('tastings', [
    buildTasting({ id: randomUUID(), userId: member.uid, wineId, rating: 1, notes: 'Hated it' }),
  ]);
  await signIn(page, member, `/wines/${wineId}`);

  await expect(getHeading(page, 'You didn’t like it')).toBeVisible();
  await expect(page.getByText(/^You gave it 1 star/)).toBeVisible();
  await expect(page.getByText('“Hated it”')).toBeVisible();
  await expectAccessible(page);
});

test('dinner advice offers a cellar bottle, styles and bottles to buy', async ({ page }) => {
  const member = await createMember({ palate: BOLD_RED_PALATE });
  const wineId = await findWineId('Catena Malbec');
  await storeRecords('cellarBottles', [
    buildBottle({ id: randomUUID(), userId: member.uid, wineId, drinkFrom: 2020, drinkBy: 2199 }),
  ]);
  await signIn(page, member);
  await getButton(page, 'Pair my meal').click();
  await getButton(page, 'Steak').click();

  await expect(getHeading(page, 'Already in your cellar')).toBeVisible();
  await expect(getButton(page, /Red style/)).toHaveCount(3);
  await expect(page.getByText(/with steak\./).nth(4)).toBeVisible();
  await expectAccessible(page);
});

test('Discover keeps its collections when the quiz is taken offline', async ({ page }) => {
  await page.goto('/');
  await expect(getHeading(page, 'For beginners')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Take the quiz').click();
  await answerQuiz(page);
  await getButton(page, 'Done').click();

  await expect(page.getByText('Needs a connection').filter({ visible: true })).toBeVisible();
  await expect(getHeading(page, 'For beginners')).toBeVisible();
  await setOffline(page, false);
  await expect(getButton(page, 'See all picks')).toBeVisible();
});
