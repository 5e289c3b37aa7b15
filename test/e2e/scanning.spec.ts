import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { firestore } from '../support/admin';
import { createBarcode } from '../support/barcodes';
import { createMember } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';
import { publishTestWines } from '../support/publishTestWines';
import { renderLabel } from '../support/renderLabel';
import { expectAccessible } from './support/accessibility';
import { denyCamera, setCameraImage, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, pickPhotos } from './support/flows';
import { signIn } from './support/session';

const KNOWN_LABEL = ['MEIOMI', 'Pinot Noir', 'California', '2021'];
const KNOWN_WINE = /^Meiomi Pinot Noir/;

async function renderBarcode(digits) {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { svg } = await writeBarcode(digits, { format: 'EAN13' });
  return sharp(Buffer.from(svg), { density: 432 })
    .extend({ top: 200, bottom: 200, left: 80, right: 80, background: 'white' })
    .png()
    .toBuffer();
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
  await page.getByRole('radio', { name: 'Barcode' }).click();

  await expect(page.getByRole('img', { name: '88% match' })).toBeVisible();
  await expect(getButton(page, 'Acidity: your favorite 4.0, this bottle 3.0')).toBeVisible();
  await expectAccessible(page);
});

test('a saved comparison with the palate is listed', async ({ page }) => {
  await signIn(page, await createMember({ palate: BOLD_RED_PALATE }), '/match');
  await getButton(page, /^Use my palate/).click();
  await page.getByRole('textbox').fill('meiomi pinot');
  await getButton(page, KNOWN_WINE).click();
  await getButton(page, 'Save match').click();
  await expect(getButton(page, 'Saved')).toBeVisible();

  await page.goto('/matches');
  await expect(
    getButton(page, /^Meiomi Pinot Noir, \d+% match. Compared with your palate/),
  ).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 4: an unknown barcode is not found and earns nothing', async ({ page }) => {
  const member = await createMember({ tokenBalance: 7 });
  await setCameraImage(page, await renderBarcode(createBarcode()));
  await signIn(page, member, '/scan');
  await page.getByRole('radio', { name: 'Barcode' }).click();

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

test('a confirmed label shows the member’s match and earns 2 tokens', async ({ page }) => {
  const member = await createMember({ palate: BOLD_RED_PALATE });
  await setCameraImage(page, await renderLabel(KNOWN_LABEL));
  await signIn(page, member, '/scan');
  await expectAccessible(page);
  await getButton(page, 'Take photo').click();
  await getButton(page, KNOWN_WINE).click();

  await expect(page.getByRole('img', { name: /^\d+% match$/ })).toBeVisible();
  await expect.poll(() => readBalance(member)).toBe(2);
});

test('a missed barcode is found after its wine is confirmed by label', async ({ page }) => {
  await setCameraImage(page, await renderBarcode(createBarcode()));
  await signIn(page, await createMember(), '/scan');
  await page.getByRole('radio', { name: 'Barcode' }).click();
  await getButton(page, 'Scan the label').click();
  await pickPhotos(page, await renderLabel(KNOWN_LABEL));
  await Promise.all([
    page.waitForResponse('**/rememberBarcode'),
    getButton(page, KNOWN_WINE).click(),
  ]);

  await page.goto('/scan');
  await page.getByRole('radio', { name: 'Barcode' }).click();
  await expect(getButton(page, 'Winery: Meiomi')).toBeVisible();
});

test('a guest gets an estimate for a label that the catalog lacks', async ({ page }) => {
  await openScanWithoutCamera(page);
  await pickPhotos(page, await renderLabel(['ZORVATH HOLLOW', 'Malbec', 'Mendoza', '2020']));
  await getButton(page, /^(None of these|See how it might taste)$/).click();

  await expect(page.getByRole('textbox', { name: 'Winery' })).toHaveValue('Zorvath Hollow');
  await expect(page.getByText('Typical for this style').first()).toBeVisible();
});

test('a photo taken offline survives a restart and can be retried', async ({ page }) => {
  await openScanWithoutCamera(page);
  await setOffline(page, true);
  await pickPhotos(page, await renderLabel(KNOWN_LABEL));
  await expect(getHeading(page, 'Needs a connection')).toBeVisible();

  await page.reload();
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
