import type { WriteBatch } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { firestore } from '../../functions/src/platform/database';

const BATCH_SIZE = 250;
const CONCURRENT_BATCH_COUNT = 4;

export async function writeInBatches<Item>(
  items: Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (const concurrentBatches of chunk(chunk(items, BATCH_SIZE), CONCURRENT_BATCH_COUNT)) {
    const commits = concurrentBatches.map(batchItems => {
      const batch = firestore.batch();
      batchItems.forEach(item => addWrite(batch, item));
      return batch.commit();
    });
    await Promise.all(commits);
  }
}
