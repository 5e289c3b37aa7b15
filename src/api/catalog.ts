import {
  getWinesContract,
  listCountriesContract,
  MAX_WINES_PER_REQUEST,
  searchCatalogContract,
  searchWineriesContract,
  type SearchFilters,
} from '@corklight/core/catalog';
import { COLLECTIONS } from '@corklight/core/collections';
import { idSchema } from '@corklight/core/primitives';
import { winerySchema, wineSchema, type Wine, type Winery } from '@corklight/core/wine';
import chunk from 'lodash/chunk';
import { callFunction } from './callFunction';
import { fetchDocument } from './documents';

const wineDocumentSchema = wineSchema.extend({ mergedIntoId: idSchema.optional() });

/**
 * The id of a merged wine resolves to the wine that replaced it. `wineId` can come from a link, so
 * an invalid id resolves to null like a missing wine.
 */
export async function fetchCatalogWine(wineId: string): Promise<Wine | null> {
  if (!idSchema.safeParse(wineId).success) {
    return null;
  }
  const wine = await fetchDocument(COLLECTIONS.wines, wineId, wineDocumentSchema);
  return wine?.mergedIntoId ? fetchCatalogWine(wine.mergedIntoId) : wine;
}

/** Ids with no wine are omitted. */
export async function fetchCatalogWines(wineIds: readonly string[]): Promise<Wine[]> {
  const responses = await Promise.all(
    chunk(wineIds, MAX_WINES_PER_REQUEST).map(ids =>
      callFunction(getWinesContract, { wineIds: ids }),
    ),
  );
  return responses.flatMap(response => response.wines);
}

export async function fetchWinery(wineryId: string): Promise<Winery | null> {
  return idSchema.safeParse(wineryId).success
    ? fetchDocument(COLLECTIONS.wineries, wineryId, winerySchema)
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
