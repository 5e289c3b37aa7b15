import { findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { containsPhrase, normalizeText, tokenizeText } from '@corklight/core/text';
import type { WineType } from '@corklight/core/wine';
import startCase from 'lodash/startCase';
import { findClassification } from '../values/parseWineFacts';
import type { RowReader } from './rowReader';
import { cleanName } from './splitNameCell';

export interface WineNames {
  wineryName: string;
  /** The name from all identifying columns, as a label would give it. */
  name: string;
  /** `name` without an appellation that came from its own column. */
  shortName: string;
}

interface WineFacts {
  type: WineType | null;
  typeText: string;
  region: string;
  grapes: string[];
}

/** A legal category, which tells no two wines apart. */
const CATEGORY_PATTERN = /^(ao[cp]|doc[ag]?|dop?|ig[pt]|ava|vdp|qba|qualitatswein)$/;
const MIN_OFF_DRY_SWEETNESS = 2;

/** True for a name such as "Reds" or "France" that is only a type, a place or a grape. */
export function isCategoryName(name: string): boolean {
  const { types, countries, regions, grapes } = findFieldTerms(name);
  const tokenCount = tokenizeText(name).length;
  return [...types, ...countries, ...regions, ...grapes].some(
    term => term.tokens.length === tokenCount,
  );
}

function removeWineryPrefix(name: string, wineryName: string): string {
  const hasPrefix = `${name} `.toLowerCase().startsWith(`${wineryName.toLowerCase()} `);
  return hasPrefix ? name.slice(wineryName.length).replace(/^[\s\-–]+/, '') : name;
}

/** Joins the parts of a name, without repeating one that another contains. */
function joinNameParts(parts: string[]): string {
  return parts.filter(Boolean).reduce((name, part) => {
    if (name === '' || containsPhrase(part, name)) {
      return part;
    }
    return containsPhrase(name, part) ? name : `${name} ${part}`;
  }, '');
}

export function isLegalCategory(cell: string): boolean {
  return CATEGORY_PATTERN.test(normalizeText(cell).replaceAll(' ', ''));
}

/** The place that belongs in the name: an appellation, or a region such as Volnay that is one. */
function readAppellation({ row }: RowReader, nameCell: string, { region }: WineFacts): string {
  if (row.getCells('appellation').includes(region)) {
    return region;
  }
  if (nameCell) {
    return '';
  }
  const namesItsWines = findFieldTerms(region, 'region').regions.some(({ styles }) =>
    styles.some(style => style.certainGrapes.length > 0),
  );
  return namesItsWines ? region : '';
}

/** The "demi-sec" of "Blanc demi-sec", which tells a wine from its dry sibling. */
function findSweetnessWords({ type, typeText }: WineFacts): string {
  const term = findFieldTerms(typeText).sweetnessTerms.find(
    ({ stillSweetness }) => stillSweetness >= MIN_OFF_DRY_SWEETNESS,
  );
  return term && type !== 'fortified' ? startCase(term.tokens.join(' ')) : '';
}

/** What names a wine that has no name cell: its grape, or else a style in the type column. */
function readVarietyName({ row }: RowReader, facts: WineFacts, hasOtherName: boolean): string {
  const isBlend = facts.grapes.length > 1;
  const grapeText = isBlend && hasOtherName ? '' : cleanName(row.getCell('grapes'));
  return grapeText || (facts.type ? '' : facts.typeText);
}

export function readNames(reader: RowReader, facts: WineFacts): WineNames {
  const { row, format } = reader;
  if (format.source === 'corklight') {
    const name = row.getCell('name');
    return { name, shortName: name, wineryName: row.getCell('winery') };
  }
  const wineryName = cleanName(row.getCell('winery'));
  const firstPart = removeWineryPrefix(reader.nameCell.name, wineryName);
  const nameCell = row.getCell('name');
  // The name in another app's export is complete.
  if (nameCell && format.source !== 'spreadsheet') {
    const name = firstPart || wineryName;
    return { name, shortName: name, wineryName };
  }
  const otherParts = [
    ...row.getCells('designation').slice(format.hasField('name') ? 0 : 1),
    ...row.getCells('vineyard'),
    ...row.getCells('classification'),
  ]
    .map(cell => removeWineryPrefix(cleanName(cell), wineryName))
    .filter(part => !isLegalCategory(part));
  const appellation = readAppellation(reader, nameCell, facts);
  const hasOtherName = Boolean(firstPart || appellation);
  if (!hasOtherName && !wineryName && otherParts.length === 0) {
    return { name: '', shortName: '', wineryName };
  }
  const shortName = joinNameParts([
    nameCell ? '' : readVarietyName(reader, facts, hasOtherName),
    firstPart,
    ...otherParts,
    findClassification(facts.typeText),
    findSweetnessWords(facts),
  ]);
  // Without a producer column, the name cell starts with the producer.
  const name =
    joinNameParts(wineryName || !firstPart ? [appellation, shortName] : [shortName, appellation]) ||
    (nameCell ? '' : facts.region || facts.typeText) ||
    wineryName;
  return { name, shortName: shortName || (nameCell ? wineryName : name), wineryName };
}
