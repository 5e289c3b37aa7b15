import { auth } from '../support/admin';
import { createMember, createSession } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { BOLD_RED_PALATE } from '../support/sommelier';
import { saveSmallTalk } from '../support/sommelierRecords';
import { consumeQuota } from '../../functions/src/platform/quotas';
import { CHAT_QUOTA } from '../../functions/src/sommelier/messageQuota';
import { updateMemory } from '../../functions/src/sommelier/memories';
import { expectAccessible } from './support/accessibility';
import { controlChatStream } from './support/chatStream';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { clearDeviceStorage } from './support/storage';

let member;

test.beforeEach(async () => {
  member = await createMember({ palate: BOLD_RED_PALATE });
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getMessageField = page => page.getByRole('textbox', { name: 'Message' });

async function sendMessage(page, text) {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance 12: a pick in a later session refers to a remembered preference', async ({
  page,
}) => {
  await signIn(page, member, '/sommelier');
  await expect(page.getByText(/are sent to Corklight’s AI model/)).toBeVisible();
  await sendMessage(page, 'I love smoky reds');
  await expect(page.getByText('Remembered: Loves smoky reds')).toBeVisible();

  // 22 messages push the preference out of the prompt's history.
  await saveSmallTalk(member.uid, 11);
  await page.goto('/favicon.svg');
  await clearDeviceStorage(page);
  await signIn(page, await createSession(await auth.createCustomToken(member.uid)), '/sommelier');
  await sendMessage(page, 'Pick a wine for me');

  await expect(page.getByText(/Since you love smoky reds, try .* smoke/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Red.*\d+% match/ }).first()).toBeVisible();
  await expect(page.getByText('28 left today')).toBeVisible();
  await expectAccessible(page);
});

test('the first chunk is on screen before the last is sent, without Response.body', async ({
  page,
}) => {
  await page.addInitScript(() => delete Response.prototype.body);
  const stream = await controlChatStream(page);
  await signIn(page, member, '/sommelier');
  await sendMessage(page, 'Hello');
  await stream.sendText('First chunk.');
  await expect(page.getByText('First chunk.', { exact: true })).toBeVisible();
  await stream.sendText(' Last chunk.');
  await expect(page.getByText('First chunk. Last chunk.')).toBeVisible();
});

test('a stopped reply can be retried', async ({ page }) => {
  const stream = await controlChatStream(page);
  await signIn(page, member, '/sommelier');
  await sendMessage(page, 'Hello');
  await stream.sendText('First chunk.');
  await expect(page.getByText('First chunk.')).toBeVisible();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Try again').click();
  await expect(page.getByText(/What are you in the mood for/)).toBeVisible();
  await expect(page.getByText('First chunk.')).toBeHidden();
});

test('a message sent offline stays in the field until a retry succeeds', async ({ page }) => {
  await signIn(page, member, '/sommelier');
  await expect(page.getByText('No question is too simple')).toBeVisible();
  await setOffline(page, true);
  await sendMessage(page, 'What does dry mean?');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(getMessageField(page)).toHaveValue('What does dry mean?');
  await expectAccessible(page);
  await setOffline(page, false);
  await getButton(page, 'Try again').click();
  await expect(page.getByText(/^Dry means not sweet/)).toBeVisible();
});

test('a reply about the wine of Wine detail can be reported', async ({ page }) => {
  const [wine] = await publishTestWines();
  await signIn(page, member, `/wines/${wine.id}`);
  await page.getByRole('button', { name: 'Ask about this wine' }).click();
  await getButton(page, 'Will I like this wine?').click();
  await expect(page.getByRole('link', { name: 'Heron Ridge Estate Red' })).toBeVisible();
  await getButton(page, 'Report this reply').click();
  await page.getByRole('radio').first().click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});

test('earlier messages load on scrolling up', async ({ page }) => {
  await saveSmallTalk(member.uid, 11);
  await signIn(page, member, '/sommelier');
  await page.getByText('Reply 11').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Question 1', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the last message of the day shows when the limit resets', async ({ page }) => {
  await consumeQuota(CHAT_QUOTA, { userId: member.uid }, 29);
  await signIn(page, member, '/sommelier');
  await sendMessage(page, 'Hello');
  await expect(page.getByText(/You’ve used today’s 30 messages. You can ask again/)).toBeVisible();
});

test('a member sees and deletes a remembered fact', async ({ page }) => {
  await updateMemory(member.uid, () => ({ facts: ['Dislikes oak'] }));
  await signIn(page, member, '/sommelier');
  await getButton(page, 'Chat menu').click();
  await getButton(page, 'What the sommelier remembers').click();
  await expect(page.getByText('Dislikes oak')).toBeVisible();
  await getButton(page, 'Forget: Dislikes oak').click();
  await expect(page.getByText('Nothing remembered yet')).toBeVisible();
});

test('a reply links to its guide article, and Clear chat deletes it', async ({ page }) => {
  await signIn(page, member, '/sommelier');
  await sendMessage(page, 'My wine smells like wet cardboard. Is it bad?');
  await getButton(page, 'Wet cardboard: corked wine, guide article').click();
  await expect(page.getByRole('heading', { name: 'Wet cardboard: corked wine' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Chat menu').click();
  await getButton(page, 'Clear chat').click();
  await getButton(page, 'Clear').click();
  await expect(page.getByText('No question is too simple')).toBeVisible();
});

test('a guest searches the guide offline', async ({ page }) => {
  await page.goto('/sommelier');
  await getButton(page, 'Browse the wine guide').click();
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Search the guide' }).fill('the cork snapped');
  await getButton(page, 'A broken or crumbling cork, guide article').click();
  await expect(page.getByText(/^Crumbs of cork are harmless/)).toBeVisible();
  await expectAccessible(page);
});
