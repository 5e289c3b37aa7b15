import sharp, { type Sharp } from 'sharp';

/** 8-bit pixels with one channel, row by row. */
export interface GrayImage {
  levels: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

export function createGrayPipeline({ levels, width, height }: GrayImage): Sharp {
  return sharp(levels, { raw: { width, height, channels: 1 } });
}

export async function renderGrayPipeline(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { levels: data, width: info.width, height: info.height };
}
