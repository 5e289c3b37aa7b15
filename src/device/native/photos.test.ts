import ImageResizer from '@bam.tech/react-native-image-resizer';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import sharp from 'sharp';
import { photos } from './photos';

const SOURCE_URI = 'file:///cache/source.jpg';
const RESIZED_URI = 'file:///cache/resized.jpg';
const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 50/1 16/1' } };

/** Follows the steps of the library's native code: orient, rotate, scale, copy metadata. */
async function resizeWithSharp(uri, width, height, format, quality, ...optionalArguments) {
  const [rotation, , keepMeta, { mode, onlyScaleDown }] = optionalArguments;
  const fit = { contain: 'inside', cover: 'outside', stretch: 'fill' }[mode];
  const image = sharp(Buffer.from(FileSystem.filesystem.get(uri) ?? uri.split(',')[1], 'base64'))
    .autoOrient()
    .rotate(rotation)
    .resize(width, height, { fit, withoutEnlargement: onlyScaleDown })
    .toFormat(format, { quality });
  const output = await (keepMeta ? image.keepExif() : image).toBuffer();
  FileSystem.filesystem.set(RESIZED_URI, output.toString('base64'));
  return { uri: RESIZED_URI };
}

/** Compresses a JPEG that has a location, and returns the metadata of the result. */
async function compressJpeg({ width = 800, height = 600, orientation = 1 }) {
  const source = await sharp({ create: { width, height, channels: 3, background: 'purple' } })
    .withExif(GPS_EXIF)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  FileSystem.filesystem.set(SOURCE_URI, source.toString('base64'));
  const { base64 } = await photos.compressPhoto({ uri: SOURCE_URI });
  return sharp(Buffer.from(base64, 'base64')).metadata();
}

beforeEach(() => {
  FileSystem.filesystem.clear();
  ImageResizer.createResizedImage.mockImplementation(resizeWithSharp);
});

describe('compressPhoto', () => {
  test('makes a photo with EXIF orientation 6 upright and 1,600 px wide', async () => {
    const metadata = await compressJpeg({ width: 3000, height: 2000, orientation: 6 });

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 2400 });
    expect(metadata.orientation).toBeUndefined();
  });

  test('removes the location', async () => {
    expect((await compressJpeg({})).exif).toBeUndefined();
  });

  test('does not upscale a small photo', async () => {
    expect((await compressJpeg({ width: 640, height: 480 })).width).toBe(640);
  });

  test('keeps the width of a long screenshot', async () => {
    expect((await compressJpeg({ width: 1080, height: 5000 })).width).toBe(1080);
  });

  test('deletes the source and the resized file', async () => {
    await compressJpeg({});

    expect([...FileSystem.filesystem.keys()]).toEqual([]);
  });

  test('returns the photo when a temporary file cannot be deleted', async () => {
    FileSystem.unlink.mockRejectedValueOnce(new Error('Permission denied'));

    expect((await compressJpeg({})).format).toBe('jpeg');
  });

  test('reports a file that is not an image', async () => {
    FileSystem.filesystem.set(SOURCE_URI, 'AAAA');

    await expect(photos.compressPhoto({ uri: SOURCE_URI })).rejects.toThrow(
      'Couldn’t open that photo',
    );
  });
});

test('shrinkPhoto limits the longer side', async () => {
  const source = await sharp({
    create: { width: 1200, height: 1600, channels: 3, background: 'purple' },
  })
    .jpeg()
    .toBuffer();
  const { base64 } = await photos.shrinkPhoto({ base64: source.toString('base64') }, 640);

  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
    width: 480,
    height: 640,
  });
});

describe('pickPhotos', () => {
  test('resolves to an empty array when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photos.pickPhotos(1)).toEqual([]);
  });

  test('returns at most maxCount photos', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

    expect(await photos.pickPhotos(2)).toEqual([{ uri: 'a' }, { uri: 'b' }]);
  });

  test('reports a picker failure', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(photos.pickPhotos(1)).rejects.toThrow('Couldn’t open your photos');
  });
});

test('crops by the pixel coordinates of two corners', async () => {
  const cropAsync = jest.fn(async () => ({ saveToTemporaryFileAsync: async () => RESIZED_URI }));
  Images.loadFromEncodedImageDataAsync = async () => ({ width: 1200, height: 1600, cropAsync });
  FileSystem.filesystem.set(RESIZED_URI, 'cropped');
  const region = { left: 0.25, top: 0.5, right: 0.75, bottom: 1 };

  expect(await photos.cropPhoto({ base64: 'AAAA' }, region)).toEqual({ base64: 'cropped' });
  expect(cropAsync).toHaveBeenCalledWith(300, 800, 900, 1600);
});
