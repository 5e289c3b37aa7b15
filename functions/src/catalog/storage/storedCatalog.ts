import type { WinerySummary } from '@corklight/core/catalog';
import { listAliasRules } from '@corklight/core/names/aliases';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import { hashText } from '../../../../server_core/hashText';
import { summarizeWineries } from '../../../../server_core/wineries';
import { buildCoreVocabulary } from '../../matching/coreVocabulary';
import { packStrings } from '../../matching/packedStrings';
import { buildPostings, Postings, type StoredPostings } from '../../matching/postings';
import { buildWineIndex, type StoredWineIndex } from '../../matching/wineIndex';
import type { CatalogContents, UnratedEntry } from '../catalogEntry';
import { createContextTokenizer } from '../search/contextTokens';
import { decodeColumns, encodeTable, type Table } from './columns';
import { decodeEntries, encodeEntries } from './storedEntries';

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

/** The value that an import publishes. */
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

function buildTitles(entries: UnratedEntry[]): StoredWineIndex {
  const titles = buildWineIndex(entries);
  const coreVocabulary = buildCoreVocabulary(entries, new Postings(titles.postings));
  return { ...titles, coreVocabulary: mapValues(coreVocabulary, packStrings) };
}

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

export function encodeCatalog({ entries, withdrawnWines }: CatalogContents): StoredCatalog {
  return {
    entries: encodeEntries(entries),
    withdrawnEntries: encodeEntries(withdrawnWines.map(wine => wine.entry)),
    mergedIntoIds: withdrawnWines.map(wine => wine.mergedIntoId),
    indexFormat: INDEX_FORMAT,
    indexes: {
      titles: buildTitles(entries),
      contexts: buildContexts(entries),
      wineries: buildWineryIndex(entries),
    },
  };
}

/** Returns null if other rules than today's built the indexes. */
export function getCurrentIndexes(stored: StoredCatalog): PrebuiltIndexes | null {
  return stored.indexFormat === INDEX_FORMAT ? stored.indexes : null;
}

export function decodeWithdrawnWines({ withdrawnEntries, mergedIntoIds }: StoredCatalog) {
  return decodeEntries(withdrawnEntries).map((entry, index) => ({
    entry,
    mergedIntoId: mergedIntoIds[index],
  }));
}
