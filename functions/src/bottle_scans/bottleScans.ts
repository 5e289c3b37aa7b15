import type { User } from '@corklight/core/account';
import { normalizeBarcode } from '@corklight/core/barcode';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { DAY_MS } from '@corklight/core/primitives';
import type { BottleScan } from '@corklight/core/bottle_scans/bottleScan';
import { wineSummarySchema, type WineSummary } from '@corklight/core/wine';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { firestore, readDocument } from '../platform/database';

const memberBarcodeSchema = z.object({ wineId: z.string() });

function getMemberBarcodeReference(userId: string, gtin: string) {
  return firestore.collection(COLLECTIONS.memberBarcodes).doc(`${userId}_${gtin}`);
}

export async function requireCatalogWine(wineId: string): Promise<WineSummary> {
  const wine = (await getCatalogIndex()).getWine(wineId);
  if (!wine) {
    throw new AppError('not-found', 'That wine isn’t in the catalog.');
  }
  return wineSummarySchema.parse(wine);
}

/** Builds a scan's response. A member's hit also stores the ticket that `awardTokens` checks. */
export async function recordBottleScan(
  user: User | null,
  candidates: WineSummary[],
): Promise<BottleScan> {
  const wineIds = candidates.map(wine => wine.id);
  if (!user || wineIds.length === 0) {
    return { scanId: null, wineIds, candidates };
  }
  const reference = firestore.collection(COLLECTIONS.scanTickets).doc();
  const expiresAt = Timestamp.fromMillis(Date.now() + DAY_MS);
  await runMemberTransaction(user.id, async transaction => {
    transaction.set(reference, { userId: user.id, wineIds, expiresAt });
  });
  return { scanId: reference.id, wineIds, candidates };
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
  const linkedWine = link && index.getWine(link.wineId);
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
  await requireCatalogWine(wineId);
  await runMemberTransaction(userId, async transaction => {
    transaction.set(getMemberBarcodeReference(userId, gtin), { userId, barcode: gtin, wineId });
  });
}
