import { COLLECTIONS } from '@corklight/core/collections';
import { logError } from '../platform/callable';
import { firestore } from '../platform/database';
import { runMemberTransaction } from '../platform/runMemberTransaction';

// Cloud Run does not pass a client's disconnect on, and a second call can reach another instance.
// So the member's latest stop request is a document, to which the replying instance listens.
function getStopReference(userId: string) {
  return firestore.collection(COLLECTIONS.chatStops).doc(userId);
}

export function requestStop(userId: string, attemptId: string): Promise<void> {
  return runMemberTransaction(userId, async transaction => {
    transaction.set(getStopReference(userId), { userId, attemptId });
  });
}

/** `signal` aborts once a stop of `attemptId` is requested, also if that happened before this call. */
export function watchStopRequest(userId: string, attemptId: string) {
  const controller = new AbortController();
  const unsubscribe = getStopReference(userId).onSnapshot(
    snapshot => {
      if (snapshot.get('attemptId') === attemptId) {
        controller.abort();
      }
    },
    error => logError('Stop request listener failed', error),
  );
  return { signal: controller.signal, unsubscribe };
}
