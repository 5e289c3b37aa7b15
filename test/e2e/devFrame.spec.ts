import { createEmailAddress, createMember } from '../support/members';
import { createSmtpMailService } from '../../functions/src/services/smtpMail';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';

test.use({ viewport: { width: 1360, height: 900 } });

test('a wide window shows the app at the size of a phone', async ({ page }) => {
  await signIn(page, await createMember());
  const app = page.getByTitle('Corklight app').contentFrame().locator('#root');
  await expect.poll(() => app.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('the inbox shows new mail as plain text', async ({ page }) => {
  const to = createEmailAddress();
  const text = `<b>Hello</b> ${to}`;
  await page.goto('/');
  await createSmtpMailService().sendMail({ to, subject: 'Markup', text });
  await expect(page.getByRole('region', { name: 'Inbox' })).toContainText(text);
});

test('the sample label is scanned in two taps', async ({ page }) => {
  await page.goto('/');
  const app = page.getByTitle('Corklight app').contentFrame();
  await page.getByRole('button', { name: 'Label' }).click();
  await app.getByRole('button', { name: 'Take photo' }).click();
  await expect(app.getByText(/^Meiomi Pinot Noir/)).toBeVisible();
});
