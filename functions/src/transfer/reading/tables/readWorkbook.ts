import { AppError } from '@corklight/core/errors';
import { MAX_IMPORT_BYTES } from '@corklight/core/transfer/imports';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import readExcelFile from 'read-excel-file/universal';
import { parseCellAddress, readSheetFormats } from './readSheetFormats';
import { describeUnreadableWorkbook } from './workbookFormats';
import { buildWorksheet, type Worksheet } from './worksheet';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
/** The library fills the rectangle between A1 and the last cell of each sheet. */
const MAX_GRID_CELL_COUNT = 10_000_000;
/** Deflate expands a chunk about a thousandfold at most. */
const ARCHIVE_CHUNK_BYTES = 16_384;
const POSITION_TAG_PATTERN = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*>/g;
const TIME_CELL_TYPE_PATTERN = / t="d"(?=[^<>]{0,50}><(?:\w{1,9}:)?v>(?!\d{4}-))/g;

function createSizeError(cause: string): AppError {
  const message = `This workbook ${cause}. Copy your wines into a new one, or save them as CSV.`;
  return new AppError('invalid-argument', message);
}

/** Counts the bytes as they are inflated, since an archive can understate its sizes. */
function unpackXmlFiles(bytes: Uint8Array): Record<string, Buffer> {
  const files = new Map<string, Buffer>();
  let unpackedBytes = 0;
  const archive = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        files.set(file.name, Buffer.concat(chunks));
      }
    };
    if (/\.(xml|rels)$/.test(file.name)) {
      file.start();
    }
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += ARCHIVE_CHUNK_BYTES) {
    const end = start + ARCHIVE_CHUNK_BYTES;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw createSizeError('is larger than 64 MB when unpacked');
    }
  }
  return Object.fromEntries(files);
}

function countGridCells(xml: Buffer): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let filledColumnCount = 0;
  for (const [tag, letters, digits] of xml.toString('latin1').matchAll(POSITION_TAG_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    if (letters && !tag.endsWith('/>')) {
      filledRowCount = rowCount;
      filledColumnCount = Math.max(
        filledColumnCount,
        parseCellAddress(letters + digits).columnIndex + 1,
      );
    }
  }
  return rowCount + filledRowCount * filledColumnCount;
}

/** LibreOffice writes `date1904="true"`, and the library recognizes only "1". */
function normalizeDateSystem(workbookXml: Buffer): Buffer {
  return Buffer.from(workbookXml.toString().replace('date1904="true"', 'date1904="1"'));
}

/** The library refuses a date cell that holds only a time or a duration, so it is marked as text. */
function convertTimeCellsToText(xml: Buffer): Buffer {
  return xml.includes(' t="d"')
    ? Buffer.from(xml.toString('latin1').replace(TIME_CELL_TYPE_PATTERN, ' t="str"'), 'latin1')
    : xml;
}

/** A shared string or a merged cell counts once for each cell that shows it. */
function assertTextLength(rows: unknown[][]): void {
  const getLength = (value: unknown) => (typeof value === 'string' ? value.length : 0);
  if (sumBy(rows, values => sumBy(values, getLength)) > MAX_IMPORT_BYTES) {
    throw createSizeError('holds more than 10 MB of text');
  }
}

async function readSheets(bytes: Uint8Array): Promise<Worksheet[]> {
  const files = unpackXmlFiles(bytes);
  if (sumBy(Object.values(files), countGridCells) > MAX_GRID_CELL_COUNT) {
    throw createSizeError('spans more than 10 million cells');
  }
  files['xl/workbook.xml'] = normalizeDateSystem(files['xl/workbook.xml']);
  const formats = readSheetFormats(files);
  // The library gets only the files that were measured.
  const archive = zipSync(mapValues(files, convertTimeCellsToText), { level: 0 });
  const allSheets = await readExcelFile(archive);
  // A chart sheet has no `data`.
  const sheets = allSheets.filter(sheet => sheet.data);
  assertTextLength(sheets.flatMap(sheet => sheet.data));
  const worksheets = sheets.map(({ sheet, data }) =>
    buildWorksheet(sheet, data, formats.get(sheet)),
  );
  assertTextLength(worksheets.flatMap(({ rows }) => rows.map(row => row.cells)));
  return worksheets;
}

/** Reads the cells of an .xlsx file as text. Throws an AppError that names any other format. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  try {
    return await readSheets(bytes);
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('invalid-argument', describeUnreadableWorkbook(bytes));
  }
}
