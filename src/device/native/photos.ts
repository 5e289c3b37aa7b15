import ImageResizer from '@bam.tech/react-native-image-resizer';
import { AppError } from '@corklight/core/errors';
import { FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Images, type Image } from 'react-native-nitro-image';
import { toByteArray } from 'react-native-quick-base64';
import {
  MAX_PHOTO_WIDTH,
  toPhotoUri,
  UNREADABLE_PHOTO_MESSAGE,
  type CompressedPhoto,
  type CropRegion,
  type PhotoService,
  type SourcePhoto,
} from '../types';

/** Keeps a long screenshot legible and within the server's pixel limit. */
const MAX_PHOTO_HEIGHT = 4 * MAX_PHOTO_WIDTH;
const JPEG_QUALITY = 85;
const THUMBNAIL_JPEG_QUALITY = 60;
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

async function capturePhoto(): Promise<SourcePhoto | null> {
  const { assets, errorCode } = await launchCamera({ mediaType: 'photo' });
  if (errorCode) {
    throw new AppError('unavailable', 'Couldn’t open the camera. Pick a photo instead.');
  }
  const uri = assets?.[0]?.uri;
  return uri ? { uri } : null;
}

/** Resolves to the URI of a new temporary file. */
async function resizePhoto(
  sourceUri: string,
  maxWidth: number,
  maxHeight: number,
  quality: number,
): Promise<string> {
  try {
    const { uri } = await ImageResizer.createResizedImage(
      sourceUri,
      maxWidth,
      maxHeight,
      'JPEG',
      quality,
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

async function consumeTemporaryFile(uri: string): Promise<CompressedPhoto> {
  try {
    return { base64: await FileSystem.readFile(uri, 'base64') };
  } finally {
    await deleteTemporaryFiles([uri]);
  }
}

/** Deletes the source file, which is a temporary copy that may contain a location. */
async function compressPhoto({ uri }: SourcePhoto): Promise<CompressedPhoto> {
  try {
    return await consumeTemporaryFile(
      await resizePhoto(uri, MAX_PHOTO_WIDTH, MAX_PHOTO_HEIGHT, JPEG_QUALITY),
    );
  } finally {
    await deleteTemporaryFiles([uri]);
  }
}

async function shrinkPhoto(photo: CompressedPhoto, maxSide: number): Promise<CompressedPhoto> {
  return consumeTemporaryFile(
    await resizePhoto(toPhotoUri(photo), maxSide, maxSide, THUMBNAIL_JPEG_QUALITY),
  );
}

function decodePhoto({ base64 }: CompressedPhoto): Promise<Image> {
  const { buffer } = new Uint8Array(toByteArray(base64));
  // Both platforms read the size from the bytes, and ignore `width` and `height`.
  return Images.loadFromEncodedImageDataAsync({ buffer, width: 0, height: 0, imageFormat: 'jpg' });
}

async function measurePhoto(photo: CompressedPhoto) {
  const { width, height } = await decodePhoto(photo);
  return { width, height };
}

async function cropPhoto(photo: CompressedPhoto, region: CropRegion): Promise<CompressedPhoto> {
  const image = await decodePhoto(photo);
  const croppedImage = await image.cropAsync(
    Math.round(region.left * image.width),
    Math.round(region.top * image.height),
    Math.round(region.right * image.width),
    Math.round(region.bottom * image.height),
  );
  return consumeTemporaryFile(await croppedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY));
}

export const photos: PhotoService = {
  pickPhotos,
  capturePhoto,
  compressPhoto,
  shrinkPhoto,
  measurePhoto,
  cropPhoto,
};
