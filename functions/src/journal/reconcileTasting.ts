import type { User } from '@corklight/core/account';
import { tastingSchema, type Tasting } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { calculateTier, getNextTier } from '@corklight/core/tiers';
import { formatWineTitle } from '@corklight/core/wine';
import type { Transaction } from 'firebase-admin/firestore';
import without from 'lodash/without';
import xor from 'lodash/xor';
import { readActiveUser } from '../platform/users';
import { getRatedWinesReference } from '../catalog/ratedWines';
import { firestore } from '../platform/database';
import { prepareTokenChange } from '../tokens/ledger';
import {
  prepareDrift,
  queryLiveTastings,
  readTastedWines,
  readWineIds,
  recountProgress,
  writeProgress,
  type Progress,
} from './journey';

/** Updates `storedWineIds` for one tasting, and recounts the journal only if the tier can rise. */
async function readProgress(
  transaction: Transaction,
  user: User,
  { wineId, isDeleted }: Tasting,
  storedWineIds: string[],
): Promise<Progress> {
  const liveWineIds = await readWineIds(
    transaction,
    queryLiveTastings(user.id).where('wineId', '==', wineId).limit(1),
  );
  const tastedWineIds = [...without(storedWineIds, wineId), ...liveWineIds];
  // A tasting can be deleted before its creation is handled, and still have earned a promotion.
  const canPromote = isDeleted
    ? getNextTier(user.tier) !== null
    : calculateTier(tastedWineIds.length, user.tier) !== user.tier;
  return canPromote ? recountProgress(transaction, user) : { tastedWineIds, tier: user.tier };
}

/**
 * Makes triedCount, tier, palate, tasted wines and tokens agree with the stored tasting. It reads
 * the current state and never an event, so repeated and reordered calls give the same result.
 */
export function reconcileTasting(userId: string, tastingId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const [user, snapshot, ratedWines] = await Promise.all([
      readActiveUser(userId, transaction),
      transaction.get(firestore.collection(COLLECTIONS.tastings).doc(tastingId)),
      transaction.get(getRatedWinesReference(userId)),
    ]);
    if (!user || snapshot.get('userId') !== userId) {
      return;
    }
    // The trigger and awardTokens both report each write. The second skips the drift's reads.
    const writeId = `${tastingId}@${snapshot.updateTime?.valueOf()}`;
    if (ratedWines.get('lastReconciledWrite') === writeId) {
      return;
    }
    const tasting = tastingSchema.parse(snapshot.data());
    const { wineId } = tasting;
    const wine = (await readTastedWines([wineId])).get(wineId);
    const storedWineIds: string[] = ratedWines.get('tastedWineIds') ?? [];
    const [progress, writeDrift, writeTokens] = await Promise.all([
      readProgress(transaction, user, tasting, storedWineIds),
      prepareDrift(transaction, userId),
      prepareTokenChange(transaction, user, {
        kind: 'tasting',
        refId: tastingId,
        title: wine ? formatWineTitle(wine) : '',
        isEarning: !tasting.isDeleted && tasting.importId === null,
      }),
    ]);

    if (progress.tier !== user.tier || xor(progress.tastedWineIds, storedWineIds).length > 0) {
      writeProgress(transaction, userId, progress);
    }
    transaction.set(ratedWines.ref, { userId, lastReconciledWrite: writeId }, { merge: true });
    writeDrift();
    writeTokens();
  });
}
