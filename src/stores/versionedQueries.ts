import { DAY_MS } from '@corklight/core/primitives';
import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { queryClient } from './queryCache';
import type { QueryName } from './queryKeys';

/** A version does not cover the catalog wines inside the data, so older data is downloaded again. */
export const MAX_VERSIONED_AGE_MS = 7 * DAY_MS;

/** The fields that fetchIfChanged adds to a query's data. */
export const versionFieldsSchema = z.object({
  version: z.string().nullable().default(null),
  downloadedAt: z.number().default(0),
});
type VersionFields = z.infer<typeof versionFieldsSchema>;

/** Resolves to the cached data of `queryKey` if it has the server's `version`, or else downloads it. */
export async function fetchIfChanged<Data extends object>(
  queryKey: QueryKey,
  version: string,
  fetchData: () => Promise<Data>,
): Promise<Data & VersionFields> {
  const cachedData = queryClient.getQueryData<Data & VersionFields>(queryKey);
  const isCurrent =
    cachedData?.version === version &&
    Math.abs(Date.now() - cachedData.downloadedAt) < MAX_VERSIONED_AGE_MS;
  return isCurrent ? cachedData : { ...(await fetchData()), version, downloadedAt: Date.now() };
}

/** Makes the next fetch of each query named `name` download its data. */
export function clearQueryVersion(name: QueryName): void {
  queryClient.setQueriesData<VersionFields>(
    { queryKey: [name] },
    data => data && { ...data, version: null },
  );
}
