import isObject from 'lodash/isObject';
import mapValues from 'lodash/mapValues';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import { packIntegers, unpackIntegers, type PackedIntegers } from '../../matching/packedIntegers';

/** One field of many rows: its distinct values, and for each row the 1-based position of its value. */
interface Column {
  values: unknown[];
  positions: PackedIntegers;
}

/** As JSON, columns are a fifth of the size of rows, and the decoded rows share equal values. */
export interface Table {
  rowCount: number;
  columns: Record<string, Column>;
}

/** Stands for the first value that no earlier row has. It compresses better than a rising number. */
const NEXT_VALUE = 0;

function encodeColumn(cells: unknown[]): Column {
  const values: unknown[] = [];
  const positionsByKey = new Map<unknown, number>();
  const serializeObject = memoizeByKey((cell: object) => JSON.stringify(cell));
  const positions = cells.map(cell => {
    const key = isObject(cell) ? serializeObject(cell) : cell;
    const position = positionsByKey.get(key);
    if (position !== undefined) {
      return position;
    }
    positionsByKey.set(key, values.push(cell));
    return NEXT_VALUE;
  });
  return { values, positions: packIntegers(positions) };
}

export function encodeTable<Row>(rows: readonly Row[], fields: (keyof Row & string)[]): Table {
  const columns = fields.map(field => [field, encodeColumn(rows.map(row => row[field]))]);
  return { rowCount: rows.length, columns: Object.fromEntries(columns) };
}

/** For each row, the 1-based position of its value. */
export function decodePositions(packedPositions: PackedIntegers): Uint32Array {
  const positions = unpackIntegers(packedPositions);
  let valueCount = 0;
  for (let rowIndex = 0; rowIndex < positions.length; rowIndex++) {
    if (positions[rowIndex] === NEXT_VALUE) {
      positions[rowIndex] = ++valueCount;
    }
  }
  return positions;
}

function decodeColumn(column: Column): (rowIndex: number) => unknown {
  const { values } = column;
  if (values.length === column.positions.count) {
    return rowIndex => values[rowIndex];
  }
  const positions = decodePositions(column.positions);
  return rowIndex => values[positions[rowIndex] - 1];
}

/** For each field, a function that returns its value in one row. */
type CellReaders<Row> = { [Field in keyof Row]-?: (rowIndex: number) => Row[Field] };

/** `defaults` supplies the fields that `table` lacks. */
export function decodeColumns<Row>(
  { columns }: Table,
  defaults: Record<string, unknown> = {},
): CellReaders<Row> {
  return {
    ...mapValues(defaults, value => () => value),
    ...mapValues(columns, decodeColumn),
  } as CellReaders<Row>;
}
