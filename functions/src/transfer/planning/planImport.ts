import type { ImportAnswers, ImportPreview } from '@corklight/core/transfer/imports';
import type { ImportFile } from '../reading/importFile';
import { buildPreview } from './buildPreview';
import { createCollectionResolver } from './collectionResolver';
import { EMPTY_PROFILE, type MemberProfile, type MemberRecords } from './memberRecords';
import { EMPTY_PROFILE_PLAN, planProfile, type RestoredSettings } from './planProfile';
import { planBottles, planTastings, type PlanContext } from './planRecords';
import type { ChangesByTable } from './recordChange';
import { createWineResolver, type ImportCatalog } from './wineResolver';

export interface PlanOptions {
  userId: string;
  today: string;
  records: MemberRecords;
  catalog: ImportCatalog;
  /** Needed only for a backup. */
  profile?: MemberProfile;
  answers?: ImportAnswers;
  /** The member's earlier imports of a file with the same content. */
  sameFileImportIds?: string[];
}

export interface ImportPlan {
  preview: ImportPreview;
  changes: ChangesByTable;
  settings: RestoredSettings;
}

function createVersionReader(records: MemberRecords): PlanContext['getVersion'] {
  const updateTimes = new Map<unknown, number>(
    [...records.cellarCollections, ...records.privateWines].map(({ id, updatedAt }) => [
      id,
      updatedAt,
    ]),
  );
  return ({ updatedAt, fields }) => {
    const relatedTimes = [fields.wineId, fields.collectionId].map(id => updateTimes.get(id) ?? 0);
    return Math.floor(Math.max(updatedAt, ...relatedTimes));
  };
}

/**
 * Returns the writes that bring `records` up to date with `file`. The plan of a partly written
 * import holds only the remaining writes, and that of a repeated import holds none.
 */
export function planImport(file: ImportFile, options: PlanOptions): ImportPlan {
  const { userId, today, records, catalog, profile = EMPTY_PROFILE, answers = {} } = options;
  const { backup } = file;
  const fileWines = file.rows
    .filter(row => row.bottle ?? row.tasting ?? row.depletedBottle)
    .map(row => row.wine);
  const wines = createWineResolver({
    userId,
    records,
    catalog,
    fileWines,
    wineChoices: answers.wineChoices,
  });
  const collections = createCollectionResolver(userId, records.cellarCollections);
  const relocatedBottles = answers.relocatedBottles ?? 'moved';
  const deletedEntries = answers.deletedEntries ?? (backup ? 'restore' : 'skip');
  const isCorklightExport = file.source === 'corklight' || file.source === 'backup';
  // The records of an unselected sheet are not earlier readings of the selected ones.
  const isWholeFile = file.sheets.every(sheet => sheet.isSelected);
  const { getWine, resolveWine } = wines;
  const context: PlanContext = {
    userId,
    today,
    records,
    rows: file.rows,
    isCorklightExport,
    sameFileImportIds: new Set(isWholeFile ? options.sameFileImportIds : []),
    shouldRelocate: relocatedBottles === 'moved',
    renamedWines: answers.renamedWines,
    shouldRestoreDeleted: deletedEntries === 'restore',
    getVersion: createVersionReader(records),
    getWine,
    resolveWine,
    resolveCollectionId: collections.resolveCollectionId,
  };
  const listedCollectionIds = collections.registerCollections(
    file.collections,
    context.shouldRestoreDeleted,
  );
  const listedWineIds = backup?.privateWines.map(wine => resolveWine(wine).id) ?? [];
  const bottles = planBottles(context);
  // One question covers bottles and tastings, so both get the same default.
  const tastings = planTastings({
    ...context,
    renamedWines: answers.renamedWines ?? bottles.renamedWines,
  });
  const { favorites, winePhotos, settings, palateSource } = backup
    ? planProfile(backup, profile, context, answers)
    : EMPTY_PROFILE_PLAN;

  const neededIds = new Set([
    ...listedCollectionIds,
    ...listedWineIds,
    ...bottles.changes.flatMap(({ fields }) => [fields.wineId, fields.collectionId]),
    ...[...tastings.changes, ...favorites, ...winePhotos].map(({ fields }) => fields.wineId),
  ]);
  const changes = {
    cellarCollections: collections.creations.filter(({ id }) => neededIds.has(id)),
    privateWines: wines.creations.filter(({ id }) => neededIds.has(id)),
    cellarBottles: bottles.changes,
    tastings: tastings.changes,
    winePhotos,
    favorites,
  };
  const choices = {
    ...file.choices,
    relocatedBottles: bottles.relocation ? relocatedBottles : null,
    renamedWines: bottles.renamedWines ?? tastings.renamedWines,
    deletedEntries:
      bottles.hasRestorableRecords || tastings.hasRestorableRecords ? deletedEntries : null,
    palateSource,
  };
  const preview = buildPreview({ file, bottles, tastings, changes, settings, choices, getWine });
  return { preview, changes, settings };
}
