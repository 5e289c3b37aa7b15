import { maxBy, sum, uniq } from 'lodash';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { tokenizeText } from '@corklight/core/text';
import { GIVEN_NAMES } from '../../matching/givenNames';
import { joinLineTokens } from '../../matching/matchLabelWords';
import type { MatchableWine } from '../../matching/wineIndex';
import { tokenizeWineText } from '../../matching/wineTokens';
import { MIN_EXACT_CONFIDENCE } from '../../ocr/orientation';
import {
  findMisreadProducerOrigin,
  findProducerOrigin,
  getOrigin,
  type Origin,
} from './gazetteer/gazetteer';
import { getWidestRegionName } from './labelRegion';
import { isAddress, listProperTokens, type DecodedLabelLine } from './lineRoles';
import type { NameBlock } from './nameBlocks';
import { joinLetters } from './phraseFinder';

export interface Producer extends NameBlock {
  /** Where most of its wines come from, if the catalog or the gazetteer has it. */
  origin?: Origin;
}

/** What each cue adds to a name's prominence, which runs from 0 to 1. */
const CUE_WEIGHTS = {
  knownProducer: 4,
  wineryWord: 2,
  bottlerStatement: 1,
  personalName: 0.7,
  siteOrCuvee: -3,
};
/** A shorter name occurs inside an address by chance. */
const MIN_BOTTLER_NAME_LENGTH = 5;
const MIN_READ_SHARE = 0.75;
/** A producer is based in the smallest region that has at least this share of its wines. */
const MIN_HOME_REGION_SHARE = 0.75;

function getNameKey(tokens: string[]): string {
  return tokens.filter(token => !isGenericWord(token)).join('');
}

/** Glare or the bottle's edge can hide an end of a name. */
function isMostOfName(text: string, name: string): boolean {
  const [letters, nameLetters] = [text, name].map(joinLetters);
  return nameLetters.includes(letters) && letters.length >= MIN_READ_SHARE * nameLetters.length;
}

/** A name can include a wine term, as "Apothic Red" does. A clear Keringer is not Beringer. */
function filterWineryWines(wines: MatchableWine[], block: NameBlock): MatchableWine[] {
  const tokens =
    block.confidence >= MIN_EXACT_CONFIDENCE ? tokenizeWineText(block.text) : block.tokens;
  const keys = [tokens, listProperTokens(tokens)].map(getNameKey);
  return wines.filter(
    ({ wineryName }) =>
      isMostOfName(block.text, wineryName) ||
      keys.includes(getNameKey(tokenizeWineText(wineryName))),
  );
}

/** A brand called Chevalier is not Domaine de Chevalier. */
function lacksEstatePrefix(lines: DecodedLabelLine[], { wineryName }: MatchableWine): boolean {
  const [prefix] = tokenizeWineText(wineryName);
  return ['chateau', 'domaine'].includes(prefix) && !joinLineTokens(lines).includes(prefix);
}

function findSharedOrigin(wines: MatchableWine[]): Origin | undefined {
  const paths = wines.map(wine => identifyWine(wine).region?.path ?? []);
  const isHomeRegion = (name: string) =>
    paths.filter(path => path.includes(name)).length >= MIN_HOME_REGION_SHARE * paths.length;
  // A wine of an appellation such as Barolo would say so, so only the region around it is inferred.
  const regionName = paths
    .flatMap(path => (path.length > 2 ? getWidestRegionName(path) : path))
    .find(isHomeRegion);
  if (regionName) {
    return getOrigin(regionName);
  }
  const [country, ...otherCountries] = uniq(wines.map(wine => wine.country));
  return country && otherCountries.length === 0 ? { region: '', country } : undefined;
}

function isPersonalName({ text }: NameBlock): boolean {
  const [firstWord, ...otherWords] = tokenizeText(text);
  return GIVEN_NAMES.has(firstWord) && listProperTokens(otherWords).length > 0;
}

function isBottler({ text }: NameBlock, addressLines: DecodedLabelLine[]): boolean {
  const letters = joinLetters(text);
  return (
    letters.length >= MIN_BOTTLER_NAME_LENGTH &&
    addressLines
      .map(line => joinLetters(line.text))
      .some(addressLetters => addressLetters !== letters && addressLetters.includes(letters))
  );
}

/**
 * Chooses the producer among the label's names. It takes the catalog's accents and spaces, never its
 * letters. `namedWineryWines` are catalog wines whose winery's words are all on the label.
 */
export function findProducer(
  blocks: NameBlock[],
  lines: DecodedLabelLine[],
  namedWineryWines: MatchableWine[],
): Producer | undefined {
  const addressLines = lines.filter(line => isAddress(line, lines));
  const isKnown = (block: NameBlock) =>
    filterWineryWines(namedWineryWines, block).length > 0 || !!findProducerOrigin(block.text);
  const producer = maxBy(blocks, block =>
    sum([
      block.prominence,
      isKnown(block) ? CUE_WEIGHTS.knownProducer : 0,
      block.isWinery ? CUE_WEIGHTS.wineryWord : 0,
      isBottler(block, addressLines) ? CUE_WEIGHTS.bottlerStatement : 0,
      isPersonalName(block) ? CUE_WEIGHTS.personalName : 0,
      block.isSiteOrCuvee ? CUE_WEIGHTS.siteOrCuvee : 0,
    ]),
  );
  if (!producer) {
    return undefined;
  }
  const wines = filterWineryWines(namedWineryWines, producer);
  const namesake = wines.find(wine => joinLetters(wine.wineryName) === joinLetters(producer.text));
  return {
    ...producer,
    text: namesake?.wineryName ?? producer.text,
    origin:
      findSharedOrigin(wines.filter(wine => !lacksEstatePrefix(lines, wine))) ??
      findProducerOrigin(producer.text) ??
      findMisreadProducerOrigin(producer.text),
  };
}
