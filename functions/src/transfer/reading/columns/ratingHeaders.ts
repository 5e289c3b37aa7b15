import {
  findFieldByStem,
  findKnownField,
  isPersonalHeader,
  listHeaderWords,
  toSpreadsheetKey,
} from './columnKeys';
import type { Field } from './columnNames';

/** These head a score, or else words. */
const OPINION_KEYS =
  'verdict opinion impression overall grade mark marks liked enjoyment hearts note plaisir avis appreciation evaluation urteil fazit meinung eindruck giudizio parere gradimento nota veredicto opiniao classificacao oordeel mening omdome'.split(
    ' ',
  );
const OPINION_FIELDS: (Field | undefined)[] = ['rating', 'tastingNote', 'note'];
const PRONOUN_PATTERN = /^(me|mine|moi|ich|io|yo|ik)$/;
const SCALE_PATTERN = /(\/|\bmax\.?|\b[01] ?(-|–|to|bis|tot|till?|[aà])) ?(5|10|20|100)\b/i;

/** True for a header such as "Yum (1-5)" or "/10". */
export function statesScale(header: string): boolean {
  return SCALE_PATTERN.test(header);
}

/** True for a header that names a rating only above scores, such as "Verdict", "My mark" or "Me". */
export function canHeadRatings(header: string): boolean {
  const key = toSpreadsheetKey(header);
  const keys = isPersonalHeader(header) ? listHeaderWords(header) : [key];
  return PRONOUN_PATTERN.test(key) || keys.some(candidate => OPINION_KEYS.includes(candidate));
}

/** True for a header of ratings or notes. */
export function isOpinionHeader(header: string): boolean {
  return (
    OPINION_FIELDS.includes(findKnownField(header) ?? findFieldByStem(header)) ||
    canHeadRatings(header) ||
    statesScale(header)
  );
}
