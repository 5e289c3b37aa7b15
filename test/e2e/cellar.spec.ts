import type { CellarBottle } from '@corklight/core/cellar/records';
import { RATE_LIMITS } from '@corklight/core/writeQuota';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { firestore } from '../support/admin';
import { readLiveRecords, storeRecords, storeWines } from '../support/cellarDocuments';
import { buildBottle, buildCollection } from '../support/cellarRecords';
import { ports } from '../support/environment';
import { createMember } from '../support/members';
import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, openTab, pickPhotos } from './support/flows';
import { signIn } from './support/session';

test.use({ timezoneId: 'America/Los_Angeles' });

const getTile = (page: Page) => getButton(page, /Estate Red.*bottle/);

async function openCellarWithBottle(page: Page, overrides: Partial<CellarBottle> = {}) {
  const [member, [wine]] = await Promise.all([createMember(), storeWines()]);
  const bottle = buildBottle({ userId: member.uid, wineId: wine.id, ...overrides });
  await storeRecords('cellarBottles', [bottle]);
  await signIn(page, member, '/cellar');
  await expect(getTile(page)).toBeVisible();
  return bottle;
}

function pollBottles(userId: string) {
  return expect.poll(() => readLiveRecords('cellarBottles', userId));
}

test('acceptance 10: a bottle added offline is pending, survives a restart, then syncs', async ({
  page,
}) => {
  const [member, [wine]] = await Promise.all([createMember(), storeWines()]);
  const collection = buildCollection({ userId: member.uid });
  await storeRecords('cellarCollections', [collection]);
  await signIn(page, member, `/wines/${wine.id}`);
  await getButton(page, 'Add to cellar').click();
  await page.getByRole('radio', { name: 'Gifts' }).click();

  await setOffline(page, true);
  await getButton(page, 'One more').click();
  await getButton(page, /More details/).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Cellar');
  await expect(getTile(page)).toContainText('Pending');
  await page.reload();
  await expect(getTile(page)).toContainText('Pending');
  await expectAccessible(page);
  expect(await readLiveRecords('cellarBottles', member.uid)).toEqual([]);

  await setOffline(page, false);
  await expect(getTile(page)).not.toContainText('Pending');
  await pollBottles(member.uid).toMatchObject([{ quantity: 2, collectionId: collection.id }]);
});

test('a bottle and its wine open after a cold start on a network that hangs', async ({ page }) => {
  await openCellarWithBottle(page, { purchaseDate: '2026-03-01' });
  await page.route(
    url => Number(url.port) !== ports.app,
    () => {},
  );
  await page.reload();

  await getTile(page).click();
  await expect(page.getByText('1 March 2026')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'About this wine').click();
  await openTab(page, 'Overview');
  await expect(page.getByText('Dry, with black cherry and plum.')).toBeVisible();
});

test('drinking the last bottle can be undone, and offers a tasting', async ({ page }) => {
  const { userId } = await openCellarWithBottle(page, { quantity: 1, vintage: 2015 });
  await getTile(page).click();
  await getButton(page, 'Drink one').click();
  await getButton(page, 'Undo').click();
  await pollBottles(userId).toMatchObject([
    { quantity: 1, operationIds: [expect.any(String), expect.any(String)] },
  ]);

  await getTile(page).click();
  await getButton(page, 'Drink one').click();
  await getButton(page, 'Log tasting').click();
  await expect(page.getByRole('textbox', { name: 'Vintage' })).toHaveValue('2015');
  await pollBottles(userId).toEqual([]);
});

test('bottles moved to a collection return to My cellar when it is deleted', async ({ page }) => {
  const { userId, collectionId } = await openCellarWithBottle(page);
  await getTile(page).click();
  await getButton(page, 'Move to a collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Party');
  await getButton(page, 'Create').click();
  await getButton(page, 'One fewer').click();
  await getButton(page, 'Move').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Party' }).click();
  await expect(getTile(page)).toHaveText([/×2/]);

  await getButton(page, 'Collections').click();
  await getButton(page, 'Edit Party').click();
  await getButton(page, 'Delete collection').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'My cellar, 3 bottles')).toBeVisible();
  await pollBottles(userId).toMatchObject([{ collectionId }, { collectionId }]);
});

test('a refused edit shows its reason and reopens with what was typed', async ({ page }) => {
  const bottle = await openCellarWithBottle(page);
  await setOffline(page, true);
  await getTile(page).click();
  await getButton(page, 'Edit bottle').click();
  await page.getByRole('textbox', { name: 'Location' }).fill('Rack B');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await storeRecords('cellarBottles', [{ ...bottle, isDeleted: true }]);

  await setOffline(page, false);
  await expect(page.getByRole('alert')).toContainText('It was already removed');
  await expect(page.getByText('Your cellar is empty')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Reopen').click();
  await getButton(page, 'Save').click();
  await pollBottles(bottle.userId).toMatchObject([{ location: 'Rack B' }]);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a private wine is created and cellared offline', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, '/cellar');
  await expect(page.getByText('Your cellar is empty')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Add a bottle').click();
  await expectAccessible(page);
  await getButton(page, /Add a wine yourself/).click();
  await page.getByLabel('Wine name').fill('Uncle Leo’s Barolo');
  await expect(page.getByText('Typical for this style').first()).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save and continue').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Barolo/)).toContainText('Pending');

  await setOffline(page, false);
  await pollBottles(member.uid).toHaveLength(1);
  expect(await readLiveRecords('privateWines', member.uid)).toMatchObject([
    { type: 'red', country: 'Italy' },
  ]);
});

test('a double tap on Drink one or Move is one action', async ({ page }) => {
  const { userId } = await openCellarWithBottle(page, { quantity: 6 });
  await getTile(page).click();
  await getButton(page, 'Drink one').dblclick();
  await expect(page.getByRole('heading', { name: 'Opened before' })).toBeVisible();

  await getButton(page, 'Move to a collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Party');
  await getButton(page, 'Create').click();
  await getButton(page, 'One fewer').click();
  await getButton(page, 'Move').dblclick();
  await expect
    .poll(async () =>
      (await readLiveRecords('cellarBottles', userId)).map(({ quantity }) => quantity).sort(),
    )
    .toEqual([1, 4]);
  await expect(page.getByRole('heading', { name: '1 bottle' })).toBeVisible();
});

test('a count above the write limit waits, then asks about another device’s count', async ({
  page,
}) => {
  const bottle = await openCellarWithBottle(page, { quantity: 7 });
  const quota = firestore.doc(`writeQuotas/${bottle.userId}`);
  await quota.set({
    userId: bottle.userId,
    minuteCost: 0,
    dayCost: RATE_LIMITS.day.maxCost,
    dayStartedAt: new Date(),
  });
  await getTile(page).click();
  await getButton(page, 'Edit bottle').click();
  await page.getByLabel('Number of bottles').fill('4');
  await page.getByRole('textbox', { name: 'Location' }).fill('Rack B');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('3,000 changes a day');

  await storeRecords('cellarBottles', [{ ...bottle, quantity: 3 }]);
  await quota.update({ dayStartedAt: new Date(0) });
  await expect(page.getByRole('alert')).toContainText('from 7 to 4, but it became 3');
  await getButton(page, 'Make it 4').click();
  await pollBottles(bottle.userId).toMatchObject([{ quantity: 4, location: 'Rack B' }]);
});

test('a photo added offline survives a restart, follows to a new phone and is removed', async ({
  page,
}) => {
  const { userId, wineId } = await openCellarWithBottle(page);
  const pollFile = () =>
    expect.poll(
      async () => (await firestore.doc(`winePhotoFiles/${userId}_${wineId}`).get()).exists,
    );
  const buffer = await sharp({
    create: { width: 1200, height: 1600, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  await setOffline(page, true);
  await getTile(page).click();
  await getButton(page, 'Add a photo').click();
  await pickPhotos(page, buffer);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await page.goto('/cellar');
  await expect(getTile(page).locator('img')).toHaveJSProperty('naturalHeight', 640);
  await setOffline(page, false);
  await pollFile().toBe(true);

  await page.evaluate(() => caches.delete('blobStore'));
  await page.reload();
  await expect(getTile(page).locator('img')).toBeAttached();

  await getTile(page).click();
  await getButton(page, 'Change photo').click();
  await getButton(page, 'Remove photo').click();
  await pollFile().toBe(false);
});
