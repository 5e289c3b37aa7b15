import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';
import { createTaste, tasteSchema, type Taste } from './taste';

export const PALATE_TYPES = [
  'crisp_white',
  'aromatic_white',
  'light_red',
  'bold_red',
  'sweet',
  'sparkling',
] as const;
export type PalateType = (typeof PALATE_TYPES)[number];

export const palateSchema = tasteSchema.extend({
  wineType: z.enum(PALATE_TYPES),
  /** The taste before drift. Absent from a new quiz result, which has not drifted. */
  quizTaste: tasteSchema.optional(),
});
export type Palate = z.infer<typeof palateSchema>;

/** A `palateProfiles/{userId}` document. The four top-level values include the drift. */
export const palateProfileSchema = palateSchema.extend({
  userId: idSchema,
  quizTaste: tasteSchema,
  quizTakenAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type PalateProfile = z.infer<typeof palateProfileSchema>;

/** A tasting with at least this rating moves the palate. */
export const MIN_DRIFT_RATING = 4;
/** Older tastings weigh less than 0.2% in total. */
export const MAX_DRIFT_TASTINGS = 60;
const DRIFT_RATE = 0.1;

/** Moves `quizTaste` 10% toward each of `likedTastes` (oldest first), and rounds once at the end. */
export function calculateDrift(quizTaste: Taste, likedTastes: readonly Taste[]): Taste {
  const recentTastes = likedTastes.slice(-MAX_DRIFT_TASTINGS);
  return createTaste(axis =>
    recentTastes.reduce(
      (value, taste) => value + DRIFT_RATE * (taste[axis] - value),
      quizTaste[axis],
    ),
  );
}
