import type { OwnReview } from '@corklight/core/advice/contracts';
import { summarizeHistory } from '@corklight/core/advice/memberHistory';
import type { Opinion } from '@corklight/core/advice/opinions';
import { findOwnRecord, type OwnRecord } from '@corklight/core/advice/ownRecord';
import { EMPTY_TABLES, listLiveRecords } from '@corklight/core/cellar/tables';
import { findWine, type CellarContents } from '@corklight/core/cellar/wineLookup';
import { HOUR_MS } from '@corklight/core/primitives';
import type { WineSummary } from '@corklight/core/wine';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchOwnReviews, fetchRecentFavorites } from '../api/advice';
import { fetchFavoritesVersion, fetchReviewsVersion } from '../api/listVersions';
import { useMember } from '../stores/account';
import { createQueryKey } from '../stores/queryKeys';
import { fetchIfChanged } from '../stores/versionedQueries';
import { waitForIdle } from '../utils/waitForIdle';
import { useIsDownloaded, useReplica } from './useCellar';

const NO_REVIEWS: OwnReview[] = [];
const NO_WINES: WineSummary[] = [];

function useVersionedList<Data extends object>(
  name: 'ownReviews' | 'recentFavorites',
  fetchVersion: (userId: string) => Promise<string>,
  fetchList: () => Promise<Data>,
): Data | undefined {
  const userId = useMember()?.id;
  return useQuery<Data>({
    queryKey: createQueryKey(name, userId),
    queryFn: userId
      ? async ({ queryKey }) => {
          // At app start, sending these requests would delay the first screen.
          await waitForIdle();
          return fetchIfChanged(queryKey, await fetchVersion(userId), fetchList);
        }
      : skipToken,
    // A write on this device invalidates its query, so only other devices' writes wait this long.
    staleTime: HOUR_MS,
  }).data;
}

function useDownloadedReviews(): OwnReview[] | undefined {
  return useVersionedList('ownReviews', fetchReviewsVersion, fetchOwnReviews)?.reviews;
}

function useDownloadedFavorites(): WineSummary[] | undefined {
  return useVersionedList('recentFavorites', fetchFavoritesVersion, fetchRecentFavorites)?.wines;
}

/** The replica's catalog and private wines, without the tables that change with every edit. */
function useStoredWines(): CellarContents {
  const privateWines = useReplica(state => state.contents.tables.privateWines);
  const wines = useReplica(state => state.contents.wines);
  const privateStyles = useReplica(state => state.contents.privateStyles);
  return useMemo(
    () => ({ tables: { ...EMPTY_TABLES, privateWines }, wines, privateStyles }),
    [privateWines, wines, privateStyles],
  );
}

export function useOwnReviews(): OwnReview[] {
  return useDownloadedReviews() ?? NO_REVIEWS;
}

/** Newest first. A private wine comes from the replica, because its edits change no list version. */
export function useRecentFavorites(): WineSummary[] {
  const favorites = useDownloadedFavorites() ?? NO_WINES;
  const storedWines = useStoredWines();
  return useMemo(
    () =>
      favorites.flatMap(wine =>
        storedWines.tables.privateWines.has(wine.id)
          ? (findWine(storedWines, wine.id) ?? [])
          : wine,
      ),
    [favorites, storedWines],
  );
}

/** From the journal on the device, unsent tastings included, and the latest reviews and favorites. */
export function useOpinions(): Opinion[] {
  const tastings = useReplica(state => state.contents.tables.tastings);
  const storedWines = useStoredWines();
  const reviews = useOwnReviews();
  const favorites = useRecentFavorites();
  return useMemo(
    () =>
      summarizeHistory({ tastings: listLiveRecords(tastings), reviews, favorites }, wineId =>
        findWine(storedWines, wineId),
      ),
    [tastings, storedWines, reviews, favorites],
  );
}

/** False while `useOpinions` lacks records that this device has yet to download. */
export function useIsHistoryDownloaded(): boolean {
  const hasTastings = useIsDownloaded('tastings');
  const hasWines = useReplica(state => state.remainingWineCount === 0 && state.syncError === null);
  const hasReviews = useDownloadedReviews() !== undefined;
  const hasFavorites = useDownloadedFavorites() !== undefined;
  return hasTastings && hasWines && hasReviews && hasFavorites;
}

/** The member's tastings, review and bottles of a wine. Null if there are none. */
export function useOwnRecord(wineId: string | null | undefined): OwnRecord | null {
  const tables = useReplica(state => state.contents.tables);
  const reviews = useOwnReviews();
  return wineId ? findOwnRecord(wineId, tables, reviews) : null;
}
