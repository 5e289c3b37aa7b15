import clamp from 'lodash/clamp';
import { parseDecimal } from '../../../../../server_core/tables/parseDecimal';
import { parseVerdict } from './parseVerdict';

export const STAR_SCALE = 5;
const SCALES = [STAR_SCALE, 10, 20, 100];
/** Norwegians rate with the faces of a die, under the header "Terningkast". */
const DIE_SCALE = 6;
/** Below 1, so that a mistyped score does not rescale the others. */
const MIN_SHARE_IN_SCALE = 0.9;
/** The lowest 100-point score of 2, 3, 4 and 5 stars. */
const POINT_THRESHOLDS = [80, 85, 90, 95];

const SCALE_SOURCE = ' ?(?:/|out of|of|sur|von|su|sobre|de|van|av|af) ?(\\d+)';
const UNIT_SOURCE =
  'stars?|points?|pts?\\.?|[ée]toiles?|sterne?|punkte?|stell[ae]|punt(?:i|os|en)|estrell?as?|pontos|ster(?:ren)?|[*★%]';
const LABEL_SOURCE = '[-–=(] ?\\p{L}[^\\d]*';
/** Matches "4.5", "92+", "90-92", "92 pts", "8/10", "4 out of 5 stars" and "5 - Loved it". */
const SCORE_PATTERN = new RegExp(
  `^(\\d+(?:[.,]\\d+)?)(?: ?[-–] ?\\d+)?[+-]?(?:${SCALE_SOURCE})? ?(?:${UNIT_SOURCE}|${LABEL_SOURCE})?$`,
  'iu',
);
/** A single heart can also mark a favorite, so it is not one star. */
const SYMBOL_SCORE_PATTERN = /^(?:(?:[★⭐*🍷☆½ ]|\ufe0f)+|(?:[❤♥]\ufe0f?){2,})$/u;

export interface Rating {
  stars: number;
  /** The score as the file states it, out of `scale`. */
  score: number;
  scale: number;
  /** The cell, if it states the rating in words. */
  verdict?: string;
}

function parseScore(text: string): { score: number; scale: number | null } | null {
  if (SYMBOL_SCORE_PATTERN.test(text)) {
    const starCount = text.match(/[★⭐*🍷❤♥]/gu)?.length ?? 0;
    return { score: starCount + (text.includes('½') ? 0.5 : 0), scale: STAR_SCALE };
  }
  const [, scoreText = '', scaleText] = SCORE_PATTERN.exec(text) ?? [];
  const score = parseDecimal(scoreText);
  return score === null ? null : { score, scale: scaleText ? Number(scaleText) : null };
}

/** Returns the scale that `header` names, or else the smallest that fits most scores up to 20. */
export function detectRatingScale(header: string, cells: string[]): number {
  if (/terning/i.test(header)) {
    return DIE_SCALE;
  }
  const statedScale = Number(header.match(/\d+/g)?.at(-1));
  if (SCALES.includes(statedScale)) {
    return statedScale;
  }
  const scores = cells
    .map(parseScore)
    .flatMap(rating => (rating && rating.scale === null && rating.score <= 20 ? rating.score : []));
  const fitsScores = (scale: number) =>
    scores.filter(score => score <= scale).length >= MIN_SHARE_IN_SCALE * scores.length;
  return SCALES.find(fitsScores) ?? STAR_SCALE;
}

function convertToStars(score: number, scale: number): number {
  if (scale < 20) {
    // Rounds to the nearest star, and an exact half down.
    return clamp(Math.ceil((score * STAR_SCALE) / scale - 0.5), 1, STAR_SCALE);
  }
  // The 100-point scale starts at 50.
  const points = scale === 20 ? 50 + 2.5 * score : score;
  return 1 + POINT_THRESHOLDS.filter(threshold => points >= threshold).length;
}

/** Returns null for an empty, zero or unreadable rating. A score above 20 is out of 100. */
export function parseRating(text: string, columnScale: number): Rating | null {
  const { score, scale: statedScale } = parseScore(text) ?? {};
  if (!score) {
    const stars = parseVerdict(text);
    return stars ? { stars, score: stars, scale: STAR_SCALE, verdict: text } : null;
  }
  const scale = statedScale ?? (score > 20 ? 100 : columnScale);
  return [...SCALES, DIE_SCALE].includes(scale) && score <= scale
    ? { stars: convertToStars(score, scale), score, scale }
    : null;
}
