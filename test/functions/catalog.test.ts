import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@corklight/core/primitives';
import times from 'lodash/times';
import { consumeCatalogRequest, consumeWineReads } from '../../functions/src/catalog/quotas';
import { createBatchedQuota } from '../../functions/src/platform/batchedQuota';
import { readQuota } from '../../functions/src/platform/quotas';
import { callFunction, createClientAddress } from '../support/callFunction';
import { publishTestWines } from '../support/publishTestWines';
import { waitForQuotaWindow } from '../support/waitForQuotaWindow';

const wineryName = randomUUID().replaceAll('-', '');
const getIds = wines => wines.map(wine => wine.id);

beforeAll(() =>
  publishTestWines([
    ...times(25, index => ({ wineryName, name: `Lot ${index}`, country: 'Malta' })),
    { id: 'listed' },
  ]),
);

test('a guest pages through search results', async () => {
  const query = { text: wineryName, filters: {} };
  const firstPage = await callFunction('searchCatalog', query);
  const secondPage = await callFunction('searchCatalog', {
    ...query,
    cursor: firstPage.nextCursor,
  });
  expect([firstPage.wines.length, secondPage.wines.length]).toEqual([20, 5]);
  expect(secondPage).toMatchObject({ totalCount: 25, nextCursor: null });
});

test('a search text past the limit is refused', async () => {
  await expect(
    callFunction('searchCatalog', { text: 'a'.repeat(201), filters: {} }),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'Use at most 200 characters.',
  });
});

test('a guest finds a winery with its wine count', async () => {
  const { wineries } = await callFunction('searchWineries', { text: wineryName });
  expect(wineries).toMatchObject([{ name: wineryName, country: 'Malta', wineCount: 25 }]);
});

test('the country list includes a newly imported country', async () => {
  expect((await callFunction('listCountries', {})).countries).toContain('Malta');
});

test('getWines omits an id that has no wine', async () => {
  const { wines } = await callFunction('getWines', { wineIds: ['missing', 'listed'] });
  expect(getIds(wines)).toEqual(['listed']);
});

test('a guest who loads thousands of wines is refused', async () => {
  await waitForQuotaWindow();
  const caller = { user: null, clientAddress: createClientAddress() };
  await consumeWineReads(caller, 2000);
  await expect(consumeWineReads(caller, 300)).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('a guest’s searches past the hourly limit are refused within one batch', async () => {
  await waitForQuotaWindow();
  const caller = { user: null, clientAddress: createClientAddress() };
  async function consumeRequests(requestCount) {
    for (let index = 0; index < requestCount; index++) {
      await consumeCatalogRequest(caller);
    }
  }
  await consumeRequests(3000);
  await expect(consumeRequests(100)).rejects.toThrow('limit of 3,000 searches an hour');
});

test('instances share a batched quota, and write it once a batch', async () => {
  await waitForQuotaWindow();
  const quota = { name: 'batched', limit: 10, windowMs: HOUR_MS, message: 'Limit reached.' };
  const subject = { key: randomUUID() };
  const [consumeHere, consumeThere] = times(2, () => createBatchedQuota(quota, 10));
  await consumeHere(subject, 9);
  expect((await readQuota(quota, subject)).remainingCount).toBe(10);
  await consumeThere(subject, 10);
  await expect(consumeHere(subject)).rejects.toThrow('Limit reached.');
});
