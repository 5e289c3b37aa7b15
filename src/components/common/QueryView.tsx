import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/queryState';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** Presents data that is already in memory as a query. */
export function toLoadedQuery<Data>(data: Data): QueryState<Data> {
  return { data, error: null, refetch: noop };
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Replaces ErrorState where the query fills only a part of the screen. */
  ErrorComponent?: typeof ErrorState;
  children(data: Data): ReactNode;
}

/** Renders the loading, error and offline states of `query`. Cached data takes precedence. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  ErrorComponent = ErrorState,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? <ErrorComponent error={query.error} onRetry={query.refetch} /> : skeleton;
}
