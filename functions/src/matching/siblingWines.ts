import { estimateTaste } from '@corklight/core/knowledge/estimateTaste';
import { areRegionsCompatible } from '@corklight/core/knowledge/findWineTerms';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isStyleCompatible } from '@corklight/core/knowledge/regions';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { isTermToken } from '@corklight/core/names/speller';
import xor from 'lodash/xor';
import type { TextEvidence, WineComparison } from './compareWine';
import type { StatedFacts } from './statedFacts';
import type { WineProfile } from './wineProfile';
import { isSameTerm, listTerms, type WineTerm } from './wineTokens';

// A catalog lacks most wines, so the closest title is often that of another wine by the same maker.

type Match = WineComparison & { profile: WineProfile; title: string[] };

/** A run of single letters after the first word, and the word that follows it. */
const LETTERS_PATTERN = /(?<= )([a-z](?: [a-z]\b)*)\b(?= (\w+)|$)/g;
/** Prepositions, conjunctions, and a wine list's mark for "vegan". */
const UNDISTINCTIVE_LETTERS = ['a', 'd', 'e', 'o', 'y', 'v'];
/** Words that are optional elsewhere, but name a range in "Family Reserve" or "Cellar Selection". */
const RANGE_QUALIFIER_PATTERN =
  /\b(cellar|family|private|vineyard)(?= (collection|reserve|selection)\b)|(?<=reserva (d[ae] )?(la )?)familia\b/g;
/** Each implies the traditional method, which is optional in a title, but also names a bottling. */
const BOTTLING_TOKENS = ['saten', 'disgorged'];
/** As much as lies between a dry wine and a medium-sweet one. */
const MAX_SWEETNESS_DIFFERENCE = 1.2;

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

function listOmittedTerms({ profile, foundTerms }: Match): WineTerm[] {
  return profile.terms.map(({ term }) => term).filter(term => !foundTerms.includes(term));
}

function listAddedTerms(text: TextEvidence, { profile }: Match): WineTerm[] {
  return text.terms.filter(
    term =>
      !profile.terms.some(other => isSameTerm(term, other.term)) &&
      !term.tokens.every(token => profile.titleTokens.has(token)),
  );
}

/** Without a stated type, a "Sancerre" is not the Sancerre Rouge, nor a "Malbec" the Rosé of Malbec. */
function impliesOtherType(text: TextEvidence, facts: StatedFacts, match: Match): boolean {
  const { profile } = match;
  const omitsKind = (kind: WineTerm['kind']) =>
    listOmittedTerms(match).some(term => term.kind === kind);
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

function isAppellation(term: WineTerm): term is Extract<WineTerm, { kind: 'region' }> {
  return term.kind === 'region' && term.styles.length > 0 && term.path.length > 1;
}

/** A wine that has no name but its appellation differs from the maker's wine of the surrounding one. */
function namesOtherAppellation(text: TextEvidence, { profile, cuveeCoverage }: Match): boolean {
  const titleTerms = profile.terms.map(({ term }) => term);
  const titleAppellations = titleTerms.filter(isAppellation);
  const isNamedByAppellation =
    titleAppellations.length > 0 &&
    cuveeCoverage === null &&
    !profile.isNamedByWinery &&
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
  // They also file a château of Pauillac under Médoc, but no Côte de Brouilly under Brouilly.
  const isChateauOrigin =
    profile.titleTokens.has('chateau') &&
    appellations.every(term => titleAppellations.some(other => areRegionsCompatible(term, other)));
  return appellations.length > 0 && !appellations.some(isInTitle) && !isChateauOrigin;
}

/** A range's Gavi is not its Barbera, because a Gavi is made from Cortese. */
function impliesOtherGrape(text: TextEvidence, match: Match): boolean {
  const omittedGrape = listOmittedTerms(match).find(term => term.kind === 'grape');
  return listAddedTerms(text, match).some(
    term =>
      term.kind === 'region' &&
      term.styles.some(style => style.certainGrapes.length > 0) &&
      !term.styles.some(style => isStyleCompatible(style, omittedGrape)),
  );
}

/** A region before the grape is part of the name: a "California Cabernet" is not the "Napa Valley Cabernet". */
function namesOtherVarietalOrigin(text: TextEvidence, match: Match): boolean {
  const isRegionBeforeGrape = (term: WineTerm, terms: WineTerm[], phrase: string) =>
    term.kind === 'region' &&
    terms.some(
      ({ kind, tokens }) =>
        kind === 'grape' && phrase.includes(` ${[...term.tokens, ...tokens].join(' ')}`),
    );
  return (
    match.cuveeCoverage === null &&
    listOmittedTerms(match).some(term =>
      isRegionBeforeGrape(term, match.foundTerms, match.title.join(' ')),
    ) &&
    listAddedTerms(text, match).some(term =>
      isRegionBeforeGrape(term, text.terms, text.normalizedText),
    )
  );
}

/** Many makers have a Dry Riesling beside their off-dry one. Lists omit only a German "trocken". */
function differsByDry(text: TextEvidence, match: Match): boolean {
  const { profile, foundTerms, title, cuveeCoverage } = match;
  const isDry = (term: WineTerm) => term.name === 'Dry';
  if (text.terms.some(isDry)) {
    return profile.isOffDryWhite && !foundTerms.some(isDry);
  }
  const omitsDry = cuveeCoverage === null && !text.tokens.has('dry');
  return (
    omitsDry &&
    foundTerms.some(
      ({ kind, tokens }) => kind === 'grape' && title.join(' ').includes(` dry ${tokens[0]}`),
    )
  );
}

/** Catalogs file a sparkling Icewine under dessert, so its type does not tell it from the still one. */
function differsBySparkling(text: TextEvidence, match: Match): boolean {
  const { type } = match.profile;
  const isSparklingTerm = (term: WineTerm) =>
    term.name === 'Brut' || term.tokens[0] === 'sparkling';
  const terms = [...listAddedTerms(text, match), ...listOmittedTerms(match)];
  return (
    type !== 'sparkling' && terms.some(isSparklingTerm) && !match.foundTerms.some(isSparklingTerm)
  );
}

/** A range has varietals beside its blends: Black Label Shiraz and Red, or Pink Moscato and Rosé. */
function namesOtherVarietal(text: TextEvidence, match: Match): boolean {
  const { identity, type } = match.profile;
  const addedGrapes = listAddedTerms(text, match).filter(term => term.kind === 'grape');
  if (addedGrapes.length !== 1 || text.tokens.has('blend')) {
    return false;
  }
  const omitsBlendName = listOmittedTerms(match).some(
    ({ kind, tokens }) => kind === 'type' && ['red', 'white'].includes(tokens[0]),
  );
  const { sweetness } = estimateTaste(identifyWine({ name: text.normalizedText, type }));
  return (
    omitsBlendName ||
    Math.abs(sweetness - estimateTaste(identity).sweetness) > MAX_SWEETNESS_DIFFERENCE
  );
}

function differsByRange(text: TextEvidence, { profile, title }: Match): boolean {
  const [textQualifiers, titleQualifiers] = [text.normalizedText, title.join(' ')].map(
    phrase => phrase.match(RANGE_QUALIFIER_PATTERN) ?? [],
  );
  // The Family of "Frank Family Reserve" only ends the winery's name.
  const lastWineryToken = profile.winery.tokens.at(-1)?.token;
  return xor(textQualifiers, titleQualifiers).some(
    token => token !== lastWineryToken && text.tokens.has(token) !== profile.titleTokens.has(token),
  );
}

function differsByBottling(text: TextEvidence, { profile }: Match): boolean {
  return BOTTLING_TOKENS.some(token => text.tokens.has(token) !== profile.titleTokens.has(token));
}

/** In Bordeaux, a part of a château's name is its second wine or a neighbor: Ségla is not Rauzan-Ségla. */
function shortensChateauName({ profile, title, wineryCoverage, cuveeCoverage }: Match): boolean {
  const isInBordeaux = profile.identity.region?.path.includes('Bordeaux') ?? false;
  return isInBordeaux && title[0] === 'chateau' && cuveeCoverage === null && wineryCoverage < 1;
}

/** True if `text` fits the wine of `match`, but more probably names another wine of its maker. */
export function namesSiblingWine(text: TextEvidence, facts: StatedFacts, match: Match): boolean {
  return (
    differsByLetter(text, match) ||
    impliesOtherType(text, facts, match) ||
    impliesOtherGrape(text, match) ||
    namesOtherAppellation(text, match) ||
    namesOtherVarietalOrigin(text, match) ||
    namesOtherVarietal(text, match) ||
    differsByDry(text, match) ||
    differsBySparkling(text, match) ||
    differsByRange(text, match) ||
    differsByBottling(text, match) ||
    shortensChateauName(match)
  );
}
