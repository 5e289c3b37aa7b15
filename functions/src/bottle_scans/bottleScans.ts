import type { User } from '@corklight/core/account';
import type { BottleScan } from '@corklight/core/bottle_scans/bottleScan';
import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { DAY_MS } from '@corklight/core/primitives';
import {
  formatWineTitle,
  isPrivateWineId,
  wineSummarySchema,
  type WineSummary,
} from '@corklight/core/wine';
import { Timestamp } from 'firebase-admin/firestore';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { firestore } from '../platform/database';
import { runMemberTransaction } from '../platform/runMemberTransaction';

/** A confirmation that was made offline can arrive days after its scan. */
const TICKET_LIFETIME_MS = 7 * DAY_MS;

export async function requireCatalogWine(wineId: string): Promise<WineSummary> {
  const wine = (await getCatalogIndex()).getWine(wineId);
  if (!wine) {
    throw new AppError('not-found', 'That wine isn’t in the catalog.');
  }
  return wineSummarySchema.parse(wine);
}

/**
 * Builds a scan's response. If a member has a candidate or a named reading to confirm, it also
 * stores the ticket that `awardTokens` checks.
 */
export async function recordBottleScan(
  user: User | null,
  candidates: WineSummary[],
  reading?: LabelReading,
): Promise<BottleScan> {
  const wineIds = candidates.map(wine => wine.id);
  const privateWine = reading?.name ? reading : candidates.find(wine => isPrivateWineId(wine.id));
  if (!user || (wineIds.length === 0 && !privateWine)) {
    return { scanId: null, wineIds, candidates };
  }
  const reference = firestore.collection(COLLECTIONS.scanTickets).doc();
  await runMemberTransaction(user.id, async transaction => {
    transaction.set(reference, {
      userId: user.id,
      wineIds,
      privateWineTitle: privateWine ? formatWineTitle(privateWine) : null,
      expiresAt: Timestamp.fromMillis(Date.now() + TICKET_LIFETIME_MS),
    });
  });
  return { scanId: reference.id, wineIds, candidates };
}
