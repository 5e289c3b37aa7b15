import { z } from 'zod';

/** A tasting with at most this rating can carry a reason. */
export const MAX_DISLIKED_RATING = 2;

export const DISLIKE_REASONS = ['sweet', 'sour', 'drying', 'heavy', 'thin'] as const;
export const dislikeReasonSchema = z.enum(DISLIKE_REASONS);
export type DislikeReason = z.infer<typeof dislikeReasonSchema>;

export const DISLIKE_REASON_LABELS: Record<DislikeReason, string> = {
  sweet: 'Too sweet',
  sour: 'Too sour',
  drying: 'Too drying',
  heavy: 'Too heavy',
  thin: 'Too thin',
};
