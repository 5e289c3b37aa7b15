import {
  findSamePrivateWine,
  mergePrivateWineFields,
} from '@corklight/core/cellar/privateWineIdentity';
import type { WineRecords } from '@corklight/core/cellar/wineLookup';
import {
  privateWineFieldsSchema,
  summarizePrivateWine,
  type PrivateWine,
  type PrivateWineFields,
} from '@corklight/core/privateWine';
import type { WineSummary } from '@corklight/core/wine';
import isEqual from 'lodash/isEqual';
import { removeDraft } from '../drafts';
import { removeWineScans } from '../scans/recentScans';
import { getReplica } from './cellarStore';
import { deleteBottles, deleteRecord, saveRecord } from './edits';
import { removeWinePhoto } from './winePhotos';

let lastSave: Promise<unknown> = Promise.resolve();

async function findOrCreateWine(userId: string, newFields: PrivateWineFields) {
  const { tables } = await getReplica(userId).readContents();
  const original = findSamePrivateWine(tables.privateWines, newFields);
  const savedFields = original && privateWineFieldsSchema.parse(original);
  const fields = savedFields ? mergePrivateWineFields(savedFields, newFields) : newFields;
  const id =
    original && isEqual(fields, savedFields)
      ? original.id
      : await saveRecord('privateWines', { userId, original, fields });
  return summarizePrivateWine({ ...fields, id });
}

/** Saves a described wine as a private wine, or resolves to the member's existing one. */
export function savePrivateWine(userId: string, fields: PrivateWineFields): Promise<WineSummary> {
  // Saves run in order, so that two calls for one wine cannot both create it.
  const result = lastSave.then(() => findOrCreateWine(userId, fields));
  lastSave = Promise.allSettled([result]);
  return result;
}

/** Deletes `wine` with the records that the member saw, and with its photo, draft and favorite. */
export async function deletePrivateWine(
  wine: PrivateWine,
  { bottles, tastings }: WineRecords,
): Promise<void> {
  const summary = summarizePrivateWine(wine);
  for (const bottle of bottles) {
    await deleteBottles(bottle, summary);
  }
  for (const tasting of tastings) {
    await deleteRecord('tastings', tasting, summary);
  }
  await removeWinePhoto(wine.userId, summary);
  await deleteRecord('privateWines', wine, summary);
  removeDraft(wine.userId, { kind: 'tasting', wineId: wine.id });
  removeWineScans(wine.userId, wine.id);
}
