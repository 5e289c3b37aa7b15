import { AppError } from '@corklight/core/errors';
import { consumeQuota, type Quota, type QuotaSubject } from './quotas';

interface Usage {
  /** Counted by this instance, and not yet in Firestore. */
  pendingCount: number;
  /** The refusal, once the stored counter has reached the limit. */
  refusal: AppError | null;
}

/**
 * Returns a `consumeQuota` for calls that are too frequent for a transaction each. An instance
 * counts in memory and adds to the shared counter once for every `batchSize` units, so a subject
 * can exceed the limit by less than one batch on each instance.
 */
export function createBatchedQuota(quota: Quota, batchSize: number) {
  const usageBySubject = new Map<string, Usage>();
  let currentWindowIndex = 0;

  return async (subject: QuotaSubject, amount = 1): Promise<void> => {
    const windowIndex = Math.floor(Date.now() / quota.windowMs);
    if (windowIndex !== currentWindowIndex) {
      usageBySubject.clear();
      currentWindowIndex = windowIndex;
    }
    const subjectKey = JSON.stringify(subject);
    const usage = usageBySubject.get(subjectKey) ?? { pendingCount: 0, refusal: null };
    usageBySubject.set(subjectKey, usage);
    if (usage.refusal) {
      throw usage.refusal;
    }
    usage.pendingCount += amount;
    if (usage.pendingCount < batchSize) {
      return;
    }
    const batchCount = usage.pendingCount;
    usage.pendingCount = 0;
    try {
      await consumeQuota(quota, subject, batchCount);
    } catch (error) {
      usage.pendingCount += batchCount;
      usage.refusal =
        error instanceof AppError && error.code === 'resource-exhausted' ? error : null;
      throw error;
    }
  };
}
