import { tastingSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { formatWineTitle } from '@corklight/core/wine';
import without from 'lodash/without';
import { readActiveUser } from '../platform/users';
import { getRatedWinesReference } from '../catalog/ratedWines';
import { firestore } from '../platform/database';
import { prepareTokenChange } from '../tokens/ledger';
import {
  prepareDrift,
  queryLiveTastings,
  readTastedWines,
  readWineIds,
  writeTastedWineIds,
} from './journey';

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
    const [liveWineIds, writeDrift, writeTokens] = await Promise.all([
      readWineIds(transaction, queryLiveTastings(userId).where('wineId', '==', wineId).limit(1)),
      prepareDrift(transaction, userId),
      prepareTokenChange(transaction, user, {
        kind: 'tasting',
        refId: tastingId,
        title: wine ? formatWineTitle(wine) : '',
        isEarning: !tasting.isDeleted && tasting.importId === null,
      }),
    ]);

    const storedWineIds: string[] = ratedWines.get('tastedWineIds') ?? [];
    const tastedWineIds = [...without(storedWineIds, wineId), ...liveWineIds];
    if (tastedWineIds.length !== storedWineIds.length) {
      writeTastedWineIds(transaction, user, tastedWineIds);
    }
    transaction.set(ratedWines.ref, { userId, lastReconciledWrite: writeId }, { merge: true });
    writeDrift();
    writeTokens();
  });
}
