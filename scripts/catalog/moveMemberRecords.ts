import { COLLECTIONS } from '@corklight/core/collections';
import { FieldValue, type DocumentReference, type Query } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import { recountJourney } from '../../functions/src/journal/recountJourney';
import { firestore } from '../../functions/src/platform/database';
import { advanceListVersion } from './advanceListVersion';
import { moveReviews } from './moveReviews';
import { writeInBatches } from './writeInBatches';

async function updateDocuments(query: Query, fields: object): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(docs, (batch, document) => batch.update(document.ref, fields));
}

/** A new `updatedAt` makes the member's devices download the change. */
async function moveSyncedRecords(query: Query, targetId: string): Promise<void> {
  const { docs } = await query.get();
  await writeInBatches(docs, (batch, document) => {
    // Otherwise the next import of the member's file would take the move for their own edit.
    const isImportedLink = document.get('importedFields.wineId') === document.get('wineId');
    batch.update(document.ref, {
      wineId: targetId,
      updatedAt: FieldValue.serverTimestamp(),
      ...(isImportedLink && { 'importedFields.wineId': targetId }),
    });
  });
}

function moveFavorite(reference: DocumentReference, targetId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const favorite = (await transaction.get(reference)).data();
    if (favorite) {
      transaction.set(reference.parent.doc(`${favorite.userId}_${targetId}`), {
        ...favorite,
        wineId: targetId,
      });
      transaction.delete(reference);
    }
  });
}

/** A member who has a photo of both wines keeps that of the target. */
function movePhoto(userId: string, sourceId: string, targetId: string): Promise<void> {
  const listReferences = (wineId: string) => [
    firestore.collection(COLLECTIONS.winePhotos).doc(`${userId}_${wineId}`),
    firestore.collection(COLLECTIONS.winePhotoFiles).doc(`${userId}_${wineId}`),
  ];
  return firestore.runTransaction(async transaction => {
    const [photo, file, targetPhoto, targetFile] = await transaction.getAll(
      ...listReferences(sourceId),
      ...listReferences(targetId),
    );
    if (!photo.exists || !file.exists || targetFile.exists) {
      return;
    }
    const updatedAt = FieldValue.serverTimestamp();
    transaction.set(targetPhoto.ref, {
      ...photo.data(),
      id: targetPhoto.id,
      wineId: targetId,
      updatedAt,
    });
    transaction.set(targetFile.ref, { ...file.data(), wineId: targetId });
    transaction.update(photo.ref, { isDeleted: true, updatedAt });
    transaction.delete(file.ref);
  });
}

/** Points every member's records of one wine at another. A rerun completes an interrupted run. */
export async function moveMemberRecords(sourceId: string, targetId: string): Promise<void> {
  const matches = firestore.collection(COLLECTIONS.matches);
  await updateDocuments(matches.where('favoriteWineId', '==', sourceId), {
    favoriteWineId: targetId,
  });
  await updateDocuments(matches.where('scannedWineId', '==', sourceId), {
    scannedWineId: targetId,
  });
  await updateDocuments(
    firestore.collection(COLLECTIONS.memberBarcodes).where('wineId', '==', sourceId),
    { wineId: targetId },
  );
  await moveSyncedRecords(
    firestore.collection(COLLECTIONS.cellarBottles).where('wineId', '==', sourceId),
    targetId,
  );
  await moveSyncedRecords(
    firestore.collection(COLLECTIONS.tastings).where('wineId', '==', sourceId),
    targetId,
  );

  const favoriteCollection = firestore.collection(COLLECTIONS.favorites);
  const [tasters, favorites, photos] = await Promise.all([
    firestore
      .collection(COLLECTIONS.tastings)
      .where('wineId', '==', targetId)
      .select('userId')
      .get(),
    favoriteCollection.where('wineId', '==', sourceId).select('userId').get(),
    firestore
      .collection(COLLECTIONS.winePhotos)
      .where('wineId', '==', sourceId)
      .select('userId')
      .get(),
  ]);
  for (const userId of uniq(tasters.docs.map(tasting => tasting.get('userId')))) {
    await recountJourney(userId);
  }
  for (const favorite of favorites.docs) {
    await moveFavorite(favorite.ref, targetId);
    await advanceListVersion(
      favoriteCollection.where('userId', '==', favorite.get('userId')).orderBy('createdAt', 'desc'),
    );
  }
  for (const photo of photos.docs) {
    await movePhoto(photo.get('userId'), sourceId, targetId);
  }
  await moveReviews(sourceId, targetId);
}
