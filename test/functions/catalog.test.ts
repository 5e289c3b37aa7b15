import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { getRatedWinesReference } from '../../functions/src/catalog/ratedWines';
import { callFunction } from '../support/callFunction';
import { createMember } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';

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
