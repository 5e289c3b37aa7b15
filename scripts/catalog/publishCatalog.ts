import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import { formatCount } from '@corklight/core/text';
import { wineSchema, type Wine } from '@corklight/core/wine';
import { FieldValue } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import cloneDeepWith from 'lodash/cloneDeepWith';
import {
  addDescriptions,
  estimateMissingFacts,
  identifiedRecordSchema,
  type IdentifiedRecord,
  type UndescribedWine,
} from '../../catalog/merging/wineRecord';
import { WineRegistry } from '../../catalog/merging/wineRegistry';
import { RATING_FIELDS } from '../../functions/src/catalog/catalogEntry';
import { updatePublishedCatalog } from '../../functions/src/catalog/storage/catalogStore';
import { firestore } from '../../functions/src/platform/database';
import { hashText } from '../../server_core/hashText';
import {
  listPublishedRecords,
  readImportStates,
  writeImportStates,
  type ImportState,
} from './importState';
import {
  listReplacements,
  retireEntries,
  upsertEntries,
  writeWineries,
  type Replacement,
} from './publishEntries';
import { writeInBatches } from './writeInBatches';

/** A wine from catalog files, or a complete one, which is published as it is. */
type ImportedWine = UndescribedWine | (Wine & { record?: undefined });

interface ImportedCatalog {
  wines?: ImportedWine[];
  /** Wines without estimates. They get them after merging, so that a rerun estimates each only once. */
  records?: IdentifiedRecord[];
}

/** Keeps every import state shard below Firestore's document size limit of 1 MiB. */
const MAX_WINE_COUNT = 350_000;
/** Notes and pairings exist in memory for only this many wines at a time. */
const WINES_PER_STEP = 1000;

/** Adding 0 creates a missing rating field and leaves a stored one as it is. */
const RATING_INITIALIZERS = cloneDeepWith(EMPTY_RATINGS, value =>
  typeof value === 'number' ? FieldValue.increment(0) : undefined,
);
const unratedWineSchema = wineSchema.omit(RATING_FIELDS);

export interface PublishProgress {
  checkedCount: number;
  totalCount: number;
}

export interface PublishSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  retiredDuplicates: Replacement[];
}

/** Merges each wine with what earlier imports gave, and adds the wines whose winery that renames. */
function mergeWithPublished(catalog: ImportedCatalog, states: ImportState[]) {
  const { wines = [] } = catalog;
  const records = wines
    .flatMap(({ record, barcodes }) =>
      record && record.barcodes !== barcodes ? { ...record, barcodes } : (record ?? []),
    )
    .concat(catalog.records ?? []);
  const publishedRecords = new Set(records.length > 0 ? listPublishedRecords(states) : []);
  let mergedRecords = records;
  let successorIds = new Map<string, string>();
  if (publishedRecords.size > 0) {
    const registry = new WineRegistry([...publishedRecords]);
    const importedIds = new Set(registry.addRecords(records));
    successorIds = registry.successorIds;
    mergedRecords = registry
      .listRecords()
      .filter(record => importedIds.has(record.id) || !publishedRecords.has(record));
  }
  const winesByRecord = new Map(wines.map(wine => [wine.record, wine]));
  const mergedWines = mergedRecords
    .map(record => winesByRecord.get(record) ?? estimateMissingFacts(record))
    .concat(wines.filter(wine => !wine.record));
  return { wines: mergedWines, successorIds };
}

/** Writes the documents whose content differs from `publishedHashes`, and returns their new states. */
async function writeChangedWines(wines: ImportedWine[], publishedHashes: Map<string, string>) {
  const changes = wines
    .map(wine => {
      const document = unratedWineSchema.parse(wine.record ? addDescriptions(wine) : wine);
      const record = identifiedRecordSchema.optional().parse(wine.record);
      const contentHash = hashText(JSON.stringify([document, record]));
      return { document, state: { id: wine.id, contentHash, record: wine.record } };
    })
    .filter(({ state }) => state.contentHash !== publishedHashes.get(state.id));
  await writeInBatches(changes, (batch, { document }) =>
    batch.set(
      firestore.collection(COLLECTIONS.wines).doc(document.id),
      { ...document, ...RATING_INITIALIZERS },
      { merge: true },
    ),
  );
  return changes.map(change => change.state);
}

/** Returns the duplicates that it retired. One whose successor the operator withdrew stays listed. */
async function publishIndex(changedWines: ImportedWine[], successorIds: Map<string, string>) {
  const changedIds = new Map(changedWines.map(({ id }) => [id, id]));
  let duplicates: Replacement[] = [];
  await updatePublishedCatalog(async contents => {
    if (changedWines.length === 0) {
      return contents;
    }
    const updatedContents = upsertEntries(contents, changedWines);
    const { entries } = updatedContents;
    duplicates = listReplacements(entries, entries, successorIds);
    const newContents = retireEntries(
      updatedContents,
      duplicates.map(({ entry }) => entry),
    );
    const updates = listReplacements(contents.entries, newContents.entries, changedIds);
    await writeWineries(newContents, changedWines, [...updates, ...duplicates]);
    return newContents;
  });
  return duplicates;
}

/**
 * Adds and updates wines and their wineries, retires duplicates and builds the indexes. It deletes
 * nothing and never changes a rating. The import state is written last, so that a rerun completes
 * an interrupted run.
 */
export async function publishCatalog(
  catalog: ImportedCatalog,
  onProgress?: (progress: PublishProgress) => void,
): Promise<PublishSummary> {
  const states = await readImportStates();
  const publishedHashes = new Map(states.map(state => [state.id, state.contentHash]));
  const { wines, successorIds } = mergeWithPublished(catalog, states);

  const addedCount = wines.filter(wine => !publishedHashes.has(wine.id)).length;
  if (publishedHashes.size + addedCount > MAX_WINE_COUNT) {
    const message = `The catalog holds at most ${formatCount(MAX_WINE_COUNT, 'wine')}. Nothing was changed.`;
    throw new AppError('resource-exhausted', message);
  }

  const newStates = new Map<string, ImportState>();
  let checkedCount = 0;
  for (const stepWines of chunk(wines, WINES_PER_STEP)) {
    for (const state of await writeChangedWines(stepWines, publishedHashes)) {
      newStates.set(state.id, state);
    }
    checkedCount += stepWines.length;
    if (newStates.size > 0) {
      onProgress?.({ checkedCount, totalCount: wines.length });
    }
  }
  const retiredDuplicates = await publishIndex(
    wines.filter(wine => newStates.has(wine.id)),
    successorIds,
  );
  await writeImportStates([...newStates.values()]);
  return {
    addedCount,
    updatedCount: newStates.size - addedCount,
    unchangedCount: wines.length - newStates.size,
    retiredDuplicates,
  };
}
