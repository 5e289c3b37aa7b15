import {
  getWinePhotoId,
  MAX_PHOTO_BASE64_LENGTH,
  type WinePhoto,
} from '@corklight/core/cellar/winePhotos';
import { AppError } from '@corklight/core/errors';
import type { WineSummary } from '@corklight/core/wine';
import { fetchPhotoFile } from '../../api/cellar';
import { getDevice } from '../../device/deviceRegistry';
import { UNREADABLE_PHOTO_MESSAGE, type CompressedPhoto } from '../../device/types';
import { reportError } from '../../utils/errorReporting';
import { showDialog } from '../dialog';
import { scanPhotoChoiceFormat } from '../formats/scanPhotoChoice';
import { createMemberStore } from '../persistence';
import { showErrorToast } from '../toast';
import { getPhotoStorage, getReplica } from './cellarStore';
import { submitChange } from './edits';

/** In pixels, largest first. A typical label is about 40 KB at the first. */
const THUMBNAIL_SIDES = [640, 480, 320];
/** A picture that scrolls past within this time is not downloaded. */
const DOWNLOAD_DELAY_MS = 150;

async function createThumbnail(photo: CompressedPhoto): Promise<CompressedPhoto> {
  for (const maxSide of THUMBNAIL_SIDES) {
    const thumbnail = await getDevice().photos.shrinkPhoto(photo, maxSide);
    if (thumbnail.base64.length <= MAX_PHOTO_BASE64_LENGTH) {
      return thumbnail;
    }
  }
  throw new AppError('invalid-argument', UNREADABLE_PHOTO_MESSAGE);
}

/** Makes a small copy of `photo` the member's picture of `wine`. It works offline. */
export async function saveWinePhoto(
  userId: string,
  wine: WineSummary,
  photo: CompressedPhoto,
): Promise<void> {
  const storage = getPhotoStorage(userId);
  const fileId = getDevice().createUuid();
  const recordId = getWinePhotoId(userId, wine.id);
  await storage.saveFile(fileId, (await createThumbnail(photo)).base64);
  try {
    await submitChange(
      userId,
      { kind: 'setPhoto', table: 'winePhotos', recordId, wineId: wine.id, fileId },
      wine,
    );
  } catch (error) {
    await storage.removeFile(fileId);
    throw error;
  }
}

async function hasWinePhoto(userId: string, wineId: string): Promise<boolean> {
  const { tables } = await getReplica(userId).readContents();
  return tables.winePhotos.get(getWinePhotoId(userId, wineId))?.isDeleted === false;
}

export async function removeWinePhoto(userId: string, wine: WineSummary): Promise<void> {
  if (await hasWinePhoto(userId, wine.id)) {
    const recordId = getWinePhotoId(userId, wine.id);
    await submitChange(userId, { kind: 'delete', table: 'winePhotos', recordId }, wine);
  }
}

/** Downloads and stores the image. Resolves to it in base64, or to null if it was removed. */
export async function downloadWinePhoto(
  photo: WinePhoto,
  signal: AbortSignal,
): Promise<string | null> {
  await new Promise<void>(resolve => setTimeout(resolve, DOWNLOAD_DELAY_MS));
  const file = signal.aborted ? null : await fetchPhotoFile(photo);
  if (file?.fileId === photo.fileId) {
    await getPhotoStorage(photo.userId)
      .saveFile(file.fileId, file.base64)
      .catch(error => reportError(error, { kind: 'storage', source: 'winePhoto' }));
  }
  return file?.base64 ?? null;
}

/** `keepsScanPhotos` is null until the member has been asked. */
export const getScanPhotoChoiceStore = createMemberStore(scanPhotoChoiceFormat, {
  keepsScanPhotos: null,
});

async function askToKeepScanPhotos(): Promise<boolean | null> {
  const buttonIndex = await showDialog({
    title: 'Keep your bottle photos?',
    message:
      'A small copy of each bottle you scan becomes its picture in your cellar and journal. Only you see them, and you can change this in Settings.',
    buttons: [
      { label: 'Keep my photos', variant: 'primary' },
      { label: 'No thanks', variant: 'secondary' },
    ],
  });
  return buttonIndex === null ? null : buttonIndex === 0;
}

/**
 * Gives a wine with no photo the one from its confirmed scan, if the member keeps scan photos. The
 * first call asks them. Never rejects.
 */
export async function offerScanPhoto(
  userId: string,
  wine: WineSummary,
  photo: CompressedPhoto,
): Promise<void> {
  const choiceStore = getScanPhotoChoiceStore(userId);
  const keepsScanPhotos = choiceStore.getState().keepsScanPhotos ?? (await askToKeepScanPhotos());
  choiceStore.setState({ keepsScanPhotos });
  try {
    if (keepsScanPhotos && !(await hasWinePhoto(userId, wine.id))) {
      await saveWinePhoto(userId, wine, photo);
    }
  } catch (error) {
    showErrorToast(error);
  }
}
