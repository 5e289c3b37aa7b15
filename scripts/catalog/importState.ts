import { COLLECTIONS } from '@corklight/core/collections';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import unionBy from 'lodash/unionBy';
import { identifiedRecordSchema, type IdentifiedRecord } from '../../catalog/merging/wineRecord';
import { gzipJson, parseGzippedJson } from '../../functions/src/catalog/storage/gzippedJson';
import { firestore } from '../../functions/src/platform/database';
import { hashText } from '../../server_core/hashText';

/** What a wine was last published from. Only imports read it. */
export interface ImportState {
  id: string;
  contentHash: string;
  record?: IdentifiedRecord;
}

/** Fixed once data exists: another count would assign stored states to other shards. */
const SHARD_COUNT = 64;
const CONCURRENT_SHARD_COUNT = 16;

const stateCollection = firestore.collection(COLLECTIONS.catalogImportState);

function getShardId({ id }: ImportState): string {
  return `items-${parseInt(hashText(id).slice(0, 8), 16) % SHARD_COUNT}`;
}

async function decodeStates(shard: DocumentSnapshot): Promise<ImportState[]> {
  return shard.exists ? parseGzippedJson(shard.get('gzippedJson')) : [];
}

export async function readImportStates(): Promise<ImportState[]> {
  const { docs } = await stateCollection.select('gzippedJson').get();
  return (await Promise.all(docs.map(decodeStates))).flat();
}

/** Parsing supplies the fields that an earlier release did not store. */
export function listPublishedRecords(states: ImportState[]): IdentifiedRecord[] {
  return states.flatMap(({ record }) => (record ? identifiedRecordSchema.parse(record) : []));
}

/** Adds `states` or replaces them by id. Each shard has its own transaction, so imports can overlap. */
export async function writeImportStates(states: ImportState[]): Promise<void> {
  for (const shards of chunk(Object.entries(groupBy(states, getShardId)), CONCURRENT_SHARD_COUNT)) {
    const transactions = shards.map(([shardId, newStates]) =>
      firestore.runTransaction(async transaction => {
        const shard = await transaction.get(stateCollection.doc(shardId));
        const shardStates = unionBy(newStates, await decodeStates(shard), state => state.id);
        transaction.set(shard.ref, { gzippedJson: await gzipJson(shardStates) });
      }),
    );
    await Promise.all(transactions);
  }
}
