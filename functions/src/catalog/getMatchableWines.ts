import type { MatchableWine } from '../matching/wineIndex';
import { readStoredCatalog } from './storage/catalogStore';
import { decodeLabelCatalog, type LabelCatalog } from './storage/labelCatalog';
import { readGeneration, readSnapshot } from './storage/snapshotStore';

let catalog: { generation: string | null; wines: readonly MatchableWine[] } | undefined;

async function readMatchableCatalog() {
  const { generation, value } =
    (await readSnapshot<LabelCatalog>('catalog', { part: 'excerpt' })) ??
    (await readStoredCatalog());
  return { generation, wines: decodeLabelCatalog(value) };
}

/**
 * Returns the listed wines with only the fields that matching a label reads, which a new instance
 * loads sooner than `getCatalogIndex`. It is the same array until an import changes the catalog.
 */
export async function getMatchableWines(): Promise<readonly MatchableWine[]> {
  if (!catalog || catalog.generation !== (await readGeneration('catalog'))) {
    catalog = await readMatchableCatalog();
  }
  return catalog.wines;
}
