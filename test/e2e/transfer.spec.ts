import { readFile } from 'node:fs/promises';
import { joinAccountPages } from '@corklight/core/transfer/exports';
import type { Page } from '@playwright/test';
import times from 'lodash/times';
import { callFunction } from '../support/callFunction';
import { readLiveRecords } from '../support/cellarDocuments';
import { buildPrivateWine } from '../support/cellarRecords';
import { buildImportRequest } from '../support/importRequests';
import { createMember } from '../support/members';
import { expectAccessible } from './support/accessibility';
import { pickFiles, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';

const CELLAR =
  'Producer,Wine Name,Qty,Purchased\nAlderbrook Farm,Syrah,6,4/8/2020\nBirchmoor,Riesling,0,\n';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

function chooseFile(page: Page, text: string, name = 'wines.csv') {
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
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

test('a member corrects a column and a wine in the preview', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member, '/import');
  await chooseFile(page, 'Wine,Year,Garage\nAlmos red,2021,4\n');
  await getButton(page, /Check your columns/).click();
  await expectAccessible(page);
  await getButton(page, /^Garage/).click();
  await page.getByRole('radio', { name: 'Number of bottles' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Change .*4 bottles/).click();
  await page.getByRole('dialog').locator('input').fill('Alamos Malbec');
  await getButton(page, /^Alamos Malbec/).click();
  await getButton(page, /^Change Alamos Malbec/).waitFor();
  await getButton(page, 'Import 4 bottles').click();

  await expect(page.getByText('Added 4 bottles.')).toBeVisible();
  expect(await readLiveRecords('privateWines', member.uid)).toEqual([]);
});

test('a backup whose photos exceed the size of one request is restored', async ({ page }) => {
  const privateWines = times(200, index => buildPrivateWine({ id: `private-${index}` }));
  const base64 = `/9j/${'A'.repeat(54_000)}`;
  const winePhotoFiles = privateWines.map(({ id }) => ({ wineId: id, fileId: id, base64 }));
  const collections = { privateWines, winePhotoFiles };
  const member = await createMember();
  await signIn(page, member, '/import');
  await chooseFile(
    page,
    joinAccountPages([{ collections, nextCursor: null }], new Date()),
    'backup.json',
  );
  await getButton(page, 'Restore this backup').click();

  await expect(page.getByText('Added 200 photos.')).toBeVisible({ timeout: 60_000 });
  expect(await readLiveRecords('winePhotos', member.uid)).toHaveLength(200);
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
