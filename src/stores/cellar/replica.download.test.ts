import { MAX_WINES_PER_REQUEST } from '@corklight/core/catalog';
import { COMMIT_DELAY_MS } from '@corklight/core/cellar/pullCursor';
import noop from 'lodash/noop';
import times from 'lodash/times';
import { createFakeServer, createTestDevice } from '../../../test/app/replicaHarness';
import { buildBottle } from '../../../test/support/cellarRecords';
import { DOWNLOAD_CHECKPOINT_INTERVAL_MS } from './replica';

const ENTRY_COUNT = MAX_WINES_PER_REQUEST + 1;

let server;
let phone;

beforeEach(() => {
  jest.useFakeTimers();
  const records = times(ENTRY_COUNT, index => buildBottle({ wineId: `wine${index}` }));
  server = createFakeServer([{ table: 'cellarBottles', records }]);
  phone = createTestDevice(server);
  jest.advanceTimersByTime(2 * COMMIT_DELAY_MS);
  server.tokenIssuedAt = Date.now();
});

/** Each answered request for wines takes one checkpoint interval. The next one never settles. */
async function stallDownloadAfter(requestCount) {
  const { fetchWines } = server;
  const spy = jest.spyOn(server, 'fetchWines');
  times(requestCount, () =>
    spy.mockImplementationOnce(wineIds => {
      jest.advanceTimersByTime(DOWNLOAD_CHECKPOINT_INTERVAL_MS);
      return fetchWines(wineIds);
    }),
  );
  spy.mockImplementationOnce(() => new Promise(noop));
  void phone.replica.pullChanges();
  await jest.advanceTimersByTimeAsync(0);
}

async function countReadsOfRestart() {
  server.readCount = 0;
  await phone.restartApp();
  await phone.replica.pullChanges();
  return server.readCount;
}

describe('a restart during the first download', () => {
  test('keeps the records', async () => {
    await stallDownloadAfter(0);
    await phone.restartApp();
    expect(phone.getTables().cellarBottles.size).toBe(ENTRY_COUNT);
  });

  test('reads only the wines after the last checkpoint', async () => {
    await stallDownloadAfter(1);
    expect(await countReadsOfRestart()).toBe(1);
  });
});

test('a running download publishes the number of remaining wines', async () => {
  await stallDownloadAfter(1);
  expect(phone.replica.state.remainingWineCount).toBe(1);
});

test('records are not shown before their wines', async () => {
  await stallDownloadAfter(1);
  expect(phone.getTables().cellarBottles.size).toBe(0);
});

test('records that one earlier import wrote are read only once', async () => {
  await phone.replica.pullChanges();
  expect(await countReadsOfRestart()).toBe(0);
});
