import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import map from 'lodash/map';
import { readMemberModel } from '../../functions/src/advice/readMemberModel';
import { getCatalogIndex } from '../../functions/src/catalog/getCatalogIndex';
import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { storeRecords } from '../support/cellarDocuments';
import { buildPrivateWine, buildTasting } from '../support/cellarRecords';
import { createReview } from '../support/community';
import { createMember } from '../support/members';
import { BOLD_RED_PALATE } from '../support/palates';

const palate = BOLD_RED_PALATE;

async function fetchPicks(request = {}, caller = undefined) {
  return (await callFunction('getDiscoverFeed', { palate, ...request }, caller)).picks;
}

test('without a palate the feed has the three collections and no picks', async () => {
  expect(await callFunction('getDiscoverFeed', { palate: null })).toMatchObject({
    picks: [],
    collections: [{ tier: 'beginner' }, { tier: 'intermediate' }, { tier: 'expert' }],
  });
});

test('a guest gets 12 picks within their budget', async () => {
  const picks = await fetchPicks({ budgetUsd: 15 });
  expect(picks.filter(wine => wine.typicalPriceUsd <= 15)).toHaveLength(12);
});

test('picks omit a reviewed wine that the request does not mention', async () => {
  const [wine] = await fetchPicks();
  const { author } = await createReview(wine.id, { stars: 5 });
  expect(map(await fetchPicks(), 'id')).toContain(wine.id);
  expect(map(await fetchPicks({}, author), 'id')).not.toContain(wine.id);
});

test('a loved private wine that the server has never seen gets its rail', async () => {
  const privateWine = {
    ...buildPrivateWine({ name: 'Garage Red', wineryName: '' }),
    ...palate,
    type: 'red',
    styleId: 'malbec',
  };
  const opinions = [
    { wineId: 'private-unsent', privateWine, rating: 5, hasStars: true, dislikeReason: null },
  ];
  const { loveRails } = await callFunction('getDiscoverFeed', { palate, opinions });
  expect(map(loveRails, 'title')).toEqual(['Because you loved Garage Red']);
});

test('listOwnReviews returns the reviews of the caller only', async () => {
  const [, wine] = await fetchPicks();
  const [{ author }] = await Promise.all([
    createReview(wine.id, { stars: 5 }),
    createReview(wine.id),
  ]);
  const { reviews } = await callFunction('listOwnReviews', {}, author);
  expect(reviews).toMatchObject([{ wine: { id: wine.id }, stars: 5 }]);
});

test('an unknown wine has no similar wines', async () => {
  expect(await callFunction('getSimilarWines', { wineId: 'missing' })).toEqual({
    similar: [],
    cheaper: [],
  });
});

test('readMemberModel reads the budget, tastings with their reasons, and favorites', async () => {
  const { uid: userId } = await createMember({ palate });
  const [tastedWine, favoriteWine] = await fetchPicks();
  await Promise.all([
    firestore.doc(`preferences/${userId}`).set({ userId, budgetUsd: 15 }),
    firestore
      .doc(`favorites/${userId}_${favoriteWine.id}`)
      .set({ userId, wineId: favoriteWine.id, createdAt: Timestamp.now() }),
    storeRecords('tastings', [
      buildTasting({
        id: randomUUID(),
        userId,
        wineId: tastedWine.id,
        rating: 1,
        dislikeReason: 'heavy',
      }),
    ]),
  ]);
  expect(await readMemberModel(userId, await getCatalogIndex())).toMatchObject({
    budgetUsd: 15,
    opinions: [
      { wine: { id: favoriteWine.id }, hasStars: false },
      { wine: { id: tastedWine.id }, rating: 1, dislikeReason: 'heavy' },
    ],
  });
});
