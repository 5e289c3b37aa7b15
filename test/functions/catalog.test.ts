import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@corklight/core/primitives';
import times from 'lodash/times';
import { consumeWineReads } from '../../functions/src/catalog/quotas';
import { getRatedWinesReference } from '../../functions/src/catalog/ratedWines';
import { createBatchedQuota } from '../../functions/src/platform/batchedQuota';
import { readQuota } from '../../functions/src/platform/quotas';
import { callFunction, createClientAddress } from '../support/callFunction';
import { createMember } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { waitForQuotaWindow } from '../support/waitForQuotaWindow';

/** No real wine is close to this taste. */
const UNUSUAL_TASTE = { sweetness: 5, acidity: 5, tannin: 5, body: 1 };

const wineryName = randomUUID().replaceAll('-', '');
const getIds = wines => wines.map(wine => wine.id);

beforeAll(() =>
  publishTestWines([
    ...times(25, index => ({ wineryName, name: `Lot ${index}`, country: 'Malta' })),
    ...['tasted', 'reviewed', 'unrated'].map(name => ({ id: `pick-${name}`, ...UNUSUAL_TASTE })),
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

test('without a palate the feed has the three collections and no picks', async () => {
  expect(await callFunction('getDiscoverFeed', { palate: null })).toMatchObject({
    picks: [],
    collections: [{ tier: 'beginner' }, { tier: 'intermediate' }, { tier: 'expert' }],
  });
});

test('a guest gets 20 picks, closest first', async () => {
  const { picks } = await callFunction('getDiscoverFeed', { palate: UNUSUAL_TASTE });
  expect(picks).toHaveLength(20);
  expect(getIds(picks).slice(0, 3)).toEqual(['pick-reviewed', 'pick-tasted', 'pick-unrated']);
});

test('picks omit the wines that the member tasted or reviewed', async () => {
  const member = await createMember();
  await getRatedWinesReference(member.uid).set({
    userId: member.uid,
    tastedWineIds: ['pick-tasted'],
    reviewedWineIds: ['pick-reviewed'],
  });
  const { picks } = await callFunction('getDiscoverFeed', { palate: UNUSUAL_TASTE }, member);
  expect(getIds(picks).filter(id => id.startsWith('pick-'))).toEqual(['pick-unrated']);
});

test('getWines omits an id that has no wine', async () => {
  const { wines } = await callFunction('getWines', { wineIds: ['missing', 'pick-unrated'] });
  expect(getIds(wines)).toEqual(['pick-unrated']);
});

test('a guest who loads thousands of wines is refused', async () => {
  await waitForQuotaWindow();
  const caller = { user: null, clientAddress: createClientAddress() };
  await consumeWineReads(caller, 2000);
  await expect(consumeWineReads(caller, 300)).rejects.toMatchObject({ code: 'resource-exhausted' });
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
