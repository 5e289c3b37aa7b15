import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { distance } from 'fastest-levenshtein';
import { maxBy, minBy, orderBy, uniqBy } from 'lodash';
import { normalizeText } from '@corklight/core/text';
import { toTitleCase } from '@corklight/core/toTitleCase';
import { isGenericWord } from '../../matching/genericWords';
import { listLabelTerms, tokenizeWineText, type WineTerm } from '../../matching/wineTokens';
import { measureLegibility } from '../../ocr/orientation';
import { findAbv, findVintage } from './bottleDetails';
import {
  findNameBlocks,
  listLineTokens,
  hasBoilerplate,
  type DecodedLabelLine,
  type NameBlock,
} from './nameBlocks';

const MIN_TEXT_CONFIDENCE = 0.6;
const MIN_CUVEE_PROMINENCE = 0.5;
const MAX_CUVEE_TOKEN_COUNT = 4;
const MIN_NAME_CONFIDENCE = 0.85;
/** Two passes have read the same line if at most this share of its letters differs. */
const MAX_READING_DIFFERENCE = 0.3;
const MAX_WINERY_DIFFERENCE = 0.1;
const MAX_GRAPE_COUNT = 3;
const MAX_STYLE_TERM_COUNT = 2;

/** Returns the synonym that the label uses, with its accents. */
function spellTerm(term: WineTerm): string {
  if (term.kind === 'grape') {
    return term.label;
  }
  const phrase = term.tokens.join(' ');
  const spellings = ['Rosé', term.name, ...term.aliases];
  const spelling = spellings.find(candidate => normalizeText(candidate) === phrase) ?? term.name;
  return /^\p{Lu}/u.test(spelling) ? spelling : toTitleCase(spelling);
}

/** Style words in legal text, such as the "fino" of "vinho tinto fino", are not part of a name. */
function listLineTerms(line: DecodedLabelLine): WineTerm[] {
  const terms = line.confidence >= MIN_NAME_CONFIDENCE ? listLabelTerms(listLineTokens(line)) : [];
  return terms.filter(
    term => term.kind !== 'style' || (!hasBoilerplate(line) && term.name !== 'Vintage'),
  );
}

/** Returns the terms that belong in the wine's name. `lines` is sorted with the largest first. */
function selectNameTerms(lines: DecodedLabelLine[], namedTokens: string[]): WineTerm[] {
  const terms = uniqBy(lines.flatMap(listLineTerms), term => term.kind + term.name);
  const regions = terms.filter(term => term.kind === 'region');
  const smallestRegions = regions.filter(
    ({ name }) => !regions.some(({ path }) => path.indexOf(name) > 0),
  );
  const selectedTerms = [
    ...smallestRegions.slice(0, 1),
    ...terms.filter(term => term.kind === 'grape').slice(0, MAX_GRAPE_COUNT),
    ...terms.filter(term => term.kind === 'style').slice(0, MAX_STYLE_TERM_COUNT),
    ...terms.filter(term => term.kind === 'sweetness').slice(0, 1),
    ...terms.filter(term => term.kind === 'type').slice(0, 1),
  ];
  // Barbera d'Alba already names its grape.
  return selectedTerms.filter(({ tokens }, index) => {
    const earlierTokens = [
      ...namedTokens,
      ...selectedTerms.slice(0, index).flatMap(term => term.tokens),
    ];
    return !tokens.every(token => earlierTokens.includes(token));
  });
}

/** Returns `line` with the most legible reading that any pass has of it. */
function chooseBestReading(line: DecodedLabelLine, passes: DecodedLabelLine[][]): DecodedLabelLine {
  const getLetters = ({ text }: DecodedLabelLine) => normalizeText(text).replaceAll(' ', '');
  const getDifference = (other: DecodedLabelLine) =>
    distance(getLetters(line), getLetters(other)) / getLetters(other).length;
  const readings = passes
    .flatMap(lines => minBy(lines, getDifference) ?? [])
    .filter(other => getDifference(other) <= MAX_READING_DIFFERENCE);
  const { text, confidence, words } =
    maxBy(readings, reading => reading.text.length * reading.confidence ** 4) ?? line;
  return { ...line, text, confidence, words };
}

/** Prefers a winery that the catalog has, in the catalog's spelling. */
function chooseWinery(blocks: NameBlock[], knownWineryNames: string[]): NameBlock | undefined {
  const getKey = (tokens: string[]) => tokens.filter(token => !isGenericWord(token)).join('');
  const knownWineries = blocks.flatMap(block => {
    const key = getKey(block.tokens);
    const text = knownWineryNames.find(
      name => distance(getKey(tokenizeWineText(name)), key) <= MAX_WINERY_DIFFERENCE * key.length,
    );
    return text ? [{ ...block, text }] : [];
  });
  return knownWineries.at(0) ?? blocks.find(block => block.isWinery) ?? blocks.at(0);
}

function isCuvee({ tokens, prominence, confidence }: NameBlock, wineryTokens: string[]): boolean {
  return (
    prominence >= MIN_CUVEE_PROMINENCE &&
    confidence >= MIN_NAME_CONFIDENCE &&
    tokens.length <= MAX_CUVEE_TOKEN_COUNT &&
    tokens.every(token => isGenericWord(token) || !wineryTokens.includes(token))
  );
}

/** Combines the passes over one photo. Each pass has its lines from top to bottom. */
export function createLabelReading(
  allPasses: DecodedLabelLine[][],
  knownWineryNames: string[],
): LabelReading {
  const passes = allPasses.map(lines =>
    lines.filter(line => line.isOnBottle && line.confidence >= MIN_TEXT_CONFIDENCE),
  );
  const lines = orderBy(passes.flat(), 'prominence', 'desc');
  const lineTexts = lines.map(line => line.text);

  const blocksByPass = passes.map(passLines =>
    findNameBlocks(passLines.map(line => chooseBestReading(line, passes))),
  );
  const blocks = blocksByPass.find(passBlocks => passBlocks.length > 0) ?? [];
  const winery = chooseWinery(blocks, knownWineryNames);
  const cuvee = blocks.find(block => isCuvee(block, winery?.tokens ?? []));
  const terms = selectNameTerms(lines, [...(winery?.tokens ?? []), ...(cuvee?.tokens ?? [])]);
  const wineryName = winery?.text ?? '';
  const name = [cuvee?.text ?? '', ...terms.map(spellTerm)].join(' ').trim() || wineryName;
  const identity = identifyWine({ name });
  return {
    text: (maxBy(passes, measureLegibility) ?? []).map(line => line.text).join('\n'),
    wineryName,
    name,
    region: identity.region?.name ?? '',
    country: identity.country?.name ?? '',
    grapes: identity.statedGrapes.map(grape => grape.label),
    type: identity.styleType,
    typeOptions: identity.styleType
      ? []
      : (['red', 'white', 'rose'] as const).flatMap(type => {
          const style = resolveStyle({ name, type });
          return style ? [{ type, styleId: style.id }] : [];
        }),
    styleId: resolveStyle({ name })?.id ?? null,
    ...findVintage(lineTexts, new Date().getUTCFullYear()),
    abv: findAbv(lineTexts),
  };
}
