import { z } from 'zod';
import { vintageSchema } from '../vintage';
import { wineTypeSchema } from '../wine';

/** What a bottle itself says: enough to describe it and to save it. Unread text fields are empty. */
export const labelReadingSchema = vintageSchema.extend({
  /** The label's legible lines from top to bottom, separated by newlines. */
  text: z.string(),
  wineryName: z.string(),
  name: z.string(),
  abv: z.number().nullable(),
  region: z.string(),
  country: z.string(),
  /** Only the grapes that the label names. */
  grapes: z.array(z.string()),
  /** Null if neither the label nor the glass settles it. */
  type: wineTypeSchema.nullable(),
  /** The types to ask about, most probable first. Empty unless `type` is null. */
  typeOptions: z.array(wineTypeSchema),
  /** The style for `type`, or else for the first of `typeOptions`. Null if nothing suggests a wine. */
  styleId: z.string().nullable(),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;
