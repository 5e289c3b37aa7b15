import { maxBy, partition } from 'lodash';
import { getRegionsByName, type Region } from '@corklight/core/knowledge/regions';
import {
  FUNCTION_WORDS,
  WINERY_PREFIXES,
  WINERY_SUFFIXES,
} from '@corklight/core/names/genericWords';
import { GENITIVE_PATTERN, joinLineTokens } from '../../matching/matchLabelWords';
import type { WineTerm } from '../../matching/wineTokens';
import {
  isDescription,
  listLineTokens,
  listProperTokens,
  type DecodedLabelLine,
} from './lineRoles';
import { findAmbiguousTerms, findTerms, hasTerm, isSpelledOut } from './lineTerms';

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

export function isAppellation(region: Region): boolean {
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

/** True if the region occurs only in names such as Château de Meursault or Hospices de Beaune. */
function isInWineryName(region: RegionTerm, lines: DecodedLabelLine[]): boolean {
  return lines.every((line, index) => {
    if (!hasTerm(line, region)) {
      return true;
    }
    const tokens = listLineTokens(line);
    const precedingTokens = tokens.slice(0, Math.max(0, tokens.indexOf(region.tokens[0])));
    const continuesName =
      GENITIVE_PATTERN.test(precedingTokens.at(-1) ?? '') &&
      listProperTokens(precedingTokens).length > 0;
    const previousLineTokens = index > 0 ? listLineTokens(lines[index - 1]) : [];
    const previousLineEnd = previousLineTokens
      .filter(token => !FUNCTION_WORDS.has(token))
      .slice(-1);
    const followsPrefix = [...previousLineEnd, ...precedingTokens].some(token =>
      WINERY_PREFIXES.has(token),
    );
    const isBottlingStatement = [...previousLineTokens, ...precedingTokens].includes('au');
    return (
      !hasAppellationFormula(line) &&
      (continuesName ||
        (followsPrefix && !isBottlingStatement) ||
        WINERY_SUFFIXES.has(tokens[tokens.length - 1]))
    );
  });
}

/** A name can contain or resemble a foreign place, as "Pommard Clone" does beside "Russian River Valley". */
function omitForeignRegions(
  regions: RegionTerm[],
  lines: DecodedLabelLine[],
  statedCountry?: string,
): RegionTerm[] {
  const countries = filterRegions(findTerms(lines.filter(isDescription))).map(term => term.country);
  return regions.filter(
    region =>
      (countries.length === 0 || countries.includes(region.country)) &&
      (!statedCountry || region.country === statedCountry || isSpelledOut(region, lines)),
  );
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

/** Beaujolais lies in Burgundy, but its wine is made from another grape. */
export function getWidestRegionName(path: string[]): string {
  return path.includes('Beaujolais') ? 'Beaujolais' : path[path.length - 1];
}

/** "Meursault – France" places the wine in Burgundy at best. */
function widenAddressRegion(term: RegionTerm): RegionTerm {
  const widest = getRegionsByName().get(getWidestRegionName(term.path));
  return widest && isAppellation(term) ? { ...term, ...widest } : term;
}

/** "La Rioja, Argentina" is not in Spain. */
export function findAddressRegion(addressLines: DecodedLabelLine[]): RegionTerm | undefined {
  const terms = findTerms(addressLines);
  const countries = terms.filter(term => term.kind === 'country').map(term => term.name);
  const regions = filterRegions(terms).filter(
    region => countries.length === 0 || countries.includes(region.country),
  );
  return chooseRegion(regions.map(widenAddressRegion), addressLines);
}

/** Returns the places that are also names or words, such as Rutherford, and have a line of their own. */
export function listAmbiguousRegions(lines: DecodedLabelLine[]): RegionTerm[] {
  return filterRegions(lines.flatMap(findAmbiguousTerms));
}

/** To be stated, an ambiguous place needs its country or an appellation formula on the label. */
function findAmbiguousRegion(lines: DecodedLabelLine[], country?: string): RegionTerm | undefined {
  return listAmbiguousRegions(lines).find(region =>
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
    omitForeignRegions(filterRegions(findTerms(otherLines)), lines, country),
    term => isInWineryName(term, otherLines),
  );
  return (
    chooseRegion(statedRegions, otherLines) ??
    chooseRegion(wineryRegions, otherLines) ??
    (isTableWine(lines) ? undefined : findAddressRegion(placeLists)) ??
    findAmbiguousRegion(lines, country)
  );
}
