import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import type { TasteAxis } from '../taste';
import type { WineType } from '../wine';
import type { AdviceWine } from './adviceWine';
import { DISLIKE_REASONS, type DislikeReason } from './dislikeReasons';
import type { Opinion } from './opinions';

/** A level of one taste that the member named as the reason for low ratings. */
export interface TasteLimit {
  reason: DislikeReason;
  /** Null if the limit applies to every type. */
  type: WineType | null;
  level: number;
}

/** `mildestLevel` keeps "too sweet", said of a ripe dry wine, from ruling out every dry wine. */
const LIMIT_RULES: Record<DislikeReason, { axis: TasteAxis; sign: 1 | -1; mildestLevel: number }> =
  {
    sweet: { axis: 'sweetness', sign: 1, mildestLevel: 1.8 },
    sour: { axis: 'acidity', sign: 1, mildestLevel: 3.6 },
    drying: { axis: 'tannin', sign: 1, mildestLevel: 3 },
    heavy: { axis: 'body', sign: 1, mildestLevel: 3.2 },
    thin: { axis: 'body', sign: -1, mildestLevel: 3.4 },
  };

const MAX_PENALTY = 0.8;
/** The penalty starts this far before the limit. */
const RAMP_WIDTH = 0.5;

export function listTasteLimits(opinions: readonly Opinion[]): TasteLimit[] {
  return DISLIKE_REASONS.flatMap(reason => {
    const { axis, sign, mildestLevel } = LIMIT_RULES[reason];
    const wines = opinions
      .filter(opinion => opinion.dislikeReason === reason)
      .map(({ wine }) => wine);
    // A thin red says nothing about light whites, whereas sweetness is the same in every type.
    const getType = (wine: AdviceWine) => (reason === 'sweet' ? null : wine.type);
    return Object.values(groupBy(wines, getType)).map(group => ({
      reason,
      type: getType(group[0]),
      level: sign * Math.max(sign * meanBy(group, axis), sign * mildestLevel),
    }));
  });
}

/** From 0, for a wine well short of `limit`, to 1 for a wine at or past it. */
export function calculateLimitExcess(
  { reason, type, level }: TasteLimit,
  wine: AdviceWine,
): number {
  const { axis, sign } = LIMIT_RULES[reason];
  return type && type !== wine.type
    ? 0
    : clamp(1 + (sign * (wine[axis] - level)) / RAMP_WIDTH, 0, 1);
}

/** In stars. */
export function calculateLimitPenalty(limits: readonly TasteLimit[], wine: AdviceWine): number {
  return (
    MAX_PENALTY *
    limits.reduce((excess, limit) => Math.max(excess, calculateLimitExcess(limit, wine)), 0)
  );
}
