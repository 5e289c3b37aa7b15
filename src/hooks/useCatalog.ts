import type { SearchFilters } from '@corklight/core/catalog';
import { useQuery } from '@tanstack/react-query';
import { fetchCountries, fetchWinery, searchCatalog, searchWineries } from '../api/catalog';
import { invalidateQueries } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { usePagedQuery } from './usePagedQuery';

// Each text and filter has its own key, so a late reply cannot replace a newer search.
export function useCatalogSearch(text: string, filters: SearchFilters) {
  return usePagedQuery(createQueryKey('catalogSearch', text, filters), async cursor => {
    const { wines, ...page } = await searchCatalog(text, filters, cursor);
    return { ...page, items: wines };
  });
}

export function useWinerySearch(text: string) {
  return usePagedQuery(createQueryKey('winerySearch', text), async cursor => {
    const { wineries, ...page } = await searchWineries(text, cursor);
    return { ...page, items: wineries };
  });
}

export function useWinery(wineryId: string) {
  return useQuery({
    queryKey: createQueryKey('winery', wineryId),
    queryFn: () => fetchWinery(wineryId),
  });
}

export function useCountries() {
  return useQuery({ queryKey: createQueryKey('countries'), queryFn: fetchCountries });
}

/** Call after a wine's averages change. */
export function invalidateRatings(): void {
  void invalidateQueries('wine', 'catalogSearch', 'discoverFeed');
}
