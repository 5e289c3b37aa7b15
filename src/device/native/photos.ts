import ImageResizer from '@bam.tech/react-native-image-resizer';
import { AppError } from '@corklight/core/errors';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  MAX_PHOTO_WIDTH,
  UNREADABLE_PHOTO_MESSAGE,
  type CompressedPhoto,
  type PhotoService,
  type SourcePhoto,
} from '../types';

/** Keeps a long screenshot legible and within the server's pixel limit. */
const MAX_PHOTO_HEIGHT = 4 * MAX_PHOTO_WIDTH;
const JPEG_QUALITY = 85;
/** The resizer applies the EXIF orientation itself, before it scales. */
const EXTRA_ROTATION_DEGREES = 0;
const KEEP_METADATA = false;

/** Ignores failures, since the system eventually purges the temporary directories. */
async function deleteTemporaryFiles(uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map(uri => FileSystem.unlink(uri)));
}

/** The system picker needs no permission and returns temporary copies of the chosen photos. */
async function pickPhotos(maxCount: number): Promise<SourcePhoto[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new AppError('unavailable', 'Couldn’t open your photos. Please try again.');
  }
  const uris = assets.flatMap(asset => asset.uri ?? []);
  // Android's fallback picker ignores selectionLimit.
  await deleteTemporaryFiles(uris.slice(maxCount));
  return uris.slice(0, maxCount).map(uri => ({ uri }));
}

/** Resolves to the URI of a new temporary file. */
async function resizePhoto(photo: SourcePhoto): Promise<string> {
  try {
    const { uri } = await ImageResizer.createResizedImage(
      photo.uri,
      MAX_PHOTO_WIDTH,
      MAX_PHOTO_HEIGHT,
      'JPEG',
      JPEG_QUALITY,
      EXTRA_ROTATION_DEGREES,
      null,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return uri;
  } catch {
    throw new AppError('invalid-argument', UNREADABLE_PHOTO_MESSAGE);
  }
}

/** Deletes the file of `photo`, which is a temporary copy that may contain a location. */
async function compressPhoto(photo: SourcePhoto): Promise<CompressedPhoto> {
  const temporaryUris = [photo.uri];
  try {
    const resizedUri = await resizePhoto(photo);
    temporaryUris.push(resizedUri);
    return { base64: await FileSystem.readFile(resizedUri, 'base64') };
  } finally {
    await deleteTemporaryFiles(temporaryUris);
  }
}

export const photos: PhotoService = { pickPhotos, compressPhoto };
