import type { Taste } from '../taste';
import type { WineType } from '../wine';
import { parseListCell, parseNamesCell, type TasteCell } from './tables/rows';
import { STYLE_TERM_ROWS } from './tables/styleTerms';
import { SWEETNESS_TERM_ROWS } from './tables/sweetnessTerms';
import { TYPE_TERM_ROWS } from './tables/typeTerms';

/** A color or section word. `name` equals `type`. */
export interface TypeTerm {
  kind: 'type';
  name: string;
  aliases: string[];
  type: WineType;
}

export interface SweetnessTerm {
  kind: 'sweetness';
  name: string;
  aliases: string[];
  stillSweetness: number;
  /** Differs from `stillSweetness`: a sparkling wine labelled "sec" or "dry" is off-dry. */
  sparklingSweetness: number;
  impliedType?: WineType;
}

export interface StyleEffect {
  impliedType?: WineType;
  /** The term has no effect on a wine of another type. */
  requiredType?: WineType;
  /** Overrides the color of the grapes. */
  color?: 'white' | 'red';
  /** Replaces the taste of the grapes and region, for a wine of the implied or required type. */
  taste?: TasteCell;
  /** Added to the taste of the grapes and region. */
  offset?: Partial<Taste>;
  /** The sweetness when the label has no sweetness term. */
  sweetness?: number;
  /** The alcohol that grapes of this ripeness reach if all their sugar ferments. */
  potentialAbv?: number;
  flavors?: string[];
}

/** Two different terms of one group, `other` excepted, denote different wines. */
export type StyleGroup =
  'aging' | 'ripeness' | 'rank' | 'fortified' | 'sparkling' | 'method' | 'other';

export interface StyleTerm extends StyleEffect {
  kind: 'style';
  name: string;
  aliases: string[];
  group: StyleGroup;
}

export function listTypeTerms(): TypeTerm[] {
  return TYPE_TERM_ROWS.map(([type, aliases]) => ({
    kind: 'type',
    name: type,
    aliases: parseListCell(aliases),
    type,
  }));
}

export function listSweetnessTerms(): SweetnessTerm[] {
  return SWEETNESS_TERM_ROWS.map(([names, stillSweetness, sparklingSweetness, impliedType]) => {
    const { name, aliases } = parseNamesCell(names);
    return { kind: 'sweetness', name, aliases, stillSweetness, sparklingSweetness, impliedType };
  });
}

export function listStyleTerms(): StyleTerm[] {
  return STYLE_TERM_ROWS.map(([names, group, effect]) => {
    const { name, aliases } = parseNamesCell(names);
    return { kind: 'style', name, aliases, group, ...effect };
  });
}
