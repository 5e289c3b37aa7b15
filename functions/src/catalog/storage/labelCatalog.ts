import pick from 'lodash/pick';
import { getWineIndex, type MatchableWine, type StoredWineIndex } from '../../matching/wineIndex';
import { INDEX_FORMAT, type StoredCatalog } from './storedCatalog';
import { decodeEntriesLazily } from './storedEntries';

/** The part of a `StoredCatalog` that matching a label reads. */
export interface LabelCatalog extends Pick<StoredCatalog, 'entries' | 'indexFormat'> {
  indexes: { titles: StoredWineIndex };
}

const MATCHABLE_FIELDS: Record<keyof MatchableWine, true> = {
  id: true,
  name: true,
  wineryName: true,
  type: true,
  country: true,
  region: true,
  grapes: true,
  sweetness: true,
  curatedTier: true,
  isFlagship: true,
  sources: true,
};

export function extractLabelCatalog({
  entries,
  indexFormat,
  indexes,
}: StoredCatalog): LabelCatalog {
  return {
    entries: { ...entries, columns: pick(entries.columns, Object.keys(MATCHABLE_FIELDS)) },
    indexFormat,
    indexes: { titles: indexes.titles },
  };
}

export function decodeLabelCatalog(catalog: LabelCatalog): readonly MatchableWine[] {
  const wines = decodeEntriesLazily(catalog.entries);
  if (catalog.indexFormat === INDEX_FORMAT) {
    // Registers the stored index, which the matcher then finds by `wines`.
    getWineIndex(wines, catalog.indexes.titles);
  }
  return wines;
}
