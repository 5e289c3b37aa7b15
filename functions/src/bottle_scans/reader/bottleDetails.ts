import { max } from 'lodash';
import { normalizeText } from '@corklight/core/text';
import type { Vintage } from '@corklight/core/vintage';
import { parseAbv } from '../../../../server_core/wineValues';
import type { LabelLine } from './labelLayout';

type DetailLine = Pick<LabelLine, 'text' | 'prominence'>;

const EARLIEST_VINTAGE = 1945;
/** An older year is a vintage only if the label says so, or sets it alone in large type. */
const MAX_USUAL_AGE = 25;
const MIN_OLD_VINTAGE_PROMINENCE = 0.45;
const YEAR_PATTERN = /(?<!\d)(19|2[0O])[\dOI]\d(?!\d|\s?ml)|(?<!\d)2[0O]\dO\b/gi;
// The next three patterns match normalized text. The recognizer drops spaces, so only a short word needs one.
/** A year after these dates the winery or its vines. */
const FOUNDING_PATTERN =
  /(\b(est ?d?|dal|seit|anno|gegr|creee?)|since|established|founded|planted|depuis|fond(ee?|at[ao])|desde|fundad[ao]|gegrundet) ?(in|en|em|nel|im)?$/;
const VINTAGE_WORD_PATTERN =
  /vintage|harvest|millesime|recolte|vendemmia|annata|cosecha|vendimia|colheita|safra|jahrgang/;
const AWARD_PATTERN = /medaille|medal|concours|award|trophy|challenge/;
const ABV_PATTERN = /(?<![\d.,])(\d{1,2}(?:[.,]\d{1,2})?)\s?[%°]/g;
/** A bare percentage counts from 10 to 19; "5%" is the end of a "12.5%" that runs around the bottle. */
const ABV_CONTEXT_PATTERN = /vo[l1i]|alc|abv|^1\d[\d.,\s]*[%°]\W*$/i;
/** The same half degree beside its unit. A wine of 5% has a decimal, or "alc" before the number. */
const TRUNCATED_ABV_PATTERN = /(?<!(alc\D*|\d[.,]?))5\s?%/i;
const MIN_ABV = 4;
const MAX_ABV = 23;

export function isFoundingStatement(text: string): boolean {
  return FOUNDING_PATTERN.test(normalizeText(text).replace(/ ?[\dil]\d{3}$/, ''));
}

/** A year at the start of a line continues the line above: "Established / 1972". */
function listPossibleVintages(
  { text, prominence }: DetailLine,
  previousText: string,
  currentYear: number,
): number[] {
  return [...text.matchAll(YEAR_PATTERN)].flatMap(({ 0: digits, index }) => {
    const year = Number(digits.replace(/o/gi, '0').replace(/i/gi, '1'));
    const prefix = normalizeText(text.slice(0, index)) || normalizeText(previousText);
    const context = prefix + normalizeText(text);
    const isProminent =
      normalizeText(text) === normalizeText(digits) && prominence >= MIN_OLD_VINTAGE_PROMINENCE;
    const isPossible =
      year >= EARLIEST_VINTAGE &&
      year <= currentYear &&
      !FOUNDING_PATTERN.test(prefix) &&
      // An award line that has its own year says nothing about the next line.
      !AWARD_PATTERN.test(/\d{4}/.test(previousText) ? normalizeText(text) : context) &&
      (currentYear - year <= MAX_USUAL_AGE || isProminent || VINTAGE_WORD_PATTERN.test(context));
    return isPossible ? [year] : [];
  });
}

/** `lines` run from top to bottom. Of several years the latest wins: a founding precedes a harvest. */
export function findVintage(lines: DetailLine[], currentYear: number): Vintage {
  const vintage = max(
    lines.flatMap((line, index) =>
      listPossibleVintages(line, lines[index - 1]?.text ?? '', currentYear),
    ),
  );
  return {
    vintage: vintage ?? null,
    isNonVintage: !vintage && lines.some(({ text }) => /\bNV\b|non.?vintage/i.test(text)),
  };
}

export function findAbv(lineTexts: string[]): number | null {
  const abv = lineTexts
    .filter(text => ABV_CONTEXT_PATTERN.test(text) && !TRUNCATED_ABV_PATTERN.test(text))
    .flatMap(text => [...text.matchAll(ABV_PATTERN)])
    .map(([, digits]) => parseAbv(digits))
    .find(value => value !== null && value >= MIN_ABV && value <= MAX_ABV);
  return abv ?? null;
}
