import { AppError } from '@corklight/core/errors';
import { HOUR_MS } from '@corklight/core/primitives';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import uniqueId from 'lodash/uniqueId';
import { buildPrivateWine } from '../../../test/support/cellarRecords';
import { buildReading } from '../../../test/support/labelReadings';
import { lookUpBarcode, recognizeLabel, rememberBarcode } from '../../api/bottleScans';
import { registerDevice } from '../../device/deviceRegistry';
import { useAccountStore } from '../account';
import { keptPhotoStores, readKeptPhoto } from '../keptPhotos';
import { settleTokens } from '../tokens';
import { flushConfirmations, RETRY_DELAY_MS } from './confirmationQueue';
import { confirmScan } from './confirmScan';
import {
  addToComparison,
  getRecentScans,
  isCompared,
  recentScanStores,
  removeWineScans,
  setComparisonMeal,
} from './recentScans';
import { estimateScan } from './scanEstimate';
import { deleteScanPhotos, watchScans } from './scanLifecycle';
import { keepBarcode, keepLabelPhoto, readWaitingBarcode, readWaitingLabel } from './waitingScans';

jest.mock('../../api/account', () => ({}));
jest.mock('../../api/advice', () => ({}));
jest.mock('../../api/bottleScans', () => ({
  lookUpBarcode: jest.fn(),
  recognizeLabel: jest.fn(),
  rememberBarcode: jest.fn(),
}));
jest.mock('../cellar/winePhotos', () => ({}));
jest.mock('../tokens', () => ({ settleTokens: jest.fn() }));

const PHOTO = { base64: 'photo' };
const BARCODE = '2000000000015';
const OFFLINE_ERROR = new AppError('offline', 'Offline.');
const WINE = { id: 'private-wine' };

let userId;

const setMember = id => useAccountStore.setState({ user: id ? { id } : null });
const getWaitingScans = () => keptPhotoStores.getCurrentStore().getState().bottles;

async function scanLabel() {
  return (await readWaitingLabel(await keepLabelPhoto(PHOTO, null))).scan;
}

beforeAll(() => {
  jest.useFakeTimers();
  registerDevice({ blobStore: createAsyncStorage('files'), createUuid: uniqueId, playHaptic() {} });
  watchScans();
});

beforeEach(async () => {
  await flushConfirmations();
  jest.clearAllMocks();
  userId = uniqueId('member');
  setMember(userId);
  recognizeLabel.mockResolvedValue({ scanId: 'ticket', candidates: [], reading: buildReading() });
});

describe('a waiting scan', () => {
  test('that is read and never confirmed keeps its result and its photo', async () => {
    const { id } = await scanLabel();
    expect(getRecentScans()).toMatchObject([{ id, wineId: null, reading: buildReading() }]);
    expect(await readKeptPhoto(id)).toBe(PHOTO.base64);
  });

  test('of a barcode is kept once, however often it fails', async () => {
    lookUpBarcode.mockRejectedValue(OFFLINE_ERROR);
    await expect(readWaitingBarcode(await keepBarcode(BARCODE))).rejects.toBe(OFFLINE_ERROR);
    await expect(readWaitingBarcode(await keepBarcode(BARCODE))).rejects.toBe(OFFLINE_ERROR);
    expect(getWaitingScans()).toMatchObject([{ barcode: BARCODE }]);
  });

  test('is dropped if its photo is invalid', async () => {
    recognizeLabel.mockRejectedValue(new AppError('invalid-argument', 'Blank.'));
    await expect(scanLabel()).rejects.toThrow('Blank.');
    expect(getWaitingScans()).toEqual([]);
  });
});

describe('the scans of an account', () => {
  beforeEach(async () => {
    await scanLabel();
    await keepLabelPhoto(PHOTO, null);
  });

  test.each([null, 'other-member'])('are hidden from the user %s', nextUserId => {
    setMember(nextUserId);
    expect([...getWaitingScans(), ...getRecentScans()]).toEqual([]);
  });

  test('return after a sign-out', () => {
    setMember(null);
    setMember(userId);
    expect([getWaitingScans().length, getRecentScans().length]).toEqual([1, 1]);
  });

  test('include a result that arrives after the sign-out', async () => {
    const request = readWaitingLabel(getWaitingScans()[0]);
    setMember(null);
    await request;
    expect(getRecentScans()).toEqual([]);
    setMember(userId);
    expect(getRecentScans()).toHaveLength(2);
  });

  test('lose their photo files when it is deleted', async () => {
    await deleteScanPhotos(userId);
    for (const { id } of [getWaitingScans()[0], getRecentScans()[0]]) {
      await expect(readKeptPhoto(id)).rejects.toThrow('no longer');
    }
  });
});

test('a guest’s scans move into the account that signs in', async () => {
  setMember(null);
  const { id } = await scanLabel();
  setMember(userId);
  expect(getRecentScans()).toMatchObject([{ id }]);
  setMember(null);
  expect(getRecentScans()).toEqual([]);
});

describe('a confirmation', () => {
  test('made offline is sent on reconnection', async () => {
    const scan = await scanLabel();
    onlineManager.setOnline(false);
    confirmScan(scan, WINE, { barcodeToLink: BARCODE });
    await jest.advanceTimersByTimeAsync(0);
    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(settleTokens.mock.calls).toEqual([
      [userId, { kind: 'scan', refId: 'ticket', wineId: WINE.id }],
    ]);
    expect(rememberBarcode.mock.calls).toEqual([[userId, BARCODE, WINE.id]]);
  });

  test.each([
    ['offline', 2],
    ['not-found', 1],
  ])('that fails with %s is sent %i times', async (code, expectedCount) => {
    settleTokens.mockRejectedValueOnce(new AppError(code, 'Failed.'));
    confirmScan(await scanLabel(), WINE);
    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);
    expect(settleTokens).toHaveBeenCalledTimes(expectedCount);
  });

  test('of a searched wine claims no tokens', async () => {
    confirmScan(await scanLabel(), { id: 'searched-wine' });
    await flushConfirmations();
    expect(settleTokens).not.toHaveBeenCalled();
  });

  test('releases the photo file at the next scan', async () => {
    const scan = await scanLabel();
    confirmScan(scan, WINE);
    await scanLabel();
    await expect(readKeptPhoto(scan.id)).rejects.toThrow('no longer');
  });

  test('makes the same reading resolve to the corrected wine', async () => {
    const correctedWine = buildPrivateWine({ id: WINE.id, name: 'Wedding red', type: 'red' });
    confirmScan(await scanLabel(), correctedWine);
    const estimate = estimateScan(await scanLabel(), {
      recentScans: getRecentScans(),
      privateWines: new Map([[WINE.id, correctedWine]]),
    });
    expect(estimate).toMatchObject({ isSaved: true, wine: { id: WINE.id, vintage: 2021 } });
  });
});

describe('the comparison tray', () => {
  const listComparedIds = () =>
    getRecentScans()
      .filter(isCompared)
      .map(scan => scan.id);
  const getMeal = () => recentScanStores.getCurrentStore().getState().comparisonMeal;

  test('refuses a sixth bottle', async () => {
    const outcomes = [];
    for (let count = 0; count < 6; count += 1) {
      outcomes.push(addToComparison((await scanLabel()).id));
    }
    expect(outcomes).toEqual([true, true, true, true, true, false]);
  });

  test('holds a wine that was scanned twice once', async () => {
    const [firstScan, secondScan] = [await scanLabel(), await scanLabel()];
    confirmScan(firstScan, WINE);
    addToComparison(firstScan.id);
    confirmScan(secondScan, WINE);
    expect(listComparedIds()).toEqual([secondScan.id]);
  });

  test('releases the slot of a deleted wine', async () => {
    const scan = await scanLabel();
    confirmScan(scan, WINE);
    addToComparison(scan.id);
    removeWineScans(userId, WINE.id);
    expect(listComparedIds()).toEqual([]);
  });

  test('keeps its meal when a bottle is added', async () => {
    addToComparison((await scanLabel()).id);
    setComparisonMeal('steak');
    addToComparison((await scanLabel()).id);
    expect(getMeal()).toBe('steak');
  });

  test('resets the meal of an expired comparison', async () => {
    addToComparison((await scanLabel()).id);
    setComparisonMeal('steak');
    jest.advanceTimersByTime(3 * HOUR_MS);
    addToComparison((await scanLabel()).id);
    expect(getMeal()).toBe('');
  });

  test('is empty on the next visit to a shop', async () => {
    addToComparison((await scanLabel()).id);
    jest.advanceTimersByTime(3 * HOUR_MS);
    expect(listComparedIds()).toEqual([]);
  });
});
