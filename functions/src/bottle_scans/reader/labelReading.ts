import { uniqBy } from 'lodash';
import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { normalizeText } from '@corklight/core/text';
import { toTitleCase } from '@corklight/core/toTitleCase';
import type { MatchableWine } from '../../matching/wineIndex';
import type { WineTerm } from '../../matching/wineTokens';
import type { GlassTone } from './bottleColor';
import { findAbv, findVintage } from './bottleDetails';
import { findLabelOrigin } from './labelOrigin';
import { findProducer } from './labelProducer';
import { readLabelStyle } from './labelStyle';
import { listLineTokens, type DecodedLabelLine } from './lineRoles';
import { findNameBlocks, hasBoilerplate, type NameBlock } from './nameBlocks';

export interface LabelContent {
  /** The bottle's own lines, from top to bottom. */
  lines: DecodedLabelLine[];
  terms: WineTerm[];
  glassTone: GlassTone;
}

const MIN_CUVEE_PROMINENCE = 0.5;
const MAX_CUVEE_TOKEN_COUNT = 4;
const MIN_NAME_CONFIDENCE = 0.85;
/** The kinds of term in a wine's name, in their order. */
const NAME_TERM_KINDS: WineTerm['kind'][] = ['region', 'grape', 'style', 'sweetness', 'type'];
const MAX_TERMS_PER_KIND = 3;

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
function isLegalWording(term: WineTerm, lines: DecodedLabelLine[]): boolean {
  const termLines = lines.filter(line => listLineTokens(line).includes(term.tokens[0]));
  return term.kind === 'style' && term.tokens.length === 1 && termLines.every(hasBoilerplate);
}

/** The "Réserve" of a winery called Réserve de Padulone is not an aging term. */
function isWineryWord(term: WineTerm, winery?: NameBlock): boolean {
  return (
    term.kind === 'style' && term.group === 'aging' && !!winery?.tokens.includes(term.tokens[0])
  );
}

function composeName(
  { lines, terms }: LabelContent,
  winery?: NameBlock,
  cuvee?: NameBlock,
): string {
  const isPort = terms.some(term => term.tokens.some(token => /^porto?$/.test(token)));
  const omittedNames = isPort ? ['Oaked'] : ['Oaked', 'Vintage'];
  const nameTerms = terms.filter(
    term =>
      !omittedNames.includes(term.name) &&
      !isLegalWording(term, lines) &&
      !isWineryWord(term, winery),
  );
  const spellings = NAME_TERM_KINDS.flatMap(kind =>
    nameTerms
      .filter(term => term.kind === kind)
      .slice(0, MAX_TERMS_PER_KIND)
      .map(spellTerm),
  );
  const parts = uniqBy(cuvee ? [cuvee.text, ...spellings] : spellings, normalizeText);
  // Barbera d'Alba and White Zinfandel already name their grapes.
  const isInOtherPart = (part: string) =>
    parts.some(
      other => other !== part && ` ${normalizeText(other)} `.includes(` ${normalizeText(part)} `),
    );
  return parts.filter(part => !isInOtherPart(part)).join(' ');
}

function isCuvee({ tokens, prominence, confidence }: NameBlock, wineryTokens: string[]): boolean {
  return (
    prominence >= MIN_CUVEE_PROMINENCE &&
    confidence >= MIN_NAME_CONFIDENCE &&
    tokens.length <= MAX_CUVEE_TOKEN_COUNT &&
    tokens.every(token => isGenericWord(token) || !wineryTokens.includes(token))
  );
}

/** `namedWineryWines` are catalog wines whose winery's words are all on the label. */
export function createLabelReading(
  content: LabelContent,
  namedWineryWines: MatchableWine[],
): LabelReading {
  const { lines, terms, glassTone } = content;
  const blocks = findNameBlocks(lines);
  const winery = findProducer(blocks, lines, namedWineryWines);
  const cuvee = blocks.find(block => isCuvee(block, winery?.tokens ?? []));
  const wineryName = winery?.text ?? '';
  const lineTexts = lines.map(line => line.text);
  const wine = {
    wineryName,
    name: composeName(content, winery, cuvee) || wineryName,
    abv: findAbv(lineTexts),
    ...findLabelOrigin(lines, terms, winery?.origin),
    grapes: terms.filter(term => term.kind === 'grape').map(grape => grape.label),
  };
  return {
    text: lineTexts.join('\n'),
    ...wine,
    ...findVintage(lines, new Date().getUTCFullYear()),
    ...readLabelStyle(wine, terms, glassTone),
  };
}
