import { calculateDrinkWindow } from '@corklight/core/cellar/drinkWindow';
import { cellarBottleSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import type { Query } from 'firebase-admin/firestore';
import uniqBy from 'lodash/uniqBy';
import { createWineLookup } from '../advice/readMemberModel';
import type { CatalogIndex } from '../catalog/catalogIndex';
import { firestore } from '../platform/database';
import type { Cellar } from './memberContext';

const NEWEST_BOTTLE_COUNT = 200;
const DUE_BOTTLE_COUNT = 50;

const bottleRowSchema = cellarBottleSchema.pick({
  id: true,
  wineId: true,
  quantity: true,
  vintage: true,
  drinkFrom: true,
  drinkBy: true,
  purchaseDate: true,
  createdAt: true,
});

function queryLiveBottles(userId: string): Query {
  return firestore
    .collection(COLLECTIONS.cellarBottles)
    .where('userId', '==', userId)
    .where('isDeleted', '==', false);
}

async function readBottleRows(query: Query) {
  const { docs } = await query.select(...Object.keys(bottleRowSchema.shape)).get();
  return docs.map(document => bottleRowSchema.parse(document.data()));
}

export async function hasBottlesInStock(userId: string): Promise<boolean> {
  const snapshot = await queryLiveBottles(userId).select().limit(1).get();
  return !snapshot.empty;
}

/** Of a large cellar, reads the newest bottles and those whose drink window ends first. */
export async function readCellar(userId: string, catalog: CatalogIndex): Promise<Cellar> {
  const query = queryLiveBottles(userId);
  const newestRows = await readBottleRows(
    query.orderBy('createdAt', 'desc').limit(NEWEST_BOTTLE_COUNT),
  );
  const isPartial = newestRows.length === NEWEST_BOTTLE_COUNT;
  const dueQuery = query.where('drinkBy', '>', 0).orderBy('drinkBy').limit(DUE_BOTTLE_COUNT);
  const dueRows = isPartial ? await readBottleRows(dueQuery) : [];
  const rows = uniqBy([...newestRows, ...dueRows], 'id');

  const findWine = await createWineLookup(userId, catalog, rows);
  const year = new Date().getFullYear();
  const bottles = rows.flatMap(row => {
    const wine = findWine(row.wineId);
    const { quantity, vintage } = row;
    return wine ? [{ wine, quantity, vintage, window: calculateDrinkWindow(row, wine, year) }] : [];
  });
  return { bottles, isPartial };
}
