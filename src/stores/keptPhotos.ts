import { AppError } from '@corklight/core/errors';
import { MAX_LIST_PHOTOS } from '@corklight/core/list_scans/listScan';
import { getDevice } from '../device/deviceRegistry';
import type { SourcePhoto } from '../device/types';
import { keptPhotosFormat } from './formats/keptPhotos';
import { createPersistedStore } from './persistence';

export type PhotoKind = 'label' | 'list';

const MAX_PHOTO_COUNTS: Record<PhotoKind, number> = { label: 20, list: MAX_LIST_PHOTOS };

/** The ids of photos that the server has not read yet. Their bytes are in the blob store. */
export const useKeptPhotoStore = createPersistedStore(keptPhotosFormat, {
  label: [],
  list: [],
  meal: '',
});

function getBlobKey(photoId: string): string {
  return `photo-${photoId}`;
}

/** Compresses and stores `photo`, and resolves to its id. */
export async function keepPhoto(kind: PhotoKind, photo: SourcePhoto): Promise<string> {
  if (useKeptPhotoStore.getState()[kind].length >= MAX_PHOTO_COUNTS[kind]) {
    throw new AppError(
      'resource-exhausted',
      `You can keep ${MAX_PHOTO_COUNTS[kind]} ${kind} photos. Read or remove one first.`,
    );
  }
  const device = getDevice();
  const { base64 } = await device.photos.compressPhoto(photo);
  const photoId = device.createUuid();
  await device.blobStore.setItem(getBlobKey(photoId), base64);
  useKeptPhotoStore.setState(state => ({ [kind]: [...state[kind], photoId] }));
  return photoId;
}

/** Resolves to the JPEG in base64. */
export async function readKeptPhoto(photoId: string): Promise<string> {
  const base64 = await getDevice().blobStore.getItem(getBlobKey(photoId));
  if (base64 === null) {
    throw new AppError('invalid-argument', 'That photo is no longer on this phone.');
  }
  return base64;
}

export async function discardPhotos(photoIds: readonly string[]): Promise<void> {
  const isKept = (photoId: string) => !photoIds.includes(photoId);
  useKeptPhotoStore.setState(({ label, list }) => ({
    label: label.filter(isKept),
    list: list.filter(isKept),
  }));
  await Promise.allSettled(
    photoIds.map(photoId => getDevice().blobStore.removeItem(getBlobKey(photoId))),
  );
}

export function setDraftMeal(meal: string): void {
  useKeptPhotoStore.setState({ meal });
}

export function clearKeptPhotos(): void {
  const { label, list } = useKeptPhotoStore.getState();
  setDraftMeal('');
  void discardPhotos([...label, ...list]);
}
