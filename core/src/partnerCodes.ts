import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import unzip from 'lodash/unzip';
import { z } from 'zod';

export const MAX_CODES_PER_REQUEST = 400;
const MAX_CODE_LENGTH = 64;

const DELIMITERS = ['\t', ';', ','];
const CODE_HEADER =
  /^((promo|promotion|discount|partner|gift|voucher|coupon|redemption|unique)[ _]?)?(code|voucher|coupon)s?:?$/i;
/** A row number, a date or an amount. */
const METADATA_CELL =
  /^\d{1,3}$|^\d{1,4}[-/. ](\d\d?|[a-z]{3,9})[-/. ]\d{1,4}\b|^[a-z]{3,9} \d\d?,? \d{4}$|[%$€£]/i;

export const partnerCodesSchema = z
  .array(z.string().trim().min(1, 'A code can’t be empty.'))
  .max(MAX_CODES_PER_REQUEST, `Use at most ${MAX_CODES_PER_REQUEST} codes at a time.`)
  .refine(
    codes => codes.every(code => code.length <= MAX_CODE_LENGTH),
    `A code can have at most ${MAX_CODE_LENGTH} characters. Put each on its own line.`,
  )
  .refine(
    codes => !codes.some(code => CODE_HEADER.test(code)),
    'A column heading is among the codes. Remove that line.',
  );

export interface CodeColumn {
  label: string;
  codes: string[];
}

function splitRows(text: string): string[][] {
  const delimiter = DELIMITERS.find(candidate => text.includes(candidate)) ?? ',';
  const unquotedDelimiter = new RegExp(`${delimiter}(?=(?:[^"]*"[^"]*")*[^"]*$)`);
  return text
    .split(/[\r\n]+/)
    .map(line => line.split(unquotedDelimiter).map(cell => cell.trim().replace(/^"(.*)"$/, '$1')))
    .filter(cells => cells.some(Boolean));
}

function countLikelyCodes({ codes }: CodeColumn): number {
  return uniq(codes).filter(code => !METADATA_CELL.test(code)).length;
}

/** The row that names a code column, or else a first row of words above a column of metadata. */
function findHeader(rows: string[][]): string[] | undefined {
  const [firstRow, ...otherRows] = rows;
  const hasMetadataColumn = unzip(otherRows).some(cells =>
    cells.every(cell => METADATA_CELL.test(cell)),
  );
  const unnamedHeader = hasMetadataColumn && !/\d/.test(firstRow.join('')) ? firstRow : undefined;
  return rows.find(cells => cells.some(cell => CODE_HEADER.test(cell))) ?? unnamedHeader;
}

/** Parses a pasted list or table. Returns the ways to read it as codes, the most likely first. */
export function parseCodeColumns(text: string): CodeColumn[] {
  const rows = splitRows(text);
  const header = findHeader(rows);
  const dataRows = rows.filter(cells => cells !== header);
  const columns = unzip(dataRows)
    .map((cells, index) => ({
      label: header?.[index] || `Column ${index + 1}`,
      codes: compact(cells),
    }))
    .filter(column => column.codes.length > 0);

  const allCells = { label: 'All columns', codes: compact(dataRows.flat()) };
  const isPlainList = !header && !allCells.codes.some(code => METADATA_CELL.test(code));
  if (isPlainList && (dataRows.length <= 1 || columns.length === 1)) {
    return [allCells];
  }
  const likeliestColumn =
    columns.find(column => CODE_HEADER.test(column.label)) ?? maxBy(columns, countLikelyCodes);
  return uniq(compact([likeliestColumn, ...columns, isPlainList && allCells]));
}
