import sharp from 'sharp';

export interface PhotoConditions {
  /** Clockwise, in degrees. */
  rotation?: number;
  /** How much larger the bottom of the page appears than its middle, such as 0.08. */
  perspective?: number;
  /** How far the page's sides bend down, as a fraction of its width, such as 0.03. */
  curl?: number;
  /** 1 for daylight. A dimmer photo also has a shadow and sensor noise. */
  brightness?: number;
}

const PHOTO_WIDTH = 1600;
const PHOTO_HEIGHT = 2133;
const PAGE_COVERAGE = 0.82;
const TABLE_LEVEL = 50;

/** Simulates a phone photo of `page` lying on a dark table. */
export async function photographPage(
  page: Buffer,
  { rotation = 0, perspective = 0, curl = 0, brightness = 1 }: PhotoConditions,
): Promise<Buffer> {
  const { data, info } = await sharp(page)
    .resize(2 * PHOTO_WIDTH, 2 * PHOTO_HEIGHT, { fit: 'inside' })
    .greyscale()
    .blur(1.6)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  const pixels = new Uint8ClampedArray(PHOTO_WIDTH * PHOTO_HEIGHT);
  let noiseState = 1;

  for (let index = 0; index < pixels.length; index++) {
    const photoX = (index % PHOTO_WIDTH) - PHOTO_WIDTH / 2;
    const photoY = Math.floor(index / PHOTO_WIDTH) - PHOTO_HEIGHT / 2;
    const scale = (PAGE_COVERAGE / 2) * (1 + (perspective * (2 * photoY + photoX)) / PHOTO_HEIGHT);
    const x = (photoX * cosine + photoY * sine) / scale;
    const y = (photoY * cosine - photoX * sine) / scale;
    const column = Math.round(x + info.width / 2);
    const row = Math.round(
      y + info.height / 2 + curl * info.width * Math.cos((Math.PI * x) / info.width),
    );
    const isOnPage = column >= 0 && column < info.width && row >= 0 && row < info.height;
    const shadow = 1 / (1 + Math.exp((Math.hypot(photoX - 200, photoY - 600) - 500) / 25));
    noiseState = (noiseState * 48271) % 2147483647;
    pixels[index] =
      (isOnPage ? data[row * info.width + column] : TABLE_LEVEL) *
        brightness *
        (1 - (1 - brightness) * shadow) +
      (1 - brightness) * ((noiseState % 31) - 15);
  }
  return sharp(pixels, { raw: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT, channels: 1 } })
    .jpeg({ quality: 80 })
    .toBuffer();
}
