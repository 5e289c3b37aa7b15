import { findKey, uniq } from 'lodash';
import { findFamousRegion } from '@corklight/core/knowledge/famousRegion';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { getRegionsByName, type Region } from '@corklight/core/knowledge/regions';
import { joinLineTokens } from '../../matching/matchLabelWords';
import type { MatchableWine } from '../../matching/wineIndex';
import { tokenizeWineText, type WineTerm } from '../../matching/wineTokens';
import { findAddressRegion, isTableWine } from './labelRegion';
import { isAddress, type DecodedLabelLine } from './lineRoles';

/** Unknown fields are empty. */
interface LabelOrigin {
  region: string;
  country: string;
}

/** Legal wording that only one country's labels carry. */
const LEGAL_WORDING_PATTERNS = {
  France: /\b(controlee|protegee|mise? en bouteilles?)\b/,
  Italy: /\b(denominazione|controllata|indicazione|imbottigliato)\b/,
  Portugal: /\b(origem controlada|vinho regional)\b/,
  Spain: /\b(calificada|vino de la tierra)\b/,
  Germany: /\b(gutsabfullung|deutscher|vdp)\b/,
  Brazil: /\b(safra|vinho (\w+ ){0,2}fino)\b/,
  'South Africa': /\bwine of origin\b/,
};
/** Words of a language, under the country that makes most of the wine labelled in it. */
const LANGUAGE_PATTERNS = {
  Italy:
    /\b(tenut[ae]|cantin[ae]|azienda|fattoria|poder[ei]|cascina|castello|vendemmia|riserva|rosso|bianco|rosato|spumante)\b/,
  Portugal: /\b(quinta|herdade|adega|vinhos?|colheita|branco)\b/,
  Spain: /\b(bodegas|celler|crianza|denominacion)\b/,
  Germany: /\b(weingut|qualitatswein|trocken|halbtrocken|feinherb)\b/,
  France: /\b(chateau|domaine|vignobles?|vignerons?|recolte|grand vin)\b/,
};
/** A producer is based in the smallest region that has at least this share of its wines. */
const MIN_HOME_REGION_SHARE = 0.75;

/** A brand called Chevalier is not Domaine de Chevalier. */
function lacksEstatePrefix(labelText: string, { wineryName }: MatchableWine): boolean {
  const [prefix] = tokenizeWineText(wineryName);
  return ['chateau', 'domaine'].includes(prefix) && !labelText.includes(prefix);
}

function findHomeRegion(wineryWines: MatchableWine[]): Region | undefined {
  const paths = wineryWines.map(wine => identifyWine(wine).region?.path ?? []);
  const isHomeRegion = (name: string) =>
    paths.filter(path => path.includes(name)).length >= MIN_HOME_REGION_SHARE * paths.length;
  // A wine of an appellation such as Barolo would say so, so only the region around it is inferred.
  const names = paths.flatMap(path => (path.length > 2 ? path.slice(-1) : path));
  return getRegionsByName().get(names.find(isHomeRegion) ?? '');
}

/**
 * Returns the origin that the label states, or else the one that its producer, address or language
 * suggests. `namesakeWines` are the catalog's wines whose winery has the name of the label's.
 */
export function findLabelOrigin(
  lines: DecodedLabelLine[],
  terms: WineTerm[],
  namesakeWines: MatchableWine[],
): LabelOrigin {
  const statedRegion = terms.find(term => term.kind === 'region');
  if (statedRegion) {
    return { region: statedRegion.name, country: statedRegion.country };
  }
  const text = joinLineTokens(lines);
  const statedCountry =
    terms.find(term => term.kind === 'country')?.name ??
    findKey(LEGAL_WORDING_PATTERNS, pattern => pattern.test(text));
  const wineryWines = namesakeWines.filter(wine => !lacksEstatePrefix(text, wine));
  const wineryCountries = uniq(wineryWines.map(wine => wine.country));
  const country = statedCountry ?? (wineryCountries.length === 1 ? wineryCountries[0] : '');
  // A grape describes the wine better than a guess at its region does.
  if (terms.some(term => term.kind === 'grape') || isTableWine(lines)) {
    return { region: '', country };
  }
  const region = [
    findFamousRegion(text),
    findHomeRegion(wineryWines),
    findAddressRegion(lines.filter(line => isAddress(line, lines))),
  ].find(candidate => candidate && (!country || candidate.country === country));
  return region
    ? { region: region.name, country: region.country }
    : {
        region: '',
        country: country || (findKey(LANGUAGE_PATTERNS, pattern => pattern.test(text)) ?? ''),
      };
}
