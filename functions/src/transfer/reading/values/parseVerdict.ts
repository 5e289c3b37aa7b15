import { normalizeText } from '@corklight/core/text';

const MAX_VERDICT_LENGTH = 30;
/** The verdicts of 1 to 5 stars, as normalized text in the languages of `columnNames.ts`. */
const VERDICT_PATTERNS = [
  /^(hated?( it)?|awful|terrible|horrible|undrinkable|yuck|avoid|never again|very (bad|poor)|tres mauvais|imbuvable|sehr schlecht|untrinkbar|pessimo|muy malo|vies)$/,
  /^(disliked?( it)?|(did ?n ?o?t|do ?n ?o?t) like( it)?|not (for me|great|good)|meh|bad|poor|disappointing|bof|mauvais|decevant|mediocre|schlecht|enttauschend|na ?ja|scarso|deludente|malo|flojo|fraco|mau|ruim|slecht|matig|darlig)$/,
  /^(ok(ay)?|fine|average|fair|decent|so so|not bad|moyen|correct|pas mal|mittel|geht so|ordentlich|discreto|nella media|regular|correcto|normal|razoavel|redelijk|gemiddeld|okej|middels?)$/,
  /^(liked?( it)?|(very |really )?(good|nice)|great|enjoyed( it)?|j aime|aime|(tres )?(bon|bien)|(sehr )?(gut|lecker)|(molto )?buono|(muy )?(bueno|rico)|(muito )?bom|(zeer |heel |erg )?(goed|lekker)|(meget |mycket |veldig )?(god|bra))$/,
  /^(loved?( it)?|favou?rite|excellent|outstanding|amazing|fantastic|superbe?|exceptional|wow|j adore|adore|coup de coeur|exceptionnel|ausgezeichnet|hervorragend|eccellente|ot?timo|excelente|excepcional|me encant[ao]|uitstekend|heerlijk|fremragende|utmarkt|fantastisk)$/,
];
const STARS_BY_EMOJI = new Map([
  ['👎', 2],
  ['😐', 3],
  ['👍', 4],
  ['🙂', 4],
  ['😍', 5],
]);

/** Returns the stars of a cell that is only a verdict, such as "Loved it" or "Très bon". */
export function parseVerdict(text: string): number | null {
  if (text === '' || text.length > MAX_VERDICT_LENGTH) {
    return null;
  }
  const words = normalizeText(text);
  if (words === '') {
    return STARS_BY_EMOJI.get(text) ?? null;
  }
  const index = VERDICT_PATTERNS.findIndex(pattern => pattern.test(words));
  return index === -1 ? null : index + 1;
}
