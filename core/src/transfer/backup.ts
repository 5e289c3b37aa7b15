import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { z } from 'zod';
import { AppError } from '../errors';
import { tierSchema } from '../tiers';
import { assertFormatVersion } from './exports';

export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;
/** A UTF-16 unit takes at most three bytes of UTF-8, so a part stays under MAX_IMPORT_BYTES. */
const MAX_PART_LENGTH = 3_000_000;

const documentsSchema = z.array(z.record(z.string(), z.unknown())).default([]);
export type BackupDocument = z.infer<typeof documentsSchema>[number];

/** The collections that a restore reads. Parsing drops all others, such as tokens and reviews. */
const backupSchema = z.object({
  format: z.literal('corklight'),
  version: z.number(),
  exportedAt: z.string(),
  collections: z.object({
    /** The id identifies the backup. Of a user document, only the tier is restored. */
    users: z
      .array(z.object({ id: z.string(), tier: tierSchema.optional().catch(undefined) }))
      .default([]),
    palateProfiles: documentsSchema,
    preferences: documentsSchema,
    cellarCollections: documentsSchema,
    privateWines: documentsSchema,
    /** The catalog wines that the records use, for a restore into a catalog that lacks them. */
    wines: documentsSchema,
    cellarBottles: documentsSchema,
    tastings: documentsSchema,
    favorites: documentsSchema,
    winePhotoFiles: documentsSchema,
  }),
});
export type Backup = z.infer<typeof backupSchema>;

const SPLIT_COLLECTIONS = [
  'cellarBottles',
  'tastings',
  'favorites',
  'privateWines',
  'winePhotoFiles',
] as const;
type Part = Record<(typeof SPLIT_COLLECTIONS)[number] | 'wines', Set<BackupDocument>>;

export function isBackupText(text: string): boolean {
  return /^\s*\{/.test(text) && /"format"\s*:\s*"corklight"/.test(text);
}

/** Parses the file of "Export everything". Its documents are not validated yet. */
export function parseBackup(text: string): Backup {
  let backup: Backup;
  try {
    backup = backupSchema.parse(JSON.parse(text.trimStart()));
  } catch {
    throw new AppError('invalid-argument', 'This backup is damaged or cut short.');
  }
  assertFormatVersion(backup.version);
  return backup;
}

function createPart(): Part {
  return {
    cellarBottles: new Set(),
    tastings: new Set(),
    favorites: new Set(),
    privateWines: new Set(),
    winePhotoFiles: new Set(),
    wines: new Set(),
  };
}

function serializePart(backup: Backup, part: Part): string {
  const collections = {
    ...pick(backup.collections, 'users', 'palateProfiles', 'preferences', 'cellarCollections'),
    ...mapValues(part, documents => [...documents]),
  };
  return JSON.stringify({ ...backup, collections });
}

/** Splits `backup` into backups that each fit one request, and hold the wines they use. */
export function splitBackup(backup: Backup, maxPartLength = MAX_PART_LENGTH): string[] {
  const privateWinesById = new Map(backup.collections.privateWines.map(wine => [wine.id, wine]));
  const catalogWinesById = new Map(backup.collections.wines.map(wine => [wine.id, wine]));
  const parts = [createPart()];
  let partLength = 0;

  function addDocument(name: keyof Part, document: BackupDocument | undefined): void {
    const documents = parts[parts.length - 1][name];
    if (document && !documents.has(document)) {
      documents.add(document);
      partLength += JSON.stringify(document).length;
    }
  }

  for (const name of SPLIT_COLLECTIONS) {
    for (const document of backup.collections[name]) {
      if (partLength > maxPartLength) {
        parts.push(createPart());
        partLength = 0;
      }
      addDocument(name, document);
      addDocument('privateWines', privateWinesById.get(document.wineId));
      addDocument('wines', catalogWinesById.get(document.wineId));
    }
  }
  return parts.map(part => serializePart(backup, part));
}

/** A preview counts the photos, and does not need their images. */
export function omitImages(backup: Backup): Backup {
  const winePhotoFiles = backup.collections.winePhotoFiles.map(photo => omit(photo, 'base64'));
  return { ...backup, collections: { ...backup.collections, winePhotoFiles } };
}
