import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createReview, createWine, readTokenBalance, REVIEW_INPUT } from '../support/community';
import { createMember } from '../support/members';
import { expectAccessible } from './support/accessibility';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, signInByEmail } from './support/flows';
import { signIn } from './support/session';

async function fillReview(page) {
  await getButton(page, 'Review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_INPUT.text);
}

test('acceptance 7: a review earns 10 tokens once, and deleting it takes them back', async ({
  page,
}) => {
  const [member, wineId] = await Promise.all([createMember({ tokenBalance: 5 }), createWine()]);
  await signIn(page, member, `/wines/${wineId}`);

  await fillReview(page);
  await expectAccessible(page);
  await getButton(page, 'Post review').click();
  await expect(page.getByText('+10 tokens for your review')).toBeVisible();
  expect(await readTokenBalance(member.uid)).toBe(15);
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await expect(page.getByRole('article')).toContainText(REVIEW_INPUT.text);

  await getButton(page, 'Review').click();
  await expect(page.getByText('You’ve already reviewed this wine.')).toBeVisible();
  await expect(getButton(page, 'Post review')).toBeHidden();

  await getButton(page, 'Delete review').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('10 tokens taken back')).toBeVisible();
  await expect(page.getByText('No reviews to show yet')).toBeVisible();

  await page.goto('/tokens');
  await expect(page.getByLabel('Your balance: 5 tokens')).toBeVisible();
  await expect(page.getByText(/^[+−]10$/)).toHaveText(['−10', '+10']);
  await expectAccessible(page);
});

test('acceptance 9: the expert filter shows only expert reviews and their average', async ({
  page,
}) => {
  const wineId = await createWine();
  await createReview(wineId, { tier: 'beginner', stars: 1 });
  await createReview(wineId, { tier: 'intermediate', stars: 2 });
  await createReview(wineId, { tier: 'expert', stars: 4, text: 'First expert review.' });
  await createReview(wineId, { tier: 'expert', stars: 5, text: 'Second expert review.' });
  await page.goto(`/wines/${wineId}`);

  await page.getByRole('tab', { name: 'Reviews' }).click();
  await expect(page.getByLabel('Community average: 3.0 of 5, 4 reviews')).toBeVisible();
  await page.getByRole('radio', { name: 'Expert' }).click();
  await expect(page.getByLabel('Expert average: 4.5 of 5, 2 reviews')).toBeVisible();
  await page.getByText('Second expert review.').scrollIntoViewIfNeeded();
  await expect(page.getByRole('article')).toHaveText([/Second expert/, /First expert/]);
  await expectAccessible(page);
});

test('a review written offline keeps its text and can be posted later', async ({ page }) => {
  await signIn(page, await createMember(), `/wines/${await createWine()}`);
  await expect(getButton(page, 'Review')).toBeVisible();
  await setOffline(page, true);
  await fillReview(page);
  await getButton(page, 'Post review').click();
  await expect(page.getByText('Needs a connection', { exact: true })).toBeVisible();

  await setOffline(page, false);
  await getButton(page, 'Post review').click();
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await expect(page.getByRole('article')).toContainText(REVIEW_INPUT.text);
});

test('a blocked author disappears, and can be unblocked in Settings', async ({ page }) => {
  const wineId = await createWine();
  await createReview(wineId, { displayName: 'Robin' });
  await signIn(page, await createMember(), `/wines/${wineId}`);
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await getButton(page, 'Options for the review by Robin').click();
  await getButton(page, 'Block Robin').click();
  await expect(
    page.getByText('The average includes 1 review by an author you blocked'),
  ).toBeVisible();
  await expect(page.getByText('No reviews to show yet')).toBeVisible();

  await page.goto('/settings');
  await getButton(page, 'Blocked authors').click();
  await getButton(page, 'Unblock Robin').waitFor();
  await expectAccessible(page);
  await getButton(page, 'Unblock Robin').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('a moderator hides a reported review, then unhides it', async ({ page }) => {
  const wineId = await createWine();
  const { reviewId } = await createReview(wineId, {
    displayName: 'Robin',
    text: `Advert ${wineId}`,
  });
  const reviewCard = page.getByRole('article').filter({ hasText: wineId });
  await signIn(page, await createMember({ role: 'moderator' }), `/wines/${wineId}`);
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await getButton(page, 'Options for the review by Robin').click();
  await getButton(page, 'Report this review').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();

  // The queue is oldest first, and other tests leave reports in it.
  const { docs } = await firestore.collection('reports').where('targetId', '==', reviewId).get();
  await docs[0].ref.update({ createdAt: new Date(0) });
  await page.goto('/moderation');
  await expect(reviewCard).toContainText('1 report: Spam or advertising');
  await expectAccessible(page);
  await reviewCard.getByRole('button', { name: 'Hide' }).click();
  await expect(reviewCard).toBeHidden();
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await reviewCard.getByRole('button', { name: 'Unhide' }).click();
  await expect(reviewCard).toBeHidden();
});

test('a rewrite of a hidden review survives a restart and is sent for review', async ({ page }) => {
  const [wineId, moderator] = await Promise.all([
    createWine(),
    createMember({ role: 'moderator' }),
  ]);
  const { author, reviewId } = await createReview(wineId);
  await callFunction('setReviewHidden', { reviewId, hidden: true }, moderator);
  const textField = page.getByRole('textbox', { name: 'Your review' });
  await signIn(page, author, `/wines/${wineId}`);
  await getButton(page, 'Review').click();
  await textField.fill('A kinder second attempt.');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('A kinder');

  await page.goto(`/wines/${wineId}`);
  await getButton(page, 'Review').click();
  await expect(textField).toHaveValue('A kinder second attempt.');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('status')).toContainText('Sent for review');
});

test('signing in from the options of one’s own review offers Edit', async ({ page }) => {
  const wineId = await createWine();
  const { author } = await createReview(wineId, { displayName: 'Robin' });
  await page.goto(`/wines/${wineId}`);
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await getButton(page, 'Options for the review by Robin').click();
  await signInByEmail(page, author.email);
  await expect(getButton(page, 'Edit review')).toBeVisible();
});
