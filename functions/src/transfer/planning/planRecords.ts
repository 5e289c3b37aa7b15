import { STANDARD_SIZE_ML } from '@corklight/core/cellar/forms';
import {
  getDefaultCollectionId,
  MAX_QUANTITY,
  type BottleFields,
  type TastingFields,
} from '@corklight/core/cellar/records';
import { pickTaste } from '@corklight/core/taste';
import { normalizeText } from '@corklight/core/text';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import type { FileRow } from '../reading/readImportFile';
import type { FileWine } from '../reading/readWine';
import type { MemberRecords, RecordChange, StoredRecord } from './memberRecords';
import { mergeDrafts, serializeFields, type Draft, type MergeResult } from './mergeDrafts';
import type { ResolvedWine } from './wineResolver';

interface PlanContext {
  userId: string;
  today: string;
  rows: FileRow[];
  records: MemberRecords;
  resolveWine(wine: FileWine): ResolvedWine;
  resolveCollectionId(name: string): string;
}

function omitEmptyValues<Fields extends object>(fields: Fields): Partial<Fields> {
  return pickBy<Fields>(fields, value => value !== undefined && value !== null && value !== '');
}

function getBottleIdentity({ wineId, vintage, sizeMl, location = '' }: Partial<BottleFields>) {
  return JSON.stringify([wineId, vintage, sizeMl ?? STANDARD_SIZE_ML, normalizeText(location)]);
}

function getTastingIdentity({ wineId, vintage, tastedOn }: Partial<TastingFields>) {
  return JSON.stringify([wineId, vintage, tastedOn]);
}

/** Rows that differ only in quantity are summed into one draft, up to MAX_QUANTITY. */
function buildBottleDrafts({ userId, rows, resolveWine, resolveCollectionId }: PlanContext) {
  const drafts: Draft<BottleFields>[] = [];
  const draftsByDetails = new Map<string, Draft<BottleFields>>();
  for (const row of rows) {
    if (!row.bottle) {
      continue;
    }
    const { collectionName, quantity, ...bottle } = row.bottle;
    const wine = resolveWine(row.wine);
    const collectionId = collectionName ? resolveCollectionId(collectionName) : undefined;
    const details = { ...bottle, wineId: wine.id, collectionId };
    const detailsKey = serializeFields(details);
    const equalDraft = draftsByDetails.get(detailsKey);
    if (equalDraft && equalDraft.fields.quantity + quantity <= MAX_QUANTITY) {
      equalDraft.rows.push(row);
      equalDraft.fields.quantity += quantity;
      equalDraft.statedFields.quantity = equalDraft.fields.quantity;
      continue;
    }
    const draft = {
      rows: [row],
      wine,
      statedFields: omitEmptyValues({ ...details, quantity }),
      fields: {
        ...details,
        quantity,
        collectionId: collectionId ?? getDefaultCollectionId(userId),
      },
    };
    drafts.push(draft);
    draftsByDetails.set(detailsKey, draft);
  }
  return drafts;
}

/** A file of consumed bottles alone is a log: it does not say how many bottles remain. */
function listDepletedIdentities({ rows, resolveWine }: PlanContext): string[] {
  const hasStock = rows.some(row => row.bottle);
  return rows.flatMap(({ wine, depletedBottle }) =>
    depletedBottle && (hasStock || depletedBottle.depletion === 'counted')
      ? getBottleIdentity({ ...depletedBottle, wineId: resolveWine(wine).id })
      : [],
  );
}

function buildRemoval({ id, isEdited }: StoredRecord<BottleFields>): RecordChange {
  const undoFields = { isDeleted: false, isEdited };
  return { id, kind: 'removed', fields: { isDeleted: true }, undoFields, importedFields: {} };
}

/** The file replaces the imported stock of each identity that it lists, and leaves the others. */
export function planBottles(context: PlanContext): MergeResult<BottleFields> {
  const drafts = buildBottleDrafts(context);
  const result = mergeDrafts({
    userId: context.userId,
    drafts,
    records: context.records.cellarBottles,
    getIdentity: getBottleIdentity,
  });
  const listedIdentities = new Set([
    ...drafts.map(draft => getBottleIdentity(draft.fields)),
    ...listDepletedIdentities(context),
  ]);
  const removals = result.unpairedRecords
    .filter(record => listedIdentities.has(getBottleIdentity(record.importedFields ?? {})))
    .map(buildRemoval);
  return { ...result, changes: [...result.changes, ...removals] };
}

/** The changes are in date order, which is the order of the palate drift. */
export function planTastings(context: PlanContext): MergeResult<TastingFields> {
  const draftsByContent = new Map<string, Draft<TastingFields>>();
  const repeatedRows = [];
  for (const row of context.rows) {
    if (!row.tasting) {
      continue;
    }
    const wine = context.resolveWine(row.wine);
    const tasting = { ...row.tasting, wineId: wine.id };
    const contentKey = serializeFields(tasting);
    const equalDraft = draftsByContent.get(contentKey);
    if (equalDraft) {
      repeatedRows.push({ row, reason: `The same tasting as row ${equalDraft.rows[0].rowNumber}` });
      continue;
    }
    draftsByContent.set(contentKey, {
      rows: [row],
      wine,
      statedFields: omitEmptyValues(tasting),
      fields: {
        ...pickTaste(wine),
        flavors: [],
        dislikeReason: null,
        ...tasting,
        tastedOn: tasting.tastedOn ?? context.today,
      },
    });
  }
  const result = mergeDrafts({
    userId: context.userId,
    drafts: sortBy([...draftsByContent.values()], draft => draft.fields.tastedOn),
    records: context.records.tastings,
    getIdentity: getTastingIdentity,
  });
  return { ...result, rejectedRows: [...result.rejectedRows, ...repeatedRows] };
}
