import type { ListLine } from '../layout/lines';
import { hasWord } from '../text/describeText';
import { FLIGHT_WORDS, TASTING_WORDS } from '../text/nonWineVocabulary';
import type { ListItem } from './collectItems';
import { hasPrice, hasVintage } from './lineStyle';

/** "A flight of", "Trio of", "3 x 50ml" or "three 2 oz pours". */
const SEVERAL_POURS_PATTERN =
  /\bflight of (?!the)|^trio of\b|\b[3-6] ?[x×] ?[\d.,]+ ?(?:oz|[mcd]l)\b|\b(?:[3-6]|three|four|five) (?:[\d.]+[ -]?(?:oz|ounce|ml)\.? )?(?:pours|tastes|samples)\b/i;

/** True for "Sommelier's Flight" and "Red Flight Malbec", but not for "Night Flight Shiraz". */
function namesFlight({ text, tokens, properTokens }: ListLine): boolean {
  const index = tokens.findLastIndex(token => hasWord([token], FLIGHT_WORDS, TASTING_WORDS));
  if (index < 0) {
    return false;
  }
  const continuesName = new RegExp(`${tokens[index]} \\p{L}`, 'iu').test(text);
  const neighbors = [tokens[index - 1], tokens[index + 1]];
  return !continuesName || !neighbors.some(neighbor => properTokens.includes(neighbor));
}

/** True if the item's words or its heading say that it is small pours of several wines. */
export function isFlight({ lines, titleLines: [title], context }: ListItem): boolean {
  // A wine bar can group its wines by flight, and sell each by itself too.
  const isSingleWine = lines.some(hasPrice) && lines.filter(hasVintage).length === 1;
  return (
    (context.isFlightSection && !isSingleWine) ||
    namesFlight(title) ||
    lines.some(({ rawText, note }) => SEVERAL_POURS_PATTERN.test(`${rawText} ${note}`))
  );
}
