import {
  bottleFieldsSchema,
  cellarCollectionSchema,
  DEFAULT_COLLECTION_NAME,
  tastingFieldsSchema,
} from '@corklight/core/cellar/records';
import { COLLECTIONS, type CollectionName } from '@corklight/core/collections';
import { privateWineSchema, summarizePrivateWine } from '@corklight/core/privateWine';
import type { CsvKind, CsvPage } from '@corklight/core/transfer/exports';
import { isPrivateWineId } from '@corklight/core/wine';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { firestore } from '../platform/database';
import { consumeQuota } from '../platform/quotas';
import { CELLAR_COLUMNS, formatCsvRows, JOURNAL_COLUMNS } from './csvColumns';
import { readDocumentPage } from './memberDocuments';
import { EXPORT_PAGE_QUOTA } from './transferQuotas';

/** Returns the data of those documents in `ids` that exist and belong to `userId`. */
async function readOwnDocuments(collectionName: CollectionName, userId: string, ids: string[]) {
  const references = uniq(ids).map(id => firestore.collection(collectionName).doc(id));
  const documents = references.length > 0 ? await firestore.getAll(...references) : [];
  return documents
    .filter(document => document.get('userId') === userId)
    .map(document => document.data());
}

async function attachWines<Row extends { wineId: string }>(userId: string, rows: Row[]) {
  const privateWineIds = rows.map(row => row.wineId).filter(isPrivateWineId);
  const [catalog, documents] = await Promise.all([
    getCatalogIndex(),
    readOwnDocuments(COLLECTIONS.privateWines, userId, privateWineIds),
  ]);
  const privateWines = privateWineSchema.array().parse(documents).map(summarizePrivateWine);
  const privateWinesById = keyBy(privateWines, 'id');
  return rows.map(row => ({
    ...row,
    wine: catalog.getWine(row.wineId) ?? privateWinesById[row.wineId],
  }));
}

async function formatBottles(userId: string, documents: unknown[]) {
  const bottles = await attachWines(userId, bottleFieldsSchema.array().parse(documents));
  const collectionIds = bottles.map(bottle => bottle.collectionId);
  const collections = cellarCollectionSchema
    .array()
    .parse(await readOwnDocuments(COLLECTIONS.cellarCollections, userId, collectionIds))
    .filter(collection => !collection.isDeleted);
  const namesById = new Map(collections.map(({ id, name }) => [id, name]));
  const rows = bottles.map(bottle => ({
    ...bottle,
    collectionName: namesById.get(bottle.collectionId) ?? DEFAULT_COLLECTION_NAME,
  }));
  return formatCsvRows(CELLAR_COLUMNS, rows);
}

async function formatTastings(userId: string, documents: unknown[]) {
  const tastings = await attachWines(userId, tastingFieldsSchema.array().parse(documents));
  return formatCsvRows(JOURNAL_COLUMNS, tastings);
}

const CSV_SOURCES = {
  cellar: { collectionName: COLLECTIONS.cellarBottles, formatDocuments: formatBottles },
  journal: { collectionName: COLLECTIONS.tastings, formatDocuments: formatTastings },
};

export async function exportCsvPage(
  userId: string,
  kind: CsvKind,
  cursor: string | null,
): Promise<CsvPage> {
  await consumeQuota(EXPORT_PAGE_QUOTA, { userId });
  const { collectionName, formatDocuments } = CSV_SOURCES[kind];
  const { documents, nextCursor } = await readDocumentPage(collectionName, userId, cursor);
  const liveDocuments = documents.map(document => document.data()).filter(data => !data.isDeleted);
  return { ...(await formatDocuments(userId, liveDocuments)), nextCursor };
}
