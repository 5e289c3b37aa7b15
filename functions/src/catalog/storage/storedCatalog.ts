import type { WinerySummary } from '@corklight/core/catalog';
import { listAliasRules } from '@corklight/core/names/aliases';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import mapValues from 'lodash/mapValues';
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
import { decodeTable, encodeTable, type Table } from './columns';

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

/** Raise it when `PrebuiltIndexes` or the tokenizer changes. A change of the aliases is detected. */
const INDEX_VERSION = 1;
export const INDEX_FORMAT = hashText(JSON.stringify([INDEX_VERSION, listAliasRules()]));

const ENTRY_FIELDS = unratedEntrySchema.keyof().options;
export const ENTRY_DEFAULTS = {
  ...mapValues(unratedEntrySchema.shape, field => field.safeParse(undefined).data ?? null),
  ...EMPTY_RATINGS,
};
const WINERY_TEMPLATE = { id: '', name: '', country: '', region: '', wineCount: 0 };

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
  return decodeTable<WinerySummary>(table, WINERY_TEMPLATE);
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
    entries: decodeTable<CatalogEntry>(stored.entries, ENTRY_DEFAULTS),
    withdrawnWines: decodeTable<CatalogEntry>(stored.withdrawnEntries, ENTRY_DEFAULTS).map(
      (entry, index) => ({ entry, mergedIntoId: stored.mergedIntoIds[index] }),
    ),
    indexes: stored.indexFormat === INDEX_FORMAT ? stored.indexes : null,
  };
}
