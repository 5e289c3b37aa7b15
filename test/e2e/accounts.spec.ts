import { firestore } from '../support/admin';
import { readLatestCode } from '../support/inbox';
import { createEmailAddress, createMember } from '../support/members';
import { CRISP_WHITE_PALATE } from '../support/palates';
import { publishTestWines } from '../support/publishTestWines';
import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  answerQuiz,
  completeNewMemberForm,
  getButton,
  getHeading,
  openTab,
  requestCode,
  signInByEmail,
  signUp,
} from './support/flows';
import { signIn } from './support/session';

async function openSignUp(page) {
  await page.goto('/favorites');
  await getButton(page, 'Sign up or sign in').click();
}

test('acceptance 2: a guest’s quiz result carries over on sign-up', async ({ page }) => {
  const palateCard = page.getByRole('group', { name: 'Your palate' });
  await page.goto('/');
  await getButton(page, 'Take the quiz').click();
  await expectAccessible(page);
  await answerQuiz(page, 'Up to $15');
  await expectAccessible(page);
  const guestResult = await palateCard.textContent();
  expect(guestResult).toMatch(/Bold red.*Sweetness\d\.\d/);

  await getButton(page, 'Save my result').click();
  await signUp(page);
  await getButton(page, 'Done').click();
  // Without the stored account, the palate can come only from the server.
  await page.evaluate(() => localStorage.removeItem('account'));
  await page.goto('/');
  await openTab(page, 'Profile');

  await expect(page.getByText('New member')).toBeVisible();
  await getButton(page, 'Show chart').click();
  await expect(palateCard).toHaveText(guestResult);
  await expect(getButton(page, 'Budget, Up to $15 a bottle')).toBeVisible();
});

test('Back in the quiz shows the previous question with its answer', async ({ page }) => {
  await page.goto('/quiz');
  await page.getByRole('radio').nth(1).click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Question 1 of 8')).toBeVisible();
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
});

test('sign-up returns to the wine and saves the favorite that asked for it', async ({ page }) => {
  const [wine] = await publishTestWines();
  await page.goto(`/wines/${wine.id}`);
  await page.getByRole('checkbox', { name: 'Favorite' }).click();
  await signUp(page);

  await expect(page.getByRole('checkbox', { name: 'Favorite' })).toBeChecked();
  await expect
    .poll(
      async () =>
        (await firestore.collection('favorites').where('wineId', '==', wine.id).get()).size,
    )
    .toBe(1);
});

for (const [choice, expectedType] of [
  ['Use the new quiz result', 'bold_red'],
  ['Keep my saved palate', 'crisp_white'],
]) {
  test(`with two palates at sign-in, “${choice}” stores ${expectedType}`, async ({ page }) => {
    const member = await createMember({ palate: CRISP_WHITE_PALATE });
    await page.goto('/quiz');
    await answerQuiz(page);
    await getButton(page, 'Save my result').click();
    await signInByEmail(page, member.email);
    await getButton(page, choice).click();
    await expect(getButton(page, 'Done')).toBeVisible();

    expect((await firestore.doc(`palateProfiles/${member.uid}`).get()).get('wineType')).toBe(
      expectedType,
    );
  });
}

test('a wrong code shows an inline error', async ({ page }) => {
  const email = createEmailAddress();
  await openSignUp(page);
  await requestCode(page, email);
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page
    .getByLabel('6-digit code')
    .fill((await readLatestCode(email)) === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expectAccessible(page);
});

test('submitting the address twice sends one request', async ({ page }) => {
  const routes = [];
  await openSignUp(page);
  await page.route('**/requestEmailCode', route => routes.push(route));
  await requestCode(page, createEmailAddress());
  await page.getByLabel('E-mail address').press('Enter');
  await expect.poll(() => routes.length).toBeGreaterThan(0);
  await routes[0].fallback();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  expect(routes).toHaveLength(1);
});

test('an unreachable function shows “Needs a connection” and keeps the address', async ({
  page,
}) => {
  await openSignUp(page);
  await page.route('**/requestEmailCode', route => route.abort());
  await requestCode(page, 'someone@example.test');
  await expect(page.getByRole('alert')).toHaveText('Needs a connection');
  await expect(page.getByLabel('E-mail address')).toHaveValue('someone@example.test');
});

for (const { provider, suggestedName } of [
  { provider: 'Apple', suggestedName: /^\p{L}+ \p{L}+$/u },
  { provider: 'Google', suggestedName: '' },
]) {
  test(`a guest signs up with ${provider}`, async ({ page }) => {
    await openSignUp(page);
    await getButton(page, `Continue with ${provider}`).click();
    await page.getByLabel(`${provider} account`).fill(createEmailAddress());
    await getButton(page, 'Use this account').click();
    await expect(page.getByLabel('Public name')).toHaveValue(suggestedName);
    await expectAccessible(page);
    await completeNewMemberForm(page);
    await expect(getHeading(page, 'No favorites yet')).toBeVisible();
  });
}

test('a favorite that cannot be saved rolls back and says why', async ({ page }) => {
  const [wine] = await publishTestWines();
  await signIn(page, await createMember(), `/wines/${wine.id}`);
  const favorite = page.getByRole('checkbox', { name: 'Favorite' });
  await expect(favorite).toBeVisible();
  await setOffline(page, true);
  await favorite.click();
  await expect(page.getByRole('status')).toContainText('Needs a connection');
  await expect(favorite).not.toBeChecked();
});

test('signing out leaves nothing of the account on screen', async ({ page }) => {
  await signIn(page, await createMember({ palate: CRISP_WHITE_PALATE }), '/search');
  await page.getByRole('textbox').fill('rioja');
  await page.keyboard.press('Enter');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getHeading(page, 'Find your wine type')).toBeVisible();
  await getButton(page, /^Search wines/).click();
  await expect(getButton(page, 'Type')).toBeVisible();
  await expect(getButton(page, 'rioja')).toHaveCount(0);
});
