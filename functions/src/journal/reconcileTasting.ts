import { tastingSchema } from '@corklight/core/cellar/records';
import { formatWineTitle } from '@corklight/core/wine';
import without from 'lodash/without';
import { readActiveUser } from '../accounts/users';
import { getRatedWinesReference } from '../catalog/ratedWines';
import { firestore, readDocument } from '../platform/database';
import { prepareTokenChange } from '../rewards/ledger';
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
    const [user, tasting] = await Promise.all([
      readActiveUser(userId, transaction),
      readDocument(firestore.collection('tastings').doc(tastingId), tastingSchema, transaction),
    ]);
    if (!user || tasting?.userId !== userId) {
      return;
    }
    const { wineId } = tasting;
    const wine = (await readTastedWines([wineId])).get(wineId);
    const [liveWineIds, ratedWines, writeDrift, writeTokens] = await Promise.all([
      readWineIds(transaction, queryLiveTastings(userId).where('wineId', '==', wineId).limit(1)),
      transaction.get(getRatedWinesReference(userId)),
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
    writeDrift();
    writeTokens();
  });
}
