import chunk from 'lodash/chunk';
import isObject from 'lodash/isObject';
import mapValues from 'lodash/mapValues';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';

/** One field of many rows. Reading a cell parses only the block that has its value. */
interface Column {
  valueCount: number;
  /** The distinct values. Each block is a JSON array of `BLOCK_SIZE` of them, in UTF-8. */
  valueBlocks: Uint8Array[];
  /** For each row, the 1-based position of its value or `NEXT_VALUE`, as a typed array's bytes. */
  positions: Uint8Array;
}

/** Columns are a fifth of the size of rows, and the decoded rows share equal values. */
export interface Table {
  rowCount: number;
  columns: Record<string, Column>;
}

/** Part of the stored format. */
const BLOCK_SIZE = 128;
/** Stands for the first value that no earlier row has. It compresses better than a rising number. */
const NEXT_VALUE = 0;

const textDecoder = new TextDecoder();

function getPositionArrayType(valueCount: number) {
  if (valueCount < 2 ** 8) {
    return Uint8Array;
  }
  return valueCount < 2 ** 16 ? Uint16Array : Uint32Array;
}

export function packColumn(values: unknown[], positions: ArrayLike<number>): Column {
  const PositionArray = getPositionArrayType(values.length);
  return {
    valueCount: values.length,
    valueBlocks: chunk(values, BLOCK_SIZE).map(block => Buffer.from(JSON.stringify(block))),
    positions: new Uint8Array(new PositionArray(positions).buffer),
  };
}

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
  return packColumn(values, positions);
}

export function encodeTable<Row>(rows: readonly Row[], fields: (keyof Row & string)[]): Table {
  const columns = fields.map(field => [field, encodeColumn(rows.map(row => row[field]))]);
  return { rowCount: rows.length, columns: Object.fromEntries(columns) };
}

/** For each row, the 1-based position of its value. */
function decodePositions(column: Column): ArrayLike<number> {
  const PositionArray = getPositionArrayType(column.valueCount);
  // The copy is aligned, which a typed array requires.
  const positions = new PositionArray(new Uint8Array(column.positions).buffer);
  let rowIndex = 0;
  for (let position = 1; position <= column.valueCount; position++) {
    rowIndex = positions.indexOf(NEXT_VALUE, rowIndex);
    positions[rowIndex] = position;
  }
  return positions;
}

function decodeColumn(column: Column): (rowIndex: number) => unknown {
  const positions = decodePositions(column);
  const blocks = new Array<unknown[] | undefined>(column.valueBlocks.length);
  return rowIndex => {
    const valueIndex = positions[rowIndex] - 1;
    const blockIndex = Math.floor(valueIndex / BLOCK_SIZE);
    const block = (blocks[blockIndex] ??= JSON.parse(
      textDecoder.decode(column.valueBlocks[blockIndex]),
    ));
    return block[valueIndex % BLOCK_SIZE];
  };
}

/** For each field, a function that returns its value in one row. */
export type CellReaders<Row> = { [Field in keyof Required<Row>]: (rowIndex: number) => Row[Field] };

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
