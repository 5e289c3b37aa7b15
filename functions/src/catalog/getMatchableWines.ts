import { getWineIndex, type MatchableWine } from '../matching/wineIndex';
import { readPublishedCatalog } from './storage/catalogStore';
import { decodeLabelCatalog, type LabelCatalog } from './storage/labelCatalog';
import { readGeneration, readSnapshot } from './storage/snapshotStore';

let catalog: { generation: string | null; wines: readonly MatchableWine[] } | undefined;

async function readMatchableCatalog() {
  const excerpt = await readSnapshot<LabelCatalog>('index', 'excerpt');
  const wines = excerpt && decodeLabelCatalog(excerpt.value);
  if (wines) {
    return { generation: excerpt.generation, wines };
  }
  const { generation, entries, indexes } = await readPublishedCatalog();
  // Registers the stored index, which the matcher then finds by `entries`.
  getWineIndex(entries, indexes?.titles);
  return { generation, wines: entries };
}

/**
 * Returns the listed wines with only the fields that matching a label reads. A new instance loads
 * them sooner than `getCatalogIndex`, because it decodes only those that are read. It is the same
 * array until an import changes the catalog.
 */
export async function getMatchableWines(): Promise<readonly MatchableWine[]> {
  if (!catalog || catalog.generation !== (await readGeneration('index'))) {
    catalog = await readMatchableCatalog();
  }
  return catalog.wines;
}
