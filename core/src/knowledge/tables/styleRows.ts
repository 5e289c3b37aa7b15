import type { StyleRow } from './styleRow';
import { GENERAL_STYLE_ROWS } from './styles/general';
import { RED_GRAPES_STYLE_ROWS } from './styles/redGrapes';
import { WHITE_GRAPES_STYLE_ROWS } from './styles/whiteGrapes';

export const STYLE_ROWS: StyleRow[] = [
  ...GENERAL_STYLE_ROWS,
  ...RED_GRAPES_STYLE_ROWS,
  ...WHITE_GRAPES_STYLE_ROWS,
];
