import type { WinerySummary } from '@corklight/core/catalog';
import { listAliasRules } from '@corklight/core/names/aliases';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import { hashText } from '../../../../server_core/hashText';
import { summarizeWineries } from '../../../../server_core/wineries';
import { buildPostings, type StoredPostings } from '../../matching/postings';
import { buildWineIndex, type StoredWineIndex } from '../../matching/wineIndex';
import {
  unratedEntrySchema,
  type CatalogContents,
  type CatalogEntry,
  type UnratedEntry,
} from '../catalogEntry';
import { createContextTokenizer } from '../search/contextTokens';
import { decodeColumns, encodeTable, type Table } from './columns';

export interface StoredWineries {
  table: Table;
  titles: StoredPostings;
  contexts: StoredPostings;
}

/** What an import computes so that a function instance need not. */
export interface PrebuiltIndexes {
  titles: StoredWineIndex;
  contexts: StoredPostings;
  wineries: StoredWineries;
}

/** The JSON that an import publishes. */
export interface StoredCatalog {
  entries: Table;
  withdrawnEntries: Table;
  mergedIntoIds: (string | null)[];
  /** The `INDEX_FORMAT` of the code that built `indexes`. */
  indexFormat: string;
  indexes: PrebuiltIndexes;
}

/** Raise it when `PrebuiltIndexes`, `LabelCatalog` or the tokenizer changes. A change of the aliases is detected. */
const INDEX_VERSION = 1;
export const INDEX_FORMAT = hashText(JSON.stringify([INDEX_VERSION, listAliasRules()]));

const ENTRY_FIELDS = unratedEntrySchema.keyof().options;
export const ENTRY_DEFAULTS = {
  ...mapValues(unratedEntrySchema.shape, field => field.safeParse(undefined).data ?? null),
  ...EMPTY_RATINGS,
};

export function buildContexts(entries: UnratedEntry[]): StoredPostings {
  return buildPostings(entries, createContextTokenizer());
}

export function buildWineryIndex(entries: UnratedEntry[]): StoredWineries {
  const wineries = summarizeWineries(entries);
  return {
    table: encodeTable(wineries, ['id', 'name', 'country', 'region', 'wineCount']),
    titles: buildPostings(wineries, ({ name }) => tokenizeName(name)),
    contexts: buildPostings(wineries, ({ region, country }) =>
      tokenizeName(`${region} ${country}`),
    ),
  };
}

export function decodeWineries({ table }: StoredWineries): WinerySummary[] {
  const columns = decodeColumns<WinerySummary>(table);
  return times(table.rowCount, index => ({
    id: columns.id(index),
    name: columns.name(index),
    country: columns.country(index),
    region: columns.region(index),
    wineCount: columns.wineCount(index),
  }));
}

/** One object literal is several times faster than a loop over the fields. */
function decodeEntries(table: Table): CatalogEntry[] {
  const columns = decodeColumns<CatalogEntry>(table, ENTRY_DEFAULTS);
  const decodeEntry = (index: number): CatalogEntry => ({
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
    ratingAvg: columns.ratingAvg(index),
    ratingCount: columns.ratingCount(index),
    ratingByTier: columns.ratingByTier(index),
  });
  // Unless V8 has seen a fraction in this field, the first average makes it reallocate every entry.
  decodeEntry(0).ratingAvg = 0.5;
  return times(table.rowCount, decodeEntry);
}

export function encodeCatalog({ entries, withdrawnWines }: CatalogContents): StoredCatalog {
  return {
    entries: encodeTable(entries, ENTRY_FIELDS),
    withdrawnEntries: encodeTable(
      withdrawnWines.map(wine => wine.entry),
      ENTRY_FIELDS,
    ),
    mergedIntoIds: withdrawnWines.map(wine => wine.mergedIntoId),
    indexFormat: INDEX_FORMAT,
    indexes: {
      titles: buildWineIndex(entries),
      contexts: buildContexts(entries),
      wineries: buildWineryIndex(entries),
    },
  };
}

/** The entries have no ratings yet. `indexes` is null if other rules than today's built them. */
export function decodeCatalog(
  stored: StoredCatalog,
): CatalogContents<CatalogEntry> & { indexes: PrebuiltIndexes | null } {
  return {
    entries: decodeEntries(stored.entries),
    withdrawnWines: decodeEntries(stored.withdrawnEntries).map((entry, index) => ({
      entry,
      mergedIntoId: stored.mergedIntoIds[index],
    })),
    indexes: stored.indexFormat === INDEX_FORMAT ? stored.indexes : null,
  };
}
