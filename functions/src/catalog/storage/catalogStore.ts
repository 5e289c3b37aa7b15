import type { CatalogContents } from '../catalogEntry';
import { extractLabelCatalog } from './labelCatalog';
import { readLegacyEntries } from './legacyShards';
import { readLegacySnapshot } from './legacySnapshots';
import { readSnapshot, writeSnapshot } from './snapshotStore';
import {
  decodeWithdrawnWines,
  encodeCatalog,
  getCurrentIndexes,
  type StoredCatalog,
} from './storedCatalog';
import { decodeEntries } from './storedEntries';

async function readLegacyCatalog(): Promise<StoredCatalog> {
  return (
    (await readLegacySnapshot<StoredCatalog>('index')) ??
    encodeCatalog({ entries: await readLegacyEntries(), withdrawnWines: [] })
  );
}

/** `generation` is null if an earlier release stored the catalog, or none did. */
export async function readStoredCatalog(onDownloaded?: () => void) {
  const snapshot = await readSnapshot<StoredCatalog>('catalog', { onDownloaded });
  return snapshot ?? { generation: null, value: await readLegacyCatalog() };
}

/** The entries have no ratings. */
export async function readPublishedCatalog() {
  const { generation, value } = await readStoredCatalog();
  return {
    generation,
    hasCurrentFormat: generation !== null && getCurrentIndexes(value) !== null,
    entries: decodeEntries(value.entries),
    withdrawnWines: decodeWithdrawnWines(value),
  };
}

/**
 * Publishes the result of `changeContents` with new indexes, and repeats it if another command
 * published meanwhile. If it returns its argument, only a catalog in an outdated format is written.
 */
export async function updatePublishedCatalog(
  changeContents: (contents: CatalogContents) => CatalogContents | Promise<CatalogContents>,
): Promise<void> {
  for (;;) {
    const { generation, hasCurrentFormat, ...contents } = await readPublishedCatalog();
    const newContents = await changeContents(contents);
    if (newContents === contents && hasCurrentFormat) {
      return;
    }
    const stored = encodeCatalog(newContents);
    if (await writeSnapshot('catalog', stored, generation, extractLabelCatalog(stored))) {
      return;
    }
  }
}
