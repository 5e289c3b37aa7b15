import type { Taste } from '../../taste';
import type { WineType } from '../../wine';

/** Values separated by `|`. In a cell of names the first is canonical and the rest are aliases. */
export type ListCell = string;

export type TasteCell = [sweetness: number, acidity: number, tannin: number, body: number];

/** The taste is that of a varietal wine from a mild climate. */
export type GrapeRow = [names: ListCell, taste: TasteCell, flavors: ListCell];

export type Climate = 'cold' | 'cool' | 'mild' | 'warm' | 'hot';

export type CountryRow = [names: ListCell, climate: Climate];

/** A grape that ends in `?` is usual but not certain. Without `taste`, the grapes give the taste. */
export type RegionStyleCell = [
  type: WineType,
  grapes: ListCell,
  taste?: TasteCell | null,
  flavors?: ListCell,
];

/**
 * `parent` is the canonical name of an earlier row or of a country. A row without a climate or
 * styles inherits them from its parent. `styles` covers each color of about 3% or more of the
 * region's wines, the usual one first. A bare type inherits the nearest ancestor's styles of it.
 */
export type RegionRow = [
  names: ListCell,
  parent: string,
  climate?: Climate | null,
  ...styles: (RegionStyleCell | WineType)[],
];

export function parseListCell(cell: ListCell = ''): string[] {
  return cell === '' ? [] : cell.split('|');
}

export function parseNamesCell(cell: ListCell): { name: string; aliases: string[] } {
  const [name = '', ...aliases] = parseListCell(cell);
  return { name, aliases };
}

export function parseTasteCell([sweetness, acidity, tannin, body]: TasteCell): Taste {
  return { sweetness, acidity, tannin, body };
}
