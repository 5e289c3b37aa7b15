import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { callFunction } from '../support/callFunction';
import { readLiveRecords } from '../support/cellarDocuments';
import { buildImportRequest } from '../support/importRequests';
import { createMember } from '../support/members';
import { expectAccessible } from './support/accessibility';
import { pickFiles, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';

const CELLAR =
  'Producer,Wine Name,Qty,Purchased\nAlderbrook Farm,Syrah,6,4/8/2020\nBirchmoor,Riesling,0,\n';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

function chooseFile(page: Page, text: string) {
  const file = { name: 'wines.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  return pickFiles(page, getButton(page, /Choose (a|another) file/), file);
}

async function openAfterImport(page: Page, path: string) {
  const member = await createMember();
  await callFunction(
    'commitImport',
    { ...buildImportRequest(CELLAR), dateOrder: 'dayFirst' },
    member,
  );
  await signIn(page, member, path);
  return member;
}

test('a member imports a spreadsheet from the empty cellar', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, '/cellar');
  await getButton(page, 'Import from another app').click();
  await chooseFile(page, CELLAR);
  await getButton(page, /August/).click();
  await page.getByRole('tab', { name: /skipped/ }).click();
  await expect(page.getByText('Row 3 · Already drunk')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Import 6 bottles').click();
  await getButton(page, 'Open my cellar').click();
  await expect(getButton(page, /Syrah.*6 bottles/)).toBeVisible();
  expect(await readLiveRecords('cellarBottles', member.uid)).toMatchObject([
    { purchaseDate: '2020-08-04' },
  ]);
});

test('a web page is refused with the cause', async ({ page }) => {
  await signIn(page, await createMember(), '/import');
  await chooseFile(page, '<html>Sign in</html>');
  await expect(page.getByText(/This file is a web page/)).toBeVisible();
});

test('an import that loses its connection can be continued', async ({ page }) => {
  await signIn(page, await createMember(), '/import');
  await chooseFile(page, 'Wine,Qty\nBirchmoor Riesling,2\n');
  await getButton(page, 'Import 2 bottles').waitFor();
  await setOffline(page, true);
  await getButton(page, 'Import 2 bottles').click();
  await expect(page.getByRole('heading', { name: 'Needs a connection' })).toBeVisible();

  await setOffline(page, false);
  await getButton(page, 'Continue importing').click();
  await expect(page.getByRole('heading', { name: 'Your wines are in' })).toBeVisible();
});

test('an earlier import can be undone', async ({ page }) => {
  const member = await openAfterImport(page, '/import');
  await getButton(page, 'Undo this import').waitFor();
  await expectAccessible(page);
  await getButton(page, 'Undo this import').click();
  await getButton(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await readLiveRecords('cellarBottles', member.uid)).toEqual([]);
});

test('a member exports the cellar', async ({ page }) => {
  await openAfterImport(page, '/export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export cellar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Alderbrook Farm,Syrah,,6');
  await expectAccessible(page);
});
