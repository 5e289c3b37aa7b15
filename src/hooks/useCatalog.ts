import type { SearchFilters } from '@corklight/core/catalog';
import { pickTaste } from '@corklight/core/taste';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import {
  fetchCountries,
  fetchDiscoverFeed,
  fetchWinery,
  searchCatalog,
  searchWineries,
} from '../api/catalog';
import { useMember } from '../stores/account';
import { queryClient } from '../stores/queryCache';
import { usePalate } from './usePalate';
import { useRefetchOnFocus } from './useRefetchOnFocus';

interface ResultPage<Item> {
  items: Item[];
  totalCount: number;
  nextCursor: string | null;
}

// Each text and filter has its own key, so a late reply cannot replace a newer search.
function usePagedResults<Item extends { id: string }>(
  queryKey: unknown[],
  fetchPage: (cursor: string | null) => Promise<ResultPage<Item>>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  const pages = query.data?.pages;
  const data = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap(page => page.items),
        'id',
      ),
    [pages],
  );
  return { ...query, data, totalCount: pages?.[0]?.totalCount };
}

export function useCatalogSearch(text: string, filters: SearchFilters) {
  return usePagedResults(['catalogSearch', text, filters], async cursor => {
    const { wines, ...page } = await searchCatalog(text, filters, cursor);
    return { ...page, items: wines };
  });
}

export function useWinerySearch(text: string) {
  return usePagedResults(['winerySearch', text], async cursor => {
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
