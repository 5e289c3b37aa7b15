import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { isTermToken } from '@corklight/core/names/speller';
import type { TextEvidence, WineComparison } from './compareWine';
import type { StatedFacts } from './statedFacts';
import type { WineProfile } from './wineProfile';
import { listTerms, type WineTerm } from './wineTokens';

// A catalog lacks most wines, so the closest title is often that of another wine by the same maker.

type Match = WineComparison & { profile: WineProfile; title: string[] };

/** A run of single letters after the first word, and the word that follows it. */
const LETTERS_PATTERN = /(?<= )([a-z](?: [a-z]\b)*)\b(?= (\w+)|$)/g;
/** Prepositions, conjunctions, and a wine list's mark for "vegan". */
const UNDISTINCTIVE_LETTERS = ['a', 'd', 'e', 'o', 'y', 'v'];

/** Returns the letters that are a name, as in "Alpha M", and not an initial, an article or "D.O.C.". */
function listNameLetters(normalizedText: string): string[] {
  return [...normalizedText.matchAll(LETTERS_PATTERN)].flatMap(([, run, nextWord]) => {
    const letters = run.split(' ');
    const precedesName = nextWord && !isTermToken(nextWord) && !isGenericWord(nextWord);
    const isUndistinctive =
      letters.length > 1 ? isGenericWord(letters.join('')) : UNDISTINCTIVE_LETTERS.includes(run);
    const isElision = run === 'l' && /^[aeiouh]/.test(nextWord ?? '');
    return precedesName || isElision || isUndistinctive ? [] : letters;
  });
}

function differsByLetter(text: TextEvidence, { profile, title }: Match): boolean {
  const isInCuvee = (letter: string) => profile.cuvee.tokens.some(({ token }) => token === letter);
  return (
    listNameLetters(text.normalizedText).some(letter => !profile.knownTokens.has(letter)) ||
    listNameLetters(title.join(' ')).some(letter => isInCuvee(letter) && !text.tokens.has(letter))
  );
}

/** Without a stated type, a "Sancerre" is not the Sancerre Rouge, nor a "Malbec" the Rosé of Malbec. */
function impliesOtherType(text: TextEvidence, facts: StatedFacts, match: Match): boolean {
  const { profile, foundTerms } = match;
  const omittedTerms = profile.terms.filter(({ term }) => !foundTerms.includes(term));
  const omitsKind = (kind: WineTerm['kind']) => omittedTerms.some(({ term }) => term.kind === kind);
  if (facts.type || !(omitsKind('type') || omitsKind('sweetness'))) {
    return false;
  }
  // A Champagne house's "Rosé" is its Brut Rosé.
  const untitledRegion = omitsKind('region') ? null : profile.identity.region?.name;
  return [facts.region, untitledRegion].every(region => {
    const { styleType } = identifyWine({ name: text.normalizedText, region, grapes: facts.grapes });
    return styleType !== null && ![profile.type, profile.identity.styleType].includes(styleType);
  });
}

function isAppellation(term: WineTerm): boolean {
  return term.kind === 'region' && term.styles.length > 0 && term.path.length > 1;
}

/** A wine that has no name but its appellation differs from the maker's wine of the surrounding one. */
function namesOtherAppellation(text: TextEvidence, { profile, cuveeCoverage }: Match): boolean {
  const titleTerms = profile.terms.map(({ term }) => term);
  const titleAppellations = titleTerms.filter(isAppellation);
  const isNamedByAppellation =
    titleAppellations.length > 0 &&
    cuveeCoverage === null &&
    !profile.titleTokens.has('chateau') &&
    titleTerms.every(term => term.kind !== 'grape');
  if (!isNamedByAppellation) {
    return false;
  }
  // The Barbaresco of "Produttori del Barbaresco Langhe" only names the winery.
  const wineryPhrase = profile.winery.tokens.map(({ token }) => token).join(' ');
  const appellations = listTerms(text.normalizedText.replace(wineryPhrase, '').split(' ')).filter(
    isAppellation,
  );
  // Lists leave out the Classico of a Chianti.
  const isInTitle = ({ name }: WineTerm) =>
    titleAppellations.some(term => [name, `${name} Classico`].includes(term.name));
  return appellations.length > 0 && !appellations.some(isInTitle);
}

/** Many makers have a Dry Riesling beside their off-dry one. */
function namesDrierWine(text: TextEvidence, { profile, foundTerms }: Match): boolean {
  const isDry = (term: WineTerm) => term.name === 'Dry';
  return profile.isOffDryWhite && text.terms.some(isDry) && !foundTerms.some(isDry);
}

/** True if `text` fits the wine of `match`, but more probably names another wine of its maker. */
export function namesSiblingWine(text: TextEvidence, facts: StatedFacts, match: Match): boolean {
  return (
    differsByLetter(text, match) ||
    impliesOtherType(text, facts, match) ||
    namesOtherAppellation(text, match) ||
    namesDrierWine(text, match)
  );
}
