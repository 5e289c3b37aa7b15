import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createBottleScanFunctions } from '../../functions/src/bottle_scans/functions';
import { toClientNetwork } from '../../functions/src/platform/caller';
import { computeHmac } from '../../functions/src/platform/computeHmac';
import { consumeQuota } from '../../functions/src/platform/quotas';
import {
  BARCODE_LOOKUP_BATCH_SIZE,
  BARCODE_LOOKUP_QUOTA,
  GUEST_LABEL_QUOTA,
  MEMBER_LABEL_QUOTA,
} from '../../functions/src/bottle_scans/quotas';
import { firestore } from '../support/admin';
import { createBarcode } from '../support/barcodes';
import { callFunction, resetClientAddress } from '../support/callFunction';
import { storeRecords } from '../support/cellarDocuments';
import { buildPrivateWine } from '../support/cellarRecords';
import { createMember } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { renderLabel } from '../support/renderLabel';
import { runCallable } from '../support/runCallable';

const renderKnownLabel = () => renderLabel(['MEIOMI', 'Pinot Noir', 'California', '2021']);

function recognizeLabel(photo, member) {
  return callFunction('recognizeLabel', { image: photo.toString('base64') }, member);
}

function renderBlankPhoto(sideLength) {
  return sharp({
    create: { width: sideLength, height: sideLength, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
}

describe('recognizeLabel', () => {
  test.each([
    ['a non-image', async () => Buffer.from('<html></html>'), /couldn’t be opened/],
    [
      'a truncated JPEG',
      async () => (await renderKnownLabel()).subarray(0, 2000),
      /couldn’t be opened/,
    ],
    ['a blank photo', () => renderBlankPhoto(500), /blank/],
    ['a photo over 25 megapixels', () => renderBlankPhoto(5100), /25 megapixel/],
    ['a bottle of grappa', () => renderLabel(['MEIOMI', 'Grappa di Pinot Noir']), /strong spirit/],
    ['a file over 5 MB', async () => Buffer.alloc(6_000_000), /5 MB/],
  ])('rejects %s with a typed error', async (_title, createPhoto, expectedMessage) => {
    await expect(recognizeLabel(await createPhoto())).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(expectedMessage),
    });
  });

  test('a guest gets the wine and no scan id', async () => {
    const scan = await recognizeLabel(await renderKnownLabel());
    expect(scan.candidates[0]).toMatchObject({ wineryName: 'Meiomi', name: 'Pinot Noir' });
    expect(scan.scanId).toBeNull();
  });

  test('an unconfirmed scan changes neither the catalog nor the balance', async () => {
    const member = await createMember();
    const startTime = Date.now();
    const scan = await recognizeLabel(await renderKnownLabel(), member);

    expect(
      (await firestore.doc(`wines/${scan.wineIds[0]}`).get()).updateTime.toMillis(),
    ).toBeLessThan(startTime);
    expect((await firestore.doc(`users/${member.uid}`).get()).get('tokenBalance')).toBe(0);
  });

  test('an accepted reading earns, under the name that was read', async () => {
    const member = await createMember();
    const { scanId } = await recognizeLabel(
      await renderLabel(['ZORVATH HOLLOW', 'Malbec']),
      member,
    );
    await callFunction(
      'awardTokens',
      { kind: 'scan', refId: scanId, wineId: 'private-new' },
      member,
    );

    const { docs } = await firestore
      .collection('tokenEvents')
      .where('userId', '==', member.uid)
      .get();
    expect(docs.map(doc => doc.data())).toMatchObject([
      { amount: 2, title: 'Zorvath Hollow Malbec' },
    ]);
  });

  test('a member’s 301st scan of the day is refused', async () => {
    const member = await createMember();
    await consumeQuota(MEMBER_LABEL_QUOTA, { userId: member.uid }, 300);
    await expect(recognizeLabel(await renderKnownLabel(), member)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  test('a guest client’s 61st scan of the hour is refused', async () => {
    await consumeQuota(
      GUEST_LABEL_QUOTA,
      { key: computeHmac(toClientNetwork(resetClientAddress())) },
      60,
    );
    await expect(recognizeLabel(await renderKnownLabel())).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });
});

describe('lookUpBarcode', () => {
  test('the 12-digit and 13-digit spellings find the same wine', async () => {
    const [wine] = await publishTestWines([{ id: 'upc-spellings', barcodes: ['00810910020858'] }]);
    for (const barcode of ['810910020858', '0810910020858']) {
      expect((await callFunction('lookUpBarcode', { barcode })).wineIds).toEqual([wine.id]);
    }
  });

  test('a code that two wines share returns both', async () => {
    const barcode = createBarcode();
    await publishTestWines([{ barcodes: [`0${barcode}`] }, { barcodes: [`0${barcode}`] }]);
    expect((await callFunction('lookUpBarcode', { barcode })).candidates).toHaveLength(2);
  });

  test('a miss gives a member no scan id', async () => {
    const scan = await callFunction(
      'lookUpBarcode',
      { barcode: createBarcode() },
      await createMember(),
    );
    expect(scan).toEqual({ scanId: null, wineIds: [], candidates: [] });
  });

  test('a remembered barcode is found for its member only', async () => {
    const [member, otherMember, [wine]] = await Promise.all([
      createMember(),
      createMember(),
      publishTestWines(),
    ]);
    const barcode = createBarcode();
    await callFunction('rememberBarcode', { barcode, wineId: wine.id }, member);

    expect((await callFunction('lookUpBarcode', { barcode }, member)).wineIds).toEqual([wine.id]);
    expect((await callFunction('lookUpBarcode', { barcode }, otherMember)).wineIds).toEqual([]);
  });

  test('the hit of a catalog wine cannot be confirmed as a private wine', async () => {
    const [member, barcode] = [await createMember(), createBarcode()];
    await publishTestWines([{ barcodes: [`0${barcode}`] }]);
    const { scanId } = await callFunction('lookUpBarcode', { barcode }, member);
    await expect(
      callFunction('awardTokens', { kind: 'scan', refId: scanId, wineId: 'private-new' }, member),
    ).rejects.toThrow('wasn’t a result');
  });

  test.each([
    ['finds the member’s private wine', {}, 1],
    ['omits a deleted private wine', { isDeleted: true }, 0],
    ['omits another member’s private wine', { userId: 'other-member' }, 0],
  ])('a remembered barcode %s', async (_title, overrides, expectedCount) => {
    const [member, barcode] = [await createMember(), createBarcode()];
    const wineId = `private-${randomUUID()}`;
    await callFunction('rememberBarcode', { barcode, wineId }, member);
    await storeRecords('privateWines', [
      buildPrivateWine({ id: wineId, userId: member.uid, ...overrides }),
    ]);

    const { candidates } = await callFunction('lookUpBarcode', { barcode }, member);
    expect(candidates).toHaveLength(expectedCount);
  });

  test('look-ups past the hourly limit are refused within one batch', async () => {
    const { uid } = await createMember();
    const { lookUpBarcode } = createBottleScanFunctions({});
    await consumeQuota(BARCODE_LOOKUP_QUOTA, { userId: uid }, BARCODE_LOOKUP_QUOTA.limit);
    const outcomes = await Promise.allSettled(
      Array.from({ length: BARCODE_LOOKUP_BATCH_SIZE }, () =>
        runCallable(lookUpBarcode, { barcode: createBarcode() }, { uid }),
      ),
    );
    expect(outcomes.map(outcome => outcome.reason?.code)).toContain('resource-exhausted');
  });
});
