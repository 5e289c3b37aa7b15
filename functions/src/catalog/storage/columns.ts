import chunk from 'lodash/chunk';
import isObject from 'lodash/isObject';
import mapValues from 'lodash/mapValues';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';

/** One field of many rows. Reading a cell parses only the block that has its value. */
interface Column {
  valueCount: number;
  /** The distinct values. Each block is a JSON array of `BLOCK_SIZE` of them, in UTF-8. */
  valueBlocks: Uint8Array[];
  /** For each row, the index of its value, as the bytes of a `getIndexArrayType` array. */
  valueIndexes: Uint8Array;
}

/** Columns are a fifth of the size of rows, and the decoded rows share equal values. */
export interface Table {
  rowCount: number;
  columns: Record<string, Column>;
}

/** Part of the stored format. */
const BLOCK_SIZE = 128;

const textDecoder = new TextDecoder();

function getIndexArrayType(valueCount: number) {
  if (valueCount <= 2 ** 8) {
    return Uint8Array;
  }
  return valueCount <= 2 ** 16 ? Uint16Array : Uint32Array;
}

export function packColumn(values: unknown[], valueIndexes: ArrayLike<number>): Column {
  const IndexArray = getIndexArrayType(values.length);
  return {
    valueCount: values.length,
    valueBlocks: chunk(values, BLOCK_SIZE).map(block => Buffer.from(JSON.stringify(block))),
    valueIndexes: new Uint8Array(new IndexArray(valueIndexes).buffer),
  };
}

function encodeColumn(cells: unknown[]): Column {
  const values: unknown[] = [];
  const indexesByKey = new Map<unknown, number>();
  const serializeObject = memoizeByKey((cell: object) => JSON.stringify(cell));
  const valueIndexes = cells.map(cell => {
    const key = isObject(cell) ? serializeObject(cell) : cell;
    let valueIndex = indexesByKey.get(key);
    if (valueIndex === undefined) {
      valueIndex = values.push(cell) - 1;
      indexesByKey.set(key, valueIndex);
    }
    return valueIndex;
  });
  return packColumn(values, valueIndexes);
}

export function encodeTable<Row>(rows: readonly Row[], fields: (keyof Row & string)[]): Table {
  const columns = fields.map(field => [field, encodeColumn(rows.map(row => row[field]))]);
  return { rowCount: rows.length, columns: Object.fromEntries(columns) };
}

function decodeColumn(column: Column): (rowIndex: number) => unknown {
  const IndexArray = getIndexArrayType(column.valueCount);
  // The copy is aligned, which a typed array requires.
  const valueIndexes = new IndexArray(new Uint8Array(column.valueIndexes).buffer);
  const blocks = new Array<unknown[] | undefined>(column.valueBlocks.length);
  return rowIndex => {
    const valueIndex = valueIndexes[rowIndex];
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
