import { addSampleBarcodes } from '../../dev/seed/sampleBarcodes';
import { buildWine } from '../support/catalog';
import { createEmailAddress, createMember } from '../support/members';
import { CRISP_WHITE_PALATE } from '../support/palates';
import { publishTestWines } from '../support/publishTestWines';
import { createSmtpMailService } from '../../functions/src/services/smtpMail';
import { expect, test } from './support/fixtures';
import { getButton } from './support/flows';
import { signIn } from './support/session';

test.use({ viewport: { width: 1360, height: 900 } });

function getApp(page) {
  return page.getByTitle('Corklight app').contentFrame();
}

test('a wide window shows the app at the size of a phone', async ({ page }) => {
  await signIn(page, await createMember());
  const app = getApp(page).locator('#root');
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
  const app = getApp(page);
  await page.getByRole('button', { name: 'Label' }).click();
  await app.getByRole('button', { name: 'Take photo' }).click();
  await expect(app.getByText(/^Meiomi Pinot Noir/)).toBeVisible();
});

test('the sample barcode opens the wine that the seed assigns it to', async ({ page }) => {
  const [{ barcodes }] = addSampleBarcodes([buildWine({ curatedTier: 'beginner' })]);
  await publishTestWines([{ id: 'sample-barcode', name: 'Sample Bottle', barcodes }]);
  await page.goto('/');
  await page.getByRole('button', { name: 'Barcode' }).click();
  await getApp(page).getByRole('radio', { name: 'Barcode' }).click();
  await expect(getApp(page).getByRole('heading', { name: 'Sample Bottle' }).first()).toBeVisible();
});

test('the sample wine list is ranked for a member', async ({ page }) => {
  await signIn(page, await createMember({ palate: CRISP_WHITE_PALATE }));
  const app = getApp(page);
  await page.getByRole('button', { name: 'Wine list' }).click();
  await app.getByRole('radio', { name: 'Wine list' }).click();
  await getButton(app, 'Take photo').click();
  await getButton(app, 'Next').click();
  await getButton(app, 'Rank this list').click();
  await expect(getButton(app, /^Order this/)).toBeVisible();
});
