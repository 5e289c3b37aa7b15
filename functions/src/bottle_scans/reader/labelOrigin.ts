import { compact, partition, reject } from 'lodash';
import { findFamousRegion } from '@corklight/core/knowledge/famousRegion';
import type { Region } from '@corklight/core/knowledge/regions';
import { joinLineTokens } from '../../matching/matchLabelWords';
import type { WineTerm } from '../../matching/wineTokens';
import {
  getOrigin,
  listAddressCodeOrigins,
  listPlaceOrigins,
  type Origin,
} from './gazetteer/gazetteer';
import { findLanguageCountry, findLegalWordingCountry } from './labelLanguage';
import { findAddressRegion, isTableWine, listAmbiguousRegions } from './labelRegion';
import { ADDRESS_LINE_COUNT, isAddress, isSentence, type DecodedLabelLine } from './lineRoles';
import { findMisreadRegion } from './misreadRegion';

const IMPORTER_PATTERN = /import(e|ad|at|s)/i;

function listRegionOrigins(...regions: (Region | undefined)[]): Origin[] {
  return compact(regions).map(region => getOrigin(region.name));
}

/** An importer's name and address can be on a strip above the label, as well as at its end. */
function omitImporterLines(lines: DecodedLabelLine[]): DecodedLabelLine[] {
  return reject(lines, (_line, index) =>
    lines
      .slice(Math.max(0, index - ADDRESS_LINE_COUNT), index + 1)
      .some(line => IMPORTER_PATTERN.test(line.text)),
  );
}

/**
 * Returns the origin that the label states, or else the one that its producer, places or language
 * suggest. `lines` run from top to bottom.
 */
export function findLabelOrigin(
  lines: DecodedLabelLine[],
  terms: WineTerm[],
  producerOrigin?: Origin,
): Origin {
  const statedRegion = terms.find(term => term.kind === 'region');
  if (statedRegion) {
    return getOrigin(statedRegion.name);
  }
  const text = joinLineTokens(lines);
  const statedCountry =
    terms.find(term => term.kind === 'country')?.name ?? findLegalWordingCountry(text);
  const languageCountry = findLanguageCountry(text);
  const ownLines = omitImporterLines(lines);
  const [addressLines, otherLines] = partition(ownLines, line => isAddress(line, lines));
  const addressOrigins = [
    ...addressLines.flatMap(line => listPlaceOrigins(line.text)),
    ...listRegionOrigins(findAddressRegion(addressLines)),
    ...ownLines.flatMap(line =>
      listAddressCodeOrigins(line.text, statedCountry ?? languageCountry),
    ),
  ];
  const country = statedCountry ?? producerOrigin?.country ?? addressOrigins.at(0)?.country;
  // A grape describes the wine better than a guess at its region does.
  if (terms.some(term => term.kind === 'grape') || isTableWine(lines)) {
    return { region: '', country: country ?? '' };
  }
  const origins = compact([
    ...listRegionOrigins(
      findFamousRegion(text),
      findMisreadRegion(otherLines, producerOrigin?.region),
    ),
    producerOrigin,
    ...addressOrigins,
    ...reject(otherLines, isSentence).flatMap(line => listPlaceOrigins(line.text)),
    ...listRegionOrigins(...listAmbiguousRegions(otherLines)),
  ]).filter(origin => !country || origin.country === country);
  return (
    origins.find(origin => origin.region !== '') ??
    origins.at(0) ?? { region: '', country: country ?? languageCountry ?? '' }
  );
}
