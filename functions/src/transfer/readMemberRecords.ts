import { preferencesSchema } from '@corklight/core/advice/budget';
import {
  bottleFieldsSchema,
  collectionFieldsSchema,
  tastingFieldsSchema,
} from '@corklight/core/cellar/records';
import { syncedRecordSchema } from '@corklight/core/cellar/syncedRecord';
import { winePhotoSchema } from '@corklight/core/cellar/winePhotos';
import { COLLECTIONS } from '@corklight/core/collections';
import { privateWineFieldsSchema } from '@corklight/core/privateWine';
import { tierSchema } from '@corklight/core/tiers';
import type { z } from 'zod';
import { firestore } from '../platform/database';
import { getUserReference, readPalateProfile } from '../platform/users';
import { iterateLoggedBatches } from './importStore';
import { queryMemberDocuments, streamDocuments } from './memberDocuments';
import type { MemberProfile, MemberRecords, StoredRecord } from './planning/memberRecords';
import type { AnyFields, ImportTableName } from './planning/recordChange';

type SyncedTableName = Exclude<ImportTableName, 'favorites'>;
type ImportState = Pick<StoredRecord<AnyFields>, 'importedFields' | 'fileWineKey' | 'origin'> & {
  importId: string;
  loggedAt: number;
};

const metadataSchema = syncedRecordSchema.pick({
  isDeleted: true,
  isEdited: true,
  updatedAt: true,
});

/** What the latest import stated about each record, by record id. */
async function readImportStates(userId: string): Promise<Map<string, ImportState>> {
  const states = new Map<string, ImportState>();
  for await (const { changes, importId, createdAt: loggedAt } of iterateLoggedBatches(userId)) {
    for (const { id, importedFields, fileWineKey, origin } of changes) {
      if (loggedAt >= (states.get(id)?.loggedAt ?? 0)) {
        states.set(id, { importedFields, fileWineKey, origin, importId, loggedAt });
      }
    }
  }
  return states;
}

/** Live records, those that the member removed, and past wines. An undo's tombstones match none. */
function listRecordQueries(table: SyncedTableName, userId: string) {
  const records = queryMemberDocuments(table, userId);
  const queries = [
    records.where('isDeleted', '==', false),
    records.where('isDeleted', '==', true).where('isEdited', '==', true),
  ];
  const importedPastWines = queryMemberDocuments(COLLECTIONS.cellarBottles, userId)
    .where('isEdited', '==', false)
    .where('quantity', '==', 0);
  return table === COLLECTIONS.cellarBottles ? [...queries, importedPastWines] : queries;
}

async function readRecords<Fields>(
  table: SyncedTableName,
  userId: string,
  fieldsSchema: z.ZodType<Fields>,
  importStates?: Map<string, ImportState>,
): Promise<StoredRecord<Fields>[]> {
  // A record that is deleted between two queries is in both.
  const recordsById = new Map<string, StoredRecord<Fields>>();
  for (const query of listRecordQueries(table, userId)) {
    for await (const document of streamDocuments(query)) {
      const data = document.data();
      const { isDeleted, isEdited, updatedAt } = metadataSchema.parse(data);
      const state = importStates?.get(document.id);
      recordsById.set(document.id, {
        id: document.id,
        isDeleted,
        isEdited,
        updatedAt,
        fields: fieldsSchema.parse(data),
        importedFields: (state?.importedFields ?? null) as Partial<Fields> | null,
        fileWineKey: state?.fileWineKey,
        origin: state?.origin,
        importId: state?.importId,
      });
    }
  }
  return [...recordsById.values()];
}

export async function readMemberRecords(userId: string): Promise<MemberRecords> {
  const states = await readImportStates(userId);
  const [cellarCollections, privateWines, cellarBottles, tastings] = await Promise.all([
    readRecords(COLLECTIONS.cellarCollections, userId, collectionFieldsSchema, states),
    readRecords(COLLECTIONS.privateWines, userId, privateWineFieldsSchema, states),
    readRecords(COLLECTIONS.cellarBottles, userId, bottleFieldsSchema, states),
    readRecords(COLLECTIONS.tastings, userId, tastingFieldsSchema, states),
  ]);
  return { cellarCollections, privateWines, cellarBottles, tastings };
}

export function getPreferencesReference(userId: string) {
  return firestore.collection(COLLECTIONS.preferences).doc(userId);
}

export async function readMemberProfile(userId: string): Promise<MemberProfile> {
  const [favorites, winePhotos, palate, preferences, user] = await Promise.all([
    queryMemberDocuments(COLLECTIONS.favorites, userId).select('wineId').get(),
    readRecords(COLLECTIONS.winePhotos, userId, winePhotoSchema.pick({ wineId: true })),
    readPalateProfile(userId),
    getPreferencesReference(userId).get(),
    getUserReference(userId).get(),
  ]);
  return {
    favoriteWineIds: favorites.docs.map(favorite => favorite.get('wineId')),
    winePhotos,
    palate,
    budgetUsd: preferencesSchema.optional().parse(preferences.data())?.budgetUsd ?? null,
    tier: tierSchema.parse(user.get('tier')),
  };
}
