import { AppError } from '@corklight/core/errors';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { z } from 'zod';
import { reportError } from '../../utils/errorReporting';
import { outboxEntryFormat } from '../formats/outbox';
import { getFormatVersion } from '../formats/storedFormat';
import { parseStoredJson } from '../storedJson';

/** At 3 bytes a character this is 3.6 MB of Android's 6 MB AsyncStorage database. */
const MAX_OUTBOX_LENGTH = 1_200_000;

export type OutboxEntry = z.infer<typeof outboxEntryFormat.schema>;

export function isPendingEntry(entry: OutboxEntry): boolean {
  return entry.refusalReason === null;
}

const entryLengths = new WeakMap<OutboxEntry, number>();

function measureEntry(entry: OutboxEntry): number {
  const length = entryLengths.get(entry) ?? JSON.stringify(entry).length;
  entryLengths.set(entry, length);
  return length;
}

export function assertOutboxFits(entries: OutboxEntry[]): void {
  if (sumBy(entries, measureEntry) > MAX_OUTBOX_LENGTH) {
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
    /** An entry that this version cannot parse is reported, is skipped and stays stored. */
    async readEntries(): Promise<OutboxEntry[]> {
      const keys = await listKeys();
      const texts = keys.length > 0 ? Object.values(await backend.getMany(keys)) : [];
      const entries = compact(texts).flatMap(
        text => parseStoredJson(text, outboxEntryFormat) ?? [],
      );
      return sortBy(entries, 'sequence');
    },
    saveEntry(entry: OutboxEntry): Promise<void> {
      const text = JSON.stringify({ version: getFormatVersion(outboxEntryFormat), ...entry });
      return backend.setItem(keyPrefix + entry.operation.id, text).catch(error => {
        reportError(error, { kind: 'storage', source: outboxEntryFormat.name });
        throw new AppError('internal', 'Couldn’t save that on this phone. Is its storage full?');
      });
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
