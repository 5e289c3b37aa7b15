import type { StyleRow } from './styleRow';
import { BORDEAUX_AND_SOUTH_WEST_STYLE_ROWS } from './styles/bordeauxAndSouthWest';
import { BURGUNDY_STYLE_ROWS } from './styles/burgundy';
import { CENTRAL_EUROPE_STYLE_ROWS } from './styles/centralEurope';
import { DESSERT_STYLE_ROWS } from './styles/dessert';
import { EASTERN_MEDITERRANEAN_STYLE_ROWS } from './styles/easternMediterranean';
import { FORTIFIED_STYLE_ROWS } from './styles/fortified';
import { GENERAL_STYLE_ROWS } from './styles/general';
import { IBERIA_STYLE_ROWS } from './styles/iberia';
import { ITALIAN_REDS_STYLE_ROWS } from './styles/italianReds';
import { ITALIAN_WHITES_STYLE_ROWS } from './styles/italianWhites';
import { NORTH_AMERICA_STYLE_ROWS } from './styles/northAmerica';
import { NORTHERN_FRANCE_STYLE_ROWS } from './styles/northernFrance';
import { RED_GRAPES_STYLE_ROWS } from './styles/redGrapes';
import { ROSE_STYLE_ROWS } from './styles/rose';
import { SOUTHERN_FRANCE_STYLE_ROWS } from './styles/southernFrance';
import { SOUTHERN_HEMISPHERE_STYLE_ROWS } from './styles/southernHemisphere';
import { SPARKLING_STYLE_ROWS } from './styles/sparkling';
import { WHITE_GRAPES_STYLE_ROWS } from './styles/whiteGrapes';

export const STYLE_ROWS: StyleRow[] = [
  ...GENERAL_STYLE_ROWS,
  ...RED_GRAPES_STYLE_ROWS,
  ...WHITE_GRAPES_STYLE_ROWS,
  ...BORDEAUX_AND_SOUTH_WEST_STYLE_ROWS,
  ...BURGUNDY_STYLE_ROWS,
  ...NORTHERN_FRANCE_STYLE_ROWS,
  ...SOUTHERN_FRANCE_STYLE_ROWS,
  ...ITALIAN_REDS_STYLE_ROWS,
  ...ITALIAN_WHITES_STYLE_ROWS,
  ...IBERIA_STYLE_ROWS,
  ...CENTRAL_EUROPE_STYLE_ROWS,
  ...EASTERN_MEDITERRANEAN_STYLE_ROWS,
  ...NORTH_AMERICA_STYLE_ROWS,
  ...SOUTHERN_HEMISPHERE_STYLE_ROWS,
  ...ROSE_STYLE_ROWS,
  ...SPARKLING_STYLE_ROWS,
  ...DESSERT_STYLE_ROWS,
  ...FORTIFIED_STYLE_ROWS,
];
