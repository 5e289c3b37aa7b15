import { maxBy, partition } from 'lodash';
import { getRegionsByName } from '@corklight/core/knowledge/regions';
import { FUNCTION_WORDS, WINERY_PREFIXES } from '@corklight/core/names/genericWords';
import { joinLineTokens } from '../../matching/matchLabelWords';
import type { WineTerm } from '../../matching/wineTokens';
import { isDescription, listLineTokens, type DecodedLabelLine } from './lineRoles';
import { findAmbiguousTerms, findTerms, hasTerm } from './lineTerms';

export type RegionTerm = Extract<WineTerm, { kind: 'region' }>;

/** The legal formula that stands beside a European appellation. */
const APPELLATION_FORMULA_PATTERN =
  /\b(appellation|controlee|protegee|denomina\w+|indica\w+|aoc|aop|docg?|dop|igp|igt|wine of origin)\b/;
/** These print the origin on a line of its own, so a village beside the country is an address. */
const APPELLATION_COUNTRIES = ['France', 'Italy', 'Spain', 'Portugal', 'Germany', 'Austria'];
/** A table wine may come from anywhere in its country. */
const TABLE_WINE_PATTERN = /\b(vin de (france|table)|vino (da tavola|de mesa|d italia))\b/;

function filterRegions(terms: WineTerm[]): RegionTerm[] {
  return terms.filter(term => term.kind === 'region');
}

export function isAppellation(region: RegionTerm): boolean {
  return APPELLATION_COUNTRIES.includes(region.country);
}

function hasAppellationFormula(line: DecodedLabelLine): boolean {
  return APPELLATION_FORMULA_PATTERN.test(listLineTokens(line).join(' '));
}

export function isTableWine(lines: DecodedLabelLine[]): boolean {
  return TABLE_WINE_PATTERN.test(joinLineTokens(lines));
}

function isPlaceList(line: DecodedLabelLine): boolean {
  const kinds = findTerms([line]).map(term => term.kind);
  return kinds.includes('region') && kinds.includes('country') && !hasAppellationFormula(line);
}

/** True if the region occurs only in a producer's name, such as Château de Meursault. */
function isInWineryName({ tokens }: RegionTerm, lines: DecodedLabelLine[]): boolean {
  const words = joinLineTokens(lines)
    .split(' ')
    .filter(token => !FUNCTION_WORDS.has(token));
  const firstWord = tokens.find(token => !FUNCTION_WORDS.has(token));
  return words.every((word, index) => word !== firstWord || WINERY_PREFIXES.has(words[index - 1]));
}

/** A name can contain a foreign place, as "Pommard Clone" does beside "Russian River Valley". */
function omitForeignRegions(regions: RegionTerm[], lines: DecodedLabelLine[]): RegionTerm[] {
  const countries = filterRegions(findTerms(lines.filter(isDescription))).map(term => term.country);
  return regions.filter(region => countries.length === 0 || countries.includes(region.country));
}

/** Takes the declared appellation or else the largest place name, and narrows it where that is safe. */
function chooseRegion(regions: RegionTerm[], lines: DecodedLabelLine[]): RegionTerm | undefined {
  const formulaLines = lines.filter(hasAppellationFormula);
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
  return widest && isAppellation(term) ? { ...term, ...widest } : term;
}

export function findAddressRegion(addressLines: DecodedLabelLine[]): RegionTerm | undefined {
  return chooseRegion(filterRegions(findTerms(addressLines)).map(widenAddressRegion), addressLines);
}

/** A place that is also a name or a word needs its country or an appellation formula on the label. */
function findAmbiguousRegion(lines: DecodedLabelLine[], country?: string): RegionTerm | undefined {
  return filterRegions(lines.flatMap(findAmbiguousTerms)).find(region =>
    country ? region.country === country : lines.some(hasAppellationFormula),
  );
}

/** `lines` hold no bottler's address. `country` is the one that the label names, if any. */
export function findStatedRegion(
  lines: DecodedLabelLine[],
  country?: string,
): RegionTerm | undefined {
  const [placeLists, otherLines] = partition(lines, isPlaceList);
  const [wineryRegions, statedRegions] = partition(
    omitForeignRegions(filterRegions(findTerms(otherLines)), lines),
    term => isInWineryName(term, otherLines),
  );
  return (
    chooseRegion(statedRegions, otherLines) ??
    chooseRegion(wineryRegions, otherLines) ??
    (isTableWine(lines) ? undefined : findAddressRegion(placeLists)) ??
    findAmbiguousRegion(lines, country)
  );
}
