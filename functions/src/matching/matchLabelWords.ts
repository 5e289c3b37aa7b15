import { distance } from 'fastest-levenshtein';
import { sumBy, takeRightWhile } from 'lodash';
import {
  BOILERPLATE_WORDS,
  isGenericWord,
  listGenericWords,
} from '@corklight/core/names/genericWords';
import { isClearlyRead, MIN_EXACT_CONFIDENCE } from '../ocr/orientation';
import { listCloseReadings, MAX_MISREAD_SHARE, type DecodedWord } from './decodedWords';
import type { DecodedLine } from './decodeLine';
import { GIVEN_NAMES } from './givenNames';
import { FAMILY_WORDS, PRODUCER_WORDS, STATEMENT_WORDS } from './lexiconNouns';
import type { Feature, WineProfile } from './wineProfile';
import { listTerms, removeTerms, tokenizeWineText, type WineTerm } from './wineTokens';

export interface WeightedLine extends DecodedLine {
  text: string;
  /** The recognizer's confidence, from 0 to 1. */
  confidence: number;
  /** The line's height relative to the label's largest text, from 0 to 1. */
  prominence: number;
  /** False for the text of a neighboring bottle or a shelf. */
  isOnBottle: boolean;
}

/** A line with its words that are neither generic nor wine terms. */
export interface NameLine extends WeightedLine {
  nameWords: DecodedWord[];
  /** The tokens of `text`, without the decoder's corrections. */
  textTokens: string[];
  /** The tokens that the label uses as part of a grape, place or other wine term. */
  termTokens: Set<string>;
}

const MIN_HEADLINE_PROMINENCE = 0.5;
const MIN_TITLE_PROMINENCE = 0.9;
const MIN_RANGE_NAME_PROMINENCE = 0.3;
/** A longer line is a sentence or an address, not a name. */
const MAX_HEADLINE_LENGTH = 24;
const MIN_HEADLINE_CONFIDENCE = 0.75;
/** Artwork reads as fewer letters. */
const MIN_ILLEGIBLE_TITLE_LENGTH = 6;
const LETTERS_PER_MISREADING = 8;
const MIN_NAMED_CERTAINTY = 0.5;
const MIN_NAMED_LETTER_SHARE = 0.6;
export const GENITIVE_PATTERN = /^d([aeiou]|el)?$/;
const LEGAL_FRAGMENT_PATTERN =
  /pellation|controll?[ae]|protege|origine|denomina|bouteil|imbottigli|prodotto/;
/** A strength, a volume, or one word before a year of an earlier century: "Granted 1689". */
const MEASURE_OR_DATE_PATTERN = /\d\s?(%|[mc]l\b)|^(?!cuv)\p{L}+\W*1[0-8]\d\d$/iu;
/** "Cuvée 1762" names a wine, whereas "Cuvée 2019" dates it. */
const NUMBERED_CUVEE_PATTERN = /cuv[ée]e\W*(no?\W*)?(?!(19|20)\d\d)\d/i;
const PRAISE_WORDS = ['grand', 'limited', 'edition', 'selection', 'original', 'quality', 'terroir'];
const NON_NAME_WORDS = new Set([...PRAISE_WORDS, ...PRODUCER_WORDS, ...STATEMENT_WORDS]);
/** Shorter text is the end of a longer word by chance. */
const MIN_TRUNCATED_WORD_LENGTH = 4;
const LONG_COMMON_WORDS = [...listGenericWords(), ...NON_NAME_WORDS].filter(
  word => word.length > MIN_TRUNCATED_WORD_LENGTH + 2,
);

function isMisreadingOf(letters: string, word: string): boolean {
  return distance(letters, word) <= Math.floor(MAX_MISREAD_SHARE * word.length);
}

/** Small legal text is often misread, or cut short by the bottle's edge: "DENOM", "ROLLATA". */
function isDamagedCommonWord({ tokens }: DecodedWord): boolean {
  const letters = tokens.join('');
  return (
    letters.length >= MIN_TRUNCATED_WORD_LENGTH &&
    LONG_COMMON_WORDS.some(
      word => word.startsWith(letters) || word.endsWith(letters) || isMisreadingOf(letters, word),
    )
  );
}

/** Leaves out the château of "mis en bouteille au château", which starts no name. */
export function joinLineTokens(lines: DecodedLine[]): string {
  const tokens = lines.flatMap(line => line.words.flatMap(word => word.tokens));
  return tokens.join(' ').replace(/\bau (chateau|domaine)\b/g, 'au');
}

/** An exactly read word can be cut short, but has no wrong letter: Griffons is not the Grisons. */
function listPossibleReadings(word: DecodedWord, { confidence }: WeightedLine): string[][] {
  return listCloseReadings(word).filter(
    reading => confidence < MIN_EXACT_CONFIDENCE || reading.join('').includes(word.tokens.join('')),
  );
}

/** `lines` run from top to bottom. */
export function listNameLines(lines: WeightedLine[]): NameLine[] {
  const terms = listTerms(lines.flatMap(line => line.words.flatMap(word => word.tokens)));
  const isCommon = (tokens: string[]) =>
    removeTerms(tokens, [...terms, ...listTerms(tokens)]).every(
      token => isGenericWord(token) || NON_NAME_WORDS.has(token),
    );
  const isNameWord = (word: DecodedWord, line: WeightedLine) =>
    /\p{L}{4}/u.test(word.text) &&
    !isDamagedCommonWord(word) &&
    ![word.tokens, ...listPossibleReadings(word, line)].some(isCommon);
  const termTokens = new Set(terms.flatMap(term => term.tokens));
  return lines.map(line => {
    // Alone in the largest type, even a word of legal text is a name: "Origem".
    const isTitle =
      line.prominence === 1 &&
      BOILERPLATE_WORDS.has(line.words.flatMap(word => word.tokens).join());
    const isName = isTitle || NUMBERED_CUVEE_PATTERN.test(line.text);
    return {
      ...line,
      termTokens,
      textTokens: tokenizeWineText(line.text),
      nameWords: isName ? line.words : line.words.filter(word => isNameWord(word, line)),
    };
  });
}

function isWordExplained({ tokens, readings }: DecodedWord, profile: WineProfile): boolean {
  const isWineToken = (token: string) => profile.knownTokens.has(token) && !isGenericWord(token);
  // Glare or the bottle's edge may leave only a part of a word.
  const letters = tokens.join('');
  const knownTokens = [...profile.knownTokens];
  return (
    knownTokens.join('').includes(letters) ||
    knownTokens.some(token => isMisreadingOf(letters, token)) ||
    readings.some(
      reading =>
        reading.some(isWineToken) &&
        reading.every(token => isWineToken(token) || isGenericWord(token)),
    )
  );
}

function hasTermKind({ words }: DecodedLine, kind: WineTerm['kind']): boolean {
  return listTerms(words.flatMap(word => word.tokens)).some(term => term.kind === kind);
}

export function isTownAndCountry({ words }: DecodedLine): boolean {
  return words.some(
    ({ separator, tokens }) =>
      /[-,·]/.test(separator) && listTerms(tokens).at(0)?.kind === 'country',
  );
}

/** True if the recognizer is sure of `line`, or it spells a long word of the catalog. */
export function isLegibleName(line: NameLine): boolean {
  return (
    isClearlyRead(line) ||
    line.nameWords.some(
      ({ text, tokens }) =>
        text.length >= MIN_ILLEGIBLE_TITLE_LENGTH &&
        tokens.every(token => line.tokenCertainties.get(token) === 1),
    )
  );
}

export function isOwnerLine({ words, prominence }: WeightedLine): boolean {
  const [firstToken, ...otherTokens] = words.flatMap(word => word.tokens);
  return (
    prominence < 1 &&
    otherTokens.length > 0 &&
    (FAMILY_WORDS.has(firstToken) || GIVEN_NAMES.has(firstToken))
  );
}

/** True for a line such as "Sans sulfite ajouté", or the "NEDIORIGINECONTR" of a legal formula. */
function isStatement({ words, text }: WeightedLine): boolean {
  const tokens = words.flatMap(word => word.tokens);
  return (
    tokens.some(token => STATEMENT_WORDS.has(token)) ||
    LEGAL_FRAGMENT_PATTERN.test(tokens.join('')) ||
    MEASURE_OR_DATE_PATTERN.test(text)
  );
}

/** True if the whole line is `feature` with some letters or spaces wrong: "CLOSDUMAROUIS". */
function isMisreadName(
  { textTokens, tokenCertainties, nameWords }: NameLine,
  { tokens }: Feature,
): boolean {
  const letters = textTokens.join('');
  const nameLetters = tokens.map(({ token }) => token).join('');
  return (
    tokens.length > 1 &&
    nameWords.length > 0 &&
    letters.length <= nameLetters.length + 1 &&
    tokens.every(
      ({ token, isGeneric }) =>
        isGeneric || (tokenCertainties.get(token) ?? 0) >= MIN_NAMED_CERTAINTY,
    ) &&
    letters.length >= MIN_NAMED_LETTER_SHARE * nameLetters.length &&
    distance(letters, nameLetters) - Math.max(0, nameLetters.length - letters.length) <=
      MAX_MISREAD_SHARE * letters.length
  );
}

/** Below a large brand, the name of a range is often only as large as the grape: Trapiche "Perfiles". */
function isHeadline(line: NameLine, lines: NameLine[]): boolean {
  return (
    line.prominence >= MIN_HEADLINE_PROMINENCE ||
    (line.prominence >= MIN_RANGE_NAME_PROMINENCE &&
      isClearlyRead(line) &&
      line.prominence >= (lines.find(other => hasTermKind(other, 'grape'))?.prominence ?? 1))
  );
}

function hasForeignName(line: NameLine, profile: WineProfile): boolean {
  return (
    line.text.length <= MAX_HEADLINE_LENGTH &&
    line.confidence >= MIN_HEADLINE_CONFIDENCE &&
    !isTownAndCountry(line) &&
    !isStatement(line) &&
    ![profile.winery, profile.cuvee].some(feature => isMisreadName(line, feature)) &&
    line.nameWords.some(word => !isWordExplained(word, profile))
  );
}

/** True if one word that the wine does not account for is directly below its cuvée, as a sibling's name is. */
export function hasForeignSubtitle(lines: NameLine[], profile: WineProfile): boolean {
  return lines.some(
    (line, index) =>
      index > 0 &&
      line.words.length === 1 &&
      line.prominence >= MIN_RANGE_NAME_PROMINENCE &&
      isClearlyRead(line) &&
      hasForeignName(line, profile) &&
      measureNameProminence([lines[index - 1]], profile.cuvee, profile) > 0,
  );
}

/** True if the largest line is a name in script that was misread, and resembles no word of the wine. */
export function hasIllegibleTitle(lines: NameLine[], profile: WineProfile): boolean {
  return lines.some(
    line =>
      line.prominence >= MIN_TITLE_PROMINENCE &&
      line.nameWords.some(word => word.text.length >= MIN_ILLEGIBLE_TITLE_LENGTH) &&
      !line.nameWords.some(word => isWordExplained(word, profile)) &&
      !isMisreadName(line, profile.winery),
  );
}

/** Returns the prominence of the largest clearly printed name that the wine does not account for, or 0. */
export function measureForeignProminence(lines: NameLine[], profile: WineProfile): number {
  const headlines = lines.filter(line => hasForeignName(line, profile) && isHeadline(line, lines));
  return Math.max(0, ...headlines.map(line => line.prominence));
}

/** False for the King of "Kingpin", and for a Mayor that is only close to "Major". */
export function spellsName({ textTokens: words }: NameLine, feature: Feature): boolean {
  const tokens = feature.tokens.map(({ token }) => token);
  return (
    feature.tokens.some(
      ({ token, isGeneric }) =>
        !isGeneric &&
        words.some(
          word => distance(word, token) <= Math.floor(token.length / LETTERS_PER_MISREADING),
        ),
    ) ||
    (tokens.length > 1 && words.join('').includes(tokens.join('')))
  );
}

/** True if "de" and a word that the wine lacks follow its winery: La Tour de By is not Latour. */
export function continuesWineryName(line: NameLine, profile: WineProfile): boolean {
  const lastToken = profile.winery.tokens.at(-1)?.token ?? '';
  const followingWords = takeRightWhile(
    line.words,
    word => !word.readings.flat().includes(lastToken),
  );
  const [preposition, nextToken] = followingWords.flatMap(word => word.tokens);
  return (
    followingWords.length < line.words.length &&
    line.prominence >= MIN_HEADLINE_PROMINENCE &&
    nextToken !== undefined &&
    GENITIVE_PATTERN.test(preposition) &&
    !profile.knownTokens.has(nextToken) &&
    !line.termTokens.has(nextToken)
  );
}

/**
 * Returns the prominence of the largest line that names `feature`, or 0 if there is none. A part of
 * a longer name does not count: Bellevue Figeac is not Figeac, nor Aix-en-Provence a maker called Aix.
 */
export function measureNameProminence(
  lines: NameLine[],
  feature: Feature,
  profile: WineProfile,
): number {
  const countLetters = (words: DecodedWord[]) => sumBy(words, word => word.text.length);
  // "Margaux" is the appellation, and "Château Margaux" the winery.
  const isSpelledOut =
    feature.tokens.some(({ isGeneric }) => isGeneric) &&
    joinLineTokens(lines).includes(feature.tokens.map(({ token }) => token).join(' '));
  const namingLines = lines.filter(
    ({ tokenCertainties, nameWords, termTokens }) =>
      feature.tokens.some(
        ({ token, isGeneric }) =>
          !isGeneric &&
          (isSpelledOut || !termTokens.has(token)) &&
          (tokenCertainties.get(token) ?? 0) >= MIN_NAMED_CERTAINTY,
      ) &&
      countLetters(nameWords.filter(word => isWordExplained(word, profile))) >=
        MIN_NAMED_LETTER_SHARE * countLetters(nameWords),
  );
  const misreadLines = lines.filter(line => isMisreadName(line, feature));
  return Math.max(0, ...[...namingLines, ...misreadLines].map(line => line.prominence));
}
