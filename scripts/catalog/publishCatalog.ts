import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { formatCount } from '@corklight/core/text';
import { wineSchema, type Wine, type Winery } from '@corklight/core/wine';
import { FieldValue } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import cloneDeepWith from 'lodash/cloneDeepWith';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import { firestore } from '../../functions/src/platform/database';
import { hashText } from '../../server_core/hashText';
import {
  completeWine,
  identifiedRecordSchema,
  type ImportedWine,
} from '../../catalog/merging/wineRecord';
import { WineRegistry } from '../../catalog/merging/wineRegistry';
import { readAllItems, upsertItems, type ShardSet } from '../../functions/src/catalog/shards';
import { RATING_FIELDS, WINE_SHARDS } from '../../functions/src/catalog/snapshots';
import { buildWineries } from '../../server_core/wineries';

/** Keeps every shard below Firestore's document size limit of 1 MiB. */
const MAX_WINE_COUNT = 350_000;
const BATCH_SIZE = 250;
const CONCURRENT_BATCH_COUNT = 4;

/** Adding 0 creates a missing rating field and leaves a stored one as it is. */
const RATING_INITIALIZERS = cloneDeepWith(EMPTY_RATINGS, value =>
  typeof value === 'number' ? FieldValue.increment(0) : undefined,
);
const unratedWineSchema = wineSchema.omit(RATING_FIELDS);

const importStateSchema = z.object({
  id: z.string(),
  contentHash: z.string(),
  record: identifiedRecordSchema.optional(),
});
type ImportState = z.infer<typeof importStateSchema>;

/** What each wine was last published from. Only imports read it. */
const IMPORT_STATE_SHARDS: ShardSet<ImportState> = {
  collection: firestore.collection(COLLECTIONS.catalogImportState),
  shardCount: 64,
  itemSchema: importStateSchema,
};

export interface PublishProgress {
  writtenCount: number;
  totalCount: number;
}

export interface PublishSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

function hashWine(wine: ImportedWine): string {
  return hashText(
    JSON.stringify([
      unratedWineSchema.parse(wine),
      importStateSchema.shape.record.parse(wine.record),
    ]),
  );
}

/** Merges each wine with what earlier imports gave. A wine without a `record` stays as it is. */
function mergeWithPublished(wines: ImportedWine[], states: ImportState[]): ImportedWine[] {
  const registry = new WineRegistry(states.flatMap(state => state.record ?? []));
  const winesById = new Map<string, ImportedWine>();
  for (const wine of wines) {
    const record = wine.record && registry.addRecord({ ...wine.record, barcodes: wine.barcodes });
    const mergedWine =
      record && !isDeepStrictEqual(record, wine.record)
        ? { ...completeWine(record), record }
        : wine;
    winesById.set(mergedWine.id, mergedWine);
  }
  return [...winesById.values()];
}

/** Describes the wineries of `changedWines` from all of their wines, published ones included. */
async function buildAffectedWineries(changedWines: Wine[]): Promise<Winery[]> {
  const wineryIds = new Set(changedWines.map(wine => wine.wineryId));
  const wines = unionBy(changedWines, await readAllItems(WINE_SHARDS), wine => wine.id);
  return buildWineries(wines.filter(wine => wineryIds.has(wine.wineryId)));
}

async function writeDocuments(wines: Wine[], onProgress?: (progress: PublishProgress) => void) {
  const wineries = await buildAffectedWineries(wines);
  const documents = [
    ...wineries.map(winery => ({ path: `${COLLECTIONS.wineries}/${winery.id}`, data: winery })),
    ...wines.map(wine => ({
      path: `${COLLECTIONS.wines}/${wine.id}`,
      data: { ...unratedWineSchema.parse(wine), ...RATING_INITIALIZERS },
    })),
  ];
  let writtenCount = 0;
  for (const concurrentBatches of chunk(chunk(documents, BATCH_SIZE), CONCURRENT_BATCH_COUNT)) {
    const commits = concurrentBatches.map(async batchDocuments => {
      const batch = firestore.batch();
      batchDocuments.forEach(({ path, data }) =>
        batch.set(firestore.doc(path), data, { merge: true }),
      );
      await batch.commit();
      writtenCount += batchDocuments.length;
      onProgress?.({ writtenCount, totalCount: documents.length });
    });
    await Promise.all(commits);
  }
}

/**
 * Adds and updates wines and their wineries. It deletes nothing and never changes a rating.
 * The import state is written last, so that a rerun completes an interrupted run.
 */
export async function publishCatalog(
  catalog: { wines: ImportedWine[] },
  onProgress?: (progress: PublishProgress) => void,
): Promise<PublishSummary> {
  const states = await readAllItems(IMPORT_STATE_SHARDS);
  const publishedHashes = new Map(states.map(state => [state.id, state.contentHash]));
  const wines = mergeWithPublished(catalog.wines, states);
  const changedWines = wines
    .map(wine => ({ ...wine, contentHash: hashWine(wine) }))
    .filter(wine => wine.contentHash !== publishedHashes.get(wine.id));

  const addedCount = changedWines.filter(wine => !publishedHashes.has(wine.id)).length;
  if (states.length + addedCount > MAX_WINE_COUNT) {
    const message = `The catalog holds at most ${formatCount(MAX_WINE_COUNT, 'wine')}. Nothing was changed.`;
    throw new AppError('resource-exhausted', message);
  }

  if (changedWines.length > 0) {
    await writeDocuments(changedWines, onProgress);
    await upsertItems(WINE_SHARDS, changedWines);
    await upsertItems(IMPORT_STATE_SHARDS, changedWines);
  }
  return {
    addedCount,
    updatedCount: changedWines.length - addedCount,
    unchangedCount: wines.length - changedWines.length,
  };
}
