import {
  getDiscoverFeedContract,
  listCountriesContract,
  searchCatalogContract,
  searchWineriesContract,
  type SearchFilters,
} from '@corklight/core/catalog';
import { idSchema } from '@corklight/core/primitives';
import type { Taste } from '@corklight/core/taste';
import {
  winerySchema,
  wineSchema,
  wineSummarySchema,
  type Wine,
  type Winery,
  type WineSummary,
} from '@corklight/core/wine';
import { documentId, where } from 'firebase/firestore/lite';
import chunk from 'lodash/chunk';
import { callFunction } from './callFunction';
import { fetchDocument, queryDocuments } from './documents';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

/** `wineId` can come from a link, so an invalid id resolves to null like a missing wine. */
export async function fetchCatalogWine(wineId: string): Promise<Wine | null> {
  return idSchema.safeParse(wineId).success ? fetchDocument('wines', wineId, wineSchema) : null;
}

export async function fetchCatalogWines(wineIds: readonly string[]): Promise<WineSummary[]> {
  const batches = await Promise.all(
    chunk(wineIds, MAX_IDS_PER_QUERY).map(ids =>
      queryDocuments('wines', wineSummarySchema, where(documentId(), 'in', ids)),
    ),
  );
  return batches.flat();
}

export async function fetchWinery(wineryId: string): Promise<Winery | null> {
  return idSchema.safeParse(wineryId).success
    ? fetchDocument('wineries', wineryId, winerySchema)
    : null;
}

export function searchCatalog(text: string, filters: SearchFilters, cursor: string | null) {
  return callFunction(searchCatalogContract, { text, filters, cursor });
}

export function searchWineries(text: string, cursor: string | null) {
  return callFunction(searchWineriesContract, { text, cursor });
}

export async function fetchCountries(): Promise<string[]> {
  return (await callFunction(listCountriesContract, {})).countries;
}

export function fetchDiscoverFeed(palate: Taste | null) {
  return callFunction(getDiscoverFeedContract, { palate });
}
