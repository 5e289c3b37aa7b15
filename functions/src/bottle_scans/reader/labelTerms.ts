import { max, maxBy, once, orderBy } from 'lodash';
import { areRegionsCompatible } from '@corklight/core/knowledge/findWineTerms';
import type { Grape } from '@corklight/core/knowledge/grapes';
import { getRegionsByName } from '@corklight/core/knowledge/regions';
import { isStyleCompatible } from '@corklight/core/knowledge/regions';
import type { WineType } from '@corklight/core/wine';
import { isSameTerm, type WineTerm } from '../../matching/wineTokens';
import { findStatedRegion, isAppellation, type RegionTerm } from './labelRegion';
import {
  hasWineryWord,
  isAddress,
  isDescription,
  isSentence,
  type DecodedLabelLine,
} from './lineRoles';
import { findAmbiguousTerms, findTerms, getTermType, hasTerm, isSpelledOut } from './lineTerms';

/** These are also parts of Portugal, Tinto Fino and surnames. */
const AMBIGUOUS_FORTIFIED_WORDS = ['port', 'fino', 'boal'];

const getFortifiedRegions = once(() =>
  [...getRegionsByName().values()].filter(({ styles }) => styles.at(0)?.type === 'fortified'),
);

function isGrape(term: WineTerm) {
  return term.kind === 'grape';
}

function isFortified(term: WineTerm): boolean {
  return getTermType(term) === 'fortified';
}

/** Beside "Cabernet Sauvignon", a stray "Sauvignon" is no Sauvignon Blanc. */
function isPartOfOtherGrape(term: WineTerm, terms: WineTerm[]): boolean {
  const otherGrapes = terms.filter(other => other.kind === 'grape' && other !== term);
  return (
    term.kind === 'grape' &&
    otherGrapes.some(({ tokens }) => term.tokens.every(token => tokens.includes(token)))
  );
}

/** Returns the lines that are not prose, or all of them if those name no grape or region. */
function selectStatementLines(lines: DecodedLabelLine[]): DecodedLabelLine[] {
  const statementLines = lines.filter(line => !isSentence(line));
  const kinds = findTerms(statementLines).map(term => term.kind);
  // One long line is no paragraph: "Brauneberger Juffer Sonnenuhr Riesling".
  const hasLongName = statementLines.length === lines.length - 1 && findTerms(lines).some(isGrape);
  return kinds.includes('grape') || (kinds.includes('region') && !hasLongName)
    ? statementLines
    : lines;
}

/** Returns red or white for a grape or a color word. */
function getBaseColor(term: WineTerm): WineType | undefined {
  if (term.kind === 'type') {
    return term.type === 'red' || term.type === 'white' ? term.type : undefined;
  }
  return isGrape(term) ? term.color : undefined;
}

/** Drops the terms outside `trustedTerms` that have another color than a grape among those. */
function omitOtherColors(
  terms: WineTerm[],
  trustedTerms: WineTerm[],
  fallbackGrape?: Grape,
): WineTerm[] {
  const color = (trustedTerms.find(isGrape) ?? fallbackGrape)?.color;
  return terms.filter(
    term =>
      !color ||
      (getBaseColor(term) ?? color) === color ||
      trustedTerms.some(other => isSameTerm(other, term)),
  );
}

/** True for the "Port" of an Alentejo red, or the "Boal" of Costa Boal's Touriga Nacional. */
function isFalseFortifiedWord(
  { tokens }: WineTerm,
  descriptionTerms: WineTerm[],
  region?: RegionTerm,
): boolean {
  if (
    !AMBIGUOUS_FORTIFIED_WORDS.includes(tokens.join(' ')) ||
    getFortifiedRegions().some(other => region && areRegionsCompatible(other, region))
  ) {
    return false;
  }
  const isVarietal = descriptionTerms.some(isGrape) && !descriptionTerms.some(isFortified);
  return isVarietal || (region !== undefined && isAppellation(region));
}

/** A name can resemble a grape that its appellation does not grow: the Laurent of a Clos de Vougeot. */
function isFalseGrape(term: WineTerm, lines: DecodedLabelLine[], region?: RegionTerm): boolean {
  return (
    isGrape(term) &&
    region !== undefined &&
    isAppellation(region) &&
    region.styles.length > 0 &&
    region.styles.every(
      style => style.certainGrapes.length > 0 && !isStyleCompatible(style, term),
    ) &&
    !isSpelledOut(term, lines)
  );
}

/** A wine has one aging category. The "crianza en barrica" in a Reserva's small print is not it. */
function omitMinorAgingTerms(terms: WineTerm[], lines: DecodedLabelLine[]): WineTerm[] {
  const agingTerms = terms.filter(term => term.kind === 'style' && term.group === 'aging');
  // Gran Reserva comes first, because its line also counts as one with Reserva.
  const mainTerm = maxBy(orderBy(agingTerms, 'tokens.length', 'desc'), term =>
    max(lines.filter(line => hasTerm(line, term)).map(line => line.prominence)),
  );
  return terms.filter(term => term === mainTerm || !agingTerms.includes(term));
}

/**
 * Returns what the label states about the wine, with at most one region and one country. An address
 * gives only the country.
 */
export function readLabelTerms(allLines: DecodedLabelLine[]): WineTerm[] {
  const lines = selectStatementLines(allLines.filter(line => !isAddress(line, allLines)));
  const countries = findTerms(allLines).filter(term => term.kind === 'country');
  const region = findStatedRegion(lines, countries.at(0)?.name);
  const country = countries.find(({ name }) => !region || name === region.country);

  const terms = findTerms(lines).filter(({ kind }) => kind !== 'region' && kind !== 'country');
  const descriptionTerms = findTerms(lines.filter(isDescription));
  const plausibleTerms = omitOtherColors(terms, descriptionTerms).filter(
    term =>
      !isPartOfOtherGrape(term, terms) &&
      !isFalseGrape(term, lines, region) &&
      !isFalseFortifiedWord(term, descriptionTerms, region),
  );
  // The producer's name counts least: Familia Blanco makes Bonarda, and Cantina Cortese Barolo.
  const regionGrape = region?.styles.length === 1 ? region.styles[0].certainGrapes[0] : undefined;
  const nonWineryTerms = findTerms(lines.filter(line => !hasWineryWord(line)));
  const wineTerms = omitOtherColors(
    omitMinorAgingTerms(plausibleTerms, lines),
    nonWineryTerms,
    regionGrape,
  );
  const isGrapeKnown = wineTerms.some(isGrape) || regionGrape !== undefined;
  const ambiguousGrapes = isGrapeKnown ? [] : lines.flatMap(findAmbiguousTerms).filter(isGrape);
  return [region, country, ...ambiguousGrapes, ...wineTerms].filter(term => term !== undefined);
}
