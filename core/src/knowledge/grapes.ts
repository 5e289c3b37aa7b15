import once from 'lodash/once';
import type { Taste } from '../taste';
import { RED_GRAPE_ROWS } from './tables/redGrapes';
import { type GrapeRow, parseListCell, parseTasteCell } from './tables/rows';
import { WHITE_GRAPE_ROWS } from './tables/whiteGrapes';

export interface Grape {
  kind: 'grape';
  name: string;
  aliases: string[];
  colour: 'red' | 'white';
  taste: Taste;
  flavours: string[];
}

function parseGrapeRow([names, taste, flavours]: GrapeRow, colour: Grape['colour']): Grape {
  const [name, ...aliases] = parseListCell(names);
  return {
    kind: 'grape',
    name,
    aliases,
    colour,
    taste: parseTasteCell(taste),
    flavours: parseListCell(flavours),
  };
}

export const getGrapesByName = once(() => {
  const grapes = [
    ...RED_GRAPE_ROWS.map(row => parseGrapeRow(row, 'red')),
    ...WHITE_GRAPE_ROWS.map(row => parseGrapeRow(row, 'white')),
  ];
  return new Map(grapes.map(grape => [grape.name, grape]));
});
