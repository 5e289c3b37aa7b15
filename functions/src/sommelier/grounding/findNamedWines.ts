import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import uniqBy from 'lodash/uniqBy';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { isGenericWord } from '../../matching/genericWords';
import { isEverydayWord, isKnownWord, isSpellingOf, normalizeQuestion } from './vocabulary';

const MAX_SEARCH_COUNT = 3;
/** One unknown word is a name only after one of these: "about Tignanello", but not "for graduation". */
const NAME_PREFIXES = new Set(
  'about and compare does hate hated is like liked love loved of or than to tried versus vs whats with'.split(
    ' ',
  ),
);

function isProperWord(token: string): boolean {
  return !isKnownWord(token) && !isGenericWord(token);
}

/** Lists the runs of tokens between everyday words that could name a wine. */
function listNamePhrases(sentence: string): string[][] {
  const phrases: { canBeOneWord: boolean; tokens: string[] }[] = [
    { canBeOneWord: true, tokens: [] },
  ];
  for (const token of normalizeQuestion(sentence).split(' ').filter(Boolean)) {
    if (isEverydayWord(token)) {
      phrases.push({ canBeOneWord: NAME_PREFIXES.has(token), tokens: [] });
    } else {
      phrases[phrases.length - 1].tokens.push(token);
    }
  }
  return phrases
    .filter(({ canBeOneWord, tokens }) => canBeOneWord || tokens.length > 1)
    .map(({ tokens }) => tokens)
    .filter(tokens => tokens.some(isProperWord) || (tokens[0] === 'chateau' && tokens.length > 1));
}

function isNamedBy(wine: WineSummary, tokens: string[]): boolean {
  // The joined winery name lets "yellowtail" name Yellow Tail.
  const titleWords = [
    ...tokenizeName(formatWineTitle(wine)),
    tokenizeName(wine.wineryName).join(''),
  ];
  const allWords = [
    ...titleWords,
    ...tokenizeName([wine.type, wine.region, ...wine.grapes].join(' ')),
  ];
  return tokens
    .filter(token => !/^\d{4}$/.test(token))
    .every(token =>
      (isProperWord(token) ? titleWords : allWords).some(word => isSpellingOf(token, word)),
    );
}

/** A winery's name alone stands for its best-known wine, which is the curated one. */
function findCatalogWine(catalog: CatalogIndex, tokens: string[]): WineSummary | undefined {
  const wines = catalog
    .searchCatalog({ text: tokens.join(' ') })
    .wines.filter(wine => isNamedBy(wine, tokens));
  const fullyNamedWine = wines.find(
    wine => tokenizeName(formatWineTitle(wine)).length <= tokens.length,
  );
  return fullyNamedWine ?? wines.find(wine => wine.curatedTier) ?? wines.at(0);
}

/** Finds the wines that `question` names, among `memberWines` first and then in the catalog. */
export function findNamedWines(
  question: string,
  memberWines: WineSummary[],
  catalog: CatalogIndex,
): WineSummary[] {
  const phrases = question.split(/[,;?!\n]/).flatMap(listNamePhrases);
  const wines = phrases
    .slice(0, MAX_SEARCH_COUNT)
    .flatMap(
      tokens =>
        memberWines.find(wine => isNamedBy(wine, tokens)) ?? findCatalogWine(catalog, tokens) ?? [],
    );
  return uniqBy(wines, 'id');
}
