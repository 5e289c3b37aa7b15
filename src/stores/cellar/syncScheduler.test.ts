import { onlineManager } from '@tanstack/react-query';
import { createFakeServer, createTestDevice } from '../../../test/app/replicaHarness';
import { buildBottle } from '../../../test/support/cellarRecords';
import { IDLE_TIMEOUT_MS } from '../../utils/waitForIdle';
import { WINE_MAX_AGE_MS } from './cacheUpdates';
import { startSyncScheduler } from './syncScheduler';

const CHANGE = {
  kind: 'create',
  table: 'cellarCollections',
  recordId: 'gifts',
  fields: { name: 'Gifts', isDefault: false },
};

let server;
let device;
let scheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer([{ table: 'cellarBottles', records: [buildBottle()] }]);
  device = createTestDevice(server);
  scheduler = startSyncScheduler(device.replica);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => scheduler.stopScheduler());

async function failFirstAttempt() {
  device.network = 'offline';
  await device.submitChange(CHANGE);
  await jest.advanceTimersByTimeAsync(0);
  device.network = 'online';
}

async function countSentAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return server.tables.cellarCollections.size;
}

test('sends an edit at once', async () => {
  await device.submitChange(CHANGE);
  expect(await countSentAfter(0)).toBe(1);
});

test('retries a failed send after a delay', async () => {
  await failFirstAttempt();
  expect([await countSentAfter(999), await countSentAfter(1)]).toEqual([0, 1]);
});

test('sends on reconnection without waiting for the retry', async () => {
  onlineManager.setOnline(false);
  await failFirstAttempt();
  onlineManager.setOnline(true);
  expect(await countSentAfter(0)).toBe(1);
});

test('sends on reconnection although the thread never becomes idle', async () => {
  onlineManager.setOnline(false);
  await failFirstAttempt();
  jest.spyOn(global, 'requestIdleCallback').mockReturnValueOnce(0);
  onlineManager.setOnline(true);
  expect([await countSentAfter(0), await countSentAfter(IDLE_TIMEOUT_MS)]).toEqual([0, 1]);
});

test('skips a deferred sync once it is stopped', async () => {
  await failFirstAttempt();
  scheduler.requestPullWithWines();
  scheduler.stopScheduler();
  expect(await countSentAfter(IDLE_TIMEOUT_MS)).toBe(0);
});

test('sends nothing once it is stopped', async () => {
  await failFirstAttempt();
  scheduler.stopScheduler();
  expect(await countSentAfter(120_000)).toBe(0);
});

describe('a stale wine', () => {
  async function readWineName() {
    await jest.advanceTimersByTimeAsync(0);
    return device.replica.state.contents.wines.get('wine').name;
  }

  beforeEach(() => {
    server.wineOverrides = { name: 'Corrected' };
    jest.advanceTimersByTime(WINE_MAX_AGE_MS);
  });

  test('is not downloaded at launch', async () => {
    scheduler.stopScheduler();
    scheduler = startSyncScheduler(device.replica);
    expect(await readWineName()).toBe('Estate Red');
  });

  test('is downloaded when a screen asks', async () => {
    scheduler.requestPullWithWines();
    expect(await readWineName()).toBe('Corrected');
  });
});
