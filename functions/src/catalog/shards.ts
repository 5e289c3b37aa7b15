import { gunzipSync, gzipSync } from 'node:zlib';
import {
  FieldValue,
  type CollectionReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import { firestore } from '../platform/database';
import { hashText } from '../../../server_core/hashText';

/** A list of items that is stored as gzipped JSON in `shardCount` documents, split by item id. */
export interface ShardSet<Item extends { id: string }> {
  collection: CollectionReference;
  /** Fixed once data exists: another count would assign stored items to other shards. */
  shardCount: number;
  itemSchema: z.ZodType<Item>;
}

export function getShardNumber(itemId: string, shardCount: number): number {
  return parseInt(hashText(itemId).slice(0, 8), 16) % shardCount;
}

/** The number of writes to `shard`. */
export function getShardVersion(shard: DocumentSnapshot): number {
  return shard.get('version') ?? 0;
}

/** Returns no items for a missing document. Items are validated when written, which keeps reads fast. */
export function decodeItems<Item>(shard: DocumentSnapshot): Item[] {
  const gzippedJson: Buffer | undefined = shard.get('gzippedJson');
  return gzippedJson ? JSON.parse(gunzipSync(gzippedJson).toString()) : [];
}

export async function readAllItems<Item extends { id: string }>(
  shardSet: ShardSet<Item>,
): Promise<Item[]> {
  const { docs } = await shardSet.collection.select('gzippedJson').get();
  return docs.flatMap(shard => decodeItems<Item>(shard));
}

/** Adds `items` or replaces them by id. Each shard has its own transaction, so imports can overlap. */
export async function upsertItems<Item extends { id: string }>(
  shardSet: ShardSet<Item>,
  items: NoInfer<Item>[],
): Promise<void> {
  const { collection, shardCount, itemSchema } = shardSet;
  const itemsByShard = groupBy(z.array(itemSchema).parse(items), item =>
    getShardNumber(item.id, shardCount),
  );
  const transactions = Object.entries(itemsByShard).map(([shardNumber, newItems]) =>
    firestore.runTransaction(async transaction => {
      const shard = await transaction.get(collection.doc(`items-${shardNumber}`));
      const shardItems = unionBy(newItems, decodeItems<Item>(shard), item => item.id);
      transaction.set(shard.ref, {
        gzippedJson: gzipSync(JSON.stringify(shardItems)),
        version: getShardVersion(shard) + 1,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }),
  );
  await Promise.all(transactions);
}
