import { MAX_WINE_NAME_LENGTH } from '@corklight/core/privateWine';
import { parseQuantity } from '../values/parseQuantity';
import { parseSizeMl } from '../values/parseValues';
import type { FileFormat } from './detectFormat';
import type { ImportRow } from './importRow';

export interface NameCell {
  name: string;
  vintageText: string;
  sizeMl: number | null;
  quantity: number | null;
}

/** A year after one of these words is part of the name: "Solera 1927", "Bin 2000". */
const NOT_AFTER_NAME_WORD =
  '(?<!\\b(?:bin|solera|since|depuis|seit|desde|dal|est|anno|no|lot)\\.?)';
/** At the end, at the start, then inside, where an early year is more likely part of a brand. */
const VINTAGE_IN_NAME_PATTERNS = [
  new RegExp(`${NOT_AFTER_NAME_WORD},? \\(?((?:19|20)\\d\\d|N\\.?V\\.?|['’]\\d\\d)\\)?$`, 'i'),
  /^((?:19|20)\d\d|N\.?V\.?)(?= )/i,
  new RegExp(`${NOT_AFTER_NAME_WORD},? \\(?(19[6-9]\\d|20[0-4]\\d)\\)?(?=,? )`, 'i'),
];
/** "2 x Musar", "6 bottles of Musar", "Musar (6 magnums, OWC)", "Musar - 3" and "Musar x3". */
const QUANTITY_IN_NAME_PATTERNS = [
  /^(\d\d? ?[x×](?: ?[\d.,]+ ?[mc]?l)?) /i,
  /^(\d\d? (?:half[ -]|double )?\p{L}{3,}\.?) (?:of |de |di )?/iu,
  / \((\d\d?(?!\d)[^(),]*)(?:,[^()]*)?\)/,
  /(?:[,:]| [-–]) (\d\d?(?!\d)[^,:–-]*)$/,
  /(?:,| [-–])? \(?([x×] ?\d\d?|\d\d? ?[x×] ?[\d.,]+ ?[mc]?l|\d\d? ?\p{L}+\.?)\)?$/iu,
];
const LIST_MARKER_PATTERN = /^([-–•*]|\d{1,3}\)) /;
const SIZE_IN_NAME_PATTERNS = [
  /(?:,| -)? \(?((?:magnum |\d\d? ?[x×] ?)?[\d.,]+ ?[mc]?l|(?:double )?magnum|half bottle|demi-bouteille)\)?(?=$| (?:19|20)\d\d$)/i,
  / \(([\p{L} ]+)\)/u,
];

/** Leaves an overlong name long enough for the warning about its truncation. */
export function cleanName(cell: string): string {
  return cell.slice(0, 4 * MAX_WINE_NAME_LENGTH).replace(/\s+/g, ' ');
}

/** Removes the first match of `patterns` whose captured text satisfies `isValid`. */
function extractPart(name: string, patterns: RegExp[], isValid: (text: string) => unknown) {
  const match = patterns
    .map(pattern => pattern.exec(name))
    .find(candidate => candidate && isValid(candidate[1]));
  return match
    ? { text: match[1], remainder: name.replace(match[0], '').trim() }
    : { text: '', remainder: name };
}

/** Returns undefined unless `text` counts bottles of one size. */
function parseNameQuantity(text: string) {
  const parts = parseQuantity(text);
  return parts?.length === 1 && parts[0].bottleCount > 0 ? parts[0] : undefined;
}

/** Separates a quantity, size and vintage from the name cell, unless their own columns state others. */
export function splitNameCell(row: ImportRow, format: FileFormat): NameCell {
  const cell = cleanName(row.getCell(format.hasField('name') ? 'name' : 'designation'));
  const isSpreadsheet = format.source === 'spreadsheet';
  const statedVintage = row.getCell('vintage');
  const quantityPatterns = isSpreadsheet && !format.quantityField ? QUANTITY_IN_NAME_PATTERNS : [];
  const sizePatterns = isSpreadsheet && !row.getCell('size') ? SIZE_IN_NAME_PATTERNS : [];
  const vintagePatterns =
    isSpreadsheet || !format.hasField('vintage') ? VINTAGE_IN_NAME_PATTERNS : [];
  const quantity = extractPart(
    isSpreadsheet ? cell.replace(LIST_MARKER_PATTERN, '') : cell,
    quantityPatterns,
    parseNameQuantity,
  );
  const bottles = parseNameQuantity(quantity.text);
  const size = extractPart(quantity.remainder, sizePatterns, parseSizeMl);
  const vintage = extractPart(
    size.remainder,
    vintagePatterns,
    text => !statedVintage || text === statedVintage,
  );
  return {
    name: vintage.remainder,
    vintageText: vintage.text,
    sizeMl: size.text ? parseSizeMl(size.text) : (bottles?.sizeMl ?? null),
    quantity: bottles?.bottleCount ?? null,
  };
}
