import { Timestamp, type Query } from 'firebase-admin/firestore';
import { firestore } from '../../functions/src/platform/database';

/**
 * Makes a member's devices download their favorites or reviews again. A device compares only the
 * list's count and latest timestamps, so this adds a millisecond to the latest `createdAt`.
 */
export function advanceListVersion(newestFirstQuery: Query): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const [newest] = (await transaction.get(newestFirstQuery.limit(1))).docs;
    if (newest) {
      const createdAt = Timestamp.fromMillis(newest.get('createdAt').toMillis() + 1);
      transaction.update(newest.ref, { createdAt });
    }
  });
}
