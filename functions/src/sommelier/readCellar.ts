import { calculateDrinkWindow } from '@corklight/core/cellar/drinkWindow';
import { cellarBottleSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import type { Query } from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';
import { createWineLookup } from '../advice/readMemberModel';
import type { CatalogIndex } from '../catalog/catalogIndex';
import { firestore } from '../platform/database';
import { createWineFinder } from './grounding/createWineFinder';
import type { Cellar, MemberContext } from './memberContext';
import { searchesCellar, type Plan } from './plan/plan';

const NEWEST_BOTTLE_COUNT = 200;
const DUE_BOTTLE_COUNT = 50;
const ASKED_BOTTLE_COUNT = 20;
/** With the topic wine, Firestore's limit for the values of an `in` filter. */
const MAX_ASKED_WINE_COUNT = 29;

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
async function readCellarRows(userId: string) {
  const query = queryLiveBottles(userId);
  const newestRows = await readBottleRows(
    query.orderBy('createdAt', 'desc').limit(NEWEST_BOTTLE_COUNT),
  );
  const isPartial = newestRows.length === NEWEST_BOTTLE_COUNT;
  const dueQuery = query.where('drinkBy', '>', 0).orderBy('drinkBy').limit(DUE_BOTTLE_COUNT);
  const dueRows = isPartial ? await readBottleRows(dueQuery) : [];
  return { rows: uniqBy([...newestRows, ...dueRows], 'id'), isPartial };
}

async function readRowsOfWines(userId: string, wineIds: string[]) {
  const rows =
    wineIds.length > 0
      ? await readBottleRows(
          queryLiveBottles(userId).where('wineId', 'in', wineIds).limit(ASKED_BOTTLE_COUNT),
        )
      : [];
  return { rows, isPartial: true };
}

/** Whether a private wine of the member has the producer or the title of one of `wines`. */
async function hasSimilarPrivateWine(userId: string, wines: WineSummary[]): Promise<boolean> {
  if (wines.length === 0) {
    return false;
  }
  const query = firestore.collection(COLLECTIONS.privateWines).where('userId', '==', userId);
  const snapshots = await Promise.all([
    query.where('wineryName', 'in', map(wines, 'wineryName')).select().limit(1).get(),
    query.where('name', 'in', wines.map(formatWineTitle)).select().limit(1).get(),
  ]);
  return snapshots.some(snapshot => !snapshot.empty);
}

/** Resolves to null if a name may mean another wine of the cellar than the one that is found. */
async function readAskedWineIds(
  userId: string,
  plan: Plan,
  member: MemberContext,
  catalog: CatalogIndex,
) {
  const matchesByName = compact([...plan.askedWines, plan.resembles]).map(
    createWineFinder(member, catalog),
  );
  const isResolved = matchesByName.every(
    matches => matches.length > 0 && matches.every(({ isExact }) => isExact),
  );
  const namedWines = map(matchesByName.flat(), 'wine').slice(0, MAX_ASKED_WINE_COUNT);
  if (!isResolved || (await hasSimilarPrivateWine(userId, namedWines))) {
    return null;
  }
  return map(compact([member.topicWine, ...namedWines]), 'id');
}

/** A large cellar costs hundreds of reads, so a plan about known wines gets only their bottles. */
export async function readCellarForPlan(
  userId: string,
  plan: Plan,
  member: MemberContext,
  catalog: CatalogIndex,
): Promise<Cellar> {
  const wineIds = searchesCellar(plan)
    ? null
    : await readAskedWineIds(userId, plan, member, catalog);
  const { rows, isPartial } = await (wineIds
    ? readRowsOfWines(userId, wineIds)
    : readCellarRows(userId));
  const findWine = await createWineLookup(userId, catalog, rows);
  const year = new Date().getFullYear();
  const bottles = rows.flatMap(row => {
    const wine = findWine(row.wineId);
    const { quantity, vintage } = row;
    return wine ? [{ wine, quantity, vintage, window: calculateDrinkWindow(row, wine, year) }] : [];
  });
  return { bottles, isPartial };
}
