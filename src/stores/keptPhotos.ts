import { AppError } from '@corklight/core/errors';
import { MAX_LIST_PHOTOS } from '@corklight/core/list_scans/listScan';
import difference from 'lodash/difference';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import { getDevice } from '../device/deviceRegistry';
import type { CompressedPhoto, SourcePhoto } from '../device/types';
import { createUserStore } from './createUserStore';
import { keptPhotosFormat } from './formats/keptPhotos';

/** The bottle scans and list pages that the server has not read yet. Photos are in the blob store. */
export const keptPhotoStores = createUserStore(
  keptPhotosFormat,
  { bottles: [], list: [], meal: '' },
  (guest, member) => ({
    bottles: unionBy(member.bottles, guest.bottles, 'id'),
    list: union(member.list, guest.list),
    meal: member.meal || guest.meal,
  }),
);
export const useKeptPhotoStore = keptPhotoStores.useCurrentState;

function getBlobKey(photoId: string): string {
  return `photo-${photoId}`;
}

/** Resolves to the id of the stored photo. */
export async function savePhotoFile({ base64 }: CompressedPhoto): Promise<string> {
  const photoId = getDevice().createUuid();
  await getDevice().blobStore.setItem(getBlobKey(photoId), base64);
  return photoId;
}

export async function removePhotoFiles(photoIds: readonly string[]): Promise<void> {
  await Promise.allSettled(
    photoIds.map(photoId => getDevice().blobStore.removeItem(getBlobKey(photoId))),
  );
}

/** Resolves to the JPEG in base64. */
export async function readKeptPhoto(photoId: string): Promise<string> {
  const base64 = await getDevice().blobStore.getItem(getBlobKey(photoId));
  if (base64 === null) {
    throw new AppError('invalid-argument', 'That photo is no longer on this phone.');
  }
  return base64;
}

/** Compresses `photo` and stores it as the next page of the wine list. */
export async function keepListPhoto(photo: SourcePhoto): Promise<void> {
  const store = keptPhotoStores.getCurrentStore();
  const compressedPhoto = await getDevice().photos.compressPhoto(photo);
  if (store.getState().list.length >= MAX_LIST_PHOTOS) {
    throw new AppError(
      'resource-exhausted',
      `You can keep ${MAX_LIST_PHOTOS} list photos. Read or remove one first.`,
    );
  }
  const photoId = await savePhotoFile(compressedPhoto);
  store.setState(({ list }) => ({ list: [...list, photoId] }));
}

/** Removes list pages or waiting bottle scans, with their photos. */
export function discardPhotos(
  photoIds: readonly string[],
  store = keptPhotoStores.getCurrentStore(),
): Promise<void> {
  store.setState(({ bottles, list }) => ({
    bottles: bottles.filter(scan => !photoIds.includes(scan.id)),
    list: difference(list, photoIds),
  }));
  return removePhotoFiles(photoIds);
}

export function setDraftMeal(meal: string): void {
  keptPhotoStores.getCurrentStore().setState({ meal });
}
