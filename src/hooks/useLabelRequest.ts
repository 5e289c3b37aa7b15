import { skipToken, useQuery } from '@tanstack/react-query';
import { useKeptPhotoStore } from '../stores/keptPhotos';
import { createQueryKey } from '../stores/queryKeys';
import { readWaitingLabel } from '../stores/scans/waitingScans';

/**
 * Sends the label photo of `scanId` if it is waiting, and again on reconnection. The result arrives
 * in the recent scans, also after the caller has unmounted.
 */
export function useLabelRequest(scanId: string) {
  const waitingScan = useKeptPhotoStore(state => state.bottles.find(scan => scan.id === scanId));
  const { error, isFetching, refetch } = useQuery({
    queryKey: createQueryKey('labelRequest', scanId),
    queryFn: waitingScan?.kind === 'label' ? () => readWaitingLabel(waitingScan) : skipToken,
    gcTime: 0,
  });
  return {
    isWaiting: waitingScan !== undefined || isFetching,
    error: isFetching ? null : error,
    retry: refetch,
  };
}
