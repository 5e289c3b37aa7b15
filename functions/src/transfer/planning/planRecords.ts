import {
  getDefaultCollectionId,
  MAX_DRUNK_DATES,
  MAX_QUANTITY,
  type BottleFields,
  type TastingFields,
} from '@corklight/core/cellar/records';
import { pickTaste } from '@corklight/core/taste';
import { normalizeText } from '@corklight/core/text';
import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { deriveId } from '../../platform/deriveId';
import type { FileRow } from '../reading/importFile';
import type { MemberRecords, StoredRecord } from './memberRecords';
import { mergePairs, type MergeOptions, type MergeResult, type Revision } from './mergePairs';
import { pairByKey, pairDrafts, serializeFields, type Draft, type Pair } from './pairDrafts';
import { pairRereadRows, type RereadOptions } from './pairRereadRows';
import { buildCreation, type RecordChange } from './recordChange';
import { getStockKey, relocateBottles, type RelocationPlan } from './relocateBottles';
import { getFileWineKey, type WineResolver } from './wineResolver';

export interface PlanContext
  extends MergeOptions, RereadOptions, Pick<WineResolver, 'resolveWine'> {
  today: string;
  rows: FileRow[];
  records: MemberRecords;
  /** Whether bottles that differ from stored ones only in location have moved. */
  shouldRelocate: boolean;
  resolveCollectionId(name: string): string;
}

type RecordPlan<Fields> = MergeResult<Fields> & Pick<RereadOptions, 'renamedWines'>;
export type BottlePlan = RecordPlan<BottleFields> & {
  relocation: RelocationPlan['example'];
  /** The imported entries that no row lists, and that stay in the cellar. */
  unlistedRecords: StoredRecord<BottleFields>[];
};

function isStated(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : (value ?? '') !== '';
}

function omitEmptyValues<Fields extends object>(fields: Fields): Partial<Fields> {
  const statedFields: Partial<Fields> = {};
  for (const key in fields) {
    if (isStated(fields[key])) {
      statedFields[key] = fields[key];
    }
  }
  return statedFields;
}

function getBottleIdentity(fields: Partial<BottleFields>): string {
  return getStockKey(fields) + normalizeText(fields.location ?? '');
}

function getTastingIdentity({ wineId, vintage, tastedOn }: Partial<TastingFields>): string {
  return JSON.stringify([wineId, vintage, tastedOn]);
}

function getRatedIdentity(fields: Partial<TastingFields>): string {
  return getTastingIdentity(fields) + fields.rating;
}

function createDraftBuilder({ rows, resolveWine }: PlanContext) {
  const rowCountsByOriginId = countBy(rows, row => row.origin?.id);
  return <Fields>(row: FileRow, statedFields: Partial<Fields>, fields: Fields): Draft<Fields> => ({
    rows: [row],
    wine: resolveWine(row.wine),
    fileWineKey: getFileWineKey(row.wine),
    // A row that was copied in a spreadsheet repeats the id of another record.
    origin: row.origin && rowCountsByOriginId[row.origin.id] === 1 ? row.origin : undefined,
    statedFields,
    fields,
  });
}

/** Rows that differ only in quantity are summed up to MAX_QUANTITY, except in our own exports. */
function buildBottleDrafts(context: PlanContext): Draft<BottleFields>[] {
  const buildDraft = createDraftBuilder(context);
  const defaultCollectionId = getDefaultCollectionId(context.userId);
  const drafts: Draft<BottleFields>[] = [];
  const draftsByDetails = new Map<string, Draft<BottleFields>>();
  for (const row of context.rows) {
    if (!row.bottle) {
      continue;
    }
    const { collectionName, quantity, ...details } = row.bottle;
    const wineId = context.resolveWine(row.wine).id;
    const collectionId = collectionName ? context.resolveCollectionId(collectionName) : undefined;
    // The bottles of one file have their keys in one order.
    const detailsKey = JSON.stringify([wineId, collectionId, Object.values(details)]);
    const canSum = !context.isCorklightExport && quantity > 0;
    const equalDraft = canSum ? draftsByDetails.get(detailsKey) : undefined;
    if (equalDraft && equalDraft.fields.quantity + quantity <= MAX_QUANTITY) {
      equalDraft.rows.push(row);
      equalDraft.fields.quantity += quantity;
      equalDraft.statedFields.quantity = equalDraft.fields.quantity;
      continue;
    }
    const draft = buildDraft<BottleFields>(
      row,
      omitEmptyValues({ wineId, collectionId, quantity, ...details }),
      { wineId, collectionId: collectionId ?? defaultCollectionId, quantity, ...details },
    );
    drafts.push(draft);
    if (canSum) {
      draftsByDetails.set(detailsKey, draft);
    }
  }
  return drafts;
}

/** Each distinct note on a wine with no bottle left is saved once, and never updated. */
function planPastWines(drafts: Draft<BottleFields>[], { userId, records }: PlanContext) {
  const creationsById = new Map<string, RecordChange & { fields: BottleFields }>();
  for (const { fields, fileWineKey } of drafts) {
    const id = deriveId(userId, fileWineKey, String(fields.vintage), fields.note);
    const earlierDates = creationsById.get(id)?.fields.drunkOn ?? [];
    const drunkOn = [...earlierDates, ...fields.drunkOn].sort().slice(-MAX_DRUNK_DATES);
    const creation = buildCreation(id, fields, { wineId: fields.wineId });
    creationsById.set(id, { ...creation, fields: { ...fields, drunkOn }, fileWineKey });
  }
  records.cellarBottles.forEach(record => creationsById.delete(record.id));
  return [...creationsById.values()];
}

/** A file of consumed bottles alone is a log: it does not say how many bottles remain. */
function listDepletedIdentities({ rows, resolveWine }: PlanContext): string[] {
  const hasStock = rows.some(row => row.bottle?.quantity);
  return rows.flatMap(({ wine, depletedBottle }) =>
    depletedBottle && (hasStock || depletedBottle.depletion === 'counted')
      ? getBottleIdentity({ ...depletedBottle, wineId: resolveWine(wine).id })
      : [],
  );
}

/** The file replaces the imported stock of each identity that it lists, and leaves the others. */
function listReplacedRecords(pairs: Pair<BottleFields>[], context: PlanContext) {
  const pairedRecords = new Set(pairs.map(pair => pair.record));
  const listedIdentities = new Set([
    ...pairs.map(({ draft }) => getBottleIdentity(draft.fields)),
    ...listDepletedIdentities(context),
  ]);
  return context.records.cellarBottles.filter(
    record =>
      record.importedFields &&
      !record.isDeleted &&
      !pairedRecords.has(record) &&
      listedIdentities.has(getBottleIdentity(record.importedFields)),
  );
}

function buildRemoval(record: StoredRecord<BottleFields>): Revision<BottleFields> {
  const change: RecordChange = {
    id: record.id,
    kind: 'removed',
    fields: { isDeleted: true },
    undoFields: { isDeleted: false, isEdited: record.isEdited },
    importedFields: {},
    storedUpdatedAt: record.updatedAt,
  };
  return { record, change };
}

export function planBottles(context: PlanContext): BottlePlan {
  const { isCorklightExport, shouldRelocate, records } = context;
  const [drafts, pastDrafts] = partition(
    buildBottleDrafts(context),
    draft => draft.fields.quantity > 0 || draft.origin,
  );
  const exactPairing = pairDrafts(drafts, records.cellarBottles, {
    ...context,
    getIdentity: getBottleIdentity,
  });
  const relocation = relocateBottles(exactPairing);
  const pairing = shouldRelocate ? relocation : exactPairing;
  const { pairs, obsoleteRecords, renamedWines } = pairRereadRows(
    pairing.pairs,
    records.cellarBottles,
    context,
  );
  const ownIdentities = new Set(
    pairing.unpairedRecords
      .filter(record => !record.importedFields)
      .map(record => getBottleIdentity(record.fields)),
  );
  const result = mergePairs(pairs, records.cellarBottles, {
    ...context,
    isSplit: record => ownIdentities.has(getBottleIdentity(record.fields)),
  });
  // Our own export lists entries one by one, so it says nothing about the ones that it omits.
  const removedRecords = isCorklightExport
    ? []
    : [
        ...listReplacedRecords(pairs, context),
        ...obsoleteRecords.filter(record => !record.isEdited),
        ...(shouldRelocate ? relocation.vacatedRecords : []),
      ];
  const removals = [...new Set(removedRecords)].map(buildRemoval);
  const listedRecords = new Set([...pairs.map(pair => pair.record), ...removedRecords]);
  return {
    ...result,
    changes: [
      ...result.changes,
      ...removals.map(removal => removal.change),
      ...planPastWines(pastDrafts, context),
    ],
    revisions: [...result.revisions, ...removals],
    relocation: relocation.example,
    unlistedRecords: records.cellarBottles.filter(
      record => record.importId && !record.isDeleted && !listedRecords.has(record),
    ),
    renamedWines,
  };
}

/** The changes are in date order, which is the order of the palate drift. */
export function planTastings(context: PlanContext): RecordPlan<TastingFields> {
  const buildDraft = createDraftBuilder(context);
  const drafts: Draft<TastingFields>[] = [];
  const rowNumbersByContent = new Map<string, number>();
  const repeatedRows = [];
  for (const row of context.rows) {
    if (!row.tasting) {
      continue;
    }
    const wine = context.resolveWine(row.wine);
    const tasting = { wineId: wine.id, ...row.tasting };
    const contentKey = serializeFields(tasting);
    const equalRowNumber = rowNumbersByContent.get(contentKey);
    // A list with a row for each bottle repeats the wine's rating. Our own export repeats nothing.
    if (equalRowNumber && !context.isCorklightExport) {
      repeatedRows.push({ row, reason: `The same tasting as row ${equalRowNumber}` });
      continue;
    }
    rowNumbersByContent.set(contentKey, row.rowNumber);
    const tastedOn = tasting.tastedOn ?? context.today;
    const fields = Object.assign(pickTaste(wine), tasting, { tastedOn });
    drafts.push(buildDraft<TastingFields>(row, omitEmptyValues(tasting), fields));
  }
  const { tastings } = context.records;
  const exactPairing = pairDrafts(
    sortBy(drafts, draft => draft.fields.tastedOn),
    tastings,
    {
      ...context,
      getIdentity: getTastingIdentity,
    },
  );
  // An imported tasting without a date is the one that the file now dates.
  const { pairs } = pairByKey(
    exactPairing,
    ({ origin, statedFields }) =>
      origin ? undefined : getRatedIdentity({ ...statedFields, tastedOn: undefined }),
    record => getRatedIdentity(record.importedFields ?? {}),
  );
  const rereading = pairRereadRows(pairs, tastings, context);
  const result = mergePairs(rereading.pairs, tastings, context);
  return {
    ...result,
    rejectedRows: [...result.rejectedRows, ...repeatedRows],
    renamedWines: rereading.renamedWines,
  };
}
