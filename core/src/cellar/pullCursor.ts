/** The longest time by which a commit is assumed to trail its server timestamp. */
export const COMMIT_DELAY_MS = 10_000;

export interface PullCursor {
  /** The next pull reads the records whose `updatedAt` is at least this. */
  minUpdatedAt: number;
  /** The highest `updatedAt` read so far, and the device time at which it was read. */
  latestUpdatedAt: number;
  observedAt: number;
}

export const INITIAL_CURSOR: PullCursor = { minUpdatedAt: 0, latestUpdatedAt: 0, observedAt: 0 };

interface CompletedPull {
  records: readonly { updatedAt: number }[];
  /** A server time from before the pull started. */
  serverTime: number;
  /** Device times. They are never compared with server timestamps. */
  startedAt: number;
  finishedAt: number;
}

/**
 * Commits can become visible out of timestamp order, so the cursor first stays behind the latest
 * record. It passes that record once a pull that started COMMIT_DELAY_MS later finds nothing newer,
 * or at once if the record is that much older than `serverTime`.
 */
export function advanceCursor(cursor: PullCursor, pull: CompletedPull): PullCursor {
  const latestUpdatedAt = pull.records.reduce(
    (latest, record) => Math.max(latest, Math.floor(record.updatedAt)),
    0,
  );
  if (latestUpdatedAt > cursor.latestUpdatedAt) {
    const overlapMs = COMMIT_DELAY_MS + Math.abs(pull.finishedAt - pull.startedAt);
    const completeUntil = Math.min(pull.serverTime - COMMIT_DELAY_MS, latestUpdatedAt + 1);
    return {
      minUpdatedAt: Math.max(cursor.minUpdatedAt, latestUpdatedAt - overlapMs, completeUntil),
      latestUpdatedAt,
      observedAt: pull.finishedAt,
    };
  }
  const hasOverlap = cursor.minUpdatedAt <= cursor.latestUpdatedAt;
  if (hasOverlap && pull.startedAt < cursor.observedAt) {
    // The device's clock was set back, so the delay is measured again from this pull.
    return { ...cursor, observedAt: pull.finishedAt };
  }
  return hasOverlap && pull.startedAt - cursor.observedAt >= COMMIT_DELAY_MS
    ? { ...cursor, minUpdatedAt: cursor.latestUpdatedAt + 1 }
    : cursor;
}
