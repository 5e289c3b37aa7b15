import type { User } from '@corklight/core/account';
import { cellarBottleSchema, tastingSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS, type CollectionName } from '@corklight/core/collections';
import { privateWineSchema, summarizePrivateWine } from '@corklight/core/privateWine';
import type { SommelierRequest } from '@corklight/core/sommelier/chat';
import { isPrivateWineId, type WineSummary } from '@corklight/core/wine';
import type { Query } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { z } from 'zod';
import { readPalateProfile } from '../platform/users';
import type { CatalogIndex } from '../catalog/catalogIndex';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { firestore } from '../platform/database';
import { readRecentMessages } from './chatMessages';
import type { MemberContext } from './grounding/memberContext';
import { readFacts } from './memories';

const NEWEST_BOTTLE_COUNT = 200;
const DUE_BOTTLE_COUNT = 50;
const TASTING_COUNT = 20;
const FAVORITE_COUNT = 5;

const bottleRowSchema = cellarBottleSchema.pick({
  id: true,
  wineId: true,
  quantity: true,
  vintage: true,
  drinkFrom: true,
  drinkBy: true,
});
const tastingRowSchema = tastingSchema.pick({ wineId: true, rating: true });
const favoriteRowSchema = tastingSchema.pick({ wineId: true });

function queryOwned(collectionName: CollectionName, userId: string): Query {
  return firestore.collection(collectionName).where('userId', '==', userId);
}

function queryLive(collectionName: CollectionName, userId: string): Query {
  return queryOwned(collectionName, userId).where('isDeleted', '==', false);
}

function limitToNewest(query: Query, count: number): Query {
  return query.orderBy('createdAt', 'desc').limit(count);
}

/** Reads only the fields of `schema`. */
async function readRows<Schema extends z.ZodObject>(query: Query, schema: Schema) {
  const { docs } = await query.select(...Object.keys(schema.shape)).get();
  return docs.map(document => schema.parse(document.data()));
}

export async function hasBottlesInStock(userId: string): Promise<boolean> {
  const snapshot = await queryLive(COLLECTIONS.cellarBottles, userId).select().limit(1).get();
  return !snapshot.empty;
}

/** Of a large cellar, reads the newest bottles and those whose drink window ends first. */
async function readCellar(userId: string) {
  const query = queryLive(COLLECTIONS.cellarBottles, userId);
  const newestRows = await readRows(limitToNewest(query, NEWEST_BOTTLE_COUNT), bottleRowSchema);
  const isPartial = newestRows.length === NEWEST_BOTTLE_COUNT;
  const dueQuery = query.where('drinkBy', '>', 0).orderBy('drinkBy').limit(DUE_BOTTLE_COUNT);
  const dueRows = isPartial ? await readRows(dueQuery, bottleRowSchema) : [];
  return { rows: uniqBy([...newestRows, ...dueRows], 'id'), isPartial };
}

async function readPrivateWines(
  userId: string,
  wineIds: string[],
): Promise<Map<string, WineSummary>> {
  const references = uniq(wineIds.filter(isPrivateWineId)).map(id =>
    firestore.collection(COLLECTIONS.privateWines).doc(id),
  );
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  return new Map(
    snapshots
      .filter(snapshot => snapshot.get('userId') === userId && !snapshot.get('isDeleted'))
      .map(snapshot => [
        snapshot.id,
        summarizePrivateWine(privateWineSchema.parse(snapshot.data())),
      ]),
  );
}

/** Records whose wine no longer exists, or is another member's private wine, are omitted. */
export async function readMemberContext(
  { id: userId, tier }: User,
  { wineId: topicWineId, questionId }: Omit<SommelierRequest, 'text'>,
): Promise<{ member: MemberContext; catalog: CatalogIndex }> {
  const [catalog, palate, facts, history, cellar, tastingRows, favoriteRows] = await Promise.all([
    getCatalogIndex(),
    readPalateProfile(userId),
    readFacts(userId),
    readRecentMessages(userId, questionId),
    readCellar(userId),
    readRows(
      limitToNewest(queryLive(COLLECTIONS.tastings, userId), TASTING_COUNT),
      tastingRowSchema,
    ),
    readRows(
      limitToNewest(queryOwned(COLLECTIONS.favorites, userId), FAVORITE_COUNT),
      favoriteRowSchema,
    ),
  ]);
  const topicRows = topicWineId ? [{ wineId: topicWineId }] : [];
  const allRows = [...topicRows, ...cellar.rows, ...tastingRows, ...favoriteRows];
  const privateWines = await readPrivateWines(
    userId,
    allRows.map(row => row.wineId),
  );

  function joinWines<Row extends { wineId: string }>(rows: Row[]) {
    return rows.flatMap(row => {
      const wine = privateWines.get(row.wineId) ?? catalog.getWine(row.wineId);
      return wine ? [{ ...row, wine }] : [];
    });
  }

  const member = {
    tier,
    palate,
    facts,
    history,
    favorites: joinWines(favoriteRows).map(({ wine }) => ({ wine })),
    tastings: joinWines(tastingRows).map(({ wine, rating }) => ({ wine, stars: rating })),
    bottles: joinWines(cellar.rows).map(({ wine, quantity, vintage, drinkFrom, drinkBy }) => ({
      wine,
      stock: { quantity, vintage, drinkFrom, drinkBy },
    })),
    isCellarPartial: cellar.isPartial,
    topicWine: joinWines(topicRows).at(0)?.wine ?? null,
  };
  return { member, catalog };
}
