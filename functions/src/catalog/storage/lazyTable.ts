import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import type { PackedIntegers } from '../../matching/packedIntegers';
import { decodePositions, type Table } from './columns';

interface LazyColumn {
  /** Each is the JSON of `BLOCK_SIZE` values. As one string, it costs little until it is read. */
  valueBlocks: string[];
  positions: PackedIntegers;
}

/** A `Table` for a reader that needs few of its rows. */
export interface LazyTable {
  rowCount: number;
  columns: Record<string, LazyColumn>;
}

const BLOCK_SIZE = 128;

export function encodeLazyTable({ rowCount, columns }: Table, fields: string[]): LazyTable {
  return {
    rowCount,
    columns: mapValues(pick(columns, fields), ({ values, positions }) => ({
      valueBlocks: chunk(values, BLOCK_SIZE).map(block => JSON.stringify(block)),
      positions,
    })),
  };
}

function createCellReader(column: LazyColumn): (rowIndex: number) => unknown {
  const positions = decodePositions(column.positions);
  const getBlock = memoizeByKey((blockIndex: number): unknown[] =>
    JSON.parse(column.valueBlocks[blockIndex]),
  );
  return rowIndex => {
    const valueIndex = positions[rowIndex] - 1;
    return getBlock(Math.floor(valueIndex / BLOCK_SIZE))[valueIndex % BLOCK_SIZE];
  };
}

/** Returns an array that creates each row, a plain object, when it is first read. */
export function decodeLazyRows<Row>({ rowCount, columns }: LazyTable): readonly Row[] {
  const cellReaders = mapValues(columns, createCellReader);
  const getRow = memoizeByKey(
    (rowIndex: number) => mapValues(cellReaders, readCell => readCell(rowIndex)) as Row,
  );
  const isRowIndex = (key: string | symbol) =>
    typeof key === 'string' && /^\d+$/.test(key) && Number(key) < rowCount;
  return new Proxy(new Array<Row>(rowCount), {
    get: (rows, key) => (isRowIndex(key) ? getRow(Number(key)) : Reflect.get(rows, key)),
    has: (rows, key) => isRowIndex(key) || key in rows,
  });
}
