import { buildCoreVocabulary } from '../../matching/coreVocabulary';
import { Postings } from '../../matching/postings';
import { getWineIndex, type MatchableWine, type StoredWineIndex } from '../../matching/wineIndex';
import { decodeLazyRows, encodeLazyTable, type LazyTable } from './lazyTable';
import { INDEX_FORMAT, type StoredCatalog } from './storedCatalog';

/** The part of a `StoredCatalog` that matching a label reads. */
export interface LabelCatalog {
  wines: LazyTable;
  indexFormat: string;
  titles: StoredWineIndex;
}

const MATCHABLE_FIELDS: (keyof MatchableWine)[] = [
  'id',
  'name',
  'wineryName',
  'type',
  'country',
  'region',
  'grapes',
  'curatedTier',
  'isFlagship',
  'sources',
];

/** `stored` is the encoded form of `wines`. */
export function encodeLabelCatalog(wines: MatchableWine[], stored: StoredCatalog): LabelCatalog {
  const { titles } = stored.indexes;
  const coreVocabulary = buildCoreVocabulary(wines, new Postings(titles.postings));
  return {
    wines: encodeLazyTable(stored.entries, MATCHABLE_FIELDS),
    indexFormat: stored.indexFormat,
    titles: { ...titles, coreVocabulary },
  };
}

/** Returns null if other rules than today's built the index. */
export function decodeLabelCatalog(catalog: LabelCatalog): readonly MatchableWine[] | null {
  if (catalog.indexFormat !== INDEX_FORMAT) {
    return null;
  }
  const wines = decodeLazyRows<MatchableWine>(catalog.wines);
  // Registers the stored index, which the matcher then finds by `wines`.
  getWineIndex(wines, catalog.titles);
  return wines;
}
