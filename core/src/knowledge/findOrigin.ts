import maxBy from 'lodash/maxBy';
import {
  areRegionsCompatible,
  findFieldTerms,
  findTermsInTokens,
  type Matched,
  type WineTerms,
} from './findWineTerms';
import { type Country, getCountriesByName, isStyleCompatible, type Region } from './regions';
import { AMBIGUOUS_TOKENS } from './tables/properNames';

interface OriginFields {
  country?: string | null;
  region?: string | null;
}

interface Origin {
  country?: Country;
  region?: Region;
}

/** The normalized words that make the place after them part of a producer's name. */
const ESTATE_PREFIX_PATTERN =
  /\b(chateau|domaine|caves?|vignerons|hospices|quinta|castello|marchesi|cantina) d[eiou]?l? $/;

function isInEstateName({ tokens: regionTokens }: Matched<Region>, tokens: string[]): boolean {
  const name = tokens.join(' ');
  return ESTATE_PREFIX_PATTERN.test(name.slice(0, name.lastIndexOf(regionTokens.join(' '))));
}

/** A region whose name is also an ordinary word counts beside its country: "Nelson, New Zealand". */
function listNamedRegions(tokens: string[], terms: WineTerms): Matched<Region>[] {
  // "Orange, Australia" can also be an orange wine.
  const hasAmbiguousToken = tokens.some(
    token => token !== 'orange' && AMBIGUOUS_TOKENS.region.has(token),
  );
  return hasAmbiguousToken && terms.regions.length === 0 && terms.countries.length > 0
    ? findTermsInTokens(tokens, 'region').regions
    : terms.regions;
}

function filterByCountry<Place extends Region>(regions: Place[], country?: Country): Place[] {
  return regions.filter(region => !country || region.country === country.name);
}

function findSmallestRegion(regions: Region[]): Region | undefined {
  return maxBy(regions, region => region.path.length);
}

/**
 * Chooses among the places in a name, of which some can belong to the producer or the cuvée. The
 * country is the one that most places and the grape agree with, or else the one named last.
 */
function findNamedRegion(tokens: string[], terms: WineTerms, country?: Country) {
  const allRegions = filterByCountry(listNamedRegions(tokens, terms), country);
  if (allRegions.length <= 1) {
    return allRegions.at(0);
  }
  const regions = allRegions.filter(
    region =>
      !isInEstateName(region, tokens) ||
      allRegions.every(other => areRegionsCompatible(region, other)),
  );
  const countSupport = (region: Region) =>
    regions.filter(other => other.country === region.country).length +
    Number(region.styles.some(style => isStyleCompatible(style, terms.grapes.at(0))));
  const countryName = maxBy([...regions].reverse(), countSupport)?.country;
  return findSmallestRegion(regions.filter(region => region.country === countryName));
}

/** In a conflict within one country the name wins, because some sources give the winery's region. */
function chooseRegion(namedRegion?: Region, givenRegion?: Region): Region | undefined {
  if (!namedRegion || !givenRegion || namedRegion.country !== givenRegion.country) {
    return givenRegion ?? namedRegion;
  }
  return areRegionsCompatible(namedRegion, givenRegion)
    ? findSmallestRegion([namedRegion, givenRegion])
    : namedRegion;
}

/** Reads the origin from the wine's `fields`, and from the `tokens` and `terms` of its name. */
export function findOrigin(fields: OriginFields, tokens: string[], terms: WineTerms): Origin {
  const regionTerms = findFieldTerms(fields.region ?? '', 'region');
  const countryTerms = findFieldTerms(fields.country ?? '');
  const givenCountry = countryTerms.countries.at(0) ?? regionTerms.countries.at(0);
  const country = givenCountry ?? terms.countries.at(-1);
  const givenRegions = [...regionTerms.regions, ...countryTerms.regions];
  const region = chooseRegion(
    findNamedRegion(tokens, terms, country),
    findSmallestRegion(filterByCountry(givenRegions, givenCountry)),
  );
  return { region, country: region ? getCountriesByName().get(region.country) : country };
}
