import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

/** A `matches/{id}` document. */
export const savedMatchSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Null for a comparison with the member's palate. */
  favoriteWineId: idSchema.nullable(),
  scannedWineId: idSchema,
  score: z.int(),
  createdAt: timestampSchema,
});
export type SavedMatch = z.infer<typeof savedMatchSchema>;
