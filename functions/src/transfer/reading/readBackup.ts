import { preferencesSchema } from '@corklight/core/advice/budget';
import {
  bottleFieldsSchema,
  collectionFieldsSchema,
  DEFAULT_COLLECTION_NAME,
  tastingFieldsSchema,
} from '@corklight/core/cellar/records';
import { winePhotoFileSchema } from '@corklight/core/cellar/winePhotos';
import { palateProfileSchema } from '@corklight/core/palate';
import { idSchema } from '@corklight/core/primitives';
import { privateWineFieldsSchema, type PrivateWineFields } from '@corklight/core/privateWine';
import type { Backup, BackupDocument } from '@corklight/core/transfer/backup';
import { MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import { isPrivateWineId, PRIVATE_WINE_ID_PREFIX } from '@corklight/core/wine';
import { z } from 'zod';
import { assertRowCount } from '../../../../server_core/tables/readTable';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { deriveId } from '../../platform/deriveId';
import type { FileRow, ImportFile, RowContent } from './importFile';
import type { FileWine, WineDescription } from './rows/readWine';

/** A time in the future would keep a tasting at the end of the palate drift. */
const timeSchema = z.iso.datetime().transform(text => Math.min(Date.parse(text), Date.now()));
const recordShape = { id: idSchema, createdAt: timeSchema, updatedAt: timeSchema };

const collectionSchema = collectionFieldsSchema.extend({ id: idSchema });
const wineSchema = privateWineFieldsSchema.extend({
  id: idSchema,
  grapes: privateWineFieldsSchema.shape.grapes.pipe(privateWineFieldsSchema.shape.region.array()),
});
const privateWineSchema = wineSchema.extend({ id: idSchema.startsWith(PRIVATE_WINE_ID_PREFIX) });
const bottleSchema = bottleFieldsSchema.extend(recordShape);
const tastingSchema = tastingFieldsSchema.extend(recordShape);
const favoriteSchema = z.object({ wineId: idSchema, createdAt: timeSchema });
const photoSchema = winePhotoFileSchema.omit({ userId: true }).partial({ base64: true });
const quizResultSchema = palateProfileSchema
  .pick({ wineType: true, quizTaste: true })
  .extend({ quizTakenAt: timeSchema });

function toFileWine(
  id: string,
  wine: WineDescription,
  privateFields?: PrivateWineFields,
): FileWine {
  const { name, wineryName, type, country, region, grapes } = wine;
  const facts = { name, wineryName, type, country, region, grapes };
  return { ...facts, shortName: name, abv: null, exportedId: id, privateFields };
}

function createNamedWine(id: string, name: string): FileWine {
  return toFileWine(id, { name, wineryName: '', type: null, country: '', region: '', grapes: [] });
}

function createSkippedRow(name: string, skipReason: string): RowContent {
  return { wine: createNamedWine('', name), skipReason };
}

/** Validates each document of `backup`. An invalid one becomes a skipped row. */
export function readBackup(backup: Backup, catalog: Pick<CatalogIndex, 'getWine'>): ImportFile {
  const documents = backup.collections;
  const skippedRows: RowContent[] = [];

  function parseDocuments<Output>(
    list: BackupDocument[],
    schema: z.ZodType<Output>,
    label: string,
  ) {
    assertRowCount(list.length, MAX_IMPORT_ROWS);
    return list.flatMap(document => {
      const result = schema.safeParse(document);
      if (!result.success) {
        skippedRows.push(createSkippedRow(label, 'Damaged in the backup'));
      }
      return result.success ? [result.data] : [];
    });
  }

  function parseWines(list: BackupDocument[], schema: typeof wineSchema, label: string) {
    const wines = parseDocuments(list, schema, label);
    return new Map(wines.map(({ id, ...fields }) => [id, toFileWine(id, fields, fields)]));
  }

  const privateWines = parseWines(documents.privateWines, privateWineSchema, 'A wine of your own');
  const missingCatalogWines = parseWines(
    documents.wines.filter(({ id }) => typeof id === 'string' && !catalog.getWine(id)),
    wineSchema,
    'A wine',
  );

  function findWine(wineId: string): FileWine | undefined {
    if (isPrivateWineId(wineId)) {
      return privateWines.get(wineId);
    }
    const catalogWine = catalog.getWine(wineId);
    // A backup without `wines` has only the id. The member can relink the restored records.
    return catalogWine
      ? toFileWine(wineId, catalogWine)
      : (missingCatalogWines.get(wineId) ?? createNamedWine(wineId, `Unknown wine ${wineId}`));
  }

  function parseWineDocuments<Output extends { wineId: string }>(
    list: BackupDocument[],
    schema: z.ZodType<Output>,
    label: string,
  ) {
    return parseDocuments(list, schema, label).flatMap(({ wineId, ...fields }) => {
      const wine = findWine(wineId);
      if (!wine) {
        skippedRows.push(createSkippedRow(label, 'Its wine isn’t in the backup'));
      }
      return wine ? [{ ...fields, wine }] : [];
    });
  }

  const collections = parseDocuments(documents.cellarCollections, collectionSchema, 'A collection');
  const collectionNames = new Map(collections.map(({ id, name }) => [id, name]));
  const bottleRows = parseWineDocuments(documents.cellarBottles, bottleSchema, 'A bottle').map(
    ({ id, createdAt, updatedAt, wine, collectionId, ...fields }) => {
      const collectionName = collectionNames.get(collectionId) ?? DEFAULT_COLLECTION_NAME;
      const origin = { id, version: updatedAt };
      return { wine, origin, createdAt, bottle: { ...fields, collectionName }, skipReason: null };
    },
  );
  const tastingRows = parseWineDocuments(documents.tastings, tastingSchema, 'A tasting').map(
    ({ id, createdAt, updatedAt, wine, ...tasting }) => {
      const origin = { id, version: updatedAt };
      return { wine, origin, createdAt, tasting, skipReason: null };
    },
  );
  const ownerId = documents.users.at(0)?.id ?? '';
  const [quizResult] = parseDocuments(documents.palateProfiles, quizResultSchema, 'Your palate');
  const [preferences] = parseDocuments(documents.preferences, preferencesSchema, 'Your budget');
  const content = {
    id: deriveId(ownerId, backup.exportedAt),
    ownerId,
    privateWines: [...privateWines.values()],
    favorites: parseWineDocuments(documents.favorites, favoriteSchema, 'A favorite'),
    photos: parseWineDocuments(documents.winePhotoFiles, photoSchema, 'A photo'),
    quizResult: quizResult ?? null,
    budgetUsd: preferences?.budgetUsd ?? null,
    tier: documents.users.at(0)?.tier ?? null,
  };
  const rows = [...bottleRows, ...tastingRows, ...skippedRows].map((row, index): FileRow => ({
    ...row,
    rowNumber: index + 1,
    sheetName: '',
    warnings: [],
    ambiguousDate: null,
  }));
  return {
    source: 'backup',
    choices: {},
    sheets: [],
    columns: [],
    rows,
    collections,
    backup: content,
  };
}
