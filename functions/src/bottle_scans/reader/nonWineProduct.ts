import { findLast, minBy, once } from 'lodash';
import type { NonWineProduct } from '@corklight/core/bottle_scans/nonWineProducts';
import { parseListCell, type ListCell } from '@corklight/core/knowledge/tables/rows';
import { tokenizeText } from '@corklight/core/text';
import { createLattice } from '../../matching/characterLattice';
import { compileLexicon } from '../../matching/lexicon';
import { joinLineTokens } from '../../matching/matchLabelWords';
import { measureAlignmentLoss, spotWords } from '../../matching/spotWords';
import type { WineTerm } from '../../matching/wineTokens';
import { findAbv } from './bottleDetails';
import { measureHorizontalOverlap } from './labelLayout';
import { isAddress, type DecodedLabelLine } from './lineRoles';
import { getTermType, hasTerm, isReliableLine } from './lineTerms';
import { createPhraseFinder, joinLetters } from './phraseFinder';

/**
 * A legal name counts even beside a grape or a region: "Grappa di Barolo". Other wording is also
 * found in the names of wines, as in "Brandy Creek Shiraz".
 */
// prettier-ignore
const PRODUCT_ROWS: [product: NonWineProduct, legalNames: ListCell, otherWording: ListCell][] = [
  ['pomaceBrandy', 'grappa|eau-de-vie de marc|vieux marc de|très vieux marc|marc de Bourgogne|marc de Champagne|marc d’Alsace|marc de Provence|marc de Savoie|marc du Jura|marc de Gewurztraminer|marc de Muscat|marc de Cava|orujo|bagaceira|tresterbrand|tsipouro|tsikoudia', 'vinaccia|vinacce|chacha|zivania'],
  ['brandy', 'eau-de-vie|brandy de Jerez|grape brandy|Fine Champagne Cognac|Grande Champagne Cognac|Petite Champagne Cognac|appellation Cognac|cru de Cognac|Bas-Armagnac|fine de Bourgogne|aguardente|aguardiente|acquavite|weinbrand|obstbrand|edelbrand|VSOP', 'brandy|cognac|armagnac|calvados|pisco|kirsch|slivovitz|rakija|pálinka|schnaps|schnapps'],
  ['spirit', 'single malt|Scotch whisky|Irish whiskey|blended whisky|straight bourbon|bourbon whiskey|rye whiskey|Tennessee whiskey|dry gin|rhum agricole|de agave', 'whisky|whiskey|vodka|gin|rum|rhum|ron añejo|tequila|mezcal|cachaça|ouzo|pastis|absinthe|aquavit|soju|distilled|distillery|distillerie|distilleria'],
  ['liqueur', 'crème de cassis|cream liqueur|triple sec|limoncello', 'liqueur|liquore|licor|likör|amaretto'],
  ['beer', 'pale ale|lager beer|imperial stout|pilsner|pilsener|weissbier|hefeweizen|barley wine', 'beer|bier|bière|birra|cerveza|cerveja|lager|IPA|amber ale|brown ale|blonde ale|brewery|brewing|brewed|brauerei|brouwerij|birrificio'],
  ['cider', 'hard cider|apple cider|pear cider|cidre|sidra|apfelwein', 'cider|sidro'],
  ['sake', 'junmai|ginjo|daiginjo|honjozo', 'sake'],
  ['oliveOil', 'olive oil|extra virgin|extra vergine|virgen extra|virgem extra|extra virgem|vierge extra|huile d’olive|olio di oliva|aceite de oliva|azeite|olivenöl', 'olio|frantoio'],
  ['vinegar', 'wine vinegar|sherry vinegar|cider vinegar|balsamic vinegar|vinaigre|vinagre|aceto|weinessig', 'vinegar|balsamico|essig'],
  ['softDrink', 'grape juice|apple juice|jus de raisin|jus de pomme|succo d’uva|suco de uva|zumo de uva|traubensaft|mineral water|eau minérale|acqua minerale|agua mineral|mineralwasser', 'lemonade|limonade|kombucha|tonic water|sparkling water'],
];

/** A shorter name is one letter from an ordinary word, as Grappa is from "grappe". */
const MIN_CORRECTED_LETTER_COUNT = 8;
/** In nats. It allows a missed ornate initial and a doubtful letter, but no clear other letter. */
const MAX_CORRECTION_LOSS = 7;
/** A longer line is a tasting note or a story, which may mention any drink. */
const MAX_STATEMENT_LETTER_COUNT = 36;
// The next three patterns match letters with no spaces.
/** Follows a product whose casks aged the wine: "straight bourbon whiskey barrels". */
const CASK_PATTERN = /^(scotch|whiske?y|oak)*(barrel|cask|barrique|barrica|finish)/;
/** Precedes a cask, an ingredient or a flavor: "fortified with grape brandy". */
const MENTION_PATTERN =
  /((aged|finished|matured|months|days)in|(fortified|blended)with|ingredient|fermented|(notes|hints)of|(futs?|barricas?|barris|adicao)de|mute(a|avec)).{0,16}$/;
const PLACE_NAME_PATTERN = /(del|monte)grappa/;
const WINE_WORD_PATTERN = /\b(wines?|winery|vineyards?|vins?|vino|vinho|wein|weingut)\b/;
const SPIRIT_STRENGTH_PATTERN = /(?<![\d.,])(3[7-9]|[45]\d)([.,]\d)?\s?%\s?(vol|alc|abv)/i;
/** Only these can be as strong as a wine. */
const WINE_STRENGTH_PRODUCTS: NonWineProduct[] = ['liqueur', 'beer', 'cider', 'sake'];
/** Only these can be named after a grape. */
const GRAPE_PRODUCTS: NonWineProduct[] = ['pomaceBrandy', 'brandy', 'vinegar', 'softDrink'];

interface ProductWording {
  product: NonWineProduct;
  isLegalName: boolean;
}

function listEntries(cell: ListCell, wording: ProductWording): [string, ProductWording][] {
  return parseListCell(cell).map(phrase => [phrase, wording]);
}

const getWordingFinder = once(() =>
  createPhraseFinder(
    PRODUCT_ROWS.flatMap(([product, legalNames, otherWording]) => [
      ...listEntries(legalNames, { product, isLegalName: true }),
      ...listEntries(otherWording, { product, isLegalName: false }),
    ]),
  ),
);

const getLegalNameLexicon = once(() =>
  compileLexicon(
    PRODUCT_ROWS.flatMap(([, legalNames]) => parseListCell(legalNames))
      .map(name => ({ spelling: joinLetters(name), tokens: tokenizeText(name), cost: 0 }))
      .filter(({ spelling }) => spelling.length >= MIN_CORRECTED_LETTER_COUNT),
  ),
);

/** Returns the line's text, with a legal name that starts it restored from the runner-up letters. */
function correctLegalName({ text, frames }: DecodedLabelLine): string {
  const lattice = createLattice(frames);
  const alignment = minBy(
    spotWords(lattice, getLegalNameLexicon()).filter(({ startIndex }) => startIndex === 0),
    measureAlignmentLoss,
  );
  if (!alignment || measureAlignmentLoss(alignment) > MAX_CORRECTION_LOSS) {
    return text;
  }
  const rest = lattice.slots.slice(alignment.endIndex).map(slot => slot.separator + slot.character);
  return `${alignment.entry.spelling} ${rest.join('')}`;
}

function listProductWording(text: string): ProductWording[] {
  const isPlaceName = PLACE_NAME_PATTERN.test(joinLetters(text));
  return getWordingFinder()(text)
    .filter(({ precedingLetters }) => !MENTION_PATTERN.test(precedingLetters))
    .filter(({ followingLetters }) => !CASK_PATTERN.test(followingLetters))
    .filter(({ letters }) => !(isPlaceName && letters === 'grappa'))
    .map(({ value }) => value);
}

/** Some catalog sources list grappa and the like among their wines. */
export function isNonWineTitle(title: string): boolean {
  return listProductWording(title).length > 0;
}

/** Text to the side of a grape or a region can be that of another bottle, such as a beer. */
function selectStatementLines(lines: DecodedLabelLine[], wineTerms: WineTerm[]) {
  const wineLines = lines.filter(line => wineTerms.some(term => hasTerm(line, term)));
  const isInWineColumn = (line: DecodedLabelLine) =>
    wineLines.length === 0 || wineLines.some(other => measureHorizontalOverlap(line, other) > 0);
  return lines.filter(
    line =>
      joinLetters(line.text).length <= MAX_STATEMENT_LETTER_COUNT &&
      !isAddress(line, lines) &&
      isInWineColumn(line),
  );
}

/** Returns what the bottle holds if its label says that this is not wine, or else null. */
export function findNonWineProduct(
  lines: DecodedLabelLine[],
  terms: WineTerm[],
): NonWineProduct | null {
  const hasWineStrength = findAbv(lines.map(line => line.text)) !== null;
  const hasGrape = terms.some(term => term.kind === 'grape');
  const listPossibleWording = (someLines: DecodedLabelLine[]) =>
    listProductWording(someLines.map(correctLegalName).join(' '))
      .filter(({ product }) => !hasWineStrength || WINE_STRENGTH_PRODUCTS.includes(product))
      .filter(({ product }) => !hasGrape || GRAPE_PRODUCTS.includes(product));

  const wineTerms = terms.filter(
    term => term.kind === 'grape' || term.kind === 'region' || getTermType(term) === 'fortified',
  );
  const statementLines = selectStatementLines(lines, wineTerms);
  // The last legal name is the product: "apple cider vinegar".
  const legalName = findLast(listPossibleWording(statementLines), 'isLegalName');
  if (legalName || wineTerms.length > 0 || WINE_WORD_PATTERN.test(joinLineTokens(lines))) {
    return legalName?.product ?? null;
  }
  // Garbled text spells a short word such as "gin" by chance.
  const wording = listPossibleWording(statementLines.filter(isReliableLine)).at(0);
  const hasSpiritStrength = lines.some(line => SPIRIT_STRENGTH_PATTERN.test(line.text));
  return wording?.product ?? (hasSpiritStrength ? 'spirit' : null);
}
