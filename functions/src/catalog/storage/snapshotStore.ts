import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@corklight/core/collections';
import times from 'lodash/times';
import { z } from 'zod';
import { firestore, readDocument } from '../../platform/database';
import { gzipJson, parseGzippedJson } from './gzippedJson';

// A snapshot is a JSON value of any size. It is stored gzipped in immutable chunk documents, and
// replaced at once by changing the manifest document that names them.

/** Only release 2.0 writes `averages`. */
export type SnapshotName = 'index' | 'ratingCheckpoint' | 'averages';

/** Firestore's limit for a document is 1 MiB. */
const CHUNK_SIZE = 1_000_000;

const manifestSchema = z.object({ generation: z.string(), chunkCount: z.int() });
type Manifest = z.infer<typeof manifestSchema>;

export const snapshotCollection = firestore.collection(COLLECTIONS.catalogSnapshots);

function listChunkReferences(name: SnapshotName, { generation, chunkCount }: Manifest) {
  return times(chunkCount, index => snapshotCollection.doc(`${name}-${generation}-${index}`));
}

/** Costs one read. The generation changes with each write, and is null before the first. */
export async function readGeneration(name: SnapshotName): Promise<string | null> {
  return (await readDocument(snapshotCollection.doc(name), manifestSchema))?.generation ?? null;
}

export async function readSnapshot<Value>(
  name: SnapshotName,
): Promise<{ generation: string; value: Value } | null> {
  const manifest = await readDocument(snapshotCollection.doc(name), manifestSchema);
  if (!manifest) {
    return null;
  }
  const { generation } = manifest;
  const chunks = await firestore.getAll(...listChunkReferences(name, manifest));
  if (chunks.every(chunk => chunk.exists)) {
    return {
      generation,
      value: await parseGzippedJson<Value>(Buffer.concat(chunks.map(chunk => chunk.get('bytes')))),
    };
  }
  if ((await readGeneration(name)) === generation) {
    throw new Error(`A chunk of snapshot "${name}", generation ${generation}, is missing.`);
  }
  return readSnapshot(name);
}

/** Returns false, and changes nothing, if the stored generation is not `expectedGeneration`. */
export async function writeSnapshot(
  name: SnapshotName,
  value: unknown,
  expectedGeneration: string | null,
): Promise<boolean> {
  const bytes = await gzipJson(value);
  const manifest = { generation: randomUUID(), chunkCount: Math.ceil(bytes.length / CHUNK_SIZE) };
  await Promise.all(
    listChunkReferences(name, manifest).map((reference, index) =>
      reference.set({ bytes: bytes.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE) }),
    ),
  );
  const obsoleteManifest = await firestore.runTransaction(async transaction => {
    const reference = snapshotCollection.doc(name);
    const storedManifest = await readDocument(reference, manifestSchema, transaction);
    // A transaction is retried if the reply to its commit is lost.
    if (storedManifest?.generation === manifest.generation) {
      return null;
    }
    if ((storedManifest?.generation ?? null) !== expectedGeneration) {
      return manifest;
    }
    transaction.set(reference, manifest);
    return storedManifest;
  });
  if (obsoleteManifest) {
    await Promise.all(listChunkReferences(name, obsoleteManifest).map(chunk => chunk.delete()));
  }
  return obsoleteManifest !== manifest;
}
