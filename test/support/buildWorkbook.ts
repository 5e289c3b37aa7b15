import { DAY_MS } from '@corklight/core/primitives';
import { strToU8, zipSync } from 'fflate';
import escape from 'lodash/escape';
import mapValues from 'lodash/mapValues';

type Cell = string | number | Date;

const DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCell(cell: Cell, address: string): string {
  if (cell instanceof Date) {
    return `<c r="${address}" s="1"><v>${(cell.getTime() - DATE_EPOCH_MS) / DAY_MS}</v></c>`;
  }
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
}

function formatRow(cells: Cell[], rowIndex: number): string {
  const formattedCells = cells.map((cell, index) =>
    formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${formattedCells.join('')}</row>`;
}

/** Returns an .xlsx file. A sheet is its rows of at most 26 cells, or the XML of its rows. */
export function buildWorkbook(sheetsByName: Record<string, Cell[][] | string>): Buffer {
  const names = Object.keys(sheetsByName);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}<Relationship Id="s" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  Object.values(sheetsByName).forEach((rows, index) => {
    const xml = typeof rows === 'string' ? rows : rows.map(formatRow).join('');
    files[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(
      mapValues(files, xml => strToU8(xml)),
      { level: 1 },
    ),
  );
}
