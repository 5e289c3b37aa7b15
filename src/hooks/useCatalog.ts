import type { SearchFilters } from '@corklight/core/catalog';
import { pickTaste } from '@corklight/core/taste';
import { useQuery } from '@tanstack/react-query';
import {
  fetchCountries,
  fetchDiscoverFeed,
  fetchWinery,
  searchCatalog,
  searchWineries,
} from '../api/catalog';
import { useMember } from '../stores/account';
import { queryClient } from '../stores/queryCache';
import { usePagedQuery } from './usePagedQuery';
import { usePalate } from './usePalate';
import { useRefetchOnFocus } from './useRefetchOnFocus';

// Each text and filter has its own key, so a late reply cannot replace a newer search.
export function useCatalogSearch(text: string, filters: SearchFilters) {
  return usePagedQuery(['catalogSearch', text, filters], async cursor => {
    const { wines, ...page } = await searchCatalog(text, filters, cursor);
    return { ...page, items: wines };
  });
}

export function useWinerySearch(text: string) {
  return usePagedQuery(['winerySearch', text], async cursor => {
    const { wineries, ...page } = await searchWineries(text, cursor);
    return { ...page, items: wineries };
  });
}

export function useWinery(wineryId: string) {
  return useQuery({ queryKey: ['winery', wineryId], queryFn: () => fetchWinery(wineryId) });
}

export function useCountries() {
  return useQuery({ queryKey: ['countries'], queryFn: fetchCountries });
}

export function useDiscoverFeed() {
  const userId = useMember()?.id ?? null;
  const palate = usePalate();
  const taste = palate && pickTaste(palate);
  useRefetchOnFocus('discoverFeed');
  return useQuery({
    queryKey: ['discoverFeed', userId, taste],
    queryFn: () => fetchDiscoverFeed(taste),
  });
}

/** Call after a tasting or review, which removes a wine from the picks. */
export function invalidateDiscoverFeed(): void {
  void queryClient.invalidateQueries({ queryKey: ['discoverFeed'] });
}

/** Call after a wine's averages change. */
export function invalidateRatings(): void {
  for (const rootKey of ['wine', 'wineSummaries', 'catalogSearch', 'discoverFeed']) {
    void queryClient.invalidateQueries({ queryKey: [rootKey] });
  }
}
