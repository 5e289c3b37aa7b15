import type { CatalogContents } from '../catalogEntry';
import { readLegacyEntries } from './legacyShards';
import { readSnapshot, writeSnapshot } from './snapshotStore';
import { decodeCatalog, encodeCatalog, type StoredCatalog } from './storedCatalog';

export async function readPublishedCatalog() {
  const snapshot = await readSnapshot<StoredCatalog>('index');
  return snapshot
    ? { generation: snapshot.generation, ...decodeCatalog(snapshot.value) }
    : { generation: null, entries: await readLegacyEntries(), withdrawnWines: [], indexes: null };
}

/**
 * Publishes the result of `changeContents` with new indexes, and repeats it if another command
 * published meanwhile. If it returns its argument, only missing or outdated indexes are written.
 */
export async function updatePublishedCatalog(
  changeContents: (contents: CatalogContents) => CatalogContents | Promise<CatalogContents>,
): Promise<void> {
  for (;;) {
    const { generation, indexes, ...contents } = await readPublishedCatalog();
    const areIndexesCurrent = indexes !== null;
    const newContents = await changeContents(contents);
    const isUnchanged = newContents === contents && areIndexesCurrent;
    if (isUnchanged || (await writeSnapshot('index', encodeCatalog(newContents), generation))) {
      return;
    }
  }
}
