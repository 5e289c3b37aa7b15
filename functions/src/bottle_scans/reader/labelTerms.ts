import { maxBy, partition } from 'lodash';
import { getRegionsByName } from '@corklight/core/knowledge/regions';
import { FUNCTION_WORDS, WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { joinLineTokens } from '../../matching/matchLabelWords';
import { listLabelTerms, type WineTerm } from '../../matching/wineTokens';
import {
  isAddress,
  isSentence,
  listLineTokens,
  listProperTokens,
  type DecodedLabelLine,
} from './lineRoles';

type RegionTerm = Extract<WineTerm, { kind: 'region' }>;

/** The legal formula that stands beside a European appellation. */
const APPELLATION_FORMULA_PATTERN =
  /\b(appellation|controlee|protegee|denomina\w+|indica\w+|aoc|aop|docg?|dop|igp|igt)\b/;
/** These print the origin on a line of its own, so a village beside the country is an address. */
const APPELLATION_COUNTRIES = ['France', 'Italy', 'Spain', 'Portugal', 'Germany', 'Austria'];
/** A table wine may come from anywhere in its country. */
const TABLE_WINE_PATTERN = /\b(vin de (france|table)|vino (da tavola|de mesa|d italia))\b/;
const COLOR_ADJECTIVES = ['red', 'white', 'pink'];
/** Garbled text spells a short term by chance. */
const MIN_SHORT_TERM_CONFIDENCE = 0.8;
const MAX_SHORT_TERM_LENGTH = 5;

/** Leaves out the color of a brand such as White Oak. */
function listDescriptiveTokens(line: DecodedLabelLine): string[] {
  const tokens = listLineTokens(line);
  return tokens.filter(
    (token, index) =>
      !COLOR_ADJECTIVES.includes(token) || !listProperTokens(tokens).includes(tokens[index + 1]),
  );
}

/** A term may run over two lines: "Cabernet / Sauvignon". */
function findTerms(lines: DecodedLabelLine[]): WineTerm[] {
  return listLabelTerms(lines.flatMap(listDescriptiveTokens)).filter(
    term =>
      term.tokens.join('').length > MAX_SHORT_TERM_LENGTH ||
      lines.some(line => line.confidence >= MIN_SHORT_TERM_CONFIDENCE && hasTerm(line, term)),
  );
}

function hasTerm(line: DecodedLabelLine, { tokens }: WineTerm): boolean {
  return listLineTokens(line).includes(maxBy(tokens, 'length') ?? '');
}

function filterRegions(terms: WineTerm[]): RegionTerm[] {
  return terms.filter(term => term.kind === 'region');
}

function isPlaceList(line: DecodedLabelLine): boolean {
  const kinds = findTerms([line]).map(term => term.kind);
  return (
    kinds.includes('region') &&
    kinds.includes('country') &&
    !APPELLATION_FORMULA_PATTERN.test(listLineTokens(line).join(' '))
  );
}

/** True if the region occurs only in a producer's name, such as Château de Meursault. */
function isInWineryName({ tokens }: RegionTerm, lines: DecodedLabelLine[]): boolean {
  const words = joinLineTokens(lines)
    .split(' ')
    .filter(token => !FUNCTION_WORDS.has(token));
  const firstWord = tokens.find(token => !FUNCTION_WORDS.has(token));
  return words.every((word, index) => word !== firstWord || WINERY_PREFIXES.has(words[index - 1]));
}

/** Takes the declared appellation or else the largest place name, and narrows it where that is safe. */
function chooseRegion(regions: RegionTerm[], lines: DecodedLabelLine[]): RegionTerm | undefined {
  const formulaLines = lines.filter(line =>
    APPELLATION_FORMULA_PATTERN.test(listLineTokens(line).join(' ')),
  );
  const mentions = regions.map(region => {
    const regionLines = lines.filter(line => hasTerm(line, region));
    return {
      region,
      prominence: Math.max(...regionLines.map(line => line.prominence)),
      isDeclared: regionLines.some(
        line =>
          formulaLines.includes(line) || formulaLines.includes(lines[lines.indexOf(line) + 1]),
      ),
    };
  });
  const main = maxBy(mentions, ({ isDeclared, prominence }) => Number(isDeclared) + prominence);
  const subregions = mentions.filter(
    ({ region, prominence, isDeclared }) =>
      main &&
      region.path.includes(main.region.name) &&
      (isDeclared || !main.isDeclared || prominence >= main.prominence),
  );
  return maxBy(subregions, ({ region, prominence }) => region.path.length + prominence)?.region;
}

/** "Meursault – France" places the wine in Burgundy at best. */
function widenAddressRegion(term: RegionTerm): RegionTerm {
  const widest = getRegionsByName().get(term.path[term.path.length - 1]);
  return widest && APPELLATION_COUNTRIES.includes(term.country) ? { ...term, ...widest } : term;
}

/** Beside "Cabernet Sauvignon", a stray "Sauvignon" is no Sauvignon Blanc. */
function isPartOfOtherGrape(term: WineTerm, terms: WineTerm[]): boolean {
  const otherGrapes = terms.filter(other => other.kind === 'grape' && other !== term);
  return (
    term.kind === 'grape' &&
    otherGrapes.some(({ tokens }) => term.tokens.every(token => tokens.includes(token)))
  );
}

/**
 * Returns what the label states about the wine, with at most one region and one country. An address
 * gives only the country, and sentences count only on a label that names no grape or region elsewhere.
 */
export function readLabelTerms(allLines: DecodedLabelLine[]): WineTerm[] {
  const wineLines = allLines.filter(line => !isAddress(line, allLines));
  const statementLines = wineLines.filter(line => !isSentence(line));
  const isDescribed = findTerms(statementLines).some(
    ({ kind }) => kind === 'grape' || kind === 'region',
  );
  const lines = isDescribed ? statementLines : wineLines;

  const [placeLists, otherLines] = partition(lines, isPlaceList);
  const [wineryRegions, statedRegions] = partition(filterRegions(findTerms(otherLines)), term =>
    isInWineryName(term, otherLines),
  );
  const isTableWine = TABLE_WINE_PATTERN.test(lines.flatMap(listLineTokens).join(' '));
  const addressRegions = isTableWine ? [] : filterRegions(findTerms(placeLists));
  const region =
    chooseRegion(statedRegions, otherLines) ??
    chooseRegion(wineryRegions, otherLines) ??
    chooseRegion(addressRegions.map(widenAddressRegion), placeLists);
  const country = findTerms(allLines).find(
    ({ kind, name }) => kind === 'country' && (!region || name === region.country),
  );
  const otherTerms = findTerms(lines).filter(({ kind }) => kind !== 'region' && kind !== 'country');
  return [
    region,
    country,
    ...otherTerms.filter(term => !isPartOfOtherGrape(term, otherTerms)),
  ].filter(term => term !== undefined);
}
