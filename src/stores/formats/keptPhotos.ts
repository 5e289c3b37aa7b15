import { z } from 'zod';

/** The id of a scan with a photo is also the id of that photo. */
const waitingScanSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('label'), id: z.string(), missedBarcode: z.string().nullable() }),
  z.object({ kind: z.literal('barcodePhoto'), id: z.string() }),
  z.object({ kind: z.literal('barcode'), id: z.string(), barcode: z.string() }),
]);
export type WaitingScan = z.infer<typeof waitingScanSchema>;

function convertLabelPhotos(content: unknown) {
  const { label, ...rest } = z.looseObject({ label: z.array(z.string()) }).parse(content);
  return { ...rest, bottles: label.map(id => ({ kind: 'label', id, missedBarcode: null })) };
}

export const keptPhotosFormat = {
  name: 'keptPhotos',
  schema: z.object({
    bottles: z.array(waitingScanSchema),
    list: z.array(z.string()),
    meal: z.string(),
  }),
  migrations: [convertLabelPhotos],
};
