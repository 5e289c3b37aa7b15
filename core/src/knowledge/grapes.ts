import once from 'lodash/once';
import type { Taste } from '../taste';
import { tokenizeText } from '../text';
import { RED_GRAPE_ROWS } from './tables/redGrapes';
import { type GrapeRow, parseListCell, parseNamesCell, parseTasteCell } from './tables/rows';
import { SYNONYM_TASTES } from './tables/synonymTastes';
import { WHITE_GRAPE_ROWS } from './tables/whiteGrapes';

export interface Grape {
  kind: 'grape';
  /** The canonical name, which all synonyms share: "Syrah". */
  name: string;
  /** The synonym to show: "Shiraz". */
  label: string;
  color: 'red' | 'white';
  taste: Taste;
  flavors: string[];
}

/** True for "Cab Sauv" or "Chenin", false for a synonym such as "Pinot Grigio". */
function isAbbreviation(spelling: string, name: string): boolean {
  const nameTokens = tokenizeText(name);
  return tokenizeText(spelling).every(token =>
    nameTokens.some(nameToken => nameToken.startsWith(token)),
  );
}

function parseGrapeRow([names, taste, flavors]: GrapeRow, color: Grape['color']) {
  const { name, aliases } = parseNamesCell(names);
  return [name, ...aliases].map((spelling): [string, Grape] => [
    spelling,
    {
      kind: 'grape',
      name,
      label: isAbbreviation(spelling, name) ? name : spelling,
      color,
      taste: parseTasteCell(SYNONYM_TASTES[spelling] ?? taste),
      flavors: parseListCell(flavors),
    },
  ]);
}

export const getGrapesBySpelling = once(
  () =>
    new Map([
      ...RED_GRAPE_ROWS.flatMap(row => parseGrapeRow(row, 'red')),
      ...WHITE_GRAPE_ROWS.flatMap(row => parseGrapeRow(row, 'white')),
    ]),
);
