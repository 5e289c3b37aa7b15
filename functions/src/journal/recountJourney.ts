import { readActiveUser } from '../platform/users';
import { firestore } from '../platform/database';
import { prepareDrift, recountProgress, writeProgress } from './journey';

/** Recalculates triedCount, tier and palate from the whole journal. Call once after a bulk write. */
export function recountJourney(userId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const user = await readActiveUser(userId, transaction);
    if (!user) {
      return;
    }
    const [progress, writeDrift] = await Promise.all([
      recountProgress(transaction, user),
      prepareDrift(transaction, userId),
    ]);
    writeProgress(transaction, userId, progress);
    writeDrift();
  });
}
