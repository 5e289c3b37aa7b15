import { firestore } from '../support/admin';
import { SAMPLE_ACCOUNTS } from '../../dev/seed/sampleAccounts';
import { seedMember } from '../../dev/seed/seedMember';
import { callFunction } from '../support/callFunction';
import { createMember } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';
import { publishTestWines } from '../support/publishTestWines';
import { renderLabel } from '../support/renderLabel';
import { renderRestaurantList } from '../support/restaurantList';
import { setCameraImage, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { answerQuiz, getButton, openTab, pickPhotos } from './support/flows';
import { checkScreen } from './support/layout';
import { signIn } from './support/session';
import { pauseLongTimers } from './support/timers';

test.describe.configure({ mode: 'parallel', timeout: 240_000 });

async function openScreen(page, buttonName, screenName) {
  await getButton(page, buttonName).first().click();
  await checkScreen(page, screenName);
}

async function visitScreen(page, buttonName, screenName) {
  await openScreen(page, buttonName, screenName);
  await goBack(page);
}

function goBack(page) {
  return getButton(page, /^(Back|Close)$/)
    .last()
    .click();
}

async function createCollector() {
  const member = await createMember({ unlockedFeatures: ['palate_report', 'tasting_flights'] });
  const { docs } = await firestore.collection('wines').where('curatedTier', '==', 'expert').get();
  await seedMember(
    member.uid,
    { ...SAMPLE_ACCOUNTS[0], email: member.email },
    docs.map(doc => doc.data()),
  );
  return member;
}

test('a guest’s screens are accessible and fit small phones', async ({ page }) => {
  await setCameraImage(page, await renderLabel(['MEIOMI', 'Pinot Noir']));
  await page.goto('/');
  await checkScreen(page, 'discover');
  await openScreen(page, 'Take the quiz', 'quiz');
  await answerQuiz(page);
  await checkScreen(page, 'quiz-result');
  await visitScreen(page, 'Save my result', 'sign-in');
  await goBack(page);
  await visitScreen(page, 'See all picks', 'picks');
  await visitScreen(page, /^Search wines/, 'search');
  await openTab(page, 'Profile');
  await checkScreen(page, 'guest-profile');
  await openTab(page, 'Scan');
  await checkScreen(page, 'scan');
  await visitScreen(page, 'Recent scans', 'recent-scans');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Not this one')).toBeVisible();
  await checkScreen(page, 'candidates');
  await openScreen(page, 'Not this one', 'other-candidates');
  await expect(getButton(page, /^Meiomi Pinot Noir/)).toBeHidden();
  await openScreen(page, 'None of these', 'scan-estimate');
  await openScreen(page, 'Edit', 'scan-edit');
  await page.goto('/wineries');
  await checkScreen(page, 'wineries');
  await openScreen(page, /\d+ wines$/, 'winery');
});

test('a diner’s screens are accessible and fit small phones', async ({ page }) => {
  await setCameraImage(page, await renderRestaurantList());
  await signIn(page, await createMember({ palate: BOLD_RED_PALATE }), '/scan');
  await page.getByRole('radio', { name: 'Wine list' }).click();
  await pickPhotos(page, await renderRestaurantList());
  await expect(getButton(page, 'Next')).toBeVisible();
  await checkScreen(page, 'scan-list');
  await openScreen(page, 'Next', 'list-photos');
  await getButton(page, 'Steak').click();
  await getButton(page, 'Rank this list').click();
  await expect(getButton(page, /^Order this/)).toBeVisible();
  await checkScreen(page, 'wine-list');
  await openScreen(page, / · top score · /, 'list-entry');
  await visitScreen(page, /^Wrong wine/, 'correct-entry');
  await goBack(page);
  await openScreen(page, 'Wine Match', 'match-favorite');
  await openScreen(page, /^Use my palate/, 'match-bottle');
  await visitScreen(page, 'Scan the bottle', 'match-scan');
  await page.getByRole('textbox').fill('campo viejo reserva');
  await visitScreen(page, /^Campo Viejo/, 'match-result');
  await openTab(page, 'Sommelier');
  await checkScreen(page, 'sommelier-empty');
  await page.getByRole('textbox').fill('I love smoky reds. What goes with lamb?');
  await getButton(page, 'Send').click();
  await expect(page.getByText(/^Remembered/)).toBeVisible();
  await checkScreen(page, 'sommelier');
  await getButton(page, 'Chat menu').click();
  await openScreen(page, 'What the sommelier remembers', 'memory');
});

test('a collector’s cellar and journal are accessible and fit small phones', async ({ page }) => {
  await signIn(page, await createCollector(), '/cellar');
  await checkScreen(page, 'cellar');
  await visitScreen(page, 'Collections', 'collections');
  await visitScreen(page, 'Cellar summary', 'cellar-summary');
  await visitScreen(page, 'Add a bottle', 'wine-picker');
  await openScreen(page, /\d bottles/, 'bottle');
  await visitScreen(page, 'Edit bottle', 'bottle-form');
  await getButton(page, 'Move to a collection').click();
  await getButton(page, 'New collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('W'.repeat(40));
  await getButton(page, 'Create').click();
  await expect(page.getByRole('radio', { name: /^W{40}$/ })).toBeChecked();
  await checkScreen(page, 'move');
  await goBack(page);
  await openScreen(page, 'About this wine', 'wine');
  await openScreen(page, 'Review', 'review-form');
  await page.goto('/journal');
  await checkScreen(page, 'journal');
  await openScreen(page, /stars/, 'tasting');
  await setOffline(page, true);
  await openScreen(page, 'Edit tasting', 'tasting-form');
});

test('a toast stays above an open sheet', async ({ page }) => {
  await signIn(page, await createCollector(), '/cellar');
  await pauseLongTimers(page);
  await getButton(page, /\d bottles/)
    .first()
    .click();
  await getButton(page, /^Drink/).click();
  await getButton(page, 'Move to a collection').click();

  const sheet = page.getByRole('dialog');
  const toastBox = await sheet.getByRole('status').last().boundingBox();
  const titleBox = await sheet.getByRole('heading').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(titleBox.y);
});

test('a member’s profile and rewards are accessible and fit small phones', async ({ page }) => {
  await signIn(page, await createCollector(), '/profile');
  await checkScreen(page, 'profile');
  await visitScreen(page, /^Favorites/, 'favorites');
  await visitScreen(page, /^Tokens/, 'tokens');
  await visitScreen(page, /^Saved matches/, 'saved-matches');
  await visitScreen(page, /wine lists/i, 'past-lists');
  await visitScreen(page, /^Rewards/, 'rewards');
  for (const name of ['palate-report', 'tasting-flights']) {
    await page.goto(`/${name}`);
    await checkScreen(page, name);
  }
});

test('the settings are accessible and fit small phones', async ({ page }) => {
  await signIn(page, await createMember(), '/settings');
  await checkScreen(page, 'settings');
  await visitScreen(page, /^Public name/, 'public-name');
  await visitScreen(page, 'Blocked authors', 'blocked-authors');
  await visitScreen(page, 'Import your wines', 'import');
  await visitScreen(page, 'Export your data', 'export');
  await visitScreen(page, 'Community rules', 'community-rules');
  await visitScreen(page, 'Privacy', 'privacy');
  await visitScreen(page, 'Credits', 'credits');
  await visitScreen(page, 'Delete account', 'delete-account');
});

test('a moderator’s screens are accessible and fit small phones', async ({ page }) => {
  const [moderator, author, [wine]] = await Promise.all([
    createMember({ role: 'moderator' }),
    createMember(),
    publishTestWines(),
  ]);
  await callFunction(
    'postReview',
    { wineId: wine.id, stars: 4, text: 'Smooth, and good with pizza.' },
    author,
  );
  await signIn(page, moderator, `/wines/${wine.id}`);
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await page.getByText('good with pizza').scrollIntoViewIfNeeded();
  await checkScreen(page, 'reviews');
  await page.goto('/moderation');
  await checkScreen(page, 'moderation');
  await page.getByRole('tab', { name: 'Perks' }).click();
  await checkScreen(page, 'perks');
  await openScreen(page, 'New partner perk', 'perk-form');
});
