import { getWineIndex, type MatchableWine } from '../matching/wineIndex';
import { readLegacyEntries } from './storage/legacyShards';
import { readGeneration, readSnapshot } from './storage/snapshotStore';
import {
  decodeMatchableWines,
  getCurrentIndexes,
  type StoredCatalog,
} from './storage/storedCatalog';

let catalog: { generation: string | null; wines: MatchableWine[] } | undefined;

async function readMatchableCatalog() {
  const snapshot = await readSnapshot<StoredCatalog>('index');
  if (!snapshot) {
    return { generation: null, wines: await readLegacyEntries() };
  }
  const wines = decodeMatchableWines(snapshot.value);
  // Registers the stored index, which the matcher then finds by `wines`.
  getWineIndex(wines, getCurrentIndexes(snapshot.value)?.titles);
  return { generation: snapshot.generation, wines };
}

/**
 * Returns the listed wines with only the fields that matching a label reads. A new instance loads
 * them sooner than `getCatalogIndex`. It is the same array until an import changes the catalog.
 */
export async function getMatchableWines(): Promise<MatchableWine[]> {
  if (!catalog || catalog.generation !== (await readGeneration('index'))) {
    catalog = await readMatchableCatalog();
  }
  return catalog.wines;
}
