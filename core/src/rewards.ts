import { z } from 'zod';
import { premiumFeatureSchema, userSchema, type PremiumFeature, type User } from './account';
import { defineContract } from './callable';
import { palateSchema } from './palate';
import { idSchema, timestampSchema } from './primitives';
import { TASTE_AXES } from './taste';

export const EARNING_KINDS = ['scan', 'tasting', 'review'] as const;
export type EarningKind = (typeof EARNING_KINDS)[number];

export const TOKEN_AMOUNTS: Record<EarningKind, number> = { scan: 2, tasting: 5, review: 10 };

/** Rewarded records per UTC day. Reviews are limited where they are posted. */
export const DAILY_REWARD_LIMITS = { scan: 10, tasting: 40 } as const;

/** A `tokenEvents/{id}` document. A member's amounts sum to their `tokenBalance`. */
export const tokenEventSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum([...EARNING_KINDS, 'redeem', 'reversal']),
  amount: z.int(),
  refId: z.string(),
  /** The title of the wine or perk. */
  title: z.string().default(''),
  createdAt: timestampSchema,
});
export type TokenEvent = z.infer<typeof tokenEventSchema>;

const tokenReferenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('scan'), refId: idSchema, wineId: idSchema }),
  z.object({ kind: z.literal('tasting'), refId: idSchema }),
  z.object({ kind: z.literal('review'), refId: idSchema }),
]);
export type TokenReference = z.infer<typeof tokenReferenceSchema>;

/** Awards or reverses the tokens of the referenced record, according to its stored state. */
export const awardTokensContract = defineContract(
  'awardTokens',
  tokenReferenceSchema,
  userSchema.pick({ tokenBalance: true, tier: true, triedCount: true }).extend({
    /** The record's latest balance change, even if a trigger made it. 0 on a repeated call. */
    amount: z.int(),
    /** Whether the record earned nothing because of its daily limit. False on a repeated call. */
    isLimitReached: z.boolean(),
    palate: palateSchema.nullable(),
  }),
);
export type TokenAward = z.infer<typeof awardTokensContract.response>;

/** A `perks/{id}` document. The id of a `feature` perk is its PremiumFeature. */
export const perkSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string().default(''),
  cost: z.int(),
  kind: z.enum(['feature', 'partner_code']),
  active: z.boolean(),
  /** The number of unused codes. Null is unlimited. */
  stock: z.int().nullable(),
  limitPerMember: z.int().default(1),
});
export type Perk = z.infer<typeof perkSchema>;

/** A `redemptions/{id}` document. Exactly one of `code` and `feature` is set. */
export const redemptionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  perkId: idSchema,
  title: z.string(),
  description: z.string(),
  cost: z.int(),
  code: z.string().nullable(),
  feature: premiumFeatureSchema.nullable(),
  createdAt: timestampSchema,
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const DEFAULT_FEATURE_TITLES: Record<PremiumFeature, string> = {
  palate_report: 'Palate report',
  tasting_flights: 'Tasting flights',
};

/** The active perks, and the caller's redemptions, newest first. */
export const getRewardsContract = defineContract(
  'getRewards',
  z.object({}),
  z.object({
    perks: z.array(perkSchema),
    redemptions: z.array(redemptionSchema),
    /** The current titles, including those of features that are switched off. */
    featureTitles: z.record(premiumFeatureSchema, z.string()).default(DEFAULT_FEATURE_TITLES),
    /** The axes of the caller's saved tasting flights. Those in progress come first. */
    flightAxes: z.array(z.enum(TASTE_AXES)).default([]),
  }),
);
export type Rewards = z.infer<typeof getRewardsContract.response>;

/** A call that repeats `perkId` and `requestId` returns the first call's redemption. */
export const redeemPerkContract = defineContract(
  'redeemPerk',
  z.object({
    perkId: idSchema,
    requestId: idSchema,
    /** The cost that the member confirmed. The call fails if the perk's cost differs. */
    expectedCost: z.int().nullish(),
  }),
  userSchema
    .pick({ tokenBalance: true, unlockedFeatures: true })
    .extend({ redemption: redemptionSchema }),
);
export type RedemptionRequest = z.infer<typeof redeemPerkContract.request>;

export type PerkAvailability = 'available' | 'limit_reached' | 'out_of_stock' | 'unaffordable';

export function getPerkAvailability(
  perk: Perk,
  member: Pick<User, 'tokenBalance' | 'unlockedFeatures'>,
  memberRedemptions: readonly Pick<Redemption, 'perkId'>[],
): PerkAvailability {
  const redeemedCount = memberRedemptions.filter(({ perkId }) => perkId === perk.id).length;
  const isUnlocked = member.unlockedFeatures.some(feature => feature === perk.id);
  if (isUnlocked || redeemedCount >= perk.limitPerMember) {
    return 'limit_reached';
  }
  if (perk.stock !== null && perk.stock <= 0) {
    return 'out_of_stock';
  }
  return member.tokenBalance < perk.cost ? 'unaffordable' : 'available';
}
