import { getWineIndex, type MatchableWine } from '../matching/wineIndex';
import { readStoredCatalog } from './storage/catalogStore';
import { readGeneration } from './storage/snapshotStore';
import { getCurrentIndexes } from './storage/storedCatalog';
import { decodeEntriesLazily } from './storage/storedEntries';

let catalog: { generation: string | null; wines: readonly MatchableWine[] } | undefined;

async function readMatchableCatalog() {
  const { generation, value } = await readStoredCatalog();
  const wines = decodeEntriesLazily(value.entries);
  // Registers the stored index, which the matcher then finds by `wines`.
  getWineIndex(wines, getCurrentIndexes(value)?.titles);
  return { generation, wines };
}

/**
 * Returns the listed wines without their ratings, for a caller that reads few of them. It is the
 * same array until an import changes the catalog.
 */
export async function getMatchableWines(): Promise<readonly MatchableWine[]> {
  if (!catalog || catalog.generation !== (await readGeneration('catalog'))) {
    catalog = await readMatchableCatalog();
  }
  return catalog.wines;
}
