import type { BottleFields, TastingFields } from '@corklight/core/cellar/records';
import type { PalateProfile } from '@corklight/core/palate';
import type { Taste } from '@corklight/core/taste';
import type { Tier } from '@corklight/core/tiers';
import type { AmbiguousDate, ImportPreview } from '@corklight/core/transfer/imports';
import type { Vintage } from '@corklight/core/vintage';
import type { RecordOrigin } from '../recordOrigin';
import type { Stock } from './rows/readStock';
import type { FileWine } from './rows/readWine';

export type BottleIdentity = Vintage & Pick<BottleFields, 'sizeMl' | 'location'>;

/** With a quantity of 0 it is a past wine: only its note and drunk dates remain. */
export type FileBottle = Omit<BottleFields, 'wineId' | 'collectionId'> & { collectionName: string };

export type FileTasting = Omit<TastingFields, 'wineId' | 'tastedOn' | keyof Taste> &
  Partial<Taste> & { tastedOn: string | undefined };

/** What one row contributes. A row can give a record and a `skipReason` for the rest of it. */
export interface RowContent {
  wine: FileWine;
  bottle?: FileBottle;
  tasting?: FileTasting;
  /** A bottle that the member no longer has. */
  depletedBottle?: BottleIdentity & Pick<Stock, 'depletion'>;
  skipReason: string | null;
}

export interface FileRow extends RowContent {
  rowNumber: number;
  sheetName: string;
  /** Absent in a backup. */
  cells?: string[];
  warnings: string[];
  ambiguousDate: AmbiguousDate | null;
  origin?: RecordOrigin;
  /** Only a backup states when its records were created. */
  createdAt?: number;
}

/** What a backup holds besides bottles, tastings and collections. */
export interface BackupContent {
  /** Equal for all parts of one backup. */
  id: string;
  ownerId: string;
  privateWines: FileWine[];
  favorites: { wine: FileWine; createdAt: number }[];
  /** A preview's photos have no `base64`. */
  photos: { wine: FileWine; fileId: string; base64?: string }[];
  quizResult: Pick<PalateProfile, 'wineType' | 'quizTaste' | 'quizTakenAt'> | null;
  budgetUsd: number | null;
  tier: Tier | null;
}

export interface ImportFile extends Pick<
  ImportPreview,
  'source' | 'choices' | 'sheets' | 'columns'
> {
  rows: FileRow[];
  /** The collections that exist even if no bottle is in them. */
  collections: { id: string | undefined; name: string }[];
  backup?: BackupContent;
}
