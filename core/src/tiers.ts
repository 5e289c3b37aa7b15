import { z } from 'zod';

export const TIERS = ['beginner', 'intermediate', 'expert'] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

export const TIER_LABELS: Record<Tier, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  expert: 'Expert',
};

/** The minimum `triedCount` of each tier. */
export const TIER_THRESHOLDS: Record<Tier, number> = { beginner: 0, intermediate: 10, expert: 30 };

export function getNextTier(tier: Tier): Tier | null {
  return TIERS[TIERS.indexOf(tier) + 1] ?? null;
}

/** The tier for `triedCount`, never lower than `reachedTier`. */
export function calculateTier(triedCount: number, reachedTier: Tier): Tier {
  const nextTier = getNextTier(reachedTier);
  return nextTier && triedCount >= TIER_THRESHOLDS[nextTier]
    ? calculateTier(triedCount, nextTier)
    : reachedTier;
}
