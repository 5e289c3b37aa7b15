import sharp from 'sharp';
import { firestore } from '../support/admin';
import { createBarcode } from '../support/barcodes';
import { readLiveRecords } from '../support/cellarDocuments';
import { createMember } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';
import { publishTestWines } from '../support/publishTestWines';
import { renderBarcode } from '../support/renderBarcode';
import { renderLabel } from '../support/renderLabel';
import { expectAccessible } from './support/accessibility';
import { denyCamera, setCameraImage, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, pickPhotos } from './support/flows';
import { checkScreen } from './support/layout';
import { signIn } from './support/session';

const KNOWN_LABEL = ['MEIOMI', 'Pinot Noir', 'California', '2021'];
const KNOWN_WINE = /^Meiomi Pinot Noir/;
const UNKNOWN_LABEL = ['ZORVATH HOLLOW', 'Malbec', 'Mendoza', '2020'];
const UNKNOWN_WINE = /^Zorvath Hollow .*Malbec/;

function selectMode(page, name) {
  return page.getByRole('radio', { name }).click();
}

async function submitBarcode(page, barcode) {
  await page.getByRole('textbox', { name: 'Barcode number' }).fill(barcode);
  await getButton(page, 'Find this wine').click();
}

async function readBalance(member) {
  return (await firestore.doc(`users/${member.uid}`).get()).get('tokenBalance');
}

async function openScanWithoutCamera(page) {
  await denyCamera(page);
  await page.goto('/scan');
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
}

test('acceptance 3: a favorite of (2,4,3,3) and a scanned wine of (2,3,3,4) match 88%', async ({
  page,
}) => {
  const barcode = createBarcode();
  const [favorite] = await publishTestWines([
    { name: 'Old Favorite', sweetness: 2, acidity: 4, tannin: 3, body: 3 },
    { name: 'New Bottle', sweetness: 2, acidity: 3, tannin: 3, body: 4, barcodes: [`0${barcode}`] },
  ]);
  await setCameraImage(page, await renderBarcode(barcode));
  await signIn(page, await createMember(), `/wines/${favorite.id}`);
  await page.getByRole('checkbox', { name: 'Favorite' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Wine Match').click();
  await getButton(page, /Old Favorite/).click();
  await expectAccessible(page);
  await getButton(page, 'Scan the bottle').click();
  await selectMode(page, 'Barcode');

  await expect(page.getByRole('img', { name: '88% match' })).toBeVisible();
  await expect(getButton(page, 'Acidity: your favorite 4.0, this bottle 3.0')).toBeVisible();
  await expectAccessible(page);
});

test('a pair that is saved twice is listed once, and opens its paired bars', async ({ page }) => {
  const member = await createMember({ palate: BOLD_RED_PALATE });
  const [wine] = await publishTestWines([{ name: 'Twice Saved' }]);
  const pair = { userId: member.uid, favoriteWineId: null, scannedWineId: wine.id };
  const randomIdMatch = firestore.collection('matches').doc();
  await randomIdMatch.set({ ...pair, id: randomIdMatch.id, score: 50, createdAt: new Date() });
  await signIn(page, member, `/match?scannedWineId=${wine.id}`);
  for (let saveCount = 0; saveCount < 2; saveCount += 1) {
    await getButton(page, /^Use my palate/).click();
    await getButton(page, 'Save match').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
    await getButton(page, /^Compared with/).click();
  }

  await page.goto('/matches');
  const savedRows = getButton(page, /Twice Saved, \d+% match. Compared with your palate/);
  await expect(savedRows).toHaveCount(1);
  await expectAccessible(page);
  await savedRows.click();
  await expect(getButton(page, /^Acidity: your palate/)).toBeVisible();
});

test('acceptance 4: an unknown barcode is not found and earns nothing', async ({ page }) => {
  const member = await createMember({ tokenBalance: 7 });
  await setCameraImage(page, await renderBarcode(createBarcode()));
  await signIn(page, member, '/scan');
  await selectMode(page, 'Barcode');

  await expect(getHeading(page, 'Not found — try the label')).toBeVisible();
  await expectAccessible(page);
  expect(await readBalance(member)).toBe(7);
});

test('acceptance 11: a denied camera offers settings and photos', async ({ page }) => {
  await openScanWithoutCamera(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expectAccessible(page);

  await pickPhotos(page, await renderLabel(KNOWN_LABEL));
  await expect(getButton(page, KNOWN_WINE)).toBeVisible();
});

test('Back from a barcode’s wine returns to the camera while the code is in view', async ({
  page,
}) => {
  const [member, barcode] = [await createMember(), createBarcode()];
  await publishTestWines([{ name: 'Shelf Bottle', barcodes: [`0${barcode}`] }]);
  await setCameraImage(page, await renderBarcode(barcode));
  await signIn(page, member, '/scan');
  await selectMode(page, 'Barcode');
  await expect.poll(() => readBalance(member)).toBe(2);
  await getButton(page, 'Back').click();

  await expect(page.getByText(/^Already scanned/)).toBeVisible();
  expect(await readBalance(member)).toBe(2);
});

test('a label that is confirmed offline earns 2 tokens on reconnection', async ({ page }) => {
  const member = await createMember({ palate: BOLD_RED_PALATE });
  await setCameraImage(page, await renderLabel(KNOWN_LABEL));
  await signIn(page, member, '/scan');
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('img', { name: /^\d+% match$/ })).toBeVisible();
  await setOffline(page, true);
  await getButton(page, KNOWN_WINE).click();
  await getButton(page, 'No thanks').click();

  await setOffline(page, false);
  await expect.poll(() => readBalance(member)).toBe(2);
});

test('an accepted reading earns, and takes the barcode that was missed', async ({ page }) => {
  const [member, barcodePhoto] = [await createMember(), await renderBarcode(createBarcode())];
  await denyCamera(page);
  await signIn(page, member, '/scan');
  await selectMode(page, 'Barcode');
  await pickPhotos(page, barcodePhoto);
  await getButton(page, 'Scan the label').click();
  await pickPhotos(page, await renderLabel(UNKNOWN_LABEL));
  await Promise.all([
    page.waitForResponse('**/rememberBarcode'),
    getButton(page, 'Save wine').click(),
  ]);
  await getButton(page, 'Keep my photos').click();
  expect(await readBalance(member)).toBe(2);
  await expect.poll(() => readLiveRecords('winePhotos', member.uid)).toHaveLength(1);

  await getButton(page, 'Back').click();
  await selectMode(page, 'Barcode');
  await pickPhotos(page, barcodePhoto);
  await expect(getHeading(page, UNKNOWN_WINE)).toBeVisible();
});

test('a missed barcode is not offered to the bottle after a closed result', async ({ page }) => {
  const barcodeChoice = page.getByRole('checkbox', { name: /^Remember barcode/ });
  await denyCamera(page);
  await signIn(page, await createMember(), '/scan');
  await selectMode(page, 'Barcode');
  await getButton(page, 'Type the number').click();
  await submitBarcode(page, createBarcode());
  await getButton(page, 'Scan the label').click();
  await pickPhotos(page, await renderLabel(UNKNOWN_LABEL));
  await expect(barcodeChoice).toBeVisible();
  await getButton(page, 'Back').click();

  await pickPhotos(page, await renderLabel(KNOWN_LABEL));
  await expect(getButton(page, KNOWN_WINE)).toBeVisible();
  await expect(barcodeChoice).toBeHidden();
});

test('a mistyped digit is not found, with a hint to check the number', async ({ page }) => {
  await openScanWithoutCamera(page);
  await selectMode(page, 'Barcode');
  await getButton(page, 'Type the number').click();
  await submitBarcode(page, '2000000000016');

  await expect(getHeading(page, 'Not found — try the label')).toBeVisible();
  await expect(page.getByText(/^Check the number/)).toBeVisible();
});

test('a guest compares an unknown and a known bottle for a meal', async ({ page }) => {
  await openScanWithoutCamera(page);
  await pickPhotos(page, await renderLabel(UNKNOWN_LABEL));
  await expect(page.getByText('Typical for this style')).toBeVisible();
  await getButton(page, 'Scan another').click();
  await pickPhotos(page, await renderLabel(KNOWN_LABEL));
  await getButton(page, 'Compare 2').click();
  await getButton(page, 'Steak').click();

  await expect(getHeading(page, 'Buy this one')).toBeVisible();
  await expect(page.getByText(/suits the meal better than Meiomi/)).toBeVisible();
  await checkScreen(page, 'scan-comparison');
});

test('a photo taken offline survives a restart and can be retried', async ({ page }) => {
  await openScanWithoutCamera(page);
  await setOffline(page, true);
  await pickPhotos(page, await renderLabel(KNOWN_LABEL));
  await expect(getHeading(page, 'Needs a connection')).toBeVisible();

  await page.goto('/scan');
  await setOffline(page, false);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, KNOWN_WINE)).toBeVisible();
});

test('an EXIF-rotated photo is uploaded upright, 1,600 px wide and with no location', async ({
  page,
}) => {
  const photo = await sharp(await renderLabel(KNOWN_LABEL, { rotation: 270 }))
    .resize(3000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  await openScanWithoutCamera(page);
  const [request] = await Promise.all([
    page.waitForRequest('**/recognizeLabel'),
    pickPhotos(page, photo),
  ]);

  const { width, height, exif } = await sharp(
    Buffer.from(request.postDataJSON().data.image, 'base64'),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1600, height: 2400, exif: undefined });
});
