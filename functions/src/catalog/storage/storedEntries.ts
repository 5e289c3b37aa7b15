import { EMPTY_RATINGS, type Ratings } from '@corklight/core/ratings';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import { unratedEntrySchema, type CatalogEntry, type UnratedEntry } from '../catalogEntry';
import { decodeColumns, encodeTable, type CellReaders, type Table } from './columns';

export const ENTRY_DEFAULTS = mapValues(
  unratedEntrySchema.shape,
  field => field.safeParse(undefined).data ?? null,
);

export function encodeEntries(entries: UnratedEntry[]): Table {
  return encodeTable(entries, unratedEntrySchema.keyof().options);
}

/** One object literal is several times faster than a loop over the fields. */
function decodeEntry(
  columns: CellReaders<UnratedEntry>,
  index: number,
  ratings: Ratings = EMPTY_RATINGS,
): CatalogEntry {
  return {
    id: columns.id(index),
    name: columns.name(index),
    wineryId: columns.wineryId(index),
    wineryName: columns.wineryName(index),
    type: columns.type(index),
    country: columns.country(index),
    region: columns.region(index),
    grapes: columns.grapes(index),
    styleId: columns.styleId(index),
    abv: columns.abv(index),
    typicalPriceUsd: columns.typicalPriceUsd(index),
    isPriceEstimated: columns.isPriceEstimated(index),
    imageUrl: columns.imageUrl(index),
    vintage: columns.vintage(index),
    isNonVintage: columns.isNonVintage(index),
    sweetness: columns.sweetness(index),
    acidity: columns.acidity(index),
    tannin: columns.tannin(index),
    body: columns.body(index),
    barcodes: columns.barcodes(index),
    curatedTier: columns.curatedTier(index),
    isFlagship: columns.isFlagship(index),
    sources: columns.sources(index),
    ratingAvg: ratings.ratingAvg,
    ratingCount: ratings.ratingCount,
    ratingByTier: ratings.ratingByTier,
  };
}

export function decodeEntries(table: Table): CatalogEntry[] {
  const columns = decodeColumns<UnratedEntry>(table, ENTRY_DEFAULTS);
  return times(table.rowCount, index => decodeEntry(columns, index));
}

/** For a caller that reads few entries: returns an array that decodes each when it is first read. */
export function decodeEntriesLazily(table: Table): readonly CatalogEntry[] {
  const columns = decodeColumns<UnratedEntry>(table, ENTRY_DEFAULTS);
  const getEntry = memoizeByKey((index: number) => decodeEntry(columns, index));
  const isIndex = (key: string | symbol) =>
    typeof key === 'string' && /^\d+$/.test(key) && Number(key) < table.rowCount;
  return new Proxy(new Array<CatalogEntry>(table.rowCount), {
    get: (entries, key) => (isIndex(key) ? getEntry(Number(key)) : Reflect.get(entries, key)),
    has: (entries, key) => isIndex(key) || key in entries,
  });
}

/**
 * For a caller that reads few fields of many entries: returns views, which read each field from its
 * column. The fields are inherited getters, so call `decodeView` before spreading or returning one.
 */
export function createEntryViews(table: Table) {
  const columns = decodeColumns<UnratedEntry>(table, ENTRY_DEFAULTS);
  class EntryView {
    readonly index: number;

    constructor(index: number) {
      this.index = index;
    }
  }
  for (const [field, readCell] of Object.entries(columns)) {
    Object.defineProperty(EntryView.prototype, field, {
      get(this: EntryView) {
        return readCell(this.index);
      },
    });
  }
  const ratingColumns: Record<keyof Ratings, { [index: number]: unknown }> = {
    ratingAvg: new Float64Array(table.rowCount),
    ratingCount: new Uint32Array(table.rowCount),
    ratingByTier: new Array(table.rowCount).fill(EMPTY_RATINGS.ratingByTier),
  };
  for (const [field, cells] of Object.entries(ratingColumns)) {
    Object.defineProperty(EntryView.prototype, field, {
      get(this: EntryView) {
        return cells[this.index];
      },
      set(this: EntryView, value: unknown) {
        cells[this.index] = value;
      },
    });
  }
  const views = times<CatalogEntry>(
    table.rowCount,
    index => new EntryView(index) as EntryView & CatalogEntry,
  );

  /** Returns the plain entry, which replaces `view` in `views`. */
  function decodeView(view: CatalogEntry): CatalogEntry {
    if (!(view instanceof EntryView)) {
      return view;
    }
    views[view.index] = decodeEntry(columns, view.index, view);
    return views[view.index];
  }
  return { views, decodeView };
}
