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

export type MatchPair = Pick<SavedMatch, 'userId' | 'favoriteWineId' | 'scannedWineId'>;

/** A pair has one id, so that saving it again replaces its match. */
export function getMatchId({ userId, favoriteWineId, scannedWineId }: MatchPair): string {
  return [userId, favoriteWineId ?? 'palate', scannedWineId].join('_');
}
