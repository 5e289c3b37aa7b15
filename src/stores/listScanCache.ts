import type { ListScan } from '@corklight/core/list_scans/listScan';
import { getMember } from './account';
import { invalidateQueries, queryClient } from './queryCache';
import { createQueryKey } from './queryKeys';

export function cacheListScan(listScan: ListScan): void {
  // A reply can arrive after its member signed out.
  if (listScan.userId === getMember()?.id) {
    queryClient.setQueryData(createQueryKey('listScan', listScan.id), listScan);
  }
}

export function handleListChange(listScan: ListScan): void {
  cacheListScan(listScan);
  void invalidateQueries('listScans');
}
