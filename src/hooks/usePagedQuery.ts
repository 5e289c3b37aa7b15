import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

interface ResultPage<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
  totalCount?: number;
}

/** An infinite query whose `data` is the items of all loaded pages, as QueryList expects. */
export function usePagedQuery<Item extends { id: string }, Cursor = string, Extra = unknown>(
  queryKey: unknown[],
  fetchPage: (cursor: Cursor | null) => Promise<ResultPage<Item, Cursor> & Extra>,
  { enabled = true } = {},
) {
  type Page = ResultPage<Item, Cursor> & Extra;
  const query = useInfiniteQuery<
    Page,
    Error,
    InfiniteData<Page>,
    unknown[],
    { cursor: Cursor | null }
  >({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam.cursor),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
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
  return { ...query, data, firstPage: pages?.[0], totalCount: pages?.[0]?.totalCount };
}
