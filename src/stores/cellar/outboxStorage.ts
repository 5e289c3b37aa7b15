import { operationSchema } from '@corklight/core/cellar/operations';
import { AppError } from '@corklight/core/errors';
import { wineSummarySchema } from '@corklight/core/wine';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { parseStoredJson } from './storedJson';

export const OUTBOX_VERSION = 1;

/** At 3 bytes a character this is half of Android's 6 MB AsyncStorage database. */
const MAX_OUTBOX_LENGTH = 1_000_000;

const outboxEntrySchema = z.object({
  version: z.literal(OUTBOX_VERSION),
  /** The position in the sending order. */
  sequence: z.int(),
  createdAt: z.number(),
  operation: operationSchema,
  /** The wine of the record, so that the entry can be shown without the cache. */
  wine: wineSummarySchema.nullable(),
  /** Null while the operation is pending. A refused entry stays until the member dismisses it. */
  refusalReason: z.string().nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function isPendingEntry(entry: OutboxEntry): boolean {
  return entry.refusalReason === null;
}

export function assertOutboxFits(entries: OutboxEntry[]): void {
  if (JSON.stringify(entries).length > MAX_OUTBOX_LENGTH) {
    throw new AppError(
      'resource-exhausted',
      'Too many changes are waiting on this phone. Connect to send them, then try again.',
    );
  }
}

export type OutboxBackend = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setItem' | 'removeMany'>;

/** One key an entry keeps each row far below Android's 2 MB limit, and isolates a corrupt entry. */
export function createOutboxStorage(backend: OutboxBackend, userId: string) {
  const keyPrefix = `outbox:${userId}:`;

  async function listKeys(): Promise<string[]> {
    return (await backend.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  }

  return {
    /** An entry that this version cannot parse is skipped and stays stored. */
    async readEntries(): Promise<OutboxEntry[]> {
      const keys = await listKeys();
      const texts = keys.length > 0 ? Object.values(await backend.getMany(keys)) : [];
      return sortBy(
        compact(texts.map(text => parseStoredJson(text, outboxEntrySchema))),
        'sequence',
      );
    },
    saveEntry(entry: OutboxEntry): Promise<void> {
      return backend.setItem(keyPrefix + entry.operation.id, JSON.stringify(entry));
    },
    async removeEntries(operationIds: string[]): Promise<void> {
      if (operationIds.length > 0) {
        await backend.removeMany(operationIds.map(id => keyPrefix + id));
      }
    },
    async removeAllEntries(): Promise<void> {
      await this.removeEntries((await listKeys()).map(key => key.slice(keyPrefix.length)));
    },
  };
}
export type OutboxStorage = ReturnType<typeof createOutboxStorage>;
