import { Parser } from 'htmlparser2';
import find from 'lodash/find';
import uniqBy from 'lodash/uniqBy';
import { parseCurrency } from '../values/parseMoney';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

interface CellStyle {
  currency: string | null;
  isStruck: boolean;
}

/** What a worksheet states besides its values, which is all that read-excel-file returns. */
export interface SheetFormat {
  isHidden: boolean;
  hiddenRowIndexes: Set<number>;
  mergedRanges: CellPosition[][];
  styledCells: (CellPosition & CellStyle)[];
  /** The formulas whose stored result is missing, an error or a placeholder. */
  uncalculatedCells: CellPosition[];
}

type Attributes = Partial<Record<string, string>>;

interface XmlHandlers {
  /** `path` holds the local names of the element and its ancestors, innermost first. */
  onElement(path: string[], attributes: Attributes): void;
  onText?(path: string[], text: string): void;
}

const MAX_PATH_LENGTH = 3;

function parseXml(xml: Buffer | undefined, { onElement, onText }: XmlHandlers): void {
  const names: string[] = [];
  const getPath = () => names.slice(-MAX_PATH_LENGTH).reverse();
  const handlers = {
    onopentag(name: string, attributes: Attributes) {
      names.push(name.slice(name.indexOf(':') + 1));
      onElement(getPath(), attributes);
    },
    onclosetag: () => names.pop(),
    ontext: (text: string) => onText?.(getPath(), text),
  };
  new Parser(handlers, { xmlMode: true }).end(xml?.toString());
}

function listElements(xml: Buffer | undefined, elementName: string): Attributes[] {
  const elements: Attributes[] = [];
  parseXml(xml, {
    onElement: ([name], attributes) => name === elementName && elements.push(attributes),
  });
  return elements;
}

function isTrue(attribute: string | undefined): boolean {
  return attribute === '1' || attribute === 'true';
}

/** "A1" has the indexes 0 and 0. */
export function parseCellAddress(address: string): CellPosition {
  const [, letters = '', digits] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
  const columnNumber = [...letters].reduce((sum, letter) => 26 * sum + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

/** In "[$€-407]" and "[$-409]", the dollar sign is syntax. */
function findFormatCurrency(formatCode: string): string | null {
  return parseCurrency(formatCode.replace(/\[\$([^\]-]*)[^\]]*\]|[_*].|\\/g, '$1'));
}

function readCellStyles(xml: Buffer | undefined): CellStyle[] {
  const currenciesByFormatId = new Map<string | undefined, string | null>();
  const struckFontIds = new Set<number>();
  const styles: CellStyle[] = [];
  let fontCount = 0;
  parseXml(xml, {
    onElement([name, parent, grandparent], { numFmtId, formatCode = '', fontId, val = '1' }) {
      if (parent === 'numFmts') {
        currenciesByFormatId.set(numFmtId, findFormatCurrency(formatCode.slice(0, 255)));
      } else if (parent === 'fonts') {
        fontCount += 1;
      } else if (name === 'strike' && grandparent === 'fonts' && isTrue(val)) {
        struckFontIds.add(fontCount - 1);
      } else if (parent === 'cellXfs') {
        const currency = currenciesByFormatId.get(numFmtId) ?? null;
        styles.push({ currency, isStruck: struckFontIds.has(Number(fontId)) });
      }
    },
  });
  return styles;
}

function readSheetFormat(xml: Buffer | undefined, styles: CellStyle[], needsCalculation: boolean) {
  const hiddenRowIndexes = new Set<number>();
  const mergedRanges: SheetFormat['mergedRanges'] = [];
  const styledCells: SheetFormat['styledCells'] = [];
  let cell = { address: '', type: '', value: '' };
  const formulaCells = new Set<typeof cell>();
  let pendingStyle: CellStyle | undefined;
  parseXml(xml, {
    onElement([name, parent], { r = '', s, t = 'n', hidden, ref = '' }) {
      if (name === 'c') {
        cell = { address: r, type: t, value: '' };
        pendingStyle = styles.at(Number(s));
      } else if (name === 'v' || name === 'is') {
        // A formatted column can have a million empty cells, so only those with a value are kept.
        if (pendingStyle?.currency || pendingStyle?.isStruck) {
          styledCells.push({ ...parseCellAddress(cell.address), ...pendingStyle });
        }
        pendingStyle = undefined;
      } else if (name === 'f' && parent === 'c') {
        formulaCells.add(cell);
      } else if (name === 'row' && isTrue(hidden)) {
        hiddenRowIndexes.add(Number(r) - 1);
      } else if (name === 'mergeCell') {
        mergedRanges.push(ref.split(':').map(parseCellAddress));
      }
    },
    onText([name], text) {
      cell.value += name === 'v' ? text : '';
    },
  });
  // A writer that cannot calculate stores 0 for every formula, and requests a calculation on load.
  const hasPlaceholders = needsCalculation && [...formulaCells].every(({ value }) => value === '0');
  const uncalculatedCells = [...formulaCells]
    .filter(({ type, value }) => hasPlaceholders || type === 'e' || (type === 'n' && !value))
    .map(({ address }) => parseCellAddress(address));
  return { hiddenRowIndexes, mergedRanges, styledCells, uncalculatedCells };
}

/** Returns the format of each sheet by its name. `files` are the XML parts of an .xlsx file. */
export function readSheetFormats(files: Record<string, Buffer>): Map<string, SheetFormat> {
  const workbook = files['xl/workbook.xml'];
  const styles = readCellStyles(files['xl/styles.xml']);
  const needsCalculation = isTrue(listElements(workbook, 'calcPr').at(0)?.fullCalcOnLoad);
  const pathsById = new Map(
    listElements(files['xl/_rels/workbook.xml.rels'], 'Relationship').map(({ Id, Target = '' }) => [
      Id,
      Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
    ]),
  );
  const sheets = listElements(workbook, 'sheet').map(attributes => {
    const { name = '', state = 'visible' } = attributes;
    const id = find(attributes, (_value, key) => /(^|:)id$/.test(key));
    return { name, isHidden: state !== 'visible', path: pathsById.get(id) ?? '' };
  });
  // The size limits count each part once, so no part may be parsed for several sheets.
  if (uniqBy(sheets, sheet => sheet.path || sheet).length < sheets.length) {
    throw new Error('xl/workbook.xml maps several sheets to one worksheet part.');
  }
  return new Map(
    sheets.map(({ name, isHidden, path }) => {
      const format = readSheetFormat(files[path], styles, needsCalculation);
      return [name, { ...format, isHidden }];
    }),
  );
}
