import { getWinePhotoId, type WinePhoto } from '@corklight/core/cellar/winePhotos';
import { skipToken, useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import { toPhotoUri } from '../device/types';
import { useAccountStore } from '../stores/account';
import { getPhotoStorage } from '../stores/cellar/cellarStore';
import { downloadWinePhoto } from '../stores/cellar/winePhotos';
import { createQueryKey } from '../stores/queryKeys';
import { useReplica } from './useCellar';

/** How long an image stays in memory after it leaves the screen. */
const MEMORY_RETENTION_MS = 30_000;

/** The record of the member's photo of a wine. Null if there is none. */
export function useWinePhoto(wineId: string | undefined): WinePhoto | null {
  const userId = useAccountStore(state => state.user?.id);
  const photo = useReplica(({ contents }) =>
    userId && wineId ? contents.tables.winePhotos.get(getWinePhotoId(userId, wineId)) : undefined,
  );
  return photo && !photo.isDeleted ? photo : null;
}

async function loadPhotoUri(photo: WinePhoto, { client, queryKey, signal }: QueryFunctionContext) {
  let base64 = await getPhotoStorage(photo.userId).readFile(photo.fileId);
  if (base64 === null) {
    client.setQueryData(queryKey, null);
    base64 = await downloadWinePhoto(photo, signal);
  }
  return base64 && toPhotoUri({ base64 });
}

/** The image of `photo`. Undefined while its file is read, and null while the device lacks it. */
export function usePhotoUri(photo: WinePhoto | null): string | null | undefined {
  const { data, isError } = useQuery({
    queryKey: createQueryKey('winePhoto', photo?.fileId),
    queryFn: photo ? context => loadPhotoUri(photo, context) : skipToken,
    staleTime: query => (query.state.data ? Infinity : 0),
    gcTime: MEMORY_RETENTION_MS,
  });
  return isError ? null : data;
}

/** The image of the member's photo of a wine. Null if there is none, or until it has loaded. */
export function useWinePhotoUri(wineId: string | undefined): string | null {
  return usePhotoUri(useWinePhoto(wineId)) ?? null;
}
