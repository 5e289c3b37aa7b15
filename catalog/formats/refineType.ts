import { identifyWine, type WineDescription } from '@corklight/core/knowledge/identifyWine';
import { getTermPhrases, type TermRecord } from '@corklight/core/knowledge/termPhrases';
import { tokenizeText } from '@corklight/core/text';
import type { WineType } from '@corklight/core/wine';
import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import { memoizeByKey } from '../../server_core/memoizeByKey';

/** Fortification raises alcohol to at least this. */
const MIN_FORTIFIED_ABV = 15;

function canImplyType(term: TermRecord, type: WineType): boolean {
  switch (term.kind) {
    case 'type':
      return term.type === type;
    case 'region':
      return term.styles.some(style => style.type === type);
    case 'style':
    case 'sweetness':
      return term.impliedType === type;
    default:
      return false;
  }
}

/** The rarest token of each term that can imply `type`. */
const getTypeKeywords = memoizeByKey((type: WineType) => {
  const phrases = getTermPhrases();
  const tokenCounts = countBy(phrases.flatMap(phrase => phrase.tokens));
  return new Set(
    phrases
      .filter(({ term }) => term && canImplyType(term, type))
      .map(({ tokens }) => minBy(tokens, token => tokenCounts[token])),
  );
});

const tokenizeField = memoizeByKey(tokenizeText);

/** Few wines have a keyword, and this test costs a fraction of `identifyWine`. */
function hasTypeKeyword({ name, region, country }: WineDescription, type: WineType): boolean {
  const keywords = getTypeKeywords(type);
  return [tokenizeText(name), tokenizeField(region ?? ''), tokenizeField(country ?? '')].some(
    tokens => tokens.some(token => keywords.has(token)),
  );
}

/**
 * Some sources file Sauternes under white, or Sherry under dessert. Returns the type that the name
 * and region imply if it is one of `allowedTypes`, and otherwise `listedType`.
 */
export function refineType(
  listedType: WineType,
  allowedTypes: WineType[],
  wine: Omit<WineDescription, 'type'>,
): WineType {
  const possibleTypes = allowedTypes.filter(type =>
    type === 'fortified' ? (wine.abv ?? 0) >= MIN_FORTIFIED_ABV : hasTypeKeyword(wine, type),
  );
  const type = possibleTypes.length > 0 ? identifyWine(wine).styleType : null;
  return type && possibleTypes.includes(type) ? type : listedType;
}
