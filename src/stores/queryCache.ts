import { AppError } from '@corklight/core/errors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { RequestTimeoutError } from '../api/requestTimeoutError';
import { reportError } from '../utils/errorReporting';
import type { QueryName } from './queryKeys';

const STALE_TIME_MS = 30_000;

function reportUnexpectedError(error: unknown, source: string): void {
  if (!(error instanceof AppError)) {
    reportError(error, { kind: 'unhandled', source });
  }
}

function handleMutationError(error: Error): void {
  reportUnexpectedError(error, 'mutation');
  if (error instanceof RequestTimeoutError) {
    // A write that is committed after its timeout contradicts the rollback on screen.
    error.pendingRequest.then(() => queryClient.invalidateQueries(), noop);
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, { queryKey }) => reportUnexpectedError(error, String(queryKey[0])),
  }),
  mutationCache: new MutationCache({ onError: handleMutationError }),
  defaultOptions: {
    // `always` makes an offline request fail visibly instead of pausing.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Marks every query with one of `names` as stale. Resolves once the active ones are refetched. */
export async function invalidateQueries(...names: QueryName[]): Promise<void> {
  await Promise.all(names.map(name => queryClient.invalidateQueries({ queryKey: [name] })));
}

export function clearQueryCache(): void {
  queryClient.clear();
}
