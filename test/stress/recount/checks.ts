import { getDefaultCollectionId } from '@corklight/core/cellar/records';
import { calculateDrift, MIN_DRIFT_RATING } from '@corklight/core/palate';
import { ratingsSchema } from '@corklight/core/ratings';
import { TOKEN_AMOUNTS } from '@corklight/core/rewards';
import { pickTaste } from '@corklight/core/taste';
import { calculateTier, TIERS } from '@corklight/core/tiers';
import type { DocumentData } from 'firebase-admin/firestore';
import { filter, map, maxBy, pick, sortBy, sumBy, uniq } from 'lodash';
import type { AcknowledgedWrites } from '../acknowledgedWrites';
import { compareValues, type Database } from './database';

/** Returns one message for each discrepancy. A message starts with the document's path. */
export type Check = (database: Database, writes: AcknowledgedWrites) => string[];

export const checkBalances: Check = ({ findDocuments }) =>
  findDocuments('users').flatMap(({ path, id: userId, tokenBalance }) => {
    const ledgerSum = sumBy(findDocuments('tokenEvents', { userId }), 'amount');
    return [
      ...compareValues(`${path} tokenBalance`, tokenBalance, ledgerSum),
      ...(tokenBalance < 0 ? [`${path} tokenBalance is negative.`] : []),
    ];
  });

/** Each record earned or cost its amount exactly once. No member of a run reaches a daily limit. */
export const checkTokenEvents: Check = ({ findDocuments }) =>
  findDocuments('users').flatMap(({ path, id: userId }) => {
    const events = findDocuments('tokenEvents', { userId });
    const openEvents = events.filter(event => event.kind !== 'reversal');
    for (const reversal of filter(events, { kind: 'reversal' })) {
      const index = openEvents.findIndex(event => event.refId === reversal.refId);
      if (index === -1) {
        return [`${path} has the reversal ${reversal.id} with no award.`];
      }
      openEvents.splice(index, 1);
    }
    const expectedEntries = [
      ...findDocuments('tastings', { userId, isDeleted: false, importId: null }).map(
        ({ id }) => `${id}: ${TOKEN_AMOUNTS.tasting}`,
      ),
      ...findDocuments('reviews', { userId, isRepost: false }).map(
        ({ id }) => `${id}: ${TOKEN_AMOUNTS.review}`,
      ),
      ...findDocuments('tokenAwards', { userId, kind: 'scan' }).map(
        ({ refId }) => `${refId}: ${TOKEN_AMOUNTS.scan}`,
      ),
      ...findDocuments('redemptions', { userId }).map(({ id, cost }) => `${id}: ${-cost}`),
    ];
    const entries = openEvents.map(({ refId, amount }) => `${refId}: ${amount}`);
    return compareValues(`${path} unreversed events`, entries.sort(), expectedEntries.sort());
  });

export const checkTriedCounts: Check = ({ findDocuments, getDocument }) =>
  findDocuments('users').flatMap(({ path, id: userId, triedCount, tier }) => {
    const wineIds = uniq(map(findDocuments('tastings', { userId, isDeleted: false }), 'wineId'));
    const storedWineIds = getDocument(`ratedWines/${userId}`)?.tastedWineIds;
    return [
      ...compareValues(`${path} triedCount`, triedCount, wineIds.length),
      ...compareValues(`${path} tier`, tier, calculateTier(wineIds.length, tier)),
      ...compareValues(`${path} tastedWineIds`, sortBy(storedWineIds), sortBy(wineIds)),
    ];
  });

export const checkPalates: Check = ({ findDocuments, getDocument }) =>
  findDocuments('palateProfiles').flatMap(palate => {
    const tastings = findDocuments('tastings', { userId: palate.userId, isDeleted: false });
    const likedWines = sortBy(tastings, tasting => tasting.createdAt.valueOf())
      .filter(tasting => tasting.rating >= MIN_DRIFT_RATING)
      .map(({ wineId }) => getDocument(`wines/${wineId}`) ?? getDocument(`privateWines/${wineId}`));
    const expectedTaste = calculateDrift(palate.quizTaste, likedWines);
    return compareValues(`${palate.path} taste`, pickTaste(palate), expectedTaste);
  });

function summarizeStars(reviews: DocumentData[]) {
  const count = reviews.length;
  return { avg: count > 0 ? sumBy(reviews, 'stars') / count : 0, count };
}

function summarizeTier(reviews: DocumentData[]) {
  const former = summarizeStars(filter(reviews, { userId: null }));
  return { ...summarizeStars(reviews), ...(former.count > 0 && { former }) };
}

export const checkRatings: Check = ({ findDocuments, catalogIndex }) =>
  findDocuments('wines').flatMap(wine => {
    const reviews = findDocuments('reviews', { wineId: wine.id, hidden: false });
    const { avg: ratingAvg, count: ratingCount } = summarizeStars(reviews);
    const ratingByTier = Object.fromEntries(
      TIERS.map(authorTier => [authorTier, summarizeTier(filter(reviews, { authorTier }))]),
    );
    const expected = { ratingAvg, ratingCount, ratingByTier };
    const indexedRatings = ratingsSchema.parse(catalogIndex.getWine(wine.id));
    return [
      ...compareValues(`${wine.path} ratings`, ratingsSchema.parse(wine), expected),
      ...compareValues(`${wine.path} ratings in the search index`, indexedRatings, expected),
    ];
  });

/** Every used code went to exactly one member, who received it in a response. */
export const checkPerks: Check = ({ findDocuments }, writes) => {
  const usedCodes = map(findDocuments('partnerCodes', { isUsed: true }), 'code');
  return [
    ...compareValues('partnerCodes in use', sortBy(usedCodes), sortBy(writes.partnerCodes)),
    ...findDocuments('perks', { kind: 'partner_code' }).flatMap(({ path, id: perkId, stock }) => {
      const unusedCodes = findDocuments('partnerCodes', { perkId, isUsed: false });
      return compareValues(`${path} stock`, stock, unusedCodes.length);
    }),
  ];
};

export const checkBottleCollections: Check = ({ findDocuments, getDocument }) =>
  findDocuments('cellarBottles', { isDeleted: false })
    .filter(({ userId, collectionId }) => collectionId !== getDefaultCollectionId(userId))
    .filter(bottle => getDocument(`cellarCollections/${bottle.collectionId}`)?.isDeleted !== false)
    .map(({ path }) => `${path} is in a deleted or missing collection.`);

/** A member's files differ only in length, so the longest one gives the number of tastings. */
export const checkImports: Check = ({ findDocuments }) =>
  findDocuments('users').flatMap(({ path, id: userId }) => {
    const largestImport = maxBy(findDocuments('imports', { userId }), 'tastingCount');
    const tastings = findDocuments('tastings', { userId }).filter(({ importId }) => importId);
    const expectedCount = largestImport?.tastingCount ?? 0;
    return compareValues(`${path} imported tasting count`, tastings.length, expectedCount);
  });

/** Each tasting that a device created was charged to its member's write quota exactly once. */
export const checkWriteQuotas: Check = ({ findDocuments, getDocument }) =>
  findDocuments('users').flatMap(({ id: userId }) => {
    const path = `writeQuotas/${userId}`;
    const chargedCount = getDocument(path)?.created?.tastings?.count ?? 0;
    const tastings = findDocuments('tastings', { userId, importId: null });
    return compareValues(`${path} created tastings`, chargedCount, tastings.length);
  });

export const checkAcknowledgedWrites: Check = ({ getDocument }, { fieldsByPath, deletedPaths }) =>
  [...fieldsByPath].flatMap(([path, fields]) => {
    const document = getDocument(path);
    const storedFields = document ? pick(document, Object.keys(fields)) : null;
    return compareValues(path, storedFields, deletedPaths.has(path) ? null : fields);
  });

export const checkDeletedAccounts: Check = ({ documents }, { deletedUserIds }) =>
  documents.flatMap(document => {
    const json = JSON.stringify(document);
    return deletedUserIds
      .filter(userId => json.includes(userId))
      .map(userId => `${document.path} contains the deleted user id ${userId}.`);
  });
