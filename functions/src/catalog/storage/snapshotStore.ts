import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { COLLECTIONS } from '@corklight/core/collections';
import { decode, encode } from '@msgpack/msgpack';
import times from 'lodash/times';
import { z } from 'zod';
import { firestore, readDocument } from '../../platform/database';
import { gunzipBytes } from './gzippedJson';

// A snapshot is a value of any size. It is stored as gzipped MessagePack in immutable chunk
// documents, and replaced at once by changing the manifest document that names them. It can have an
// excerpt: a second, smaller value for a reader that needs less.

type SnapshotName = 'catalog' | 'ratingTable';
type SnapshotPart = 'whole' | 'excerpt';

interface ReadOptions {
  part?: SnapshotPart;
  /** Runs on the main thread while another thread decompresses the snapshot. */
  onDownloaded?(): void;
}

/** Firestore's limit for a document is 1 MiB. */
const CHUNK_SIZE = 1_000_000;

const manifestSchema = z.object({
  generation: z.string(),
  chunkCount: z.int(),
  excerptChunkCount: z.int().default(0),
});
type Manifest = z.infer<typeof manifestSchema>;

export const snapshotCollection = firestore.collection(COLLECTIONS.catalogSnapshots);

/** The chunks of the whole value, followed by those of the excerpt. */
function listChunkReferences(name: string, manifest: Manifest) {
  return times(manifest.chunkCount + manifest.excerptChunkCount, index =>
    snapshotCollection.doc(`${name}-${manifest.generation}-${index}`),
  );
}

async function encodeChunks(value: unknown): Promise<Buffer[]> {
  const bytes = await promisify(gzip)(encode(value));
  return times(Math.ceil(bytes.length / CHUNK_SIZE), index =>
    bytes.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

function readManifest(name: string): Promise<Manifest | null> {
  return readDocument(snapshotCollection.doc(name), manifestSchema);
}

/** Costs one read. The generation changes with each write, and is null before the first. */
export async function readGeneration(name: SnapshotName): Promise<string | null> {
  return (await readManifest(name))?.generation ?? null;
}

/** Returns the gzipped value, or null if the snapshot does not exist. */
export async function readSnapshotBytes(
  name: string,
  part: SnapshotPart = 'whole',
): Promise<{ generation: string; bytes: Buffer } | null> {
  const manifest = await readManifest(name);
  if (!manifest) {
    return null;
  }
  const { generation, chunkCount } = manifest;
  const references = listChunkReferences(name, manifest);
  const chunks = await firestore.getAll(
    ...(part === 'whole' ? references.slice(0, chunkCount) : references.slice(chunkCount)),
  );
  if (chunks.every(chunk => chunk.exists)) {
    return { generation, bytes: Buffer.concat(chunks.map(chunk => chunk.get('bytes'))) };
  }
  if ((await readManifest(name))?.generation === generation) {
    throw new Error(`A chunk of snapshot "${name}", generation ${generation}, is missing.`);
  }
  return readSnapshotBytes(name, part);
}

/** Returns null if the snapshot does not exist. */
export async function readSnapshot<Value>(
  name: SnapshotName,
  { part, onDownloaded }: ReadOptions = {},
) {
  const snapshot = await readSnapshotBytes(name, part);
  if (!snapshot) {
    return null;
  }
  const decompression = gunzipBytes(snapshot.bytes);
  onDownloaded?.();
  return { generation: snapshot.generation, value: decode(await decompression) as Value };
}

/** Returns false, and changes nothing, if the stored generation is not `expectedGeneration`. */
export async function writeSnapshot(
  name: SnapshotName,
  value: unknown,
  expectedGeneration: string | null,
  excerpt?: object,
): Promise<boolean> {
  const [wholeChunks, excerptChunks] = await Promise.all([
    encodeChunks(value),
    excerpt ? encodeChunks(excerpt) : [],
  ]);
  const manifest = {
    generation: randomUUID(),
    chunkCount: wholeChunks.length,
    excerptChunkCount: excerptChunks.length,
  };
  const chunks = [...wholeChunks, ...excerptChunks];
  await Promise.all(
    listChunkReferences(name, manifest).map((reference, index) =>
      reference.set({ bytes: chunks[index] }),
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
