import uniq from 'lodash/uniq';
import { readActiveUser } from '../platform/users';
import { firestore } from '../platform/database';
import { prepareDrift, queryLiveTastings, readWineIds, writeTastedWineIds } from './journey';

/** Recalculates triedCount, tier and palate from the whole journal. Call once after a bulk write. */
export function recountJourney(userId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const user = await readActiveUser(userId, transaction);
    if (!user) {
      return;
    }
    const [wineIds, writeDrift] = await Promise.all([
      readWineIds(transaction, queryLiveTastings(userId)),
      prepareDrift(transaction, userId),
    ]);
    writeTastedWineIds(transaction, user, uniq(wineIds));
    writeDrift();
  });
}
