import {
  cellarBottleSchema,
  cellarCollectionSchema,
  DEFAULT_COLLECTION_NAME,
  tastingSchema,
} from '@corklight/core/cellar/records';
import type { SyncedRecord } from '@corklight/core/cellar/syncedRecord';
import { COLLECTIONS, type CollectionName } from '@corklight/core/collections';
import { privateWineSchema, summarizePrivateWine } from '@corklight/core/privateWine';
import type { CsvKind, CsvPage } from '@corklight/core/transfer/exports';
import { isPrivateWineId } from '@corklight/core/wine';
import uniq from 'lodash/uniq';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { firestore } from '../platform/database';
import { consumeQuota } from '../platform/quotas';
import { CELLAR_COLUMNS, formatCollectionRow, formatCsvRows, JOURNAL_COLUMNS } from './csvColumns';
import { isExported, queryMemberDocuments, readDocumentPage } from './memberDocuments';
import { EXPORT_PAGE_QUOTA } from './transferQuotas';

/** Returns the data of those documents in `ids` that exist and belong to `userId`. */
async function readOwnDocuments(collectionName: CollectionName, userId: string, ids: string[]) {
  const references = uniq(ids).map(id => firestore.collection(collectionName).doc(id));
  const documents = references.length > 0 ? await firestore.getAll(...references) : [];
  return documents
    .filter(document => document.get('userId') === userId)
    .map(document => document.data());
}

async function attachWines<Row extends SyncedRecord & { wineId: string }>(
  userId: string,
  rows: Row[],
) {
  const privateWineIds = rows.map(row => row.wineId).filter(isPrivateWineId);
  const [catalog, documents] = await Promise.all([
    getCatalogIndex(),
    readOwnDocuments(COLLECTIONS.privateWines, userId, privateWineIds),
  ]);
  const privateWines = privateWineSchema.array().parse(documents);
  const privateWinesById = new Map(privateWines.map(wine => [wine.id, wine]));
  return rows.map(row => {
    const privateWine = privateWinesById.get(row.wineId);
    return {
      ...row,
      wine: privateWine ? summarizePrivateWine(privateWine) : catalog.getWine(row.wineId),
      origin: { id: row.id, version: Math.max(row.updatedAt, privateWine?.updatedAt ?? 0) },
    };
  });
}

async function formatBottles(userId: string, documents: unknown[]) {
  const bottles = await attachWines(userId, cellarBottleSchema.array().parse(documents));
  const collectionIds = bottles.map(bottle => bottle.collectionId);
  const collections = cellarCollectionSchema
    .array()
    .parse(await readOwnDocuments(COLLECTIONS.cellarCollections, userId, collectionIds));
  const collectionsById = new Map(collections.map(collection => [collection.id, collection]));
  const rows = bottles.map(({ origin, ...bottle }) => {
    const collection = collectionsById.get(bottle.collectionId);
    return {
      ...bottle,
      collectionName: collection?.isDeleted === false ? collection.name : DEFAULT_COLLECTION_NAME,
      origin: { ...origin, version: Math.max(origin.version, collection?.updatedAt ?? 0) },
    };
  });
  return formatCsvRows(CELLAR_COLUMNS, rows);
}

async function formatTastings(userId: string, documents: unknown[]) {
  const tastings = await attachWines(userId, tastingSchema.array().parse(documents));
  return formatCsvRows(JOURNAL_COLUMNS, tastings);
}

async function isCollectionEmpty(userId: string, collectionId: string): Promise<boolean> {
  const query = queryMemberDocuments(COLLECTIONS.cellarBottles, userId)
    .where('collectionId', '==', collectionId)
    .where('isDeleted', '==', false);
  return (await query.limit(1).get()).empty;
}

async function formatEmptyCollections(userId: string): Promise<string[]> {
  const query = queryMemberDocuments(COLLECTIONS.cellarCollections, userId);
  const { docs } = await query.where('isDeleted', '==', false).get();
  const rows = await Promise.all(
    docs.map(async document => {
      const { id, name, isDefault, updatedAt } = cellarCollectionSchema.parse(document.data());
      const needsRow = !isDefault && (await isCollectionEmpty(userId, id));
      return needsRow ? [formatCollectionRow(name, { id, version: updatedAt })] : [];
    }),
  );
  return rows.flat();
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
  const exportedDocuments = documents.map(document => document.data()).filter(isExported);
  const { header, rows } = await formatDocuments(userId, exportedDocuments);
  const collectionRows = kind === 'cellar' && !cursor ? await formatEmptyCollections(userId) : [];
  return { header, rows: [...rows, ...collectionRows], nextCursor };
}
