import { cellarCollectionSchema, tastingSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { RUNTIMES } from '../platform/runtime';
import { emptyCollection } from './emptyCollection';
import { reconcileTasting } from './reconcileTasting';
import { recountJourney } from './recountJourney';

// Both handlers are idempotent, so a failed event can be delivered again.
const TRIGGER_OPTIONS = { ...RUNTIMES.standard, retry: true };

/** `document` is undefined when account deletion has removed the tasting. */
export async function handleTastingWrite(
  document: unknown,
  previousWineId?: string,
): Promise<void> {
  const tasting = tastingSchema.safeParse(document).data;
  // An import calls recountJourney once, instead of one transaction for each of its tastings.
  if (!tasting || (tasting.importId !== null && !tasting.isEdited)) {
    return;
  }
  if (previousWineId !== undefined && previousWineId !== tasting.wineId) {
    await recountJourney(tasting.userId);
  }
  await reconcileTasting(tasting.userId, tasting.id);
}

export async function handleCollectionUpdate(document: unknown): Promise<void> {
  const collection = cellarCollectionSchema.safeParse(document).data;
  if (collection?.isDeleted && !collection.isDefault) {
    await emptyCollection(collection.userId, collection.id);
  }
}

export function createJournalFunctions() {
  return {
    onTastingWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: `${COLLECTIONS.tastings}/{id}` },
      event => handleTastingWrite(event.data?.after.data(), event.data?.before.get('wineId')),
    ),
    onCollectionUpdated: onDocumentUpdated(
      { ...TRIGGER_OPTIONS, document: `${COLLECTIONS.cellarCollections}/{id}` },
      event => handleCollectionUpdate(event.data?.after.data()),
    ),
  };
}
