import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * When a read loses a lock, the emulator fails it as INVALID_ARGUMENT, which the SDK does not retry.
 * This reports it as ABORTED, as Firestore does, so that the SDK runs the transaction again.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (body, options) =>
    runTransaction(async transaction => {
      try {
        return await body(transaction);
      } catch (error) {
        const isClosed =
          error instanceof Error && error.message.includes('Transaction is invalid or closed');
        throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
      }
    }, options);
}
