import type { BottleFields, CollectionFields, TastingFields } from '@corklight/core/cellar/records';
import type { PalateProfile } from '@corklight/core/palate';
import type { PrivateWineFields } from '@corklight/core/privateWine';
import type { Tier } from '@corklight/core/tiers';
import type { RecordOrigin } from '../recordOrigin';

export interface StoredRecord<Fields> {
  id: string;
  fields: Fields;
  isDeleted: boolean;
  isEdited: boolean;
  updatedAt: number;
  /** What the latest imported file stated about the record. Null for a record of the member's own. */
  importedFields: Partial<Fields> | null;
  /** `getFileWineKey` and the origin of the row that stated `importedFields`. */
  fileWineKey?: string;
  origin?: RecordOrigin;
  /** The import that stated `importedFields`. */
  importId?: string;
}

/** The records of a member, without the tombstones that imports and undos leave. */
export interface MemberRecords {
  cellarCollections: StoredRecord<CollectionFields>[];
  privateWines: StoredRecord<PrivateWineFields>[];
  cellarBottles: StoredRecord<BottleFields>[];
  tastings: StoredRecord<TastingFields>[];
}

export const NO_RECORDS: MemberRecords = {
  cellarCollections: [],
  privateWines: [],
  cellarBottles: [],
  tastings: [],
};

/** What a backup is compared with, besides MemberRecords. */
export interface MemberProfile {
  favoriteWineIds: string[];
  winePhotos: StoredRecord<{ wineId: string }>[];
  palate: PalateProfile | null;
  budgetUsd: number | null;
  tier: Tier;
}

export const EMPTY_PROFILE: MemberProfile = {
  favoriteWineIds: [],
  winePhotos: [],
  palate: null,
  budgetUsd: null,
  tier: 'beginner',
};
