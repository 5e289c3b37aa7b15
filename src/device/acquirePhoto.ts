import { AppError } from '@corklight/core/errors';
import { getDevice } from './deviceRegistry';
import type { SourcePhoto } from './types';

export type PhotoSource = 'camera' | 'library';

/** Resolves to null if the user cancels. */
export async function acquirePhoto(source: PhotoSource): Promise<SourcePhoto | null> {
  const { camera, photos } = getDevice();
  if (source === 'library') {
    return (await photos.pickPhotos(1))[0] ?? null;
  }
  if ((await camera.requestPermission()) !== 'granted') {
    throw new AppError(
      'permission-denied',
      'Allow the camera in your phone’s settings, or pick from your photos.',
    );
  }
  return photos.capturePhoto();
}
