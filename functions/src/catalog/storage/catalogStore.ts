import type { CatalogContents } from '../catalogEntry';
import { encodeLabelCatalog } from './labelCatalog';
import { readLegacyEntries } from './legacyShards';
import { hasExcerpt, readSnapshot, writeSnapshot } from './snapshotStore';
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
    const newContents = await changeContents(contents);
    if (newContents === contents && indexes && (await hasExcerpt('index'))) {
      return;
    }
    const stored = encodeCatalog(newContents);
    const excerpt = encodeLabelCatalog(newContents.entries, stored);
    if (await writeSnapshot('index', stored, generation, excerpt)) {
      return;
    }
  }
}
