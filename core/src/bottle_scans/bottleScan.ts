import { z } from 'zod';
import { defineContract } from '../callable';
import { idSchema } from '../primitives';
import { wineSummarySchema } from '../wine';
import { labelReadingSchema } from './labelReading';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const PHOTO_SIZE_MESSAGE = 'That photo is over the 5 MB limit.';

export const base64PhotoSchema = z
  .string()
  .min(1, 'That photo is empty.')
  .max(4 * Math.ceil(MAX_PHOTO_BYTES / 3), PHOTO_SIZE_MESSAGE);

const barcodeTextSchema = z
  .string()
  .trim()
  .regex(/^(\d[ -]?){8,14}$/, 'Enter the 8 to 14 digits under the bars.');

const bottleScanSchema = z.object({
  /** Single-use proof of the scan for `awardTokens`. Null for a guest, or if nothing was found. */
  scanId: idSchema.nullable(),
  wineIds: z.array(idSchema),
  /** The wines of `wineIds`, best first. */
  candidates: z.array(wineSummarySchema),
});
export type BottleScan = z.infer<typeof bottleScanSchema>;

export const recognizeLabelContract = defineContract(
  'recognizeLabel',
  z.object({ image: base64PhotoSchema }),
  bottleScanSchema.extend({ isConfident: z.boolean(), reading: labelReadingSchema }),
);
export type LabelScan = z.infer<typeof recognizeLabelContract.response>;

export const lookUpBarcodeContract = defineContract(
  'lookUpBarcode',
  z.object({ barcode: barcodeTextSchema }),
  bottleScanSchema,
);

/** Reads the digits of the barcode in a photo. A photo with none is an invalid argument. */
export const recognizeBarcodeContract = defineContract(
  'recognizeBarcode',
  z.object({ image: base64PhotoSchema }),
  z.object({ barcode: z.string() }),
);

/** Links a barcode that the catalog lacks to a catalog or private wine, for the calling member only. */
export const rememberBarcodeContract = defineContract(
  'rememberBarcode',
  z.object({ barcode: barcodeTextSchema, wineId: idSchema }),
  z.object({}),
);
