import type { User } from '@corklight/core/account';
import { normalizeBarcode } from '@corklight/core/barcode';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { privateWineSchema, summarizePrivateWine } from '@corklight/core/privateWine';
import { isPrivateWineId, type WineSummary } from '@corklight/core/wine';
import { z } from 'zod';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { firestore, readDocument } from '../platform/database';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { requireCatalogWine } from './bottleScans';

const memberBarcodeSchema = z.object({ wineId: z.string() });

function getMemberBarcodeReference(userId: string, gtin: string) {
  return firestore.collection(COLLECTIONS.memberBarcodes).doc(`${userId}_${gtin}`);
}

async function readOwnPrivateWine(userId: string, wineId: string): Promise<WineSummary | null> {
  const reference = firestore.collection(COLLECTIONS.privateWines).doc(wineId);
  const wine = await readDocument(reference, privateWineSchema);
  return wine?.userId === userId && !wine.isDeleted ? summarizePrivateWine(wine) : null;
}

/** Looks in the catalog first, then among the barcodes that `user` has linked. */
export async function findWinesByBarcode(
  user: User | null,
  barcode: string,
): Promise<WineSummary[]> {
  const index = await getCatalogIndex();
  const catalogWines = index.findByBarcode(barcode);
  const gtin = normalizeBarcode(barcode);
  if (catalogWines.length > 0 || !user || !gtin) {
    return catalogWines;
  }
  const link = await readDocument(getMemberBarcodeReference(user.id, gtin), memberBarcodeSchema);
  if (!link) {
    return [];
  }
  const linkedWine = isPrivateWineId(link.wineId)
    ? await readOwnPrivateWine(user.id, link.wineId)
    : index.getWine(link.wineId);
  return linkedWine ? [linkedWine] : [];
}

export async function saveMemberBarcode(
  userId: string,
  barcode: string,
  wineId: string,
): Promise<void> {
  const gtin = normalizeBarcode(barcode);
  if (!gtin) {
    throw new AppError('invalid-argument', 'That isn’t a valid barcode.');
  }
  // A private wine can still be in the device's outbox, so the look-up checks its owner instead.
  if (!isPrivateWineId(wineId)) {
    await requireCatalogWine(wineId);
  }
  await runMemberTransaction(userId, async transaction => {
    transaction.set(getMemberBarcodeReference(userId, gtin), { userId, barcode: gtin, wineId });
  });
}
