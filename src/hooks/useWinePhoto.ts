import { getWinePhotoId, type WinePhoto } from '@corklight/core/cellar/winePhotos';
import { skipToken, useQuery } from '@tanstack/react-query';
import { toPhotoUri } from '../device/types';
import { useAccountStore } from '../stores/account';
import { readWinePhoto } from '../stores/cellar/winePhotos';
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

/** The image of the member's photo of a wine. Null if there is none, or until it has loaded. */
export function useWinePhotoUri(wineId: string | undefined): string | null {
  const photo = useWinePhoto(wineId);
  const { data } = useQuery({
    queryKey: createQueryKey('winePhoto', photo?.fileId),
    queryFn: photo
      ? async ({ signal }) => {
          const base64 = await readWinePhoto(photo, signal);
          return base64 && toPhotoUri({ base64 });
        }
      : skipToken,
    staleTime: Infinity,
    gcTime: MEMORY_RETENTION_MS,
  });
  return data ?? null;
}
