import { z } from 'zod';
import type { AdviceWine } from './adviceWine';
import { hasUnwantedAlcohol } from './alcoholPreference';
import { judgeWine, type Verdict } from './judgeWine';
import type { MemberModel } from './memberModel';
import { priceRangeSchema } from './price';

/** The request that a wine was picked for, such as a toast, a gift or a dish. */
export const pickRequestSchema = z.object({
  isForMember: z.boolean(),
  /** False if the wine only comes closest. */
  isMet: z.boolean(),
  priceRange: priceRangeSchema.optional(),
});
export type PickRequest = z.infer<typeof pickRequestSchema>;

export const MET_MEMBER_REQUEST: PickRequest = { isForMember: true, isMet: true };

/**
 * The verdict on a pick's card. The member's usual taste is no objection to what they asked for, and
 * says nothing about a wine for someone else. Their own rating of the wine still counts, and so does
 * their avoiding alcohol.
 */
export function judgePick(
  model: MemberModel,
  wine: AdviceWine,
  { isForMember, isMet }: PickRequest,
): Verdict | null {
  const verdict = judgeWine(model, wine);
  const overridesRequest =
    model.findOpinion(wine) || hasUnwantedAlcohol(model.alcoholPreference, wine);
  if (isForMember && (verdict.grade !== 'low' || overridesRequest)) {
    return verdict;
  }
  return isMet
    ? {
        ...verdict,
        grade: 'medium',
        title: 'Fits your request',
        reason: 'It’s what you asked for.',
      }
    : null;
}
