import { AFRICA_AND_ASIA_PRODUCER_ROWS } from './producers/africaAndAsia';
import { BORDEAUX_PRODUCER_ROWS } from './producers/bordeaux';
import { BURGUNDY_PRODUCER_ROWS } from './producers/burgundy';
import { CENTRAL_EUROPE_PRODUCER_ROWS } from './producers/centralEurope';
import { EASTERN_EUROPE_PRODUCER_ROWS } from './producers/easternEurope';
import { NORTH_AMERICA_PRODUCER_ROWS } from './producers/northAmerica';
import { NORTHERN_FRANCE_PRODUCER_ROWS } from './producers/northernFrance';
import { NORTHERN_ITALY_PRODUCER_ROWS } from './producers/northernItaly';
import { OCEANIA_PRODUCER_ROWS } from './producers/oceania';
import { PORTUGAL_PRODUCER_ROWS } from './producers/portugal';
import { SOUTH_AMERICA_PRODUCER_ROWS } from './producers/southAmerica';
import { SOUTHERN_FRANCE_PRODUCER_ROWS } from './producers/southernFrance';
import { SOUTHERN_ITALY_PRODUCER_ROWS } from './producers/southernItaly';
import { SPAIN_PRODUCER_ROWS } from './producers/spain';

/**
 * Well-known producers and brands that the starter catalog lacks, each under the smallest region or
 * the country that has three quarters of its wines. A name that is an ordinary word or that two
 * regions share is left out. Model-labelled.
 */
export const PRODUCER_ROWS = [
  ...BORDEAUX_PRODUCER_ROWS,
  ...BURGUNDY_PRODUCER_ROWS,
  ...NORTHERN_FRANCE_PRODUCER_ROWS,
  ...SOUTHERN_FRANCE_PRODUCER_ROWS,
  ...NORTHERN_ITALY_PRODUCER_ROWS,
  ...SOUTHERN_ITALY_PRODUCER_ROWS,
  ...SPAIN_PRODUCER_ROWS,
  ...PORTUGAL_PRODUCER_ROWS,
  ...CENTRAL_EUROPE_PRODUCER_ROWS,
  ...EASTERN_EUROPE_PRODUCER_ROWS,
  ...NORTH_AMERICA_PRODUCER_ROWS,
  ...SOUTH_AMERICA_PRODUCER_ROWS,
  ...OCEANIA_PRODUCER_ROWS,
  ...AFRICA_AND_ASIA_PRODUCER_ROWS,
];
