import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { readData } from '../support/community';
import { createMember } from '../support/members';
import { expect, test } from './support/fixtures';
import { getButton } from './support/flows';
import { signIn } from './support/session';

async function confirmDeletion(page) {
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
}

async function expectAccountDeleted(page, { uid }) {
  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect.poll(() => readData(`users/${uid}`)).toBeUndefined();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain(uid);
}

test('a guest can read the rules, the privacy notice and the credits', async ({ page }) => {
  await page.goto('/settings');
  for (const name of ['Community rules', 'Privacy', 'Credits']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('a member changes their public name', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, '/settings');
  await page.getByRole('button', { name: 'Public name' }).click();
  await page.getByRole('textbox', { name: 'Public name' }).fill(' Zoë ');
  await getButton(page, 'Save name').click();
  await expect(getButton(page, 'Public name, Zoë')).toBeVisible();
  expect(await readData(`users/${member.uid}`)).toMatchObject({ displayName: 'Zoë' });
});

test('deleting the account clears the server and the device', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, '/settings');
  await getButton(page, 'Delete account').click();
  await confirmDeletion(page);
  await expectAccountDeleted(page, member);
});

test('a deletion whose response is lost still clears the device', async ({ page }) => {
  const member = await createMember();
  await page.route('**/deleteAccount', async route => {
    await route.fetch();
    await route.abort();
  });
  await signIn(page, member, '/settings');
  await getButton(page, 'Delete account').click();
  await confirmDeletion(page);
  await expectAccountDeleted(page, member);
});

test('an interrupted deletion resumes when the app starts', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, '/settings');
  await page.goto('/favicon.svg');
  await firestore.doc(`users/${member.uid}`).update({ status: 'deleting' });
  await page.goto('/');
  await expectAccountDeleted(page, member);
});

test('a deletion on another device clears this one at its next refused request', async ({
  page,
}) => {
  const member = await createMember();
  await signIn(page, member, '/settings');
  await expect(page.getByText(`Signed in as ${member.email}`)).toBeVisible();
  await callFunction('deleteAccount', {}, member);
  // A late start-up request can be refused first, and then the button is already gone.
  await getButton(page, 'Blocked authors').evaluateAll(([button]) => button?.click());
  await expectAccountDeleted(page, member);
});
