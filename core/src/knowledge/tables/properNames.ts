import { parseListCell } from './rows';

/** A one-word label term directly after one of these is part of a name: "Cheval Blanc". */
export const PROPER_NAME_PREFIXES = new Set(
  parseListCell(
    'chateau|domaine|clos|cheval|mont|monte|moulin|maison|mas|casa|cerro|rio|cabo|castel|castelo|poggio|sasso|baton|cordon|la|san|santa|saint',
  ),
);

/** A one-word label term directly before one of these is part of a name: "Dry River". */
export const PROPER_NAME_SUFFIXES = new Set(
  parseListCell(
    'creek|river|hill|hills|mountain|rock|rocks|ridge|road|lane|bay|cliff|cliffs|barn|gate|door|label|car|truck|horse|rooster|tail|knot|cheeks|earth|stone|bridge|tree',
  ),
);
