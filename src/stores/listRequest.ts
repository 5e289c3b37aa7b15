import omitBy from 'lodash/omitBy';
import { create } from 'zustand';
import { parseWineList } from '../api/listScans';
import { discardPhotos, keptPhotoStores, readKeptPhoto } from './keptPhotos';
import { handleListChange } from './listScanCache';

/** A call of `parseWineList`. It outlives the screen that started it. */
export type ListRequest =
  | { status: 'pending'; pageCount: number; completedPageCount: number | null }
  | { status: 'done'; listScanId: string }
  | { status: 'failed'; error: unknown; photoIds: string[] };

/** The latest request of each member, by user id, until its outcome is seen. */
export const useListRequestStore = create<Record<string, ListRequest | undefined>>(() => ({}));

/** Forgets the request that produced the list `listScanId`, which the member has now opened. */
export function acknowledgeListResult(listScanId: string): void {
  const isAcknowledged = (request?: ListRequest) =>
    request?.status === 'done' && request.listScanId === listScanId;
  useListRequestStore.setState(requests => omitBy(requests, isAcknowledged), true);
}

/** Sends the kept pages and meal, and resolves to the new list's id. A failure keeps both. */
export async function submitListPhotos(userId: string): Promise<string> {
  const photoStore = keptPhotoStores.getMemberStore(userId);
  const { list: photoIds, meal } = photoStore.getState();
  const setRequest = (request: ListRequest) => useListRequestStore.setState({ [userId]: request });
  const setProgress = (completedPageCount: number | null) =>
    setRequest({ status: 'pending', pageCount: photoIds.length, completedPageCount });
  try {
    setProgress(null);
    const images = await Promise.all(photoIds.map(readKeptPhoto));
    const listScan = await parseWineList(images, meal, setProgress);
    handleListChange(listScan);
    photoStore.setState({ meal: '' });
    await discardPhotos(photoIds, photoStore);
    setRequest({ status: 'done', listScanId: listScan.id });
    return listScan.id;
  } catch (error) {
    setRequest({ status: 'failed', error, photoIds });
    throw error;
  }
}
